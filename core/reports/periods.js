/** Day totals over time, and one period against another. */
import { addDays, countDays } from "../base/days.js";
import { isPositive, percentOf, subtract } from "../base/decimal.js";
import { summarize } from "./summary.js";

const WEEK = 7;
const MOST_STEPS = 62;

/** Trade follows the week, so this is the latest earlier period that has the same weekdays. */
export function periodBefore({ from, to }) {
	const shift = WEEK * Math.ceil(countDays(from, to) / WEEK);
	return { from: addDays(from, -shift), to: addDays(to, -shift) };
}

/** The change in percent, or null when there was nothing to grow from. */
export const changePercent = (value, before) =>
	isPositive(before) ? percentOf(subtract(value, before), before) : null;

/** A `{ from, to, summary }` for each day of a period or, in a long one, each run of whole weeks. */
export function summarySteps(dayTotals, { from, to }, currency) {
	const days = countDays(from, to);
	const size = days <= MOST_STEPS ? 1 : WEEK * Math.ceil(days / WEEK / MOST_STEPS);
	const steps = Array.from({ length: Math.ceil(days / size) }, () => []);
	for (const total of dayTotals) {
		if (total.day < from || total.day > to) continue;
		steps[Math.floor((countDays(from, total.day) - 1) / size)].push(total);
	}
	return steps.map((totals, index) => ({
		from: addDays(from, index * size),
		to: addDays(from, Math.min((index + 1) * size, days) - 1),
		summary: summarize(totals, currency),
	}));
}
