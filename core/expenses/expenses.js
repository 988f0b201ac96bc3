/** The categories of expense, and what expenses add up to. */
import { compare, subtract, sum } from "../base/decimal.js";
import { phrase, translated } from "../language/messages.js";
import { sumFigures } from "../records/tally.js";

export const CATEGORY_PHRASES = {
	stallFee: phrase("expenses.category.stallFee"),
	stockBought: phrase("expenses.category.stockBought"),
	wages: phrase("expenses.category.wages"),
	transport: phrase("expenses.category.transport"),
	utilities: phrase("expenses.category.utilities"),
	supplies: phrase("expenses.category.supplies"),
	equipment: phrase("expenses.category.equipment"),
	marketing: phrase("expenses.category.marketing"),
	permits: phrase("expenses.category.permits"),
	other: phrase("expenses.category.other"),
};

export const EXPENSE_CATEGORIES = translated({ ...CATEGORY_PHRASES });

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
