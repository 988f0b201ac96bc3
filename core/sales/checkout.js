/** Taking a payment: the cash that is likely to be handed over, its change, and an earlier date. */
import { CURRENCIES } from "../base/currencies.js";
import { add, compare, divide, isPositive, multiply, roundUp, subtract } from "../base/decimal.js";
import { firstFault } from "../base/faults.js";
import { amount } from "../base/fields.js";
import { LIMITS } from "../base/limits.js";
import { roundMoney } from "../base/money.js";
import { phrase, t } from "../language/messages.js";
import { mainPayment, moneyOf, paymentBy, sumOf } from "./payments.js";
import { changeFrom } from "./pricing.js";

const QUICK_TENDERS = 4;
const TIP_PERCENTS = [10, 15, 20];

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
	if (error) return { error: firstFault(error) };
	const tendered = roundMoney(data, currency);
	const change = changeFrom(tendered, total);
	return change === null ? { tendered, short: subtract(total, tendered) } : { tendered, change };
}

/** `{ percent, tip }` for the usual tips on a total. */
export const quickTips = (total, currency) =>
	TIP_PERCENTS.map((percent) => ({
		percent,
		tip: roundMoney(divide(multiply(total, percent), 100), currency),
	}));

/** Reads a typed tip, where a blank is none. Gives the `tip`, and any `error`. */
export function readTip(typed, currency) {
	const { data = "0", error } = amount.safeParse(typed.trim() || 0);
	return { tip: roundMoney(data, currency), error: firstFault(error) };
}

/** What a sale says of its payments. A lone one with nothing but an amount needs only its kind. */
export function paidBy(payments) {
	const { kind, amount: _amount, ...details } = mainPayment(payments);
	const isPlain = payments.length === 1 && Object.keys(details).length === 0;
	return isPlain ? { payMethod: kind } : { payMethod: kind, payments };
}

export const paidExactly = (method, total, business) =>
	paidBy([paymentBy(method, { amount: total }, business)]);

/**
 * Reads a payment as it is typed, after the `earlier` parts of a split. Gives what is `due` of the
 * total, the `payment` that would settle it, the money `toCollect` for that and its `tender`. With
 * enough it has the sale's details in `paid`, and with too little, the `part` that could be taken.
 */
export function readCheckout({ earlier, method, received, tip, reference }, total, business) {
	const due = subtract(total, sumOf(earlier, "amount"));
	const payment = paymentBy(method, { amount: due, tip, reference }, business);
	const toCollect = moneyOf(payment);
	const tender = readTender(received, toCollect, business.currency);
	const read = { due, payment, toCollect, tender };
	if (tender.error) return read;
	if (tender.short) {
		const isPart = isPositive(tender.tendered) && compare(tender.tendered, due) < 0;
		if (!isPart || earlier.length + 1 >= LIMITS.payments) return read;
		const unrounded = { ...business, cashRounding: null };
		return { ...read, part: paymentBy(method, { amount: tender.tendered, reference }, unrounded) };
	}
	const paid = paidBy([...earlier, payment]);
	if (method.kind === "cash") {
		const earlierCash = sumOf(
			earlier.filter(({ kind }) => kind === "cash"),
			"amount",
		);
		return { ...read, paid: { ...paid, tendered: add(earlierCash, tender.tendered) } };
	}
	if (!isPositive(tender.change)) return { ...read, paid };
	return { ...read, tender: { error: t("payment.overWhatIsLeft") } };
}

/** Why a sale can't be backdated to a moment, or null when it can. */
export const whyNotBackdated = (moment, now) => (moment > now ? phrase("sales.futureDate") : null);
