/** Recommendations about the menu. Each gives its findings, or null when there is too little data. */
import { marginOf, productCost, unitCosts } from "../catalogue/costing.js";
import { add, compare, divide, isPositive, multiply, round, sum } from "../base/decimal.js";
import { withProduct } from "./breakdowns.js";
import { currentMargins, movedMargins, productMargins } from "../catalogue/margins.js";
import { descending, largestFirst } from "./ranking.js";

const LEAST_FALL = 2;
const BEST_SELLERS = 5;
const LEAST_SOLD = 10;
const THIN_MARGIN = 25;
const THIN_GAP = 15;
const LEAST_DAYS = 4;
const LEAST_AVERAGE = 5;
const SLOW_SHARE = 0.2;

const onMenu = (records) => records.all("product").filter((product) => !product.archived);

/** Items that purchases made dearer since their cost was last typed in, by id. */
function risenItems(records, costChanges) {
	const cheapest = new Map();
	for (const change of [...costChanges].sort((a, b) => a.at - b.at)) {
		const { itemId, previous, bought, day } = change;
		if (!bought) cheapest.delete(itemId);
		else if (
			isPositive(previous ?? 0) &&
			compare(previous, cheapest.get(itemId)?.was ?? previous) <= 0
		) {
			cheapest.set(itemId, { item: records.get("item", itemId), was: previous, day });
		}
	}
	return new Map([...cheapest].filter(([, { item, was }]) => compare(item.unitCost, was) > 0));
}

/** Unit costs as if these rises hadn't happened. */
const costsWithout = (records, rises) =>
	unitCosts({
		get: (kind, id) =>
			kind === "item" && rises.has(id)
				? { ...rises.get(id).item, unitCost: rises.get(id).was }
				: records.get(kind, id),
	});

/** Whether an item that `matches` goes straight into a product or any of its variants. */
function takesAny(records, product, matches) {
	const isInRecipe = ({ id }) => records.get("recipe", id)?.lines.some(matches);
	return matches(product) || isInRecipe(product) || product.variants.some(isInRecipe);
}

/** The `most` margins that purchases cut furthest, each with the `rise` that did most of it. */
export function fallenMargins(records, costChanges, most) {
	if (!costChanges.some((change) => change.bought)) return null;
	const rises = risenItems(records, costChanges);
	if (rises.size === 0) return [];
	const isMade = ({ itemId }) => records.get("recipe", itemId);
	const mayHaveRisen = (line) => rises.has(line.itemId) || isMade(line);
	const touched = onMenu(records).filter((product) => takesAny(records, product, mayHaveRisen));
	const costOf = costsWithout(records, rises);
	const marginsOf = currentMargins(records);
	const before = touched.flatMap((product) => productMargins(records, product, { costOf }));
	const after = touched.flatMap((product) => marginsOf(product));
	function mainRise(row) {
		const product = records.get("product", row.productId);
		const mayGoIn = ([id]) =>
			takesAny(records, product, (line) => line.itemId === id || isMade(line));
		const costs = [...rises].filter(mayGoIn).map(([itemId, rise]) => ({
			rise,
			cost: productCost(records, row, costsWithout(records, new Map([[itemId, rise]]))),
		}));
		return costs.reduce((a, b) => (compare(b.cost, a.cost) < 0 ? b : a)).rise;
	}
	return movedMargins(before, after)
		.filter((row) => compare(add(row.margin, LEAST_FALL), row.marginBefore) <= 0)
		.slice(0, most)
		.map((row) => ({ ...row, rise: mainRise(row) }));
}

/**
 * Best sellers whose margin today is low, or far under the `usual` one of all that sold. A product
 * with variants is judged by its thinnest. `sold` comes from `unitsSold`.
 */
export function thinBestSellers(records, sold) {
	const marginsOf = currentMargins(records);
	const sellers = Array.from(sold.keys(), (id) => withProduct(records, { id, qty: sold.get(id) }));
	const costed = largestFirst(sellers, "qty").flatMap(({ id, qty }, rank) => {
		const product = records.get("product", id);
		if (!product || product.archived || qty <= 0) return [];
		const rows = marginsOf(product).filter((row) => row.margin !== null);
		return rows.length > 0 ? { row: largestFirst(rows, "margin").at(-1), product, qty, rank } : [];
	});
	const best = costed.filter(({ rank, qty }) => rank < BEST_SELLERS && qty >= LEAST_SOLD);
	if (best.length === 0) return null;
	const total = (key) => sum(costed.map(({ row, qty }) => multiply(row[key], qty)));
	const usual = marginOf(total("netPrice"), total("cost"));
	return best
		.map(({ row, ...seller }) => ({ ...row, ...seller, usual }))
		.filter(({ margin }) => margin < THIN_MARGIN || compare(add(margin, THIN_GAP), usual) <= 0);
}

/**
 * Products on sale that sold under a fifth of the `average` product, slowest first. Each is judged
 * over those of the selling `days` on which it was on the menu.
 */
export function slowProducts(records, sold, days) {
	const rows = onMenu(records)
		.filter(({ soldOutAt, availableAt }) => soldOutAt.length === 0 && availableAt?.length !== 0)
		.map(({ id, name, addedOn }) => ({
			id,
			productId: id,
			name,
			qty: sold.get(id) ?? "0",
			sellingDays: days.filter((day) => !addedOn || day >= addedOn).length,
		}))
		.filter(({ sellingDays }) => sellingDays >= LEAST_DAYS);
	if (rows.length < 2) return null;
	const total = (key) => sum(rows.map((row) => row[key]));
	const daily = divide(total("qty"), total("sellingDays"));
	const judged = rows
		.map((row) => ({ ...row, average: round(multiply(daily, row.sellingDays), 0) }))
		.filter(({ average }) => average >= LEAST_AVERAGE);
	if (judged.length === 0) return null;
	return judged
		.filter(({ qty, average }) => compare(qty, multiply(average, SLOW_SHARE)) < 0)
		.sort((a, b) => descending(b.qty, a.qty));
}
