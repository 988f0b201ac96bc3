/** Setting recipes from the rows of a file. Each replaces the recipe that its product or item has. */
import { z } from "zod";
import { add } from "../base/decimal.js";
import * as field from "../base/fields.js";
import { isSameName, nameKey } from "../base/fold.js";
import { groupBy } from "../base/groupBy.js";
import { LIMITS } from "../base/limits.js";
import { Refusal } from "../base/refusal.js";
import { productCost, unitCosts } from "../catalogue/costing.js";
import { recipeSchema, saveRecipe } from "../catalogue/recipes.js";
import { lacksCupWeight, measuresOf, toItemUnit } from "../catalogue/units.js";
import { Draft } from "../records/draft.js";
import { boughtItemOf } from "../catalogue/finishedItems.js";
import { ITEM_KINDS } from "../stock/stock.js";
import { kitchenMeasureNamed, unitNamed } from "./csv/measures.js";
import { eachInSteps } from "./csv/steps.js";
import { quoted } from "./csv/text.js";
import { addItem, indexItems } from "./ingredients.js";
import { createTargetFinder } from "./recipeTargets.js";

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
		"A recipe needs an ingredient.",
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
	const isWritten = ({ name }) => isSameName(name, written) || isSameName(`${name}s`, written);
	const kitchenMeasure = kitchenMeasureNamed(written);
	const measure = item.packs.find(isWritten)?.name ?? unitNamed(written) ?? kitchenMeasure;
	if (measuresOf(item).includes(measure)) return toItemUnit(item, qty, measure);
	const message = `You count ${quoted(item.name)} in ${item.unit}, and ${quoted(written)} can't be turned into that.`;
	const remedy =
		kitchenMeasure && lacksCupWeight(item) ? " Edit the item to say what a cup of it weighs." : "";
	throw new Refusal("invalid", message + remedy);
}

/** A yield may be of anything that can be counted: "12 buns" is 12. */
function yieldOf(row, { item }) {
	const made = item ?? { name: row.product, unit: "pc", packs: [] };
	const isCount = made.unit === "pc" && !unitNamed(row.yieldUnit);
	return inItemUnit(made, row.yield, isCount ? "" : row.yieldUnit);
}

/** Of several items with an ingredient's name, one that is in use here already is meant. */
function linesOf(row, items, { ownId, usedIds }) {
	const quantities = new Map();
	for (const { ingredient, kind, qty, unit } of row.lines) {
		const namesakes = items.named(ingredient, kind).filter(({ id }) => id !== ownId);
		const item = namesakes.find(({ id }) => usedIds.includes(id)) ?? namesakes[0];
		if (!item) {
			const message = `${quoted(ingredient)} isn't one of your items. Add or import it first.`;
			throw new Refusal("invalid", message);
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
			if (claimed.has(id)) throw new Refusal("invalid", "The file has another recipe for it.");
			draft.attempt(() => importRecipe(draft, match, context));
			if (match.isNew) items.add(match.item);
			claimed.add(id);
			matches.push(match);
		} catch (error) {
			if (!(error instanceof Refusal)) throw error;
			skipped.push({
				line: row.line,
				reason: `The recipe for ${quoted(row.product)} is left out. ${error.message}`,
			});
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
