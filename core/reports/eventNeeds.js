/** The stock that each location's next event needs, with what the usual trade takes before it. */
import { addDays, listDays } from "../base/days.js";
import {
	divide,
	isPositive,
	max,
	multiply,
	negate,
	round,
	subtract,
	sum,
	Total,
} from "../base/decimal.js";
import { forecastEvent, planStock, productsToCover, stockToSell } from "../events/eventPlan.js";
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
	const ahead = listDays(today, addDays(startDate, -1)).map(weekdayOf);
	const weekdays = [...new Set(ahead)].map((weekday) => ({
		alike: totals.filter(({ day }) => weekdayOf(day) === weekday),
		daysSampled: sampled.filter((other) => other === weekday).length,
		daysAhead: ahead.filter((other) => other === weekday).length,
	}));
	const todays = records.get("stockTotal", totalId(locationId, today));

	function takeOf(itemId) {
		const average = ({ alike, daysSampled }) => divide(takenIn(alike, itemId), daysSampled || 1);
		const whole = sum(weekdays.map((weekday) => multiply(average(weekday), weekday.daysAhead)));
		const usualToday = average(weekdays[0]);
		const restOfToday = max(subtract(usualToday, todays ? takenIn([todays], itemId) : 0), 0);
		return round(max(sum([whole, negate(usualToday), restOfToday]), 0), 2);
	}
	const itemIds = new Set(totals.flatMap(({ figures }) => Object.keys(figures)));
	return Object.fromEntries([...itemIds].map((itemId) => [itemId, takeOf(itemId)]));
}

/**
 * The event's items, as `{ item, stock, need, before }`: what it needs once the trade `before` it
 * has had its part. What doesn't keep, and the plan says to make anyway, is left out.
 */
function itemsFor(records, event, wanted, takenBefore) {
	const rowsOf = ({ batches, materials }) =>
		new Map([...batches, ...materials].map((row) => [row.item.id, row]));
	const alone = rowsOf(planStock(records, event, wanted));
	const earlier = rowsOf(planStock(records, event, takenBefore));
	const { batches, materials } = planStock(records, event, sumFigures([wanted, takenBefore]));
	const isMadeFresh = ({ id }) =>
		isPerishable(records, id) && isPositive(alone.get(id)?.short ?? 0);
	return [...batches.filter(({ item }) => !isMadeFresh(item)), ...materials]
		.map(({ item, stock, need }) => {
			const before = earlier.get(item.id)?.need ?? "0";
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
