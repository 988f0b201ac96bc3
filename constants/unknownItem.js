/** Stands in for an item that the server knows of and this phone has yet to pull. */
export const UNKNOWN_ITEM = { name: "Item not synced yet", unit: "" };
