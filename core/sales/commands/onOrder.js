/** What every change to a paid order shares. */
import { z } from "zod";
import * as field from "../../base/fields.js";
import { Refusal } from "../../base/refusal.js";

export function refuseIf(reason, details) {
	if (reason) throw new Refusal("conflict", reason, details);
}

export const onOrder = (label, fields, change) => ({
	label,
	right: "sales",
	schema: z.object({ orderId: field.id, ...fields }),
	locations: ({ orderId }, draft) => [draft.need("order", orderId).locationId],
	apply: (draft, payload, context) =>
		change(draft, draft.need("order", payload.orderId), payload, context),
});

/** An entry for an order's log, with who made it and when. */
export const signed = (entry, { member, at }) => ({ ...entry, memberId: member.id, at });

export const logged = (order, entry, context) => [...order.log, signed(entry, context)];
