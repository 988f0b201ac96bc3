/** An order's receipt in words, for its ticket on screen and for the text that a customer gets. */
import { isZero, negate } from "@awning/core/base/decimal.js";
import { grossOf } from "@awning/core/sales/orders.js";
import { fullMoment, ledgerText } from "./ledgerText.js";
import { paymentRows, totalRows } from "./receiptMoney.js";

export const lineName = ({ name, variantName }) =>
	variantName ? `${name} (${variantName})` : name;

/** "2 × Tea, 1 × Bun" */
export const listLines = (lines) =>
	lines.map((line) => `${line.qty} × ${lineName(line)}`).join(", ");

/** The same for `{ index, qty }` picked from lines. A pick that names no line is left out. */
export const listPicks = (lines, picks) =>
	listLines(picks.flatMap(({ index, qty }) => (lines[index] ? { ...lines[index], qty } : [])));

/** The `lines`, `totals` and `payment` of a receipt, each a list of ledger rows. */
export function receiptOf(order, format) {
	const money = (amount) => format.money(amount, order.currency);
	const takenOff = (label, amount, tone) =>
		!isZero(amount) && { label, value: money(negate(amount)), tone };
	return {
		lines: order.lines.map((line) => ({
			label: listLines([line]),
			value: money(grossOf(line)),
			options: line.options.map(({ name }) => name).join(", "),
			discount: takenOff("Discount", line.discount, "success"),
			refunded: line.refundedQty > 0 && `${line.refundedQty} refunded`,
		})),
		totals: totalRows(order, money),
		payment: paymentRows(order, money),
	};
}

/** Text goes by any messenger or SMS, on a weak signal too, and a screen reader can read it. */
export function receiptText(order, { business, location, format }) {
	const { lines, totals, payment } = receiptOf(order, format);
	const indented = (words) => words && `   ${words}`;
	return ledgerText([
		[business.name, location?.name],
		[
			`Order ${order.number}${order.voided ? " (VOIDED)" : ""}`,
			fullMoment(order.soldAt, business),
			order.customer && `For ${order.customer}`,
		],
		lines.flatMap((line) => [
			line,
			indented(line.options),
			line.discount && { ...line.discount, label: indented(line.discount.label) },
			indented(line.refunded),
		]),
		[...totals, ...payment],
		[!order.voided && "Thank you!"],
	]);
}
