/** The order history's rows. A refund or payment on a later day than its order is listed on that day. */
import { newestFirst } from "../records/kinds.js";
import { paymentsInForce } from "./balance.js";
import { entriesInForce } from "./orders.js";

const laterRows = (order, key, entries) =>
	entries
		.filter(({ day }) => day > order.day)
		.map((entry) => ({ id: entry.id, day: entry.day, at: entry.at, order, [key]: entry }));

/** `{ id, day, at, order, refund?, payment? }` for what happened in some days, newest first. */
export function orderListRows(orders, { from, to }) {
	return orders
		.flatMap((order) => [
			{ id: order.id, day: order.day, at: order.soldAt, order },
			...laterRows(order, "refund", entriesInForce(order, "refund")),
			...laterRows(order, "payment", paymentsInForce(order)),
		])
		.filter(({ day }) => (!from || day >= from) && (!to || day <= to))
		.sort(newestFirst);
}
