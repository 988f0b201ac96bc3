/** Putting many figures in order. */
import { compare } from "../base/decimal.js";

/** Floats may fail to tell two decimals apart, but never put them the wrong way round. */
export const descending = (a, b) => (a === b ? 0 : b - a || compare(b, a));

/** Sorts rows by a figure, largest first, and then by name. */
export const largestFirst = (rows, key) =>
	[...rows].sort((a, b) => descending(a[key], b[key]) || (a.name < b.name ? -1 : 1));
