/** What a product costs a customer at a location, and which choices it allows. */
import { max, sum } from "../base/decimal.js";
import { hasFeature } from "../team/plans.js";
import { taxRateOf, withoutTax } from "./taxRates.js";

/** A product whose `availableAt` is null is offered everywhere, at later stalls too. */
export const isOfferedAt = (product, locationId) =>
	!product.archived && (product.availableAt?.includes(locationId) ?? true);

export const isSoldOutAt = (product, locationId) => product.soldOutAt.includes(locationId);

/** The id of the record that a product sold out at a location on a day. */
export const sellOutId = (productId, { locationId, day }) => `${productId}:${locationId}:${day}`;

export const optionsOf = (product) => product.modifierGroups.flatMap((group) => group.options);

export function basePriceAt(product, locationId, business) {
	const local = product.locationPrices.find((price) => price.locationId === locationId);
	return local && hasFeature(business, "locationPrices") ? local.price : product.basePrice;
}

/** What a business keeps of a product's `price`, once any tax within it is paid. */
export const netPriceOf = (product, price, business) =>
	withoutTax(price, taxRateOf(product, business), business.currency);

/** A line for `order.sell`, which freezes the names and prices of a choice. */
export function saleLine(product, { variantId, optionIds = [], qty = 1 }, locationId, business) {
	const variant = product.variants.find(({ id }) => id === variantId);
	const options = optionsOf(product)
		.filter(({ id }) => optionIds.includes(id))
		.map(({ id, name, price }) => ({ id, name, price }));
	const price = sum([
		basePriceAt(product, locationId, business),
		variant?.priceDelta ?? 0,
		...options.map((option) => option.price),
	]);
	const taxRate = taxRateOf(product, business);
	return {
		productId: product.id,
		name: product.name,
		variantId: variant?.id ?? null,
		variantName: variant?.name ?? "",
		options,
		qty,
		unitPrice: max(price, 0),
		discount: null,
		...(taxRate && { taxRate }),
	};
}
