/** What a sold line takes from stock, and what that cost when it was sold. */
import { stockUsedBy, unitCosts, valueOf } from "../catalogue/costing.js";

/** When the cost of any of these items last changed, through every level of their recipes. */
function lastCostChange(records, itemIds) {
	const reached = new Set(itemIds);
	let latest = 0;
	for (const itemId of reached) {
		const recipe = records.get("recipe", itemId);
		if (recipe) for (const line of recipe.lines) reached.add(line.itemId);
		else latest = Math.max(latest, records.get("item", itemId)?.costAt ?? 0);
	}
	return latest;
}

function costToday(records, line) {
	const { uses, costed } = stockUsedBy(records, line);
	const cost = valueOf(uses, unitCosts(records));
	return { uses, costed, cost, since: lastCostChange(records, Object.keys(uses)) };
}

/** A line's `{ uses, costed, cost }`. A day's sales repeat a few lines, so each is costed once. */
export function costLine(draft, line, soldAt) {
	const { productId, variantId, options, qty } = line;
	const key = `${productId} ${variantId ?? ""} ${qty} ${options.map(({ id }) => id).join()}`;
	const today = draft.fromCatalogue(key, () => costToday(draft, line));
	if (soldAt >= today.since) return today;
	return { ...today, cost: valueOf(today.uses, unitCosts(draft, soldAt)) };
}
