/** A cash-up in words, for its screen and for the day report that is shared. */
import { CASH_ENTRY_KINDS } from "@awning/core/sales/cashUp.js";
import { isNegative, isZero, negate } from "@awning/core/base/decimal.js";
import { plural } from "../../utils/format.js";
import { fullDay, fullMoment, ledgerText } from "./ledgerText.js";

function verdictOf(difference, money) {
	if (difference === null) return null;
	if (isZero(difference)) return { label: "Balanced", tone: "success", icon: "checkmark-circle" };
	return isNegative(difference)
		? { label: `Short by ${money(negate(difference))}`, tone: "error", icon: "arrow-down-circle" }
		: { label: `Over by ${money(difference)}`, tone: "info", icon: "arrow-up-circle" };
}

/** Ledger rows for the cash `box`, the `methods` and the `sales`, and the count's `verdict`. */
export function dayReportOf({ box, takings }, { money }) {
	const row = (label, amount, rest) => ({ label, value: money(amount), ...rest });
	return {
		verdict: verdictOf(box.difference, money),
		box: [
			row("Float", box.float),
			row("Cash sales", box.sales),
			row("Cash refunds", negate(box.refunds)),
			row("Paid in", box.paidIn),
			row("Paid out", negate(box.paidOut)),
		],
		methods: takings.methods.map(({ name, orders, refunds, net }) =>
			row(name, net, {
				hint: `${plural(orders, "order")}${isZero(refunds) ? "" : `, less ${money(refunds)} refunded`}`,
			}),
		),
		sales: [
			row("Sales before discounts", takings.gross, { hint: plural(takings.orders, "order") }),
			row("Discounts", negate(takings.discounts), {
				tone: isZero(takings.discounts) ? "text" : "success",
			}),
			row("Refunds", negate(takings.refunds)),
			row("Net sales", takings.net, { total: true }),
			!isZero(takings.voids) &&
				row("Voided", takings.voided, {
					hint: `${plural(takings.voids, "order")}, not counted above`,
					tone: "secondary",
				}),
		].filter(Boolean),
	};
}

export function dayReportText(cashUp, { business, location, day, at, caveat, format }) {
	const { box, methods, sales, verdict } = dayReportOf(cashUp, format);
	const entries = cashUp.entries.filter(({ replaced }) => !replaced).reverse();
	return ledgerText([
		[`${business.name}, ${location.name}`, `Day report for ${fullDay(day)}`],
		["SALES", ...sales],
		["BY METHOD", ...methods],
		[
			"CASH BOX",
			...box,
			{ label: "Expected cash", value: format.money(cashUp.box.expected) },
			{ label: "Counted", value: verdict ? format.money(cashUp.box.counted) : "not yet" },
			verdict?.label,
		],
		[
			entries.length > 0 && "ENTRIES",
			...entries.map((entry) => ({
				label: `${format.time(entry.at)} ${CASH_ENTRY_KINDS[entry.kind].name}`,
				value: format.money(entry.amount),
				hint: entry.note,
			})),
		],
		[`As of ${fullMoment(at, business)}`, caveat],
	]);
}
