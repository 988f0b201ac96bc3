/** A period's figures on one page, for an accountant. */
import { add, isZero, negate } from "@awning/core/base/decimal.js";
import { EXPENSE_CATEGORIES } from "@awning/core/expenses/expenses.js";
import { sumFigures } from "@awning/core/records/tally.js";
import { taxByRate, tipsIn } from "@awning/core/reports/breakdowns.js";
import { summarize } from "@awning/core/reports/summary.js";
import { readKey } from "@awning/core/sales/namedKeys.js";
import { methodName, methodOfKey } from "@awning/core/sales/payments.js";
import { takingsOf } from "@awning/core/sales/takings.js";
import { plural } from "../../utils/format.js";
import { taxLedger, tipLedger } from "./besideSales.js";
import { methodLedger, stepsToMoneyTaken } from "./dayReport.js";
import { fullDay, fullMoment, headed } from "./ledgerText.js";

const rowsIn = (money) => {
	const row = (label, amount, rest) => ({ label, value: money(amount), ...rest });
	const rowIfAny = (label, amount = "0", rest) => !isZero(amount) && row(label, amount, rest);
	const part = (label, amount = "0") => rowIfAny(label, negate(amount), { indented: true });
	return { row, rowIfAny, part };
};

function salesLedger(takings, { discountsByName = {} }, money) {
	const { row, part } = rowsIn(money);
	return [
		row("Sales before discounts", takings.gross, { hint: plural(takings.orders, "order") }),
		row("Discounts", negate(takings.discounts)),
		...Object.keys(discountsByName)
			.sort()
			.map((key) => part(readKey(key).name, discountsByName[key].amount)),
		row("Refunds", negate(takings.refunds)),
		row("Net sales", takings.net, { total: true }),
	];
}

function profitLedger(summary, { methods = {} }, { money, percent }) {
	const { row, rowIfAny, part } = rowsIn(money);
	return [
		row("Net sales", summary.sales),
		rowIfAny("Deposits kept", summary.depositsKept),
		row("Stock used", negate(summary.cogs), { hint: "Estimated cost of goods sold" }),
		part("Waste", summary.waste),
		row("Expenses", negate(summary.expenses)),
		...Object.entries(EXPENSE_CATEGORIES).map(([category, name]) =>
			part(name, summary.expensesByCategory[category]),
		),
		rowIfAny("Payment fees", negate(summary.fees)),
		...Object.entries(methods).map(([key, { fees }]) => part(methodName(methodOfKey(key)), fees)),
		rowIfAny("Debts written off", negate(summary.writtenOff)),
		row("Estimated profit", summary.profit, {
			total: true,
			hint:
				summary.uncostedPercent > 0 &&
				`${percent(summary.uncostedPercent)} of sales have no cost yet`,
		}),
		rowIfAny("Stock bought", summary.cashOut, { hint: "It reaches profit as the stock is used" }),
	];
}

/** `totals` are the period's day totals with their markets' costs. Without a `location`, they are all. */
export function periodSummary(totals, { records, location, from, to, at, caveat, format }) {
	const { business } = records;
	const { row, rowIfAny } = rowsIn(format.money);
	const summary = summarize(totals, business.currency);
	const figures = sumFigures(
		totals.map(({ figures: { products, hours, staff, ...others } }) => others),
	);
	// A day total's sales are after refunds, and a till's are before them.
	const takings = takingsOf({ ...figures, sales: add(summary.sales, summary.refunds) });
	const steps = [
		...stepsToMoneyTaken(takings, format),
		rowIfAny("Imported sales", negate(summary.imported), { hint: "They have no method" }),
	];
	const taxes = taxByRate(totals);
	const taken = row("Money taken", takings.received, { total: true });
	return {
		title: `Summary ${from} to ${to}`,
		sections: [
			[
				{ text: business.name, large: true },
				business.taxNumber,
				from === to
					? `Summary for ${fullDay(from)}`
					: `Summary from ${fullDay(from)} to ${fullDay(to)}`,
				`${location?.name ?? "All locations"}, in ${business.currency}`,
			],
			headed(
				taxes.length > 0 ? "SALES, WITHOUT TAX" : "SALES",
				salesLedger(takings, figures, format.money),
			),
			headed("PROFIT", profitLedger(summary, figures, format)),
			headed("TAX", taxLedger(taxes, format)),
			headed("TIPS", tipLedger(tipsIn(records, totals), format)),
			headed("TAKINGS BY METHOD", [
				...methodLedger(takings, format),
				{ ...taken, hint: "After refunds, and before fees" },
			]),
			headed(
				"FROM SALES TO TAKINGS",
				steps.some(Boolean) ? [row("Net sales", summary.sales), ...steps, taken] : [],
			),
			[`As of ${fullMoment(at, business)}`, caveat],
		],
	};
}
