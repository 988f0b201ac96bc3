/**
 * Counts in the stock ledger: posting one, correcting a line and removing a line. A level names its
 * `lastCount` and each line the count `before` it, so that a removal needn't search old history.
 */
import { businessDay } from "../base/days.js";
import { subtract } from "../base/decimal.js";
import { changeCountLine, comparePoints, levelOf, nextCount, postEntry } from "./ledger.js";
import { levelsAt } from "./pastLevels.js";
import { countedLineOf, countTypeOf, wasCountedAt } from "./stock.js";

/** Every movement of a line is dated as the line is. */
function postLine(draft, count, line, { id, reason, memberId, qtyDelta }) {
	const { itemId, at } = line;
	postEntry(draft, {
		id,
		type: countTypeOf(line),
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
	const shelves = lines.map(({ itemId, at }) => ({
		itemId,
		locationId,
		point: { at, countId: id },
	}));
	const levels = levelsAt(draft, shelves);
	return lines.map((entered, index) => {
		const isFirst = !wasCountedAt(draft.need("item", entered.itemId), entered.at);
		const line = isFirst ? { ...entered, isFirst } : entered;
		const { point } = shelves[index];
		const expected = levels[index];
		const qtyDelta = subtract(line.counted, expected);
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
