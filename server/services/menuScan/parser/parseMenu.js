/** Turns the text that OCR found on a menu into draft items. */
import { checkPrices, priceHabits } from "./amounts.js";
import { categorise } from "./categories.js";
import { isDoubtful } from "./doubts.js";
import { withoutFalsePrices } from "./falsePrices.js";
import { findNameLines } from "./nameLines.js";
import { wordNames } from "./nameText.js";
import { withoutNotes } from "./notes.js";
import { pairPrices } from "./pairing.js";
import { toPieces } from "./pieces.js";
import { printedArea } from "./printedArea.js";
import { withoutRunIn } from "./runIns.js";
import { spreadSharedPrices } from "./sharedPrices.js";
import {
	columnTitles,
	foldSizeRows,
	sizeNames,
	withSizeLabels,
	withSizesFromName,
} from "./sizes.js";
import { countLetters } from "./wording.js";

/** A name and a price that are both hard to read were likely found in a picture. */
const isNoise = ({ anchor, prices }) => Math.max(anchor.confidence, prices[0].confidence) < 0.8;

function toItem(entry, entries) {
	const { name, prices, category } = entry;
	const item = { name, price: prices[0].amount, category, doubtful: isDoubtful(entry, entries) };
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
	const page = toPieces(boxes);
	const { texts, prices } = withSizeLabels(withoutFalsePrices(page));
	const pieces = { texts: texts.map(withoutRunIn), prices };
	const habits = priceHabits(pieces.prices);
	const priced = pairPrices(pieces)
		.map((entry) => ({ ...entry, prices: checkPrices(entry.prices, habits) }))
		.filter((entry) => entry.prices.length > 0 && !isNoise(entry));
	const { named, spare } = findNameLines(withoutNotes(priced, pieces), pieces);
	const sized = foldSizeRows(named)
		.map(withSizesFromName)
		.map((entry) => ({
			...entry,
			titles: columnTitles(entry, spare),
		}));
	const listed = spreadSharedPrices(sized, spare, pieces);
	const used = new Set(listed.flatMap((entry) => [...entry.lines, ...entry.titles]));
	const unused = spare.filter((text) => !used.has(text));
	const entries = categorise(listed, unused, pieces.texts);
	const names = wordNames(entries);
	const worded = entries
		.map((entry, index) => ({ ...entry, name: names[index] }))
		.filter((entry) => countLetters(entry.name) > 0);
	return worded.map((entry) => ({
		...toItem(entry, worded),
		area: printedArea(entry, page.toPhoto),
	}));
}
