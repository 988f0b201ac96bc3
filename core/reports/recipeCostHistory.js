/** How the cost of an item with a recipe has followed the costs of its materials. */
import { unitCosts } from "../catalogue/costing.js";

const MOST_POINTS = 30;

/** The bought items under a recipe, through every level. */
function materialsOf(records, itemId) {
	const reached = new Set([itemId]);
	for (const id of reached) {
		for (const line of records.get("recipe", id)?.lines ?? []) reached.add(line.itemId);
	}
	return new Set([...reached].filter((id) => !records.get("recipe", id)));
}

/**
 * The materials' latest cost changes, newest first, each with the `unitCost` that today's recipe
 * had after it. One that left that cost as it was is passed over.
 */
export function recipeCostHistory(records, itemId) {
	const materials = materialsOf(records, itemId);
	return records
		.all("costChange")
		.filter((change) => materials.has(change.itemId))
		.sort((a, b) => a.at - b.at)
		.slice(-MOST_POINTS)
		.map((change) => ({ ...change, unitCost: unitCosts(records, change.at).inFull(itemId) }))
		.filter(({ unitCost }, index, all) => unitCost !== all[index - 1]?.unitCost)
		.reverse();
}
