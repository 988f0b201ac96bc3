/** The part of the product form that says how it is costed: bought in, made to order or made ahead. */
import { changedFields } from "../records/changedFields.js";
import { boughtItemOf, isCostOnly, madeItemOf, unitOf } from "./finishedItems.js";
import { isOwnRecipe, recipeDraftOf } from "./recipeDraft.js";

// A yield of 1 left by mistake would put a whole batch's cost on one roll.
export const NO_BATCH = { yield: "", lines: [] };

/** Its first values and switches. An item that the cost or the batch stands for needs no picking. */
export function costFormValues(records, product, spell) {
	const item = boughtItemOf(records, product);
	const bought = item?.unitCost
		? { id: item.id, unit: item.unit, isCostOnly: isCostOnly(item) }
		: null;
	const made = madeItemOf(records, product);
	return {
		values: {
			cost: bought ? spell(item.unitCost) : "",
			bought,
			batch: made ? recipeDraftOf(records, made.id) : NO_BATCH,
			madeItemId: made?.id ?? null,
		},
		has: { ahead: Boolean(made), item: product.itemId !== null && !bought?.isCostOnly && !made },
	};
}

const suitsBoughtItem = ({ has, bought, weightUnit }) =>
	bought?.unit === unitOf({ weightUnit: has.weight ? weightUnit : null });

/** Whether nothing else in the form gives the product its cost. */
export function takesTypedCost(typed) {
	const { has, variants, itemId, bought } = typed;
	const hasSizeRecipes = has.variants && variants.some(({ recipe }) => isOwnRecipe(recipe));
	const sellsOtherItem = has.item && !(suitsBoughtItem(typed) && itemId === bought.id);
	return !(has.recipe || has.ahead || hasSizeRecipes || sellsOtherItem);
}

function linkedItemId(typed) {
	const { has, itemId, madeItemId, bought } = typed;
	if (has.ahead) return madeItemId;
	if (has.item) return itemId ?? "";
	return takesTypedCost(typed) && suitsBoughtItem(typed) && bought.isCostOnly ? bought.id : null;
}

/** What is saved of it, given its switches. */
export const costSwitchedOn = (typed) => ({
	itemId: linkedItemId(typed),
	takesCost: takesTypedCost(typed),
	cost: takesTypedCost(typed) ? typed.cost : "",
	batch: typed.has.ahead ? typed.batch : null,
});

/** The commands that go `before` and `after` the product's own. */
export function costCommands(
	{ id: productId, itemId, takesCost, cost, batch },
	{ records, opened, stored },
) {
	const setCost = (unitCost) => ["product.cost", { productId, unitCost }];
	const dropsCost =
		stored && itemId !== opened.itemId && isCostOnly(records.get("item", opened.itemId));
	const changesCost = takesCost && cost !== (itemId && opened.cost);
	const changesBatch = batch && changedFields(opened.batch, batch).length > 0;
	return {
		before: dropsCost ? [setCost(null)] : [],
		after: [
			...(changesCost ? [setCost(cost)] : []),
			...(changesBatch ? [["product.makeAhead", { productId, batch }]] : []),
		],
	};
}
