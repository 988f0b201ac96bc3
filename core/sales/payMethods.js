/** The methods that a business offers: the three kinds, and those that its owner has named. */
import { z } from "zod";
import { CURRENCIES } from "../base/currencies.js";
import { divide } from "../base/decimal.js";
import { fault } from "../base/faults.js";
import * as field from "../base/fields.js";
import { groupBy } from "../base/groupBy.js";
import { LIMITS } from "../base/limits.js";
import { methodKey, methodName, paymentsOf } from "./payments.js";
import { PAY_METHODS } from "./pricing.js";

const COINS = [5, 10, 20, 25, 50, 100, 500, 1000];

const qrPicture = z
	.string()
	.max(LIMITS.qrCharacters, fault("selling.methods.qrTooLarge"))
	.regex(/^\/9j\/[A-Za-z0-9+/]*={0,2}$/, fault("selling.methods.qrUnreadable"));

/** `qr` is a JPEG in base 64. Null removes it, and one that is left out stays as it is. */
export const payMethodSchema = z.object({
	id: field.id,
	name: field.name.max(24, fault("selling.methods.nameTooLong")),
	kind: field.oneOf(PAY_METHODS),
	feePercent: field.blankable(field.percent),
	feeFixed: field.blankable(field.amount),
	asksReference: z.boolean().default(false),
	oneTap: z.boolean().default(false),
	hidden: z.boolean().default(false),
	qr: qrPicture.nullish(),
});

export const CASH = { kind: "cash" };

/** Cash comes first, always. A plain Wallet or Bank is listed until a method of its kind is named. */
export function listedMethods({ payMethods }) {
	return Object.keys(PAY_METHODS).flatMap((kind) => {
		const named = payMethods.filter((method) => method.kind === kind);
		return kind === "cash" || named.length === 0 ? [{ kind }, ...named] : named;
	});
}

/** The methods that checkout offers. */
export const methodsOf = (business) => listedMethods(business).filter(({ hidden }) => !hidden);

/** `{ kind, names }` for each kind, as the business knows it: a van's "Bank" is its "Card". */
export const kindsByName = (business) =>
	Array.from(
		groupBy(listedMethods(business), ({ kind }) => kind),
		([kind, methods]) => ({ kind, names: methods.map(methodName) }),
	);

/** Today's methods, and any that paid for an order and is no longer offered. */
export function methodsFor(order, business) {
	const used = paymentsOf(order).map(methodKey);
	const methods = new Map(
		listedMethods(business)
			.map((method) => [methodKey(method), method])
			.filter(([key, { hidden }]) => !hidden || used.includes(key)),
	);
	for (const { kind, name } of paymentsOf(order)) {
		const key = methodKey({ kind, name });
		if (!methods.has(key)) methods.set(key, { kind, name });
	}
	return [...methods.values()];
}

/** The amounts that cash may be rounded to. */
export const smallestCoins = (currency) =>
	COINS.map((coin) => divide(coin, 10 ** CURRENCIES[currency].digits));
