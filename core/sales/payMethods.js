/** The methods that a business offers: the three kinds, and those that its owner has named. */
import { z } from "zod";
import { CURRENCIES } from "../base/currencies.js";
import { divide } from "../base/decimal.js";
import * as field from "../base/fields.js";
import { LIMITS } from "../base/limits.js";
import { methodKey, paymentsOf } from "./payments.js";
import { PAY_METHODS } from "./pricing.js";

const COINS = [5, 10, 20, 25, 50, 100, 500, 1000];

const qrPicture = z
	.string()
	.max(LIMITS.qrCharacters, "That picture is too large. Crop it to the code, and choose it again.")
	.regex(/^\/9j\/[A-Za-z0-9+/]*={0,2}$/, "That picture can't be read. Choose another.");

/** `qr` is a JPEG in base 64. Null removes it, and one that is left out stays as it is. */
export const payMethodSchema = z.object({
	id: field.id,
	name: field.name.max(24, "Keep it to 24 characters, so that it fits a button."),
	kind: field.oneOf(PAY_METHODS),
	feePercent: field.blankable(field.percent),
	feeFixed: field.blankable(field.amount),
	asksReference: z.boolean().default(false),
	oneTap: z.boolean().default(false),
	qr: qrPicture.nullish(),
});

export const CASH = { kind: "cash" };

/** Cash comes first, always. A plain Wallet or Bank is offered until a method of its kind is named. */
export function methodsOf({ payMethods }) {
	return Object.keys(PAY_METHODS).flatMap((kind) => {
		const named = payMethods.filter((method) => method.kind === kind);
		return kind === "cash" || named.length === 0 ? [{ kind }, ...named] : named;
	});
}

/** Today's methods, and any that paid for an order and is no longer offered. */
export function methodsFor(order, business) {
	const methods = new Map(methodsOf(business).map((method) => [methodKey(method), method]));
	for (const { kind, name } of paymentsOf(order)) {
		const key = methodKey({ kind, name });
		if (!methods.has(key)) methods.set(key, { kind, name });
	}
	return [...methods.values()];
}

/** The amounts that cash may be rounded to. */
export const smallestCoins = (currency) =>
	COINS.map((coin) => divide(coin, 10 ** CURRENCIES[currency].digits));
