/** Settling an order after its sale: later payments, overpayments and write-offs. */
import { isPositive } from "../../base/decimal.js";
import { fault } from "../../base/faults.js";
import { phrase } from "../../language/messages.js";
import { paymentsInForce } from "../balance.js";
import {
	heldAsReturned,
	heldAsTaken,
	paymentIdSchema,
	returnedNow,
	takenSchema,
	whyTooLateToUndo,
	withPayments,
} from "../laterPayments.js";
import { returnsSchema } from "../moneyReturned.js";
import { entriesInForce } from "../orders.js";
import { reviseOrder } from "../orderTotals.js";
import { paymentsOf } from "../payments.js";
import { saleSchema } from "../saleSchema.js";
import { takenBySeller } from "../seller.js";
import { logged, onOrder, refuseIf } from "./onOrder.js";

export const collectFields = { payments: takenSchema, sellerId: saleSchema.shape.sellerId };

/** The money has changed hands, so it is kept even if another phone has collected the same debt. */
export function collect(draft, order, payload, context) {
	const taken = takenBySeller(draft, payload, order.currency, context);
	reviseOrder(draft, order, { payments: withPayments(paymentsOf(order), taken) });
}

/** Hands money back with no food. What goes beyond an overpayment is owed again. */
export function payBack(draft, order, { payments }, context) {
	const returned = returnedNow(payments, order.currency, context);
	reviseOrder(draft, order, {
		payments: withPayments(paymentsOf(order), returned),
		log: logged(order, { type: "payBack", payments }, context),
	});
}

const laterPayment = (order, paymentId) =>
	paymentsInForce(order).find(({ id }) => id === paymentId);

/** Corrects the totals of the payment's own day. The log keeps what it was. */
function undoPayment(draft, order, { paymentId }, context) {
	const payment = laterPayment(order, paymentId);
	if (!payment) return;
	refuseIf(whyTooLateToUndo(payment, context.member, context.day));
	reviseOrder(draft, order, {
		payments: paymentsOf(order).filter((other) => other !== payment),
		log: logged(order, { type: "undoPayment", undoes: paymentId, payment }, context),
	});
}

function heldUndoPayment(order, { paymentId }) {
	const payment = laterPayment(order, paymentId);
	return payment ? heldAsReturned([payment]) : { total: null };
}

function writeOff(draft, order, payload, context) {
	if (!isPositive(order.balance)) return;
	const entry = { type: "writeOff", id: context.id, day: context.day, amount: order.balance };
	reviseOrder(draft, order, { log: logged(order, entry, context) });
}

function undoWriteOff(draft, order, payload, context) {
	const log = entriesInForce(order, "writeOff").reduce(
		(earlier, { id, amount }) =>
			logged({ log: earlier }, { type: "undoWriteOff", undoes: id, amount }, context),
		order.log,
	);
	reviseOrder(draft, order, { log });
}

export default {
	"order.collect": onOrder(phrase("sales.command.laterPayment"), collectFields, collect, {
		held: (order, { payments }) => heldAsTaken(payments),
	}),
	"order.payBack": onOrder(
		phrase("sales.command.payBack"),
		{
			payments: returnsSchema.refine((payments) => payments.length > 0, fault("sales.enterAmount")),
		},
		payBack,
		{ held: (order, { payments }) => heldAsReturned(payments) },
	),
	"order.undoPayment": onOrder(
		phrase("sales.command.paymentUndone"),
		{ paymentId: paymentIdSchema },
		undoPayment,
		{
			held: heldUndoPayment,
			amends: ({ paymentId }) => [paymentId],
		},
	),
	"order.writeOff": { ...onOrder(phrase("sales.command.writeOff"), {}, writeOff), right: "owner" },
	"order.undoWriteOff": {
		...onOrder(phrase("sales.command.writeOffUndone"), {}, undoWriteOff),
		right: "owner",
	},
};
