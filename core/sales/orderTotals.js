/** What orders add to a location's day: the owner's day total, and the till's total for cash-up. */
import { sum } from "../base/decimal.js";
import { entriesInForce } from "./orders.js";
import { partsOfRefund } from "./refunds.js";

/** Adds sold lines to a day's sales, cost and products, or takes them away when `sign` is -1. */
export function tallyLines(draft, place, lines, sign = 1) {
	for (const { productId, variantId, options = [], qty, paid: sales, cost, costed } of lines) {
		const uncosted = costed ? "0" : sales;
		const product = { qty, sales, cost, uncosted };
		if (variantId) product.variants = { [variantId]: { qty, sales } };
		if (options.length > 0) {
			product.options = Object.fromEntries(options.map((option) => [option.id, { qty }]));
		}
		const figures = { sales, cost, uncosted, products: { [productId]: product } };
		draft.tally("dayTotal", place, figures, sign);
	}
}

export function tallyPayment(draft, order, sign = 1) {
	const figures = { methods: { [order.payMethod]: { orders: 1, sales: order.total } } };
	draft.tally("dayTotal", order, figures, sign);
	draft.tally("tillTotal", order, figures, sign);
}

export function tallyOrder(draft, order, sign = 1) {
	const taken = { orders: 1, sales: order.total };
	const discounts = sum([order.orderDiscount, ...order.lines.map((line) => line.discount)]);
	const staff = { [order.staffId]: taken };
	const hours = { [order.hour]: taken };
	draft.tally("dayTotal", order, { orders: 1, discounts, staff, hours }, sign);
	draft.tally("tillTotal", order, { orders: 1, discounts }, sign);
	tallyPayment(draft, order, sign);
	tallyLines(draft, order, order.lines, sign);
}

/** Food that was made and then given back is waste. */
function tallyWaste(draft, place, parts, sign) {
	draft.tally("dayTotal", place, { waste: sum(parts.map((part) => part.cost ?? 0)) }, sign);
}

export function tallyVoid(draft, order, { made }, sign = 1) {
	tallyOrder(draft, order, -sign);
	draft.tally("tillTotal", order, { voids: 1, voided: order.total }, sign);
	if (made) tallyWaste(draft, order, order.lines, sign);
}

/** A refund counts on the day and in the hour that the money leaves. */
export function tallyRefund(draft, order, { parts, amount, method, day, hour, made }, sign = 1) {
	const place = { locationId: order.locationId, day };
	const returned = { sales: amount };
	const by = {
		staff: { [order.staffId]: returned },
		hours: { [hour]: returned },
		methods: { [method]: returned },
	};
	tallyLines(draft, place, parts, -sign);
	draft.tally("dayTotal", place, by, -sign);
	draft.tally("dayTotal", place, { refunds: amount }, sign);
	draft.tally("tillTotal", place, { methods: { [method]: { refunds: amount } } }, sign);
	if (made) tallyWaste(draft, place, parts, sign);
}

/** All that an order has added to the totals so far: its sale, and what was given back since. */
export function tallyOrderHistory(draft, order) {
	tallyOrder(draft, order);
	for (const entry of entriesInForce(order, "void")) tallyVoid(draft, order, entry);
	for (const entry of entriesInForce(order, "refund")) {
		tallyRefund(draft, order, { ...entry, parts: partsOfRefund(order, entry) });
	}
}
