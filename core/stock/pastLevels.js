/** What was on hand at an earlier point: today's level, less all that has moved since. */
import { addDays } from "../base/days.js";
import { Total } from "../base/decimal.js";
import { groupBy } from "../base/groupBy.js";
import { LAST_DAY, latestDayOf, spanSince } from "../records/spans.js";
import { comparePoints, levelOf, pointOf } from "./ledger.js";

/** Entries are read only until `lastDay`. Totals stand for later days, so a year costs little. */
function rewind(records, shelves, lastDay) {
	const earliest = shelves.reduce((least, { point }) => Math.min(least, point.at), Infinity);
	const byItem = groupBy(shelves, (shelf) => shelf.itemId);
	const shelvesOf = ({ locationId }, itemId) =>
		byItem.get(itemId)?.filter((shelf) => shelf.locationId === locationId) ?? [];
	const entries = [
		...records.within("stockEntry", spanSince(earliest, lastDay)),
		...records.unsaved("stockEntry").filter(({ day }) => day > lastDay),
	];
	for (const entry of entries) {
		for (const itemId in entry.lines) {
			for (const { point, level } of shelvesOf(entry, itemId)) {
				if (comparePoints(pointOf(entry), point) > 0) level.add(entry.lines[itemId], -1);
			}
		}
	}
	for (const total of records.within("stockTotal", { from: addDays(lastDay, 1), to: LAST_DAY })) {
		for (const itemId in total.figures) {
			for (const { level } of shelvesOf(total, itemId)) {
				for (const moved of Object.values(total.figures[itemId])) level.add(moved, -1);
			}
		}
	}
}

/** The quantity on the books for each `{ itemId, locationId, point }`. */
export function levelsAt(records, wanted) {
	const shelves = wanted.map((shelf) => ({
		...shelf,
		level: new Total().add(levelOf(records, shelf.itemId, shelf.locationId).qty),
	}));
	for (const [lastDay, ofDay] of groupBy(shelves, ({ point }) => latestDayOf(point.at))) {
		rewind(records, ofDay, lastDay);
	}
	return shelves.map(({ level }) => level.value);
}
