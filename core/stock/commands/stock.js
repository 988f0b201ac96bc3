/** Adjusting, moving and counting stock. */
import { z } from "zod";
import { fault } from "../../base/faults.js";
import { unitCosts, valueOf } from "../../catalogue/costing.js";
import { negate } from "../../base/decimal.js";
import * as field from "../../base/fields.js";
import { oneQuantity } from "../../catalogue/enteredUnits.js";
import { phrase } from "../../language/messages.js";
import { negateLines, postEntry } from "../ledger.js";
import { Refusal } from "../../base/refusal.js";
import { ADJUST_REASONS, isUndoable, REASON_PHRASES, transferEndId, undoIdOf } from "../stock.js";
import counts from "./counts.js";
import { itemLine } from "./heldLines.js";
import { hereAndReplaced, replaces, refuseIfUndone } from "./replacing.js";

function adjustmentEntries(draft, id) {
	const entry = draft.need("stockEntry", id);
	if (!isUndoable(entry)) throw new Refusal("invalid", phrase("stock.adjust.notUndoable"));
	return [entry];
}

const transferEntries = (draft, id) =>
	["transferOut", "transferIn"].map((type) => draft.need("stockEntry", transferEndId(id, type)));

const locationsOf = (entries) => entries.map((entry) => entry.locationId);

const isUndone = (draft, [entry]) => Boolean(draft.get("stockEntry", undoIdOf(entry.id)));

function undo(draft, entries, member) {
	for (const mistake of entries) {
		postEntry(draft, {
			...mistake,
			id: undoIdOf(mistake.id),
			lines: negateLines(mistake.lines),
			waste: mistake.waste && negate(mistake.waste),
			note: "",
			memberId: member.id,
		});
	}
}

/** Undoes what is being edited, and returns an entry of it to take the date from. */
function replace(draft, entries, member) {
	refuseIfUndone(isUndone(draft, entries));
	undo(draft, entries, member);
	return entries[0];
}

const undoing = (label, entriesOf) => ({
	label,
	right: "inventory",
	schema: z.object({ id: field.id }),
	locations: ({ id }, draft) => locationsOf(entriesOf(draft, id)),
	held: ({ id }, draft) => ({
		lines: Object.entries(entriesOf(draft, id)[0].lines).map(([itemId, qty]) =>
			itemLine(draft, { itemId, qty }),
		),
	}),
	apply(draft, { id }, { member }) {
		const entries = entriesOf(draft, id);
		if (!isUndone(draft, entries)) undo(draft, entries, member);
	},
});

const adjust = {
	label: phrase("stock.command.adjust"),
	right: "inventory",
	schema: z
		.object({
			locationId: field.id,
			itemId: field.id,
			qtyDelta: field.signedQuantity.refine((qty) => qty !== "0", fault("base.mustBePositive")),
			reason: field.oneOf(ADJUST_REASONS, fault("stock.adjust.chooseReason")),
			note: field.note.default(""),
			replaces,
		})
		.refine(
			({ qtyDelta, reason }) => ADJUST_REASONS[reason][Number(qtyDelta) < 0 ? "removes" : "adds"],
			{
				message: fault("stock.adjust.wrongWay"),
				path: ["reason"],
			},
		),
	quantities: oneQuantity("qtyDelta"),
	locations: hereAndReplaced("stockEntry"),
	held: ({ itemId, qtyDelta, reason, note }, draft) => ({
		lines: [itemLine(draft, { itemId, qty: qtyDelta })],
		note: note || REASON_PHRASES[reason],
	}),
	apply(draft, { locationId, itemId, qtyDelta, reason, note, replaces: oldId }, context) {
		const { id, member } = context;
		const { at, day } = oldId ? replace(draft, adjustmentEntries(draft, oldId), member) : context;
		draft.need("item", itemId);
		const lines = { [itemId]: qtyDelta };
		const isWaste = ADJUST_REASONS[reason].column === "wasted";
		postEntry(draft, {
			id,
			type: "adjust",
			reason,
			note,
			locationId,
			memberId: member.id,
			at,
			day,
			lines,
			waste: isWaste ? negate(valueOf(lines, unitCosts(draft, at))) : null,
		});
	},
};

const transfer = {
	label: phrase("stock.command.transfer"),
	right: "inventory",
	schema: z
		.object({
			itemId: field.id,
			fromLocationId: field.id,
			toLocationId: field.id,
			qty: field.positiveQuantity,
			note: field.note.default(""),
			replaces,
		})
		.refine(({ fromLocationId, toLocationId }) => fromLocationId !== toLocationId, {
			message: fault("stock.transfer.sameLocation"),
			path: ["toLocationId"],
		}),
	quantities: oneQuantity("qty"),
	locations: ({ fromLocationId, toLocationId, replaces: oldId }, draft) => [
		fromLocationId,
		toLocationId,
		...(oldId ? locationsOf(transferEntries(draft, oldId)) : []),
	],
	held: (move, draft) => ({
		lines: [itemLine(draft, move)],
		note: phrase("stock.transfer.movedTo", {
			location: draft.need("location", move.toLocationId).name,
		}),
	}),
	apply(draft, { itemId, fromLocationId, toLocationId, qty, note, replaces: oldId }, context) {
		const { id, member } = context;
		const { at, day } = oldId ? replace(draft, transferEntries(draft, oldId), member) : context;
		draft.need("item", itemId);
		const postEnd = (type, locationId, refId, qtyDelta) =>
			postEntry(draft, {
				id: transferEndId(id, type),
				type,
				refId,
				note,
				locationId,
				memberId: member.id,
				at,
				day,
				lines: { [itemId]: qtyDelta },
			});
		postEnd("transferOut", fromLocationId, toLocationId, negate(qty));
		postEnd("transferIn", toLocationId, fromLocationId, qty);
	},
};

export default {
	"stock.adjust": adjust,
	"stock.undoAdjust": undoing(phrase("stock.command.undoAdjust"), adjustmentEntries),
	"stock.transfer": transfer,
	"stock.undoTransfer": undoing(phrase("stock.command.undoTransfer"), transferEntries),
	...counts,
};
