/**
 * A command's payload says which `units` its items had on its phone, as another phone may change
 * one before it arrives. Its definition's `quantities(payload, convert)` returns the fields that
 * hold such figures, each passed through `convert.qty` or `convert.cost` with its item's id.
 */
import { z } from "zod";
import * as field from "../base/fields.js";
import { Refusal } from "../base/refusal.js";
import { phrase } from "../language/messages.js";
import { toItemUnit, UNITS, unitPhrase } from "./units.js";
import { convertCost, isConvertible } from "./unitChange.js";

const unitsSchema = z.record(field.id, field.oneOf(UNITS));

/** The payload with its `units`. One that can't be read is left for its command to refuse. */
export function withUnits(records, input, { schema, quantities } = {}) {
	const payload = quantities && schema.safeParse(input).data;
	if (!payload) return input;
	const units = {};
	function noteUnit(itemId) {
		const item = records.get("item", itemId);
		if (item) units[itemId] = item.unit;
	}
	quantities(payload, { qty: noteUnit, cost: noteUnit });
	return Object.keys(units).length > 0 ? { ...input, units } : input;
}

/** The payload with its figures in the units that its items have now. */
export function inCurrentUnits(records, input, { schema, quantities }) {
	if (!quantities || !input?.units) return input;
	const changes = new Map();
	for (const [itemId, from] of Object.entries(field.parse(unitsSchema, input.units))) {
		const { name, unit: to = from } = records.get("item", itemId) ?? {};
		if (from === to) continue;
		if (!isConvertible(from, to)) {
			const reason = phrase("units.changed", { name, to: unitPhrase(to), from: unitPhrase(from) });
			throw new Refusal("conflict", reason);
		}
		changes.set(itemId, { from, to });
	}
	if (changes.size === 0) return input;
	const ifChanged = (convert) => (itemId, figure) =>
		figure && changes.has(itemId) ? convert(figure, changes.get(itemId)) : figure;
	const converted = quantities(field.parse(schema, input), {
		qty: ifChanged((qty, { from, to }) => toItemUnit({ unit: to, packs: [] }, qty, from)),
		cost: ifChanged((cost, { from, to }) => convertCost(cost, from, to)),
	});
	return { ...input, ...converted };
}

/** Converts the figure under `key` in rows that each have an `itemId`. */
export const convertLines = (lines, convert, key = "qty") =>
	lines.map((line) => ({ ...line, [key]: convert.qty(line.itemId, line[key]) }));

/** A recipe's yield is in the unit of the item that it makes, if it makes one. */
export const convertRecipe = (recipe, convert, madeItemId) =>
	recipe && {
		...recipe,
		yield: convert.qty(madeItemId, recipe.yield),
		lines: convertLines(recipe.lines, convert),
	};

export const convertSizes = (sizes, convert) =>
	sizes.map((size) => ({ ...size, recipe: convertRecipe(size.recipe, convert) }));

/** The `quantities` of a command with one figure, under `key`, of its `itemId`. */
export const oneQuantity = (key) => (payload, convert) => ({
	[key]: convert.qty(payload.itemId, payload[key]),
});
