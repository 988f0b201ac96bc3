/** What orders add to the owner's audit log. */
import { isZero, sum } from "../base/decimal.js";
import { audit } from "../records/auditLog.js";
import { ownDiscountOn } from "./orders.js";
import { moneyOf } from "./payments.js";

/** By the type of an entry in an order's log. Other types aren't audited. */
const DETAILS = {
	void: ({ reason }, { total }) => ({ amount: total, note: reason }),
	undoVoid: (entry, { total }) => ({ amount: total }),
	refund: ({ amount, reason }) => ({ amount, note: reason }),
	undoRefund: ({ undoes }, { log }) => ({ amount: log.find(({ id }) => id === undoes).amount }),
	method: ({ before, after }, { total }) => ({ amount: total, before, after }),
	undoPayment: ({ payment }) => ({ amount: moneyOf(payment) }),
	payBack: ({ payments }) => ({ amount: sum(payments.map(moneyOf)) }),
	writeOff: ({ amount }, { customer }) => ({ amount, customer }),
	undoWriteOff: ({ amount }, { customer }) => ({ amount, customer }),
};

const about = ({ id, locationId, number, currency }) => ({
	orderId: id,
	locationId,
	number,
	currency,
});

/** Audits what a command added to the log that an order had `before` it. */
export function auditOrderChange(draft, before, context) {
	const order = draft.need("order", before.id);
	// Undoing a void can bring in another phone's, which has its own author and time.
	order.log.slice(before.log.length).forEach((entry, index) => {
		const details = DETAILS[entry.type]?.(entry, order);
		const signature = {
			id: `${context.id}:${index}`,
			member: { id: entry.memberId },
			at: entry.at,
		};
		if (details)
			audit(
				draft,
				{ action: entry.type, ...about(order), ...details },
				{ ...context, ...signature },
			);
	});
}

/** Deals are left out, as the owner set them and no seller chooses one. */
export const sellersDiscountOn = ({ orderDiscount, lines }) =>
	sum([orderDiscount, ...lines.map(ownDiscountOn)]);

/** A pre-order's discount was logged as it was agreed, under whoever gave it. */
export function auditDiscounts(draft, order, context) {
	const amount = sellersDiscountOn(order);
	if (order.preOrderId || isZero(amount)) return;
	audit(draft, { action: "discount", ...about(order), amount }, context);
}
