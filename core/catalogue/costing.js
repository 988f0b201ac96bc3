/** What things cost to make: unit costs, recipes, margins, and the stock that a sale uses. */
import { CURRENCIES } from "../base/currencies.js";
import {
	add,
	divide,
	isNegative,
	multiply,
	percentOf,
	round,
	roundUp,
	subtract,
	sum,
} from "../base/decimal.js";
import { remember } from "../base/remember.js";
import { optionsOf } from "./products.js";
import { itemPerSale } from "./units.js";

const COST_PLACES = 8;

/** In one moment, typed costs come before purchases, and each goes by its id. */
const tieKeyOf = ({ id, bought }) => `${bought?.purchaseId ?? ""} ${id}`;

export const compareCostChanges = (a, b) => a.at - b.at || (tieKeyOf(a) < tieKeyOf(b) ? -1 : 1);

/** A Map from each item's id to the first change in its cost after `at`. */
function firstChangesAfter(records, at) {
	const first = new Map();
	for (const change of records.since("costChange", at + 1)) {
		const known = first.get(change.itemId);
		if (!known || compareCostChanges(change, known) < 0) first.set(change.itemId, change);
	}
	return first;
}

/**
 * A function from an item's id to its unit cost as of `at`, or now. An item with a recipe takes
 * its cost from it, through every level. What has no cost yet adds nothing, so to show a cost or a
 * margin use the function's `inFull(itemId)`, which is then null.
 */
export function unitCosts(records, at = Infinity) {
	let changes;
	function boughtCostOf(item) {
		const next = item.costAt > at && (changes ??= firstChangesAfter(records, at)).get(item.id);
		if (!next) return item.unitCost;
		// A first cost that was typed also serves for sales that are imported or backdated to before it.
		return next.bought ? next.previous : (next.previous ?? next.unitCost);
	}
	const costingOf = remember((itemId) => {
		const recipe = records.get("recipe", itemId);
		const item = records.get("item", itemId);
		if (recipe) return costRecipe(recipe, costingOf);
		const cost = item ? boughtCostOf(item) : null;
		return { cost: cost ?? "0", isFull: cost !== null };
	});
	const costOf = (itemId) => costingOf(itemId).cost;
	costOf.inFull = (itemId) => (costingOf(itemId).isFull ? costOf(itemId) : null);
	return costOf;
}

function costRecipe({ lines, yield: made }, costingOf) {
	const batchCost = sum(lines.map(({ itemId, qty }) => multiply(qty, costingOf(itemId).cost)));
	return {
		cost: divide(batchCost, made),
		isFull: lines.every(({ itemId }) => costingOf(itemId).isFull),
	};
}

/** The value of quantities of stock, given as `{ [itemId]: qty }`. */
export function valueOf(quantities, costOf) {
	const values = Object.keys(quantities).map((itemId) =>
		multiply(quantities[itemId], costOf(itemId)),
	);
	return round(sum(values), COST_PLACES);
}

/** The margin in percent, or null when there is no price or no cost yet. */
export const marginOf = (price, cost) =>
	cost === null || isNegative(price) ? null : percentOf(subtract(price, cost), price);

/** The lowest price, in whole coins, that leaves `margin` percent, which is under 100. */
export const priceForMargin = (cost, margin, currency) =>
	roundUp(divide(multiply(cost, 100), subtract(100, margin)), CURRENCIES[currency].digits);

/**
 * The stock that selling a line takes, as `{ [itemId]: qty }`. It stops at prepared and finished
 * items, whose own materials went at production. `costed` is false for a product with neither
 * recipe nor item. A weighed line takes its weight's share of both, and its options by the piece.
 */
export function stockUsedBy(records, sold) {
	const { productId, variantId, options = [], qty, weight } = sold;
	const share = weight ? multiply(weight, qty) : qty;
	const product = records.get("product", productId);
	const recipe =
		(variantId && records.get("recipe", variantId)) || records.get("recipe", productId);
	const uses = {};
	const take = (itemId, amount) => {
		uses[itemId] = uses[itemId] ? add(uses[itemId], amount) : amount;
	};
	for (const line of recipe?.lines ?? []) {
		const perBatch = multiply(line.qty, share);
		take(line.itemId, recipe.yield === "1" ? perBatch : divide(perBatch, recipe.yield));
	}
	if (product?.itemId) {
		const unit = sold.weightUnit ?? product.weightUnit;
		const each = unit ? itemPerSale(records.get("item", product.itemId), unit) : 1;
		take(product.itemId, multiply(each, share));
	}
	const chosen = new Set(options.map(({ id }) => id));
	for (const option of product && chosen.size > 0 ? optionsOf(product) : []) {
		if (chosen.delete(option.id) && option.itemId) take(option.itemId, multiply(option.qty, qty));
	}
	return { uses, costed: Boolean(recipe || product?.itemId) };
}

/** The `cost` of a result of `stockUsedBy`. It is `costed` only if all that it uses has a cost. */
export const costOfUse = ({ uses, costed }, costOf) => ({
	cost: valueOf(uses, costOf),
	costed: costed && Object.keys(uses).every((itemId) => costOf.inFull(itemId) !== null),
});

/** What one of a product, or of its variant, costs to make, or null when it has no cost yet. */
export function productCost(records, { productId, variantId }, costOf = unitCosts(records)) {
	const use = stockUsedBy(records, { productId, variantId, qty: 1 });
	const { cost, costed } = costOfUse(use, costOf);
	return costed ? cost : null;
}
