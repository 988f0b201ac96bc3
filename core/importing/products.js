/** Putting the rows of a file or a scanned menu on the menu, without making duplicates. */
import { z } from "zod";
import productCommands from "../catalogue/commands/products.js";
import { eachInSteps } from "./csv/steps.js";
import { add, max, subtract } from "../base/decimal.js";
import * as field from "../base/fields.js";
import { LIMITS } from "../base/limits.js";
import { roundMoney } from "../base/money.js";
import { nameKey } from "../base/fold.js";
import { Refusal } from "../base/refusal.js";

const namedOnce = (variants, context) =>
	field.distinct("name", "Two variants share this name.")(
		variants.map(({ name }) => ({ name: nameKey(name) })),
		context,
	);

/** A variant's price is its full price, not its difference from the product's. */
export const productRowSchema = z.object({
	name: field.name,
	price: field.amount,
	category: field.shortText.default(""),
	variants: field
		.listOf(z.object({ name: field.name, price: field.amount }))
		.superRefine(namedOnce)
		.default([]),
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
 * Pairs each row with the product that it would update, as `{ row, product }`. A row without a
 * category takes the only product of its name, unless another row names that one in full.
 */
export function* matchProducts(products, rows) {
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
		if (listed.has(key)) throw new Refusal("invalid", `${row.name} is listed twice.`);
		listed.add(key);
	});
	const unclaimed = (product) => (product && !listed.has(productKey(product)) ? product : null);
	const matches = [];
	yield* eachInSteps(rows, [0.6, 1], (row) =>
		matches.push({
			row: { ...row, category: spell(row.category) },
			product: menu.exactly(row) ?? unclaimed(menu.byNameAlone(row)),
		}),
	);
	return matches;
}

/**
 * A variant that the row leaves out stays, as it may have a recipe. It keeps its price when the row
 * prices others, and follows the product's when the row has no variants at all.
 */
function pricesAfter(product, row, currency) {
	const basePrice = roundMoney(row.price, currency);
	const deltaOf = (price) => subtract(roundMoney(price, currency), basePrice);
	const listed = new Map(row.variants.map((variant) => [nameKey(variant.name), variant]));
	const kept = (product?.variants ?? []).map((variant) => {
		const anchor = row.variants.length > 0 ? product.basePrice : basePrice;
		const price = listed.get(nameKey(variant.name))?.price ?? add(anchor, variant.priceDelta);
		listed.delete(nameKey(variant.name));
		return { ...variant, priceDelta: deltaOf(max(price, 0)) };
	});
	const added = [...listed.values()].map(({ name, price }) => ({
		name,
		priceDelta: deltaOf(price),
	}));
	return { basePrice, variants: [...kept, ...added] };
}

/** What saving a match does: "added", "restored", "updated" or "unchanged". */
export function outcomeOf({ row, product }, currency) {
	if (!product) return "added";
	if (product.archived) return "restored";
	const { basePrice, variants } = pricesAfter(product, row, currency);
	const isSame =
		basePrice === product.basePrice &&
		variants.every(({ priceDelta }, index) => priceDelta === product.variants[index]?.priceDelta);
	return isSame ? "unchanged" : "updated";
}

/** Saves a match and returns the product's id. Its recipes, options and spelling are left alone. */
export function importProduct(draft, { row, product }, newId) {
	const { business } = draft;
	if (outcomeOf({ row, product }, business.currency) === "unchanged") return product.id;
	const { schema, apply } = productCommands["product.save"];
	const { basePrice, variants } = pricesAfter(product, row, business.currency);
	if (variants.length > LIMITS.lines) {
		throw new Refusal("limit", `${row.name} would have more than ${LIMITS.lines} variants.`);
	}
	const details = field.parse(schema, {
		...(product ?? { id: newId(), name: row.name, category: row.category }),
		basePrice,
		variants: variants.map((variant) => ({ ...variant, id: variant.id ?? newId() })),
	});
	if (product?.archived) draft.put("product", { ...product, archived: false });
	apply(draft, details, { business });
	return details.id;
}
