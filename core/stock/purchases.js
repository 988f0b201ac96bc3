/** What a purchase does to unit costs and margins, before it is saved and after. */
import { costChangeId, weightedAverage } from "./costHistory.js";
import { divide, sum } from "../base/decimal.js";
import { amount, positiveQuantity } from "../base/fields.js";
import { roundMoney } from "../base/money.js";
import { menuMargins, movedMargins } from "../catalogue/margins.js";
import { onHandEverywhere } from "./stock.js";

/** An item with a recipe takes its cost from that, whatever is paid for it. */
const takesBoughtCost = (records, itemId) => !records.get("recipe", itemId);

/** The `total` of lines as they are typed, and the `newCosts`, by item, of the complete ones. */
export function previewPurchase(records, lines) {
	const paid = [];
	const newCosts = {};
	for (const { itemId, ...typed } of lines) {
		const { data: qty } = positiveQuantity.safeParse(typed.qty);
		const { data: price } = amount.safeParse(typed.total);
		if (!price) continue;
		const total = roundMoney(price, records.business.currency);
		paid.push(total);
		if (!qty || !takesBoughtCost(records, itemId)) continue;
		const bought = { onHand: onHandEverywhere(records, itemId), qty, total };
		newCosts[itemId] = weightedAverage(records.get("item", itemId).unitCost, bought);
	}
	return { total: sum(paid), newCosts };
}

/**
 * A saved purchase's lines, each with its `item`, the price `paidEach`, and the `change` that it
 * made to the unit cost. There is none once it is undone, or older than the history at hand.
 */
export const purchaseLines = (records, { id, lines }) =>
	lines.map((line) => ({
		...line,
		item: records.get("item", line.itemId),
		paidEach: divide(line.total, line.qty),
		change: takesBoughtCost(records, line.itemId)
			? records.get("costChange", costChangeId(id, line.itemId))
			: undefined,
	}));

/** The `movedMargins` of today's menu across a purchase's cost changes, or null without any. */
export function marginsMovedBy(records, { id, locationId, lines }) {
	const changes = lines.flatMap(
		({ itemId }) => records.get("costChange", costChangeId(id, itemId)) ?? [],
	);
	if (changes.length === 0) return null;
	const marginsAt = (side) => {
		const items = changes.map(({ itemId, [side]: unitCost }) => [
			itemId,
			{ ...records.get("item", itemId), unitCost },
		]);
		return menuMargins(records.with({ item: new Map(items) }), locationId);
	};
	return movedMargins(marginsAt("previous"), marginsAt("unitCost"));
}
