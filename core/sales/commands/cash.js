/** Cash-up entries: floats, counts, and cash that enters or leaves the box other than by a sale. */
import { z } from "zod";
import { requireNotFuture } from "../../base/days.js";
import * as field from "../../base/fields.js";
import { roundMoney } from "../../base/money.js";

/** A day's latest float and latest count stand. What is paid in and out adds up. */
const recordCash = {
	label: "Cash-up entry",
	right: "sales",
	schema: z.object({
		locationId: field.id,
		day: field.day,
		kind: z.enum(["float", "paidIn", "paidOut", "count"]),
		amount: field.amount,
		note: field.note.default(""),
	}),
	apply(draft, entry, { id, business, member, at, day }) {
		requireNotFuture(entry.day, day);
		const amount = roundMoney(entry.amount, business.currency);
		draft.put("cashEntry", { id, ...entry, amount, memberId: member.id, at });
	},
};

/** In one step, so that the box is never off by a half-made change. */
const correctCash = {
	label: "Cash-up correction",
	right: "sales",
	schema: z.object({ id: field.id, amount: field.amount, note: field.note.default("") }),
	locations: ({ id }, draft) => [draft.need("cashEntry", id).locationId],
	apply(draft, { id, amount, note }, { business, member, at }) {
		const entry = draft.need("cashEntry", id);
		const corrected = { amount: roundMoney(amount, business.currency), note };
		draft.put("cashEntry", { ...entry, ...corrected, memberId: member.id, at });
	},
};

const deleteCash = {
	label: "Cash-up entry deleted",
	right: "sales",
	schema: z.object({ id: field.id }),
	locations: ({ id }, draft) => [draft.need("cashEntry", id).locationId],
	apply(draft, { id }) {
		draft.need("cashEntry", id);
		draft.remove("cashEntry", id);
	},
};

export default {
	"cash.record": recordCash,
	"cash.correct": correctCash,
	"cash.delete": deleteCash,
};
