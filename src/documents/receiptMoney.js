/** An order's tax and payments in words. `money` prints an amount of its currency. */
import {
	isNegative,
	isPositive,
	isZero,
	negate,
	subtract,
	sum,
} from "@awning/core/base/decimal.js";
import { debtOn } from "@awning/core/sales/balance.js";
import { entriesInForce, subtotalOf } from "@awning/core/sales/orders.js";
import {
	isAtSale,
	methodName,
	moneyOf,
	paymentsOf,
	returnedBy,
	sumOf,
} from "@awning/core/sales/payments.js";
import { partsRefundedOf } from "@awning/core/sales/refunds.js";
import { taxesOf } from "@awning/core/sales/tax.js";

/** A method within a sentence: "cash", but "GCash". */
const methodInWords = (method) => method.name || methodName(method).toLowerCase();

/** "cash and Card" */
export const methodsInWords = (payments) => [...new Set(payments.map(methodInWords))].join(" and ");

/** "$10.00 by cash and $14.50 by Card" */
export const moneyByMethod = (payments, money) =>
	payments
		.map((payment) => `${money(moneyOf(payment))} by ${methodInWords(payment)}`)
		.join(" and ");

/** A row for each of `taxesOf` that was charged, which an exempt or zero rate is not. */
export const taxRows = (taxes, money) =>
	taxes
		.filter(({ isCharged }) => isCharged)
		.map(({ label, included, tax }) => ({
			label: included ? `Includes ${label}` : label,
			value: money(tax),
		}));

const rowUnlessZero = (money) => (label, amount, tone) =>
	!isZero(amount) && { label, value: money(amount), tone };

/** The `label` and `hint` of a line's or an order's discount. A saved one has a name, and may have an ID. */
export const discountWords = ({ namedDiscount }, plainLabel) => ({
	label: namedDiscount?.name || plainLabel,
	hint: namedDiscount?.idNumber && `ID ${namedDiscount.idNumber}`,
});

export function totalRows(order, money) {
	const row = rowUnlessZero(money);
	const taxes = taxesOf(order.lines);
	const payments = paymentsOf(order);
	const { label, hint } = discountWords(order, "Order discount");
	const discount = row(label, negate(order.orderDiscount), "success");
	const adjustments = [
		discount && { ...discount, hint },
		...taxRows(
			taxes.filter(({ included }) => !included),
			money,
		),
	].filter(Boolean);
	return [
		adjustments.length > 0 && { label: "Subtotal", value: money(subtotalOf(order)) },
		...adjustments,
		{ label: "Total", value: money(order.total), total: true },
		...taxRows(
			taxes.filter(({ included }) => included),
			money,
		),
		...taxes
			.filter(({ isCharged }) => !isCharged)
			.map(({ exempt, label, sales }) =>
				row(exempt ? "Includes tax-exempt sales" : `Includes sales at ${label}`, sales),
			),
		row("Tip", sumOf(payments, "tip")),
		row("Cash rounding", sumOf(payments, "rounding")),
	].filter(Boolean);
}

function paymentLabel(payment) {
	const method = methodInWords(payment);
	if (payment.deposit) return `Deposit by ${method}`;
	return isNegative(payment.amount) ? `Returned by ${method}` : `Paid by ${method}`;
}

const taxRefunded = (order) =>
	sumOf(
		order.lines.flatMap((_, index) => partsRefundedOf(order, index)),
		"tax",
	);

export function paymentRows(order, money) {
	const row = rowUnlessZero(money);
	const payments = paymentsOf(order);
	const withChange = payments.findLast((payment) => payment.kind === "cash" && isAtSale(payment));
	const returned = entriesInForce(order, "refund").flatMap(returnedBy);
	const cleared = subtract(order.refunded, sumOf(returned, "amount"));
	const moneyIn = sum(payments.map(moneyOf));
	const moneyOut = sum(returned.map(moneyOf));
	return [
		...payments.map((payment) => ({
			label: paymentLabel(payment),
			value: money(sum([moneyOf(payment), payment === withChange ? order.change : 0])),
			hint: payment.reference && `Reference ${payment.reference}`,
		})),
		row("Change", order.change),
		isPositive(cleared) && row("Taken off what is owed", negate(cleared), "error"),
		row("Refunded", negate(moneyOut), "error"),
		row("Includes tax", negate(taxRefunded(order))),
		!isZero(moneyOut) && { label: "Paid after refunds", value: money(subtract(moneyIn, moneyOut)) },
		row("Unpaid", debtOn(order), "error"),
		isNegative(order.balance) && row("Overpaid", negate(order.balance), "info"),
	].filter(Boolean);
}
