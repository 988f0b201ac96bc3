/** What a customer is sent about a debt or a pre-order. */
import { isPositive } from "@awning/core/base/decimal.js";
import { choiceText } from "@awning/core/catalogue/choices.js";
import { depositOn, leftToPay } from "@awning/core/sales/preOrders.js";
import { fullDay, fullMoment, ledgerText } from "./ledgerText.js";
import { listLines } from "./receipt.js";

export function reminderText({ customer, currency, orders, owed }, { business, format }) {
	const money = (amount) => format.money(amount, currency);
	return ledgerText([
		[`Hello ${customer}, this is a friendly reminder from ${business.name}.`],
		orders
			.filter(({ balance }) => isPositive(balance))
			.map(({ day, balance, lines }) => ({
				label: fullDay(day),
				value: money(balance),
				hint: listLines(lines),
			})),
		[{ label: "Left to pay", value: money(owed) }],
		["Thank you!"],
	]);
}

/** With its options and note, so that the customer can check them. */
const agreedRows = (line) => [
	listLines([line]),
	...[choiceText({ options: line.options }), line.note].map(
		(text) => text && { text, indented: true },
	),
];

export function confirmationText(preOrder, { business, location, format }) {
	const money = (amount) => format.money(amount, preOrder.currency);
	const deposit = depositOn(preOrder);
	return ledgerText([
		[business.name, location?.name],
		[
			`Pre-order for ${preOrder.customer}`,
			{ label: "Pickup", value: fullMoment(preOrder.pickupAt, business) },
		],
		[...preOrder.agreed.lines.flatMap(agreedRows), preOrder.note],
		[
			{ label: "Total", value: money(preOrder.total) },
			isPositive(deposit) && { label: "Deposit paid", value: money(deposit) },
			{ label: "Left to pay", value: money(leftToPay(preOrder)) },
		],
		["Thank you!"],
	]);
}
