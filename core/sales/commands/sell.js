/** Ringing up a sale. It carries its names, prices and totals, so a changed menu can't alter it. */
import { phrase } from "../../language/messages.js";
import { whyNotBackdated } from "../checkout.js";
import { businessDay, hourOfDay } from "../../base/days.js";
import { subtract, sum } from "../../base/decimal.js";
import * as field from "../../base/fields.js";
import { postEntry } from "../../stock/ledger.js";
import { roundMoney } from "../../base/money.js";
import { tallyOrderHistory } from "../orderTotals.js";
import { Refusal } from "../../base/refusal.js";
import { whyTooFarBack } from "../../team/plans.js";
import { can } from "../../team/rights.js";
import { costOfUse, stockUsedBy, unitCosts } from "../../catalogue/costing.js";
import { withRecipesAt } from "../../catalogue/recipeHistory.js";
import { standingOf } from "../balance.js";
import { updateEarlierCounts } from "../cashSinceCount.js";
import { auditDiscounts } from "../orderAudit.js";
import { chargeFor, totalsAddUp, totalsOf } from "../charged.js";
import { saleSchema as schema } from "../saleSchema.js";
import { namesAnother } from "../seller.js";
import { tenderOf, whyUnsettled } from "../settlement.js";
import { rateCharged } from "../tax.js";

export const SELL_COMMAND = "order.sell";

function whenSold({ backdatedTo }, { at, createdAt, member }) {
	const isBackdated = backdatedTo !== null;
	const reason = isBackdated && whyNotBackdated(backdatedTo, createdAt);
	if (reason) throw new Refusal("invalid", reason, { field: "backdatedTo" });
	if (isBackdated && !can(member, "backdate")) {
		throw new Refusal("forbidden", phrase("sales.mayNotBackdate", { name: member.name }));
	}
	return Math.min(backdatedTo ?? at, at);
}

function settlePayment(sale, total) {
	field.parse(field.amount, total);
	const reason = whyUnsettled(sale, total);
	if (reason) throw new Refusal("invalid", reason, { field: "payments" });
	const tender = tenderOf(sale, total);
	if (tender.change === null) {
		throw new Refusal("invalid", phrase("sales.cashShort"), {
			field: "tendered",
		});
	}
	return { ...tender, payments: sale.payments };
}

/** What an order keeps of a saved discount, or null for one that was typed in. */
function namedDiscountOf({ discount }) {
	const { type: _type, value: _value, ...named } = discount ?? {};
	return Object.keys(named).length > 0 ? named : null;
}

/** On a shared phone a sale is its seller's, and `rungById` is who was signed in. */
const soldBy = (draft, sale, member) =>
	namesAnother(draft, sale, member)
		? { staffId: sale.sellerId, rungById: member.id }
		: { staffId: member.id, rungById: null };

const isHandedOver = (sale) => sale.handedOver || sale.lines.every((line) => line.handedOver);

export function requireSoundTotals(sale) {
	if (totalsAddUp(sale)) return;
	const { charged, currency } = sale;
	const reason = phrase("sales.totalsDiffer", {
		charged: charged.total,
		currency,
		priced: chargeFor(sale).total,
	});
	throw new Refusal("invalid", reason, { field: "charged" });
}

/** The order's lines: each with what was charged, the stock that it `uses`, and its cost when sold. */
function orderLines(records, sale, totals, soldAt) {
	const costOf = unitCosts(records, soldAt);
	return sale.lines.map((line, index) => {
		const use = stockUsedBy(records, line);
		const namedDiscount = namedDiscountOf(line);
		return {
			...line,
			...totals.lines[index],
			...(line.taxRate && { taxRate: rateCharged(line, sale) }),
			...(namedDiscount && { namedDiscount }),
			unitPrice: roundMoney(line.unitPrice, sale.currency),
			...costOfUse(use, costOf),
			uses: use.uses,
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

export function applySale(draft, sale, context) {
	const { id, member, business } = context;
	const soldAt = whenSold(sale, context);
	const day = businessDay(soldAt, business);
	requireSoundTotals(sale);
	const totals = totalsOf(sale);
	const lines = orderLines(withRecipesAt(draft, soldAt, context.at), sale, totals, soldAt);
	const order = {
		id,
		number: sale.number,
		locationId: sale.locationId,
		...soldBy(draft, sale, member),
		currency: sale.currency,
		lines,
		orderDiscount: totals.orderDiscount,
		namedDiscount: namedDiscountOf(sale),
		eatIn: sale.eatIn,
		total: totals.total,
		estCost: sum(lines.map((line) => line.cost)),
		...settlePayment(sale, totals.total),
		methodAt: null,
		preOrderId: sale.preOrderId ?? null,
		proofPhotoId: sale.proofPhotoId,
		customer: sale.customer,
		note: sale.note,
		// Nobody is still waiting for what was sold on an earlier day.
		status: day < context.day || isHandedOver(sale) ? "claimed" : "queued",
		statusAt: context.at,
		soldAt,
		day,
		hour: hourOfDay(soldAt, business),
		timeZone: business.timeZone,
		createdAt: context.at,
		rungDay: context.day,
		backdated: sale.backdatedTo !== null,
		voided: false,
		voidSeenAt: null,
		refunded: "0",
		log: [],
	};
	draft.put("order", { ...order, ...standingOf(order) });
	tallyOrderHistory(draft, order);
	updateEarlierCounts(draft, order);
	auditDiscounts(draft, order, context);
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

function checkNew(draft, { backdatedTo }, { business, day }) {
	const reason = backdatedTo !== null && whyTooFarBack(backdatedTo, business, day);
	if (reason) throw new Refusal("invalid", reason, { field: "backdatedTo" });
}

export default {
	[SELL_COMMAND]: {
		label: phrase("sales.command.sale"),
		right: "sales",
		backdatingRight: "backdate",
		takesNumber: true,
		schema,
		checkNew,
		apply: applySale,
	},
};
