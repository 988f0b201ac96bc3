/** Putting the rows of a cost sheet among the stock items, without making duplicates. */
import { z } from "zod";
import { divide, isZero, multiply, round } from "../base/decimal.js";
import * as field from "../base/fields.js";
import { nameKey } from "../base/fold.js";
import { toItemUnit, UNITS, unitPhrase } from "../catalogue/units.js";
import { restoreItems } from "../catalogue/recipes.js";
import { phrase } from "../language/messages.js";
import { levelId } from "../records/kinds.js";
import itemCommands from "../stock/commands/items.js";
import { changeCost } from "../stock/costHistory.js";
import { postEntry } from "../stock/ledger.js";
import { ITEM_KINDS } from "../stock/stock.js";
import { eachInSteps, groupRows } from "./csv/steps.js";
import { quoted } from "./csv/text.js";
import { skippedRow } from "./skippedRow.js";

// The stock export rounds to this many places, which is no reason to change a figure.
const EXPORTED_PLACES = 6;
const KIND_ORDER = Object.keys(ITEM_KINDS);

/** Every figure is in `unit`. Without a `kind`, a row is the item of its name, or a new ingredient. */
export const ingredientRowSchema = z.object({
	name: field.name,
	kind: field.blankable(field.oneOf(ITEM_KINDS)),
	unit: field.oneOf(UNITS),
	unitCost: field.blankable(field.amount),
	stock: field.blankable(field.quantity),
	lowStockLevel: field.blankable(field.quantity),
});

/** Returns `named(name, kind)`, which lists those in use first and raw before made, and `add(item)`. */
export function* indexItems(items, span) {
	const rank = ({ archived, kind }) =>
		KIND_ORDER.indexOf(kind) + (archived ? KIND_ORDER.length : 0);
	const ranked = [...items].sort((a, b) => rank(a) - rank(b));
	const byName = yield* groupRows(ranked, (item) => nameKey(item.name), span);
	const named = (name, kind) =>
		(byName.get(nameKey(name)) ?? []).filter((item) => !kind || item.kind === kind);
	return { named, add: (item) => byName.set(nameKey(item.name), [...named(item.name), item]) };
}

/** What a row sets, in its item's own unit. A figure that changes nothing is null. */
function changesTo(records, item, row, locationId) {
	const inItsUnit = (qty) => qty && toItemUnit(item, qty, row.unit);
	const unlessSame = (current, value) =>
		current && [current, round(current, EXPORTED_PLACES)].includes(value) ? null : value;
	const unitCost =
		row.unitCost && divide(multiply(row.unitCost, UNITS[item.unit].size), UNITS[row.unit].size);
	// Once stock has moved, an old sheet's figure would undo every sale since.
	const level = records.get("level", levelId(item.id, locationId));
	const stock = unlessSame(level?.qty ?? "0", inItsUnit(row.stock));
	return {
		unitCost: records.get("recipe", item.id) ? null : unlessSame(item.unitCost, unitCost),
		lowStockLevel: unlessSame(item.lowStockLevel, inItsUnit(row.lowStockLevel)),
		stock: level ? null : stock,
		keepsStock: Boolean(level && stock),
	};
}

function matchOf(records, item, row, locationId) {
	if (!item) return { row, item, changes: row, outcome: "added" };
	const { keepsStock, ...changes } = changesTo(records, item, row, locationId);
	const outcome = Object.values(changes).some(Boolean) ? "updated" : "unchanged";
	return { row, item, changes, keepsStock, outcome: item.archived ? "restored" : outcome };
}

/** Returns the `rows` that can be saved, their `matches` to items, and those `skipped`. */
export function* previewIngredients(records, rows, { locationId }) {
	const items = yield* indexItems(records.all("item"), [0, 0.3]);
	const claimed = new Set();
	const matches = [];
	const skipped = [];
	yield* eachInSteps(rows, [0.3, 1], (row) => {
		const [item] = items.named(row.name, row.kind);
		const key = `${item?.kind ?? row.kind ?? "ingredient"} ${nameKey(row.name)}`;
		const skip = (why) => skipped.push(skippedRow(row, why));
		if (claimed.has(key))
			return skip(phrase("importing.row.listedTwice", { name: quoted(row.name) }));
		if (item && UNITS[item.unit].measures !== UNITS[row.unit].measures) {
			return skip(
				phrase("importing.item.otherMeasure", {
					name: quoted(item.name),
					unit: unitPhrase(item.unit),
					written: unitPhrase(row.unit),
				}),
			);
		}
		claimed.add(key);
		return matches.push(matchOf(records, item, row, locationId));
	});
	return { rows: matches.map(({ row }) => row), matches, skipped };
}

/** Stores a new item as the item form would. `context` is `{ at, day, member, newId }`. */
export function addItem(draft, details, context) {
	const { schema, apply } = itemCommands["item.save"];
	apply(draft, field.parse(schema, details), { ...context, id: context.newId() });
}

function updateItem(draft, itemId, { unitCost, lowStockLevel }, { at, day, newId }) {
	restoreItems(draft, [itemId]);
	if (lowStockLevel) draft.put("item", { ...draft.need("item", itemId), lowStockLevel });
	if (unitCost) changeCost(draft, draft.need("item", itemId), { id: newId(), unitCost, at, day });
}

/** Saves a match, with its stock as opening stock at `context.locationId`. */
export function importIngredient(draft, { row, item, changes }, context) {
	const { locationId, member, at, day, newId } = context;
	const itemId = item?.id ?? newId();
	if (item) updateItem(draft, itemId, changes, context);
	else addItem(draft, { ...row, id: itemId, kind: row.kind ?? "ingredient" }, context);
	if (isZero(changes.stock ?? 0)) return;
	postEntry(draft, {
		id: newId(),
		type: "adjust",
		reason: "opening",
		locationId,
		memberId: member.id,
		at,
		day,
		lines: { [itemId]: changes.stock },
	});
}
