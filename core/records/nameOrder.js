/** Records in the order of their names. */
import { shared } from "./derived.js";

const collator = new Intl.Collator(undefined, { numeric: true });

/** Sorts records by name, as in `[...items].sort(byName)`. */
export const byName = (a, b) => collator.compare(a.name, b.name);

/** All the records of a kind in name order. Screens share the list, so it is sorted once. */
export const inNameOrder = shared((records) => Object.freeze([...records].sort(byName)));
