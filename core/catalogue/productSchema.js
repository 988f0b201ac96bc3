/** What makes a product, a variant and an option group sound, for the forms and the commands. */
import { z } from "zod";
import { add, isNegative } from "../base/decimal.js";
import { fault } from "../base/faults.js";
import * as field from "../base/fields.js";
import { LIMITS } from "../base/limits.js";
import { phrase } from "../language/messages.js";
import { allergenList } from "./allergens.js";
import { recipeSchema, sizeRecipeSchema } from "./recipes.js";
import { WEIGHT_UNITS } from "./units.js";

const optionSchema = z
	.object({
		id: field.id,
		name: field.name,
		price: field.amount,
		itemId: field.blankable(field.id),
		qty: field.blankable(field.positiveQuantity),
		isDefault: z.boolean().nullish(),
		allergens: allergenList.nullish(),
	})
	.refine(({ itemId, qty }) => !itemId || qty, {
		message: fault("menu.option.needsQuantity"),
		path: ["qty"],
	});

export const groupSchema = z
	.object({
		id: field.id,
		name: field.name,
		min: field.wholeNumber(0),
		max: field.wholeNumber(1),
		options: field
			.someOf(optionSchema, fault("menu.group.needsOption"))
			.superRefine(field.distinct("id", fault("menu.option.listedTwice")))
			.superRefine(field.distinct("name", fault("menu.option.sameName"))),
	})
	.refine(({ min, max }) => min <= max, {
		message: fault("menu.group.belowMinimum"),
		path: ["max"],
	})
	.refine(({ min, options }) => min <= options.length, {
		message: fault("menu.group.tooFewOptions"),
		path: ["min"],
	});

/** A `recipe` that is left out stays as it is, and one with no lines is removed. */
export const variantSchema = z.object({
	id: field.id,
	name: field.name,
	priceDelta: field.signedAmount,
	isSole: z.boolean().optional(),
	recipe: sizeRecipeSchema.optional(),
});

export const whyBelowZero = (price, { name, priceDelta }) =>
	isNegative(add(price, priceDelta)) ? phrase("menu.variant.belowZero", { name }) : null;

export const productSchema = z.object({
	id: field.id,
	name: field.name,
	category: field.shortText.default(""),
	basePrice: field.amount,
	asksPrice: z.boolean().default(false),
	skipsQueue: z.boolean().default(false),
	// With one, the price and the recipe's yield are in this unit.
	weightUnit: field.blankable(field.oneOf(WEIGHT_UNITS)),
	allergens: field.blankable(allergenList),
	defaultVariantId: field.blankable(field.id),
	taxRateId: field.blankable(field.id),
	itemId: field.blankable(field.id),
	availableAt: field.blankable(field.listOf(field.id)),
	variants: field
		.listOf(variantSchema)
		.superRefine(field.distinct("id", fault("menu.variant.listedTwice")))
		.default([]),
	modifierGroups: field.listOf(groupSchema).default([]),
	// A 1.0.0 phone's save lacks this, as its owner was changing one product only.
	sharesChanges: z.boolean().optional(),
	recipe: recipeSchema.optional(),
});

export const sharersSchema = field.listOf(field.id, LIMITS.countLines);
