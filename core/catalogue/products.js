/** What a product costs a customer at a location, and which choices it allows. */
import { add, max, multiply, sum } from "../base/decimal.js";
import { nameKey } from "../base/fold.js";
import { roundMoney } from "../base/money.js";
import { phrase, t, translated } from "../language/messages.js";
import { hasFeature } from "../team/plans.js";
import { taxRateOf, withoutTax } from "./taxRates.js";

/** A product whose `availableAt` is null is offered everywhere, at later stalls too. */
export const isOfferedAt = (product, locationId) =>
	!product.archived && (product.availableAt?.includes(locationId) ?? true);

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

/** Names that say how much, and not of what. */
const AMOUNT_ALONE =
	/^([\d\s.,%/⁄+-]+|no|none|yes|less|light|half|normal|regular|full|more|extra)$/;

/** The chosen options. One such as "50%", or whose name another group has too, gets its `groupName`. */
function chosenOptions(product, optionIds) {
	const isNamed = (key) => (option) => nameKey(option.name) === key;
	const isUnclear = (key) =>
		AMOUNT_ALONE.test(key) || optionsOf(product).filter(isNamed(key)).length > 1;
	return product.modifierGroups.flatMap((group) =>
		group.options
			.filter(({ id }) => optionIds.includes(id))
			.map(({ id, name, price }) => ({
				id,
				name,
				price,
				...(isUnclear(nameKey(name)) && { groupName: group.name }),
			})),
	);
}

/**
 * A line for `order.sell`, which freezes the names and prices of a choice. Its `price` stands in for
 * the menu's where that is asked, and its `weight` is of each one. Options are priced by the piece.
 */
export function saleLine(product, choice, locationId, business) {
	const { variantId, optionIds = [], qty = 1 } = choice;
	const variant = product.variants.find(({ id }) => id === variantId);
	const options = chosenOptions(product, optionIds);
	const asked =
		product.asksPrice && choice.price ? roundMoney(choice.price, business.currency) : null;
	const weight = product.weightUnit ? choice.weight : null;
	const price = asked ?? add(basePriceAt(product, locationId, business), variant?.priceDelta ?? 0);
	const piece = weight ? roundMoney(multiply(price, weight), business.currency) : price;
	const taxRate = taxRateOf(product, business);
	return {
		productId: product.id,
		name: product.name,
		variantId: variant?.id ?? null,
		variantName: variant?.name ?? "",
		options,
		qty,
		unitPrice: max(sum([piece, ...options.map((option) => option.price)]), 0),
		discount: null,
		...(taxRate && { taxRate }),
		...(weight && { weight, weightUnit: product.weightUnit, weightPrice: max(price, 0) }),
		...(asked && { askedPrice: true }),
		...(product === OFF_MENU && { offMenu: true }),
	};
}

/** What an amount that isn't on the menu is rung up as. No record has its id. */
export const OFF_MENU = translated({
	id: "off-menu",
	name: phrase("menu.otherAmount"),
	basePrice: "0",
	asksPrice: true,
	variants: [],
	modifierGroups: [],
	locationPrices: [],
	soldOutAt: [],
	soldOutMarks: [],
});

/** What reports call the product that has an `id`, whose `product` record there may not be. */
export const soldName = (id, product) =>
	product?.name ?? (id === OFF_MENU.id ? OFF_MENU.name : t("menu.notOnMenu"));
