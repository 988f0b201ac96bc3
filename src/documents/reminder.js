/** What a customer is sent about a debt or a pre-order. */
import { isPositive } from "@awning/core/base/decimal.js";
import { choiceText } from "@awning/core/catalogue/choices.js";
import { t } from "@awning/core/language/messages.js";
import { depositOn, leftToPay } from "@awning/core/sales/preOrders.js";
import { fullDay, fullMoment, ledgerText } from "./ledgerText.js";
import { listLines } from "./receipt.js";

export function reminderText({ customer, currency, orders, owed }, { business, format }) {
	const money = (amount) => format.money(amount, currency);
	return ledgerText([
		[t("documents.reminder.greeting", { customer, business: business.name })],
		orders
			.filter(({ balance }) => isPositive(balance))
			.map(({ day, balance, lines }) => ({
				label: fullDay(day),
				value: money(balance),
				hint: listLines(lines),
			})),
		[{ label: t("documents.reminder.leftToPay"), value: money(owed) }],
		[t("documents.thanks")],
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
			t("documents.preOrder.heading", { customer: preOrder.customer }),
			{ label: t("documents.preOrder.pickup"), value: fullMoment(preOrder.pickupAt, business) },
		],
		[...preOrder.agreed.lines.flatMap(agreedRows), preOrder.note],
		[
			{ label: t("common.total"), value: money(preOrder.total) },
			isPositive(deposit) && { label: t("documents.preOrder.deposit"), value: money(deposit) },
			{ label: t("documents.reminder.leftToPay"), value: money(leftToPay(preOrder)) },
		],
		[t("documents.thanks")],
	]);
}
