/** The queue as those who wait for it see it: numbers alone. */
import { businessDay, HOUR } from "../base/days.js";
import { pageLink } from "../team/customerPage.js";
import { isAwaited, queueAt } from "./queue.js";

/** "A12-0109". Numbers restart each day, so an old receipt mustn't follow someone else's order. */
const ticketOf = ({ number, rungDay }) => `${number}-${rungDay.slice(5).replace("-", "")}`;

/** The link to the customer's page that follows an order, or null if there is nothing to follow. */
export function orderLink(records, order, serverUrl) {
	const link = pageLink(records.get("location", order.locationId), serverUrl);
	return link && isAwaited(order) ? `${link}#${encodeURIComponent(ticketOf(order))}` : null;
}

/** The `{ number, ticket }` of each order that is `preparing`, queued ones too, or `ready`. */
export function nowServing(records, locationId, now) {
	const today = businessDay(now, records.business);
	// Someone who ordered just before the day turned is still waiting.
	const isCurrent = (order) => order.rungDay === today || order.soldAt > now - HOUR;
	const awaited = queueAt(records, locationId, today).filter(
		(order) => order.number && isAwaited(order) && isCurrent(order),
	);
	const numbered = (order) => ({ number: order.number, ticket: ticketOf(order) });
	return {
		preparing: awaited.filter(({ status }) => status !== "ready").map(numbered),
		ready: awaited.filter(({ status }) => status === "ready").map(numbered),
	};
}
