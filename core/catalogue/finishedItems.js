/** The finished item behind a product that is bought ready to sell, or made ahead. */

/** A weighed product's cost is for one of its unit of weight. */
export const unitOf = (product) => product.weightUnit ?? "pc";

export const isBought = (records, item, unit) =>
	item?.kind === "finished" && item.unit === unit && !records.get("recipe", item.id);

export function onlyItemIn(recipe) {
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

/** An item that a plain cost made, until its owner enters stock or a low-stock level for it. */
export const isCostOnly = (item) => Boolean(item?.costOnly) && item.lowStockLevel === null;

/** The item with a recipe that a product is sold from, or null. */
export const madeItemOf = (records, { itemId }) =>
	(itemId && records.get("recipe", itemId) && records.get("item", itemId)) || null;

/** The only product that sells an item, if one piece of it is all that a sale takes. Otherwise null. */
export function soleProductOf(records, item) {
	const selling = records
		.all("product")
		.filter(({ itemId, archived }) => itemId === item.id && !archived);
	if (selling.length !== 1) return null;
	const [product] = selling;
	const takesMore =
		product.weightUnit || product.variants.length > 0 || records.get("recipe", product.id);
	return takesMore ? null : product;
}
