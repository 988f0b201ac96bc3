/** Groups prices into runs along a row ("95 135 135"), and runs into columns down the page. */
import { nearestAbove, nearestBelow, nearestLeft, nearestRight, overlap } from "./geometry.js";

/** "12" in a list that counts 11, 12, 13 down the left of its names. */
function isItemNumber(price, prices, texts) {
	if (!price.bare) return false;
	const [before, after] = [nearestLeft(price, texts), nearestRight(price, texts)];
	if (!after || (before && overlap(price, before) > overlap(price, after))) return false;
	return (
		nearestAbove(price, prices)?.amount === price.amount - 1 ||
		nearestBelow(price, prices)?.amount === price.amount + 1
	);
}

/** "65" in "Chicken 65   210": it hugs the name, and the row's real price comes after it. */
function endsName(price, name, pieces) {
	if (!price.bare || price.label || !name || name.amount) return false;
	if (-overlap(price, name) > price.size) return false;
	const next = nearestRight(price, pieces);
	if (!next?.amount) return false;
	if (/^ ?[-/|] ?$/.test(price.line.text.slice(price.end, next.start)) && next.line === price.line)
		return false;
	if (!next.bare || next.amount < price.amount || next.amount > 6 * price.amount) return true;
	const isInColumn = [nearestAbove(price, pieces), nearestBelow(price, pieces)].some(
		(other) => other?.amount && Math.abs(other.amount - price.amount) !== 1,
	);
	return !isInColumn && -overlap(price, next) > 2 * price.size;
}

/** Hands back to the text the numbers that turn out to be part of a name or a count of items. */
export function withoutFalsePrices({ texts, prices }) {
	const pieces = [...texts, ...prices];
	const endings = new Map();
	const kept = prices.filter((price) => {
		const name = nearestLeft(price, pieces);
		if (!endsName(price, name, pieces)) return !isItemNumber(price, prices, texts);
		endings.set(name, price);
		return false;
	});
	const withEnding = (text, ending) =>
		ending
			? {
					...text,
					text: `${text.text} ${ending.text}`,
					right: ending.right,
					words: [...text.words, ...ending.words],
				}
			: text;
	return { texts: texts.map((text) => withEnding(text, endings.get(text))), prices: kept };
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
