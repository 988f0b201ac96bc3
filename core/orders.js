/** An order's life after it is paid: its stages, and what may be changed or given back. */
import { add, divide, multiply, subtract, sum } from "./decimal.js";
import { roundMoney } from "./money.js";
import { isOwner } from "./rights.js";

export const ORDER_STATUSES = {
	queued: { name: "Queued", next: "preparing" },
	preparing: { name: "Preparing", next: "ready" },
	ready: { name: "Ready", next: "claimed" },
	claimed: { name: "Claimed", next: null },
};

/** Why the member can't refund an order or correct its method today, or null when they can. */
export function whyNotChangeable(order, member, today) {
	if (order.voided) return "This order was voided.";
	if (!isOwner(member) && order.rungDay !== today) {
		return "Only the owner can change an earlier day's order.";
	}
	return null;
}

/** Why an order can't be voided today, or null when it can. */
export function whyNotVoidable(order, today) {
	if (order.voided) return "This order was voided.";
	if (order.lines.some((line) => line.refundedQty > 0)) {
		return "Part of this order was refunded. Refund the rest instead.";
	}
	if (order.rungDay !== today) return "An earlier day's order can be refunded, but not voided.";
	return null;
}

/**
 * The part of a line that its next `qty` units stand for. Each part is the difference between two
 * running shares, so the parts of a line add up to exactly the whole.
 */
export function partOfLine(line, qty, currency) {
	const part = (whole, settle = (share) => share) => {
		const upTo = (units) => settle(divide(multiply(whole, units), line.qty));
		return subtract(upTo(line.refundedQty + qty), upTo(line.refundedQty));
	};
	// A staff member's copy of an order has no cost and no stock use.
	const uses = Object.entries(line.uses ?? {}).map(([itemId, used]) => [itemId, part(used)]);
	return {
		...line,
		qty,
		paid: part(line.paid, (share) => roundMoney(share, currency)),
		cost: part(line.cost ?? 0),
		uses: Object.fromEntries(uses),
	};
}

/** What refunding `{ index, qty }` of an order's lines gives back. */
export const refundAmount = (order, picks) =>
	sum(picks.map(({ index, qty }) => partOfLine(order.lines[index], qty, order.currency).paid));

/** All that is left to refund, as `{ index, qty }` of the order's lines. */
export const leftToRefund = (order) =>
	order.lines
		.map((line, index) => ({ index, qty: line.qty - line.refundedQty }))
		.filter(({ qty }) => qty > 0);

/** How much of an order was given back: "voided", "refunded", "partRefunded", or null for none. */
export function givenBackOf(order) {
	if (order.voided) return "voided";
	if (order.lines.every((line) => line.refundedQty === 0)) return null;
	return leftToRefund(order).length > 0 ? "partRefunded" : "refunded";
}

/** A line's price before its own discount. */
export const grossOf = (line) => add(line.total, line.discount);

export const subtotalOf = (order) => add(order.total, order.orderDiscount);
export const paidAfterRefunds = (order) => subtract(order.total, order.refunded);

/** The changes that a phone can't show yet, as their orders are older than those it keeps. */
export const unshownChanges = (records, commands) =>
	commands.filter(({ payload: { orderId } }) => orderId && !records.get("order", orderId));
