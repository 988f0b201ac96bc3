/**
 * A product as it is typed. `has` holds the editor's switches. A section that is switched off keeps
 * its values, in case it goes back on, but they aren't saved.
 */
import { z } from "zod";
import { asFault } from "../base/faults.js";
import * as field from "../base/fields.js";
import { phrase, translated } from "../language/messages.js";
import { hasFeature } from "../team/plans.js";
import { isAlsoSoldPlain } from "./choices.js";
import { pictureSchema } from "./commands/layout.js";
import { costFormValues, costSwitchedOn } from "./costForm.js";
import { groupWithSharers } from "./groupForm.js";
import { productSchema, whyBelowZero } from "./productSchema.js";
import { isOwnRecipe, NO_RECIPE, recipeDraftOf, sizeDraftOf } from "./recipeDraft.js";
import { batchSchema } from "./recipes.js";
import { sharersOf } from "./sharedGroups.js";

const BLANK = {
	name: "",
	category: "",
	basePrice: "",
	asksPrice: false,
	skipsQueue: false,
	weightUnit: null,
	allergens: null,
	defaultVariantId: null,
	taxRateId: null,
	itemId: null,
	availableAt: null,
	variants: [],
	modifierGroups: [],
	locationPrices: [],
};

/** The form's first values, for a stored product or what is known of a new one. */
export function productFormValues(records, known, { locationIds, spell }) {
	const product = { ...BLANK, ...known };
	const { id, name, category, basePrice, itemId, availableAt, modifierGroups } = product;
	const recipe = recipeDraftOf(records, id);
	const costing = costFormValues(records, product, spell);
	// Prices that the plan hides stay out of the form, which could neither show nor mark them.
	const pricedAt = hasFeature(records.business, "locationPrices") ? locationIds : [];
	const prices = pricedAt.map((locationId) => {
		const local = product.locationPrices.find((price) => price.locationId === locationId);
		return { locationId, price: local ? spell(local.price) : "" };
	});
	return {
		id,
		name,
		category,
		basePrice: product.asksPrice && basePrice === "0" ? "" : basePrice && spell(basePrice),
		asksPrice: product.asksPrice,
		skipsQueue: product.skipsQueue,
		weightUnit: product.weightUnit ?? "kg",
		allergens: product.allergens,
		defaultVariantId: product.defaultVariantId,
		picture: records.get("productPhoto", id)?.picture ?? null,
		taxRateId: product.taxRateId,
		itemId,
		recipe,
		...costing.values,
		variants: product.variants.map((variant) => ({
			...variant,
			recipe: sizeDraftOf(records, variant.id),
		})),
		modifierGroups: modifierGroups.map((group) => ({
			...group,
			sharedWith: sharersOf(records, group, id),
		})),
		availableAt: availableAt ?? locationIds,
		prices,
		has: {
			recipe: recipe.lines.length > 0,
			...costing.has,
			weight: product.weightUnit !== null,
			variants: product.variants.length > 0,
			plain: isAlsoSoldPlain(product),
			groups: modifierGroups.length > 0,
			someLocations: availableAt !== null,
			prices: prices.some(({ price }) => price !== ""),
		},
	};
}

/** A list of variants starts with this, as a product with several can't be sold plain. */
export const REGULAR = translated({
	name: phrase("menu.variant.regular"),
	priceDelta: "0",
	recipe: NO_RECIPE,
});

const isRealChoice = ({ name, priceDelta, recipe }) =>
	name !== REGULAR.name || priceDelta !== REGULAR.priceDelta || isOwnRecipe(recipe);

function variantsToSave(variants, has) {
	if (!has.variants || !variants.some(isRealChoice)) return [];
	return variants.length === 1 ? [{ ...variants[0], isSole: !has.plain }] : variants;
}

/** The typed values without those of the sections that are switched off. */
export const switchedOn = ({ has, ...typed }) => ({
	...typed,
	basePrice: typed.basePrice || (typed.asksPrice ? "0" : ""),
	weightUnit: has.weight ? typed.weightUnit : null,
	recipe: has.recipe ? typed.recipe : NO_RECIPE,
	...costSwitchedOn({ has, ...typed }),
	variants: variantsToSave(typed.variants, has),
	modifierGroups: has.groups ? typed.modifierGroups : [],
	availableAt: has.someLocations ? typed.availableAt : null,
	prices: has.prices ? typed.prices : typed.prices.map((local) => ({ ...local, price: "" })),
});

function checkLocalPrices({ prices, variants }, context) {
	prices.forEach(({ price }, index) => {
		const reason = price && variants.map((variant) => whyBelowZero(price, variant)).find(Boolean);
		if (!reason) return;
		context.addIssue({
			code: "custom",
			message: asFault(reason),
			path: ["prices", index, "price"],
		});
	});
}

export const productFormSchema = z.preprocess(
	switchedOn,
	productSchema
		.extend({
			itemId: field.id.nullable(),
			takesCost: z.boolean(),
			cost: field.blankable(field.amount),
			batch: batchSchema.nullable(),
			modifierGroups: field.listOf(groupWithSharers),
			picture: pictureSchema,
			prices: z.array(z.object({ locationId: field.id, price: field.blankable(field.amount) })),
		})
		.superRefine(checkLocalPrices),
);
