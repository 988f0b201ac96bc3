/**
 * The append-only stock ledger. A level is always its sum, and also the latest count plus later
 * movements, in whatever order they arrive.
 */
import { businessDay } from "./days.js";
import { add, negate, subtract, sum } from "./decimal.js";
import { levelId } from "./records/kinds.js";
import { remember } from "./remember.js";
import { columnOf } from "./stock.js";

/** Orders points in the ledger: by time, then other movements before counts, then by count. */
const comparePoints = (a, b) =>
	a.at - b.at || Number(a.countId > b.countId) - Number(a.countId < b.countId);

const pointOf = (entry) => ({ at: entry.at, countId: entry.type === "count" ? entry.refId : "" });

const inColumn = remember((qty, column) => ({ [column]: qty }));

function levelOf(draft, itemId, locationId) {
	const id = levelId(itemId, locationId);
	return draft.get("level", id) ?? { id, itemId, locationId, qty: "0", lastCount: null };
}

export function negateLines(lines) {
	const negated = {};
	for (const itemId in lines) negated[itemId] = negate(lines[itemId]);
	return negated;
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
	const column = columnOf(fields);
	const [lines, figures, levels] = [{}, {}, []];
	for (const itemId in fields.lines) {
		const qtyDelta = fields.lines[itemId];
		if (qtyDelta === "0") continue;
		const level = levelOf(draft, itemId, locationId);
		const qty = add(level.qty, qtyDelta);
		draft.put("level", { id: level.id, itemId, locationId, qty, lastCount: level.lastCount });
		lines[itemId] = qtyDelta;
		figures[itemId] = inColumn(qtyDelta, column);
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
		draft.tally("stockTotal", fields, figures);
	}
	return levels;
}

/** A count already saw what this late movement did, so it changes that count's variance. */
function compensate(draft, entry, { itemId, locationId, lastCount }) {
	const [point = lastCount] = draft
		.since("stockCount", entry.at)
		.filter((count) => count.locationId === locationId)
		.flatMap((count) => {
			const line = count.lines.find((candidate) => candidate.itemId === itemId);
			return line ? [{ at: line.at, countId: count.id }] : [];
		})
		.filter((candidate) => comparePoints(pointOf(entry), candidate) < 0)
		.sort(comparePoints);
	const qtyDelta = entry.lines[itemId];
	append(draft, {
		id: `${entry.id}:${itemId}`,
		type: "count",
		reason: "late",
		refId: point.countId,
		locationId,
		memberId: entry.memberId,
		at: point.at,
		day: businessDay(point.at, draft.business),
		lines: { [itemId]: negate(qtyDelta) },
	});
	const count = draft.get("stockCount", point.countId);
	if (!count) return;
	const lines = count.lines.map((line) =>
		line.itemId === itemId ? { ...line, expected: add(line.expected, qtyDelta) } : line,
	);
	draft.put("stockCount", { ...count, lines });
}

/**
 * Posts `{ id, type, reason, note, refId, locationId, memberId, at, day, lines }`, whose lines are
 * `{ [itemId]: qtyDelta }`. An adjustment may also keep the value of its `waste`.
 */
export function postEntry(draft, entry) {
	for (const level of append(draft, entry)) {
		if (level.lastCount && comparePoints(pointOf(entry), level.lastCount) < 0) {
			compensate(draft, entry, level);
		}
	}
}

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

/** Fixes each line's level as of its own time, and returns the lines with what was `expected`. */
export function postCount(draft, { id, locationId, memberId, lines }) {
	const startedAt = Math.min(...lines.map((line) => line.at));
	const entries = entriesByItem(draft.since("stockEntry", startedAt));
	return lines.map((line, index) => {
		const { itemId, counted, at } = line;
		const point = { at, countId: id };
		const expected = levelAt(draft, entries[itemId] ?? [], { itemId, locationId, ...point });
		postEntry(draft, {
			id: `${id}:${index}`,
			type: "count",
			refId: id,
			locationId,
			memberId,
			at,
			day: businessDay(at, draft.business),
			lines: { [itemId]: subtract(counted, expected) },
		});
		const level = levelOf(draft, itemId, locationId);
		if (!level.lastCount || comparePoints(level.lastCount, point) < 0) {
			draft.put("level", { ...level, lastCount: point });
		}
		return { ...line, expected };
	});
}
