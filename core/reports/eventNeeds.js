/** The stock that each location's next event needs, with what the usual trade takes before it. */
import { addDays, listDays } from "../base/days.js";
import { divide, isPositive, max, round, subtract, sum, Total } from "../base/decimal.js";
import { remember } from "../base/remember.js";
import {
	forecastEvent,
	planBatches,
	planStock,
	productsToCover,
	stockToSell,
} from "../events/eventPlan.js";
import { upcomingEvents, weekdayOf } from "../events/events.js";
import { basisWindow } from "../events/forecast.js";
import { totalId } from "../records/kinds.js";
import { sumFigures } from "../records/tally.js";
import { isPerishable } from "../stock/stock.js";
import { seatHolders } from "../team/team.js";

/** Further off than this, there is time to shop as usual. */
export const EVENT_HORIZON = 14;

// What went into batches is left out, as the plan works that out from the batches to make.
function takenIn(stockTotals, itemId) {
	const taken = new Total();
	for (const { figures } of stockTotals) {
		const { sold, wasted } = figures[itemId] ?? {};
		if (sold) taken.add(sold, -1);
		if (wasted) taken.add(wasted, -1);
	}
	return taken.value;
}

/** What the usual trade takes from now until an event, as `{ [itemId]: qty }`, by weekday averages. */
function usualTake(records, { locationId, startDate }, today) {
	const { from, to } = basisWindow(today);
	const totals = records
		.all("stockTotal")
		.filter((total) => total.locationId === locationId && from <= total.day && total.day <= to);
	if (totals.length === 0 || startDate <= today) return {};
	const [first] = totals.map(({ day }) => day).sort();
	const sampled = listDays(first, to).map(weekdayOf);
	const weekdaysBetween = listDays(today, addDays(startDate, -1)).slice(1).map(weekdayOf);
	const thisWeekday = weekdayOf(today);
	const samplesOf = remember((weekday) => ({
		alike: totals.filter(({ day }) => weekdayOf(day) === weekday),
		dayCount: sampled.filter((other) => other === weekday).length,
	}));
	const todays = records.get("stockTotal", totalId(locationId, today));

	function takeOf(itemId) {
		const usualOn = remember((weekday) => {
			const { alike, dayCount } = samplesOf(weekday);
			return divide(takenIn(alike, itemId), dayCount || 1);
		});
		const takenToday = todays ? takenIn([todays], itemId) : 0;
		const restOfToday = max(subtract(usualOn(thisWeekday), takenToday), 0);
		return round(max(sum([restOfToday, ...weekdaysBetween.map(usualOn)]), 0), 2);
	}
	const itemIds = new Set(totals.flatMap(({ figures }) => Object.keys(figures)));
	return Object.fromEntries([...itemIds].map((itemId) => [itemId, takeOf(itemId)]));
}

/**
 * The event's items, as `{ item, stock, need, before }`: what it needs once the trade `before` it
 * has had its part. What doesn't keep, and the plan says to make anyway, is left out.
 */
function itemsFor(records, event, wanted, takenBefore) {
	const madeFresh = planBatches(records, event, wanted)
		.batches.filter(({ item, short }) => isPerishable(records, item.id) && isPositive(short))
		.map(({ item }) => item.id);
	const earlier = planBatches(records, event, takenBefore).needs;
	const { batches, materials } = planStock(records, event, sumFigures([wanted, takenBefore]));
	return [...batches.filter(({ item }) => !madeFresh.includes(item.id)), ...materials]
		.map(({ item, stock, need }) => {
			const before = earlier.get(item.id) ?? "0";
			return { item, stock, need: subtract(need, before), before };
		})
		.filter(({ need }) => isPositive(need));
}

/** Each location's next event, if it is near. */
export function nextEvents(records, today) {
	const soon = upcomingEvents(records, today).filter(
		({ startDate }) => startDate <= addDays(today, EVENT_HORIZON),
	);
	return seatHolders(records, "locations").flatMap(
		({ id }) => soon.find(({ locationId }) => locationId === id) ?? [],
	);
}

/** The `nextEvents` that have sales to go by, a saved plan or pre-orders, as `{ event, items }`. */
export const eventNeeds = (records, today, dayTotals = records.all("dayTotal")) =>
	nextEvents(records, today).flatMap((event) => {
		const saved = records.get("eventPlan", event.id);
		const forecast = forecastEvent(records, event, dayTotals, today);
		if (!forecast.estimate.basis && !saved && forecast.preOrdered.dishes.length === 0) return [];
		const wanted = stockToSell(productsToCover(event, forecast, saved), forecast);
		return { event, items: itemsFor(records, event, wanted, usualTake(records, event, today)) };
	});
