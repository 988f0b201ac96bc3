/** How much of each product an event should sell, from the days on which the stall sold. */
import { addDays, countDays, lastDays, listDays } from "../base/days.js";
import { add, divide, isPositive, multiply } from "../base/decimal.js";
import { phaseOf } from "./events.js";
import { unitsSold } from "../sales/unitsSold.js";

export const BASIS_DAYS = 28;

/** Sunday is 0. */
const weekdayOf = (day) => new Date(day).getUTCDay();

/** The days that an estimate looks at first. Today is unfinished, and would drag the average down. */
export const basisWindow = (today) => lastDays(BASIS_DAYS, addDays(today, -1));

// A day with only an expense, a refund or a voided sale isn't one on which the stall sold.
const soldAnything = ({ figures }) =>
	Object.values(figures.products ?? {}).some(({ qty = 0 }) => isPositive(qty));

const datesOf = (totals) => [...new Set(totals.map(({ day }) => day))].sort();

function latestOf(totals) {
	const [first] = datesOf(totals).slice(-BASIS_DAYS);
	return totals.filter(({ day }) => day >= first);
}

/**
 * The selling days to average, as `{ period, isLocal, totals, from, to }`, or null with no sales at
 * all. `period` is "recent", else "older", else "today" for a stall on its first day. In each, the
 * location's own days come before those of all locations.
 */
export function chooseBasis(dayTotals, locationId, today) {
	const { from, to } = basisWindow(today);
	const periods = {
		recent: (day) => from <= day && day <= to,
		older: (day) => day < from,
		today: (day) => day === today,
	};
	for (const [period, includes] of Object.entries(periods)) {
		const everywhere = dayTotals.filter((total) => includes(total.day) && soldAnything(total));
		if (everywhere.length === 0) continue;
		const local = everywhere.filter((total) => total.locationId === locationId);
		const isLocal = local.length > 0;
		const totals = latestOf(isLocal ? local : everywhere);
		const dates = datesOf(totals);
		return { period, isLocal, totals, from: dates[0], to: dates.at(-1) };
	}
	return null;
}

/** Each sample is some `totals` whose average day stands for a number of the event's `days`. */
function unitsFrom(samples) {
	const units = new Map();
	for (const { totals, days } of samples.filter((sample) => sample.days > 0)) {
		unitsSold(totals).forEach((sold, id) => {
			const share = divide(multiply(sold, days), totals.length);
			if (isPositive(share)) units.set(id, add(units.get(id) ?? 0, share));
		});
	}
	return Object.fromEntries(units);
}

/** For an event that is on: its `daysLeft`, today included, and the `products` sold today. */
function progressOf(dayTotals, event, today) {
	if (phaseOf(event, today) !== "running") return null;
	const total = dayTotals.find(
		({ locationId, day }) => locationId === event.locationId && day === today,
	);
	return { daysLeft: countDays(today, event.endDate), products: total?.figures.products ?? {} };
}

/**
 * An event's `units` by product id, unrounded, their `basis`, and its `progress`. With
 * `matchWeekdays`, each of its days is averaged over the same weekday. A weekday that the basis
 * lacks takes the average of all its days, and is listed in `unmatched`.
 */
export function estimateSales(dayTotals, event, { today, matchWeekdays = false }) {
	const basis = chooseBasis(dayTotals, event.locationId, today);
	const progress = progressOf(dayTotals, event, today);
	if (!basis) return { basis, progress, units: {}, unmatched: [] };
	const weekdays = listDays(event.startDate, event.endDate).map(weekdayOf);
	const samples = (matchWeekdays ? [...new Set(weekdays)] : []).map((weekday) => ({
		weekday,
		totals: basis.totals.filter(({ day }) => weekdayOf(day) === weekday),
		days: weekdays.filter((other) => other === weekday).length,
	}));
	const matched = samples.filter(({ totals }) => totals.length > 0);
	const otherDays = matched.reduce((left, { days }) => left - days, weekdays.length);
	return {
		basis,
		progress,
		units: unitsFrom([...matched, { totals: basis.totals, days: otherDays }]),
		unmatched: samples.flatMap(({ weekday, totals }) => (totals.length > 0 ? [] : weekday)),
	};
}
