/** A cash-up in words, for its screen and for the day report that is shared or printed. */
import { CASH_ENTRY_KINDS } from "@awning/core/sales/cashUp.js";
import { isNegative, isZero, negate } from "@awning/core/base/decimal.js";
import { plural } from "../../utils/format.js";
import { taxLedger, tipLedger } from "./besideSales.js";
import { fullDay, fullMoment, headed } from "./ledgerText.js";

export const OFFLINE_CAVEAT = "This phone is offline, so other phones' sales may be missing.";

function verdictOf(difference, money) {
	if (difference === null) return null;
	if (isZero(difference)) return { label: "Balanced", tone: "success", icon: "checkmark-circle" };
	return isNegative(difference)
		? { label: `Short by ${money(negate(difference))}`, tone: "error", icon: "arrow-down-circle" }
		: { label: `Over by ${money(difference)}`, tone: "info", icon: "arrow-up-circle" };
}

function methodHint({ orders, tips, rounding, deposits, refunds }, money) {
	const unlessZero = (amount, words) => !isZero(amount) && words;
	return [
		plural(orders, "order"),
		unlessZero(tips, `with ${money(tips)} in tips`),
		unlessZero(rounding, `with ${money(rounding)} of rounding`),
		unlessZero(deposits, `with ${money(deposits)} in deposits`),
		unlessZero(refunds, `less ${money(refunds)} refunded`),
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
		rowIfAny("Tax", takings.tax),
		rowIfAny("Tips", takings.tips),
		rowIfAny("Cash rounding", takings.rounding),
		rowIfAny("Change in deposits held", takings.deposits),
		rowIfAny("Deposits kept", takings.depositsKept),
		rowIfAny("Overpaid", takings.overpaid),
		rowIfAny(
			isNegative(takings.owed) ? "Earlier debts settled" : "Still owed",
			negate(takings.owed),
		),
		rowIfAny(
			isNegative(takings.writtenOff) ? "No longer written off" : "Written off",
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
			row("Float", box.float),
			row("Cash sales", box.sales),
			rowIfAny("Cash tips", takings.cash.tips),
			rowIfAny("Cash rounding", takings.cash.rounding),
			rowIfAny("Cash deposits", takings.cash.deposits),
			row("Cash refunds", negate(box.refunds)),
			row("Paid in", box.paidIn),
			row("Paid out", negate(box.paidOut)),
		].filter(Boolean),
		methods: methodLedger(takings, { money }),
		tax: taxLedger(rates, { money }),
		tips: tipLedger(tips, { money }),
		sales: [
			row("Sales before discounts", takings.gross, { hint: plural(takings.orders, "order") }),
			row("Discounts", negate(takings.discounts), {
				tone: isZero(takings.discounts) ? "text" : "success",
			}),
			row("Refunds", negate(takings.refunds)),
			row("Net sales", takings.net, { total: true }),
			...beside,
			beside.length > 0 && row("Money taken", takings.received, { total: true }),
			!isZero(takings.voids) &&
				row("Voided", takings.voided, {
					hint: `${plural(takings.voids, "order")}, not counted above`,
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
		[{ text: `${business.name}, ${location.name}`, bold: true }, `Day report for ${fullDay(day)}`],
		headed("SALES", sales),
		headed("BY METHOD", methods),
		headed("TAX", tax),
		headed("TIPS", tips),
		headed("CASH BOX", [
			...box,
			{ label: "Expected cash", value: format.money(cashUp.box.expected), total: true },
			{ label: "Counted", value: verdict ? format.money(cashUp.box.counted) : "not yet" },
			verdict?.label,
			!isZero(moved) && { label: "Since the count", value: format.money(moved) },
		]),
		headed(
			"ENTRIES",
			entries.map((entry) => ({
				label: `${format.time(entry.at)} ${CASH_ENTRY_KINDS[entry.kind].name}`,
				value: format.money(entry.amount),
				hint: entry.note,
			})),
		),
		[`As of ${fullMoment(at, business)}`, caveat],
	];
	return { title: `Day report ${day}`, sections };
}
