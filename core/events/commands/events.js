/** Events, their shifts and their saved plans. */
import { z } from "zod";
import { countDays } from "../../base/days.js";
import * as field from "../../base/fields.js";
import { LIMITS } from "../../base/limits.js";
import { roundMoney } from "../../base/money.js";

const MOST_DAYS = 366;

const saveEvent = {
	label: "Event",
	right: "owner",
	schema: z
		.object({
			id: field.id,
			name: field.name,
			locationId: field.id,
			startDate: field.day,
			endDate: field.day,
			dailyGoal: field.blankable(field.amount),
			shifts: field
				.listOf(z.object({ memberId: field.id, date: field.day }), LIMITS.countLines)
				.default([]),
		})
		.refine(({ startDate, endDate }) => startDate <= endDate, {
			message: "The event can't end before it starts.",
			path: ["endDate"],
		})
		.refine(({ startDate, endDate }) => countDays(startDate, endDate) <= MOST_DAYS, {
			message: `An event lasts ${MOST_DAYS} days at most.`,
			path: ["endDate"],
		})
		.refine(
			({ startDate, endDate, shifts }) =>
				shifts.every(({ date }) => startDate <= date && date <= endDate),
			{ message: "Every shift must fall on one of the event's days.", path: ["shifts"] },
		),
	apply(draft, event, { business }) {
		for (const { memberId } of event.shifts) draft.need("member", memberId);
		const dailyGoal = event.dailyGoal && roundMoney(event.dailyGoal, business.currency);
		const shifts = new Map(event.shifts.map((shift) => [`${shift.memberId} ${shift.date}`, shift]));
		draft.put("event", { ...event, dailyGoal, shifts: [...shifts.values()] });
	},
};

const deleteEvent = {
	label: "Event deleted",
	right: "owner",
	schema: z.object({ id: field.id }),
	apply(draft, { id }) {
		draft.need("event", id);
		draft.remove("eventPlan", id);
		draft.remove("event", id);
	},
};

const planned = (key) =>
	field.listOf(z.object({ [key]: field.id, qty: field.quantity }), LIMITS.countLines);

/** A saved plan has its event's id. It keeps the owner's choices and the quantities they gave. */
const savePlan = {
	label: "Event plan",
	right: "owner",
	feature: "savedPlans",
	schema: z.object({
		id: field.id,
		bufferPercent: field.quantity,
		matchWeekdays: z.boolean(),
		overrides: planned("productId"),
		products: planned("productId"),
		items: planned("itemId"),
	}),
	locations: ({ id }, draft) => [draft.need("event", id).locationId],
	apply: (draft, plan, { at }) => draft.put("eventPlan", { ...plan, savedAt: at }),
};

const deletePlan = {
	...deleteEvent,
	label: "Event plan deleted",
	apply: (draft, { id }) => draft.remove("eventPlan", id),
};

export default {
	"event.save": saveEvent,
	"event.delete": deleteEvent,
	"event.savePlan": savePlan,
	"event.deletePlan": deletePlan,
};
