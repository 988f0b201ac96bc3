/** Whether an event paid: its days against the goal, its profit, and its plan against its sales. */
import { listDays } from "../base/days.js";
import { add, compare, divide, isPositive, max, subtract } from "../base/decimal.js";
import { eventOn, isDuring } from "../events/events.js";
import { chargesOf, costsOn, ownTotals } from "../events/marketCosts.js";
import { unitsSold } from "../sales/unitsSold.js";
import { breakEvenSales } from "./eventBreakEven.js";
import { summarize } from "./summary.js";

/** How `sales` stand against a target: `{ target, progress, isMet, gap }`, or null without one. */
function against(sales, target) {
	if (!target) return null;
	const isMet = compare(sales, target) >= 0;
	return {
		target,
		isMet,
		progress: isMet ? 1 : Number(divide(sales, target)),
		gap: isMet ? subtract(sales, target) : subtract(target, sales),
	};
}

/**
 * The `summary` of the days that belong to an event, its `breakEven`, and each of its `days` as
 * `{ day, sales, goal }`. A day that an overlapping event takes is `{ day, takenBy }` instead.
 * `dayTotals` may hold other days and locations too.
 */
export function eventResult(records, event, dayTotals) {
	const { currency } = records.business;
	const during = dayTotals.filter((total) => isDuring(event, total));
	const totalOn = new Map(during.map((total) => [total.day, total]));
	const dailyGoal = isPositive(event.dailyGoal ?? 0) ? event.dailyGoal : null;
	const days = listDays(event.startDate, event.endDate).map((day) => {
		const holder = eventOn(records, event.locationId, day) ?? event;
		if (holder.id !== event.id) return { day, takenBy: holder };
		const sales = totalOn.get(day)?.figures.sales ?? "0";
		return { day, sales, goal: against(sales, dailyGoal) };
	});
	const own = ownTotals(records, event, during);
	const summary = summarize([...own, ...chargesOf(records, event, during)], currency);
	// Selling more would not have wasted more, so waste is a cost to cover and no part of the margin.
	const trade = { ...summary, profit: add(summary.profit, summary.waste) };
	const breakEven = against(summary.sales, breakEvenSales(records, event, during, trade));
	return { summary, days, breakEven };
}

/** What the organiser is told: the sales of each of the `days`, what is `due` on them, and what is `paid`. */
export function organiserStatement(records, event, dayTotals) {
	const { currency } = records.business;
	const own = ownTotals(records, event, dayTotals);
	const { sales, expensesByCategory } = summarize(own, currency);
	const { fee, commission, organiser: due } = costsOn(event, sales, currency);
	const paid = expensesByCategory.stallFee ?? "0";
	const days = own
		.filter(({ figures }) => figures.sales)
		.map(({ day, figures }) => ({ day, sales: figures.sales }))
		.sort((a, b) => Date.parse(a.day) - Date.parse(b.day));
	return { days, sales, fee, commission, due, paid, owed: max(subtract(due, paid), 0) };
}

/** `{ productId, planned, sold, difference }` for all that was planned or sold, the largest first. */
export function plannedAgainstSold(event, savedPlan, dayTotals) {
	const plans = new Map(savedPlan.products.map(({ productId, qty }) => [productId, qty]));
	// A plan covers all of an event's dates, those that another event takes too.
	const sales = unitsSold(dayTotals.filter((total) => isDuring(event, total)));
	const soldIds = [...sales.keys()].filter((productId) => sales.get(productId) !== "0");
	return [...new Set([...plans.keys(), ...soldIds])]
		.map((productId) => {
			const planned = plans.get(productId) ?? "0";
			const sold = sales.get(productId) ?? "0";
			return { productId, planned, sold, difference: subtract(sold, planned) };
		})
		.sort((a, b) => compare(b.planned, a.planned) || compare(b.sold, a.sold));
}
