/** Turns the text that OCR found on a menu into draft items. */
import { checkPrices, priceHabits } from "./amounts.js";
import { categorise } from "./categories.js";
import { withoutFalsePrices } from "./falsePrices.js";
import { findNameLines } from "./nameLines.js";
import { wordNames } from "./nameText.js";
import { pairPrices } from "./pairing.js";
import { toPieces } from "./pieces.js";
import { spreadSharedPrices } from "./sharedPrices.js";
import { columnTitles, foldSizeRows, sizeNames } from "./sizes.js";
import { countLetters, isNotice, isProse } from "./wording.js";

const SURELY_READ = 0.88;

/** Contact details, or a sentence with an amount in the middle. */
function isSmallPrint({ anchor, prices }) {
	const { line, end } = prices.at(-1);
	return (
		isNotice(anchor.line.text) ||
		(line === anchor.line &&
			isProse(line.text) &&
			/^( \p{Ll}+){2}/u.test(line.text.slice(end)) &&
			isProse(anchor.text))
	);
}

function toItem(entry, name) {
	const { lines, prices, category } = entry;
	const words = lines.flatMap((line) => line.words).filter((word) => countLetters(word.text) > 1);
	const doubtful =
		isProse(name) ||
		Boolean(entry.sharesPrice) ||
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
	const habits = priceHabits(pieces.prices);
	const priced = pairPrices(pieces)
		.map((entry) => ({ ...entry, prices: checkPrices(entry.prices, habits) }))
		.filter((entry) => entry.prices.length > 0 && !isSmallPrint(entry));
	const { named, spare } = findNameLines(priced, pieces);
	const sized = foldSizeRows(named).map((entry) => ({
		...entry,
		titles: columnTitles(entry, spare),
	}));
	const listed = spreadSharedPrices(sized, spare, pieces);
	const used = new Set(listed.flatMap((entry) => [...entry.lines, ...entry.titles]));
	const unused = spare.filter((text) => !used.has(text));
	const entries = categorise(listed, unused, pieces.texts);
	const names = wordNames(entries);
	return entries
		.map((entry, index) => toItem(entry, names[index]))
		.filter((item) => countLetters(item.name) > 0);
}
