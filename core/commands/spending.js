/** Expenses, and cash that enters or leaves the box other than through sales. */
import { z } from "zod";
import { isZero } from "../decimal.js";
import { EXPENSE_CATEGORIES } from "../expenses.js";
import * as field from "../fields.js";
import { roundMoney } from "../money.js";
import { requireFeature } from "../plans.js";
import { Refusal } from "../refusal.js";

function checkNotFuture(day, today) {
	if (day > today)
		throw new Refusal("invalid", "Choose today or an earlier day.", { field: "day" });
}

const tallyExpense = (draft, expense, sign) =>
	draft.tally("dayTotal", expense, { expenses: { [expense.category]: expense.amount } }, sign);

const deleting = (kind, definition, alsoUndo) => ({
	...definition,
	schema: z.object({ id: field.id }),
	locations: ({ id }, draft) => [draft.need(kind, id).locationId],
	apply(draft, { id }) {
		alsoUndo?.(draft, draft.need(kind, id), -1);
		draft.remove(kind, id);
	},
});

const saveExpense = {
	label: "Expense",
	right: "expenses",
	schema: z.object({
		id: field.id,
		locationId: field.id,
		amount: field.positiveAmount,
		category: field.oneOf(EXPENSE_CATEGORIES, "Choose a category."),
		day: field.day,
		note: field.note.default(""),
		supplier: field.shortText.default(""),
		receiptPhotoId: field.blankable(field.id),
	}),
	apply(draft, details, { business, member, at, day }) {
		const before = draft.get("expense", details.id);
		checkNotFuture(details.day, day);
		if (before && before.locationId !== details.locationId) {
			throw new Refusal("conflict", "An expense stays at the location where it was recorded.");
		}
		// After a downgrade, an expense may keep the details that it already has.
		if (
			["supplier", "receiptPhotoId"].some((key) => details[key] && details[key] !== before?.[key])
		) {
			requireFeature(business, "expenseDetails");
		}
		const amount = roundMoney(details.amount, business.currency);
		if (isZero(amount)) throw new Refusal("invalid", "Must be more than 0.", { field: "amount" });
		const expense = { memberId: member.id, at, ...before, ...details, amount };
		if (before) tallyExpense(draft, before, -1);
		tallyExpense(draft, expense, 1);
		draft.put("expense", expense);
	},
};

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
		checkNotFuture(entry.day, day);
		const amount = roundMoney(entry.amount, business.currency);
		draft.put("cashEntry", { id, ...entry, amount, memberId: member.id, at });
	},
};

export default {
	"expense.save": saveExpense,
	"expense.delete": deleting(
		"expense",
		{ label: "Expense deleted", right: "expenses" },
		tallyExpense,
	),
	"cash.record": recordCash,
	"cash.delete": deleting("cashEntry", { label: "Cash-up entry deleted", right: "sales" }),
};
