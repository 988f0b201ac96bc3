/**
 * Money that changes hands. A payment's `amount` goes towards an order, and its `tip` and cash
 * `rounding` come on top. What a refund gives back has the same shape.
 */
import { z } from "zod";
import { add, compare, divide, isZero, multiply, round, subtract, sum } from "../base/decimal.js";
import * as field from "../base/fields.js";
import { LIMITS } from "../base/limits.js";
import { roundMoney } from "../base/money.js";
import { inEnglish } from "../language/messages.js";
import { namedKey, readKey } from "./namedKeys.js";
import { KIND_PHRASES, PAY_METHODS } from "./pricing.js";

const text = field.forgivingText(LIMITS.nameLength).optional();

export const paymentSchema = z.object({
	kind: field.oneOf(PAY_METHODS),
	name: text,
	amount: field.amount,
	tip: field.amount.optional(),
	rounding: field.signedAmount.optional(),
	fee: field.amount.optional(),
	reference: text,
});

/** Kinds are stored under their English names, so that phones of any language agree on the totals. */
const STORED_KIND_NAMES = inEnglish(() => ({ ...PAY_METHODS }));

/** A method that is named after its kind is that kind. */
const ownName = ({ kind, name }) => (name === STORED_KIND_NAMES[kind] ? undefined : name);

/** The name to save for a method whose `name` was typed, or left as shown, on this phone. */
export const nameToStore = ({ kind, name }) =>
	name === PAY_METHODS[kind] ? STORED_KIND_NAMES[kind] : name;

export const methodKey = (method) => namedKey(method.kind, ownName(method));

export const methodName = (method) => ownName(method) || PAY_METHODS[method.kind];

/** Some payments' methods, as a value for a phrase that is stored or sent. */
export const methodPhrases = (payments) => [
	...new Set(payments.map((payment) => ownName(payment) || KIND_PHRASES[payment.kind])),
];

/** "Cash + Card", or "" for no payments. */
export const methodNames = (payments) => [...new Set(payments.map(methodName))].join(" + ");

export function methodOfKey(key) {
	const { head, name } = readKey(key);
	return { kind: head, name };
}

/** All that changed hands in a payment, before any fee. */
export const moneyOf = ({ amount, tip = 0, rounding = 0 }) => sum([amount, tip, rounding]);

/** Adds up one figure of some payments. */
export const sumOf = (payments, figure) => sum(payments.map((payment) => payment[figure] ?? 0));

/** An order whose `payments` is null was paid whole, by its `payMethod`. */
export const paymentsOf = ({ payments, payMethod, total }) =>
	payments ?? [{ kind: payMethod, amount: total }];

/** The same for a refund in an order's log. What these fall short of its `amount` cleared debt. */
export const returnedBy = ({ payments, method, amount }) => payments ?? [{ kind: method, amount }];

/** Whether a payment was taken as the order was rung up: not later, and not as a deposit. */
export const isAtSale = ({ day, deposit }) => !day && !deposit;

/** The largest of some payments, if there are any. */
export const mainPayment = (payments) =>
	[...payments].sort((a, b) => compare(b.amount, a.amount))[0];

const unlessZero = (figures) =>
	Object.fromEntries(Object.entries(figures).filter(([, amount]) => !isZero(amount)));

function roundingOn(money, { kind }, { cashRounding, currency }) {
	// The coin may have been chosen under another currency.
	const coin = kind === "cash" ? roundMoney(cashRounding ?? 0, currency) : "0";
	return isZero(coin) ? "0" : subtract(multiply(round(divide(money, coin)), coin), money);
}

const byMethod = (method, amount, extras) => ({
	kind: method.kind,
	...(ownName(method) && { name: method.name }),
	amount,
	...unlessZero(extras),
});

/** `amount` given back by a method, with cash rounded to the smallest coin. */
export const returnBy = (method, amount, business) =>
	byMethod(method, amount, { rounding: roundingOn(amount, method, business) });

function feeOn(money, { feePercent, feeFixed }, currency) {
	if (isZero(money)) return "0";
	return roundMoney(add(divide(multiply(money, feePercent ?? 0), 100), feeFixed ?? 0), currency);
}

/** `amount` taken by one of a business's methods, with its rounding and its fee. */
export function paymentBy(method, { amount, tip = "0", reference }, business) {
	const rounding = roundingOn(add(amount, tip), method, business);
	const fee = feeOn(moneyOf({ amount, tip, rounding }), method, business.currency);
	return { ...byMethod(method, amount, { tip, rounding, fee }), ...(reference && { reference }) };
}

/** Whether a payment is whole coins, with no rounding but of cash, and comes to no less than 0. */
export const isSound = (payment, currency) =>
	[payment.amount, payment.tip, payment.rounding, payment.fee].every(
		(amount) => !amount || roundMoney(amount, currency) === amount,
	) &&
	(payment.kind === "cash" || isZero(payment.rounding ?? 0)) &&
	compare(moneyOf(payment), 0) >= 0;
