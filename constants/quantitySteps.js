/** How far a tap moves a quantity, for the units in which one is too little. */
export const QUANTITY_STEPS = { g: "100", ml: "100" };
