/** Filters on history. The phone applies them to its recent copy, and the server to older records. */
import { z } from "zod";
import { EXPENSE_CATEGORIES } from "../expenses/expenses.js";
import * as field from "../base/fields.js";
import { fold, searchWords } from "../base/fold.js";
import { AUDIT_TOPICS } from "../records/auditLog.js";
import { lastDayOf } from "../records/kinds.js";
import { paymentsOf } from "../sales/payments.js";
import { PAY_METHODS } from "../sales/pricing.js";
import { MOVEMENT_TYPES } from "../stock/stock.js";

/** Filters that a record passes by having that value in the field of the same name. */
const exact = {
	locationId: field.id,
	staffId: field.id,
	type: field.oneOf(MOVEMENT_TYPES),
	memberId: field.id,
	topic: field.oneOf(AUDIT_TOPICS),
	category: field.oneOf(EXPENSE_CATEGORIES),
};

export const EXACT_FILTERS = Object.keys(exact);

export const historyFilterSchema = z
	.object({
		...exact,
		payMethod: field.oneOf(PAY_METHODS),
		from: field.day,
		// With this, `from` also takes an earlier order on which money has moved since.
		withLater: z.stringbool(),
		to: field.day,
		itemId: field.id,
		search: field.shortText,
	})
	.partial();

const namesOn = (line) => [line.name, line.variantName, ...line.options.map(({ name }) => name)];

/** The text that a search looks through: an order's number, customer, note and what was sold. */
export const searchTextOf = (order) =>
	fold([order.number, order.customer, order.note, ...order.lines.flatMap(namesOn)].join(" "));

export function matchesFilter(record, filter) {
	const { from, withLater, to, payMethod, itemId, search } = filter;
	return (
		(!from || (withLater ? lastDayOf(record) : record.day) >= from) &&
		(!to || record.day <= to) &&
		EXACT_FILTERS.every((key) => !filter[key] || record[key] === filter[key]) &&
		(!payMethod || paymentsOf(record).some(({ kind }) => kind === payMethod)) &&
		(!itemId || record.itemId === itemId || itemId in (record.lines ?? {})) &&
		(!search || searchWords(search).every((word) => searchTextOf(record).includes(word)))
	);
}
