/** An order's receipt in words, for its ticket on screen and for what a customer gets. */
import { isZero, negate, sum } from "@awning/core/base/decimal.js";
import { groupBy } from "@awning/core/base/groupBy.js";
import { choiceText } from "@awning/core/catalogue/choices.js";
import { t } from "@awning/core/language/messages.js";
import { orderLink } from "@awning/core/sales/nowServing.js";
import { grossOf, ownDiscountOn } from "@awning/core/sales/orders.js";
import { pageLink } from "@awning/core/team/customerPage.js";
import { centred, fullMoment } from "./ledgerText.js";
import { discountWords, paymentRows, totalRows } from "./receiptMoney.js";

export function lineName({ name, ...line }) {
	const size = choiceText({ ...line, options: [] });
	return size ? `${name} (${size})` : name;
}

/** "2 × Tea, 1 × Bun". Lines of one name, such as those that a deal split, are joined. */
export const listLines = (lines) =>
	Array.from(
		groupBy(lines, lineName),
		([name, alike]) => `${sum(alike.map(({ qty }) => qty))} × ${name}`,
	).join(", ");

/** The same for `{ index, qty }` picked from lines. A pick that names no line is left out. */
export const listPicks = (lines, picks) =>
	listLines(picks.flatMap(({ index, qty }) => (lines[index] ? { ...lines[index], qty } : [])));

/** What is under a line's name: its weight, options and note. */
const detailsOf = ({ weight, weightUnit, weightPrice, options, note }, money, format) =>
	[
		weight &&
			t("documents.receipt.weighed", {
				weight: format.number(weight),
				unit: weightUnit,
				price: money(weightPrice),
			}),
		choiceText({ options }),
		note && t("documents.note", { note }),
	].filter(Boolean);

/** What came off a line, in the order that it did. */
const reductionsOf = (line, money) =>
	[
		{ label: line.deal?.name, amount: line.deal?.amountOff },
		{ label: t("documents.receipt.lessTax", { tax: line.taxRate?.name }), amount: line.exempted },
		{ ...discountWords(line, t("documents.receipt.discount")), amount: ownDiscountOn(line) },
	]
		.filter(({ amount = "0" }) => !isZero(amount))
		.map(({ amount, ...words }) => ({ ...words, value: money(negate(amount)) }));

/** The `lines`, `totals` and `payment` of a receipt, each a list of ledger rows. */
export function receiptOf(order, format) {
	const money = (amount) => format.money(amount, order.currency);
	return {
		lines: order.lines.map((line) => ({
			label: listLines([{ ...line, weight: null }]),
			value: money(grossOf(line)),
			details: detailsOf(line, money, format),
			reductions: reductionsOf(line, money),
			refunded:
				line.refundedQty > 0 && t("documents.receipt.refundedQty", { qty: line.refundedQty }),
		})),
		totals: totalRows(order, money),
		payment: paymentRows(order, money),
	};
}

const letterhead = (business, location) => [
	centred(business.name, { large: true }),
	centred(location?.name),
	centred(business.receiptHeader),
	centred(business.taxNumber),
];

const footerOf = (business) => centred(business.receiptFooter || t("documents.thanks"));

/** Where the customer's page is on, a way to follow the order or, once that is over, to the menu. */
function pageRow(order, records, serverUrl) {
	const toOrder = orderLink(records, order, serverUrl);
	if (toOrder)
		return centred(t("customerPage.scanToFollow", { number: order.number }), { link: toOrder });
	const link = pageLink(records.get("location", order.locationId), serverUrl);
	return link && centred(t("customerPage.seeMenu"), { link });
}

export function receiptDocument(order, { records, format, serverUrl }) {
	const { business } = records;
	const { lines, totals, payment } = receiptOf(order, format);
	return {
		title: t("documents.receipt.title", { number: order.number }),
		narrow: true,
		sections: [
			letterhead(business, records.get("location", order.locationId)),
			[
				{
					text: t(order.voided ? "documents.receipt.voidedOrder" : "documents.receipt.order", {
						number: order.number,
					}),
					bold: true,
				},
				fullMoment(order.soldAt, { timeZone: order.timeZone ?? business.timeZone }),
				order.customer && t("documents.receipt.customer", { customer: order.customer }),
				order.eatIn && t("ui.order.eatIn"),
			],
			lines.flatMap(({ label, value, details, reductions, refunded }) => [
				{ label, value },
				...details.map((text) => ({ text, indented: true })),
				...reductions.map((row) => ({ ...row, indented: true })),
				refunded && { text: refunded, indented: true },
			]),
			[...totals, ...payment],
			[pageRow(order, records, serverUrl)],
			[!order.voided && footerOf(business)],
		],
	};
}

/** Shows how the header and an amount come out, and whether the paper's width is set right. */
export const testSlip = ({ records: { business }, format }) => ({
	title: t("documents.testSlip.title"),
	sections: [
		letterhead(business),
		[
			{ label: t("documents.testSlip.label"), value: format.money("1234"), total: true },
			t("documents.testSlip.advice"),
		],
		[footerOf(business)],
	],
});
