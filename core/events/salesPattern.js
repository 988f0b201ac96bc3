/**
 * What a run of selling days says about the next ones: how each product follows the week, and how
 * much of it has sold lately. These are statistics, so they are floats until a plan rounds them.
 */
import { addDays, countDays } from "../base/days.js";
import { weekdayOf } from "./events.js";
import { BASIS_DAYS } from "./forecast.js";

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const LEAST_SELLING_DAYS = 8;

// A day counts half after a week or, at a stall that opens less often, after two selling days.
const HALF_LIFE_DAYS = 7;
const HALF_LIFE_SELLING_DAYS = 2;

/** Fewer units than this can be chance: too few to give a product its own week, or to call it new. */
const TELLING_UNITS = 10;

/** Variance ÷ mean of a product's day, until its own days say otherwise. */
const USUAL_DISPERSION = 2;

export const sumOf = (rows, valueOf) => rows.reduce((total, row) => total + valueOf(row), 0);
const meanOf = (rows, valueOf) => sumOf(rows, valueOf) / rows.length;
const onWeekday = (days, weekday) => days.filter((day) => day.weekday === weekday);
const unitsOf = ({ units }) => units;

/**
 * A day total as `{ locationId, day, weekday, units, sold }`, with a Map of what `sold`. Pre-orders
 * are left out, as a plan has the open ones on top.
 */
export function asSellingDay({ locationId, day, figures }) {
	const sold = new Map();
	let units = 0;
	for (const productId in figures.products) {
		const { qty = 0, preOrdered = 0 } = figures.products[productId];
		const walkUp = qty - preOrdered;
		if (walkUp <= 0) continue;
		sold.set(productId, walkUp);
		units += walkUp;
	}
	return { locationId, day, weekday: weekdayOf(day), units, sold };
}

/** The last four weeks of `days`, or more if that is too few, each with its `weight`. */
function weighLatest(days) {
	const lastDay = days.at(-1).day;
	const firstDay = addDays(lastDay, 1 - BASIS_DAYS);
	return days.flatMap((sellingDay, index) => {
		const sellingDaysAgo = days.length - 1 - index;
		if (sellingDay.day < firstDay && sellingDaysAgo >= LEAST_SELLING_DAYS) return [];
		const daysAgo = countDays(sellingDay.day, lastDay) - 1;
		const halfLives = Math.min(daysAgo / HALF_LIFE_DAYS, sellingDaysAgo / HALF_LIFE_SELLING_DAYS);
		return { ...sellingDay, weight: 0.5 ** halfLives };
	});
}

/**
 * The days since a product first sold, if it is new, or else all of them. A rare product also turns
 * up late, so a new one is one that would have been missed on its weekdays before then.
 */
function daysOnSale(days, qtyOn) {
	const first = days.findIndex(qtyOn);
	if (first === 0) return days;
	const since = days.slice(first);
	const itsWeekdays = new Set(since.filter(qtyOn).map(({ weekday }) => weekday));
	const missed = days.slice(0, first).filter(({ weekday }) => itsWeekdays.has(weekday));
	return missed.length * meanOf(since, qtyOn) >= TELLING_UNITS ? since : days;
}

/** A product's usual units on each weekday: the stall's week, bent as far as its own sales bear out. */
function usualWeek(days, qtyOn, stallWeek) {
	const share = sumOf(days, qtyOn) / sumOf(days, ({ weekday }) => stallWeek[weekday]);
	const weekdays = WEEKDAYS.map(() => ({ count: 0, sold: 0 }));
	for (const day of days) {
		weekdays[day.weekday].count += 1;
		weekdays[day.weekday].sold += qtyOn(day);
	}
	return weekdays.map(({ count, sold }, weekday) => {
		const byShare = share * stallWeek[weekday];
		const bend = (sold + TELLING_UNITS) / (byShare * count + TELLING_UNITS);
		return byShare * bend;
	});
}

function dispersionOf(days, qtyOn, usualOn) {
	const squares = sumOf(days, (day) => (qtyOn(day) - usualOn(day)) ** 2 / usualOn(day));
	// A weekday's first day only sets what is usual. The ones after it show how far days stray.
	const repeats = days.length - new Set(days.map(({ weekday }) => weekday)).size;
	return (squares + USUAL_DISPERSION) / (repeats + 1);
}

function productPattern(allDays, productId, stallWeek) {
	const qtyOn = ({ sold }) => sold.get(productId) ?? 0;
	const days = daysOnSale(allDays, qtyOn);
	const usual = usualWeek(days, qtyOn, stallWeek);
	const usualOn = ({ weekday }) => usual[weekday];
	const trend =
		sumOf(days, (day) => day.weight * qtyOn(day)) / sumOf(days, (day) => day.weight * usualOn(day));
	return {
		week: usual.map((units) => units * trend),
		dispersion: dispersionOf(days, qtyOn, usualOn),
		isNew: days !== allDays,
	};
}

/**
 * The pattern of some selling days, oldest first. A `week` lists units by weekday, from Sunday: the
 * stall's is a plain average, and each of the `products` has the one to expect next.
 */
export function salesPattern(sellingDays) {
	const days = weighLatest(sellingDays);
	const averageDay = meanOf(days, unitsOf);
	const week = WEEKDAYS.map((weekday) => {
		const alike = onWeekday(days, weekday);
		return alike.length > 0 ? meanOf(alike, unitsOf) : averageDay;
	});
	const productIds = new Set(days.flatMap(({ sold }) => [...sold.keys()]));
	const products = new Map([...productIds].map((id) => [id, productPattern(days, id, week)]));
	return { days, averageDay, week, products };
}
