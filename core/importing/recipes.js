/** Setting recipes from the rows of a file. Each replaces the recipe that its product or item has. */
import { z } from "zod";
import { add, multiply } from "../base/decimal.js";
import { fault } from "../base/faults.js";
import * as field from "../base/fields.js";
import { isSameName, nameKey } from "../base/fold.js";
import { groupBy } from "../base/groupBy.js";
import { LIMITS } from "../base/limits.js";
import { Refusal } from "../base/refusal.js";
import { productCost, unitCosts } from "../catalogue/costing.js";
import { recipeSchema, saveRecipe } from "../catalogue/recipes.js";
import { lacksCupWeight, measuresOf, toItemUnit, unitPhrase } from "../catalogue/units.js";
import { phrase } from "../language/messages.js";
import { Draft } from "../records/draft.js";
import { boughtItemOf } from "../catalogue/finishedItems.js";
import { ITEM_KINDS } from "../stock/stock.js";
import { kitchenMeasureNamed, measureNamed } from "./csv/measures.js";
import { eachInSteps } from "./csv/steps.js";
import { quoted } from "./csv/text.js";
import { addItem, indexItems } from "./ingredients.js";
import { createTargetFinder } from "./recipeTargets.js";
import { skippedRow } from "./skippedRow.js";

const text = field.shortText.default("");

/** Names and units are as the file has them. `kind` is "product" or an item's kind, if it says. */
export const recipeRowSchema = z.object({
	product: field.name,
	variant: text,
	category: text,
	kind: field.blankable(field.oneOf({ product: true, ...ITEM_KINDS })),
	yield: field.positiveQuantity.default("1"),
	yieldUnit: text,
	lines: field.someOf(
		z.object({
			ingredient: field.name,
			kind: field.blankable(field.oneOf(ITEM_KINDS)),
			qty: field.positiveQuantity,
			unit: text,
		}),
		fault("importing.recipe.needsIngredient"),
	),
});

/** The rows, with each recipe after those that make its ingredients. */
function partsFirst(rows) {
	const byName = groupBy(rows, (row) => nameKey(row.product));
	const seen = new Set();
	const ordered = [];
	function visit(row, depth) {
		if (seen.has(row) || depth > LIMITS.recipeDepth) return;
		seen.add(row);
		for (const { ingredient } of row.lines) {
			const makers = byName.get(nameKey(ingredient)) ?? [];
			for (const part of makers)
				if (part.kind !== "product" && !part.variant) visit(part, depth + 1);
		}
		ordered.push(row);
	}
	for (const row of rows) visit(row, 0);
	return ordered;
}

/** A quantity with no unit is in the item's own. */
function inItemUnit(item, qty, written) {
	if (!written) return qty;
	const isWritten = ({ name }) =>
		["", "s", "es"].some((ending) => isSameName(name + ending, written));
	const pack = item.packs.find(isWritten);
	if (pack) return toItemUnit(item, qty, pack.name);
	const kitchenMeasure = kitchenMeasureNamed(written);
	const { unit, size } = measureNamed(written) ?? { unit: kitchenMeasure, size: "1" };
	if (measuresOf(item).includes(unit)) return toItemUnit(item, multiply(qty, size), unit);
	const mismatch = phrase("importing.item.otherMeasure", {
		name: quoted(item.name),
		unit: unitPhrase(item.unit),
		written: quoted(written),
	});
	const needsCupWeight = kitchenMeasure && lacksCupWeight(item);
	throw new Refusal(
		"invalid",
		needsCupWeight ? phrase("importing.recipe.needsCupWeight", { mismatch }) : mismatch,
	);
}

/** A yield may be of anything that can be counted: "12 buns" is 12, and "2 dozen buns" 24. */
function yieldOf(row, { item }) {
	const made = item ?? { name: row.product, unit: "pc", packs: [] };
	const measure = [row.yieldUnit, row.yieldUnit.split(" ")[0]].find(measureNamed);
	return inItemUnit(made, row.yield, measure ?? (made.unit === "pc" ? "" : row.yieldUnit));
}

/** Of several items with an ingredient's name, one that is in use here already is meant. */
function linesOf(row, items, { ownId, usedIds }) {
	const quantities = new Map();
	for (const { ingredient, kind, qty, unit } of row.lines) {
		const namesakes = items.named(ingredient, kind).filter(({ id }) => id !== ownId);
		const item = namesakes.find(({ id }) => usedIds.includes(id)) ?? namesakes[0];
		if (!item) {
			throw new Refusal(
				"invalid",
				phrase("importing.recipe.unknownItem", { name: quoted(ingredient) }),
			);
		}
		quantities.set(item.id, add(quantities.get(item.id) ?? 0, inItemUnit(item, qty, unit)));
	}
	return [...quantities].map(([itemId, qty]) => ({ itemId, qty }));
}

const spellingOf = (recipe) =>
	recipe?.lines.length
		? [recipe.yield, ...recipe.lines.map(({ itemId, qty }) => `${itemId} ${qty}`).sort()].join()
		: "";

function matchOf(records, row, target, items) {
	const { item, product, variant } = target;
	const { id } = item ?? variant ?? product;
	const before = records.get("recipe", id);
	const usedIds = [product?.itemId, ...(before?.lines ?? []).map(({ itemId }) => itemId)];
	const batch = yieldOf(row, target);
	const all = linesOf(row, items, { ownId: id, usedIds });
	// A sale takes one of a linked item anyway, and a recipe without it takes over from a plain cost.
	const lines = all.filter(({ itemId, qty }) => itemId !== product?.itemId || qty !== batch);
	const endsPlainCost = Boolean(
		product && lines.length === all.length && boughtItemOf(records, product),
	);
	const recipe = field.parse(recipeSchema, { yield: batch, lines });
	const change = before || endsPlainCost ? "updated" : "added";
	const outcome = spellingOf(before) === spellingOf(recipe) ? "unchanged" : change;
	return { row, ...target, recipe, endsPlainCost, outcome };
}

/** Saves a match. `context` is `{ at, day, member, newId }`. */
export function importRecipe(draft, match, context) {
	const { item, isNew, product, variant, recipe, endsPlainCost, outcome } = match;
	if (outcome === "unchanged") return;
	if (isNew) addItem(draft, item, context);
	if (item) {
		draft.need("item", item.id);
		saveRecipe(draft, { id: item.id, targetType: "item", productId: null }, recipe);
		return;
	}
	const stored = draft.need("product", product.id);
	if (endsPlainCost) draft.put("product", { ...stored, itemId: null });
	const targetType = variant ? "variant" : "product";
	saveRecipe(draft, { id: (variant ?? product).id, targetType, productId: product.id }, recipe);
}

const costOfOne = (records, { item, product, variant }, costOf) =>
	item
		? costOf.inFull(item.id)
		: productCost(records, { productId: product.id, variantId: variant?.id }, costOf);

/**
 * Tries the rows on a draft that is thrown away. Returns the `rows` that can be saved, those `skipped`,
 * and `matches` with the `cost` of one, and the `costBefore`.
 */
export function* previewRecipes(records, rows, context) {
	const items = yield* indexItems(records.all("item"), [0, 0.1]);
	const findTarget = yield* createTargetFinder(records, items, context.newId);
	const uses = new Map(
		rows.flatMap(({ lines }) => lines.map((line) => [nameKey(line.ingredient), line])),
	);
	const draft = new Draft(records);
	const claimed = new Set();
	const matches = [];
	const skipped = [];
	yield* eachInSteps(partsFirst(rows), [0.3, 0.9], (row) => {
		try {
			const match = matchOf(records, row, findTarget(row, uses.get(nameKey(row.product))), items);
			const { id } = match.item ?? match.variant ?? match.product;
			if (claimed.has(id)) throw new Refusal("invalid", phrase("importing.recipe.repeated"));
			draft.attempt(() => importRecipe(draft, match, context));
			if (match.isNew) items.add(match.item);
			claimed.add(id);
			matches.push(match);
		} catch (error) {
			if (!(error instanceof Refusal)) throw error;
			const name = quoted(row.product);
			skipped.push(
				skippedRow(row, phrase("importing.recipe.leftOut", { name, why: error.phrase })),
			);
		}
	});
	const costsBefore = unitCosts(records);
	const costsAfter = unitCosts(draft);
	yield* eachInSteps(matches, [0.9, 1], (match) => {
		match.costBefore = costOfOne(records, match, costsBefore);
		match.cost = costOfOne(draft, match, costsAfter);
	});
	return { rows: matches.map(({ row }) => row), matches, skipped };
}
