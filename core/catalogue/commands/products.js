/** The menu: products with their variants, option groups, prices and availability. */
import { z } from "zod";
import { add, isNegative } from "../../base/decimal.js";
import * as field from "../../base/fields.js";
import { LIMITS } from "../../base/limits.js";
import { roundMoney } from "../../base/money.js";
import { isSameName } from "../../base/fold.js";
import { claimField } from "../../records/edits.js";
import { convertLines, convertRecipe, convertSizes } from "../enteredUnits.js";
import { categoriesOf, requireFreeNames, requireUniqueProductName } from "../productNames.js";
import { allergenList } from "../allergens.js";
import { withCategoryRenamed } from "../menuLayout.js";
import { optionsOf } from "../products.js";
import { withSharedChanges } from "../sharedGroups.js";
import { WEIGHT_UNITS } from "../units.js";
import { withRecipesAt } from "../recipeHistory.js";
import {
	itemsUsedBy,
	recipeSchema,
	restoreItems,
	saveRecipe,
	sizeRecipeSchema,
} from "../recipes.js";
import { Refusal } from "../../base/refusal.js";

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
		message: "Enter how much it uses.",
		path: ["qty"],
	});

export const groupSchema = z
	.object({
		id: field.id,
		name: field.name,
		min: field.wholeNumber(0),
		max: field.wholeNumber(1),
		options: field
			.someOf(optionSchema, "Add at least one option.")
			.superRefine(field.distinct("id", "This option is listed twice."))
			.superRefine(field.distinct("name", "Two options share this name.")),
	})
	.refine(({ min, max }) => min <= max, {
		message: "Can't be less than the minimum.",
		path: ["max"],
	})
	.refine(({ min, options }) => min <= options.length, {
		message: "There aren't that many options.",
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
	isNegative(add(price, priceDelta)) ? `${name} would sell for less than 0.` : null;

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
		.superRefine(field.distinct("id", "This variant is listed twice."))
		.default([]),
	modifierGroups: field.listOf(groupSchema).default([]),
	// A 1.0.0 phone's save lacks this, as its owner was changing one product only.
	sharesChanges: z.boolean().optional(),
	recipe: recipeSchema.optional(),
});

export const sharersSchema = field.listOf(field.id, LIMITS.countLines);

export const renameCategorySchema = z.object({ from: field.shortText, to: field.shortText });

/** A product on the menu never uses an archived item: any that it needs are restored. */
function restoreItemsOf(draft, product) {
	if (!product.archived) restoreItems(draft, itemsUsedBy(draft, product));
}

function update(draft, product) {
	draft.put("product", product);
	restoreItemsOf(draft, product);
}

/** An option keeps `isDefault` and `allergens` only when they say something, so copies stay alike. */
const storedOption = ({ isDefault, allergens, ...option }, currency) => ({
	...option,
	price: roundMoney(option.price, currency),
	...(isDefault && { isDefault }),
	...(allergens && { allergens }),
});

function saveProduct(draft, { recipe, sharesChanges, ...details }, { business, day }) {
	const price = (amount) => roundMoney(amount, business.currency);
	const before = draft.get("product", details.id);
	const product = {
		archived: false,
		soldOutAt: [],
		soldOutMarks: [],
		position: null,
		contains: null,
		locationPrices: [],
		...before,
		...details,
		addedOn: before ? before.addedOn : day,
		basePrice: price(details.basePrice),
		variants: details.variants.map(({ recipe: _, isSole, ...variant }) => ({
			...variant,
			priceDelta: price(variant.priceDelta),
			// Once the others are removed, the last variant is the only way to sell the product.
			...(details.variants.length === 1 &&
				(isSole || before?.variants.length > 1) && { isSole: true }),
		})),
		modifierGroups: details.modifierGroups.map((group) => ({
			...group,
			options: group.options.map((option) => storedOption(option, business.currency)),
		})),
	};
	product.variants.forEach((variant, index) => {
		const reason = whyBelowZero(product.basePrice, variant);
		if (reason) throw new Refusal("invalid", reason, { field: `variants.${index}.priceDelta` });
	});
	for (const { itemId } of [product, ...optionsOf(product)]) if (itemId) draft.need("item", itemId);
	for (const locationId of product.availableAt ?? []) draft.need("location", locationId);
	draft.put("product", product);

	const productId = product.id;
	if (recipe) saveRecipe(draft, { id: productId, targetType: "product", productId }, recipe);
	for (const { id, recipe: own } of details.variants) {
		if (own) saveRecipe(draft, { id, targetType: "variant", productId }, own);
	}
	for (const { id } of before?.variants ?? []) {
		const isGone = !product.variants.some((variant) => variant.id === id);
		if (isGone && draft.get("recipe", id)?.productId === productId) draft.remove("recipe", id);
	}
	restoreItemsOf(draft, product);
	if (!before || !sharesChanges) return;
	for (const sharer of withSharedChanges(draft, before, product)) update(draft, sharer);
}

/** One phone may ask for more choices than another has left in a group. */
const withGroupsInRange = (product, { sharesChanges }) => ({
	...product,
	sharesChanges,
	modifierGroups: product.modifierGroups
		.filter(({ options }) => options.length > 0)
		.map((group) => ({ ...group, min: Math.min(group.min, group.max, group.options.length) })),
});

const productQuantities = ({ recipe, variants, modifierGroups }, convert) => ({
	recipe: convertRecipe(recipe, convert),
	variants: convertSizes(variants, convert),
	modifierGroups: modifierGroups.map((group) => ({
		...group,
		options: convertLines(group.options, convert),
	})),
});

const onProduct = (definition, fields, change) => ({
	right: "owner",
	...definition,
	schema: z.object({ productId: field.id, ...fields }),
	apply: (draft, payload, context) =>
		change(draft, draft.need("product", payload.productId), payload, context),
});

function requireUniqueCopyName(draft, { productId, name }) {
	requireUniqueProductName(draft, { name, category: draft.need("product", productId).category });
}

/** The copy's id is the command's, and its recipes and finished item are those of its time. */
function duplicate(draft, product, { name }, context) {
	const then = withRecipesAt(draft, context.at);
	const withRecipe = (part, id) => ({ ...part, id, recipe: then.get("recipe", part.id) });
	const variants = product.variants.map((variant, index) =>
		withRecipe(variant, `${context.id}.${index}`),
	);
	const usual = product.variants.findIndex(({ id }) => id === product.defaultVariantId);
	const copy = {
		...withRecipe(product, context.id),
		name,
		variants,
		itemId: then.get("product", product.id)?.itemId ?? null,
		editedAt: null,
		archived: false,
		soldOutAt: [],
		soldOutMarks: [],
		defaultVariantId: variants[usual]?.id ?? null,
	};
	saveProduct(draft, copy, context);
}

/** Shares a group with some products, in place of any of the same name, and takes it off others. */
function copyGroup(draft, product, { groupId, toProductIds, offProductIds }) {
	const group = product.modifierGroups.find(({ id }) => id === groupId);
	if (!group) throw new Refusal("invalid", `${product.name} no longer has that group.`);
	for (const target of toProductIds.map((id) => draft.need("product", id))) {
		const isReplaced = ({ id, name }) => id === group.id || isSameName(name, group.name);
		const place = target.modifierGroups.findIndex(isReplaced);
		const modifierGroups = target.modifierGroups.filter((other) => !isReplaced(other));
		if (modifierGroups.length >= LIMITS.lines) {
			throw new Refusal("limit", `A product can have ${LIMITS.lines} groups at most.`);
		}
		modifierGroups.splice(place < 0 ? modifierGroups.length : place, 0, group);
		update(draft, { ...target, modifierGroups });
	}
	for (const target of offProductIds.map((id) => draft.need("product", id))) {
		const modifierGroups = target.modifierGroups.filter(({ id }) => id !== groupId);
		draft.put("product", { ...target, modifierGroups });
	}
}

function requireNameToRestore(draft, { productId, archived }) {
	const product = draft.need("product", productId);
	if (product.archived && !archived) requireFreeNames(draft, [product], product.category);
}

function requireNamesToMerge(draft, { from, to }) {
	const moving = draft
		.all("product")
		.filter(({ category, archived }) => category === from && !archived);
	requireFreeNames(draft, moving, to);
}

/** Another category's name merges the two, and a blank one leaves the products with none. */
function renameCategory(draft, { from, to }) {
	const products = draft.all("product");
	const category =
		categoriesOf(products).find((other) => other !== from && isSameName(other, to)) ?? to;
	for (const product of products) {
		if (product.category === from) draft.put("product", { ...product, category });
	}
	const { business } = draft;
	if (from === category || !business.categories.some(({ name }) => name === from)) return;
	const isMerged = products.some((product) => product.category === category);
	const categories = withCategoryRenamed(business.categories, from, category, isMerged);
	draft.put("business", { ...business, categories });
}

function setLocationPrice(draft, { id }, { locationId, price }, { business, at }) {
	const product = claimField(draft, "product", id, `locationPrices/${locationId}`, at);
	if (!product) return;
	const locationPrices = product.locationPrices.filter((other) => other.locationId !== locationId);
	if (price !== null)
		locationPrices.push({ locationId, price: roundMoney(price, business.currency) });
	draft.put("product", { ...product, locationPrices });
}

export default {
	"product.save": {
		label: "Product",
		right: "owner",
		schema: productSchema,
		saves: { kind: "product", reconcile: withGroupsInRange },
		quantities: productQuantities,
		checkNew: requireUniqueProductName,
		apply: saveProduct,
	},
	"product.archive": onProduct(
		{ label: "Product archived or restored", checkNew: requireNameToRestore },
		{ archived: z.boolean() },
		(draft, product, { archived }) => update(draft, { ...product, archived }),
	),
	"product.duplicate": onProduct(
		{ label: "Copy of a product", checkNew: requireUniqueCopyName },
		{ name: field.name },
		duplicate,
	),
	"product.copyGroup": onProduct(
		{ label: "Option group shared" },
		{ groupId: field.id, toProductIds: sharersSchema, offProductIds: sharersSchema.default([]) },
		copyGroup,
	),
	"product.renameCategory": {
		label: "Category renamed",
		right: "owner",
		schema: renameCategorySchema,
		checkNew: requireNamesToMerge,
		apply: renameCategory,
	},
	"product.price": onProduct(
		{ label: "Location price", feature: "locationPrices" },
		{ locationId: field.id, price: field.blankable(field.amount) },
		setLocationPrice,
	),
};
