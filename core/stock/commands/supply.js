/** Stock that is bought or made, and undoing either. Unit costs follow, in `costRework.js`. */
import { z } from "zod";
import { negate, sum } from "../../base/decimal.js";
import { fault } from "../../base/faults.js";
import * as field from "../../base/fields.js";
import { convertLines, oneQuantity } from "../../catalogue/enteredUnits.js";
import { phrase } from "../../language/messages.js";
import { negateLines, postEntry } from "../ledger.js";
import { roundMoney } from "../../base/money.js";
import { hasFeature } from "../../team/plans.js";
import { planProduction } from "../production.js";
import { sumFigures } from "../../records/tally.js";
import { Refusal } from "../../base/refusal.js";
import { ITEM_KINDS, undoIdOf } from "../stock.js";
import { backdatedTo, requireWithinHistory, whenRecorded } from "./backdating.js";
import { itemLine, itemLines } from "./heldLines.js";
import { hereAndReplaced, replaces, refuseIfUndone } from "./replacing.js";

/** What each kind of record does: its stock movements by type, and its part in the day's total. */
const EFFECTS = {
	purchase: ({ lines, total }) => ({
		movements: { purchase: sumFigures(lines.map(({ itemId, qty }) => ({ [itemId]: qty }))) },
		figures: { purchases: total },
	}),
	production: ({ itemId, qtyMade, materials, deducted, waste }) => ({
		movements: {
			production: { [itemId]: qtyMade },
			consumption: deducted ? negateLines(materials) : {},
		},
		figures: { waste },
	}),
};

const IN_BRIEF = {
	purchase: ({ lines, supplier }, draft) => ({
		total: negate(sum(lines.map((line) => line.total))),
		lines: itemLines(draft, lines),
		note: supplier,
	}),
	production: ({ itemId, qtyMade }, draft) => ({
		lines: [itemLine(draft, { itemId, qty: qtyMade })],
	}),
};

/** Adds a purchase or a production run to its day's total, or takes it away when `sign` is -1. */
export const tallySupply = (draft, kind, record, sign = 1) =>
	draft.tally("dayTotal", record, EFFECTS[kind](record).figures, sign);

/** Posts a record's effects, or reverses them when `sign` is -1, dated as the record is. */
function post(draft, kind, record, { id, member }, sign = 1) {
	const { movements } = EFFECTS[kind](record);
	tallySupply(draft, kind, record, sign);
	for (const [type, lines] of Object.entries(movements)) {
		postEntry(draft, {
			id: `${id}:${type}`,
			type,
			reason: sign < 0 ? "reversal" : null,
			refId: record.id,
			locationId: record.locationId,
			memberId: member.id,
			at: record.at,
			day: record.day,
			lines: sign < 0 ? negateLines(lines) : lines,
		});
	}
}

/** Stores a purchase or a production run, and posts its effects. */
function record(draft, kind, details, { at, day }, context) {
	const { id, member } = context;
	const made = { id, ...details, memberId: member.id, at, day, undone: false, replacedById: null };
	draft.put(kind, made);
	post(draft, kind, made, context);
}

function undo(draft, kind, mistake, context) {
	draft.put(kind, { ...mistake, undone: true });
	post(draft, kind, mistake, context, -1);
}

/** Undoes the record that is being edited, if there is one, and returns it. */
function replace(draft, kind, id, context) {
	if (!id) return null;
	const mistake = draft.need(kind, id);
	refuseIfUndone(mistake.undone);
	undo(
		draft,
		kind,
		{ ...mistake, replacedById: context.id },
		{ ...context, id: undoIdOf(context.id) },
	);
	return mistake;
}

const undoing = (kind, definition) => ({
	right: "inventory",
	...definition,
	schema: z.object({ id: field.id }),
	locations: ({ id }, draft) => [draft.need(kind, id).locationId],
	held: ({ id }, draft) => IN_BRIEF[kind](draft.need(kind, id), draft),
	apply(draft, { id }, context) {
		const mistake = draft.need(kind, id);
		if (!mistake.undone) undo(draft, kind, mistake, context);
	},
});

const purchase = {
	label: phrase("common.purchase"),
	right: "inventory",
	feature: "purchases",
	schema: z.object({
		locationId: field.id,
		supplier: field.shortText.default(""),
		lines: field.someOf(
			z.object({ itemId: field.id, qty: field.positiveQuantity, total: field.amount }),
			fault("supply.purchase.needsLine"),
		),
		backdatedTo,
		replaces,
	}),
	quantities: ({ lines }, convert) => ({ lines: convertLines(lines, convert) }),
	locations: hereAndReplaced("purchase"),
	held: IN_BRIEF.purchase,
	checkNew: requireWithinHistory,
	apply(draft, payload, context) {
		const { locationId, supplier } = payload;
		const old = replace(draft, "purchase", payload.replaces, context);
		const when = whenRecorded(payload, old, context);
		for (const { itemId } of payload.lines) draft.need("item", itemId);
		const lines = payload.lines.map((line) => ({
			...line,
			total: roundMoney(line.total, context.business.currency),
		}));
		const total = sum(lines.map((line) => line.total));
		record(draft, "purchase", { locationId, supplier, lines, total }, when, context);
	},
};

const produce = {
	label: phrase("common.production"),
	right: "inventory",
	schema: z.object({
		locationId: field.id,
		itemId: field.id,
		batches: field.positiveQuantity,
		qtyMade: field.quantity,
		backdatedTo,
		replaces,
	}),
	quantities: oneQuantity("qtyMade"),
	locations: hereAndReplaced("production"),
	held: IN_BRIEF.production,
	checkNew: requireWithinHistory,
	apply(draft, payload, context) {
		const { locationId, itemId, batches, qtyMade } = payload;
		const run = { locationId, itemId, batches, qtyMade };
		if (!ITEM_KINDS[draft.need("item", run.itemId).kind].isMade) {
			throw new Refusal("invalid", phrase("supply.run.chooseMadeItem"), { field: "itemId" });
		}
		const old = replace(draft, "production", payload.replaces, context);
		const when = whenRecorded(payload, old, context);
		const plan = planProduction(draft, run, { at: when.at, enteredAt: context.at, old });
		if (plan.expectedQty === "0") {
			throw new Refusal("invalid", phrase("base.mustBePositive"), { field: "qtyMade" });
		}
		const deducted = old?.deducted ?? hasFeature(context.business, "productionDeducts");
		record(draft, "production", { ...run, ...plan, deducted }, when, context);
	},
};

export default {
	"purchase.record": purchase,
	"purchase.undo": undoing("purchase", {
		label: phrase("supply.command.undoPurchase"),
		feature: "purchases",
	}),
	"production.record": produce,
	"production.undo": undoing("production", { label: phrase("supply.command.undoProduction") }),
};
