/** What the stock on hand is worth, at today's unit costs. */
import { unitCosts } from "../catalogue/costing.js";
import { isPositive, multiply, sum } from "../base/decimal.js";
import { roundMoney } from "../base/money.js";
import { ITEM_KINDS, onHand, stockFlag } from "../stock/stock.js";
import { descending } from "./ranking.js";

/** Stock below zero is a gap in the records, not a debt, so it is worth nothing. */
export const worthOf = (qty, unitCost, currency) =>
	unitCost !== null && isPositive(qty) ? roundMoney(multiply(qty, unitCost), currency) : "0";

/**
 * `lines` are `{ item, qty, unitCost, value }`, most valuable first. Archived items count while
 * they have stock. `uncosted` and `belowZero` say how many items add nothing to the total.
 */
export function stockValue(records, locationId) {
	const costOf = unitCosts(records);
	const { currency } = records.business;
	const levels = records
		.all("item")
		.map((item) => ({ item, qty: onHand(records, item.id, locationId) }));
	const lines = levels
		.filter(({ qty }) => qty > 0)
		.map(({ item, qty }) => {
			const unitCost = costOf.inFull(item.id);
			return { item, qty, unitCost, value: worthOf(qty, unitCost, currency) };
		})
		.sort((a, b) => descending(a.value, b.value));
	const totalOf = (chosen) => sum(chosen.map((line) => line.value));
	const kinds = Object.keys(ITEM_KINDS).map((kind) => ({
		kind,
		value: totalOf(lines.filter(({ item }) => item.kind === kind)),
	}));
	return {
		lines,
		kinds,
		total: totalOf(kinds),
		uncosted: lines.filter(({ unitCost }) => unitCost === null).length,
		belowZero: levels.filter(
			({ item, qty }) => !item.archived && stockFlag(item, qty) === "negative",
		).length,
	};
}
