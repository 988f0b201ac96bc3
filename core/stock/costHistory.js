/** How an item's bought cost changes. The history lets a late sale be costed as of its time. */
import { businessDay } from "../base/days.js";
import { add, divide, max, multiply, subtract } from "../base/decimal.js";
import { levelId } from "../records/kinds.js";
import { countedLineOf } from "./stock.js";

/** The cost after buying `qty` for `total` with `onHand` in stock. Stock below 0 counts as 0. */
export function weightedAverage(unitCost, { onHand, qty, total }) {
	const held = max(onHand, 0);
	return divide(add(multiply(held, unitCost), total), add(held, qty));
}

/** Stores `item` at a new cost. `bought` is `{ purchaseId, locationId, onHand, qty, total }`. */
export function changeCost(draft, item, { id, unitCost, bought = null, at, day }) {
	// An item's changes stay in the order they were applied, even if phones' clocks disagree.
	const costAt = Math.max(at, (item.costAt ?? 0) + 1);
	const previous = item.unitCost ?? null;
	draft.put("item", { ...item, unitCost, costAt });
	// Phones keep history by day, so a change whose time was moved on takes that time's day too.
	const when = { at: costAt, day: costAt > at ? businessDay(costAt, draft.business) : day };
	draft.put("costChange", { id, itemId: item.id, previous, unitCost, bought, ...when });
}

export const costChangeId = (purchaseId, itemId) => `${purchaseId}:${itemId}`;

/** When the item was first counted where a purchase put it, or Infinity if it hasn't been. */
function firstCountAfter(draft, { locationId, at }, itemId) {
	const lines = draft
		.since("stockCount", at)
		.filter((count) => count.locationId === locationId)
		.flatMap((count) => countedLineOf(count, itemId) ?? []);
	// A phone keeps only a few days of counts, but always knows the latest.
	const latest = draft.get("level", levelId(itemId, locationId))?.lastCount ?? [];
	return Math.min(...lines.concat(latest).flatMap((point) => (point.at >= at ? point.at : [])));
}

/** Puts what was really `paid` in the place of a purchase's change, and returns the cost it gives. */
function redoCostChange(draft, undone, paid) {
	const bought = { ...undone.bought, ...paid };
	const unitCost = weightedAverage(undone.previous, bought);
	draft.put("costChange", {
		...undone,
		id: costChangeId(paid.purchaseId, undone.itemId),
		unitCost,
		bought,
	});
	return unitCost;
}

/**
 * Takes a purchase's change out of an item's history, and works the later ones out without it, or
 * with what was paid `instead` when the purchase is edited.
 */
export function undoCostChange(draft, purchase, itemId, instead) {
	const changeId = costChangeId(purchase.id, itemId);
	const undone = draft.need("costChange", changeId);
	const countedAt = firstCountAfter(draft, purchase, itemId);
	const later = draft
		.since("costChange", undone.at + 1)
		.filter((change) => change.itemId === itemId)
		.sort((a, b) => a.at - b.at);
	const excess = subtract(undone.bought.qty, instead?.qty ?? 0);
	let unitCost = instead ? redoCostChange(draft, undone, instead) : undone.previous;
	for (const change of later) {
		const previous = unitCost;
		// A count put the level right, so purchases after it weren't averaged with the mistaken stock.
		const mistaken = change.at > countedAt ? 0 : excess;
		// Staff aren't told the figures of a purchase elsewhere, so its cost waits for the server.
		const hasFigures = Boolean(change.bought?.qty);
		const bought = hasFigures
			? { ...change.bought, onHand: subtract(change.bought.onHand, mistaken) }
			: change.bought;
		unitCost = hasFigures ? weightedAverage(previous, bought) : change.unitCost;
		draft.put("costChange", { ...change, previous, unitCost, bought });
	}
	draft.remove("costChange", changeId);
	draft.put("item", { ...draft.need("item", itemId), unitCost });
}
