/** The Expenses export: those that were recorded, and what markets' terms cost on top of them. */
import { isZero, subtract, sum } from "../../base/decimal.js";
import { groupBy } from "../../base/groupBy.js";
import { eventOn } from "../../events/events.js";
import { EXPENSE_CATEGORIES } from "../../expenses/expenses.js";

const MARKET_CATEGORIES = ["stallFee", "wages"];

/** Expenses and day totals from `withMarketCosts`, as a `{ expenses, total }` for each place and day. */
export const expenseDays = (sources) =>
	[...groupBy(sources, ({ day, locationId }) => `${day} ${locationId}`)]
		.sort(([a], [b]) => (a < b ? -1 : 1))
		.map(([, group]) => ({
			expenses: group.filter(({ figures }) => !figures),
			total: group.find(({ figures }) => figures),
		}));

/** What a day's total holds beyond its recorded `expenses`, in their shape. */
function marketCharges({ expenses, total }, records) {
	if (!total?.figures.marketCosts) return [];
	const { day, locationId, figures } = total;
	const note = eventOn(records, locationId, day)?.name;
	return MARKET_CATEGORIES.map((category) => {
		const recorded = expenses.filter((expense) => expense.category === category);
		const amount = subtract(
			figures.expenses?.[category] ?? 0,
			sum(recorded.map((expense) => expense.amount)),
		);
		return { day, locationId, category, amount, note };
	}).filter(({ amount }) => !isZero(amount));
}

export const expenseRows = (source, { records, nameOf }) =>
	[...source.expenses, ...marketCharges(source, records)].map((expense) => ({
		date: expense.day,
		category: EXPENSE_CATEGORIES[expense.category],
		amount: expense.amount,
		supplier: expense.supplier,
		note: expense.note,
		location: nameOf("location", expense.locationId),
		"recorded by": nameOf("member", expense.memberId),
	}));
