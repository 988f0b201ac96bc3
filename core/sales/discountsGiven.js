/** What deals and discounts took off an order. Like sales, the totals leave tax out. */
import { isZero, sum } from "../base/decimal.js";
import { groupBy } from "../base/groupBy.js";
import { withoutTax } from "../catalogue/taxRates.js";
import { namedKey } from "./namedKeys.js";
import { orderDiscountOn, ownDiscountOn } from "./orders.js";

function* reductionsOn(line, order) {
	const saved = (named) => named?.name && namedKey("saved", named.name);
	if (line.deal) yield { key: namedKey("deal", line.deal.name), amount: line.deal.amountOff };
	yield { key: saved(line.namedDiscount), amount: ownDiscountOn(line) };
	yield { key: saved(order.namedDiscount), amount: orderDiscountOn(line) };
}

/** An order's `discounts` in all, and `discountsByName` as `{ orders, amount }` under each key. */
export function discountsGiven(order) {
	const reductions = order.lines
		.filter((line) => line.discount !== "0" || order.orderDiscount !== "0")
		.flatMap((line) =>
			[...reductionsOn(line, order)]
				.filter(({ amount }) => !isZero(amount))
				.map(({ key, amount }) => ({
					key,
					amount: withoutTax(amount, line.taxRate, order.currency),
				})),
		);
	const total = (some) => sum(some.map(({ amount }) => amount));
	const discountsByName = {};
	for (const [key, named] of groupBy(reductions, (reduction) => reduction.key)) {
		if (key) discountsByName[key] = { orders: 1, amount: total(named) };
	}
	return { discounts: total(reductions), discountsByName };
}
