/** Order numbers: the phone's letter, and a counter that restarts each business day. */

/** The next `{ day, count }`. The orders are read too, as the note of the `last` one can be lost. */
export function nextTicket(records, letter, day, last) {
	let count = last?.day === day ? last.count : 0;
	for (const { rungDay, number } of records.all("order")) {
		if (rungDay === day && number.startsWith(letter)) {
			count = Math.max(count, Number(number.slice(letter.length)) || 0);
		}
	}
	return { day, count: count + 1 };
}
