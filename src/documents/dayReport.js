/** A cash-up in words, for its screen and for the day report that is shared or printed. */
import { t } from "@awning/core/language/messages.js";
import { CASH_ENTRY_KINDS } from "@awning/core/sales/cashUp.js";
import { isNegative, isZero, negate } from "@awning/core/base/decimal.js";
import { taxLedger, tipLedger } from "./besideSales.js";
import { fullDay, fullMoment, headed } from "./ledgerText.js";

function verdictOf(difference, money) {
	if (difference === null) return null;
	if (isZero(difference))
		return { label: t("documents.dayReport.balanced"), tone: "success", icon: "checkmark-circle" };
	return isNegative(difference)
		? {
				label: t("documents.dayReport.short", { amount: money(negate(difference)) }),
				tone: "error",
				icon: "arrow-down-circle",
			}
		: {
				label: t("documents.dayReport.over", { amount: money(difference) }),
				tone: "info",
				icon: "arrow-up-circle",
			};
}

function methodHint({ orders, tips, rounding, deposits, refunds }, money) {
	const unlessZero = (amount, words) => !isZero(amount) && words;
	return [
		t("common.orderCount", { count: Number(orders) }),
		unlessZero(tips, t("documents.ledger.withTips", { amount: money(tips) })),
		unlessZero(rounding, t("documents.ledger.withRounding", { amount: money(rounding) })),
		unlessZero(deposits, t("documents.ledger.withDeposits", { amount: money(deposits) })),
		unlessZero(refunds, t("documents.ledger.lessRefunds", { amount: money(refunds) })),
	]
		.filter(Boolean)
		.join(", ");
}

export const methodLedger = ({ methods }, { money }) =>
	methods.map((method) => ({
		label: method.name,
		value: money(method.net),
		hint: methodHint(method, money),
	}));

/** The rows that lead from net sales to the money that was taken. */
export function stepsToMoneyTaken(takings, { money }) {
	const rowIfAny = (label, amount) => !isZero(amount) && { label, value: money(amount) };
	return [
		rowIfAny(t("common.tax"), takings.tax),
		rowIfAny(t("common.tips"), takings.tips),
		rowIfAny(t("common.cashRounding"), takings.rounding),
		rowIfAny(t("documents.ledger.depositsHeld"), takings.deposits),
		rowIfAny(t("documents.ledger.depositsKept"), takings.depositsKept),
		rowIfAny(t("ui.order.overpaid"), takings.overpaid),
		rowIfAny(
			isNegative(takings.owed)
				? t("documents.ledger.debtsSettled")
				: t("documents.ledger.stillOwed"),
			negate(takings.owed),
		),
		rowIfAny(
			isNegative(takings.writtenOff)
				? t("documents.ledger.noLongerWrittenOff")
				: t("ui.order.writtenOff"),
			negate(takings.writtenOff),
		),
	].filter(Boolean);
}

/** Ledger rows for the cash `box`, `methods`, `sales`, `tax` and `tips`, and the count's `verdict`. */
export function dayReportOf({ box, takings, rates, tips }, { money }) {
	const row = (label, amount, rest) => ({ label, value: money(amount), ...rest });
	const rowIfAny = (label, amount) => !isZero(amount) && row(label, amount);
	const beside = stepsToMoneyTaken(takings, { money });
	return {
		verdict: verdictOf(box.difference, money),
		box: [
			row(t("day.open.float"), box.float),
			row(t("documents.dayReport.cashSales"), box.sales),
			rowIfAny(t("documents.dayReport.cashTips"), takings.cash.tips),
			rowIfAny(t("common.cashRounding"), takings.cash.rounding),
			rowIfAny(t("documents.dayReport.cashDeposits"), takings.cash.deposits),
			row(t("documents.dayReport.cashRefunds"), negate(box.refunds)),
			row(t("documents.dayReport.paidIn"), box.paidIn),
			row(t("documents.dayReport.paidOut"), negate(box.paidOut)),
		].filter(Boolean),
		methods: methodLedger(takings, { money }),
		tax: taxLedger(rates, { money }),
		tips: tipLedger(tips, { money }),
		sales: [
			row(t("documents.ledger.gross"), takings.gross, {
				hint: t("common.orderCount", { count: Number(takings.orders) }),
			}),
			row(t("documents.ledger.discounts"), negate(takings.discounts), {
				tone: isZero(takings.discounts) ? "text" : "success",
			}),
			row(t("documents.ledger.refunds"), negate(takings.refunds)),
			row(t("documents.ledger.net"), takings.net, { total: true }),
			...beside,
			beside.length > 0 && row(t("documents.ledger.taken"), takings.received, { total: true }),
			!isZero(takings.voids) &&
				row(t("ui.order.voided"), takings.voided, {
					hint: t("documents.ledger.voidedHint", { count: Number(takings.voids) }),
					tone: "secondary",
				}),
		].filter(Boolean),
	};
}

export function dayReportDocument(cashUp, { business, location, day, at, caveat, format }) {
	const { box, methods, sales, tax, tips, verdict } = dayReportOf(cashUp, format);
	const { moved = "0" } = cashUp.entries.find(({ kind }) => kind === "count") ?? {};
	const entries = cashUp.entries.filter(({ replaced }) => !replaced).reverse();
	const sections = [
		[
			{ text: `${business.name}, ${location.name}`, bold: true },
			t("documents.dayReport.heading", { day: fullDay(day) }),
		],
		headed(t("documents.heading.sales"), sales),
		headed(t("documents.heading.byMethod"), methods),
		headed(t("documents.heading.tax"), tax),
		headed(t("documents.heading.tips"), tips),
		headed(t("documents.heading.cashBox"), [
			...box,
			{
				label: t("documents.dayReport.expected"),
				value: format.money(cashUp.box.expected),
				total: true,
			},
			{
				label: t("documents.dayReport.counted"),
				value: verdict ? format.money(cashUp.box.counted) : t("documents.dayReport.notYet"),
			},
			verdict?.label,
			!isZero(moved) && { label: t("documents.dayReport.sinceCount"), value: format.money(moved) },
		]),
		headed(
			t("documents.heading.entries"),
			entries.map((entry) => ({
				label: `${format.time(entry.at)} ${CASH_ENTRY_KINDS[entry.kind].name}`,
				value: format.money(entry.amount),
				hint: entry.note,
			})),
		),
		[t("documents.asOf", { moment: fullMoment(at, business) }), caveat],
	];
	return { title: t("documents.dayReport.title", { day }), sections };
}
