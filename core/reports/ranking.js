/** Putting many figures in order. */
import { compare } from "../base/decimal.js";

/** Compares as floats, which is quick, and exactly when the floats are equal. */
export const descending = (a, b) => (a === b ? 0 : b - a || compare(b, a));

/** Sorts rows by a figure, largest first, and then by name. */
export const largestFirst = (rows, key) =>
	[...rows].sort((a, b) => descending(a[key], b[key]) || (a.name < b.name ? -1 : 1));
