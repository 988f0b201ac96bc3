/** A count while it is being taken. */
import { levelAt } from "./stocktaking.js";
import { max, round, subtract, sum } from "../base/decimal.js";
import { totalId } from "../records/kinds.js";
import { onHand } from "./stock.js";
import { toItemUnit } from "../catalogue/units.js";

// An unsaved count has no id yet. This one sorts after any that a saved count can have.
const UNSAVED = "~";

/** What the books expect of an item: as of `at`, when its line was entered, or else now. */
export function expectedOf(records, { itemId, locationId, at }) {
	if (at === undefined) return onHand(records, itemId, locationId);
	const line = { itemId, locationId, at, countId: UNSAVED };
	return levelAt(records, records.since("stockEntry", at), line);
}

/** Where a blank line's stepper starts: what is expected, to three places and never below 0. */
export const likelyCount = (expected) => max(round(expected, 3), 0);

export const varianceOf = ({ counted, expected }) => subtract(counted, expected);

/** `packCounts` follow the item's packs, and `loose` is in its own unit. Null when all are blank. */
export function countedTotal(item, { packCounts, loose }) {
	const packed = packCounts.map(
		(qty, index) => qty && toItemUnit(item, qty, item.packs[index].name),
	);
	const parts = [...packed, loose].filter((qty) => qty !== null);
	return parts.length > 0 ? sum(parts) : null;
}

/** A new count is most likely the opening one until something has sold that day. */
export function likelyCountKind(records, locationId, today) {
	const { figures = {} } = records.get("stockTotal", totalId(locationId, today)) ?? {};
	return Object.values(figures).some(({ sold }) => sold) ? "closing" : "opening";
}
