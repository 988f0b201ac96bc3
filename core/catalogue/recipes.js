/** What makes a recipe sound, and where an item is used. A recipe's id is its target's. */
import { z } from "zod";
import { fault } from "../base/faults.js";
import { distinct, id, listOf, parse, positiveQuantity } from "../base/fields.js";
import { LIMITS } from "../base/limits.js";
import { phrase } from "../language/messages.js";
import { claimField } from "../records/edits.js";
import { nameToRestore } from "./itemNames.js";
import { optionsOf } from "./products.js";
import { Refusal } from "../base/refusal.js";
import { scaledRecipe, scaleSchema } from "./scaledRecipes.js";

export const recipeSchema = z.object({
	yield: positiveQuantity,
	lines: listOf(z.object({ itemId: id, qty: positiveQuantity })).superRefine(
		distinct("itemId", fault("recipes.itemTwice")),
	),
});

/** With a `scale`, a variant's lines follow from its product's, whatever lines are given. */
export const sizeRecipeSchema = recipeSchema.extend({ scale: scaleSchema.nullish() });

export const batchSchema = recipeSchema.extend({
	lines: recipeSchema.shape.lines.refine((lines) => lines.length > 0, fault("recipes.needsBatch")),
});

const partsOf = (records, targetId) =>
	records.get("recipe", targetId)?.lines.map((line) => line.itemId) ?? [];

/** Why the item `targetId` can't be made from `itemId`, naming the way back, or null when it can. */
export function whyCircular(records, targetId, itemId) {
	const seen = new Set();
	function wayBack(from) {
		if (from === targetId) return [from];
		if (seen.has(from)) return null;
		seen.add(from);
		const rest = partsOf(records, from).map(wayBack).find(Boolean);
		return rest ? [from, ...rest] : null;
	}
	const way = wayBack(itemId);
	if (!way) return null;
	const names = [targetId, ...way].map((step) => records.get("item", step).name);
	return phrase("recipes.circular", { name: names[0], path: names.join(" → ") });
}

/** Refuses an item's recipe that leads back to it, or that makes any recipe nest too deep. */
function checkNesting(records, itemId) {
	const parts = partsOf(records, itemId);
	const atLine = (index) => ({ field: `lines.${index}.itemId` });
	parts.forEach((part, index) => {
		const reason = whyCircular(records, itemId, part);
		if (reason) throw new Refusal("invalid", reason, atLine(index));
	});

	const known = new Map();
	function depthOf(madeId) {
		if (!known.has(madeId))
			known.set(madeId, 1 + Math.max(-1, ...partsOf(records, madeId).map(depthOf)));
		return known.get(madeId);
	}
	const isTooDeep = (recipe) =>
		recipe.targetType === "item" && depthOf(recipe.id) > LIMITS.recipeDepth;
	if (records.all("recipe").some(isTooDeep)) {
		const depths = parts.map(depthOf);
		const reason = phrase("recipes.tooDeep", { most: LIMITS.recipeDepth });
		throw new Refusal("limit", reason, atLine(depths.indexOf(Math.max(...depths))));
	}
}

/** Brings archived items back, with whatever they are made from: nothing in use stays hidden. */
export function restoreItems(draft, itemIds) {
	const needed = new Set(itemIds);
	for (const itemId of needed) {
		const item = draft.need("item", itemId);
		if (item.archived)
			draft.put("item", { ...item, name: nameToRestore(draft, item), archived: false });
		for (const part of partsOf(draft, itemId)) needed.add(part);
	}
}

/** The items that a product's recipes, finished item and options take. */
export const itemsUsedBy = (records, product) => [
	...[product, ...product.variants].flatMap((target) => partsOf(records, target.id)),
	...[product, ...optionsOf(product)].flatMap((part) => part.itemId ?? []),
];

function storeRecipe(draft, target, recipe) {
	const owner =
		draft.get("recipe", target.id) ?? (draft.get("item", target.id) && { productId: null });
	if (owner && owner.productId !== target.productId) {
		throw new Refusal("conflict", phrase("recipes.belongsElsewhere"));
	}
	if (recipe.lines.length === 0) {
		draft.remove("recipe", target.id);
		return;
	}
	for (const line of recipe.lines) draft.need("item", line.itemId);
	draft.put("recipe", { ...target, yield: recipe.yield, lines: recipe.lines });
	if (target.targetType === "item") checkNesting(draft, target.id);
	const user = draft.get(target.productId ? "product" : "item", target.productId ?? target.id);
	if (!user.archived) restoreItems(draft, partsOf(draft, target.id));
}

function storeScaled(draft, { id, productId }, scale) {
	const base = draft.get("recipe", productId) ?? { yield: "1", lines: [] };
	const recipe = parse(recipeSchema, scaledRecipe(draft, base, scale));
	storeRecipe(draft, { id, targetType: "variant", productId, scale }, recipe);
}

/**
 * Stores a recipe for `{ id, targetType, productId }`, and those of the sizes that are multiples of
 * it. One with no lines is removed.
 */
export function saveRecipe(draft, target, recipe) {
	if (recipe.scale) storeScaled(draft, target, recipe.scale);
	else storeRecipe(draft, target, recipe);
	if (target.targetType !== "product") return;
	for (const { id } of draft.need("product", target.id).variants) {
		const size = draft.get("recipe", id);
		if (size?.scale) storeScaled(draft, size, size.scale);
	}
}

/** As `saveRecipe`, unless the recipe was changed after `at`, by itself or in its product's editor. */
export function saveRecipeIfLatest(draft, target, recipe, at) {
	const { id, targetType, productId } = target;
	const path = targetType === "variant" ? `variants/${id}/recipe` : "recipe";
	const isLatest = claimField(draft, productId ? "product" : "item", productId ?? id, path, at);
	if (isLatest) saveRecipe(draft, target, recipe);
}

/** The products and items that use an item: `{ kind, id, name }` each. */
export function usersOf(records, itemId, { withArchived = false } = {}) {
	const byRecipe = new Set(
		records
			.all("recipe")
			.filter((recipe) => recipe.lines.some((line) => line.itemId === itemId))
			.map((recipe) => recipe.productId ?? recipe.id),
	);
	const linked = (product) =>
		[product, ...optionsOf(product)].some((part) => part.itemId === itemId);
	const matching = (kind, uses) =>
		records
			.all(kind)
			.filter((record) => (withArchived || !record.archived) && uses(record))
			.map(({ id, name }) => ({ kind, id, name }));
	return [
		...matching("product", (product) => byRecipe.has(product.id) || linked(product)),
		...matching("item", (item) => byRecipe.has(item.id)),
	];
}
