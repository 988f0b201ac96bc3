/** The Orders export: a row for each line. What belongs to a whole order is on its first row only. */
import { wallClock } from "../../base/days.js";
import { add, subtract, sum } from "../../base/decimal.js";
import { choiceText } from "../../catalogue/choices.js";
import { paymentsInForce } from "../../sales/balance.js";
import { entriesInForce, ORDER_STATUSES, orderDiscountOn } from "../../sales/orders.js";
import { methodNames, paymentsOf, returnedBy, sumOf } from "../../sales/payments.js";
import { partsRefundedOf } from "../../sales/refunds.js";
import { salesOf, taxKey, taxLabel } from "../../sales/tax.js";

const listed = (values) => values.filter(Boolean).join("; ");

function wholeOrderCells(order, isFirstRow) {
	const payments = paymentsInForce(order);
	const returned = entriesInForce(order, "refund").flatMap(returnedBy);
	const cell = (amount) => (isFirstRow ? amount : null);
	return {
		tip: cell(sumOf(payments, "tip")),
		rounding: cell(subtract(sumOf(payments, "rounding"), sumOf(returned, "rounding"))),
		fee: cell(sumOf(payments, "fee")),
	};
}

function refundCells(order, index) {
	const refunds = entriesInForce(order, "refund").filter(({ lines }) =>
		lines.some((pick) => pick.index === index),
	);
	return {
		"refund date": listed(refunds.map(({ day }) => day)),
		"refund method": listed(
			refunds.map((refund) => methodNames(returnedBy(refund)) || "Debt cleared"),
		),
	};
}

export function* orderRows(order, { records, nameOf }) {
	// The day was fixed by the zone of its time, so the clock must be that zone's too.
	const timeZone = order.timeZone ?? records.business.timeZone;
	const clock = wallClock(order.soldAt, { timeZone });
	const payments = paymentsOf(order);
	for (const [index, line] of order.lines.entries()) {
		const givenBack = order.voided ? [line] : partsRefundedOf(order, index);
		const net = subtract(line.paid, sumOf(givenBack, "paid"));
		const sales = subtract(salesOf(line), sum(givenBack.map(salesOf)));
		const discounts = [line.namedDiscount, order.namedDiscount].filter(Boolean);
		yield {
			date: order.day,
			time: clock.time,
			order: order.number,
			product: line.name,
			variant: line.variantName,
			options: choiceText({ options: line.options }),
			qty: line.qty,
			"unit price": line.unitPrice,
			discount: add(line.discount, orderDiscountOn(line)),
			paid: line.paid,
			"given back": sumOf(givenBack, "paid"),
			net,
			currency: order.currency,
			method: methodNames(payments),
			status: order.voided ? "Voided" : ORDER_STATUSES[order.status].name,
			location: nameOf("location", order.locationId),
			"sold by": nameOf("member", order.staffId),
			customer: order.customer,
			note: order.note,
			"sold at": `${clock.date} ${clock.time} ${timeZone}`,
			...refundCells(order, index),
			served: { true: "Eat in", false: "Takeaway" }[order.eatIn],
			"tax rate": line.taxRate && taxLabel(taxKey(line.taxRate)),
			tax: subtract(net, sales),
			"net without tax": sales,
			...wholeOrderCells(order, index === 0),
			reference: listed(payments.map(({ reference }) => reference)),
			owed: index === 0 ? order.balance : null,
			"written off": index === 0 ? order.writtenOff : null,
			deal: line.deal?.name,
			"deal saving": line.deal?.amountOff,
			"discount name": listed(discounts.map(({ name }) => name)),
			"discount id": listed(discounts.map(({ idNumber }) => idNumber)),
			"tax exempted": line.exempted,
			weight: line.weight,
			"weight unit": line.weightUnit,
			"item note": line.note,
		};
	}
}
