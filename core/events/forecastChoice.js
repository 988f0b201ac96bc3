/** The estimate against the suggestion: whether they differ enough to ask, and why. */
import { sumOf } from "./salesPattern.js";

const WORTH_ASKING = 0.1;

const estimated = (row) => Number(row.estimate);
const expected = (row) => Number(row.suggestion.expected);
const toBring = (row) => Number(row.suggestion.qty);

/**
 * The largest part of the way from the estimate to the suggestion, as `{ cause, percent }`. The
 * cause is "preOrders", "trialDays", "market", "weekday", "newProduct", "trend", "mix" or
 * "perishables".
 */
function mainReason(rows, suggestion, preOrdered) {
	const estimate = sumOf(rows, estimated);
	const sales = sumOf(rows, expected);
	// The pattern also counts products that aren't on offer here.
	const onOffer = sales / sumOf([...suggestion.products.values()], (product) => product.expected);
	const byAverageDay = suggestion.byAverageDay * onOffer;
	const byWeekday = sumOf(suggestion.byWeekday, ({ units }) => units) * onOffer;
	const newProduct = sumOf(
		rows.filter((row) => row.suggestion.isNew),
		(row) => expected(row) - estimated(row),
	);
	const steps = {
		[suggestion.isFromMarket ? "market" : "weekday"]: byWeekday - byAverageDay,
		preOrders: -preOrdered,
		trialDays: suggestion.hasTrialDays ? byAverageDay - (estimate - preOrdered) : 0,
		newProduct,
		trend: sales - byWeekday - newProduct,
		mix:
			sumOf(rows, (row) => Math.abs(expected(row) - estimated(row))) - Math.abs(sales - estimate),
		perishables: sumOf(rows, toBring) - sales,
	};
	const [[cause, units]] = Object.entries(steps).sort(([, a], [, b]) => Math.abs(b) - Math.abs(a));
	return { cause, percent: Math.round((100 * units) / (byAverageDay || estimate)) };
}

/**
 * Why the suggestion is over a tenth from the estimate, product by product, or null if it isn't.
 * Pre-orders in the estimate are a reason however few they are, as it would plan a standing one twice.
 */
export function whyForecastsDiffer(expectedProducts, outlook) {
	const { suggestion } = outlook;
	const preOrdered = Number(outlook.estimate.preOrdered);
	const gap = sumOf(expectedProducts, (row) =>
		Math.abs(Math.ceil(toBring(row)) - Math.ceil(estimated(row))),
	);
	const estimate = sumOf(expectedProducts, (row) => Math.ceil(estimated(row)));
	if (suggestion && gap > estimate * WORTH_ASKING) {
		return mainReason(expectedProducts, suggestion, preOrdered);
	}
	return preOrdered > 0 ? { cause: "preOrders" } : null;
}

/** What a plan goes by. Where the two differ, it is the suggestion until the owner has `picked`. */
export const forecastInUse = (reason, picked) => (reason ? (picked ?? "suggestion") : "estimate");
