/** The order history's rows. A refund on a later day than its order is also listed on that day. */
import { newestFirst } from "../records/kinds.js";
import { entriesInForce } from "./orders.js";

/** `{ id, day, at, order, refund? }` for what happened from one day to another, newest first. */
export function orderListRows(orders, { from, to }) {
	return orders
		.flatMap((order) => [
			{ id: order.id, day: order.day, at: order.soldAt, order },
			...entriesInForce(order, "refund")
				.filter((refund) => refund.day > order.day)
				.map((refund) => ({ id: refund.id, day: refund.day, at: refund.at, order, refund })),
		])
		.filter(({ day }) => (!from || day >= from) && (!to || day <= to))
		.sort(newestFirst);
}
