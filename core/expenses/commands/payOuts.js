/** Cash entries, as expenses see them: a pay-out with a `category` is also an expense of the same id. */
import { fault } from "../../base/faults.js";
import * as field from "../../base/fields.js";
import { Refusal } from "../../base/refusal.js";
import { phrase } from "../../language/messages.js";
import cash from "../../sales/commands/cash.js";
import { requireRight } from "../../team/rights.js";
import { EXPENSE_CATEGORIES } from "../expenses.js";
import expenses from "./expenses.js";

const NO_DETAILS = { supplier: "", receiptPhotoId: null };

/** The expense takes only what changed since the entry `was`, so its own edits stay. */
function keepExpenseInStep(draft, { id, was, category }, context) {
	const entry = draft.get("cashEntry", id);
	const expense = was && draft.get("expense", id);
	if (!expense && !category) return;
	requireRight(context.member, "expenses");
	if (!entry || category === null) return expenses["expense.delete"].apply(draft, { id }, context);
	if (entry.kind !== "paidOut") throw new Refusal("invalid", phrase("expenses.payOut.only"));
	const latest = (key) => (expense && entry[key] === was[key] ? expense : entry)[key];
	const details = {
		...(expense ?? { id, locationId: entry.locationId, day: entry.day, ...NO_DETAILS }),
		amount: latest("amount"),
		note: latest("note"),
		category: category ?? expense.category,
	};
	expenses["expense.save"].apply(draft, details, context);
}

/** A `category` of null takes the expense away, and one that is left out changes nothing. */
const withExpense = (definition) => ({
	...definition,
	schema: definition.schema.extend({
		category: field.oneOf(EXPENSE_CATEGORIES, fault("expenses.chooseCategory")).nullish(),
	}),
	apply(draft, { category, ...payload }, context) {
		const was = payload.id && draft.get("cashEntry", payload.id);
		definition.apply(draft, payload, context);
		keepExpenseInStep(draft, { id: payload.id ?? context.id, was, category }, context);
	},
});

export default {
	"cash.record": withExpense(cash["cash.record"]),
	"cash.correct": withExpense(cash["cash.correct"]),
	"cash.delete": withExpense(cash["cash.delete"]),
};
