/** All that a plan knows of an event's sales: the estimate, the suggestion, and how far it has got. */
import { addDays, listDays } from "../base/days.js";
import { phaseOf } from "./events.js";
import { basisWindow, estimateSales } from "./forecast.js";
import { datesNamed, marketDayTest } from "./markets.js";
import { asSellingDay, sumOf } from "./salesPattern.js";
import { suggestSales, TRIAL_UNITS } from "./suggestion.js";

const MARKET_DATES = 4;

/** Far enough back for a yearly fair. */
const MARKET_MEMORY_DAYS = 400;

/** The first day whose sales these events' outlooks need: 28 days back, or their markets' last dates. */
export function salesStartFor(records, events, today) {
	const oldest = addDays(today, -MARKET_MEMORY_DAYS);
	const starts = events.flatMap(({ name }) =>
		datesNamed(records, name)
			.filter(({ startDate }) => oldest <= startDate && startDate < today)
			.slice(-MARKET_DATES)
			.map(({ startDate }) => startDate),
	);
	return [basisWindow(today).from, ...starts].sort()[0];
}

/** Whether any of these days sold more than a trial of the till would. */
export const hasRealTrade = (dayTotals) =>
	dayTotals.some((total) => asSellingDay(total).units > TRIAL_UNITS);

/**
 * For an event that is on: the shares of its sales that fall `today` and `later`, going by the
 * weekdays, and the `products` sold today.
 */
function progressOf(dayTotals, event, suggestion, today) {
	if (phaseOf(event, today) !== "running") return null;
	const days =
		suggestion?.byWeekday ??
		listDays(event.startDate, event.endDate).map((day) => ({ day, units: 1 }));
	const unitsOn = (some) => sumOf(some, ({ units }) => units);
	const total = dayTotals.find(
		({ locationId, day }) => locationId === event.locationId && day === today,
	);
	return {
		today: unitsOn(days.filter(({ day }) => day === today)) / unitsOn(days),
		later: unitsOn(days.filter(({ day }) => day > today)) / unitsOn(days),
		products: total?.figures.products ?? {},
	};
}

/** `{ estimate, suggestion, progress }`, from the day totals since `salesStartFor`. */
export function outlookOf(records, event, dayTotals, today) {
	const isAtMarket = marketDayTest(records, event);
	const suggestion = suggestSales(dayTotals, event, { today, isAtMarket });
	return {
		estimate: estimateSales(dayTotals, event, { today }),
		suggestion,
		progress: progressOf(dayTotals, event, suggestion, today),
	};
}
