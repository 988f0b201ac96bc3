/** Groups prices into runs along a row ("95 135 135"), and runs into columns down the page. */
import { nearestAbove, nearestLeft, overlap } from "./geometry.js";

export function toRuns({ texts, prices }) {
	const pieces = [...texts, ...prices];
	const runOf = new Map();
	for (const price of [...prices].sort((a, b) => a.left - b.left)) {
		const previous = nearestLeft(price, pieces);
		const run = runOf.get(previous);
		if (run && (previous.line === price.line || -overlap(previous, price) < 2 * price.size)) {
			run.prices.push(price);
			run.right = price.right;
			runOf.set(price, run);
		} else {
			const { left, right, y, size, line } = price;
			runOf.set(price, { left, right, y, size, line, prices: [price] });
		}
	}
	return [...new Set(runOf.values())].sort((a, b) => a.y - b.y);
}

/** Columns come left to right, and their runs top to bottom. */
export function toColumns(runs) {
	const columnOf = new Map();
	for (const run of runs) {
		const above = nearestAbove(run, runs);
		const continues =
			above && run.y - above.y < 12 * run.size && columnOf.get(above).at(-1) === above;
		const column = continues ? columnOf.get(above) : [];
		column.push(run);
		columnOf.set(run, column);
	}
	return [...new Set(columnOf.values())].sort((a, b) => a[0].left - b[0].left);
}
