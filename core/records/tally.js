/** Adds up figures: trees of plain objects whose leaves are decimals. A zero leaves no trace. */
import { Total } from "../base/decimal.js";
import { copyById } from "./copyById.js";

/** How many times each value was added. Most repeat, so each is multiplied out once, at the end. */
class Leaf extends Map {}

/** The same as `{ [key]: figures }`, which is slow to make when the key is an id. */
export const under = (key, figures) => [`${key}`, figures];

function gather(node, figures, sign) {
	if (Array.isArray(figures)) gatherUnder(node, figures[0], figures[1], sign);
	else for (const key in figures) gatherUnder(node, key, figures[key], sign);
}

function gatherUnder(node, key, value, sign) {
	if (!value || value === "0") return;
	const isBranch = typeof value === "object";
	let child = node.get(key);
	if (!child) node.set(key, (child = isBranch ? new Map() : new Leaf()));
	if (isBranch) gather(child, value, sign);
	else child.set(value, (child.get(value) ?? 0) + sign);
}

function totalOf(leaf, base = 0) {
	const total = new Total().add(base);
	leaf.forEach((times, value) => total.add(value, times));
	return total.value;
}

/** The figures with `node` added in, or null if nothing is left of them. */
function settle(node, base) {
	const figures = copyById(base);
	let hasSome = false;
	for (const [key, child] of node) {
		const isLeaf = child instanceof Leaf;
		const value = isLeaf ? totalOf(child, figures[key]) : settle(child, figures[key]);
		if (value === null || value === "0") delete figures[key];
		else {
			figures[key] = value;
			hasSome = true;
		}
	}
	// Listing a thousand items' keys takes as long as copying them.
	return hasSome || Object.keys(figures).length > 0 ? figures : null;
}

export class Tally {
	root = new Map();

	/** `sign` is -1 to take the figures away. */
	add(figures, sign = 1) {
		gather(this.root, figures, sign);
	}

	/** Everything added so far, on top of `base`, which is left as it is. */
	result(base = {}) {
		return settle(this.root, base) ?? {};
	}
}

export function sumFigures(list) {
	const tally = new Tally();
	for (const figures of list) tally.add(figures);
	return tally.result();
}
