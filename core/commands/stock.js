/** Adjusting, moving and counting stock. */
import { z } from "zod";
import { unitCosts, valueOf } from "../costing.js";
import { negate } from "../decimal.js";
import * as field from "../fields.js";
import { negateLines, postEntry } from "../ledger.js";
import { Refusal } from "../refusal.js";
import { ADJUST_REASONS, isUndoable, undoIdOf } from "../stock.js";
import counts from "./counts.js";

function postAdjustment(draft, entry) {
	postEntry(draft, entry);
	if (entry.waste) draft.tally("dayTotal", entry, { waste: entry.waste });
}

const adjust = {
	label: "Stock adjustment",
	right: "inventory",
	schema: z
		.object({
			locationId: field.id,
			itemId: field.id,
			qtyDelta: field.signedQuantity.refine((qty) => qty !== "0", "Must be more than 0."),
			reason: field.oneOf(ADJUST_REASONS, "Choose a reason."),
			note: field.note.default(""),
		})
		.refine(
			({ qtyDelta, reason }) => ADJUST_REASONS[reason][Number(qtyDelta) < 0 ? "removes" : "adds"],
			{
				message: "This reason moves stock the other way.",
				path: ["reason"],
			},
		),
	apply(draft, { locationId, itemId, qtyDelta, reason, note }, { id, at, day, member }) {
		draft.need("item", itemId);
		const lines = { [itemId]: qtyDelta };
		const isWaste = ADJUST_REASONS[reason].column === "wasted";
		postAdjustment(draft, {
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

const undoAdjust = {
	label: "Stock adjustment undone",
	right: "inventory",
	schema: z.object({ id: field.id }),
	locations: ({ id }, draft) => [draft.need("stockEntry", id).locationId],
	apply(draft, { id }, { member }) {
		const mistake = draft.need("stockEntry", id);
		if (!isUndoable(mistake))
			throw new Refusal("invalid", "Only an adjustment can be undone here.");
		if (draft.get("stockEntry", undoIdOf(id))) return;
		const reversed = {
			lines: negateLines(mistake.lines),
			waste: mistake.waste && negate(mistake.waste),
		};
		postAdjustment(draft, {
			...mistake,
			...reversed,
			id: undoIdOf(id),
			note: "",
			memberId: member.id,
		});
	},
};

const transfer = {
	label: "Stock transfer",
	right: "inventory",
	schema: z
		.object({
			itemId: field.id,
			fromLocationId: field.id,
			toLocationId: field.id,
			qty: field.positiveQuantity,
			note: field.note.default(""),
		})
		.refine(({ fromLocationId, toLocationId }) => fromLocationId !== toLocationId, {
			message: "Choose a different location.",
			path: ["toLocationId"],
		}),
	locations: ({ fromLocationId, toLocationId }) => [fromLocationId, toLocationId],
	apply(draft, { itemId, fromLocationId, toLocationId, qty, note }, { id, at, day, member }) {
		draft.need("item", itemId);
		const post = (type, locationId, refId, qtyDelta) =>
			postEntry(draft, {
				id: `${id}:${type}`,
				type,
				refId,
				note,
				locationId,
				memberId: member.id,
				at,
				day,
				lines: { [itemId]: qtyDelta },
			});
		post("transferOut", fromLocationId, toLocationId, negate(qty));
		post("transferIn", toLocationId, fromLocationId, qty);
	},
};

export default {
	"stock.adjust": adjust,
	"stock.undoAdjust": undoAdjust,
	"stock.transfer": transfer,
	...counts,
};
