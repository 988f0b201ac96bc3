/** The prices, costs and margins of a product while it is being typed. */
import { add } from "../base/decimal.js";
import { variantsOf } from "./choices.js";
import { switchedOn } from "./productForm.js";
import { costDraft, NO_RECIPE, recipeOfSize, typedPrice } from "./recipeDraft.js";

/** What a half-typed product gives its variants: its price, tax, recipe and finished item. */
export function productBase(typed) {
	const { basePrice, taxRateId, recipe, itemId, weightUnit, batch, takesCost, cost } =
		switchedOn(typed);
	return {
		price: typedPrice(basePrice),
		taxRateId,
		recipe,
		soldItemId: itemId,
		weightUnit,
		batch,
		plainCost: takesCost ? typedPrice(cost) : undefined,
	};
}

/** The `{ price, cost, margin }` of a variant of `productBase`, or of the product without one. */
export function draftMargin(records, base, { priceDelta = "0", recipe = NO_RECIPE } = {}) {
	const price = base.price && add(base.price, priceDelta);
	const used = recipeOfSize(records, base.recipe, recipe);
	const { cost, margin } = costDraft(records, used, { ...base, price });
	return { price, cost, margin };
}

/** A `draftMargin` for each way that the till would sell a half-typed product. */
export function draftMargins(records, typed) {
	const base = productBase(typed);
	const variants = variantsOf(switchedOn(typed));
	if (variants.length === 0) return [draftMargin(records, base)];
	return variants.map((variant) => draftMargin(records, base, variant));
}
