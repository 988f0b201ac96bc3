/** Where each item's stock came from and went over a run of days. */
import { unitCosts } from "../costing.js";
import { multiply, subtract, sum } from "../decimal.js";
import { roundMoney } from "../money.js";
import { sumFigures } from "../records/tally.js";
import { onHand } from "../stock.js";

const UNMOVED = { in: "0", sold: "0", used: "0", wasted: "0", moved: "0", variance: "0" };

const netOf = (columns = {}) => sum(Object.values(columns));

/**
 * Works back from today's levels, so `totals` are the location's `stockTotal`s from `from` until
 * today, even when `to` is earlier. Every column is signed: opening plus them all is closing. Waste
 * and variance are valued at today's unit costs. An item with no stock and no movement has no line.
 */
export function stockPeriod(records, totals, { locationId, from, to }) {
	const movedOn = (isCounted) =>
		sumFigures(totals.filter(({ day }) => isCounted(day)).map((total) => total.figures));
	const during = movedOn((day) => day >= from && day <= to);
	const after = movedOn((day) => day > to);
	const lines = records.all("item").flatMap((item) => {
		const columns = during[item.id];
		const closing = subtract(onHand(records, item.id, locationId), netOf(after[item.id]));
		if (!columns && closing === "0") return [];
		return [{ item, opening: subtract(closing, netOf(columns)), ...UNMOVED, ...columns, closing }];
	});
	const costOf = unitCosts(records);
	const valueOf = (column) =>
		roundMoney(
			sum(lines.map((line) => multiply(line[column], costOf(line.item.id)))),
			records.business.currency,
		);
	return { lines, wasted: valueOf("wasted"), variance: valueOf("variance") };
}
