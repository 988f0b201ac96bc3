/** Which markets pay best for the time that they take. */
import { addDays } from "../base/days.js";
import { divide, isPositive, sum } from "../base/decimal.js";
import { roundMoney } from "../base/money.js";
import { chargesOf, ownTotals } from "../events/marketCosts.js";
import { listMarkets } from "../events/markets.js";
import { hoursIntoDay } from "./breakdowns.js";
import { summarize } from "./summary.js";

const RANKED_DAYS = 365;

/** Whether an event counts in the ranking. One that is still on has only half a result. */
export const isRanked = ({ startDate, endDate }, today) =>
	endDate < today && startDate >= addDays(today, -RANKED_DAYS);

/** The hours from a day's first order to its last, or 0 if it had none. */
function hoursSelling({ figures }, business) {
	const hours = Object.entries(figures.hours ?? {})
		.filter(([, { orders }]) => orders)
		.map(([hour]) => hoursIntoDay(hour, business));
	return hours.length > 0 ? Math.max(...hours) - Math.min(...hours) + 1 : 0;
}

/** An event's `profit`, and the `days` and `hours` for which the stall was there. */
function visitOf(records, event, dayTotals) {
	const { business } = records;
	const own = ownTotals(records, event, dayTotals);
	const worked = own.filter(
		({ figures }) => figures.orders || figures.imported || figures.expenses,
	);
	const charges = chargesOf(records, event, dayTotals);
	return {
		profit: summarize([...own, ...charges], business.currency).profit,
		days: worked.length,
		hours: sum(worked.map((total) => event.hours ?? hoursSelling(total, business))),
	};
}

/**
 * The markets that the stall has worked in the last year, each with its `days`, `dailyProfit` and
 * `hourlyProfit`. Hours are the event's own or, without them, those in which it took orders;
 * `hourlyProfit` covers the dates that have either, and is null if none has.
 */
export function marketFigures(records, dayTotals, today) {
	const profitPer = (unit, visits) => {
		const known = visits.filter((visit) => isPositive(visit[unit]));
		const total = (key) => sum(known.map((visit) => visit[key]));
		return known.length > 0
			? roundMoney(divide(total("profit"), total(unit)), records.business.currency)
			: null;
	};
	return listMarkets(records, today)
		.map((market) => {
			const visits = market.dates
				.filter((event) => isRanked(event, today))
				.map((event) => visitOf(records, event, dayTotals));
			return {
				...market,
				days: Number(sum(visits.map(({ days }) => days))),
				dailyProfit: profitPer("days", visits),
				hourlyProfit: profitPer("hours", visits),
			};
		})
		.filter(({ days }) => days > 0);
}
