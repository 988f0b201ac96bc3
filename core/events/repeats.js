/** The ways in which a market comes round. */
import { addDays, countDays, listDays } from "../base/days.js";
import { weekdayOf } from "./events.js";

const dayOfMonth = (day) => Number(day.slice(8));
export const weekOfMonth = (day) => Math.ceil(dayOfMonth(day) / 7);

const isInLast = (count, day) => dayOfMonth(addDays(day, count)) <= count;
const isSameWeekday = (day, first) => weekdayOf(day) === weekdayOf(first);

/**
 * `falls(day, first)` says whether a market that began on `first` starts again on `day`, and its
 * dates are at least `apart` days apart.
 */
export const REPEATS = {
	week: { apart: 7, falls: isSameWeekday },
	twoWeeks: { apart: 14, falls: (day, first) => countDays(first, day) % 14 === 1 },
	weekdayOfMonth: {
		apart: 28,
		falls: (day, first) => isSameWeekday(day, first) && weekOfMonth(day) === weekOfMonth(first),
	},
	lastWeekdayOfMonth: {
		apart: 28,
		falls: (day, first) => isSameWeekday(day, first) && isInLast(7, day),
	},
	dayOfMonth: {
		apart: 28,
		// A month that has no 31st takes its last day.
		falls: (day, first) =>
			dayOfMonth(day) === dayOfMonth(first) ||
			(isInLast(1, day) && dayOfMonth(day) < dayOfMonth(first)),
	},
};

/** The keys of `REPEATS` that an event on these dates can begin. */
export const repeatsOpenTo = ({ startDate, endDate }) =>
	Object.keys(REPEATS).filter(
		(every) =>
			REPEATS[every].falls(startDate, startDate) &&
			countDays(startDate, endDate) <= REPEATS[every].apart,
	);

/** The days on which a repeat's dates start, its first included. */
export const repeatDays = ({ every, from, until }) =>
	listDays(from, until).filter((day) => REPEATS[every].falls(day, from));

/** The id of the event that a repeat adds on a day. */
export const repeatedId = (repeatId, day) => `${repeatId}.${day}`;

/** The dates that repeat with an event, itself included. */
export const seriesOf = (records, event) =>
	event.repeat
		? records.all("event").filter(({ repeat }) => repeat?.id === event.repeat.id)
		: [event];

/** The dates to come that go when an event's repeat is stopped, changed or cut short. */
export function datesDropped(records, event, { every, until }, today) {
	const lastKept = event.repeat?.every === every ? until : event.startDate;
	return seriesOf(records, event).filter(
		({ startDate }) => startDate > today && startDate > lastKept,
	);
}

/** Whether a market's repeat runs out with this date. */
export const endsRepeat = (records, event) =>
	Boolean(event.repeat) &&
	seriesOf(records, event).every(({ startDate }) => startDate <= event.startDate);
