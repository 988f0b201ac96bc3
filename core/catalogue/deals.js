/** A deal is so many from these products, and so many from those, for one price. */
import { z } from "zod";
import { max, multiply, subtract, sum } from "../base/decimal.js";
import { fault } from "../base/faults.js";
import * as field from "../base/fields.js";
import { LIMITS } from "../base/limits.js";
import { roundMoney } from "../base/money.js";
import { canBeSoldAt, firstChoice } from "./choices.js";
import { isOfferedAt } from "./products.js";

const partSchema = z.object({
	qty: field
		.wholeNumber(1)
		.refine(
			(qty) => qty <= LIMITS.dealPartUnits,
			fault("base.overLimit", { most: LIMITS.dealPartUnits }),
		),
	productIds: z
		.array(field.id)
		.min(1, fault("menu.needsProduct"))
		.max(LIMITS.lines, fault("menu.deal.productLimit", { most: LIMITS.lines })),
});

export const dealSchema = z.object({
	id: field.id,
	name: field.name,
	price: field.positiveAmount,
	parts: field.someOf(partSchema, fault("menu.deal.needsPart"), LIMITS.dealParts),
	hasTile: z.boolean().default(false),
	availableAt: field.someOf(field.id, fault("menu.deal.needsLocation")).nullable().default(null),
});

export const dealsAt = (deals, locationId) => deals.filter((deal) => isOfferedAt(deal, locationId));

/** What is weighed or priced on the spot has no set price for a deal to replace. */
export const canBeInDeal = (product) => !product.asksPrice && !product.weightUnit;

/** The products that a part of a deal offers today. */
export const productsOfPart = (records, { productIds }) =>
	productIds
		.map((id) => records.get("product", id))
		.filter((product) => product && !product.archived && canBeInDeal(product));

/** For each unit of a deal, the products that could fill it at a `place`. */
export const stepsOf = (records, { parts }, place) =>
	parts.flatMap((part) => {
		const isOnSale = (one) => isOfferedAt(one, place.locationId) && canBeSoldAt(one, place);
		return Array(part.qty).fill(productsOfPart(records, part).filter(isOnSale));
	});

const deltaOf = (product, { variantId }) =>
	product.variants.find(({ id }) => id === variantId)?.priceDelta ?? "0";

const usualDeltaOf = (product) => deltaOf(product, firstChoice(product));

/** The part of a line's unit price that a deal replaces. Options and a dearer size are on top. */
export function coveredPriceOf(records, line) {
	const product = records.get("product", line.productId);
	const size = product ? max(subtract(deltaOf(product, line), usualDeltaOf(product)), 0) : 0;
	const extras = sum([size, ...line.options.map(({ price }) => price)]);
	return roundMoney(max(subtract(line.unitPrice, extras), 0), records.business.currency);
}

/** What a deal's parts cost on their own: `pick` is `min` or `max`. It is null while one is empty. */
export function priceApart(records, parts, pick) {
	const prices = parts.map((part) =>
		productsOfPart(records, part).map((product) =>
			multiply(sum([product.basePrice, usualDeltaOf(product)]), part.qty || 0),
		),
	);
	if (prices.some((choices) => choices.length === 0)) return null;
	return sum(prices.map((choices) => choices.reduce((a, b) => pick(a, b))));
}
