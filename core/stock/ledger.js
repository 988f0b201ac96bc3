/**
 * The append-only stock ledger. A level is always its sum, and also the latest count plus later
 * movements, in whatever order they arrive.
 */
import { businessDay, DAY } from "../base/days.js";
import { add, negate } from "../base/decimal.js";
import { levelId } from "../records/kinds.js";
import { LAST_DAY, latestDayOf, spanSince } from "../records/spans.js";
import { columnOf, countedLineOf, countTypeOf, isCountType } from "./stock.js";

const compareIds = (a, b) => Number(a > b) - Number(a < b);

/** Orders points in the ledger by time. In one moment, purchases and then counts come last, by id. */
export const comparePoints = (a, b) =>
	a.at - b.at || compareIds(a.countId, b.countId) || compareIds(a.purchaseId, b.purchaseId);

export const pointOf = ({ at, type, refId }) => ({
	at,
	countId: isCountType(type) ? refId : "",
	purchaseId: type === "purchase" ? refId : "",
});

export function levelOf(draft, itemId, locationId) {
	const id = levelId(itemId, locationId);
	return draft.get("level", id) ?? { id, itemId, locationId, qty: "0", lastCount: null };
}

export function negateLines(lines) {
	const negated = {};
	for (const itemId in lines) negated[itemId] = negate(lines[itemId]);
	return negated;
}

/** Adds an entry's movements, and the value of any waste, to its day's totals. */
export function tallyEntry(draft, entry) {
	const column = columnOf(entry);
	const figures = {};
	for (const itemId in entry.lines) figures[itemId] = { [column]: entry.lines[itemId] };
	draft.tally("stockTotal", entry, figures);
	if (entry.waste) draft.tally("dayTotal", entry, { waste: entry.waste });
}

/** Appends an entry, and returns the levels that it moved. */
function append(draft, fields) {
	const {
		id,
		type,
		reason = null,
		note = "",
		refId = null,
		locationId,
		memberId,
		at,
		day,
	} = fields;
	const lines = {};
	const levels = [];
	for (const itemId in fields.lines) {
		const qtyDelta = fields.lines[itemId];
		if (qtyDelta === "0") continue;
		const level = levelOf(draft, itemId, locationId);
		const qty = add(level.qty, qtyDelta);
		draft.put("level", { id: level.id, itemId, locationId, qty, lastCount: level.lastCount });
		lines[itemId] = qtyDelta;
		levels.push(level);
	}
	if (levels.length > 0) {
		draft.put("stockEntry", {
			id,
			type,
			reason,
			note,
			refId,
			locationId,
			memberId,
			at,
			day,
			lines,
			waste: fields.waste ?? null,
		});
		tallyEntry(draft, fields);
	}
	return levels;
}

/** Of these counts' lines for a level, the first after a point, as `{ at, countId, before }`. */
function firstLineAfter(counts, after, { itemId, locationId }) {
	return counts
		.filter((count) => count.locationId === locationId)
		.flatMap((count) => {
			const line = countedLineOf(count, itemId);
			return line ? [{ at: line.at, countId: count.id, before: line.before }] : [];
		})
		.filter((line) => comparePoints(after, line) < 0)
		.sort(comparePoints)[0];
}

/**
 * The first count of a level after a point in the ledger, which must be before its `lastCount`.
 * It is nearly always in the following week, which saves reading every count since.
 */
export function nextCount(draft, after, level) {
	const firstUntil = (day) =>
		firstLineAfter(draft.within("stockCount", spanSince(after.at, day)), after, level);
	const near = firstUntil(latestDayOf(after.at + 7 * DAY));
	const isFirst = near && (!near.before || comparePoints(near.before, after) <= 0);
	const { at, countId } = isFirst ? near : (firstUntil(LAST_DAY) ?? level.lastCount);
	return { at, countId };
}

/** Adds `changesTo(line)` to an item's line of a count, unless the count is too old to be here. */
export function changeCountLine(draft, countId, itemId, changesTo) {
	const count = draft.get("stockCount", countId);
	if (!count) return;
	const lines = count.lines.map((line) =>
		line.itemId === itemId ? { ...line, ...changesTo(line) } : line,
	);
	draft.put("stockCount", { ...count, lines });
}

/**
 * For a movement that is dated before a count but arrives after it. The counted quantity already
 * includes it, so it is cancelled out of the level and changes the count's variance instead.
 */
function compensate(draft, entry, level) {
	const { itemId, locationId } = level;
	const point = nextCount(draft, pointOf(entry), level);
	const count = draft.get("stockCount", point.countId);
	const qtyDelta = entry.lines[itemId];
	append(draft, {
		id: `${entry.id}:${itemId}`,
		type: countTypeOf(count && countedLineOf(count, itemId)),
		reason: "late",
		refId: point.countId,
		locationId,
		memberId: entry.memberId,
		at: point.at,
		day: businessDay(point.at, draft.business),
		lines: { [itemId]: negate(qtyDelta) },
	});
	changeCountLine(draft, point.countId, itemId, (line) => ({
		expected: add(line.expected, qtyDelta),
	}));
}

/** Entering stock of an item that held only a cost shows that its owner wants it counted. */
function startCounting(draft, entry) {
	if (["sold", "used", "wasted"].includes(columnOf(entry))) return;
	for (const itemId in entry.lines) {
		const item = draft.get("item", itemId);
		if (item?.costOnly || entry.at < (item?.countedFrom ?? 0)) {
			draft.put("item", { ...item, costOnly: false, countedFrom: entry.at });
		}
	}
}

/**
 * Posts `{ id, type, reason, note, refId, locationId, memberId, at, day, lines }`, whose lines are
 * `{ [itemId]: qtyDelta }`. An adjustment may also keep the value of its `waste`.
 */
export function postEntry(draft, entry) {
	startCounting(draft, entry);
	for (const level of append(draft, entry)) {
		if (level.lastCount && comparePoints(pointOf(entry), level.lastCount) < 0) {
			compensate(draft, entry, level);
		}
	}
}
