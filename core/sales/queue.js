/** The kitchen's view of orders: which are waiting, for how long, and what is left to make. */
import { MINUTE, dayBegins } from "../base/days.js";
import { groupBy } from "../base/groupBy.js";
import { localStart } from "../records/kinds.js";
import { countOf, lineKey } from "./cart.js";
import { entriesInForce, ORDER_STATUSES, unrefundedQty } from "./orders.js";

const LATE_MINUTES = 10;

/** An order still open after this long was most likely handed over without a tap. */
export const STALE_MINUTES = 30;

export const STAGES = Object.keys(ORDER_STATUSES);

export const stageBefore = (status) => STAGES[STAGES.indexOf(status) - 1] ?? null;

const isOpen = (order) => order.status !== "claimed";
const isStarted = ({ status }) => status === "preparing" || status === "ready";

export const isForKitchen = (line) => !line.handedOver;

const isOwed = (line) => isForKitchen(line) && unrefundedQty(line) > 0;
const isWanted = (order) => !order.voided && order.lines.some(isOwed);
const isUnmade = (order) => ["queued", "preparing"].includes(order.status) && isWanted(order);

/** Whether a customer is still to collect it. */
export const isAwaited = (order) => isOpen(order) && isWanted(order);

/** The void, or the last refund, that left the kitchen nothing to make of an order. */
export const cancellationOf = (order) =>
	isWanted(order) ? undefined : entriesInForce(order, order.voided ? "void" : "refund").at(-1);

const hasUnseenCancellation = (order) =>
	isStarted(order) && cancellationOf(order)?.at > (order.voidSeenAt ?? 0);

/** An order's lines, less what was refunded or handed over at the counter. What a deal split is joined. */
export function linesOwed(order) {
	const owed = order.lines.filter(isOwed).map((line) => ({ ...line, qty: unrefundedQty(line) }));
	return Array.from(groupBy(owed, lineKey).values(), (alike) => ({
		...alike[0],
		qty: countOf(alike),
	}));
}

/**
 * A location's open orders and those claimed today, oldest first. One that was called off after it
 * was started stays until someone has seen that.
 */
export function queueAt(records, locationId, today) {
	const dayBegan = dayBegins(today, records.business);
	// A sale that was backdated to an earlier day was never in the queue.
	const wasClaimedToday = (order) => order.statusAt >= dayBegan && order.day >= order.rungDay;
	// An unpaid order stays on the phone, but nobody is still waiting for it.
	const oldest = localStart("order", today);
	return records
		.all("order")
		.filter((order) => order.locationId === locationId && order.day >= oldest)
		.filter((order) => isOpen(order) || wasClaimedToday(order))
		.filter((order) => isWanted(order) || hasUnseenCancellation(order))
		.sort((a, b) => a.soldAt - b.soldAt || a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
}

/** The queue's four columns. Claimed has the latest first, as that is the one asked about. */
export function byStage(queue) {
	const columns = Object.fromEntries(STAGES.map((status) => [status, []]));
	for (const order of queue) columns[order.status].push(order);
	columns.claimed.sort((a, b) => b.statusAt - a.statusAt);
	return columns;
}

/** The open orders, with those claimed after `since` still in their places. */
export const openOrJustClaimed = (queue, since) =>
	queue.filter((order) => isOpen(order) || order.statusAt > since);

/** When an order last changed stage. A new order's arrival doesn't count. */
export const lastMovedAt = (queue) =>
	queue.reduce(
		(last, { statusAt, createdAt }) => (statusAt > createdAt ? Math.max(last, statusAt) : last),
		0,
	);

/** A line, with a `key`, for each dish that is queued, preparing or pre-ordered, most first. */
export function leftToMake(queue, preOrders = []) {
	const dishes = new Map();
	function count(line, qty) {
		const key = [line.productId, line.variantId, line.weight].join();
		dishes.set(key, { line, key, qty: qty + (dishes.get(key)?.qty ?? 0) });
	}
	const owed = queue.filter(isUnmade).flatMap(({ lines }) => lines.filter(isOwed));
	for (const line of owed) count(line, unrefundedQty(line));
	for (const line of preOrders.flatMap(({ agreed }) => agreed.lines)) count(line, line.qty);
	return Array.from(dishes.values(), ({ line, key, qty }) => ({ ...line, key, qty })).sort(
		(a, b) => b.qty - a.qty,
	);
}

export const minutesWaited = (order, now) => Math.max(0, Math.floor((now - order.soldAt) / MINUTE));

export const isLate = (order, minutes) => isUnmade(order) && minutes >= LATE_MINUTES;

const isStale = (order, now) => minutesWaited(order, now) >= STALE_MINUTES;

export const staleOrders = (queue, now) =>
	queue.filter((order) => isAwaited(order) && isStale(order, now));

/** Whether a location has an order to start, or one to stop making, that it didn't have `before`. */
export function hasQueueNews(records, before, { locationId, now }) {
	function isNews(order) {
		const known = before.get("order", order.id);
		if (known) return hasUnseenCancellation(order) && !cancellationOf(known);
		return isUnmade(order) && !isStale(order, now);
	}
	return records.all("order").some((order) => order.locationId === locationId && isNews(order));
}

/** The payload that moves an order, as this phone sees it, to a stage. */
export const moveTo = (order, status) => ({ orderId: order.id, status, seenAt: order.statusAt });
