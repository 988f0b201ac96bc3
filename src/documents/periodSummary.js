/** A period's figures on one page, for an accountant. */
import { add, isZero, negate } from "@awning/core/base/decimal.js";
import { EXPENSE_CATEGORIES } from "@awning/core/expenses/expenses.js";
import { t } from "@awning/core/language/messages.js";
import { sumFigures } from "@awning/core/records/tally.js";
import { taxByRate, tipsIn } from "@awning/core/reports/breakdowns.js";
import { summarize } from "@awning/core/reports/summary.js";
import { readKey } from "@awning/core/sales/namedKeys.js";
import { methodName, methodOfKey } from "@awning/core/sales/payments.js";
import { takingsOf } from "@awning/core/sales/takings.js";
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
		row(t("documents.ledger.gross"), takings.gross, {
			hint: t("common.orderCount", { count: Number(takings.orders) }),
		}),
		row(t("documents.ledger.discounts"), negate(takings.discounts)),
		...Object.keys(discountsByName)
			.sort()
			.map((key) => part(readKey(key).name, discountsByName[key].amount)),
		row(t("documents.ledger.refunds"), negate(takings.refunds)),
		row(t("documents.ledger.net"), takings.net, { total: true }),
	];
}

function profitLedger(summary, { methods = {} }, { money, percent }) {
	const { row, rowIfAny, part } = rowsIn(money);
	return [
		row(t("documents.ledger.net"), summary.sales),
		rowIfAny(t("documents.ledger.depositsKept"), summary.depositsKept),
		row(t("ui.ledger.stockUsed"), negate(summary.cogs), { hint: t("documents.summary.cogs") }),
		part(t("common.waste"), summary.waste),
		row(t("common.expenses"), negate(summary.expenses)),
		...Object.entries(EXPENSE_CATEGORIES).map(([category, name]) =>
			part(name, summary.expensesByCategory[category]),
		),
		rowIfAny(t("ui.ledger.fees"), negate(summary.fees)),
		...Object.entries(methods).map(([key, { fees }]) => part(methodName(methodOfKey(key)), fees)),
		rowIfAny(t("ui.ledger.writtenOff"), negate(summary.writtenOff)),
		row(t("common.estimatedProfit"), summary.profit, {
			total: true,
			hint:
				summary.uncostedPercent > 0 &&
				t("ui.ledger.uncosted", { percent: percent(summary.uncostedPercent) }),
		}),
		rowIfAny(t("ui.ledger.stockBought"), summary.cashOut, {
			hint: t("documents.summary.boughtHint"),
		}),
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
		rowIfAny(t("documents.summary.imported"), negate(summary.imported), {
			hint: t("documents.summary.importedHint"),
		}),
	];
	const taxes = taxByRate(totals);
	const taken = row(t("documents.ledger.taken"), takings.received, { total: true });
	return {
		title: t("documents.summary.title", { from, to }),
		sections: [
			[
				{ text: business.name, large: true },
				business.taxNumber,
				from === to
					? t("documents.summary.ofDay", { day: fullDay(from) })
					: t("documents.summary.ofPeriod", { from: fullDay(from), to: fullDay(to) }),
				t("documents.summary.scope", {
					location: location?.name ?? t("common.allLocations"),
					currency: business.currency,
				}),
			],
			headed(
				taxes.length > 0 ? t("documents.heading.salesWithoutTax") : t("documents.heading.sales"),
				salesLedger(takings, figures, format.money),
			),
			headed(t("documents.heading.profit"), profitLedger(summary, figures, format)),
			headed(t("documents.heading.tax"), taxLedger(taxes, format)),
			headed(t("documents.heading.tips"), tipLedger(tipsIn(records, totals), format)),
			headed(t("documents.heading.takings"), [
				...methodLedger(takings, format),
				{ ...taken, hint: t("documents.summary.takenHint") },
			]),
			headed(
				t("documents.heading.salesToTakings"),
				steps.some(Boolean) ? [row(t("documents.ledger.net"), summary.sales), ...steps, taken] : [],
			),
			[t("documents.asOf", { moment: fullMoment(at, business) }), caveat],
		],
	};
}
