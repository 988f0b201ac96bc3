/** Opening and closing a day. Each makes ordinary cash, stock and expense records, all or none. */
import { z } from "zod";
import { addDays, dayBegins } from "../../base/days.js";
import { divide, isPositive, negate, roundDown, subtract, sum } from "../../base/decimal.js";
import { fault } from "../../base/faults.js";
import * as field from "../../base/fields.js";
import { LIMITS } from "../../base/limits.js";
import { roundMoney } from "../../base/money.js";
import expenses from "../../expenses/commands/expenses.js";
import payOuts from "../../expenses/commands/payOuts.js";
import { phrase } from "../../language/messages.js";
import { itemLines } from "../../stock/commands/heldLines.js";
import stock from "../../stock/commands/stock.js";
import supply from "../../stock/commands/supply.js";
import { LEFTOVER_FATES } from "../closing.js";
import { stepsTaken } from "../daySteps.js";

const PARTS = { ...stock, ...supply, ...expenses, ...payOuts };

/** Batches are rounded down at this place, so that a third of one never shows a shortfall. */
const BATCH_PLACES = 11;

const linesOf = (fields) =>
	field
		.listOf(z.object({ itemId: field.id, ...fields }), LIMITS.countLines)
		.superRefine(field.distinct("itemId", fault("day.itemTwice")))
		.default([]);

const optionalAmount = field.blankable(field.amount);

/** `seen` are the ids of this day's earlier steps of the same kind that the phone knew of. */
const stepSchema = z.object({
	locationId: field.id,
	day: field.day,
	seen: field.listOf(field.id).default([]),
});

/** A step that is finished after its day has ended is dated at that day's last moment. */
function withinDay(day, context) {
	if (day >= context.day) return context;
	return { ...context, day, at: dayBegins(addDays(day, 1), context.business) - 1 };
}

/**
 * Stores a step, and returns its `lines` and `fee` less what an unseen step already recorded. So when
 * two phones each close the day offline, a leftover or a fee counts once, at the larger figure.
 */
function takeStep(draft, step, { locationId, seen, ...entered }, { id, at, day, member }) {
	const unseen = stepsTaken(draft, step, { locationId, day }).filter(
		(taken) => !seen.includes(taken.id),
	);
	const beyond = (figure, figureOf) => subtract(figure ?? 0, sum(unseen.map(figureOf)));
	const lines = entered.lines
		.map((line) => ({ ...line, qty: beyond(line.qty, (taken) => taken.lines[line.itemId] ?? 0) }))
		.filter(({ qty }) => isPositive(qty));
	const feeLeft = beyond(entered.fee, (taken) => taken.fee);
	const fee = isPositive(feeLeft) ? roundMoney(feeLeft, draft.business.currency) : "0";
	const byItem = Object.fromEntries(lines.map(({ itemId, qty }) => [itemId, qty]));
	draft.put("dayStep", { id, step, locationId, memberId: member.id, at, day, lines: byItem, fee });
	return { lines, fee };
}

/** Returns `record(type, key, details)`, which applies another command with an id made from `key`. */
const recorderOf = (draft, locationId, context) => (type, key, details) => {
	const id = `${context.id}.${key}`;
	const payload = field.parse(PARTS[type].schema, { id, locationId, day: context.day, ...details });
	PARTS[type].apply(draft, payload, { ...context, id, createdAt: context.at });
};

const numbered = (lines) => lines.map((line, index) => ({ ...line, index }));

const openDay = {
	label: phrase("day.command.open"),
	right: "owner",
	schema: stepSchema.extend({
		float: optionalAmount,
		lines: linesOf({ qty: field.positiveQuantity }),
	}),
	held: ({ float, lines, day }, draft) => ({ total: float, lines: itemLines(draft, lines), day }),
	apply(draft, { float, ...opening }, madeIn) {
		const context = withinDay(opening.day, madeIn);
		const record = recorderOf(draft, opening.locationId, context);
		const entered = { ...opening, lines: numbered(opening.lines) };
		if (float !== null) record("cash.record", "float", { kind: "float", amount: float });
		for (const { index, itemId, qty } of takeStep(draft, "open", entered, context).lines) {
			const recipe = draft.get("recipe", itemId);
			if (recipe) {
				const batches = roundDown(divide(qty, recipe.yield), BATCH_PLACES);
				record("production.record", index, { itemId, batches, qtyMade: qty });
			} else record("stock.adjust", index, { itemId, qtyDelta: qty, reason: "received" });
		}
	},
};

const closeDay = {
	label: phrase("day.command.close"),
	right: "owner",
	schema: stepSchema.extend({
		lines: linesOf({ qty: field.quantity, fate: field.oneOf(LEFTOVER_FATES) }),
		fee: optionalAmount,
		isFeeFromBox: z.boolean().default(false),
		counted: optionalAmount,
	}),
	held: ({ counted, lines, day }, draft) => ({
		total: counted,
		lines: itemLines(draft, lines),
		day,
	}),
	apply(draft, { counted, isFeeFromBox, ...closing }, madeIn) {
		const context = withinDay(closing.day, madeIn);
		const record = recorderOf(draft, closing.locationId, context);
		const isLeaving = ({ qty, fate }) => fate !== "keep" && isPositive(qty);
		const entered = { ...closing, lines: numbered(closing.lines).filter(isLeaving) };
		const { lines: leaving, fee } = takeStep(draft, "close", entered, context);

		// Leftovers are counted just before they leave, so a sale that syncs late can't take them below 0.
		const lines = [...closing.lines.filter((line) => !isLeaving(line)), ...leaving].map(
			({ itemId, qty }) => ({ itemId, counted: qty, at: context.at - 1 }),
		);
		if (lines.length > 0) record("stock.count", "left", { kind: "closing", lines });
		for (const { index, itemId, qty, fate } of leaving) {
			record("stock.adjust", index, { itemId, qtyDelta: negate(qty), reason: fate });
		}
		if (isPositive(fee)) {
			const expense = { amount: fee, category: "stallFee" };
			if (isFeeFromBox) record("cash.record", "fee", { ...expense, kind: "paidOut" });
			else record("expense.save", "fee", expense);
		}
		if (counted !== null) record("cash.record", "count", { kind: "count", amount: counted });
	},
};

export default { "day.open": openDay, "day.close": closeDay };
