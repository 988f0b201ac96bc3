/** Writes products in the form that the items import reads back unchanged. */
import { add, compare, min } from "../../base/decimal.js";
import { taxRateOf } from "../../catalogue/taxRates.js";
import { boughtItemOf } from "../../catalogue/finishedItems.js";
import { unmistakable } from "../../base/writtenNumbers.js";
import { isOffSale } from "../traits.js";
import { sellingCells } from "./sellingColumns.js";

/** Takes a row as the import reads it, with each price in full. */
export function productRows({
	name,
	price,
	category,
	cost,
	offSale,
	tax,
	variants = [],
	...product
}) {
	const rowOf = (offer) => ({
		name,
		price: unmistakable(offer.price),
		category,
		variant: offer.name,
		cost: unmistakable(offer.cost),
		"off sale": { true: "yes", false: "no" }[offSale],
		tax: tax === null ? "none" : tax && `${tax.name} ${tax.percent}%`,
		...sellingCells(product),
	});
	const own = rowOf({ price, cost });
	if (!variants.length) return [own];
	// Without a row of its own, a product is read at its cheapest variant's price.
	const cheapest = variants.map((variant) => variant.price).reduce((a, b) => min(a, b));
	return [...(cost || compare(price, cheapest) !== 0 ? [own] : []), ...variants.map(rowOf)];
}

/** The menu export's rows for a stored product. Its cost is there only if it is a plain one. */
export function menuRows(product, { records }) {
	if (product.archived) return [];
	const costOf = (variantId) => boughtItemOf(records, product, variantId)?.unitCost;
	return productRows({
		...product,
		price: product.basePrice,
		cost: costOf(),
		offSale: isOffSale(product),
		tax: records.business.taxRates?.length ? taxRateOf(product, records.business) : undefined,
		variants: product.variants.map(({ id, name, priceDelta }) => ({
			name,
			price: add(product.basePrice, priceDelta),
			cost: costOf(id),
		})),
	});
}
