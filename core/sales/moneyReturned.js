/** How a refund's amount goes back: it clears debt first, and the rest is money. */
import { CURRENCIES } from "../base/currencies.js";
import { absolute, add, compare, divide, isZero, min, subtract } from "../base/decimal.js";
import * as field from "../base/fields.js";
import { LIMITS } from "../base/limits.js";
import { Refusal } from "../base/refusal.js";
import { phrase } from "../language/messages.js";
import { debtOn } from "./balance.js";
import { isSound, mainPayment, paymentSchema, sumOf } from "./payments.js";

export const returnsSchema = field.listOf(
	paymentSchema.pick({ kind: true, name: true, amount: true, rounding: true }),
	LIMITS.payments,
);

export const debtClearedBy = (order, amount) => min(amount, debtOn(order));

/**
 * Another phone's refund can move each line's share by a coin. The money that left is a fact, so
 * that `drift` is recorded as rounding.
 */
function withDrift([first, ...rest], drift) {
	const rounding = subtract(first.rounding ?? 0, drift);
	return [{ ...first, amount: add(first.amount, drift), rounding }, ...rest];
}

/**
 * The `method` and `payments` of a refund's log entry. A phone states the `payments` that it made and
 * the debt that it `cleared`. Without them, all that doesn't clear debt goes back by `method`.
 */
export function moneyReturned(order, amount, { method, payments, cleared = "0" }) {
	if (!payments) {
		const money = subtract(amount, debtClearedBy(order, amount));
		if (money === amount) return { method };
		return { method, payments: isZero(money) ? [] : [{ kind: method, amount: money }] };
	}
	const { currency, lines } = order;
	const drift = subtract(amount, add(sumOf(payments, "amount"), cleared));
	const mostDrift = divide(lines.length, 10 ** CURRENCIES[currency].digits);
	if (compare(absolute(drift), mostDrift) > 0 || !payments.every((one) => isSound(one, currency))) {
		throw new Refusal("invalid", phrase("sales.returnMustAddUp", { amount, currency }), {
			field: "payments",
		});
	}
	if (payments.length === 0) return { method, payments };
	return {
		method: mainPayment(payments).kind,
		payments: isZero(drift) ? payments : withDrift(payments, drift),
	};
}
