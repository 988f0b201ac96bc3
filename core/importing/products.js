/** Putting the rows of a file or a scanned menu on the menu, without making duplicates. */
import { z } from "zod";
import { fault } from "../base/faults.js";
import productCommands from "../catalogue/commands/products.js";
import { phrase } from "../language/messages.js";
import { eachInSteps } from "./csv/steps.js";
import { add, compare, max, subtract } from "../base/decimal.js";
import * as field from "../base/fields.js";
import { LIMITS } from "../base/limits.js";
import { roundMoney } from "../base/money.js";
import { nameKey } from "../base/fold.js";
import { groupBy } from "../base/groupBy.js";
import { Refusal } from "../base/refusal.js";
import { boughtItemOf, takesPlainCost } from "../catalogue/finishedItems.js";
import { createPlainCostSetter } from "../stock/plainCost.js";
import { pairVariants } from "./sizes.js";
import { addTaxRate, changedTraits, needsNewRate, traitFields } from "./traits.js";

const namedOnce = (variants, context) =>
	field.distinct("name", fault("importing.product.variantsShareName"))(
		variants.map(({ name }) => ({ name: nameKey(name) })),
		context,
	);

/** A variant's price is its full price, not its difference from the product's. */
export const productRowSchema = z.object({
	name: field.name,
	price: field.amount,
	category: field.shortText.default(""),
	variants: field
		.listOf(z.object({ name: field.name, price: field.amount, cost: field.amount.optional() }))
		.superRefine(namedOnce)
		.default([]),
	cost: field.amount.optional(),
	...traitFields,
});

export const productKey = ({ name, category }) => `${nameKey(name)}\n${nameKey(category)}`;

/** Returns look-ups over products, in which one on the menu hides archived namesakes. */
export function* indexProducts(products, span) {
	const byKey = new Map();
	const onMenu = new Map();
	const archived = new Map();
	yield* eachInSteps(products, span, (product) => {
		const key = productKey(product);
		const name = nameKey(product.name);
		if (!product.archived || !byKey.has(key)) byKey.set(key, product);
		const byName = product.archived ? archived : onMenu;
		if (byName.has(name)) byName.get(name).push(product);
		else byName.set(name, [product]);
	});
	const named = (name) => onMenu.get(nameKey(name)) ?? archived.get(nameKey(name)) ?? [];
	return {
		named,
		exactly: (row) => byKey.get(productKey(row)),
		byNameAlone: ({ name, category }) =>
			!category && named(name).length === 1 ? named(name)[0] : null,
	};
}

/**
 * What a row is when the only other product of its name is in another category: a new product
 * ("apart"), that product ("same"), or that product if their prices say so ("likely").
 */
export const namesakesSchema = z.enum(["likely", "same", "apart"]).default("likely");

/** A category was renamed or merged if most rows that went the same way have kept their price. */
function likelyMoved(matches) {
	const wayOf = ({ row, namesake }) => `${nameKey(row.category)}\n${nameKey(namesake.category)}`;
	const keptPrice = ({ row, namesake }) => compare(row.price, namesake.basePrice) === 0;
	return [...groupBy(matches, wayOf).values()].flatMap((group) => {
		const kept = group.filter(keptPrice);
		return kept.length * 2 >= group.length ? group : kept;
	});
}

/**
 * Pairs each row with the product that it would update, as `{ row, product, namesake }`. A row without
 * a category takes the only product of its name, unless another row names that one in full.
 * `namesake` is a product in another category that the row could be.
 */
export function* matchProducts(products, rows, namesakes = "likely") {
	const menu = yield* indexProducts(products, [0, 0.3]);
	const spellings = new Map();
	const spell = (category) => {
		if (!spellings.has(nameKey(category))) spellings.set(nameKey(category), category);
		return spellings.get(nameKey(category));
	};
	new Set(products.map(({ category }) => category)).forEach(spell);

	const listed = new Set();
	yield* eachInSteps(rows, [0.3, 0.6], (row) => {
		const key = productKey(row);
		if (listed.has(key))
			throw new Refusal("invalid", phrase("importing.row.listedTwice", { name: row.name }));
		listed.add(key);
	});
	const isUnlisted = (product) => product && !listed.has(productKey(product));
	const matches = [];
	yield* eachInSteps(rows, [0.6, 0.9], (row) =>
		matches.push({
			row: { ...row, category: spell(row.category) },
			product: menu.exactly(row) ?? [menu.byNameAlone(row)].find(isUnlisted) ?? null,
		}),
	);

	const claimed = new Set(matches.map(({ product }) => product));
	const unmatched = matches.filter(({ product }) => !product);
	const atItsPrice = (free, row) =>
		free.find(({ basePrice }) => compare(basePrice, row.price) === 0);
	const theOnlyOne = (free) => (free.length === 1 ? free[0] : undefined);
	for (const pick of [atItsPrice, theOnlyOne]) {
		yield* eachInSteps(unmatched, [1, 1], (match) => {
			const free = menu.named(match.row.name).filter((product) => !claimed.has(product));
			match.namesake ??= pick(free, match.row);
			claimed.add(match.namesake);
		});
	}
	const doubtful = unmatched.filter(({ namesake }) => namesake);
	const moved = { apart: [], same: doubtful, likely: likelyMoved(doubtful) }[namesakes];
	for (const match of moved) match.product = match.namesake;
	return matches;
}

/**
 * A variant that the row leaves out stays, as it may have a recipe. It keeps its price when the row
 * prices others, and follows the product's when the row has no variants at all. Each variant comes
 * with the `cost` that the row gives it.
 */
function pricesAfter(product, row, currency) {
	const basePrice = roundMoney(row.price, currency);
	const listed = row.variants.map((size) => ({ ...size, price: roundMoney(size.price, currency) }));
	const pairs = product?.variants.length ? pairVariants(product, listed) : new Map();
	const kept = (product?.variants ?? []).map((variant) => {
		const anchor = listed.length > 0 ? product.basePrice : basePrice;
		const { price = max(add(anchor, variant.priceDelta), 0), cost } = pairs.get(variant.id) ?? {};
		return { ...variant, priceDelta: subtract(price, basePrice), cost };
	});
	const paired = new Set(pairs.values());
	const added = listed
		.filter((size) => !paired.has(size))
		.map(({ name, price, cost }) => ({ name, priceDelta: subtract(price, basePrice), cost }));
	return { basePrice, variants: [...kept, ...added] };
}

/** The costs that a row gives, as `{ variantId, cost }`, with the product's own last. */
const costsIn = (row, variants) =>
	[...variants.map(({ id, cost }) => ({ variantId: id, cost })), { cost: row.cost }].filter(
		({ cost }) => cost,
	);

/** Whether a row has a cost that won't be used, as a recipe already gives one. */
export const keepsRecipeCost = (records, { row, product }) =>
	Boolean(product) &&
	costsIn(row, pricesAfter(product, row, records.business.currency).variants).some(
		({ variantId }) => !takesPlainCost(records, product, variantId),
	);

/** What saving a match does: "added", "restored", "updated" or "unchanged". */
export function outcomeOf(records, { row, product }) {
	if (!product) return "added";
	if (product.archived) return "restored";
	const { basePrice, variants } = pricesAfter(product, row, records.business.currency);
	const isNewCost = ({ variantId, cost }) =>
		takesPlainCost(records, product, variantId) &&
		boughtItemOf(records, product, variantId)?.unitCost !== cost;
	const isSame =
		basePrice === product.basePrice &&
		variants.every(({ priceDelta }, index) => priceDelta === product.variants[index]?.priceDelta) &&
		Object.keys(changedTraits(records, product, row)).length === 0 &&
		!costsIn(row, variants).some(isNewCost);
	return isSame ? "unchanged" : "updated";
}

function importProduct(draft, { row, product }, context, setCost) {
	const { business } = draft;
	if (outcomeOf(draft, { row, product }) === "unchanged") return product.id;
	const { schema, apply } = productCommands["product.save"];
	const after = pricesAfter(product, row, business.currency);
	if (after.variants.length > LIMITS.lines) {
		throw new Refusal(
			"limit",
			phrase("importing.product.wouldHaveTooMany", { name: row.name, most: LIMITS.lines }),
		);
	}
	const variants = after.variants.map((variant) => ({
		...variant,
		id: variant.id ?? context.newId(),
	}));
	if (needsNewRate(draft, row)) addTaxRate(draft, row.tax, context);
	const details = field.parse(schema, {
		...(product ?? { id: context.newId(), name: row.name, category: row.category }),
		...changedTraits(draft, product, row),
		basePrice: after.basePrice,
		variants,
	});
	if (product?.archived) draft.put("product", { ...product, archived: false });
	apply(draft, details, { ...context, business });
	for (const { variantId, cost } of costsIn(row, variants)) {
		setCost({ productId: details.id, variantId }, cost);
	}
	return details.id;
}

/**
 * Saves matches and returns their products' ids. Recipes, options, spelling and categories are left
 * alone. `context` is `{ at, day, newId, taxIncluded }`.
 */
export function importProducts(draft, matches, context) {
	const setCost = createPlainCostSetter(draft, context);
	return matches.map((match) => importProduct(draft, match, context, setCost));
}
