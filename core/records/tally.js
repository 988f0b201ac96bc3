/** Adds up figures: trees of plain objects whose leaves are decimals. A zero leaves no trace. */
import { Big } from "../decimal.js";

function gather(node, figures, sign) {
	for (const key in figures) {
		const value = figures[key];
		if (typeof value === "object") {
			if (!node.has(key)) node.set(key, new Map());
			gather(node.get(key), value, sign);
		} else if (value && value !== "0") {
			const total = node.get(key) ?? Big(0);
			node.set(key, sign < 0 ? total.minus(value) : total.plus(value));
		}
	}
}

function settle(node, base) {
	const figures = { ...base };
	for (const [key, child] of node) {
		const isBranch = child instanceof Map;
		const value = isBranch ? settle(child, figures[key]) : child.plus(figures[key] ?? 0).toFixed();
		if (isBranch ? Object.keys(value).length === 0 : value === "0") delete figures[key];
		else figures[key] = value;
	}
	return figures;
}

export class Tally {
	root = new Map();

	/** `sign` is -1 to take the figures away. */
	add(figures, sign = 1) {
		gather(this.root, figures, sign);
	}

	/** Everything added so far, on top of `base`, which is left as it is. */
	result(base = {}) {
		return settle(this.root, base);
	}
}

export function sumFigures(list) {
	const tally = new Tally();
	for (const figures of list) tally.add(figures);
	return tally.result();
}
