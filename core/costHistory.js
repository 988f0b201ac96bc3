/** How an item's bought cost changes. The history lets a late sale be costed as of its time. */
import { add, divide, max, multiply, subtract } from "./decimal.js";

/** The cost after buying `qty` for `total` with `onHand` in stock. Stock below 0 counts as 0. */
export function weightedAverage(unitCost, { onHand, qty, total }) {
	const held = max(onHand, 0);
	return divide(add(multiply(held, unitCost), total), add(held, qty));
}

/** Stores `item` at a new cost. `bought` is a purchase's `{ purchaseId, onHand, qty, total }`. */
export function changeCost(draft, item, { id, unitCost, bought = null, at, day }) {
	// An item's changes stay in the order they were applied, even if phones' clocks disagree.
	const costAt = Math.max(at, (item.costAt ?? 0) + 1);
	const previous = item.unitCost ?? null;
	draft.put("item", { ...item, unitCost, costAt });
	draft.put("costChange", { id, itemId: item.id, previous, unitCost, bought, at: costAt, day });
}

/** Takes a purchase's change out of the history, and works the later ones out again without it. */
export function undoCostChange(draft, changeId) {
	const undone = draft.need("costChange", changeId);
	const later = draft
		.since("costChange", undone.at + 1)
		.filter((change) => change.itemId === undone.itemId)
		.sort((a, b) => a.at - b.at);
	let unitCost = undone.previous;
	for (const change of later) {
		const previous = unitCost;
		const bought = change.bought && {
			...change.bought,
			onHand: subtract(change.bought.onHand, undone.bought.qty),
		};
		unitCost = bought ? weightedAverage(previous, bought) : change.unitCost;
		draft.put("costChange", { ...change, previous, unitCost, bought });
	}
	draft.remove("costChange", changeId);
	draft.put("item", { ...draft.need("item", undone.itemId), unitCost });
}
