/** From an event's estimate to what to bring: products, batches to prepare, and materials. */
import { stockUsedBy } from "../catalogue/costing.js";
import { countDays } from "../base/days.js";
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
} from "../base/decimal.js";
import { isOfferedAt, optionsOf } from "../catalogue/products.js";
import { sumFigures } from "../records/tally.js";
import { onHand } from "../stock/stock.js";

// Three thirds can add up to a hair over one, which must not call for another whole batch.
const tidy = (qty) => round(qty, 6);

const hasChoices = ({ variants, modifierGroups }) => variants.length + modifierGroups.length > 0;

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
 * The products on offer at the event, as `{ product, estimate, progress, uses, costed }`, given
 * what `estimateSales` returns. `uses` is the stock that one of them takes.
 */
export function expectedProducts(records, event, { basis, units, progress }) {
	// Imported days name no variants or options, and would thin the mix.
	const rungUp = basis?.totals.filter(({ figures }) => figures.orders) ?? [];
	const mixOf = ({ id }) => sumFigures(rungUp.map(({ figures }) => figures.products[id] ?? {}));
	return records
		.all("product")
		.filter((product) => isOfferedAt(product, event.locationId))
		.map((product) => ({
			product,
			estimate: units[product.id] ?? "0",
			progress,
			...averageUse(records, product, hasChoices(product) ? mixOf(product) : {}),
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

/**
 * The `batches` and `materials` for planned products, as `{ item, need, stock, short }`. A batch
 * adds the `count` to prepare and what that `makes`. Each item is netted against its stock once.
 */
export function planStock(records, { locationId }, products) {
	const needs = new Map();
	const take = (itemId, qty) => needs.set(itemId, add(needs.get(itemId) ?? 0, qty));
	for (const { uses, left } of products) {
		for (const itemId in uses) take(itemId, multiply(uses[itemId], left));
	}
	const batches = [];
	const materials = [];
	for (const itemId of parentsFirst(records, [...needs.keys()])) {
		const need = tidy(needs.get(itemId) ?? 0);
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
		for (const line of recipe.lines) take(line.itemId, multiply(line.qty, count));
	}
	return { batches, materials };
}

/** Each day left keeps its share of the plan, so a busy Saturday can't leave Sunday with nothing. */
function stillToSell(qty, event, { product, progress }) {
	if (!progress) return qty;
	const share = divide(qty, countDays(event.startDate, event.endDate));
	const today = max(subtract(share, progress.products[product.id]?.qty ?? 0), 0);
	return roundUp(tidy(add(today, multiply(share, progress.daysLeft - 1))));
}

/**
 * Gives each `expected` product a `qty`: its override, else what a saved plan `fixed`, else the
 * `suggested` estimate with its buffer. Stock is needed for what is `left` of that to sell.
 */
export function planProducts(event, expected, choices = {}) {
	const { bufferPercent = "0", overrides = {}, fixed = null } = choices;
	const factor = add(1, divide(bufferPercent, 100));
	return expected.map((row) => {
		const { id } = row.product;
		const suggested = roundUp(tidy(multiply(row.estimate, factor)));
		const planned = fixed ? (fixed[id] ?? "0") : suggested;
		const qty = overrides[id] ?? planned;
		return {
			...row,
			suggested,
			planned,
			qty,
			isSet: id in overrides,
			left: stillToSell(qty, event, row),
		};
	});
}

/** Whether the estimate has moved away from the quantities that a saved plan fixed. */
export const isOutdated = (products) =>
	products.some(({ isSet, qty, suggested }) => !isSet && qty !== suggested);

export function planEvent(records, event, expected, choices) {
	const products = planProducts(event, expected, choices);
	return { products, ...planStock(records, event, products) };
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
