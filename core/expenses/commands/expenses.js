/** Saving and deleting expenses. */
import { z } from "zod";
import { isZero, negate } from "../../base/decimal.js";
import { fault } from "../../base/faults.js";
import { eventOn, isDuring } from "../../events/events.js";
import { phrase } from "../../language/messages.js";
import { CATEGORY_PHRASES, EXPENSE_CATEGORIES } from "../expenses.js";
import * as field from "../../base/fields.js";
import { roundMoney } from "../../base/money.js";
import { requireFeature } from "../../team/plans.js";
import { audit } from "../../records/auditLog.js";
import { Refusal } from "../../base/refusal.js";

export const tallyExpense = (draft, expense, sign = 1) =>
	draft.tally("dayTotal", expense, { expenses: { [expense.category]: expense.amount } }, sign);

const expenseInBrief = ({ amount, category, supplier, note, day }) => ({
	total: negate(amount),
	day,
	note: [CATEGORY_PHRASES[category], supplier, note],
});

function auditExpense(draft, action, { locationId, category, day, amount }, context, was) {
	const old = was && { was: { amount: was.amount, day: was.day } };
	audit(draft, { action, locationId, category, day, amount, ...old }, context);
}

/** Another phone may have moved the event since this was paid ahead for it. */
const onEventDays = (expense, event) =>
	isDuring(event, expense)
		? expense
		: { ...expense, locationId: event.locationId, day: event.startDate };

const saveExpense = {
	label: phrase("expenses.expense"),
	right: "expenses",
	schema: z.object({
		id: field.id,
		locationId: field.id,
		amount: field.positiveAmount,
		category: field.oneOf(EXPENSE_CATEGORIES, fault("expenses.chooseCategory")),
		day: field.day,
		note: field.note.default(""),
		supplier: field.shortText.default(""),
		receiptPhotoId: field.blankable(field.id),
		paidFor: field.id.optional(),
	}),
	saves: { kind: "expense" },
	held: expenseInBrief,
	amends: ({ id }, draft) => (draft.get("expense", id) ? [] : [id]),
	locations: ({ locationId, paidFor }, draft) => [
		locationId,
		(paidFor && draft.get("event", paidFor)?.locationId) || locationId,
	],
	apply(draft, { paidFor, ...entered }, context) {
		const { business, member, at, day } = context;
		const prepaid = paidFor && entered.day > day ? draft.get("event", paidFor) : undefined;
		const details = prepaid ? onEventDays(entered, prepaid) : entered;
		const before = draft.get("expense", details.id);
		const event = prepaid ?? eventOn(draft, details.locationId, details.day);
		// A stall fee that is paid ahead belongs to the event that it is for.
		if (details.day > day && !event && !paidFor) {
			throw new Refusal("invalid", phrase("expenses.dayInFuture"), {
				field: "day",
			});
		}
		if (before && before.locationId !== details.locationId) {
			throw new Refusal("conflict", phrase("expenses.locationStays"));
		}
		// After a downgrade, an expense may keep the details that it already has.
		if (
			["supplier", "receiptPhotoId"].some((key) => details[key] && details[key] !== before?.[key])
		) {
			requireFeature(business, "expenseDetails");
		}
		const amount = roundMoney(details.amount, business.currency);
		if (isZero(amount))
			throw new Refusal("invalid", phrase("base.mustBePositive"), { field: "amount" });
		const eventId = (before?.day === details.day ? before.eventId : event?.id) ?? null;
		const expense = { memberId: member.id, at, ...before, ...details, amount, eventId };
		if (before) tallyExpense(draft, before, -1);
		tallyExpense(draft, expense, 1);
		draft.put("expense", expense);
		if (before && (before.amount !== amount || before.day !== expense.day)) {
			auditExpense(draft, "expenseCorrected", expense, context, before);
		}
	},
};

const deleteExpense = {
	label: phrase("expenses.deleted"),
	right: "expenses",
	schema: z.object({ id: field.id }),
	locations: ({ id }, draft) => [draft.need("expense", id).locationId],
	held: ({ id }, draft) => expenseInBrief(draft.need("expense", id)),
	apply(draft, { id }, context) {
		const expense = draft.need("expense", id);
		auditExpense(draft, "expenseDeleted", expense, context);
		tallyExpense(draft, expense, -1);
		draft.remove("expense", id);
	},
};

export default { "expense.save": saveExpense, "expense.delete": deleteExpense };
