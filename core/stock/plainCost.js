/**
 * The plain cost of a product that is bought ready to sell, such as a can. It is the unit cost of a
 * finished item, which the product is linked to or, for a variant, is the whole of its recipe.
 */
import { boughtItemOf, isCostOnly, takesPlainCost, unitOf } from "../catalogue/finishedItems.js";
import { saveRecipe, usersOf } from "../catalogue/recipes.js";
import { createItemSupply } from "./itemSupply.js";
import { changeCost } from "./costHistory.js";

/**
 * Returns `setCost({ productId, variantId }, unitCost)`, which leaves alone whatever doesn't take a
 * plain cost. `newId` names each item and cost change that it makes.
 */
export function createPlainCostSetter(draft, { at, day, newId }) {
	let itemFor;
	return ({ productId, variantId }, unitCost) => {
		const product = draft.need("product", productId);
		if (!takesPlainCost(draft, product, variantId)) return;
		const variant = product.variants.find(({ id }) => id === variantId);
		const linked = boughtItemOf(draft, product, variantId);
		if (!linked) itemFor ??= createItemSupply(draft, newId);
		const name = variant ? `${product.name} (${variant.name})` : product.name;
		const found = linked ?? itemFor(variantId ?? productId, name, unitOf(product));
		const item = draft.get("item", found.id) ? found : { ...found, costOnly: true };
		if (item.unitCost !== unitCost) changeCost(draft, item, { id: newId(), unitCost, at, day });
		if (linked) return;
		if (variant) {
			const recipe = { yield: "1", lines: [{ itemId: item.id, qty: "1" }] };
			saveRecipe(draft, { id: variantId, targetType: "variant", productId }, recipe);
		} else draft.put("product", { ...product, itemId: item.id });
	};
}

/** Unlinks a product from its bought item, which is archived if it was there only for this cost. */
export function endPlainCost(draft, productId) {
	const product = draft.need("product", productId);
	const item = boughtItemOf(draft, product);
	if (!item) return;
	draft.put("product", { ...product, itemId: null });
	if (isCostOnly(item) && usersOf(draft, item.id).length === 0)
		draft.put("item", { ...item, archived: true });
}

/** Sets one product's plain cost, or clears it with null. An item that is counted stays linked. */
export function setPlainCost(draft, { productId, unitCost }, context) {
	const item = boughtItemOf(draft, draft.need("product", productId));
	// A duplicate starts with its original's item, and mustn't change that one's cost.
	const leavesItem =
		isCostOnly(item) &&
		(unitCost === null || usersOf(draft, item.id, { withArchived: true }).length > 1);
	if (leavesItem) endPlainCost(draft, productId);
	if (unitCost === null && (leavesItem || !item)) return;
	createPlainCostSetter(draft, context)({ productId }, unitCost);
}
