/** Ringing up a sale. It carries the names and prices charged, so a changed menu can't stop it. */
import { z } from "zod";
import { whyNotBackdated } from "../checkout.js";
import { businessDay, HOUR, hourOfDay } from "../../base/days.js";
import { subtract, sum } from "../../base/decimal.js";
import * as field from "../../base/fields.js";
import { postEntry } from "../../stock/ledger.js";
import { LIMITS } from "../../base/limits.js";
import { roundMoney } from "../../base/money.js";
import { tallyOrder } from "../orderTotals.js";
import { changeFrom, PAY_METHODS, priceOrder } from "../pricing.js";
import { Refusal } from "../../base/refusal.js";
import { can } from "../../team/rights.js";
import { costLine } from "../saleCosting.js";

const label = field.forgivingText(LIMITS.nameLength).default("");

export const discountSchema = z
	.object({ type: z.enum(["percent", "amount"]), value: field.amount })
	.refine(({ type, value }) => type === "amount" || Number(value) <= 100, {
		message: "A discount can't be more than 100%.",
		path: ["value"],
	});

const lineSchema = z.object({
	productId: field.id,
	name: label,
	variantId: field.id.nullable().default(null),
	variantName: label,
	options: field.listOf(z.object({ id: field.id, name: label, price: field.amount })).default([]),
	qty: field.wholeNumber(1),
	unitPrice: field.amount,
	discount: discountSchema.nullable().default(null),
});

const schema = z.object({
	locationId: field.id,
	number: label,
	currency: field.currency,
	lines: field.someOf(lineSchema, "Add something to the cart first."),
	discount: discountSchema.nullable().default(null),
	payMethod: field.oneOf(PAY_METHODS),
	tendered: field.amount.nullable().default(null),
	proofPhotoId: field.id.nullable().default(null),
	customer: label,
	note: field.forgivingText(LIMITS.noteLength).default(""),
	backdatedTo: field.moment.nullable().default(null),
});

function whenSold({ backdatedTo }, { at, createdAt, member, lastSyncAt }) {
	const isBackdated = backdatedTo !== null;
	const reason = isBackdated && whyNotBackdated(backdatedTo, createdAt);
	if (reason) throw new Refusal("invalid", reason, { field: "backdatedTo" });
	// A phone that has synced since can only date a sale this early by turning its clock back.
	const isEarly = isBackdated || (lastSyncAt && at < lastSyncAt - HOUR);
	if (isEarly && !can(member, "backdate")) {
		throw new Refusal("forbidden", `${member.name} may not give a sale an earlier date.`);
	}
	return Math.min(backdatedTo ?? at, at);
}

function settlePayment({ payMethod, tendered, currency }, total) {
	field.parse(field.amount, total);
	if (payMethod !== "cash" || tendered === null) return { tendered: total, change: "0" };
	const handed = roundMoney(tendered, currency);
	const change = changeFrom(handed, total);
	if (change === null) {
		throw new Refusal("invalid", "The cash received is less than the total.", {
			field: "tendered",
		});
	}
	return { tendered: handed, change };
}

function apply(draft, sale, context) {
	const { id, member, business } = context;
	const soldAt = whenSold(sale, context);
	const day = soldAt === context.at ? context.day : businessDay(soldAt, business);
	const priced = priceOrder(sale);
	const taken = {};
	const lines = sale.lines.map((line, index) => {
		const { uses, costed, cost } = costLine(draft, line, soldAt);
		for (const itemId in uses) taken[itemId] = subtract(taken[itemId] ?? 0, uses[itemId]);
		const { productId, name, variantId, variantName, options, qty } = line;
		const { unitPrice, discount, total, paid } = priced.lines[index];
		return {
			productId,
			name,
			variantId,
			variantName,
			options,
			qty,
			unitPrice,
			discount,
			total,
			paid,
			cost,
			costed,
			uses,
			refundedQty: 0,
		};
	});
	const { tendered, change } = settlePayment(sale, priced.total);
	const order = {
		id,
		number: sale.number,
		locationId: sale.locationId,
		staffId: member.id,
		currency: sale.currency,
		lines,
		orderDiscount: priced.orderDiscount,
		total: priced.total,
		estCost: sum(lines.map((line) => line.cost)),
		payMethod: sale.payMethod,
		tendered,
		change,
		proofPhotoId: sale.proofPhotoId,
		customer: sale.customer,
		note: sale.note,
		// Nobody is still waiting for what was sold on an earlier day.
		status: day < context.day ? "claimed" : "queued",
		statusAt: context.at,
		soldAt,
		day,
		hour: hourOfDay(soldAt, business),
		createdAt: context.at,
		rungDay: context.day,
		backdated: sale.backdatedTo !== null,
		voided: false,
		refunded: "0",
		log: [],
	};
	draft.put("order", order);
	tallyOrder(draft, order);
	postEntry(draft, {
		id,
		type: "sale",
		refId: id,
		locationId: sale.locationId,
		memberId: member.id,
		at: soldAt,
		day,
		lines: taken,
	});
}

export default { "order.sell": { label: "Sale", right: "sales", schema, apply } };
