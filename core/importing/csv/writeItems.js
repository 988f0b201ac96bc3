/** Writes products in the form that the items import reads back unchanged. */
import { compare, min } from "../../base/decimal.js";
import { writeCsv } from "./write.js";

export const ITEM_HEADERS = ["name", "price", "category", "variant"];

export function productRows({ name, price, category, variants = [] }) {
	const own = [name, price, category, ""];
	if (!variants.length) return [own];
	const rows = variants.map((variant) => [name, variant.price, category, variant.name]);
	// Without a row of its own, a product is read at its cheapest variant's price.
	const cheapest = variants.map((variant) => variant.price).reduce((a, b) => min(a, b));
	return compare(price, cheapest) === 0 ? rows : [own, ...rows];
}

/** Takes `{ name, price, category, variants: [{ name, price }] }`, with each price in full. */
export const writeItemsCsv = (products) => writeCsv(ITEM_HEADERS, products.flatMap(productRows));
