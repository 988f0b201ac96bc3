/** A change of currency converts nothing, so every price must be one that the new currency can pay. */
import { compare } from "../base/decimal.js";
import { roundMoney } from "../base/money.js";
import { Refusal } from "../base/refusal.js";
import { phrase } from "../language/messages.js";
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
	throw new Refusal(
		"conflict",
		phrase("menu.tooFewDecimals", { currency, name: first.name, others: others.length }),
		{ field: "currency" },
	);
}
