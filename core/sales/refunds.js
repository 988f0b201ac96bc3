/** What part of a line's price, cost and stock each refund stands for. */
import { divide, max, multiply, subtract, sum } from "../base/decimal.js";
import { roundMoney } from "../base/money.js";

/**
 * The price, cost and stock of the next `qty` units of a line: the share of all units refunded so
 * far, less what `earlier` refunds took. So 10.00 for three refunds as 3.33, 3.34 and 3.33.
 */
function nextPart(line, qty, earlier, currency) {
	const units = earlier.reduce((count, part) => count + part.qty, qty);
	function share(figureOf, settle = (exact) => exact) {
		const due = settle(divide(multiply(figureOf(line), units), line.qty));
		return max(subtract(due, sum(earlier.map(figureOf))), 0);
	}
	const toCoins = (exact) => roundMoney(exact, currency);
	// A staff member's copy of an order has no cost and no stock use.
	const uses = Object.keys(line.uses ?? {}).map((id) => [id, share((part) => part.uses[id])]);
	return {
		...line,
		qty,
		paid: share((part) => part.paid, toCoins),
		tax: share((part) => part.tax ?? 0, toCoins),
		cost: share((part) => part.cost ?? 0),
		uses: Object.fromEntries(uses),
	};
}

/**
 * A line's refunded parts, by refund id. They are worked out from the log and not stored in it,
 * because they hold costs and staff can read the log.
 */
function refundedParts({ lines, log, currency }, index) {
	const parts = new Map();
	for (const entry of log) {
		const pick = entry.lines?.find((candidate) => candidate.index === index);
		if (pick) parts.set(entry.id, nextPart(lines[index], pick.qty, [...parts.values()], currency));
		if (entry.undoes) parts.delete(entry.undoes);
	}
	return parts;
}

/** The parts that refunding `{ index, qty }` of an order's lines would give back. */
export const partsToRefund = (order, picks) =>
	picks.map(({ index, qty }) =>
		nextPart(order.lines[index], qty, [...refundedParts(order, index).values()], order.currency),
	);

/** The parts that a refund gave back. It must not have been undone. */
export const partsOfRefund = (order, { id, lines }) =>
	lines.map(({ index }) => refundedParts(order, index).get(id));

export const paidFor = (parts) => sum(parts.map((part) => part.paid));

export const refundAmount = (order, picks) => paidFor(partsToRefund(order, picks));

export const partsRefundedOf = (order, index) => [...refundedParts(order, index).values()];
