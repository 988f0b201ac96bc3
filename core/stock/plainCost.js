/**
 * The plain cost of a product that is bought ready to sell, such as a can. It is the unit cost of a
 * finished item, which the product is linked to or, for a variant, is the whole of its recipe.
 */
import { saveRecipe } from "../catalogue/recipes.js";
import { forgivingText } from "../base/fields.js";
import { nameKey } from "../base/fold.js";
import { LIMITS } from "../base/limits.js";
import { changeCost } from "./costHistory.js";

/** A weighed product's cost is for one of its unit of weight. */
const unitOf = (product) => product.weightUnit ?? "pc";

const isBought = (records, item, unit) =>
	item?.kind === "finished" && item.unit === unit && !records.get("recipe", item.id);

function onlyItemIn(recipe) {
	const isOneOfOne = recipe?.lines.length === 1 && recipe.lines[0].qty === recipe.yield;
	return isOneOfOne ? recipe.lines[0].itemId : null;
}

/** The item whose unit cost is all that a product or variant costs, or null. */
export function boughtItemOf(records, product, variantId) {
	const hasRecipe = ({ id }) => Boolean(records.get("recipe", id));
	const takesMore = variantId ? product.itemId : [product, ...product.variants].some(hasRecipe);
	const itemId = variantId ? onlyItemIn(records.get("recipe", variantId)) : product.itemId;
	const item = itemId && !takesMore ? records.get("item", itemId) : null;
	return isBought(records, item, unitOf(product)) ? item : null;
}

/** False where a recipe, or an item that is made, already gives the cost. */
export function takesPlainCost(records, product, variantId) {
	const targetIds = variantId ? [variantId] : product.variants.map(({ id }) => id);
	const isCosted =
		product.itemId || [product.id, ...targetIds].some((id) => records.get("recipe", id));
	return !isCosted || Boolean(boughtItemOf(records, product, variantId));
}

/** Returns a function from a name to a bought item of that name that nothing uses, or a new one. */
function createItemSupply(draft, newId) {
	const finished = draft.all("item").filter((item) => item.kind === "finished" && !item.archived);
	const byName = new Map(finished.map((item) => [nameKey(item.name), item]));
	const used = new Set([
		...draft.all("product").map(({ itemId }) => itemId),
		...draft.all("recipe").map(onlyItemIn),
	]);
	return (wanted, unit) => {
		for (let count = 1; ; count++) {
			const name = numbered(wanted, count);
			const item = byName.get(nameKey(name)) ?? newItem(newId(), name, unit);
			const isNew = !byName.has(nameKey(name));
			if (!isNew && (used.has(item.id) || !isBought(draft, item, unit))) continue;
			byName.set(nameKey(name), item);
			used.add(item.id);
			return item;
		}
	};
}

/** "Cola", then "Cola 2", cut to the longest that a name may be. */
function numbered(name, count) {
	const mark = count === 1 ? "" : ` ${count}`;
	return forgivingText(LIMITS.nameLength - mark.length).parse(name) + mark;
}

const newItem = (id, name, unit) => ({
	id,
	name,
	kind: "finished",
	unit,
	packs: [],
	lowStockLevel: null,
	archived: false,
});

/**
 * Returns `setCost({ productId, variantId }, unitCost)`, which leaves alone whatever doesn't take a
 * plain cost. `newId` names each item and cost change that it makes.
 */
export function createPlainCostSetter(draft, { at, day, newId }) {
	let itemNamed;
	return ({ productId, variantId }, unitCost) => {
		const product = draft.need("product", productId);
		if (!takesPlainCost(draft, product, variantId)) return;
		const variant = product.variants.find(({ id }) => id === variantId);
		const linked = boughtItemOf(draft, product, variantId);
		if (!linked) itemNamed ??= createItemSupply(draft, newId);
		const name = variant ? `${product.name} (${variant.name})` : product.name;
		const item = linked ?? itemNamed(name, unitOf(product));
		if (item.unitCost !== unitCost) changeCost(draft, item, { id: newId(), unitCost, at, day });
		if (linked) return;
		if (variant) {
			const recipe = { yield: "1", lines: [{ itemId: item.id, qty: "1" }] };
			saveRecipe(draft, { id: variantId, targetType: "variant", productId }, recipe);
		} else draft.put("product", { ...product, itemId: item.id });
	};
}
