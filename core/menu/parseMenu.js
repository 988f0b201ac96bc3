/** Turns the text that OCR found on a menu into draft items. */
import { LIMITS } from "../limits.js";
import { priceChecker } from "./amounts.js";
import { categorise } from "./headings.js";
import { findNameLines } from "./nameLines.js";
import { wordNames } from "./nameText.js";
import { pairPrices } from "./pairing.js";
import { toPieces } from "./pieces.js";
import { withoutFalsePrices } from "./priceColumns.js";
import { columnTitles, foldSizeRows, sizeNames } from "./sizes.js";
import { countLetters, isNotice, isProse } from "./wording.js";

const SURELY_READ = 0.88;

function toItem(entry, name) {
	const { lines, prices, category } = entry;
	const words = lines.flatMap((line) => line.words).filter((word) => countLetters(word.text) > 1);
	const doubtful =
		isProse(name) ||
		prices.some((price) => price.doubtful) ||
		[...words, ...prices].some((piece) => piece.confidence < SURELY_READ);
	const item = { name, price: prices[0].amount, category, doubtful };
	if (prices.length === 1) return item;
	return {
		...item,
		variants: sizeNames(entry).map((size, index) => ({ name: size, price: prices[index].amount })),
	};
}

/**
 * A box is one line of text: `corners` clockwise from the top left, the ink's RGB `colour`, and
 * `words`. A word has its `text`, its `confidence`, its place along the box (`from`, `to`), and its
 * letters' `rise` and `stroke` as shares of the box's height. Malformed boxes are left out.
 */
export function parseMenu(boxes) {
	const pieces = withoutFalsePrices(toPieces(boxes));
	const check = priceChecker(pieces.prices);
	const priced = pairPrices(pieces)
		.map((entry) => ({
			...entry,
			prices: check(entry.prices).filter((price) => price.amount <= LIMITS.amount),
		}))
		.filter((entry) => entry.prices.length > 0 && !isNotice(entry.anchor.line.text));
	const { named, spare } = findNameLines(priced, pieces);
	const sized = foldSizeRows(named).map((entry) => ({
		...entry,
		titles: columnTitles(entry, spare),
	}));
	const titles = new Set(sized.flatMap((entry) => entry.titles));
	const entries = categorise(
		sized,
		spare.filter((text) => !titles.has(text)),
		pieces.texts,
	);
	const names = wordNames(entries);
	return entries
		.map((entry, index) => toItem(entry, names[index]))
		.filter((item) => countLetters(item.name) > 0);
}
