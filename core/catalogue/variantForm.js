/** A variant as it is typed: how its price differs from its product's, and its recipe. */
import { z } from "zod";
import { add, isNegative, negate, subtract } from "../base/decimal.js";
import { asFault } from "../base/faults.js";
import * as field from "../base/fields.js";
import { variantSchema, whyBelowZero } from "./productSchema.js";
import { NO_RECIPE, typedPrice } from "./recipeDraft.js";
import { scaleSchema } from "./scaledRecipes.js";

/** A phone's number pad has no minus sign, so a variant is `cheaper` by its `difference`. */
export function variantFormValues({ id, name = "", priceDelta = "0", recipe = NO_RECIPE }, spell) {
	const cheaper = isNegative(priceDelta);
	const difference = priceDelta === "0" ? "" : spell(cheaper ? negate(priceDelta) : priceDelta);
	const { scale, ...own } = recipe;
	return {
		id,
		name,
		cheaper,
		difference,
		recipe: own,
		hasRecipe: own.lines.length > 0,
		isMultiple: Boolean(scale),
		scale: scale ?? { times: "", swaps: [] },
	};
}

/** Null while the difference isn't an amount. */
function typedDelta({ cheaper, difference }) {
	const size = typedPrice(difference || "0");
	return size && cheaper ? negate(size) : size;
}

/** Null until both the product's price and the typed difference are amounts. */
export function typedVariantPrice(basePrice, typed) {
	const delta = typedDelta(typed);
	return basePrice && delta && add(basePrice, delta);
}

/** What to type for a variant to sell at `price`. */
export function differenceForPrice(basePrice, price, spell) {
	const { cheaper, difference } = variantFormValues(
		{ priceDelta: subtract(price, basePrice) },
		spell,
	);
	return { cheaper, difference };
}

const typedVariant = z.preprocess(
	(typed) => ({
		...typed,
		recipe: typed.hasRecipe ? typed.recipe : NO_RECIPE,
		scale: typed.isMultiple ? typed.scale : null,
	}),
	variantSchema.omit({ priceDelta: true }).extend({
		cheaper: z.boolean(),
		difference: field.blankable(field.amount),
		scale: scaleSchema.nullable(),
	}),
);

/** `basePrice` is null until the product has one. */
export const variantFormSchema = (basePrice) =>
	typedVariant.transform(({ id, name, recipe, scale, ...price }, context) => {
		const variant = {
			id,
			name,
			priceDelta: typedDelta(price),
			recipe: scale ? { ...NO_RECIPE, scale } : recipe,
		};
		const reason = basePrice && whyBelowZero(basePrice, variant);
		if (reason) {
			context.addIssue({ code: "custom", message: asFault(reason), path: ["difference"] });
		}
		return variant;
	});
