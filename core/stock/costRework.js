/**
 * Unit costs follow the ledger. After each command, every purchase that is dated later than one of
 * its movements is averaged again, so the order in which phones sync makes no difference.
 */
import { businessDay, DAY } from "../base/days.js";
import { subtract, sum } from "../base/decimal.js";
import { groupBy } from "../base/groupBy.js";
import { LIMITS } from "../base/limits.js";
import { sumFigures } from "../records/tally.js";
import { costChangeId, isAveraged, rewriteCosts } from "./costHistory.js";
import { comparePoints, pointOf } from "./ledger.js";
import { levelsAt } from "./pastLevels.js";

const pointOfChange = ({ at, bought }) =>
	pointOf({ at, type: "purchase", refId: bought.purchaseId });

/** A posted purchase's cost changes. One from before the `horizon` takes effect there. */
function changesMadeBy(draft, { id: purchaseId, locationId, lines, ...purchase }, horizon) {
	const { at, day } =
		purchase.at < horizon ? { at: horizon, day: businessDay(horizon, draft.business) } : purchase;
	const point = pointOf({ at, type: "purchase", refId: purchaseId });
	const paid = sumFigures(lines.map(({ itemId, qty, total }) => ({ [itemId]: { qty, total } })));
	const shelves = draft
		.all("location")
		.flatMap(({ id }) => Object.keys(paid).map((itemId) => ({ itemId, locationId: id, point })));
	const after = sumFigures(
		levelsAt(draft, shelves).map((qty, index) => ({ [shelves[index].itemId]: qty })),
	);
	return Object.entries(paid).map(([itemId, { qty, total = "0" }]) => {
		const bought = {
			purchaseId,
			locationId,
			qty,
			total,
			onHand: subtract(after[itemId] ?? 0, qty),
		};
		return { id: costChangeId(purchaseId, itemId), itemId, bought, at, day };
	});
}

const storedChangesOf = (draft, { id, lines }) =>
	lines.flatMap(({ itemId }) => draft.get("costChange", costChangeId(id, itemId)) ?? []);

/** An item's `{ point, qty }` in each entry. A purchase is taken out at the point where it went in. */
function movesOf(itemId, entries, removed) {
	return entries
		.filter(({ lines }) => itemId in lines)
		.map((entry) => {
			const undone = removed.find(({ id }) => id === costChangeId(entry.refId, itemId));
			return { point: undone ? pointOfChange(undone) : pointOf(entry), qty: entry.lines[itemId] };
		});
}

/** A stored change, with the new `moves` that came before it added to its stock. */
function withEarlier(moves, change) {
	if (!isAveraged(change)) return change;
	const earlier = moves.filter(({ point }) => comparePoints(point, pointOfChange(change)) < 0);
	const onHand = sum([change.bought.onHand, ...earlier.map(({ qty }) => qty)]);
	return onHand === change.bought.onHand
		? change
		: { ...change, bought: { ...change.bought, onHand } };
}

/** The items that these entries move at or before their latest cost change. */
function itemsMovedEarly(draft, entries) {
	return entries.flatMap(({ at, lines }) =>
		Object.keys(lines).filter((itemId) => draft.get("item", itemId)?.costAt >= at),
	);
}

const earliestOf = (records) => records.reduce((least, { at }) => Math.min(least, at), Infinity);

const horizonAt = (now) => now - LIMITS.costReworkDays * DAY;

/**
 * Follows new `entries`, and `purchases` that were just recorded or undone. A late record leaves
 * alone the costs of over 31 days ago, but an undone purchase is taken out however old it is.
 */
function rework(draft, { entries, purchases }, now) {
	const removed = purchases.flatMap((one) => (one.undone ? storedChangesOf(draft, one) : []));
	const horizon = Math.min(horizonAt(now), earliestOf(removed));
	const added = purchases.flatMap((one) => (one.undone ? [] : changesMadeBy(draft, one, horizon)));
	const boughtIds = [...removed, ...added].map((change) => change.itemId);
	const itemIds = new Set([...boughtIds, ...itemsMovedEarly(draft, entries)]);
	const later = groupBy(
		draft.since("costChange", Math.max(horizon, earliestOf(entries))),
		(change) => change.itemId,
	);
	const removedIds = new Set(removed.map(({ id }) => id));
	for (const itemId of itemIds) {
		const stored = later.get(itemId) ?? [];
		const moves = movesOf(itemId, entries, removed);
		rewriteCosts(draft, draft.need("item", itemId), stored, [
			...stored.filter(({ id }) => !removedIds.has(id)).map((one) => withEarlier(moves, one)),
			...added.filter((change) => change.itemId === itemId),
		]);
	}
}

/** A thousand late sales share one rework. Costs are right without it `until` the first that it moves. */
function postponeRework(draft, newEntries, now) {
	const { entries: waiting = [], from: waitingFrom = Infinity, until } = draft.postponed ?? {};
	const entries = [...waiting, ...newEntries];
	const from = Math.min(waitingFrom, Math.max(horizonAt(now), earliestOf(newEntries)));
	draft.postponed = {
		entries,
		from,
		until: from < waitingFrom ? earliestOf(draft.since("costChange", from)) : until,
		finish: () => rework(draft, { entries, purchases: [] }, now),
	};
}

/** Applies a command that is dated `at`, has costs follow it, and returns `draft.watch`'s result. */
export function reworkingCosts(draft, { at, now }, apply) {
	if (at >= draft.postponed?.until) draft.finishPostponed();
	const written = draft.watch(apply);
	const recordsOf = (kind) => written.ids(kind).map((id) => draft.get(kind, id));
	const entries = recordsOf("stockEntry");
	const purchases = recordsOf("purchase");
	if (purchases.length > 0) {
		draft.finishPostponed();
		rework(draft, { entries, purchases }, now);
	} else if (itemsMovedEarly(draft, entries).length > 0) postponeRework(draft, entries, now);
	return written;
}
