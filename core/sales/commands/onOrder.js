/** What every change to a paid order shares. */
import { z } from "zod";
import * as field from "../../base/fields.js";
import { Refusal } from "../../base/refusal.js";
import { auditOrderChange } from "../orderAudit.js";
import { linesInBrief } from "../orders.js";

export function refuseIf(reason, details) {
	if (reason) throw new Refusal("conflict", reason, details);
}

function orderInBrief(order) {
	const { number, payMethod, payments, currency, total } = order;
	return { number, payMethod, payments, currency, total, lines: linesInBrief(order) };
}

const heldOnOrder = (differences) => (payload, draft) => {
	const order = draft.need("order", payload.orderId);
	return { ...orderInBrief(order), ...differences(order, payload) };
};

/** `held(order, payload)` gives only what reads differently from the whole order. */
export const onOrder = (label, fields, change, { held, amends } = {}) => ({
	label,
	right: "sales",
	schema: z.object({ orderId: field.id, ...fields }),
	locations: ({ orderId }, draft) => [draft.need("order", orderId).locationId],
	held: held && heldOnOrder(held),
	amends,
	apply(draft, payload, context) {
		const order = draft.need("order", payload.orderId);
		change(draft, order, payload, context);
		auditOrderChange(draft, order, context);
	},
});

/** An entry for an order's log, with who made it and when. */
export const signed = (entry, { member, at }) => ({ ...entry, memberId: member.id, at });

export const logged = (order, entry, context) => [...order.log, signed(entry, context)];
