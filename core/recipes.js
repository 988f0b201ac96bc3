/** What makes a recipe sound, and where an item is used. A recipe's id is its target's. */
import { z } from "zod";
import { distinct, id, listOf, positiveQuantity } from "./fields.js";
import { LIMITS } from "./limits.js";
import { optionsOf } from "./products.js";
import { Refusal } from "./refusal.js";

export const recipeSchema = z.object({
	yield: positiveQuantity,
	lines: listOf(z.object({ itemId: id, qty: positiveQuantity })).superRefine(
		distinct("itemId", "This item is already in the recipe."),
	),
});

/** Refuses recipes that lead back to themselves, or that nest too deep, starting with `itemId`. */
function checkNesting(records, itemId) {
	const depths = new Map();
	function depthOf(path) {
		const current = path.at(-1);
		if (path.indexOf(current) < path.length - 1) {
			const names = path.map((step) => records.get("item", step)?.name);
			const line = records.get("recipe", path[0]).lines.findIndex((row) => row.itemId === path[1]);
			throw new Refusal("invalid", `${names[0]} can't be made from itself: ${names.join(" → ")}.`, {
				field: `lines.${line}.itemId`,
			});
		}
		if (!depths.has(current)) {
			const lines = records.get("recipe", current)?.lines ?? [];
			depths.set(current, Math.max(0, ...lines.map((line) => 1 + depthOf([...path, line.itemId]))));
		}
		return depths.get(current);
	}
	const made = records.all("recipe").filter((recipe) => recipe.targetType === "item");
	for (const start of [itemId, ...made.map((recipe) => recipe.id)]) {
		if (depthOf([start]) > LIMITS.recipeDepth) {
			throw new Refusal("limit", `Recipes can nest ${LIMITS.recipeDepth} levels deep at most.`);
		}
	}
}

/** Stores a recipe for `{ id, targetType, productId }`. One with no lines is removed. */
export function saveRecipe(draft, target, recipe) {
	const owner =
		draft.get("recipe", target.id) ?? (draft.get("item", target.id) && { productId: null });
	if (owner && owner.productId !== target.productId) {
		throw new Refusal("conflict", "That recipe belongs to something else.");
	}
	if (recipe.lines.length === 0) {
		draft.remove("recipe", target.id);
		return;
	}
	for (const line of recipe.lines) draft.need("item", line.itemId);
	draft.put("recipe", { ...target, yield: recipe.yield, lines: recipe.lines });
	if (target.targetType === "item") checkNesting(draft, target.id);
}

/** The products and items, archived ones aside, that use an item: `{ kind, id, name }` each. */
export function usersOf(records, itemId) {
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
			.filter((record) => !record.archived && uses(record))
			.map(({ id, name }) => ({ kind, id, name }));
	return [
		...matching("product", (product) => byRecipe.has(product.id) || linked(product)),
		...matching("item", (item) => byRecipe.has(item.id)),
	];
}
