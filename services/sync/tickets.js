/** Order numbers: the phone's letter, and a counter that restarts each business day. */
import { countDays } from "@awning/core/base/days.js";

/**
 * The next `{ day, count }`. The orders are read too, as the note of the `last` one can be lost.
 * Across a leap of days that `isInDoubt`, the count goes on, as it may still be the same day.
 */
export function nextTicket(records, { letter, day, last, isInDoubt }) {
	const goesOn = last && (last.day === day || (isInDoubt && countDays(last.day, day) > 2));
	let count = goesOn ? last.count : 0;
	for (const { rungDay, number } of records.all("order")) {
		if (rungDay === day && number.startsWith(letter)) {
			count = Math.max(count, Number(number.slice(letter.length)) || 0);
		}
	}
	return { day, count: count + 1 };
}
