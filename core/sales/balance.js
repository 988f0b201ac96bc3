/** What is owed on an order, from its payments, refunds and write-offs in the order of their times. */
import { add, max, min, negate, subtract } from "../base/decimal.js";
import { entriesInForce } from "./orders.js";
import { paymentsOf, returnedBy, sumOf } from "./payments.js";

/** A void hands back all that was paid before it. What another phone took afterwards stays. */
export function paymentsInForce(order) {
	if (!order.voided) return paymentsOf(order);
	const [{ at }] = entriesInForce(order, "void");
	return paymentsOf(order).filter((payment) => payment.at > at);
}

function laterEvents(order) {
	const payments = paymentsInForce(order)
		.filter((payment) => payment.day)
		.map((payment) => ({ ...payment, change: negate(payment.amount) }));
	const refunds = entriesInForce(order, "refund").map((refund) => ({
		...refund,
		change: subtract(sumOf(returnedBy(refund), "amount"), refund.amount),
	}));
	return [...payments, ...refunds, ...entriesInForce(order, "writeOff")].sort(
		(a, b) => a.at - b.at || (a.id < b.id ? -1 : 1),
	);
}

/**
 * `{ day, owed, overpaid, writtenOff }` as they stood after the sale, and after each later event. An
 * order that was simply paid and never changed has no history.
 */
export function balanceHistory(order) {
	if (!order.payments && order.log.length === 0) return [];
	const paidAtFirst = paymentsInForce(order).filter((payment) => !payment.day);
	const charged = order.voided ? "0" : order.total;
	const sale = { day: order.day, change: subtract(charged, sumOf(paidAtFirst, "amount")) };
	let unpaid = "0";
	let writtenOff = "0";
	return [sale, ...laterEvents(order)].map(({ type, day, change = "0" }) => {
		unpaid = add(unpaid, change);
		const debt = max(unpaid, 0);
		writtenOff = type === "writeOff" ? debt : min(writtenOff, debt);
		return { day, owed: subtract(debt, writtenOff), overpaid: subtract(debt, unpaid), writtenOff };
	});
}

/** The fields that an order keeps so that it can be found by them. */
export function standingOf(order) {
	const history = balanceHistory(order);
	if (history.length === 0) return { balance: "0", writtenOff: "0", lastDay: null };
	const { owed, overpaid, writtenOff } = history.at(-1);
	const laterDays = history.map(({ day }) => day).filter((day) => day > order.day);
	return {
		balance: subtract(owed, overpaid),
		writtenOff,
		lastDay: laterDays.sort().at(-1) ?? null,
	};
}

/** What the customer hasn't paid, whether or not it was written off. */
export const debtOn = ({ balance = "0", writtenOff = "0" }) => max(add(balance, writtenOff), 0);
