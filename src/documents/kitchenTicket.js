/** What the kitchen needs of an order. It has no prices, and no ID that a discount asked for. */
import { choiceText } from "@awning/core/catalogue/choices.js";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { unrefundedQty } from "@awning/core/sales/orders.js";
import { dotted } from "../../utils/format.js";
import { centred } from "./ledgerText.js";

const SERVED = translated({
	true: phrase("documents.ticket.eatIn"),
	false: phrase("documents.ticket.takeaway"),
});

// Where the queue is off every line counts as handed over, though a kitchen may work from paper.
const isReadyMade = (line, records) =>
	line.handedOver && records.get("product", line.productId)?.skipsQueue;

export const needsTicket = (order, records) =>
	order.day === order.rungDay && order.lines.some((line) => !isReadyMade(line, records));

function lineRows(line, { records, format }) {
	const under = (text, look) => text && { text, indented: true, ...look };
	return [
		{ text: `${unrefundedQty(line)} × ${line.name}`, bold: true },
		under(choiceText(line, format.number)),
		under(line.note && t("documents.note", { note: line.note }), { bold: true }),
		under(dotted([line.deal?.name, line.namedDiscount?.name])),
		under(isReadyMade(line, records) && t("documents.ticket.handedOver")),
	];
}

export function kitchenTicket(order, { records, format }) {
	const lines = order.lines.filter((line) => unrefundedQty(line) > 0);
	const isCancelled = order.voided || lines.length === 0;
	return {
		title: t("documents.ticket.title", { number: order.number }),
		sections: [
			[
				centred(order.number, { large: true }),
				centred(order.customer, { large: true }),
				centred(dotted([SERVED[order.eatIn], format.time(order.soldAt)]), { bold: true }),
			],
			isCancelled
				? [centred(t("documents.ticket.cancelled"), { bold: true })]
				: lines.flatMap((line) => lineRows(line, { records, format })),
			[
				order.note && { text: t("documents.note", { note: order.note }), bold: true },
				order.namedDiscount?.name,
			],
		],
	};
}
