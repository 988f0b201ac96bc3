/** The estimate: an event's sales as so many average selling days. */
import { addDays, countDays, lastDays } from "../base/days.js";
import { divide, isPositive, multiply, sum } from "../base/decimal.js";
import { unitsSold } from "../sales/unitsSold.js";

export const BASIS_DAYS = 28;

/** The days that an estimate looks at first. Today is unfinished, and would drag the average down. */
export const basisWindow = (today) => lastDays(BASIS_DAYS, addDays(today, -1));

/** A day with only an expense, a refund or a voided sale isn't one on which the stall sold. */
const soldAnything = ({ figures }) =>
	Object.values(figures.products ?? {}).some(({ qty = 0 }) => isPositive(qty));

const datesOf = (totals) => [...new Set(totals.map(({ day }) => day))].sort();

function latestOf(totals) {
	const [first] = datesOf(totals).slice(-BASIS_DAYS);
	return totals.filter(({ day }) => day >= first);
}

/**
 * The selling days to average, as `{ period, isLocal, totals, from, to }`, or null with none before
 * today. `period` is "recent", else "older". In each, the location's own days come before those of
 * all locations.
 */
export function chooseBasis(dayTotals, locationId, today) {
	const { from, to } = basisWindow(today);
	const periods = { recent: (day) => from <= day && day <= to, older: (day) => day < from };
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

/** The units, by product id, of `dayCount` days like the average of `totals`. */
export function averageUnits(totals, dayCount) {
	const sold = [...unitsSold(totals)].filter(([, qty]) => isPositive(qty));
	return Object.fromEntries(
		sold.map(([productId, qty]) => [productId, divide(multiply(qty, dayCount), totals.length)]),
	);
}

/** The units of all products that were pre-ordered, on `dayCount` days like the average of `totals`. */
function averagePreOrdered(totals, dayCount) {
	const units = totals.flatMap(({ figures }) =>
		Object.values(figures.products).flatMap(({ preOrdered }) => preOrdered ?? []),
	);
	return divide(multiply(sum(units), dayCount), totals.length);
}

/** An event's `units` by product id, unrounded, how many in all stand for `preOrdered` sales, and their `basis`. */
export function estimateSales(dayTotals, { locationId, startDate, endDate }, { today }) {
	const basis = chooseBasis(dayTotals, locationId, today);
	const dayCount = countDays(startDate, endDate);
	return {
		basis,
		units: averageUnits(basis?.totals ?? [], dayCount),
		preOrdered: basis ? averagePreOrdered(basis.totals, dayCount) : "0",
	};
}
