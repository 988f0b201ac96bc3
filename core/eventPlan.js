/** From an event's estimate to what to bring: products, batches to prepare, and materials. */
import { stockUsedBy } from "./costing.js";
import {
	add,
	divide,
	isPositive,
	max,
	multiply,
	round,
	roundUp,
	subtract,
	sum,
} from "./decimal.js";
import { isOfferedAt, optionsOf } from "./products.js";
import { sumFigures } from "./records/tally.js";
import { onHand } from "./stock.js";

// Three thirds can add up to a hair over one, which must not call for another whole batch.
const tidy = (qty) => round(qty, 6);

const scaled = (uses, factor) =>
	Object.fromEntries(Object.entries(uses).map(([itemId, qty]) => [itemId, multiply(qty, factor)]));

/** The share of a product's sales that each variant took. With none sold, they share evenly. */
function variantShares(records, product, { qty = 0, variants = {} }) {
	if (product.variants.length === 0) return [{ variantId: null, share: "1" }];
	const weights = product.variants.map(({ id }) => [id, max(variants[id]?.qty ?? 0, 0)]);
	if (records.get("recipe", product.id)) {
		weights.push([null, max(subtract(qty, sum(weights.map(([, sold]) => sold))), 0)]);
	}
	const whole = sum(weights.map(([, sold]) => sold));
	return isPositive(whole)
		? weights.map(([variantId, sold]) => ({ variantId, share: divide(sold, whole) }))
		: product.variants.map(({ id }, _, all) => ({ variantId: id, share: divide(1, all.length) }));
}

/** The stock that one of a product takes on average, in the mix in which it `sold`. */
function averageUse(records, product, sold) {
	const variants = variantShares(records, product, sold).map(({ variantId, share }) =>
		stockUsedBy(records, { productId: product.id, variantId, qty: share }),
	);
	const options = optionsOf(product).flatMap(({ id, itemId, qty }) => {
		const chosen = sold.options?.[id]?.qty ?? 0;
		if (!itemId || !isPositive(chosen)) return [];
		return { [itemId]: divide(multiply(qty, chosen), max(sold.qty ?? 0, chosen)) };
	});
	return {
		uses: sumFigures([...variants.map(({ uses }) => uses), ...options]),
		costed: variants.some(({ costed }) => costed),
	};
}

/**
 * The products on offer at the event, as `{ product, estimate, uses, costed }`, given what
 * `estimateSales` returns. `uses` is the stock that one of them takes.
 */
export function expectedProducts(records, event, { basis, units }) {
	// Imported days name no variants or options, and would thin the mix.
	const rungUp = basis?.totals.filter(({ figures }) => figures.orders) ?? [];
	const mixOf = ({ id, variants, modifierGroups }) =>
		variants.length + modifierGroups.length > 0
			? sumFigures(rungUp.map(({ figures }) => figures.products[id] ?? {}))
			: {};
	return records
		.all("product")
		.filter((product) => isOfferedAt(product, event.locationId))
		.map((product) => ({
			product,
			estimate: units[product.id] ?? "0",
			...averageUse(records, product, mixOf(product)),
		}));
}

/** These items and all that go into them, each after every item that is made from it. */
function parentsFirst(records, itemIds) {
	const done = new Set();
	function visit(itemId) {
		if (done.has(itemId)) return;
		for (const line of records.get("recipe", itemId)?.lines ?? []) visit(line.itemId);
		done.add(itemId);
	}
	itemIds.forEach(visit);
	return [...done].reverse();
}

/** Nets each item against its stock once, and turns whole batches of the rest into materials. */
function explode(records, locationId, direct) {
	const needs = { ...direct };
	const [batches, materials] = [[], []];
	for (const itemId of parentsFirst(records, Object.keys(direct))) {
		const need = tidy(needs[itemId] ?? 0);
		if (!isPositive(need)) continue;
		const stock = max(onHand(records, itemId, locationId), 0);
		const short = max(tidy(subtract(need, stock)), 0);
		const row = { item: records.get("item", itemId), need, stock, short };
		const recipe = records.get("recipe", itemId);
		if (!recipe) {
			materials.push(row);
			continue;
		}
		const count = roundUp(divide(short, recipe.yield));
		batches.push({ ...row, count, makes: multiply(count, recipe.yield) });
		for (const line of recipe.lines) {
			needs[line.itemId] = add(needs[line.itemId] ?? 0, multiply(line.qty, count));
		}
	}
	return { batches, materials };
}

/**
 * The plan for `expected` products. Each product's `qty` is its override, else what a saved plan
 * `fixed`, else the `suggested` estimate with its buffer. Items are `{ item, need, stock, short }`,
 * and `batches` add the `count` to prepare and what that `makes`. What an event under way has
 * `sold` has already left the stock, so it needs no more. The three maps are by product id.
 */
export function planEvent(records, event, expected, choices = {}) {
	const { bufferPercent = "0", overrides = {}, fixed = null, sold = {} } = choices;
	const factor = add(1, divide(bufferPercent, 100));
	const products = expected.map((row) => {
		const { id } = row.product;
		const suggested = roundUp(tidy(multiply(row.estimate, factor)));
		const planned = fixed ? (fixed[id] ?? "0") : suggested;
		return { ...row, suggested, planned, qty: overrides[id] ?? planned };
	});
	const needs = sumFigures(
		products.map(({ product, qty, uses }) =>
			scaled(uses, max(subtract(qty, sold[product.id] ?? 0), 0)),
		),
	);
	return {
		products,
		isOutdated: products.some((row) => !(row.product.id in overrides) && row.qty !== row.suggested),
		...explode(records, event.locationId, needs),
	};
}

const byProduct = (rows) => Object.fromEntries(rows.map(({ productId, qty }) => [productId, qty]));

/** The choices that give a saved plan back or, without one, those that a new plan starts from. */
export const choicesOf = (saved) => ({
	bufferPercent: saved?.bufferPercent ?? "0",
	matchWeekdays: saved?.matchWeekdays ?? false,
	overrides: byProduct(saved?.overrides ?? []),
	fixed: saved ? byProduct(saved.products) : null,
});

/** The payload of `event.savePlan`. */
export const planToSave = (event, plan, { bufferPercent, matchWeekdays, overrides }) => ({
	id: event.id,
	bufferPercent,
	matchWeekdays,
	overrides: Object.entries(overrides).map(([productId, qty]) => ({ productId, qty })),
	products: plan.products
		.filter(({ qty }) => isPositive(qty))
		.map(({ product, qty }) => ({ productId: product.id, qty })),
	items: [...plan.batches, ...plan.materials].map(({ item, need }) => ({
		itemId: item.id,
		qty: need,
	})),
});
