/** An event's saved plan, and the forecast that its plan goes by. */
import { z } from "zod";
import * as field from "../../base/fields.js";
import { LIMITS } from "../../base/limits.js";
import { phrase } from "../../language/messages.js";

const planned = (key) =>
	field.listOf(z.object({ [key]: field.id, qty: field.quantity }), LIMITS.countLines);

/** A saved plan has its event's id. It keeps the owner's choices, and the dates that it was for. */
const savePlan = {
	label: phrase("eventPlan.command.save"),
	right: "owner",
	feature: "savedPlans",
	schema: z.object({
		id: field.id,
		startDate: field.day.optional(),
		endDate: field.day.optional(),
		bufferPercent: field.quantity,
		// Only 1.0.0 sets this, and no plan reads it.
		matchWeekdays: z.boolean().default(false),
		overrides: planned("productId"),
		products: planned("productId"),
		items: planned("itemId"),
	}),
	saves: { kind: "eventPlan" },
	locations: ({ id }, draft) => [draft.need("event", id).locationId],
	apply(draft, plan, { at }) {
		const { startDate, endDate } = draft.need("event", plan.id);
		draft.put("eventPlan", { startDate, endDate, ...plan, savedAt: at });
	},
};

const deletePlan = {
	label: phrase("eventPlan.command.delete"),
	right: "owner",
	schema: z.object({ id: field.id }),
	apply: (draft, { id }) => draft.remove("eventPlan", id),
};

const pickForecast = {
	label: phrase("eventPlan.command.pick"),
	right: "owner",
	schema: z.object({ id: field.id, planBy: z.enum(["estimate", "suggestion"]) }),
	apply: (draft, { id, planBy }) => draft.put("event", { ...draft.need("event", id), planBy }),
};

export default {
	"event.savePlan": savePlan,
	"event.deletePlan": deletePlan,
	"event.planBy": pickForecast,
};
