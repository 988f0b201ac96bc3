/** Counting stock, and putting a saved count right. */
import { z } from "zod";
import { fault } from "../../base/faults.js";
import { unitCosts } from "../../catalogue/costing.js";
import { phrase } from "../../language/messages.js";
import { correctLine, postCount, removeLine } from "../stocktaking.js";
import { businessDay, DAY } from "../../base/days.js";
import * as field from "../../base/fields.js";
import { LIMITS } from "../../base/limits.js";
import { Refusal } from "../../base/refusal.js";
import { convertLines, oneQuantity } from "../../catalogue/enteredUnits.js";
import { COUNT_KINDS } from "../stock.js";
import { itemLine } from "./heldLines.js";

const countedLine = z.object({ itemId: field.id, counted: field.quantity, at: field.moment });

const countedLines = (draft, lines) =>
	lines.map(({ itemId, counted }) => itemLine(draft, { itemId, qty: counted }));

/** The lines of a saved count that a change is about, as they would then read. */
function changedLines({ id, itemId, counted }, draft) {
	const { lines } = draft.need("stockCount", id);
	const changed = lines.filter((line) => !itemId || line.itemId === itemId);
	return {
		lines: countedLines(
			draft,
			changed.map((line) => ({ ...line, counted: counted ?? line.counted })),
		),
	};
}

const count = {
	label: phrase("count.command.save"),
	right: "inventory",
	schema: z.object({
		locationId: field.id,
		kind: field.oneOf(COUNT_KINDS),
		lines: field
			.someOf(countedLine, fault("count.needsItem"), LIMITS.countLines)
			.superRefine(field.distinct("itemId", fault("count.itemTwice")))
			.refine(
				(lines) => new Set(lines.map(({ at }) => Math.floor(at / DAY))).size <= LIMITS.countDays,
				fault("count.tooManyDays", { most: LIMITS.countDays }),
			),
	}),
	quantities: ({ lines }, convert) => ({ lines: convertLines(lines, convert, "counted") }),
	held: ({ lines }, draft) => ({ lines: countedLines(draft, lines) }),
	apply(draft, { locationId, kind, lines }, { id, at, createdAt, day, member, business }) {
		const costOf = unitCosts(draft, at);
		// If the phone's clock was fast, each line's time moves back by as much as the count's did.
		const entered = lines.map((line) => ({
			...line,
			at: Math.max(0, Math.min(line.at, createdAt) - (createdAt - at)),
			unitCost: costOf(line.itemId),
		}));
		for (const { itemId } of lines) draft.need("item", itemId);
		// A count that is saved on a later day belongs to the day on which it was taken.
		const lastAt = Math.max(...entered.map((line) => line.at));
		const lastDay = businessDay(lastAt, business);
		const when = lastDay < day ? { at: lastAt, day: lastDay } : { at, day };
		const record = { id, locationId, kind, memberId: member.id, ...when, lines: entered };
		draft.put("stockCount", { ...record, lines: postCount(draft, record) });
	},
};

const onCount = (label, fields, change, quantities) => ({
	label,
	quantities,
	right: "inventory",
	schema: z.object({ id: field.id, ...fields }),
	locations: ({ id }, draft) => [draft.need("stockCount", id).locationId],
	held: changedLines,
	apply: (draft, payload, { id, member, at }) =>
		change(draft, draft.need("stockCount", payload.id), payload, { id, memberId: member.id, at }),
});

function needLine({ lines }, itemId) {
	const line = lines.find((candidate) => candidate.itemId === itemId);
	if (!line) throw new Refusal("invalid", phrase("count.itemMissing"));
	return line;
}

/**
 * `seenAt` is the time of the last correction that the phone saw. This one counts as later than
 * that, even if the phone's clock is slow.
 */
function correct(draft, saved, { itemId, counted, seenAt }, change) {
	const line = needLine(saved, itemId);
	if (line.removed) throw new Refusal("conflict", phrase("count.lineWasRemoved"));
	const at = Math.max(change.at, Math.min(seenAt, line.corrected?.at ?? 0) + 1);
	correctLine(draft, saved, line, counted, { ...change, at });
}

/** Without an `itemId`, the whole count goes. */
function remove(draft, saved, { itemId }, change) {
	for (const line of itemId ? [needLine(saved, itemId)] : saved.lines) {
		if (!line.removed) removeLine(draft, saved, line, change);
	}
}

export default {
	"stock.count": count,
	"stock.correctCount": onCount(
		phrase("count.command.correct"),
		{ itemId: field.id, counted: field.quantity, seenAt: field.moment.default(0) },
		correct,
		oneQuantity("counted"),
	),
	"stock.removeCount": onCount(
		phrase("count.command.remove"),
		{ itemId: field.blankable(field.id) },
		remove,
	),
	"stock.countKind": onCount(
		phrase("count.command.rename"),
		{ kind: field.oneOf(COUNT_KINDS) },
		(draft, saved, { kind }) => draft.put("stockCount", { ...saved, kind }),
	),
};
