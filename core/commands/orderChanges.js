/** Changes to a paid order: its stage, its payment, a void or a refund. */
import { z } from "zod";
import { hourOfDay } from "../days.js";
import { add, sum } from "../decimal.js";
import * as field from "../fields.js";
import { negateLines, postEntry } from "../ledger.js";
import {
	ORDER_STATUSES,
	partOfLine,
	refundAmount,
	whyNotChangeable,
	whyNotVoidable,
} from "../orders.js";
import { tallyOrder, tallyPayment, tallyRefund } from "../orderTotals.js";
import { PAY_METHODS } from "../pricing.js";
import { sumFigures } from "../records/tally.js";
import { Refusal } from "../refusal.js";

/** What a void and a refund both ask. */
export const voidSchema = z.object({
	reason: field.note.min(1, "Say why."),
	made: z.boolean("Say whether the food was made."),
});

function refuseIf(reason, details) {
	if (reason) throw new Refusal("conflict", reason, details);
}

const onOrder = (label, fields, change) => ({
	label,
	right: "sales",
	schema: z.object({ orderId: field.id, ...fields }),
	locations: ({ orderId }, draft) => [draft.need("order", orderId).locationId],
	apply: (draft, payload, context) =>
		change(draft, draft.need("order", payload.orderId), payload, context),
});

const logged = (order, entry, { member, at }) => [
	...order.log,
	{ ...entry, memberId: member.id, at },
];

/** Reverses what lines took from stock. Food that was made leaves again, as waste. */
function returnStock(draft, order, parts, { made, reason, day }, { id, member }) {
	const { locationId } = order;
	const lines = sumFigures(parts.map((part) => part.uses ?? {}));
	const entry = {
		refId: order.id,
		note: reason,
		locationId,
		memberId: member.id,
		at: order.soldAt,
		day: order.day,
	};
	postEntry(draft, { ...entry, id, type: "sale", reason: "reversal", lines });
	if (!made) return;
	const wasted = negateLines(lines);
	postEntry(draft, { ...entry, id: `${id}:waste`, type: "adjust", reason: "waste", lines: wasted });
	const waste = sum(parts.map((part) => part.cost ?? 0));
	draft.tally("dayTotal", { locationId, day }, { waste });
}

/** `seenAt` is the `statusAt` that the phone saw, so that a slow clock can't lose to it. */
function setStatus(draft, order, { status, seenAt }, { at }) {
	const statusAt = Math.max(at, Math.min(seenAt, order.statusAt) + 1);
	if (statusAt >= order.statusAt) draft.put("order", { ...order, status, statusAt });
}

function correctMethod(draft, order, { payMethod }, context) {
	refuseIf(whyNotChangeable(order, context.member, context.day));
	if (payMethod === order.payMethod) return;
	const log = logged(order, { type: "method", from: order.payMethod, to: payMethod }, context);
	const corrected = { ...order, payMethod, tendered: order.total, change: "0", log };
	tallyPayment(draft, order, -1);
	tallyPayment(draft, corrected);
	draft.put("order", corrected);
}

function attachProof(draft, order, { proofPhotoId }, context) {
	refuseIf(whyNotChangeable(order, context.member, context.day));
	if (proofPhotoId === order.proofPhotoId) return;
	const log = logged(order, { type: "proof", removed: !proofPhotoId }, context);
	draft.put("order", { ...order, proofPhotoId, log });
}

function voidOrder(draft, order, { reason, made }, context) {
	// Two phones may void one order, and both have what they asked for.
	if (order.voided) return;
	refuseIf(whyNotVoidable(order, context.day));
	tallyOrder(draft, order, -1);
	draft.tally("tillTotal", order, { voids: 1, voided: order.total });
	returnStock(draft, order, order.lines, { made, reason, day: order.day }, context);
	const log = logged(order, { type: "void", reason, made }, context);
	draft.put("order", { ...order, voided: true, log });
}

function whyNotLeft({ name, qty: sold, refundedQty }, qty) {
	if (refundedQty + qty <= sold) return null;
	if (refundedQty === sold) return `${name} has already been refunded.`;
	return `That is more ${name} than is left to refund.`;
}

/** A refusal with `givenBack` says that another void or refund got there first. */
function refund(draft, order, { lines: picks, method, reason, made }, context) {
	const { day, at, business } = context;
	refuseIf(whyNotChangeable(order, context.member, day), { givenBack: order.voided });
	const lines = [...order.lines];
	const parts = picks.map(({ index, qty }) => {
		const line = order.lines[index];
		refuseIf(!line && "That line isn't on this order.");
		refuseIf(whyNotLeft(line, qty), { givenBack: line.refundedQty > 0 });
		lines[index] = { ...line, refundedQty: line.refundedQty + qty };
		return partOfLine(line, qty, order.currency);
	});
	const amount = refundAmount(order, picks);
	tallyRefund(draft, order, { parts, amount, method, day, hour: hourOfDay(at, business) });
	returnStock(draft, order, parts, { made, reason, day }, context);
	const log = logged(
		order,
		{ type: "refund", lines: picks, amount, method, reason, made, day },
		context,
	);
	draft.put("order", { ...order, lines, refunded: add(order.refunded, amount), log });
}

const refundedLines = field
	.someOf(
		z.object({ index: field.wholeNumber(0), qty: field.wholeNumber(1) }),
		"Choose what to refund.",
	)
	.superRefine(field.distinct("index", "This line is listed twice."));

export const refundSchema = voidSchema.extend({
	lines: refundedLines,
	method: field.oneOf(PAY_METHODS),
});

export default {
	"order.status": onOrder(
		"Queue change",
		{ status: field.oneOf(ORDER_STATUSES), seenAt: field.moment },
		setStatus,
	),
	"order.method": onOrder(
		"Payment correction",
		{ payMethod: field.oneOf(PAY_METHODS) },
		correctMethod,
	),
	"order.proof": onOrder("Proof change", { proofPhotoId: field.id.nullable() }, attachProof),
	"order.void": onOrder("Void", voidSchema.shape, voidOrder),
	"order.refund": onOrder("Refund", refundSchema.shape, refund),
};
