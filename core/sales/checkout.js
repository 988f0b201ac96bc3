/** Taking a payment: the cash that is likely to be handed over, its change, and an earlier date. */
import { CURRENCIES } from "../base/currencies.js";
import { compare, divide, multiply, roundUp, subtract } from "../base/decimal.js";
import { amount } from "../base/fields.js";
import { roundMoney } from "../base/money.js";
import { changeFrom } from "./pricing.js";

const QUICK_TENDERS = 4;

/** The round sums above a total that a customer is likely to pay with, smallest first. */
export function quickTenders(total, currency) {
	const { notes } = CURRENCIES[currency];
	const rounded = notes.map((note) => multiply(roundUp(divide(total, note)), note));
	const sums = [...new Set(rounded)].filter((sum) => compare(sum, total) > 0).sort(compare);
	// With too many to show, the smallest sum goes first, unless it is a single note.
	const skipsFirst = sums.length > QUICK_TENDERS && !notes.includes(Number(sums[0]));
	return sums.slice(skipsFirst ? 1 : 0).slice(0, QUICK_TENDERS);
}

/**
 * Reads the cash received, where a blank is the exact total. Gives `tendered` with its `change`
 * or with how `short` it is, or else an `error`.
 */
export function readTender(typed, total, currency) {
	const { data, error } = amount.safeParse(typed.trim() || total);
	if (error) return { error: error.issues[0].message };
	const tendered = roundMoney(data, currency);
	const change = changeFrom(tendered, total);
	return change === null ? { tendered, short: subtract(total, tendered) } : { tendered, change };
}

/** Why a sale can't be backdated to a moment, or null when it can. */
export const whyNotBackdated = (moment, now) =>
	moment > now ? "A sale can't be dated in the future." : null;
