/** Events: their dates, shifts and terms, their repeats, and changes to a whole market. */
import { z } from "zod";
import { countDays } from "../../base/days.js";
import { compare, isPositive } from "../../base/decimal.js";
import { fault } from "../../base/faults.js";
import * as field from "../../base/fields.js";
import { LIMITS } from "../../base/limits.js";
import { roundMoney } from "../../base/money.js";
import { Refusal } from "../../base/refusal.js";
import { phrase } from "../../language/messages.js";
import { readSave } from "../../records/edits.js";
import { copyTo, isDuring, movedTo } from "../events.js";
import { datesNamed, termsOfMarket } from "../markets.js";
import {
	datesDropped,
	repeatDays,
	repeatedId,
	REPEATS,
	repeatsOpenTo,
	seriesOf,
} from "../repeats.js";

const MOST_DAYS = 366;
const MONEY_FIELDS = ["dailyGoal", "fee", "hourlyPay"];

const upTo = (most) =>
	field.quantity.refine((value) => compare(value, most) <= 0, fault("base.overLimit", { most }));

/** Blank clears it, and a save that doesn't name it leaves it alone. */
const term = (schema) => field.blankable(schema).unwrap().optional();

const terms = {
	dailyGoal: term(field.amount),
	fee: term(field.amount),
	commissionPercent: term(upTo(100)),
	hourlyPay: term(field.amount),
	hours: term(upTo(24)),
};

const NEW_EVENT = {
	...Object.fromEntries(Object.keys(terms).map((name) => [name, null])),
	planBy: null,
	repeat: null,
};

function putEvent(draft, details) {
	const event = { ...NEW_EVENT, ...details };
	for (const name of MONEY_FIELDS) event[name] &&= roundMoney(event[name], draft.business.currency);
	for (const { memberId } of event.shifts) draft.need("member", memberId);
	const shifts = new Map(event.shifts.map((shift) => [`${shift.memberId} ${shift.date}`, shift]));
	draft.put("event", { ...event, shifts: [...shifts.values()] });
}

function removeEvent(draft, id) {
	draft.remove("eventPlan", id);
	draft.remove("event", id);
}

/** Shifts are merged on the dates that the edit's form had, as either phone may have moved them. */
function asSaved(event, input) {
	const isEdit = input?.edit && field.day.safeParse(input.startDate).success;
	const { shifts } = isEdit ? movedTo(event, input.startDate) : event;
	return { ...event, shifts, storedHours: event.hours };
}

/** Puts the merged shifts on the merged dates. Pay keeps its hours, whichever phone cleared them. */
function reconcile(merged, given) {
	const { shifts } = movedTo({ ...merged, startDate: given.startDate }, merged.startDate);
	const hours = merged.hours ?? (merged.hourlyPay ? (given.hours ?? merged.storedHours) : null);
	return { ...merged, hours, shifts: shifts.filter(({ date }) => date <= merged.endDate) };
}

const saveEvent = {
	label: phrase("common.event"),
	right: "owner",
	schema: z
		.object({
			id: field.id,
			name: field.name,
			locationId: field.id,
			startDate: field.day,
			endDate: field.day,
			...terms,
			dailyGoal: field.blankable(field.amount),
			shifts: field
				.listOf(z.object({ memberId: field.id, date: field.day }), LIMITS.countLines)
				.default([]),
		})
		.refine(({ startDate, endDate }) => startDate <= endDate, {
			message: fault("events.fault.endsFirst"),
			path: ["endDate"],
		})
		.refine(({ startDate, endDate }) => countDays(startDate, endDate) <= MOST_DAYS, {
			message: fault("events.fault.tooLong", { days: MOST_DAYS }),
			path: ["endDate"],
		})
		.refine(
			({ startDate, endDate, shifts }) =>
				shifts.every(({ date }) => startDate <= date && date <= endDate),
			{ message: fault("events.fault.shiftOutside"), path: ["shifts"] },
		)
		.refine(({ hourlyPay, hours }) => !isPositive(hourlyPay ?? 0) || isPositive(hours ?? 0), {
			message: fault("events.fault.noHours"),
			path: ["hours"],
		}),
	saves: { kind: "event", together: ["startDate", "endDate"], asSaved, reconcile },
	apply(draft, details, { day }) {
		const before = draft.get("event", details.id) ?? termsOfMarket(draft, details.name, day);
		putEvent(draft, { ...before, ...details });
	},
};

const deleteEvent = {
	label: phrase("events.deleted"),
	right: "owner",
	schema: z.object({ id: field.id }),
	apply(draft, { id }) {
		draft.need("event", id);
		removeEvent(draft, id);
	},
};

/** Refuses a repeat that doesn't suit the event's dates. */
export function checkRepeat(event, { every, until }) {
	if (!every) return;
	if (every !== event.repeat?.every && !repeatsOpenTo(event).includes(every)) {
		throw new Refusal("invalid", phrase("events.fault.cannotRepeat"), {
			field: "every",
		});
	}
	if (!until || until < event.startDate || countDays(event.startDate, until) > MOST_DAYS + 1) {
		throw new Refusal("invalid", phrase("events.fault.repeatEnd"), { field: "until" });
	}
}

/** Copies an event to each of the `days`, unless its market is there then already. */
function addDates(draft, event, days) {
	const { locationId, name, repeat } = event;
	const booked = datesNamed(draft, name);
	for (const day of days) {
		const id = repeatedId(repeat.id, day);
		if (draft.get("event", id) || booked.some((date) => isDuring(date, { locationId, day })))
			continue;
		putEvent(draft, { ...copyTo(draft, event, day), id, repeat });
	}
}

/**
 * Starts, lengthens, shortens or stops a repeat. Each date is an event of its own, and only days
 * past the old end are added, so a date that was moved or skipped stays so.
 */
const repeatEvent = {
	label: phrase("events.repeating"),
	right: "owner",
	schema: z.object({
		id: field.id,
		every: field.blankable(field.oneOf(REPEATS)),
		until: field.blankable(field.day),
	}),
	locations: ({ id }, draft) => [draft.need("event", id).locationId],
	apply(draft, { id, every, until }, { id: commandId, day: today }) {
		const event = draft.need("event", id);
		checkRepeat(event, { every, until });
		for (const date of datesDropped(draft, event, { every, until }, today)) {
			removeEvent(draft, date.id);
		}
		const continued = every && event.repeat?.every === every ? { ...event.repeat, until } : null;
		for (const date of seriesOf(draft, event)) draft.put("event", { ...date, repeat: continued });
		if (!every) return;
		const repeat = continued ?? { id: commandId, every, from: event.startDate, until };
		const coveredTo = continued ? event.repeat.until : event.startDate;
		const days = repeatDays(repeat).filter((day) => day > coveredTo);
		draft.put("event", { ...event, repeat });
		addDates(draft, { ...event, repeat }, days);
	},
};

/** A new name goes to every date of an event's market, and new terms to that date and later ones. */
const saveMarket = {
	label: phrase("screens.market"),
	right: "owner",
	schema: z.object({
		eventId: field.id,
		after: field.moment.optional(),
		name: field.name.optional(),
		...terms,
	}),
	apply(draft, { eventId, after, ...changes }, { at }) {
		const first = draft.need("event", eventId);
		const saves = { ...saveEvent.saves, schema: saveEvent.schema };
		for (const date of datesNamed(draft, first.name)) {
			const isReached = (key) => key === "name" || date.startDate >= first.startDate;
			const fields = Object.keys(changes).filter(isReached);
			if (fields.length === 0) continue;
			const input = { ...date, ...changes, edit: { fields, after } };
			putEvent(draft, { ...date, ...readSave(draft, saves, { id: date.id, input, madeAt: at }) });
		}
	},
};

export default {
	"event.save": saveEvent,
	"event.delete": deleteEvent,
	"event.repeat": repeatEvent,
	"market.save": saveMarket,
};
