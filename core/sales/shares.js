/**
 * Sharing an amount between methods, for a refund or a correction. A choice is `{ key, amounts }`:
 * one method's key, or `SPLIT` with what was typed under each key.
 */
import { add, compare, isPositive, isZero, max, min, subtract } from "../base/decimal.js";
import { firstFault } from "../base/faults.js";
import * as field from "../base/fields.js";
import { roundMoney } from "../base/money.js";
import { entriesInForce } from "./orders.js";
import { mainPayment, methodKey, paymentBy, paymentsOf, returnedBy, sumOf } from "./payments.js";

export const SPLIT = "split";

/** Payments' amounts, added up under each method's key. */
export function amountsByMethod(payments) {
	const amounts = {};
	for (const payment of payments) {
		const key = methodKey(payment);
		amounts[key] = add(amounts[key] ?? 0, payment.amount);
	}
	return amounts;
}

/** The key that describes some payments. */
export function keyFor(payments) {
	const keys = Object.keys(amountsByMethod(payments));
	return keys.length > 1 ? SPLIT : (keys[0] ?? "cash");
}

/** `amount` sent back the way that it came, with no method returning more than it still holds. */
export function amountsAsPaid(order, amount) {
	const returned = amountsByMethod(entriesInForce(order, "refund").flatMap(returnedBy));
	const amounts = {};
	let left = amount;
	for (const [key, paid] of Object.entries(amountsByMethod(paymentsOf(order)))) {
		amounts[key] = min(left, max(subtract(paid, returned[key] ?? 0), 0));
		left = subtract(left, amounts[key]);
	}
	return amounts;
}

/**
 * The `shares` of a choice, as `{ method, amount }`. Failing that, the `errors` under each method's
 * key, or the amount that is `left` to share out, which is negative when there is too much.
 */
export function readShares({ key, amounts }, methods, total, currency) {
	if (key !== SPLIT) {
		const method = methods.find((offered) => methodKey(offered) === key);
		return method ? { shares: [{ method, amount: total }] } : { left: total };
	}
	const shares = [];
	for (const method of methods) {
		const { data, error } = field.amount.safeParse(amounts[methodKey(method)]?.trim() || 0);
		if (error) return { errors: { [methodKey(method)]: firstFault(error) } };
		const amount = roundMoney(data, currency);
		if (isPositive(amount)) shares.push({ method, amount });
	}
	const left = subtract(total, sumOf(shares, "amount"));
	return isZero(left) ? { shares } : { left };
}

/**
 * The payments that correct those made `before`. The largest has the `tip`, and one that hasn't
 * changed keeps the fee and rounding of its time. A `reference` is for a lone payment.
 */
export function correctedPayments(before, { shares, tip, reference }, business) {
	return shares.map((share) => {
		const details = { amount: share.amount, tip: share === mainPayment(shares) ? tip : "0" };
		const earlier = before.find((payment) => methodKey(payment) === methodKey(share.method));
		const isSame =
			earlier?.amount === details.amount && compare(earlier.tip ?? 0, details.tip) === 0;
		const payment = isSame ? earlier : paymentBy(share.method, details, business);
		return { ...payment, reference: (reference ?? earlier?.reference) || undefined };
	});
}

/** The refunds that went back by a method which a correction says didn't pay after all. */
export function refundsInDoubt(order, before, after) {
	const isDropped = (payment) =>
		methodKey(payment) in amountsByMethod(before) &&
		!(methodKey(payment) in amountsByMethod(after));
	return entriesInForce(order, "refund").filter((refund) => returnedBy(refund).some(isDropped));
}
