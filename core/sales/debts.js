/** What customers owe, across their orders. */
import { z } from "zod";
import { isNegative, isPositive, min, negate, subtract, sum } from "../base/decimal.js";
import * as field from "../base/fields.js";
import { fold, nameKey } from "../base/fold.js";
import { groupBy } from "../base/groupBy.js";
import { newestFirst } from "../records/kinds.js";
import { debtOn } from "./balance.js";
import { mainPayment, sumOf } from "./payments.js";

export const payLaterFormSchema = z.object({ customer: field.name });

const isUnsettled = ({ balance, writtenOff }) => balance !== "0" || writtenOff !== "0";

/** A debtor is a customer at one location, as what they pay goes into that location's till. */
export const debtorIdOf = ({ customer, locationId, currency }) =>
	`${locationId} ${currency} ${nameKey(customer)}`;

/**
 * `{ id, customer, locationId, currency, orders, owed, overpaid, writtenOff }` for each customer
 * with an order that isn't paid exactly. Debtors and their orders come oldest first.
 */
export function debtorsOf(allOrders) {
	const oldestFirst = allOrders.filter(isUnsettled).sort(newestFirst).reverse();
	return [...groupBy(oldestFirst, debtorIdOf)].map(([id, orders]) => {
		const { customer, locationId, currency } = orders[0];
		const balanceWhere = (test) =>
			sumOf(
				orders.filter(({ balance }) => test(balance)),
				"balance",
			);
		return {
			id,
			customer,
			locationId,
			currency,
			orders,
			owed: balanceWhere(isPositive),
			overpaid: negate(balanceWhere(isNegative)),
			writtenOff: sumOf(orders, "writtenOff"),
		};
	});
}

/** `{ currency, total }` for each currency that some debtors or pre-orders are in. */
export const totalsByCurrency = (records, amountOf) =>
	[...groupBy(records, ({ currency }) => currency)].map(([currency, own]) => ({
		currency,
		total: sum(own.map(amountOf)),
	}));

/** The first few different `names` that fit what has been typed so far. */
export function namesFitting(names, typed, most) {
	const wanted = fold(typed);
	const fitting = names.filter((name) => name && fold(name).includes(wanted));
	return [...groupBy(fitting, nameKey).values()].slice(0, most).map(([name]) => name);
}

/** "unpaid", "overpaid", "writtenOff", or null for an order that is paid exactly. */
export function debtStateOf({ balance, writtenOff }) {
	if (balance !== "0") return isPositive(balance) ? "unpaid" : "overpaid";
	return writtenOff === "0" ? null : "writtenOff";
}

/** Each order's part of `amount`, given what is `left` to pay on it. The last takes any excess. */
function partsOf(amount, left) {
	const parts = [];
	let rest = amount;
	for (const [index, debt] of left.entries()) {
		const part = index === left.length - 1 ? rest : min(rest, debt.amount);
		if (isPositive(part)) parts.push({ orderId: debt.orderId, amount: part });
		debt.amount = subtract(debt.amount, part);
		rest = subtract(rest, part);
	}
	return parts;
}

/**
 * The `order.collect` payloads that put `payments` towards some orders, in turn, and towards what
 * was written off last. A payment's tip, rounding and fee stay whole, with its largest part.
 */
export function spreadOverDebts(payments, orders) {
	const left = ["unpaid", "writtenOff"]
		.flatMap((state) => orders.filter((order) => debtStateOf(order) === state))
		.map((order) => ({ orderId: order.id, amount: debtOn(order) }));
	const shares = payments.flatMap((payment) => {
		const { tip: _tip, rounding: _rounding, fee: _fee, ...bare } = payment;
		const parts = partsOf(payment.amount, left);
		const largest = mainPayment(parts);
		return parts.map((part) => ({
			orderId: part.orderId,
			payment: { ...(part === largest ? payment : bare), amount: part.amount },
		}));
	});
	return [...groupBy(shares, ({ orderId }) => orderId)].map(([orderId, own]) => ({
		orderId,
		payments: own.map(({ payment }) => payment),
	}));
}
