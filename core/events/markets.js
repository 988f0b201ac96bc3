/** A market is the place that events of one name are held at. They are its dates. */
import { nameKey } from "../base/fold.js";
import { groupBy } from "../base/groupBy.js";
import { eventOn, soonestFirst } from "./events.js";
import { TERMS } from "./marketCosts.js";

const marketOf = (dates, today) => {
	const current = dates.find(({ endDate }) => endDate >= today) ?? dates.at(-1);
	return { id: nameKey(current.name), name: current.name, dates, current };
};

/** The dates of the market with this name, soonest first. */
export const datesNamed = (records, name) =>
	records
		.all("event")
		.filter((event) => nameKey(event.name) === nameKey(name))
		.sort(soonestFirst);

/**
 * Every market, as `{ id, name, dates, current }`. The `current` date is the one that is on, else
 * the next, else the last, and its terms are the market's.
 */
export function listMarkets(records, today) {
	const events = [...records.all("event")].sort(soonestFirst);
	const datesByName = groupBy(events, ({ name }) => nameKey(name));
	return [...datesByName.values()].map((dates) => marketOf(dates, today));
}

/** The terms that a new date of the market with this name starts from. */
export function termsOfMarket(records, name, today) {
	const dates = datesNamed(records, name);
	if (dates.length === 0) return {};
	const { current } = marketOf(dates, today);
	return Object.fromEntries(TERMS.map((term) => [term, current[term] ?? null]));
}

/** A function that says whether a `{ locationId, day }` belonged to the event's market. */
export function marketDayTest(records, event) {
	const dates = new Set(datesNamed(records, event.name));
	return ({ locationId, day }) => dates.has(eventOn(records, locationId, day));
}

/** "estimate" or "suggestion", as picked for this date or else the nearest before it, or null. */
export function pickedForecast(records, event) {
	const picks = datesNamed(records, event.name).filter(({ planBy }) => planBy);
	const earlier = picks.filter(({ startDate }) => startDate <= event.startDate);
	return event.planBy ?? (earlier.at(-1) ?? picks[0])?.planBy ?? null;
}
