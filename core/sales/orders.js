/** An order's life after it is paid: its stages, and what may be changed or given back. */
import { add, subtract, sum } from "../base/decimal.js";
import { phrase, translated } from "../language/messages.js";
import { isOwner } from "../team/rights.js";

export const ORDER_STATUSES = translated({
	queued: { name: phrase("queue.status.queued"), next: "preparing" },
	preparing: { name: phrase("queue.status.preparing"), next: "ready" },
	ready: { name: phrase("queue.status.ready"), next: "claimed" },
	claimed: { name: phrase("queue.status.claimed"), next: null },
});

/** Why the member can't undo an order's void or refund today, or null when they can. */
export const whyNotUndoable = (order, member, today) =>
	isOwner(member) || order.rungDay === today ? null : phrase("sales.earlierDaysOrder");

/** Why the member can't refund an order or correct its method today, or null when they can. */
export const whyNotChangeable = (order, member, today) =>
	order.voided ? phrase("sales.wasVoided") : whyNotUndoable(order, member, today);

/** The voids or the refunds in an order's log that haven't been undone. */
export function entriesInForce(order, type) {
	const undone = new Set(order.log.flatMap((entry) => entry.undoes ?? []));
	return order.log.filter((entry) => entry.type === type && !undone.has(entry.id));
}

/** The command that undoes an entry of the log, as `[type, payload]`. */
export const undoOf = (order, { type, id, repeats = [] }) =>
	type === "void"
		? [
				"order.undoVoid",
				{ orderId: order.id, voidIds: [id, ...repeats.map((repeat) => repeat.id)] },
			]
		: ["order.undoRefund", { orderId: order.id, refundId: id }];

/** Why an order can't be voided today, or null when it can. */
export function whyNotVoidable(order, today) {
	if (order.voided) return phrase("sales.wasVoided");
	if (order.lines.some((line) => line.refundedQty > 0)) {
		return phrase("sales.wasPartRefunded");
	}
	if (order.rungDay !== today) return phrase("sales.tooLateToVoid");
	return null;
}

export const unrefundedQty = ({ qty, refundedQty }) => qty - refundedQty;

/** All that is left to refund, as `{ index, qty }` of the order's lines. */
export const leftToRefund = (order) =>
	order.lines
		.map((line, index) => ({ index, qty: unrefundedQty(line) }))
		.filter(({ qty }) => qty > 0);

/** How much of an order was given back: "voided", "refunded", "partRefunded", or null for none. */
export function givenBackOf(order) {
	if (order.voided) return "voided";
	if (order.lines.every((line) => line.refundedQty === 0)) return null;
	return leftToRefund(order).length > 0 ? "partRefunded" : "refunded";
}

export const linesInBrief = ({ lines }) =>
	lines.map(({ name, variantName, qty }) => ({ name, variantName, qty }));

/** A line's price before any deal or discount. */
export const grossOf = (line) => add(line.total, line.discount);

/** What a line's own discount took off, apart from its deal and any tax that it was spared. */
export const ownDiscountOn = ({ discount, deal, exempted = "0" }) =>
	subtract(discount, add(deal?.amountOff ?? 0, exempted));

/** A line's share of the order's discount. */
export const orderDiscountOn = ({ total, paid, tax = "0", taxRate }) =>
	subtract(taxRate?.included ? total : add(total, tax), paid);

export const subtotalOf = (order) => sum(order.lines.map((line) => line.total));
