/**
 * An item's bought cost is its cost changes taken in the order of their times: a typed cost sets it,
 * and a purchase averages it over what was on hand then. Null is no cost yet.
 */
import { add, divide, max, multiply } from "../base/decimal.js";
import { compareCostChanges } from "../catalogue/costing.js";
import { roundQty } from "./stock.js";

/** The cost after buying `qty` for `total`. Stock below 0, or with no cost, counts as none. */
export function weightedAverage(unitCost, { onHand, qty, total }) {
	if (unitCost === null) return divide(total, qty);
	const held = max(roundQty(onHand), 0);
	return divide(add(multiply(held, unitCost), total), add(held, qty));
}

export const costChangeId = (purchaseId, itemId) => `${purchaseId}:${itemId}`;

const inTimeOrder = (changes) => [...changes].sort(compareCostChanges);

/** Staff aren't told the figures of a purchase elsewhere, so its cost waits for the server. */
export const isAveraged = (change) => Boolean(change.bought?.qty);

/**
 * Puts the `revised` changes in place of the `stored` ones, which are all that the item has from some
 * moment on, and works out its costs from there.
 */
export function rewriteCosts(draft, item, stored, revised) {
	let unitCost = stored.length > 0 ? inTimeOrder(stored)[0].previous : item.unitCost;
	let { costAt } = item;
	const dropped = new Map(stored.map((change) => [change.id, change]));
	for (const change of inTimeOrder(revised)) {
		const previous = unitCost;
		const stands = dropped.get(change.id) === change && change.previous === previous;
		unitCost =
			isAveraged(change) && !stands ? weightedAverage(previous, change.bought) : change.unitCost;
		if (!stands) draft.put("costChange", { ...change, previous, unitCost });
		costAt = Math.max(costAt, change.at);
		dropped.delete(change.id);
	}
	for (const id of dropped.keys()) draft.remove("costChange", id);
	if (unitCost !== item.unitCost || costAt !== item.costAt) {
		draft.put("item", { ...item, unitCost, costAt });
	}
}

export const UNCOSTED = { unitCost: null, costAt: 0, isFree: false };

/** Stores `item` with a cost that was typed at `at`. */
export function changeCost(draft, item, { id, unitCost, at, day }) {
	const saved = { ...UNCOSTED, ...item, isFree: Boolean(item.isFree) || unitCost === "0" };
	const later = (saved.costAt < at ? [] : draft.since("costChange", at)).filter(
		(change) => change.itemId === item.id,
	);
	const typed = { id, itemId: item.id, unitCost, bought: null, at, day };
	draft.put("item", saved);
	rewriteCosts(draft, saved, later, [...later, typed]);
}

/** 1.0.0 stored a blank cost as 0, so a 0 that nobody has typed since may be either. */
export const doubtfulZeroCosts = (records) =>
	records
		.all("item")
		.filter((item) => item.unitCost === "0" && !item.isFree && !item.archived)
		.filter((item) => !records.get("recipe", item.id));
