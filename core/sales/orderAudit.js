/** What orders add to the owner's audit log. */
import { isZero, sum } from "../base/decimal.js";
import { audit } from "../records/auditLog.js";
import { ownDiscountOn } from "./orders.js";

/** By the type of an entry in an order's log. Other types aren't audited. */
const DETAILS = {
	void: ({ reason }, { total }) => ({ amount: total, note: reason }),
	undoVoid: (entry, { total }) => ({ amount: total }),
	refund: ({ amount, reason }) => ({ amount, note: reason }),
	undoRefund: ({ undoes }, { log }) => ({ amount: log.find(({ id }) => id === undoes).amount }),
	method: ({ before, after }, { total }) => ({ amount: total, before, after }),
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
export function auditDiscounts(draft, order, context) {
	const amount = sum([order.orderDiscount, ...order.lines.map(ownDiscountOn)]);
	if (!isZero(amount)) audit(draft, { action: "discount", ...about(order), amount }, context);
}
