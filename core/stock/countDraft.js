/** A count while it is being taken. */
import { businessDay } from "../base/days.js";
import { add, max, round, subtract, sum } from "../base/decimal.js";
import { isCostOnly } from "../catalogue/finishedItems.js";
import { totalId } from "../records/kinds.js";
import { levelsAt } from "./pastLevels.js";
import { onHand, roundQty } from "./stock.js";
import { toItemUnit } from "../catalogue/units.js";

// An unsaved count has no id yet. This one sorts after any that a saved count can have.
const UNSAVED = "~";
const COUNTED_PLACES = 3;

/**
 * A half-done count's `line` brought up to now: what is `expected`, and what was `counted` with all
 * that has `moved` since it was entered. So a figure that is changed never starts from a stale one.
 * Of an item that isn't counted yet, `expected` is null and there is no variance.
 */
export function lineAsOfNow(records, { itemId, locationId }, line) {
	const level = onHand(records, itemId, locationId);
	const expected = isCostOnly(records.get("item", itemId)) ? null : level;
	if (!line?.counted) return { expected, counted: "", moved: "0", variance: "" };
	const point = { at: line.at, countId: UNSAVED };
	const [expectedThen] = levelsAt(records, [{ itemId, locationId, point }]);
	const moved = subtract(level, roundQty(expectedThen));
	const variance =
		expected === null ? "" : varianceOf({ counted: line.counted, expected: expectedThen });
	return { expected, counted: max(add(line.counted, moved), 0), moved, variance };
}

/** The items of a half-done count whose lines were entered before today. */
export const leftOverIds = (lines, business, today) =>
	Object.keys(lines).filter((itemId) => businessDay(lines[itemId].at, business) < today);

/** Where a blank line's stepper starts: what is expected, to three places and never below 0. */
export const likelyCount = (expected) => max(round(expected ?? 0, COUNTED_PLACES), 0);

/** Two thirds can only be counted as 0.667, which is no variance. */
export function varianceOf({ counted, expected }) {
	const variance = subtract(counted, expected);
	return round(variance, COUNTED_PLACES) === "0" ? "0" : roundQty(variance);
}

/** `packCounts` follow the item's packs, and `loose` is in its own unit. Null when all are blank. */
export function countedTotal(item, { packCounts, loose }) {
	const packed = packCounts.map(
		(qty, index) => qty && toItemUnit(item, qty, item.packs[index].name),
	);
	const parts = [...packed, loose].filter((qty) => qty !== null);
	return parts.length > 0 ? sum(parts) : null;
}

/** A line's packs and loose stock as they were typed or, if they no longer add up, all as loose. */
export function partsToShow(item, { counted = "", parts } = {}) {
	const stillHold =
		parts?.packCounts.length === item.packs.length && countedTotal(item, parts) === counted;
	return stillHold
		? { packCounts: parts.packCounts.map((qty) => qty ?? ""), loose: parts.loose ?? "" }
		: { packCounts: item.packs.map(() => ""), loose: counted };
}

/** A new count is most likely the opening one until something has sold that day. */
export function likelyCountKind(records, locationId, today) {
	const { figures = {} } = records.get("stockTotal", totalId(locationId, today)) ?? {};
	return Object.values(figures).some(({ sold }) => sold) ? "closing" : "opening";
}
