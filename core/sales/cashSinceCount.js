/**
 * A cash count is judged as of its time. Sales are too many for a day's total to time each one, so
 * every count keeps its own `salesAfter`: the cash that later sales took, whichever arrived first.
 */
import { DAY } from "../base/days.js";
import { add, isZero, subtract, sum } from "../base/decimal.js";
import { paymentsInForce } from "./balance.js";
import { isAtSale, moneyOf } from "./payments.js";

const isCashAtSale = (payment) => payment.kind === "cash" && isAtSale(payment);
const cashTakenBy = (order) => sum(paymentsInForce(order).filter(isCashAtSale).map(moneyOf));

const isSoldAfter = (count, { locationId, day, soldAt }) =>
	locationId === count.locationId && day === count.day && soldAt > count.at;

/** A count from 1.0.0 isn't timed, as corrections there overwrote the times of its day's entries. */
export const isTimedCount = (entry) => Boolean(entry.salesAfter);

export const cashSalesAfter = (draft, count) =>
	sum(
		draft
			.since("order", count.at)
			.filter((order) => isSoldAfter(count, order))
			.map(cashTakenBy),
	);

/** Tells the counts made before a sale of its cash, or of how that differs from what it `was`. */
export function updateEarlierCounts(draft, order, was) {
	const change = subtract(cashTakenBy(order), was ? cashTakenBy(was) : 0);
	if (isZero(change)) return;
	for (const entry of draft.since("cashEntry", order.soldAt - 2 * DAY)) {
		if (!isTimedCount(entry) || !isSoldAfter(entry, order)) continue;
		draft.put("cashEntry", { ...entry, salesAfter: add(entry.salesAfter, change) });
	}
}
