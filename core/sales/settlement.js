/** Whether a sale's payments settle its total, and the change that they leave. */
import { compare, sum } from "../base/decimal.js";
import { roundMoney } from "../base/money.js";
import { phrase } from "../language/messages.js";
import { isAtSale, isSound, mainPayment, moneyOf, paymentsOf, sumOf } from "./payments.js";
import { changeFrom } from "./pricing.js";

/** Why a sale's `payments` can't stand for its `total`, or null when they can. */
export function whyUnsettled({ payments, payLater, customer, currency }, total) {
	if (!payments) return null;
	if (!payments.every((payment) => isSound(payment, currency))) {
		return phrase("sales.unsoundPayment");
	}
	const paid = sumOf(payments, "amount");
	const isShort = compare(paid, total) < 0;
	// Only a deposit may be more than the total, and it then shows as overpaid.
	const isOver = compare(sumOf(payments.filter(isAtSale), "amount"), total) > 0;
	if (isOver || (isShort && !payLater)) {
		return phrase("sales.paymentsDiffer", { paid, currency, total });
	}
	return isShort && !customer ? phrase("sales.nameWhoOwes") : null;
}

/**
 * An order's `payMethod`, which is the kind of its largest payment, and its `tendered` and `change`.
 * These are of its cash, if it has any. `change` is null when the cash is short.
 */
export function tenderOf(sale, total) {
	const payments = paymentsOf({ payments: sale.payments, payMethod: sale.payMethod, total });
	const payMethod = mainPayment(payments)?.kind ?? sale.payMethod;
	const taken = payments.filter(isAtSale);
	const cash = taken.filter(({ kind }) => kind === "cash");
	if (cash.length === 0) return { payMethod, tendered: sum(taken.map(moneyOf)), change: "0" };
	const due = sum(cash.map(moneyOf));
	const tendered = roundMoney(sale.tendered ?? due, sale.currency);
	return { payMethod, tendered, change: changeFrom(tendered, due) };
}
