/** Taking a pre-order and its deposits, and then starting or cancelling it. */
import { z } from "zod";
import { businessDay } from "../../base/days.js";
import { compare } from "../../base/decimal.js";
import { fault } from "../../base/faults.js";
import * as field from "../../base/fields.js";
import { LIMITS } from "../../base/limits.js";
import { phrase } from "../../language/messages.js";
import { audit } from "../../records/auditLog.js";
import { totalsOf } from "../charged.js";
import {
	heldAsReturned,
	heldAsTaken,
	paymentIdSchema,
	returnedNow,
	whyTooLateToUndo,
	withPayments,
} from "../laterPayments.js";
import { returnsSchema } from "../moneyReturned.js";
import { auditOrderChange, sellersDiscountOn } from "../orderAudit.js";
import { linesInBrief } from "../orders.js";
import { moneyOf, paymentSchema, sumOf } from "../payments.js";
import { depositOn, depositsHeld, revisePreOrder } from "../preOrders.js";
import { saleSchema } from "../saleSchema.js";
import { takenBySeller } from "../seller.js";
import { collect, collectFields, payBack } from "./debts.js";
import { refuseIf, signed } from "./onOrder.js";
import { applySale, requireSoundTotals } from "./sell.js";

const paidNow = field.listOf(paymentSchema, LIMITS.payments).default([]);

const arrangements = {
	customer: field.name,
	note: field.note.default(""),
	pickupAt: field.moment.max(Date.UTC(2100, 0), fault("preOrders.dateTooFar")),
};

const takeSchema = saleSchema
	.pick({
		locationId: true,
		currency: true,
		lines: true,
		discount: true,
		eatIn: true,
		charged: true,
		sellerId: true,
	})
	.extend({ ...arrangements, payments: paidNow });

const startFields = saleSchema
	.pick({ number: true, tendered: true, handedOver: true, sellerId: true })
	.extend({ payments: paidNow }).shape;

function auditPreOrder(draft, preOrder, details, context) {
	const { id: preOrderId, locationId, customer, currency } = preOrder;
	audit(draft, { preOrderId, locationId, customer, currency, ...details }, context);
}

const arranged = ({ customer, note, pickupAt }, { business, at }) => ({
	customer,
	note,
	pickupAt,
	pickupDay: businessDay(pickupAt, business),
	arrangedAt: at,
});

const closedBy = (context, details) =>
	signed({ id: context.id, day: context.day, ...details }, context);

function take(draft, payload, context) {
	const { locationId, currency, lines, discount, eatIn } = payload;
	requireSoundTotals(payload);
	const charged = totalsOf(payload);
	const preOrder = {
		...signed({ id: context.id, day: context.day }, context),
		...arranged(payload, context),
		locationId,
		currency,
		agreed: { lines, discount, eatIn, charged },
		total: field.parse(field.amount, charged.total),
		deposits: [],
		status: "open",
		closed: null,
	};
	revisePreOrder(draft, preOrder, { deposits: takenBySeller(draft, payload, currency, context) });
	const amount = sellersDiscountOn({
		...charged,
		lines: lines.map((line, index) => ({ ...line, ...charged.lines[index] })),
	});
	if (amount !== "0") auditPreOrder(draft, preOrder, { action: "discount", amount }, context);
}

/** The later change stands. One that was made after seeing another, as `seenAt` says, is later. */
function rearrange(draft, preOrder, payload, { at, business }) {
	const arrangedAt = Math.max(at, Math.min(payload.seenAt, preOrder.arrangedAt) + 1);
	if (arrangedAt < preOrder.arrangedAt) return;
	revisePreOrder(draft, preOrder, arranged(payload, { business, at: arrangedAt }));
}

/** Once another phone has started a pre-order, its money belongs to the order. */
function onItsOrder(draft, { id }, change, payload, context) {
	if (payload.payments.length === 0) return;
	const order = draft.need("order", id);
	change(draft, order, payload, context);
	auditOrderChange(draft, order, context);
}

function addDeposit(draft, preOrder, payload, context) {
	if (preOrder.status === "started") return onItsOrder(draft, preOrder, collect, payload, context);
	const taken = takenBySeller(draft, payload, preOrder.currency, context);
	revisePreOrder(draft, preOrder, { deposits: withPayments(preOrder.deposits, taken) });
}

const depositOf = ({ deposits }, paymentId) => deposits.find(({ id }) => id === paymentId);

function undoDeposit(draft, preOrder, { paymentId }, context) {
	const deposit = depositOf(preOrder, paymentId);
	if (!deposit) return;
	refuseIf(preOrder.status === "started" && phrase("preOrders.depositUsed"));
	refuseIf(
		compare(deposit.amount, depositOn(preOrder)) > 0 && phrase("preOrders.depositWasReturned"),
	);
	refuseIf(whyTooLateToUndo(deposit, context.member, context.day));
	revisePreOrder(draft, preOrder, { deposits: preOrder.deposits.filter((one) => one !== deposit) });
	auditPreOrder(draft, preOrder, { action: "undoDeposit", amount: moneyOf(deposit) }, context);
}

/** The food is made, so this makes a sale even if another phone has cancelled the pre-order. */
function start(draft, preOrder, payload, context) {
	if (preOrder.status === "started") return onItsOrder(draft, preOrder, collect, payload, context);
	const { id, payments, ...details } = payload;
	const { locationId, currency, customer, note, agreed } = preOrder;
	const terms = { locationId, currency, customer, note, payMethod: "cash", payLater: true };
	const sale = {
		...field.parse(saleSchema, { ...agreed, ...terms, ...details }),
		payments: [...depositsHeld(preOrder), ...payments],
		preOrderId: id,
	};
	revisePreOrder(draft, preOrder, { status: "started", closed: closedBy(context) });
	applySale(draft, sale, { ...context, id });
}

/** `payments` are handed back, and the rest of the deposit is kept. A later cancel may return that. */
function cancel(draft, preOrder, { payments, reason }, context) {
	if (preOrder.status === "started") {
		refuseIf(payments.length === 0 && phrase("preOrders.alreadyStarted"));
		return onItsOrder(draft, preOrder, payBack, { payments }, context);
	}
	if (preOrder.status === "cancelled" && payments.length === 0) return;
	const returned = sumOf(payments, "amount");
	refuseIf(compare(returned, depositOn(preOrder)) > 0 && phrase("preOrders.overDeposit"));
	const deposits = withPayments(
		preOrder.deposits,
		returnedNow(payments, preOrder.currency, context),
	);
	const closed = preOrder.closed ?? closedBy(context, { reason });
	revisePreOrder(draft, preOrder, { status: "cancelled", closed, deposits });
	const money = { amount: preOrder.total, returned, kept: depositOn({ deposits }) };
	auditPreOrder(draft, preOrder, { action: "cancelPreOrder", ...money, note: reason }, context);
}

/** Undoes the cancellation that this phone had seen, and the return of the deposit with it. */
function reopen(draft, preOrder, { cancelId }, context) {
	if (preOrder.status !== "cancelled" || preOrder.closed.id !== cancelId) return;
	refuseIf(whyTooLateToUndo(preOrder.closed, context.member, context.day));
	const deposits = preOrder.deposits.filter(({ id }) => !id.startsWith(`${cancelId}:`));
	revisePreOrder(draft, preOrder, { status: "open", closed: null, deposits });
	auditPreOrder(draft, preOrder, { action: "reopenPreOrder", amount: preOrder.total }, context);
}

const inBrief = ({ currency, customer }, agreed) => ({
	currency,
	lines: linesInBrief(agreed),
	note: phrase("orders.forCustomer", { customer }),
});

const heldPayments = (preOrder, { payments }) => heldAsTaken(payments);

/** `held(preOrder, payload)` gives the money that the command moved, if it moved any. */
const onPreOrder = (label, fields, change, { held, ...definition } = {}) => ({
	...definition,
	label,
	right: "sales",
	schema: z.object({ id: field.id, ...fields }),
	locations: ({ id }, draft) => [draft.need("preOrder", id).locationId],
	held(payload, draft) {
		const preOrder = draft.need("preOrder", payload.id);
		return { ...inBrief(preOrder, preOrder.agreed), ...held?.(preOrder, payload) };
	},
	apply: (draft, payload, context) =>
		change(draft, draft.need("preOrder", payload.id), payload, context),
});

export default {
	"preOrder.take": {
		label: phrase("common.preOrder"),
		right: "sales",
		schema: takeSchema,
		held: (payload) => ({ ...inBrief(payload, payload), ...heldAsTaken(payload.payments) }),
		apply: take,
	},
	"preOrder.change": onPreOrder(
		phrase("sales.command.preOrderChanged"),
		{ ...arrangements, seenAt: field.moment.default(0) },
		rearrange,
	),
	"preOrder.deposit": onPreOrder(phrase("preOrders.deposit"), collectFields, addDeposit, {
		held: heldPayments,
	}),
	"preOrder.undoDeposit": onPreOrder(
		phrase("sales.command.depositUndone"),
		{ paymentId: paymentIdSchema },
		undoDeposit,
		{
			held: (preOrder, { paymentId }) =>
				heldAsReturned([depositOf(preOrder, paymentId) ?? []].flat()),
			amends: ({ paymentId }) => [paymentId],
		},
	),
	"preOrder.start": onPreOrder(phrase("sales.command.preOrderStarted"), startFields, start, {
		held: heldPayments,
		takesNumber: true,
	}),
	"preOrder.cancel": onPreOrder(
		phrase("sales.command.preOrderCancelled"),
		{ payments: returnsSchema.default([]), reason: field.note.default("") },
		cancel,
		{ held: (preOrder, { payments }) => heldAsReturned(payments) },
	),
	"preOrder.reopen": onPreOrder(
		phrase("sales.command.preOrderReopened"),
		{ cancelId: field.id },
		reopen,
		{
			amends: ({ cancelId }) => [cancelId],
		},
	),
};
