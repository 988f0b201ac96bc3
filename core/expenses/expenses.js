/** The categories of expense, and what expenses add up to. */
import { compare, subtract, sum } from "../base/decimal.js";
import { sumFigures } from "../records/tally.js";

export const EXPENSE_CATEGORIES = {
	stallFee: "Stall fee",
	stockBought: "Stock bought",
	wages: "Wages",
	transport: "Transport",
	utilities: "Gas, power and water",
	supplies: "Supplies",
	equipment: "Equipment",
	marketing: "Marketing",
	permits: "Permits and insurance",
	other: "Other",
};

/** Stock reaches profit through COGS, so what is paid for it shows beside profit as cash out. */
export const isCashOut = ({ category }) => category === "stockBought";

/**
 * The `total`, split into what comes `offProfit` and `cashOut`, and the `categories` as
 * `{ category, amount }`, largest first.
 */
export function totalExpenses(expenses) {
	const amounts = sumFigures(expenses.map(({ category, amount }) => ({ [category]: amount })));
	const categories = Object.entries(amounts)
		.map(([category, amount]) => ({ category, amount }))
		.sort((a, b) => compare(b.amount, a.amount));
	const totalOf = (rows) => sum(rows.map(({ amount }) => amount));
	const total = totalOf(categories);
	const cashOut = totalOf(categories.filter(isCashOut));
	return { total, cashOut, offProfit: subtract(total, cashOut), categories };
}
