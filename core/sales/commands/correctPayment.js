/** Correcting how an order was paid when it was rung up. */
import { fault } from "../../base/faults.js";
import * as field from "../../base/fields.js";
import { LIMITS } from "../../base/limits.js";
import { Refusal } from "../../base/refusal.js";
import { phrase } from "../../language/messages.js";
import { entriesInForce, whyNotChangeable } from "../orders.js";
import { reviseOrder } from "../orderTotals.js";
import {
	isAtSale,
	isSound,
	mainPayment,
	methodPhrases,
	paymentBy,
	paymentSchema,
	paymentsOf,
	returnBy,
	returnedBy,
	sumOf,
} from "../payments.js";
import { PAY_METHODS } from "../pricing.js";
import { tenderOf } from "../settlement.js";
import { logged, onOrder, refuseIf } from "./onOrder.js";

const fields = {
	payMethod: field.oneOf(PAY_METHODS),
	payments: field.someOf(paymentSchema, fault("sales.chooseMethod"), LIMITS.payments).optional(),
	refundIds: field.listOf(field.id).default([]),
	seenAt: field.moment.nullable().default(null),
};

/** Without `payments`, all that was paid moves to the kind that `payMethod` names. */
function paymentsAfter(before, { payMethod, payments }, { currency }) {
	const amount = sumOf(before, "amount");
	if (!payments) {
		if (before.every(({ kind }) => kind === payMethod)) return before;
		return [paymentBy({ kind: payMethod }, { amount, tip: sumOf(before, "tip") }, { currency })];
	}
	if (sumOf(payments, "amount") !== amount || !payments.every((one) => isSound(one, currency))) {
		const reason = phrase("sales.correctionMustAddUp", { amount, currency });
		throw new Refusal("invalid", reason, { field: "payments" });
	}
	return payments;
}

/** The log, with the refunds of `refundIds` as given back by `method`, unless one was moved later. */
function withRefundsMoved(order, { refundIds, method, methodAt }, business) {
	const moving = entriesInForce(order, "refund")
		.filter((refund) => refundIds.includes(refund.id) && returnedBy(refund).length > 0)
		.filter((refund) => methodAt >= (refund.methodAt ?? 0));
	return order.log.map((entry) => {
		if (!moving.includes(entry)) return entry;
		const payments = [returnBy(method, sumOf(returnedBy(entry), "amount"), business)];
		return { ...entry, method: method.kind, payments, methodAt };
	});
}

const spelled = (payments) => JSON.stringify(payments, Object.keys(paymentSchema.shape));

/** The later correction stands. One that was made after seeing another, as `seenAt` says, is later. */
function correctPayment(draft, order, correction, context) {
	refuseIf(whyNotChangeable(order, context.member, context.day));
	const lastAt = order.methodAt ?? 0;
	const methodAt = Math.max(context.at, Math.min(correction.seenAt ?? 0, lastAt) + 1);
	const method = mainPayment(correction.payments ?? []) ?? { kind: correction.payMethod };
	const terms = { ...context.business, currency: order.currency };
	const log = withRefundsMoved(order, { ...correction, method, methodAt }, terms);
	if (methodAt < lastAt) return reviseOrder(draft, order, { log });
	const before = paymentsOf(order).filter(isAtSale);
	const after = paymentsAfter(before, correction, order);
	if (spelled(after) === spelled(before)) return reviseOrder(draft, order, { methodAt, log });
	const payments = [...after, ...paymentsOf(order).filter((payment) => !isAtSale(payment))];
	const tender = tenderOf({ ...order, payments, tendered: null }, order.total);
	const entry = { type: "method", from: order.payMethod, to: tender.payMethod, before, after };
	reviseOrder(draft, order, {
		...tender,
		payments,
		methodAt,
		log: logged({ log }, entry, context),
	});
}

export default {
	"order.method": onOrder(phrase("sales.command.paymentCorrection"), fields, correctPayment, {
		held: (order, correction) => ({
			note: phrase("sync.held.paymentCorrectedTo", {
				methods: methodPhrases(paymentsOf(correction)),
			}),
		}),
	}),
};
