/** Who is importing, when and where, as `core`'s import rules take it. */
import { businessDay } from "@awning/core/base/days.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";
import { whyClosed } from "@awning/core/team/rights.js";
import { newId } from "../secrets.js";

/** Refuses a location that can't be written to. */
export const importContext = ({ run }, { now }, { member }, locationId) =>
	run((draft) => {
		const { business } = draft;
		const at = now();
		const day = businessDay(at, business);
		if (locationId) {
			if (!draft.get("location", locationId)) {
				throw new Refusal("missing", phrase("importing.locationMissing"));
			}
			const reason = whyClosed(draft, member, locationId, day);
			if (reason) throw new Refusal("forbidden", reason);
		}
		return { business, member, locationId, at, day, newId };
	});
