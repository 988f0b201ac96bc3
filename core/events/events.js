/** Which event a day belongs to, who works it, and what it clashes with. */
import { addDays, countDays } from "../base/days.js";
import { dutiesFrom, isOwner } from "../team/rights.js";

const order = (a, b) => Number(a > b) - Number(a < b);
const lengthOf = ({ startDate, endDate }) => countDays(startDate, endDate);
export const soonestFirst = (a, b) =>
	order(a.startDate, b.startDate) || order(a.endDate, b.endDate) || order(a.id, b.id);

// A festival inside a season's pitch is the reason for that weekend, so the shorter event leads.
const strongestFirst = (a, b) =>
	lengthOf(a) - lengthOf(b) || order(b.startDate, a.startDate) || order(a.id, b.id);

/** Sunday is 0. */
export const weekdayOf = (day) => new Date(day).getUTCDay();

export const daysOf = ({ startDate, endDate }) => ({ from: startDate, to: endDate });

/** Whether something at `locationId` on `day` falls within the event. */
export const isDuring = (event, { locationId, day }) =>
	event.locationId === locationId && event.startDate <= day && day <= event.endDate;

/** "upcoming", "running" or "ended". */
export function phaseOf({ startDate, endDate }, today) {
	if (today < startDate) return "upcoming";
	return today > endDate ? "ended" : "running";
}

/**
 * The one event that a location's day belongs to, if any, so that no sale counts twice. Of several,
 * it is the shortest, and then the one that started last.
 */
export const eventOn = (records, locationId, day) =>
	records
		.all("event")
		.filter((event) => isDuring(event, { locationId, day }))
		.sort(strongestFirst)[0];

/** The events that are on or still to come, soonest first. */
export const upcomingEvents = (records, today) =>
	records
		.all("event")
		.filter(({ endDate }) => endDate >= today)
		.sort(soonestFirst);

/** The events that have ended, latest first. */
export const pastEvents = (records, today) =>
	records
		.all("event")
		.filter(({ endDate }) => endDate < today)
		.sort((a, b) => soonestFirst(b, a));

/** The latest event that has ended, for a week after its last day. */
export const justEnded = (records, today) =>
	pastEvents(records, today).find(({ endDate }) => endDate >= addDays(today, -7));

/** The event from another start. It keeps its length, and its shifts move with it. */
export function movedTo(event, startDate) {
	const moved = (day) => addDays(startDate, countDays(event.startDate, day) - 1);
	const shifts = event.shifts.map((shift) => ({ ...shift, date: moved(shift.date) }));
	return { ...event, startDate, endDate: moved(event.endDate), shifts };
}

/** Another date of an event's market, on its terms, with the staff who are still on the team. */
export function copyTo(records, event, startDate) {
	const shifts = event.shifts.filter(
		({ memberId }) => records.get("member", memberId).status !== "removed",
	);
	return movedTo({ ...event, shifts, planBy: null, repeat: null }, startDate);
}

/** A copy of an event on the same weekdays, in the first later week that isn't before `today`. */
export function repeatOf(records, event, today) {
	const weeks = Math.max(Math.ceil((countDays(event.startDate, today) - 1) / 7), 1);
	return copyTo(records, event, addDays(event.startDate, weeks * 7));
}

/** The `events` still to come at a location, and the `staff` who are assigned or on a shift there. */
export function bookingsAt(records, locationId, today) {
	const isThere = (booking) => booking.locationId === locationId;
	const staff = records
		.all("member")
		.filter((member) => !isOwner(member) && member.status !== "removed")
		.filter((member) => dutiesFrom(records, member, today).some(isThere));
	return { events: upcomingEvents(records, today).filter(isThere), staff };
}

/** Who has shifts, as `{ member, dates }`. */
export const scheduledStaff = (records, { shifts }) =>
	[...new Set(shifts.map(({ memberId }) => memberId))].map((id) => ({
		member: records.get("member", id),
		dates: shifts.flatMap(({ memberId, date }) => (memberId === id ? date : [])).sort(),
	}));

/**
 * Other events at the same location, as `{ other, from, to, yields }`. `yields` is true when the
 * shared days belong to the other one.
 */
export const overlapsOf = (records, event) =>
	records
		.all("event")
		.filter(({ id, locationId }) => id !== event.id && locationId === event.locationId)
		.filter(({ startDate, endDate }) => startDate <= event.endDate && event.startDate <= endDate)
		.sort(soonestFirst)
		.map((other) => ({
			other,
			from: [event.startDate, other.startDate].sort()[1],
			to: [event.endDate, other.endDate].sort()[0],
			yields: strongestFirst(other, event) < 0,
		}));

/**
 * Members who are also on another event's shift, or assigned between set dates to another
 * location, as `{ member, dates, elsewhere }`. `elsewhere` is that event or location.
 */
export const doubleBookings = (records, event) =>
	scheduledStaff(records, event).flatMap(({ member, dates }) => {
		const duties = dutiesFrom(records, member, event.startDate).filter(
			({ eventId, locationId, from, to }) =>
				eventId ? eventId !== event.id : from && to && locationId !== event.locationId,
		);
		const placeOf = ({ eventId, locationId }) =>
			eventId ? records.get("event", eventId) : records.get("location", locationId);
		const isAt = (place, date) =>
			duties.some((duty) => placeOf(duty) === place && duty.from <= date && date <= duty.to);
		return [...new Set(duties.map(placeOf))]
			.map((elsewhere) => ({
				member,
				elsewhere,
				dates: dates.filter((date) => isAt(elsewhere, date)),
			}))
			.filter((clash) => clash.dates.length > 0);
	});
