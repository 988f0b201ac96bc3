/** The Owed and Pre-orders exports: a row for each order that isn't settled, and each pre-order. */
import { wallClock } from "../../base/days.js";
import { isPositive, max, negate, subtract } from "../../base/decimal.js";
import { choiceText } from "../../catalogue/choices.js";
import { methodNames, sumOf } from "../../sales/payments.js";
import { depositOn } from "../../sales/preOrders.js";

const STATUS_NAMES = { open: "Open", started: "Started", cancelled: "Cancelled" };

function lineInWords(line) {
	const choices = choiceText(line);
	return `${line.qty} × ${line.name}${choices ? ` (${choices})` : ""}`;
}

export function* debtRows(order, { nameOf }) {
	if (order.balance === "0") return;
	yield {
		customer: order.customer,
		date: order.day,
		order: order.number,
		items: order.lines.map(lineInWords).join("; "),
		total: order.total,
		owed: max(order.balance, 0),
		overpaid: max(negate(order.balance), 0),
		currency: order.currency,
		location: nameOf("location", order.locationId),
		note: order.note,
	};
}

export function* preOrderRows(preOrder, { records, nameOf }) {
	const pickup = wallClock(preOrder.pickupAt, records.business);
	const taken = preOrder.deposits.filter(({ amount }) => isPositive(amount));
	const deposit = sumOf(taken, "amount");
	yield {
		date: preOrder.day,
		customer: preOrder.customer,
		"pickup date": pickup.date,
		"pickup time": pickup.time,
		items: preOrder.agreed.lines.map(lineInWords).join("; "),
		total: preOrder.total,
		deposit,
		"deposit method": methodNames(taken),
		"deposit returned": subtract(deposit, depositOn(preOrder)),
		"deposit kept": preOrder.status === "cancelled" ? depositOn(preOrder) : "0",
		currency: preOrder.currency,
		status: STATUS_NAMES[preOrder.status],
		"closed on": preOrder.closed?.day,
		location: nameOf("location", preOrder.locationId),
		"taken by": nameOf("member", preOrder.memberId),
		note: preOrder.note,
	};
}
