/**
 * Editing what is in the ledger. A command that `replaces` an earlier one undoes it and takes its
 * date, so a count made since still fixes the level, and nothing moves to another day.
 */
import * as field from "../../base/fields.js";
import { Refusal } from "../../base/refusal.js";
import { phrase } from "../../language/messages.js";

export const replaces = field.blankable(field.id);

/** Without this, two phones that edit one record would each leave a replacement for it. */
export function refuseIfUndone(isUndone) {
	if (isUndone) throw new Refusal("conflict", phrase("stock.alreadyUndone"));
}

/** The `locations` of a command at one location, which may replace a record of `kind`. */
export const hereAndReplaced =
	(kind) =>
	({ locationId, replaces: id }, draft) =>
		id ? [locationId, draft.need(kind, id).locationId] : [locationId];
