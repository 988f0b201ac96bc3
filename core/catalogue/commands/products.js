/** Saving, archiving and duplicating a product, and its price at a location. */
import { z } from "zod";
import * as field from "../../base/fields.js";
import { roundMoney } from "../../base/money.js";
import { Refusal } from "../../base/refusal.js";
import { phrase } from "../../language/messages.js";
import { claimField } from "../../records/edits.js";
import { convertLines, convertRecipe, convertSizes } from "../enteredUnits.js";
import { requireFreeNames, requireUniqueProductName } from "../productNames.js";
import { optionsOf } from "../products.js";
import { productSchema, whyBelowZero } from "../productSchema.js";
import { withRecipesAt } from "../recipeHistory.js";
import { itemsUsedBy, restoreItems, saveRecipe } from "../recipes.js";
import { withSharedChanges } from "../sharedGroups.js";

/** A product on the menu never uses an archived item: any that it needs are restored. */
function restoreItemsOf(draft, product) {
	if (!product.archived) restoreItems(draft, itemsUsedBy(draft, product));
}

export function putProduct(draft, product) {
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
	for (const sharer of withSharedChanges(draft, before, product)) putProduct(draft, sharer);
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

function requireNameToRestore(draft, { productId, archived }) {
	const product = draft.need("product", productId);
	if (product.archived && !archived) requireFreeNames(draft, [product], product.category);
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
		label: phrase("common.product"),
		right: "owner",
		schema: productSchema,
		saves: { kind: "product", reconcile: withGroupsInRange },
		quantities: productQuantities,
		checkNew: requireUniqueProductName,
		apply: saveProduct,
	},
	"product.archive": onProduct(
		{ label: phrase("menu.command.archive"), checkNew: requireNameToRestore },
		{ archived: z.boolean() },
		(draft, product, { archived }) => putProduct(draft, { ...product, archived }),
	),
	"product.duplicate": onProduct(
		{ label: phrase("menu.command.duplicate"), checkNew: requireUniqueCopyName },
		{ name: field.name },
		duplicate,
	),
	"product.price": onProduct(
		{ label: phrase("menu.command.price"), feature: "locationPrices" },
		{ locationId: field.id, price: field.blankable(field.amount) },
		setLocationPrice,
	),
};
