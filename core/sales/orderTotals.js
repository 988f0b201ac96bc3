/** What orders add to a location's day: the owner's day total, and the till's total for cash-up. */
import { isNegative, negate, sum } from "../base/decimal.js";
import { gramsOf } from "../catalogue/units.js";
import { Draft } from "../records/draft.js";
import { Records } from "../records/records.js";
import { balanceHistory, paymentsInForce, standingOf } from "./balance.js";
import { updateEarlierCounts } from "./cashSinceCount.js";
import { discountsGiven } from "./discountsGiven.js";
import { entriesInForce } from "./orders.js";
import { methodKey, moneyOf, paymentsOf, returnedBy } from "./payments.js";
import { partsOfRefund } from "./refunds.js";
import { takerOf } from "./seller.js";
import { salesOf, taxKey } from "./tax.js";

export function tallyBoth(draft, place, figures, sign = 1) {
	draft.tally("dayTotal", place, figures, sign);
	draft.tally("tillTotal", place, figures, sign);
}

export const placeOn = ({ locationId }, day) => ({ locationId, day });

/** Adds sold lines to a day's sales, cost and products, or takes them away when `sign` is -1. */
export function tallyLines(draft, place, lines, sign = 1) {
	for (const line of lines) {
		const { productId, variantId, options = [], qty, weight, cost, costed, taxRate, tax } = line;
		const sales = salesOf(line);
		const uncosted = costed ? "0" : sales;
		const sold = { qty, sales, ...(weight && { grams: gramsOf(line) }) };
		// A cost that is known only in part counts in COGS, but would skew its product's margin.
		const product = { ...sold, cost: costed ? cost : "0", uncosted };
		if (line.isPreOrdered) product.preOrdered = qty;
		if (variantId) product.variants = { [variantId]: sold };
		if (options.length > 0) {
			product.options = Object.fromEntries(options.map((option) => [option.id, { qty }]));
		}
		const figures = { sales, cost, uncosted, products: { [productId]: product } };
		draft.tally("dayTotal", place, figures, sign);
		if (taxRate)
			tallyBoth(draft, place, { tax, taxes: { [taxKey(taxRate)]: { sales, tax } } }, sign);
	}
}

/** A plan has the open pre-orders on top, so the totals say how many units were pre-ordered. */
const markPreOrdered = (order, lines) =>
	order.preOrderId ? lines.map((line) => ({ ...line, isPreOrdered: true })) : lines;

function tallySale(draft, order, sign) {
	const taken = { orders: 1, sales: sum(order.lines.map(salesOf)) };
	const { discounts, discountsByName } = discountsGiven(order);
	const staff = { [order.staffId]: taken };
	const hours = { [order.hour]: taken };
	draft.tally("dayTotal", order, { orders: 1, discounts, discountsByName, staff, hours }, sign);
	draft.tally("tillTotal", order, { ...taken, discounts }, sign);
	tallyLines(draft, order, markPreOrdered(order, order.lines), sign);
}

/**
 * What comes with a payment's amount: its tip, which is `sellerId`'s, its rounding and its fee. Cash
 * that moves `at` a time of its own is listed by that time, to tell if a count came before it.
 */
function tallyExtras(draft, place, { sellerId, ...payment }, sign) {
	const { tip: tips, rounding, fee: fees } = payment;
	const key = methodKey(payment);
	if (tips || rounding) {
		const by = { methods: { [key]: { tips, rounding } }, staff: { [sellerId]: { tips } } };
		tallyBoth(draft, place, { tips, rounding, ...by }, sign);
	}
	if (payment.kind === "cash" && payment.at) {
		draft.tally("tillTotal", place, { cashAt: { [payment.at]: moneyOf(payment) } }, sign);
	}
	if (fees) draft.tally("dayTotal", place, { fees, methods: { [key]: { fees } } }, sign);
}

/** A deposit that is taken and held. One that is given back has a negative amount and rounding. */
export function tallyDeposit(draft, place, payment, sign = 1) {
	const held = { deposits: payment.amount };
	tallyBoth(draft, place, { ...held, methods: { [methodKey(payment)]: held } }, sign);
	tallyExtras(draft, place, { ...payment, sellerId: takerOf(payment) }, sign);
}

function tallyReturned(draft, place, method, amount, sign) {
	const key = methodKey(method);
	draft.tally("dayTotal", place, { methods: { [key]: { sales: amount } } }, -sign);
	draft.tally("tillTotal", place, { methods: { [key]: { refunds: amount } } }, sign);
}

/** Money counts on the day that it arrives. A deposit was counted before, and is now used up. */
function tallyPayments(draft, order, sign) {
	for (const payment of paymentsInForce(order).filter(({ deposit }) => !deposit)) {
		const place = placeOn(order, payment.day ?? order.day);
		const methods = { [methodKey(payment)]: { orders: 1, sales: payment.amount } };
		if (isNegative(payment.amount))
			tallyReturned(draft, place, payment, negate(payment.amount), sign);
		else tallyBoth(draft, place, { methods }, sign);
		tallyExtras(draft, place, { ...payment, sellerId: takerOf(payment) ?? order.staffId }, sign);
	}
	const at = entriesInForce(order, "void")[0]?.at;
	for (const { kind, name, amount } of paymentsOf(order).filter(({ deposit }) => deposit)) {
		if (order.voided) tallyDeposit(draft, order, { kind, name, amount: negate(amount), at }, sign);
		else tallyBoth(draft, order, { deposits: amount }, -sign);
	}
}

/** Each day gets the change in what is owed, overpaid and written off. */
function tallyBalance(draft, order, sign) {
	let before = {};
	for (const { day, ...after } of balanceHistory(order)) {
		tallyBoth(draft, placeOn(order, day), before, -sign);
		tallyBoth(draft, placeOn(order, day), after, sign);
		before = after;
	}
}

/** Food that was made and then given back is waste. */
function tallyWaste(draft, place, parts, sign) {
	draft.tally("dayTotal", place, { waste: sum(parts.map((part) => part.cost ?? 0)) }, sign);
}

function tallyVoid(draft, order, { made }, sign) {
	draft.tally("tillTotal", order, { voids: 1, voided: order.total }, sign);
	if (made) tallyWaste(draft, order, order.lines, sign);
}

/** A refund counts on the day and in the hour that the money leaves. Fees and tips stay. */
function tallyRefund(draft, order, refund, sign) {
	const place = placeOn(order, refund.day);
	const parts = partsOfRefund(order, refund);
	const sales = sum(parts.map(salesOf));
	const by = { staff: { [order.staffId]: { sales } }, hours: { [refund.hour]: { sales } } };
	tallyLines(draft, place, markPreOrdered(order, parts), -sign);
	draft.tally("dayTotal", place, by, -sign);
	tallyBoth(draft, place, { refunds: sales }, sign);
	for (const payment of returnedBy(refund)) {
		tallyReturned(draft, place, payment, payment.amount, sign);
		tallyExtras(draft, place, { ...payment, at: refund.at }, -sign);
	}
	if (refund.made) tallyWaste(draft, place, parts, sign);
}

/** All that an order adds to the totals of any day, worked out from its record alone. */
export function tallyOrderHistory(draft, order, sign = 1) {
	if (!order.voided) tallySale(draft, order, sign);
	tallyPayments(draft, order, sign);
	tallyBalance(draft, order, sign);
	for (const entry of entriesInForce(order, "void")) tallyVoid(draft, order, entry, sign);
	for (const entry of entriesInForce(order, "refund")) tallyRefund(draft, order, entry, sign);
}

/** Corrects the totals of only the days on which a record's `tally` differs from what it `was`. */
export function tallyDifference(draft, tally, was, record) {
	const difference = new Draft(new Records());
	tally(difference, was, -1);
	tally(difference, record);
	for (const [kind, totals] of Object.entries(difference.changes())) {
		for (const { figures, ...place } of totals.values()) {
			if (Object.keys(figures).length > 0) draft.tally(kind, place, figures);
		}
	}
}

/** Stores an order with `changes` to its money, and corrects the totals. */
export function reviseOrder(draft, order, changes) {
	const revised = { ...order, ...changes };
	tallyDifference(draft, tallyOrderHistory, order, revised);
	updateEarlierCounts(draft, revised, order);
	draft.put("order", { ...revised, ...standingOf(revised) });
}
