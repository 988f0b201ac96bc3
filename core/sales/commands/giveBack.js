/** Voids and refunds, and undoing either. */
import { z } from "zod";
import { hourOfDay } from "../../base/days.js";
import { add, negate, subtract } from "../../base/decimal.js";
import { fault } from "../../base/faults.js";
import * as field from "../../base/fields.js";
import { phrase } from "../../language/messages.js";
import { negateLines, postEntry } from "../../stock/ledger.js";
import {
	entriesInForce,
	linesInBrief,
	whyNotChangeable,
	whyNotUndoable,
	whyNotVoidable,
} from "../orders.js";
import { reviseOrder } from "../orderTotals.js";
import { moneyReturned, returnsSchema } from "../moneyReturned.js";
import { PAY_METHODS } from "../pricing.js";
import { sumFigures } from "../../records/tally.js";
import { paidFor, partsOfRefund, partsToRefund, refundAmount } from "../refunds.js";
import { undoIdOf } from "../../stock/stock.js";
import { logged, onOrder, refuseIf, signed } from "./onOrder.js";

/** What a void and a refund both ask. */
export const voidSchema = z.object({
	reason: field.note.min(1, fault("sales.sayWhy")),
	made: z.boolean(fault("sales.sayIfMade")),
});

const refundedLines = field
	.someOf(
		z.object({ index: field.wholeNumber(0), qty: field.wholeNumber(1) }),
		fault("sales.chooseRefundLines"),
	)
	.superRefine(field.distinct("index", fault("sales.lineTwice")));

export const refundSchema = voidSchema.extend({
	lines: refundedLines,
	method: field.oneOf(PAY_METHODS),
	payments: returnsSchema.optional(),
	cleared: field.amount.optional(),
});

/**
 * Reverses what lines took from stock. Food that was made leaves again, as waste. With `undoneBy`,
 * it takes all of that back in that member's name.
 */
function returnStock(draft, order, parts, givenBack, undoneBy) {
	const { id, made, reason, memberId } = givenBack;
	const { locationId } = order;
	const dated = { refId: order.id, locationId, at: order.soldAt, day: order.day };
	const post = (entry) =>
		postEntry(
			draft,
			undoneBy
				? {
						...dated,
						...entry,
						id: undoIdOf(entry.id),
						lines: negateLines(entry.lines),
						memberId: undoneBy.id,
					}
				: { ...dated, ...entry, note: reason, memberId },
		);
	const lines = sumFigures(parts.map((part) => part.uses ?? {}));
	post({ id, type: "sale", reason: undoneBy ? "restored" : "reversal", lines });
	if (!made) return;
	post({ id: `${id}:waste`, type: "adjust", reason: "waste", lines: negateLines(lines) });
}

function applyVoid(draft, order, [entry, ...repeats], log = order.log) {
	returnStock(draft, order, order.lines, entry);
	reviseOrder(draft, order, {
		voided: true,
		voidSeenAt: null,
		log: [...log, { ...entry, repeats }],
	});
}

function setRepeats(draft, order, current, repeats) {
	const log = order.log.map((entry) => (entry === current ? { ...entry, repeats } : entry));
	draft.put("order", { ...order, log });
}

/** Several phones may void one order. The first void has the effects, and keeps the rest as `repeats`. */
function voidOrder(draft, order, { reason, made }, context) {
	const entry = signed({ type: "void", id: context.id, reason, made }, context);
	const objection = whyNotVoidable({ ...order, voided: false }, context.day);
	const [current] = entriesInForce(order, "void");
	if (!current) {
		refuseIf(objection);
		applyVoid(draft, order, [entry]);
	} else if (!objection) setRepeats(draft, order, current, [...current.repeats, entry]);
}

/** Undoes only the voids that this phone had seen. Another phone's void keeps the order voided. */
function undoVoid(draft, order, { voidIds }, context) {
	const [current] = entriesInForce(order, "void");
	if (!current) return;
	refuseIf(whyNotUndoable(order, context.member, context.day));
	const unseen = current.repeats.filter(({ id }) => !voidIds.includes(id));
	if (!voidIds.includes(current.id)) return setRepeats(draft, order, current, unseen);
	returnStock(draft, order, order.lines, current, context.member);
	const log = logged(order, { type: "undoVoid", undoes: current.id }, context);
	if (unseen.length > 0) applyVoid(draft, order, unseen, log);
	else reviseOrder(draft, order, { voided: false, log });
}

function whyNotLeft({ name, qty: sold, refundedQty }, qty) {
	if (refundedQty + qty <= sold) return null;
	if (refundedQty === sold) return phrase("sales.alreadyRefunded", { name });
	return phrase("sales.overWhatIsRefundable", { name });
}

function linesAfter(order, picks, sign = 1) {
	const lines = [...order.lines];
	for (const { index, qty } of picks) {
		lines[index] = { ...lines[index], refundedQty: lines[index].refundedQty + sign * qty };
	}
	return lines;
}

/** A refusal with `givenBack` says that another void or refund got there first. */
function refund(draft, order, { lines: picks, reason, made, ...stated }, context) {
	const { id, day, at, business } = context;
	refuseIf(whyNotChangeable(order, context.member, day), { givenBack: order.voided });
	for (const { index, qty } of picks) {
		const line = order.lines[index];
		refuseIf(!line && phrase("sales.lineNotOnOrder"));
		refuseIf(whyNotLeft(line, qty), { givenBack: line.refundedQty > 0 });
	}
	const parts = partsToRefund(order, picks);
	const amount = paidFor(parts);
	const paidOut = {
		amount,
		...moneyReturned(order, amount, stated),
		day,
		hour: hourOfDay(at, business),
	};
	const entry = signed({ type: "refund", id, lines: picks, ...paidOut, reason, made }, context);
	returnStock(draft, order, parts, entry);
	reviseOrder(draft, order, {
		lines: linesAfter(order, picks),
		refunded: add(order.refunded, amount),
		log: [...order.log, entry],
	});
}

const refundInForce = (order, refundId) =>
	entriesInForce(order, "refund").find(({ id }) => id === refundId);

/** Corrects the totals of the refund's own day and hour. Does nothing if the refund isn't in force. */
function undoRefund(draft, order, { refundId }, context) {
	const mistake = refundInForce(order, refundId);
	if (!mistake) return;
	refuseIf(whyNotUndoable(order, context.member, context.day));
	const parts = partsOfRefund(order, mistake);
	returnStock(draft, order, parts, mistake, context.member);
	reviseOrder(draft, order, {
		lines: linesAfter(order, mistake.lines, -1),
		refunded: subtract(order.refunded, mistake.amount),
		log: logged(order, { type: "undoRefund", undoes: refundId }, context),
	});
}

function heldRefund(order, { lines: picks, method, payments, reason }) {
	const isOnOrder = picks.every(({ index, qty }) => qty <= order.lines[index]?.qty);
	refuseIf(!isOnOrder && phrase("sales.lineNotOnOrder"));
	const sold = linesInBrief(order);
	return {
		total: negate(refundAmount(order, picks)),
		payMethod: method,
		payments,
		lines: picks.map(({ index, qty }) => ({ ...sold[index], qty })),
		note: reason,
	};
}

function heldUndoRefund(order, { refundId }) {
	const mistake = refundInForce(order, refundId);
	return mistake
		? { total: mistake.amount, payMethod: mistake.method, payments: mistake.payments }
		: { total: null };
}

export default {
	"order.void": onOrder(phrase("sales.command.void"), voidSchema.shape, voidOrder, {
		held: ({ total }, { reason }) => ({ total: negate(total), note: reason }),
	}),
	"order.undoVoid": onOrder(
		phrase("sales.command.voidUndone"),
		{ voidIds: field.someOf(field.id, fault("sales.chooseVoid")) },
		undoVoid,
		{ held: () => ({}), amends: ({ voidIds }) => voidIds },
	),
	"order.refund": onOrder(phrase("sales.command.refund"), refundSchema.shape, refund, {
		held: heldRefund,
	}),
	"order.undoRefund": onOrder(
		phrase("sales.command.refundUndone"),
		{ refundId: field.id },
		undoRefund,
		{
			held: heldUndoRefund,
			amends: ({ refundId }) => [refundId],
		},
	),
};
