/** Groups prices into runs along a row ("95 135 135"), and runs into columns down the page. */
import { nearestAbove, nearestLeft, overlap } from "./geometry.js";

/** "1kg 650" right below "500g 350", each on a line of its own. */
const isNextSize = (price, above) =>
	[price, above].every((piece) => piece?.label && piece.start === 0) &&
	price.label !== above.label &&
	price.y - above.y < 2.7 * price.size;

/** Sizes that are stacked below a caption are one run, as they would be along a row. */
function joinStackedSizes(runs, pieces) {
	const joined = [];
	for (const run of runs) {
		const above = nearestAbove(run, pieces);
		const before = nearestLeft(run.prices[0], pieces);
		const hasName = before && !before.amount;
		const stack =
			run.prices.length === 1 &&
			!hasName &&
			isNextSize(run.prices[0], above) &&
			joined.find((other) => other.prices.at(-1) === above);
		if (stack) stack.prices.push(...run.prices);
		else joined.push(run);
	}
	return joined;
}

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
	const runs = [...new Set(runOf.values())].sort((a, b) => a.y - b.y);
	return joinStackedSizes(runs, pieces);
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
