/** Picks the name, category and prices, still as text, out of each row of an items file. */
import { headerKey, loyverseColumns } from "./headers.js";
import { tidy } from "./text.js";

/** "M: 7.50 / L: 9.50" is two variants in one cell. */
function splitOffers(price) {
	const parts = price.split(/[/|;]/).map((part) => part.split(":").map((text) => text.trim()));
	const labelled = parts.every((part) => part.length === 2 && /\p{L}/u.test(part[0]));
	return labelled
		? parts.map(([variant, amount]) => ({ variant, price: amount }))
		: [{ variant: "", price }];
}

/**
 * Returns a function to call on each row in order. It gives
 * `{ line, name, category, offers: [{ variant, price }] }`, or null for a row that is no product.
 */
export function createEntryReader(headers, columns, answers) {
	const keys = headers.map(headerKey);
	const loyverse = loyverseColumns(keys);
	const usesOptions =
		loyverse.options.includes(columns.variant) ||
		(columns.variant === null && answers.columns?.variant !== null);
	const variantColumns = usesOptions ? loyverse.options : [columns.variant];
	const componentColumn = keys.indexOf("skuofincludeditem");
	const byHandle = new Map();

	return ({ line, cells }) => {
		const cell = (index) => tidy(cells[index]);
		const handle = cell(loyverse.handle);
		const own = { name: cell(columns.name), category: cell(columns.category) };
		const price = cell(columns.price);
		const variant = variantColumns.map(cell).filter(Boolean).join(" / ");
		// Loyverse lists the parts of a composite item on rows of their own.
		if (!own.name && !price && !variant && cell(componentColumn)) return null;

		if (handle && own.name) byHandle.set(handle, own);
		const offers = variant ? [{ variant, price }] : splitOffers(price);
		return { line, ...(byHandle.get(handle) ?? own), offers };
	};
}
