/** What the stock on hand is worth, at today's unit costs. */
import { unitCosts } from "../costing.js";
import { compare, isNegative, isPositive, max, multiply, sum } from "../decimal.js";
import { roundMoney } from "../money.js";
import { ITEM_KINDS, onHand } from "../stock.js";

/** Stock below zero is a gap in the records, not a debt, so it is worth nothing. */
export const worthOf = (qty, unitCost, currency) =>
	roundMoney(multiply(max(qty, 0), unitCost), currency);

/**
 * `lines` are `{ item, qty, unitCost, value }`, most valuable first. Archived items count while
 * they have stock. `belowZero` says how many items in use were left out.
 */
export function stockValue(records, locationId) {
	const costOf = unitCosts(records);
	const { currency } = records.business;
	const levels = records
		.all("item")
		.map((item) => ({ item, qty: onHand(records, item.id, locationId) }));
	const lines = levels
		.filter(({ qty }) => isPositive(qty))
		.map(({ item, qty }) => {
			const unitCost = costOf(item.id);
			return { item, qty, unitCost, value: worthOf(qty, unitCost, currency) };
		})
		.sort((a, b) => compare(b.value, a.value));
	const totalOf = (chosen) => sum(chosen.map((line) => line.value));
	return {
		lines,
		kinds: Object.keys(ITEM_KINDS).map((kind) => ({
			kind,
			value: totalOf(lines.filter(({ item }) => item.kind === kind)),
		})),
		total: totalOf(lines),
		belowZero: levels.filter(({ item, qty }) => !item.archived && isNegative(qty)).length,
	};
}
