/** Each product's price, cost and margin. Reads products, recipes and items. */
import { variantsOf } from "./choices.js";
import { marginOf, productCost, unitCosts } from "./costing.js";
import { netPriceOf, saleLine } from "./products.js";
import { derivedFrom } from "../records/derived.js";
import { remember } from "../base/remember.js";

/**
 * The `{ id, productId, variantId, name, price, cost, margin }` of a product or its variant. `cost`
 * and `margin` are null while it has no cost yet. Without a `locationId`, the price is the usual one.
 * The margin is on the `netPrice`, which leaves out the tax of a takeaway sale.
 */
export function marginFor(records, product, { variantId = null, locationId, costOf }) {
	const line = saleLine(product, { variantId }, locationId, records.business);
	const cost = productCost(records, line, costOf);
	const netPrice = netPriceOf(product, line.unitPrice, records.business);
	return {
		id: variantId ?? product.id,
		productId: product.id,
		variantId,
		name: line.variantName ? `${product.name} (${line.variantName})` : product.name,
		price: line.unitPrice,
		netPrice,
		cost,
		margin: marginOf(netPrice, cost),
	};
}

/** A row of `marginFor` for each variant that the till offers, or for the product itself. */
export function productMargins(records, product, { locationId, costOf = unitCosts(records) } = {}) {
	const variantIds = product.variants.length > 0 ? variantsOf(product).map(({ id }) => id) : [null];
	return variantIds.map((variantId) =>
		marginFor(records, product, { variantId, locationId, costOf }),
	);
}

/** `productMargins` at today's costs, as a function of a product and a location that screens share. */
export const currentMargins = derivedFrom(["business", "product", "recipe", "item"], (records) => {
	const costOf = unitCosts(records);
	const marginsAt = remember((locationId) =>
		remember((product) => productMargins(records, product, { locationId, costOf })),
	);
	return (product, locationId) => marginsAt(locationId)(product);
});

/** The rows of `productMargins` for every product that isn't archived, in no set order. */
export function menuMargins(records, locationId) {
	const marginsOf = currentMargins(records);
	return records
		.all("product")
		.filter((product) => !product.archived)
		.flatMap((product) => marginsOf(product, locationId));
}

/**
 * Compares two results of `menuMargins`: the later rows whose margin moved, furthest first, each
 * with its `costBefore` and `marginBefore`.
 */
export function movedMargins(before, after) {
	const earlier = new Map(before.map((row) => [row.id, row]));
	const distance = (row) => Math.abs(row.margin - row.marginBefore);
	return after
		.flatMap((row) => {
			const { cost, margin = null } = earlier.get(row.id) ?? {};
			const hasMoved = margin !== null && row.margin !== null && margin !== row.margin;
			return hasMoved ? { ...row, costBefore: cost, marginBefore: margin } : [];
		})
		.sort((a, b) => distance(b) - distance(a));
}
