/** Where the money from sales went, and which products earned it. */
import { divide, isZero, subtract } from "../base/decimal.js";
import { EXPENSE_CATEGORIES } from "../expenses/expenses.js";
import { roundMoney } from "../base/money.js";
import { t } from "../language/messages.js";
import { productTotals } from "./breakdowns.js";
import { marginOn, percentOfSales } from "./percentages.js";
import { largestFirst } from "./ranking.js";

/** A summary's margins in percent, and its average order. Each is null with nothing to divide by. */
export const ratiosOf = ({ sales, imported, orders, cogs, profit }, currency) => ({
	grossMargin: marginOn(sales, subtract(sales, cogs)),
	netMargin: marginOn(sales, profit),
	averageOrder: orders > 0 ? roundMoney(divide(subtract(sales, imported), orders), currency) : null,
});

/** All that stands between sales and profit, as `{ id, name, amount, share }` of sales. */
export function costsOf({ sales, cogs, waste, fees, writtenOff, expensesByCategory }) {
	const names = {
		goods: t("reports.figure.goods"),
		waste: t("common.waste"),
		paymentFees: t("ui.ledger.fees"),
		writtenOff: t("ui.ledger.writtenOff"),
		...EXPENSE_CATEGORIES,
	};
	const rows = Object.entries({
		goods: subtract(cogs, waste),
		waste,
		paymentFees: fees,
		writtenOff,
		...expensesByCategory,
	})
		.filter(([, amount]) => !isZero(amount))
		.map(([id, amount]) => ({ id, name: names[id], amount, share: percentOfSales(amount, sales) }));
	return largestFirst(rows, "amount");
}

/**
 * Each product's `profit` over the cost that it was sold at, and its `sales`. Sales with no cost
 * count in neither, and `uncosted` is how many products have only such sales.
 */
export function profitByProduct(records, dayTotals) {
	const sold = productTotals(records, dayTotals, ["sales", "cost", "uncosted"]);
	const rows = sold
		.filter((row) => isZero(row.uncosted) || row.uncosted !== row.sales)
		.map((row) => {
			const sales = row.uncosted === "0" ? row.sales : subtract(row.sales, row.uncosted);
			const profit = subtract(sales, roundMoney(row.cost, records.business.currency));
			return { id: row.id, name: row.name, sales, profit };
		});
	return { rows: largestFirst(rows, "profit"), uncosted: sold.length - rows.length };
}

/** The margin in percent of a row of `profitByProduct`. */
export const marginEarned = ({ profit, sales }) => marginOn(sales, profit);
