/** Saving an event, as expenses see it: what was paid for it moves when it does. */
import { addDays, businessDay, countDays, DAY } from "../../base/days.js";
import events from "../../events/commands/events.js";
import { eventOn, isDuring } from "../../events/events.js";
import { totalId } from "../../records/kinds.js";
import { tallyExpense } from "./expenses.js";

const LONGEST_AHEAD = 2 * 366 * DAY;

/** Whether it was paid before its day, or is the fee of a day on which nothing then sold. */
const isPrepaid = (draft, { category, locationId, day, at }) =>
	day > businessDay(at, draft.business) ||
	(category === "stallFee" && !draft.get("dayTotal", totalId(locationId, day))?.figures.sales);

/** What was paid ahead for an event, on days that it has `moved` away from. */
function leftBehind(draft, event, moved) {
	const { locationId, startDate, endDate } = event;
	if ([startDate, endDate].every((day) => isDuring(moved, { locationId, day }))) return [];
	const paidFor = ({ eventId, day }) =>
		(eventId && draft.get("event", eventId)) || eventOn(draft, locationId, day);
	return draft
		.since("expense", Date.parse(startDate) - LONGEST_AHEAD)
		.filter((expense) => isDuring(event, expense) && !isDuring(moved, expense))
		.filter((expense) => paidFor(expense)?.id === event.id && isPrepaid(draft, expense))
		.sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** The day of `moved` that stands for a `day` of the event, or its last if it is now shorter. */
function sameDayOf(event, moved, day) {
	const shifted = addDays(moved.startDate, countDays(event.startDate, day) - 1);
	return shifted < moved.endDate ? shifted : moved.endDate;
}

const saveEvent = {
	...events["event.save"],
	apply(draft, moved, context) {
		const event = draft.get("event", moved.id);
		(event ? leftBehind(draft, event, moved) : []).forEach((expense, index) => {
			const { locationId } = moved;
			// Phones at the old location only hear that a record has left it if it is removed.
			const id = locationId === expense.locationId ? expense.id : `${context.id}.${index}`;
			const day = sameDayOf(event, moved, expense.day);
			const carried = { ...expense, id, locationId, day, eventId: event.id };
			tallyExpense(draft, expense, -1);
			draft.remove("expense", expense.id);
			tallyExpense(draft, carried);
			draft.put("expense", carried);
		});
		events["event.save"].apply(draft, moved, context);
	},
};

export default { "event.save": saveEvent };
