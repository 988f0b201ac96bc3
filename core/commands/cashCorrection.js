/** Correcting a cash-up entry in one step, so that the box is never off by a half-made change. */
import { z } from "zod";
import * as field from "../fields.js";
import { roundMoney } from "../money.js";

export default {
	"cash.correct": {
		label: "Cash-up correction",
		right: "sales",
		schema: z.object({ id: field.id, amount: field.amount, note: field.note.default("") }),
		locations: ({ id }, draft) => [draft.need("cashEntry", id).locationId],
		apply(draft, { id, amount, note }, { business, member, at }) {
			const entry = draft.need("cashEntry", id);
			const corrected = { amount: roundMoney(amount, business.currency), note };
			draft.put("cashEntry", { ...entry, ...corrected, memberId: member.id, at });
		},
	},
};
