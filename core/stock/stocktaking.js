/**
 * Counts in the stock ledger: posting one, correcting a line and removing a line. A level names its
 * `lastCount` and each line the count `before` it, so that a removal needn't search old history.
 */
import { businessDay } from "../base/days.js";
import { subtract, sum } from "../base/decimal.js";
import {
	changeCountLine,
	comparePoints,
	levelOf,
	nextCount,
	pointOf,
	postEntry,
} from "./ledger.js";
import { countedLineOf } from "./stock.js";

/** What the books held at a count's `{ at, countId }`. `entries` include all that came after it. */
export function levelAt(records, entries, { itemId, locationId, ...point }) {
	const movedSince = entries
		.filter((entry) => entry.locationId === locationId && itemId in entry.lines)
		.filter((entry) => comparePoints(pointOf(entry), point) > 0)
		.map((entry) => entry.lines[itemId]);
	return subtract(levelOf(records, itemId, locationId).qty, sum(movedSince));
}

function entriesByItem(entries) {
	const byItem = {};
	for (const entry of entries) {
		for (const itemId in entry.lines) (byItem[itemId] ??= []).push(entry);
	}
	return byItem;
}

/** Every movement of a line is dated as the line is. */
function postLine(draft, count, { itemId, at }, { id, reason, memberId, qtyDelta }) {
	postEntry(draft, {
		id,
		type: "count",
		reason,
		refId: count.id,
		locationId: count.locationId,
		memberId,
		at,
		day: businessDay(at, draft.business),
		lines: { [itemId]: qtyDelta },
	});
}

/**
 * An item's counts form a chain, back from its level's `lastCount` through each line's `before`.
 * This sets the link that comes after a line to `target`, and returns what that link held.
 */
function relink(draft, count, { itemId, at }, target) {
	const level = levelOf(draft, itemId, count.locationId);
	const point = { at, countId: count.id };
	if (!level.lastCount || comparePoints(level.lastCount, point) <= 0) {
		draft.put("level", { ...level, lastCount: target });
		return level.lastCount;
	}
	const next = draft.get("stockCount", nextCount(draft, point, level).countId);
	if (!next) return null;
	changeCountLine(draft, next.id, itemId, () => ({ before: target }));
	return countedLineOf(next, itemId).before;
}

/** Fixes each line's level as of its own time, and returns the lines with what was `expected`. */
export function postCount(draft, count) {
	const { id, locationId, memberId, lines } = count;
	const startedAt = Math.min(...lines.map((line) => line.at));
	const entries = entriesByItem(draft.since("stockEntry", startedAt));
	return lines.map((line, index) => {
		const { itemId, counted, at } = line;
		const point = { at, countId: id };
		const expected = levelAt(draft, entries[itemId] ?? [], { itemId, locationId, ...point });
		const qtyDelta = subtract(counted, expected);
		postLine(draft, count, line, { id: `${id}:${index}`, memberId, qtyDelta });
		return { ...line, expected, before: relink(draft, count, line, point) };
	});
}

const isLater = (a, b) => a.at > b.at || (a.at === b.at && a.id > b.id);

/** `change` is its `{ id, memberId, at }`. Of two corrections to one line, the later wins. */
export function correctLine(draft, count, line, counted, change) {
	if (line.corrected && isLater(line.corrected, change)) return;
	const corrected = { ...change, from: line.corrected?.from ?? line.counted };
	changeCountLine(draft, count.id, line.itemId, () => ({ counted, corrected }));
	const qtyDelta = subtract(counted, line.counted);
	postLine(draft, count, line, { ...change, reason: "corrected", qtyDelta });
}

/** Takes back a line's variance, with all that late movements added to it. */
export function removeLine(draft, count, line, { id, memberId, at }) {
	changeCountLine(draft, count.id, line.itemId, () => ({
		before: null,
		removed: { memberId, at },
	}));
	const qtyDelta = subtract(line.expected, line.counted);
	postLine(draft, count, line, {
		id: `${id}:${line.itemId}`,
		reason: "reversal",
		memberId,
		qtyDelta,
	});
	relink(draft, count, line, line.before);
}
