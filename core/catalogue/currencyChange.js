/** A change of currency converts nothing, so every price must be one that the new currency can pay. */
import { compare } from "../base/decimal.js";
import { roundMoney } from "../base/money.js";
import { Refusal } from "../base/refusal.js";
import { optionsOf } from "./products.js";

const pricesOf = (product) => [
	product.basePrice,
	...product.variants.map(({ priceDelta }) => priceDelta),
	...[...optionsOf(product), ...product.locationPrices].map(({ price }) => price),
];

export function requirePricesPayableIn(records, currency) {
	const wouldRound = (price) => compare(price, roundMoney(price, currency)) !== 0;
	const [first, ...others] = [
		...records
			.all("product")
			.filter((product) => !product.archived && pricesOf(product).some(wouldRound)),
		...records.all("deal").filter(({ price }) => wouldRound(price)),
	];
	if (!first) return;
	const products = others.length > 0 ? `${first.name} and ${others.length} more` : first.name;
	throw new Refusal(
		"conflict",
		`${currency} has too few decimals for the prices of ${products}. Change those prices first.`,
		{ field: "currency" },
	);
}
