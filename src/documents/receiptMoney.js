/** An order's tax and payments in words. `money` prints an amount of its currency. */
import {
	isNegative,
	isPositive,
	isZero,
	negate,
	subtract,
	sum,
} from "@awning/core/base/decimal.js";
import { listed, t } from "@awning/core/language/messages.js";
import { debtOn } from "@awning/core/sales/balance.js";
import { entriesInForce, subtotalOf } from "@awning/core/sales/orders.js";
import { isAtSale, moneyOf, paymentsOf, returnedBy, sumOf } from "@awning/core/sales/payments.js";
import { partsRefundedOf } from "@awning/core/sales/refunds.js";
import { taxesOf } from "@awning/core/sales/tax.js";

/** A method within a sentence: "cash", but "GCash". */
const methodInWords = ({ kind, name }) => name || t("documents.payment.method", { kind });

/** "cash and Card" */
export const methodsInWords = (payments) => listed([...new Set(payments.map(methodInWords))]);

/** The values of a message that says how something was paid. Some languages word plain cash apart. */
const howPaid = (payment) => ({
	method: methodInWords(payment),
	isCash: payment.kind === "cash" && !payment.name,
});

/** "$10.00 by cash and $14.50 by Card" */
export function moneyByMethod(payments, money) {
	const parts = payments.map((payment) => {
		const { method, isCash } = howPaid(payment);
		return t("documents.payment.amountBy", { amount: money(moneyOf(payment)), method, isCash });
	});
	return listed(parts);
}

/** A row for each of `taxesOf` that was charged, which an exempt or zero rate is not. */
export const taxRows = (taxes, money) =>
	taxes
		.filter(({ isCharged }) => isCharged)
		.map(({ label, included, tax }) => ({
			label: included ? t("documents.receipt.includesRate", { rate: label }) : label,
			value: money(tax),
		}));

const rowUnlessZero = (money) => (label, amount, tone) =>
	!isZero(amount) && { label, value: money(amount), tone };

/** The `label` and `hint` of a line's or an order's discount. A saved one has a name, and may have an ID. */
export const discountWords = ({ namedDiscount }, plainLabel) => ({
	label: namedDiscount?.name || plainLabel,
	hint: namedDiscount?.idNumber && t("documents.receipt.idNumber", { id: namedDiscount.idNumber }),
});

export function totalRows(order, money) {
	const row = rowUnlessZero(money);
	const taxes = taxesOf(order.lines);
	const payments = paymentsOf(order);
	const { label, hint } = discountWords(order, t("documents.receipt.orderDiscount"));
	const discount = row(label, negate(order.orderDiscount), "success");
	const adjustments = [
		discount && { ...discount, hint },
		...taxRows(
			taxes.filter(({ included }) => !included),
			money,
		),
	].filter(Boolean);
	return [
		adjustments.length > 0 && {
			label: t("documents.receipt.subtotal"),
			value: money(subtotalOf(order)),
		},
		...adjustments,
		{ label: t("common.total"), value: money(order.total), total: true },
		...taxRows(
			taxes.filter(({ included }) => included),
			money,
		),
		...taxes
			.filter(({ isCharged }) => !isCharged)
			.map(({ exempt, label, sales }) =>
				row(
					exempt
						? t("documents.receipt.includesExempt")
						: t("documents.receipt.includesSalesAt", { rate: label }),
					sales,
				),
			),
		row(t("documents.receipt.tip"), sumOf(payments, "tip")),
		row(t("common.cashRounding"), sumOf(payments, "rounding")),
	].filter(Boolean);
}

function paymentLabel(payment) {
	const { method, isCash } = howPaid(payment);
	if (payment.deposit) return t("documents.payment.depositBy", { method, isCash });
	return isNegative(payment.amount)
		? t("documents.payment.returnedBy", { method, isCash })
		: t("documents.payment.paidBy", { method, isCash });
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
			hint: payment.reference && t("documents.payment.reference", { reference: payment.reference }),
		})),
		row(t("documents.payment.change"), order.change),
		isPositive(cleared) && row(t("documents.payment.offDebt"), negate(cleared), "error"),
		row(t("ui.order.refunded"), negate(moneyOut), "error"),
		row(t("documents.receipt.includesTax"), negate(taxRefunded(order))),
		!isZero(moneyOut) && {
			label: t("documents.payment.afterRefunds"),
			value: money(subtract(moneyIn, moneyOut)),
		},
		row(t("ui.order.unpaid"), debtOn(order), "error"),
		isNegative(order.balance) && row(t("ui.order.overpaid"), negate(order.balance), "info"),
	].filter(Boolean);
}
