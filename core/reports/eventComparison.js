/** The figures by which events are compared. */
import { divide } from "../base/decimal.js";
import { pastEvents, upcomingEvents } from "../events/events.js";
import { roundMoney } from "../base/money.js";
import { eventResult } from "./eventResult.js";

/** The events that are on, and then those that have ended, latest first. */
export const begunEvents = (records, today) => [
	...upcomingEvents(records, today).filter(({ startDate }) => startDate <= today),
	...pastEvents(records, today),
];

/** An event's summary, with its `days` so far and its `dailyProfit`, as events differ in length. */
export function eventFigures(records, event, dayTotals, today) {
	const result = eventResult(records, event, dayTotals);
	const days = result.days.filter(({ day, takenBy }) => !takenBy && day <= today).length;
	const { summary } = result;
	const dailyProfit =
		days > 0 ? roundMoney(divide(summary.profit, days), records.business.currency) : null;
	return { ...summary, days, dailyProfit };
}
