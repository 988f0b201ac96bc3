/** Calendar months, quarters and years, as runs of business days. */
import { utcDay } from "./days.js";

export const MONTHS_IN = { month: 1, quarter: 3, year: 12 };

/** The `{ from, to }` of the month, quarter or year that a day is in. */
export function calendarPeriod(unit, day) {
	const date = new Date(day);
	const length = MONTHS_IN[unit];
	const firstMonth = date.getUTCMonth() - (date.getUTCMonth() % length);
	return {
		from: utcDay(Date.UTC(date.getUTCFullYear(), firstMonth, 1)),
		to: utcDay(Date.UTC(date.getUTCFullYear(), firstMonth + length, 0)),
	};
}
