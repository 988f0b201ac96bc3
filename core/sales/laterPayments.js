/** Money that moves apart from a sale: towards a debt, as a deposit, or back from either. */
import { z } from "zod";
import { compare, negate, sum } from "../base/decimal.js";
import { fault, firstFault } from "../base/faults.js";
import * as field from "../base/fields.js";
import { LIMITS } from "../base/limits.js";
import { roundMoney } from "../base/money.js";
import { Refusal } from "../base/refusal.js";
import { phrase, t } from "../language/messages.js";
import { isOwner } from "../team/rights.js";
import { isSound, mainPayment, moneyOf, paymentSchema } from "./payments.js";

/** Its command's id, and its place among that command's payments. */
export const paymentIdSchema = z
	.string(fault("sales.choosePayment"))
	.regex(/^[\w.-]{1,48}:\d{1,2}$/, fault("sales.choosePayment"));

export const takenSchema = field.someOf(paymentSchema, fault("sales.enterAmount"), LIMITS.payments);

/** Reads how much of what is `due` is being paid, where a blank is nothing. Gives any `error` too. */
export function readPart(typed, due, currency) {
	const { data = "0", error } = field.amount.safeParse(typed.trim() || 0);
	const amount = roundMoney(data, currency);
	if (compare(amount, due) > 0) return { amount: "0", error: t("payment.overWhatIsLeft") };
	return { amount, error: firstFault(error) };
}

/** Payments as they are kept: each with an id, and with when and by whom it was taken. */
export function takenNow(payments, currency, { id, day, at, member }) {
	if (!payments.every((payment) => isSound(payment, currency))) {
		throw new Refusal("invalid", phrase("sales.unpayableAmount", { currency }), {
			field: "payments",
		});
	}
	return payments.map((payment, index) => ({
		...payment,
		id: `${id}:${index}`,
		day,
		at,
		memberId: member.id,
	}));
}

/** Money that is handed back is kept as negative payments. */
export const returnedNow = (payments, currency, context) =>
	takenNow(payments, currency, context).map((payment) => ({
		...payment,
		amount: negate(payment.amount),
		...(payment.rounding && { rounding: negate(payment.rounding) }),
	}));

export function withPayments(earlier, added) {
	if (earlier.length + added.length > LIMITS.lines) {
		throw new Refusal("limit", phrase("sales.tooManyPayments", { most: LIMITS.lines }));
	}
	return [...earlier, ...added];
}

/** Why the member can't undo what was recorded on a `day`, or null when they can. */
export const whyTooLateToUndo = ({ day }, member, today) =>
	isOwner(member) || day === today ? null : phrase("sales.earlierDaysMoney");

/** How payments read while they wait for the owner. */
export const heldAsTaken = (payments) => ({
	total: sum(payments.map(moneyOf)),
	payMethod: mainPayment(payments)?.kind,
	payments,
});

export function heldAsReturned(payments) {
	const taken = heldAsTaken(payments);
	return { ...taken, total: negate(taken.total) };
}
