/** Sales, costs and profit over any set of day totals. */
import { add, min, subtract, sum } from "../base/decimal.js";
import { roundMoney } from "../base/money.js";
import { sumFigures } from "../records/tally.js";
import { shareOfSales } from "./percentages.js";

/**
 * Profit is sales, after discounts and refunds and without tax, plus deposits kept, less COGS (waste
 * included), expenses, fees and debts written off. Stock that was bought is `cashOut` beside it, as
 * it reaches profit through COGS. COGS is rounded first, so that the figures on a screen add up.
 */
export function summarize(dayTotals, currency) {
	const total = (key) => sum(dayTotals.map(({ figures }) => figures[key] ?? 0));
	const { stockBought = "0", ...byCategory } = sumFigures(
		dayTotals.map(({ figures }) => figures.expenses ?? {}),
	);
	const sales = total("sales");
	const cogs = roundMoney(add(total("cost"), total("waste")), currency);
	const expenses = sum(Object.values(byCategory));
	const fees = total("fees");
	const writtenOff = total("writtenOff");
	const depositsKept = total("depositsKept");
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
		marketCosts: total("marketCosts"),
		tax: total("tax"),
		tips: total("tips"),
		rounding: total("rounding"),
		fees,
		writtenOff,
		depositsKept,
		profit: subtract(add(sales, depositsKept), sum([cogs, expenses, fees, writtenOff])),
		cashOut: add(total("purchases"), stockBought),
		uncostedPercent: shareOfSales(min(total("uncosted"), sales), sales),
	};
}
