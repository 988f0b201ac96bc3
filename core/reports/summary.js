/** Sales, costs and profit over any set of day totals. */
import { add, percentOf, subtract, sum } from "../base/decimal.js";
import { roundMoney } from "../base/money.js";
import { sumFigures } from "../records/tally.js";

/**
 * Profit is sales, after discounts and refunds, less COGS (waste included) and expenses. Stock that
 * was bought is `cashOut` beside it, as it reaches profit through COGS. COGS is rounded first, so
 * that the figures on a screen add up.
 */
export function summarize(dayTotals, currency) {
	const total = (key) => sum(dayTotals.map(({ figures }) => figures[key] ?? 0));
	const { stockBought = "0", ...byCategory } = sumFigures(
		dayTotals.map(({ figures }) => figures.expenses ?? {}),
	);
	const sales = total("sales");
	const cogs = roundMoney(add(total("cost"), total("waste")), currency);
	const expenses = sum(Object.values(byCategory));
	return {
		orders: Number(total("orders")),
		sales,
		discounts: total("discounts"),
		refunds: total("refunds"),
		imported: total("imported"),
		cogs,
		waste: roundMoney(total("waste"), currency),
		expenses,
		expensesByCategory: byCategory,
		profit: subtract(subtract(sales, cogs), expenses),
		cashOut: add(total("purchases"), stockBought),
		uncostedPercent: percentOf(total("uncosted"), sales),
	};
}
