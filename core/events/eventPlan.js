/** From an event's forecast to what to bring: products, batches to prepare, and materials. */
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
} from "../base/decimal.js";
import { sumFigures } from "../records/tally.js";
import { demandOf, openPreOrders } from "../sales/preOrders.js";
import { onHand } from "../stock/stock.js";
import { expectedProducts } from "./expectedProducts.js";
import { forecastInUse, whyForecastsDiffer } from "./forecastChoice.js";
import { pickedForecast } from "./markets.js";
import { outlookOf } from "./outlook.js";

// Three thirds can add up to a hair over one, which must not call for another whole batch.
const tidy = (qty) => round(qty, 6);

/**
 * What a plan starts from: the event's outlook, its `expected` products, the `reason` why the
 * estimate and the suggestion differ, if they do, which of them to `planBy`, and what is `preOrdered`.
 */
export function forecastEvent(records, event, dayTotals, today) {
	const outlook = outlookOf(records, event, dayTotals, today);
	const expected = expectedProducts(records, event, outlook);
	const reason = whyForecastsDiffer(expected, outlook);
	const { locationId, startDate, endDate: to } = event;
	const from = startDate > today ? startDate : today;
	return {
		...outlook,
		expected,
		preOrdered: demandOf(records, openPreOrders(records.all("preOrder"), { locationId, from, to })),
		reason,
		planBy: forecastInUse(reason, pickedForecast(records, event)),
	};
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

/** The stock for what is `left` of planned products and a forecast's pre-orders, by item. */
export const stockToSell = (products, { preOrdered }) =>
	sumFigures([
		preOrdered.uses,
		...products.flatMap(({ uses, left }) =>
			Object.entries(uses).map(([itemId, qty]) => ({ [itemId]: multiply(qty, left) })),
		),
	]);

function againstStock(records, { locationId }, itemId, need) {
	const stock = max(onHand(records, itemId, locationId), 0);
	const short = max(tidy(subtract(need, stock)), 0);
	return { item: records.get("item", itemId), need, stock, short };
}

/** The `batches` of `planStock`, and the `needs`: the `wanted` stock and what they take, by item id. */
export function planBatches(records, event, wanted) {
	const asked = new Map(Object.entries(wanted));
	const ask = (itemId, qty) => asked.set(itemId, add(asked.get(itemId) ?? 0, qty));
	const batches = [];
	const needs = new Map();
	for (const itemId of parentsFirst(records, [...asked.keys()])) {
		const need = tidy(asked.get(itemId) ?? 0);
		if (!isPositive(need)) continue;
		needs.set(itemId, need);
		const recipe = records.get("recipe", itemId);
		if (!recipe) continue;
		const row = againstStock(records, event, itemId, need);
		const count = roundUp(divide(row.short, recipe.yield));
		batches.push({ ...row, count, makes: multiply(count, recipe.yield) });
		for (const line of recipe.lines) ask(line.itemId, multiply(line.qty, count));
	}
	return { batches, needs };
}

/**
 * The `batches` and `materials` for the `wanted` stock, as `{ item, need, stock, short }`. A batch
 * adds the `count` to prepare and what that `makes`. Each item is netted against its stock once.
 */
export function planStock(records, event, wanted) {
	const { batches, needs } = planBatches(records, event, wanted);
	const materials = [...needs.keys()]
		.filter((itemId) => !records.get("recipe", itemId))
		.map((itemId) => againstStock(records, event, itemId, needs.get(itemId)));
	return { batches, materials };
}

/** Each day keeps its own share of the plan, so a busy Saturday can't leave Sunday with nothing. */
function stillToSell(qty, productId, progress) {
	if (!progress) return { today: "0", left: qty };
	const today = multiply(qty, progress.today);
	// Pre-orders came on top of the plan, so selling them uses none of it up.
	const { qty: sold = 0, preOrdered = 0 } = progress.products[productId] ?? {};
	const restOfToday = max(subtract(today, subtract(sold, preOrdered)), 0);
	return {
		today: roundUp(tidy(today)),
		left: roundUp(tidy(add(restOfToday, multiply(qty, progress.later)))),
	};
}

/**
 * Gives each of a forecast's products a `qty`: its override, else what a saved plan `fixed`, else
 * what is `forecast`, with its buffer. Of that, `today` is today's share, and `left` is still to sell.
 */
export function planProducts({ expected, progress, planBy }, choices = {}) {
	const { bufferPercent = "0", overrides = {}, fixed = null } = choices;
	const factor = add(1, divide(bufferPercent, 100));
	return expected.map((row) => {
		const { id } = row.product;
		const units = planBy === "suggestion" ? row.suggestion.qty : row.estimate;
		const forecast = roundUp(tidy(multiply(units, factor)));
		const planned = fixed ? (fixed[id] ?? "0") : forecast;
		const qty = overrides[id] ?? planned;
		return {
			...row,
			forecast,
			planned,
			qty,
			isSet: id in overrides,
			...stillToSell(qty, id, progress),
		};
	});
}

/** Whether the forecast has moved away from the quantities that a saved plan fixed. */
export const isOutdated = (products) =>
	products.some(({ isSet, qty, forecast }) => !isSet && qty !== forecast);

/** Whether the event's dates have changed since its plan was `saved`. */
export const isForOtherDates = (saved, event) =>
	Boolean(saved?.startDate) &&
	(saved.startDate !== event.startDate || saved.endDate !== event.endDate);

export function planEvent(records, event, forecast, choices) {
	const products = planProducts(forecast, choices);
	return { products, ...planStock(records, event, stockToSell(products, forecast)) };
}

const byProduct = (rows) => Object.fromEntries(rows.map(({ productId, qty }) => [productId, qty]));

/** The choices that give a saved plan back or, without one, those that a new plan starts from. */
export const choicesOf = (saved) => ({
	bufferPercent: saved?.bufferPercent ?? "0",
	overrides: byProduct(saved?.overrides ?? []),
	fixed: saved ? byProduct(saved.products) : null,
});

/**
 * The products that stock must cover. A saved plan may be out of date, so each takes the more of its
 * saved quantity and its forecast, unless the owner set it by hand for these very dates.
 */
export function productsToCover(event, forecast, saved) {
	const products = planProducts(forecast, choicesOf(saved));
	if (!saved) return products;
	const hasMoved = isForOtherDates(saved, event);
	// With no sales to go by, more days can only take more of the same.
	const stretch =
		hasMoved && !forecast.estimate.basis
			? divide(countDays(event.startDate, event.endDate), countDays(saved.startDate, saved.endDate))
			: 1;
	return products.map((row) => {
		if (row.isSet && !hasMoved) return row;
		const qty = max(roundUp(tidy(multiply(row.qty, stretch))), row.forecast);
		return { ...row, qty, ...stillToSell(qty, row.product.id, forecast.progress) };
	});
}

/** The payload of `event.savePlan`. */
export const planToSave = (event, plan, { bufferPercent, overrides }) => ({
	id: event.id,
	startDate: event.startDate,
	endDate: event.endDate,
	bufferPercent,
	overrides: Object.entries(overrides).map(([productId, qty]) => ({ productId, qty })),
	products: plan.products
		.filter(({ qty }) => isPositive(qty))
		.map(({ product, qty }) => ({ productId: product.id, qty })),
	items: [...plan.batches, ...plan.materials].map(({ item, need }) => ({
		itemId: item.id,
		qty: need,
	})),
});
