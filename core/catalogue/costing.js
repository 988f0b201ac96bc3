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
import { optionsOf } from "./products.js";

const COST_PLACES = 8;

/** A Map from each item's id to the first change in its cost after `at`. */
function firstChangesAfter(records, at) {
	const first = new Map();
	for (const change of records.since("costChange", at + 1)) {
		const known = first.get(change.itemId);
		if (!known || change.at < known.at) first.set(change.itemId, change);
	}
	return first;
}

/**
 * A function from an item's id to its unit cost as of `at`, or now. An item with a recipe takes
 * its cost from it, through every level.
 */
export function unitCosts(records, at = Infinity) {
	const known = new Map();
	let changes;
	function boughtCostOf(item) {
		if (item.costAt <= at) return item.unitCost;
		changes ??= firstChangesAfter(records, at);
		const next = changes.get(item.id);
		return next?.previous ?? next?.unitCost ?? item.unitCost;
	}
	function costOf(itemId) {
		if (!known.has(itemId)) {
			const recipe = records.get("recipe", itemId);
			const item = records.get("item", itemId);
			if (recipe) known.set(itemId, costRecipe(recipe, costOf).perItemCost);
			else known.set(itemId, item ? boughtCostOf(item) : "0");
		}
		return known.get(itemId);
	}
	return costOf;
}

function costRecipe(recipe, costOf) {
	const lineCosts = recipe.lines.map(({ itemId, qty }) => multiply(qty, costOf(itemId)));
	const batchCost = sum(lineCosts);
	return { lineCosts, batchCost, perItemCost: divide(batchCost, recipe.yield) };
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
 * recipe nor item.
 */
export function stockUsedBy(records, { productId, variantId, options = [], qty }) {
	const product = records.get("product", productId);
	const recipe =
		(variantId && records.get("recipe", variantId)) || records.get("recipe", productId);
	const uses = {};
	const take = (itemId, amount) => {
		uses[itemId] = uses[itemId] ? add(uses[itemId], amount) : amount;
	};
	for (const line of recipe?.lines ?? []) {
		const perBatch = multiply(line.qty, qty);
		take(line.itemId, recipe.yield === "1" ? perBatch : divide(perBatch, recipe.yield));
	}
	if (product?.itemId) take(product.itemId, multiply(1, qty));
	const chosen = new Set(options.map(({ id }) => id));
	for (const option of product && chosen.size > 0 ? optionsOf(product) : []) {
		if (chosen.delete(option.id) && option.itemId) take(option.itemId, multiply(option.qty, qty));
	}
	return { uses, costed: Boolean(recipe || product?.itemId) };
}

/** What one of a product, or of its variant, costs to make, or null when it has no cost yet. */
export function productCost(records, { productId, variantId }, costOf = unitCosts(records)) {
	const { uses, costed } = stockUsedBy(records, { productId, variantId, qty: 1 });
	return costed ? valueOf(uses, costOf) : null;
}
