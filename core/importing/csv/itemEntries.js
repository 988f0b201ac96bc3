/** Picks the name, category and offers, still as text, out of each row of an items file. */
import { headerKey, headerKeysOf } from "./headerKey.js";
import { columnsAmong, optionColumns } from "./headers.js";
import { readSellingTraits } from "./sellingColumns.js";
import { createTaxReader } from "./taxColumns.js";
import { isNo, isYes, textsOf, tidy } from "./text.js";

/** "M: 7.50 / L: 9.50" is two variants in one cell. */
function splitPrices(price) {
	const parts = price.split(/[/|;]/).map((part) => part.split(":").map((text) => text.trim()));
	const labelled = parts.every((part) => part.length === 2 && /\p{L}/u.test(part[0]));
	return labelled
		? parts.map(([variant, amount]) => ({ variant, price: amount }))
		: [{ variant: "", price }];
}

/** True if any of the cells says yes, false if one says no, and undefined if none says. */
function flagIn(cells, indexes) {
	const texts = textsOf(cells, indexes);
	if (texts.some(isYes)) return true;
	return texts.some(isNo) ? false : undefined;
}

function isOffSale(cells, extras) {
	const available = flagIn(cells, extras.available);
	return available === undefined ? flagIn(cells, extras.offSale) : !available;
}

/**
 * Returns the `otherColumns` that it reads, and `readEntry`, to call on each row in order. That gives
 * `{ line, name, category, traits, offers: [{ variant, price, cost, offSale }] }`, or null for a row
 * that is no product. `traits` are the fields that hold for the whole product, or their `fault`.
 */
export function createEntryReader(sheet, answers) {
	const { headers, columns, extras } = sheet;
	const tax = createTaxReader(sheet, answers);
	const keys = headers.map(headerKey);
	const options = optionColumns(keys);
	const usesOptions =
		options.includes(columns.variant) ||
		(columns.variant === null && answers.columns?.variant !== null);
	const variantColumns = usesOptions ? options : [columns.variant];
	const handleColumn = keys.indexOf("handle");
	const [componentColumn] = columnsAmong(headerKeysOf("includedItem"), keys);
	const byHandle = new Map();

	function readEntry({ line, cells }) {
		const cell = (index) => tidy(cells[index]);
		const traits = { ...readSellingTraits(cells, extras), ...tax.read(cells) };
		const own = { name: cell(columns.name), category: cell(columns.category), traits };
		const price = cell(columns.price);
		const variant = variantColumns.map(cell).filter(Boolean).join(" / ");
		// Loyverse lists the parts of a composite item on rows of their own.
		if (!own.name && !price && !variant && cell(componentColumn)) return null;

		// A variant's row may leave out the name. Without handles, it belongs to the last name above.
		const handle = cell(handleColumn);
		if (own.name) byHandle.set(handle, own);
		const product = ((handle || variant) && byHandle.get(handle)) || own;
		const details = { cost: cell(extras.cost[0]), offSale: isOffSale(cells, extras) };
		const prices = variant ? [{ variant, price }] : splitPrices(price);
		return { line, ...product, offers: prices.map((offer) => ({ ...offer, ...details })) };
	}
	const optionPairs = usesOptions ? options.flatMap((index) => [index - 1, index]) : [];
	return { readEntry, otherColumns: [handleColumn, ...optionPairs, ...tax.columns] };
}
