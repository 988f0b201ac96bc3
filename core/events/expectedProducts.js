/** The products of an event's plan: how many of each to expect, and the stock that one takes. */
import { divide, isPositive, max, multiply, round, subtract, sum } from "../base/decimal.js";
import { needsAnswers } from "../catalogue/choices.js";
import { UNITS } from "../catalogue/units.js";
import { stockUsedBy, unitCosts, valueOf } from "../catalogue/costing.js";
import { basePriceAt, isOfferedAt, netPriceOf, optionsOf } from "../catalogue/products.js";
import { sumFigures } from "../records/tally.js";
import { isPerishable } from "../stock/stock.js";
import { LIKELY_DEVIATIONS, likelyRange } from "./suggestion.js";

/** With fewer days than this, how far sales swing is a guess, and no reason to make more or less. */
const DAYS_TO_KNOW_SWING = 4;

const UNSOLD = { expected: 0, deviation: 0, isNew: false };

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

/**
 * What one sale of a weighed product weighs on average, in its unit, or one of that unit with none to
 * go by. An imported day has no weights, as its quantity is the weight.
 */
function averageWeight({ id, weightUnit }, totals = []) {
	const days = totals.flatMap(({ figures }) => figures.products?.[id] ?? []);
	const weightOn = ({ grams, qty = 0 }) => (grams ? divide(grams, UNITS[weightUnit].size) : qty);
	const weight = sum(days.map(weightOn));
	const count = sum(days.map(({ qty = 0 }) => qty));
	return isPositive(weight) && isPositive(count) ? divide(weight, count) : "1";
}

/** The stock that one of a product takes on average, in the mix in which it `sold`. */
function averageUse(records, product, sold, weight) {
	const variants = variantShares(records, product, sold).map(({ variantId, share }) =>
		stockUsedBy(records, { productId: product.id, variantId, qty: share, weight }),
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
 * How many deviations over the expected sales to make, or under when negative. One more is worth
 * making while the odds that it sells beat what a wasted one costs ÷ what a sold one earns.
 */
function deviationsToMake(margin, wastedCost) {
	if (!isPositive(wastedCost)) return 0;
	// Log odds ÷ 1.7 is close to the normal distribution's quantile.
	const deviations = Math.log(Number(divide(max(margin, 0), wastedCost))) / 1.7;
	return Math.min(Math.max(deviations, -LIKELY_DEVIATIONS), LIKELY_DEVIATIONS);
}

/**
 * The products on offer at the event, as `{ product, estimate, suggestion, uses, costed }`, given
 * its `outlook`. `uses` is the stock that one takes, and `weight` what a weighed one weighs.
 * The suggestion has the `expected` sales, their
 * `low` and `high`, the `qty` to bring, and whether the product `isNew`.
 */
export function expectedProducts(records, { locationId }, { estimate, suggestion }) {
	const costOf = unitCosts(records);
	// Imported days name no variants or options, and would thin the mix.
	const rungUp = estimate.basis?.totals.filter(({ figures }) => figures.orders) ?? [];
	const mixOf = ({ id }) => sumFigures(rungUp.map(({ figures }) => figures.products[id] ?? {}));
	const knowsSwing = suggestion?.days.length >= DAYS_TO_KNOW_SWING;

	function extraDeviations(product, mix, uses) {
		const perishable = Object.entries(uses).filter(([itemId]) => isPerishable(records, itemId));
		if (!knowsSwing || perishable.length === 0) return 0;
		const price = isPositive(mix.qty ?? 0)
			? divide(mix.sales ?? 0, mix.qty)
			: netPriceOf(product, basePriceAt(product, locationId, records.business), records.business);
		const margin = subtract(price, valueOf(uses, costOf));
		return deviationsToMake(margin, valueOf(Object.fromEntries(perishable), costOf));
	}

	return records
		.all("product")
		.filter((product) => isOfferedAt(product, locationId))
		.map((product) => {
			const mix = needsAnswers(product) ? mixOf(product) : {};
			const weight = product.weightUnit && averageWeight(product, estimate.basis?.totals);
			const { uses, costed } = averageUse(records, product, mix, weight);
			const sales = suggestion?.products.get(product.id) ?? UNSOLD;
			const qty = sales.expected + sales.deviation * extraDeviations(product, mix, uses);
			return {
				product,
				weight,
				uses,
				costed,
				estimate: estimate.units[product.id] ?? "0",
				suggestion: {
					...likelyRange(sales),
					expected: round(sales.expected, 1),
					qty: round(max(qty, 0), 1),
					isNew: sales.isNew,
				},
			};
		});
}
