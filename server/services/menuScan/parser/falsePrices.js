/** Tells from their place on the page which plain numbers are not prices after all. */
import {
	nearestAbove,
	nearestBelow,
	nearestLeft,
	nearestRight,
	overlap,
	shareOf,
} from "./geometry.js";
import { joinPieces } from "./pieces.js";

/** "12" in a list that counts 11, 12, 13 down the left of its names. */
function isItemNumber(price, prices, texts) {
	if (!price.bare) return false;
	const before = nearestLeft(price, texts);
	const after = nearestRight(price, texts);
	if (!after || (before && overlap(price, before) > overlap(price, after))) return false;
	return (
		nearestAbove(price, prices)?.amount === price.amount - 1 ||
		nearestBelow(price, prices)?.amount === price.amount + 1
	);
}

/** The text that a price follows as closely as a word would. */
function textHugged(price, pieces) {
	const text = nearestLeft(price, pieces);
	return text && !text.amount && -overlap(price, text) < price.size ? text : undefined;
}

/** "65" in "Chicken 65": it hugs the name, and the real price comes after it or stands apart. */
function endsName(price, hugged, { pieces, prices }) {
	if (!price.bare || price.label || !hugged.has(price)) return false;
	const isInColumn = [nearestAbove(price, pieces), nearestBelow(price, pieces)].some(
		(other) => other?.bare && Math.abs(other.right - price.right) < price.size,
	);
	const next = nearestRight(price, pieces);
	if (!next?.amount) {
		const isAlone = ![...hugged.keys()].some(
			(other) => other !== price && Math.abs(other.y - price.y) < 4 * price.size,
		);
		return (
			isAlone &&
			!isInColumn &&
			hugged.size < prices.length / 5 &&
			price.line === hugged.get(price).line
		);
	}
	if (next.line === price.line && /[-/|]/.test(price.line.text.slice(price.end, next.start)))
		return false;
	if (!next.bare || next.amount < price.amount || next.amount > 6 * price.amount) return true;
	return !isInColumn && -overlap(price, next) > 2 * price.size;
}

/** Where prices are longer, a lone digit out of their columns is an icon, a bullet or a "&". */
function withoutStrayDigits(prices) {
	const isLoneDigit = (price) => price.line.text.length === 1;
	const others = prices.filter((price) => !isLoneDigit(price));
	if (others.length < 4 || shareOf(others, (price) => price.bare && price.amount < 30) > 0.1)
		return prices;
	const isInColumn = (digit) =>
		others.some(
			(other) =>
				other.decimals < 2 &&
				other.amount < 30 &&
				overlap(other, digit) > 0 &&
				Math.abs(other.y - digit.y) < 12 * other.size,
		);
	return prices.filter((price) => !isLoneDigit(price) || isInColumn(price));
}

/** Leaves out the numbers that are no prices, and hands back to a name the one that ends it. */
export function withoutFalsePrices({ texts, prices: numbers }) {
	const prices = withoutStrayDigits(numbers);
	const pieces = [...texts, ...prices];
	const hugged = new Map(
		prices.map((price) => [price, textHugged(price, pieces)]).filter(([, text]) => text),
	);
	const endings = prices.filter((price) => endsName(price, hugged, { pieces, prices }));
	return {
		texts: texts.map((text) =>
			endings.filter((ending) => hugged.get(ending) === text).reduce(joinPieces, text),
		),
		prices: prices.filter(
			(price) => !endings.includes(price) && !isItemNumber(price, prices, texts),
		),
	};
}
