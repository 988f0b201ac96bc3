/** Giving a purchase or a production run the time at which it really happened. */
import { businessDay } from "../../base/days.js";
import * as field from "../../base/fields.js";
import { Refusal } from "../../base/refusal.js";
import { phrase } from "../../language/messages.js";
import { whyTooFarBack } from "../../team/plans.js";
import { can } from "../../team/rights.js";

const AT_FIELD = { field: "backdatedTo" };

export const backdatedTo = field.blankable(field.moment);

export function requireWithinHistory(_draft, payload, { business, day }) {
	const reason = payload.backdatedTo !== null && whyTooFarBack(payload.backdatedTo, business, day);
	if (reason) throw new Refusal("invalid", reason, AT_FIELD);
}

/**
 * A record's `{ at, day }`: as given, or else as the `old` one that it replaces, or else now. Only
 * someone who may backdate can put it on another day.
 */
export function whenRecorded(payload, old, context) {
	const usual = old ?? context;
	if (payload.backdatedTo === null) return { at: usual.at, day: usual.day };
	if (payload.backdatedTo > context.createdAt) {
		throw new Refusal("invalid", phrase("supply.when.inFuture"), AT_FIELD);
	}
	const { member, business } = context;
	const at = Math.min(payload.backdatedTo, context.at);
	const day = businessDay(at, business);
	if (day !== usual.day && !can(member, "backdate")) {
		throw new Refusal(
			"forbidden",
			phrase("supply.when.mayNotBackdate", { name: member.name }),
			AT_FIELD,
		);
	}
	return { at, day };
}
