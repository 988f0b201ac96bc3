/** The suggestion: an event's sales from its market's own past, else the weekday and the trend. */
import { listDays } from "../base/days.js";
import { weekdayOf } from "./events.js";
import { basisWindow } from "./forecast.js";
import { asSellingDay, salesPattern, sumOf } from "./salesPattern.js";

/** Someone who is trying the till sells no more than this in a day. */
export const TRIAL_UNITS = 5;
const TRIAL_SHARE_OF_A_DAY = 1 / 5;

/** Days to come stray further from a pattern than those that it was drawn from. */
const VARIANCE_AHEAD = 1.5;

/** Four events in five sell within this many deviations of what is expected. */
export const LIKELY_DEVIATIONS = 1.28;

/** The whole units that a suggested product is likely to sell, as `{ low, high }`. */
export const likelyRange = ({ expected, deviation }) => ({
	low: Math.max(Math.round(expected - LIKELY_DEVIATIONS * deviation), 0),
	high: Math.round(expected + LIKELY_DEVIATIONS * deviation),
});

/** The selling days before today, oldest first: the `days` of real trade, and the `trials`. */
function sellingDays(dayTotals, today) {
	const all = dayTotals
		.filter(({ day }) => day < today)
		.map(asSellingDay)
		.filter(({ units }) => units > 0)
		.sort((a, b) => Date.parse(a.day) - Date.parse(b.day));
	const averageDay = sumOf(all, ({ units }) => units) / all.length;
	const isTrial = ({ units }) => units <= TRIAL_UNITS && units < averageDay * TRIAL_SHARE_OF_A_DAY;
	return { days: all.filter((day) => !isTrial(day)), trials: all.filter(isTrial) };
}

/** As for the estimate: the location's own days, unless only others have sold lately. */
function usualDays(days, locationId, today) {
	const { from } = basisWindow(today);
	const isRecent = ({ day }) => day >= from;
	const local = days.filter((day) => day.locationId === locationId);
	const hasOwn = days.some(isRecent) ? local.some(isRecent) : local.length > 0;
	return hasOwn ? local : days;
}

/** The market's pattern, with the products that have come out since its last day, at its size. */
function withNewProducts(market, usual) {
	const lastDay = market.days.at(-1).day;
	const products = new Map(market.products);
	for (const [productId, product] of usual.products) {
		if (products.has(productId) || !product.isNew) continue;
		const onSale = usual.days.slice(usual.days.findIndex(({ sold }) => sold.has(productId)));
		if (onSale[0].day <= lastDay) continue;
		const own = sumOf(onSale, ({ sold }) => sold.get(productId) ?? 0);
		const others = sumOf(onSale, ({ units }) => units) - own;
		// One that outsells the rest of the menu has taken its place, so it gets the market's day at most.
		const share = own / Math.max(others, own);
		products.set(productId, { ...product, week: market.week.map((units) => units * share) });
	}
	return { ...market, products };
}

/**
 * What an event should sell, or null with no sales to go by. `products` maps each id to its
 * `expected` units, their standard `deviation`, and whether it `isNew`. To explain them, it also
 * gives the event's units `byAverageDay` and `byWeekday`, and the past `days` that it went by.
 * `isAtMarket` says whether a location's day belonged to the event's market.
 */
export function suggestSales(dayTotals, event, { today, isAtMarket = () => false }) {
	const { days, trials } = sellingDays(dayTotals, today);
	if (days.length === 0) return null;
	const usual = salesPattern(usualDays(days, event.locationId, today));
	const marketDays = days.filter(isAtMarket);
	const market = marketDays.length > 0 ? withNewProducts(salesPattern(marketDays), usual) : null;
	// On a first visit, a quiet opening Friday says little about the Saturday.
	const marketKnows = (weekday) =>
		marketDays.some((past) => past.day < event.startDate || past.weekday === weekday);
	const eventDays = listDays(event.startDate, event.endDate).map((day) => {
		const weekday = weekdayOf(day);
		return { day, weekday, pattern: marketKnows(weekday) ? market : usual };
	});
	const patterns = [...new Set(eventDays.map(({ pattern }) => pattern))];

	const products = new Map();
	for (const [productId, { dispersion, isNew }] of patterns.flatMap((one) => [...one.products])) {
		const expected = sumOf(
			eventDays,
			({ pattern, weekday }) => pattern.products.get(productId)?.week[weekday] ?? 0,
		);
		const deviation = Math.sqrt(expected * dispersion * VARIANCE_AHEAD);
		products.set(productId, { expected, deviation, isNew });
	}
	return {
		products,
		isFromMarket: !patterns.includes(usual),
		hasTrialDays: trials.some(({ day }) => day >= basisWindow(today).from),
		days: (patterns.includes(usual) ? usual : market).days,
		byAverageDay: usual.averageDay * eventDays.length,
		byWeekday: eventDays.map(({ day, weekday, pattern }) => ({
			day,
			units: pattern.week[weekday],
		})),
	};
}
