/** Reads the rows of an items file into products, with their variants gathered. */
import { min, sum } from "../../base/decimal.js";
import { LIMITS } from "../../base/limits.js";
import { headerKey } from "./headers.js";
import { createEntryReader } from "./itemEntries.js";
import { NumberColumn } from "./numberColumn.js";
import { eachInSteps } from "./steps.js";
import { isTotalLabel, nameFault, quoted, tidy } from "./text.js";

/** Files an offer under its product, or returns why it can't be. */
function addOffer(products, { line, name, category }, variant, price) {
	const fault = (variant && nameFault(variant, "variant")) || price.fault;
	if (fault) return fault;
	const key = `${name}\n${category}`.toLowerCase();
	if (!products.has(key)) products.set(key, { line, name, category, offers: new Map() });
	const { offers } = products.get(key);
	const earlier = offers.get(variant.toLowerCase());
	if (earlier) return `${quoted(`${name} ${variant}`.trim())} is already on line ${earlier.line}.`;
	if (variant && offers.size - Number(offers.has("")) >= LIMITS.lines) {
		return `A product can have up to ${LIMITS.lines} variants.`;
	}
	offers.set(variant.toLowerCase(), { line, name: variant, price: price.value });
	return null;
}

function toRow({ line, name, category, offers }, fromSquare) {
	const variants = [...offers.values()]
		.filter((offer) => offer.name)
		.map((offer) => ({ name: offer.name, price: offer.price }));
	const price =
		offers.get("")?.price ?? variants.map((variant) => variant.price).reduce((a, b) => min(a, b));
	// Square gives a product without variations a single one called "Regular".
	const plain = fromSquare && offers.size === 1 && offers.has("regular");
	return { line, name, price, category, variants: plain ? [] : variants };
}

const looksLikeTotals = ({ name, category }) =>
	!(name && category) && isTotalLabel(name || category);

/** A closing "Total" row is dropped without a word only when it is the sum of the prices above. */
function endsWithTotals(entries, prices) {
	const last = entries[entries.length - 1];
	if (entries.length < 2 || !looksLikeTotals(last)) return false;
	const amounts = entries.map(({ offers }) => prices.read(offers[0].price).value ?? "0");
	return !last.offers[0].price || amounts.pop() === sum(amounts);
}

export function* readItems({ headers, body, columns }, answers) {
	const prices = new NumberColumn({
		label: "price",
		limit: LIMITS.amount,
		places: answers.currencyDigits,
	});
	const keys = headers.map(headerKey);
	const archivedColumn = keys.indexOf("archived");
	const readEntry = createEntryReader(headers, columns, answers);

	const entries = [];
	const skipped = [];
	yield* eachInSteps(body, [0.1, 0.5], (row) => {
		const entry = readEntry(row);
		if (!entry) return;
		if (/^(?:y|yes|true)$/i.test(tidy(row.cells[archivedColumn]))) {
			skipped.push({ line: row.line, reason: `${quoted(entry.name)} is archived.` });
			return;
		}
		entry.offers.forEach(({ price }) => prices.add(price, row.line));
		entries.push(entry);
	});

	const question = prices.settle(answers.decimalMark);
	if (question) return { question };
	if (endsWithTotals(entries, prices)) entries.pop();

	const products = new Map();
	yield* eachInSteps(entries, [0.5, 0.9], (entry) => {
		const fault = looksLikeTotals(entry)
			? "This looks like a totals row. If it is a product, give it a category."
			: nameFault(entry.name, "name") || (entry.category && nameFault(entry.category, "category"));
		const reason =
			fault ||
			entry.offers
				.map(({ variant, price }) => addOffer(products, entry, variant, prices.read(price)))
				.find(Boolean);
		if (reason) skipped.push({ line: entry.line, reason });
	});

	const rows = [];
	const fromSquare = keys.includes("variationname");
	yield* eachInSteps([...products.values()], [0.9, 1], (product) =>
		rows.push(toRow(product, fromSquare)),
	);
	return { rows, skipped };
}
