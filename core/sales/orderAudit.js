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
	const entry = order.log[before.log.length];
	const details = DETAILS[entry?.type]?.(entry, order);
	if (details) audit(draft, { action: entry.type, ...about(order), ...details }, context);
}

/** Deals are left out, as the owner set them and no seller chooses one. */
export function auditDiscounts(draft, order, context) {
	const amount = sum([order.orderDiscount, ...order.lines.map(ownDiscountOn)]);
	if (!isZero(amount)) audit(draft, { action: "discount", ...about(order), amount }, context);
}
