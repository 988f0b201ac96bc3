/**
 * A product, variant or option group as it is typed. `has` holds the editor's switches. A section
 * that is switched off keeps its values, in case it goes back on, but they aren't saved.
 */
import { z } from "zod";
import { isAlsoSoldPlain, variantsOf } from "./choices.js";
import {
	groupSchema,
	productSchema,
	sharersSchema,
	variantSchema,
	whyBelowZero,
} from "./commands/products.js";
import { pictureSchema } from "./commands/layout.js";
import { add, isNegative, negate, subtract } from "../base/decimal.js";
import * as field from "../base/fields.js";
import { asEdit } from "../records/edits.js";
import { hasFeature } from "../team/plans.js";
import { costCommands, costFormValues, costSwitchedOn } from "./costForm.js";
import {
	costDraft,
	isOwnRecipe,
	NO_RECIPE,
	recipeDraftOf,
	recipeOfSize,
	sizeDraftOf,
	typedPrice,
} from "./recipeDraft.js";
import { batchSchema } from "./recipes.js";
import { scaleSchema } from "./scaledRecipes.js";
import { hasGroup, sharersOf } from "./sharedGroups.js";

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
export const REGULAR = { name: "Regular", priceDelta: "0", recipe: NO_RECIPE };

const isRealChoice = ({ name, priceDelta, recipe }) =>
	name !== REGULAR.name || priceDelta !== REGULAR.priceDelta || isOwnRecipe(recipe);

function variantsToSave(variants, has) {
	if (!has.variants || !variants.some(isRealChoice)) return [];
	return variants.length === 1 ? [{ ...variants[0], isSole: !has.plain }] : variants;
}

const switchedOn = ({ has, ...typed }) => ({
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

const groupWithSharers = groupSchema
	.safeExtend({ sharedWith: sharersSchema })
	.refine(({ max, options }) => options.filter(({ isDefault }) => isDefault).length <= max, {
		message: "More options than this are chosen by default.",
		path: ["max"],
	});

function checkLocalPrices({ prices, variants }, context) {
	prices.forEach(({ price }, index) => {
		const message = price && variants.map((variant) => whyBelowZero(price, variant)).find(Boolean);
		if (!message) return;
		context.addIssue({ code: "custom", message, path: ["prices", index, "price"] });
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

/** Gives a group to the products that were ticked for it, and takes it off those that were unticked. */
function sharingCommands(productId, { sharedWith, ...group }, { records, opened }) {
	const before = opened.modifierGroups.find(({ id }) => id === group.id)?.sharedWith ?? [];
	const lacksIt = (id) => !before.includes(id) && !hasGroup(records.get("product", id), group);
	const toProductIds = sharedWith.filter(lacksIt);
	const offProductIds = before.filter((id) => !sharedWith.includes(id));
	if (toProductIds.length + offProductIds.length === 0) return [];
	return [["product.copyGroup", { productId, groupId: group.id, toProductIds, offProductIds }]];
}

/** The form's values without those that other commands save. */
const productIn = ({
	prices: _prices,
	picture: _picture,
	takesCost: _takesCost,
	cost: _cost,
	batch: _batch,
	modifierGroups,
	...product
}) => ({
	...product,
	modifierGroups: modifierGroups.map(({ sharedWith: _sharedWith, ...group }) => group),
	sharesChanges: true,
});

/**
 * The `[type, payload]` pairs that save the form's parsed values. `stored` is the product that it
 * `opened` with, unless it is a new one.
 */
export function productCommands(values, { records, opened, stored }) {
	const { id: productId, prices, picture, modifierGroups } = values;
	const product = productIn(values);
	const costing = costCommands(values, { records, opened, stored });
	return [
		...costing.before,
		["product.save", stored ? asEdit(stored, productIn(opened), product) : product],
		...costing.after,
		...prices
			.filter(({ price }, index) => price !== (opened.prices[index].price || null))
			.map((local) => ["product.price", { productId, ...local }]),
		...modifierGroups.flatMap((group) => sharingCommands(productId, group, { records, opened })),
		...(picture === opened.picture ? [] : [["product.photo", { productId, picture }]]),
	];
}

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
		const message = basePrice && whyBelowZero(basePrice, variant);
		if (message) context.addIssue({ code: "custom", message, path: ["difference"] });
		return variant;
	});

export const optionFormValues = (
	{ id, name = "", price = "0", itemId = null, qty, isDefault, allergens = null },
	spell,
) => ({
	id,
	name,
	isDefault: Boolean(isDefault),
	allergens,
	price: price === "0" ? "" : spell(price),
	usesStock: itemId !== null,
	itemId,
	qty: qty ?? "",
});

function typedOption({ usesStock, price, ...option }, index, context) {
	if (usesStock && !option.itemId) {
		context.addIssue({
			code: "custom",
			message: "Choose one.",
			path: ["options", index, "itemId"],
		});
	}
	return { ...option, price: price || "0", ...(!usesStock && { itemId: null, qty: null }) };
}

export const groupFormSchema = z.preprocess(
	(typed, context) => ({
		...typed,
		options: typed.options.map((option, index) => typedOption(option, index, context)),
	}),
	groupWithSharers,
);
