/** Ringing up a sale. It carries its names, prices and totals, so a changed menu can't alter it. */
import { z } from "zod";
import { whyNotBackdated } from "../checkout.js";
import { businessDay, HOUR, hourOfDay } from "../../base/days.js";
import { subtract, sum } from "../../base/decimal.js";
import * as field from "../../base/fields.js";
import { postEntry } from "../../stock/ledger.js";
import { LIMITS } from "../../base/limits.js";
import { roundMoney } from "../../base/money.js";
import { tallyOrder } from "../orderTotals.js";
import { changeFrom, PAY_METHODS } from "../pricing.js";
import { Refusal } from "../../base/refusal.js";
import { can } from "../../team/rights.js";
import { stockUsedBy, unitCosts, valueOf } from "../../catalogue/costing.js";
import { chargedSchema, chargeFor, totalsAddUp, totalsOf } from "../charged.js";

export const SELL_COMMAND = "order.sell";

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
	charged: chargedSchema.nullable().default(null),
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
	// A sale dated well before its phone's last sync means that the clock was turned back.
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

function requireSoundTotals(sale) {
	if (totalsAddUp(sale)) return;
	const { charged, currency } = sale;
	const message = `This sale's totals don't add up. It says that ${charged.total} ${currency} was charged, and its prices come to ${chargeFor(sale).total} ${currency}.`;
	throw new Refusal("invalid", message, { field: "charged" });
}

/** The order's lines: each with what was charged, the stock that it `uses`, and its cost when sold. */
function orderLines(draft, sale, totals, soldAt) {
	const costOf = unitCosts(draft, soldAt);
	return sale.lines.map((line, index) => {
		const { uses, costed } = stockUsedBy(draft, line);
		return {
			...line,
			...totals.lines[index],
			unitPrice: roundMoney(line.unitPrice, sale.currency),
			cost: valueOf(uses, costOf),
			costed,
			uses,
			refundedQty: 0,
		};
	});
}

/** The sale's stock movements, as `{ [itemId]: qtyDelta }`. */
function stockTakenBy(lines) {
	const taken = {};
	for (const { uses } of lines) {
		for (const itemId in uses) taken[itemId] = subtract(taken[itemId] ?? 0, uses[itemId]);
	}
	return taken;
}

function apply(draft, sale, context) {
	const { id, member, business } = context;
	const soldAt = whenSold(sale, context);
	const day = businessDay(soldAt, business);
	requireSoundTotals(sale);
	const totals = totalsOf(sale);
	const lines = orderLines(draft, sale, totals, soldAt);
	const { tendered, change } = settlePayment(sale, totals.total);
	const order = {
		id,
		number: sale.number,
		locationId: sale.locationId,
		staffId: member.id,
		currency: sale.currency,
		lines,
		orderDiscount: totals.orderDiscount,
		total: totals.total,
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
		lines: stockTakenBy(lines),
	});
}

export default { [SELL_COMMAND]: { label: "Sale", right: "sales", schema, apply } };
