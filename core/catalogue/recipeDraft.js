/** What a recipe costs while it is being typed. A figure that can't be known yet is null. */
import { fault } from "../base/faults.js";
import { say } from "../language/messages.js";
import { marginOf, priceForMargin, unitCosts } from "./costing.js";
import { compare, divide, multiply, percentOf, sum } from "../base/decimal.js";
import { amount, positiveQuantity, quantity } from "../base/fields.js";
import { netPriceOf } from "./products.js";
import { recipeSchema, whyCircular } from "./recipes.js";
import { scaledRecipe, scaleSchema } from "./scaledRecipes.js";
import { itemPerSale } from "./units.js";
import { taxRateOf, withTax } from "./taxRates.js";

/** Saving a recipe with no lines removes it. */
export const NO_RECIPE = { yield: "1", lines: [] };

export const targetMarginSchema = quantity.refine(
	(margin) => compare(margin, 100) < 0,
	fault("recipes.target.under100"),
);

/** The menu price at which a product keeps `margin` percent, once any tax within it is paid. */
export function targetPrice({ cost, taxRateId }, margin, business) {
	const kept = priceForMargin(cost, margin, business.currency);
	return withTax(kept, taxRateOf({ taxRateId }, business), business.currency);
}

export const typedPrice = (text) => amount.safeParse(text).data ?? null;
const typedQuantity = (text) => positiveQuantity.safeParse(text).data ?? null;

export function recipeDraftOf(records, targetId) {
	const recipe = records.get("recipe", targetId) ?? NO_RECIPE;
	return { yield: recipe.yield, lines: recipe.lines };
}

/** A variant's draft, which is only its `scale` if it is a multiple of the product's recipe. */
export function sizeDraftOf(records, variantId) {
	const scale = records.get("recipe", variantId)?.scale;
	return scale ? { ...NO_RECIPE, scale } : recipeDraftOf(records, variantId);
}

/** False for a variant that is made just like its product. */
export const isOwnRecipe = ({ lines, scale }) => lines.length > 0 || Boolean(scale);

/** What a variant with the draft `own` is made by. A multiple of a half-typed recipe is none yet. */
export function recipeOfSize(records, base, own) {
	if (!own.scale) return isOwnRecipe(own) ? own : base;
	const { data: recipe } = recipeSchema.safeParse(base);
	const { data: scale } = scaleSchema.safeParse(own.scale);
	return recipe && scale ? scaledRecipe(records, recipe, scale) : NO_RECIPE;
}

/** What a product's finished item adds to one sale, as a list of one cost or of none. */
function finishedCosts(records, { soldItemId, weightUnit, batch, plainCost }, costOf) {
	if (plainCost !== undefined) return [plainCost];
	if (!batch && !soldItemId) return [];
	const cost = batch
		? costDraft(records, batch, { madeItemId: soldItemId }).cost
		: costOf(soldItemId);
	return [cost && multiply(cost, itemPerSale(records.get("item", soldItemId), weightUnit))];
}

/**
 * Gives `{ lines: [{ cost, share, circular, isUncosted }], batchCost, cost, margin }`, where `cost`
 * is for one.
 *
 * `madeItemId` is the item that the recipe makes, if it makes one, and `soldItemId` the finished
 * item that a product takes beside its recipe, whose `batch` or `plainCost` may be half typed too.
 * Only saved recipes are followed, and those have no cycle, so a draft with one can't loop.
 */
export function costDraft(
	records,
	recipe,
	{ price = null, taxRateId, madeItemId, ...finished } = {},
) {
	const costOf = unitCosts(records).inFull;
	const lines = recipe.lines.map(({ itemId, qty }) => {
		const circular = madeItemId ? whyCircular(records, madeItemId, itemId) : null;
		const used = circular ? null : typedQuantity(qty);
		const isUncosted = costOf(itemId) === null;
		// A blank line is left out of the total, but with a wrong or uncosted one there is no total.
		const isWrong = Boolean(circular) || (used === null && qty !== "");
		const cost = used && !isUncosted ? multiply(used, costOf(itemId)) : null;
		return { circular, isUncosted, cost, spoilsTotal: isWrong || (isUncosted && used !== null) };
	});
	const costs = lines.flatMap((line) => line.cost ?? []);
	const batchCost =
		costs.length === 0 || lines.some((line) => line.spoilsTotal) ? null : sum(costs);
	const made = typedQuantity(recipe.yield);
	const parts = [
		...(lines.length > 0 ? [batchCost && made && divide(batchCost, made)] : []),
		...finishedCosts(records, finished, costOf),
	];
	const cost = parts.length === 0 || parts.includes(null) ? null : sum(parts);
	const netPrice = price && netPriceOf({ taxRateId }, price, records.business);
	return {
		lines: lines.map((line) => ({
			circular: line.circular && say(line.circular),
			isUncosted: line.isUncosted,
			cost: line.cost,
			share: line.cost && batchCost && percentOf(line.cost, batchCost),
		})),
		batchCost,
		cost,
		netPrice,
		margin: price && marginOf(netPrice, cost),
	};
}
