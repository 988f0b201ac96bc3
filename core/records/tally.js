/**
 * Adds up figures: trees of plain objects whose leaves are decimals. A figure that comes to zero is
 * left out of the result, and so is a branch with no figures left.
 */
import { Total } from "../base/decimal.js";
import { copyById } from "./copyById.js";

/** A branch is a Map whose values are branches or `Total`s. */
function addToBranch(branch, figures, sign) {
	for (const key in figures) {
		const value = figures[key];
		if (!value || value === "0") continue;
		const isBranch = typeof value === "object";
		if (!branch.has(key)) branch.set(key, isBranch ? new Map() : new Total());
		if (isBranch) addToBranch(branch.get(key), value, sign);
		else branch.get(key).add(value, sign);
	}
}

/** A copy of the `base` figures with a branch added in. */
function addedTo(base, branch) {
	const figures = copyById(base);
	for (const [key, child] of branch) {
		const isTotal = child instanceof Total;
		const value = isTotal
			? new Total(child).add(figures[key] ?? 0).value
			: addedTo(figures[key], child);
		const isNothing = isTotal ? value === "0" : Object.keys(value).length === 0;
		if (isNothing) delete figures[key];
		else figures[key] = value;
	}
	return figures;
}

export class Tally {
	root = new Map();

	/** `sign` is -1 to take the figures away. */
	add(figures, sign = 1) {
		addToBranch(this.root, figures, sign);
	}

	/** Everything added so far, on top of `base`, which is left as it is. */
	result(base = {}) {
		return addedTo(base, this.root);
	}
}

export function sumFigures(list) {
	const tally = new Tally();
	for (const figures of list) tally.add(figures);
	return tally.result();
}
