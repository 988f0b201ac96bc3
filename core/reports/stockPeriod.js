/** Where each item's stock came from and went over a run of days. */
import { unitCosts } from "../catalogue/costing.js";
import { multiply, subtract, sum } from "../base/decimal.js";
import { roundMoney } from "../base/money.js";
import { shared } from "../records/derived.js";
import { sumFigures } from "../records/tally.js";
import { onHand } from "../stock/stock.js";

const UNMOVED = { in: "0", sold: "0", used: "0", wasted: "0", moved: "0", variance: "0" };

const columnsOf = (totals, itemId) =>
	sumFigures(totals.map(({ figures }) => figures[itemId] ?? {}));
const netOf = (columns) => sum(Object.values(columns));

/** The few items of a `stockTotal` that have waste or a variance, as `[itemId, columns]`. */
export const lossesOf = shared(({ figures }) => {
	const losses = [];
	for (const itemId in figures) {
		const columns = figures[itemId];
		if (columns.wasted || columns.variance) losses.push([itemId, columns]);
	}
	return losses;
});

/**
 * Works back from today's levels, so `totals` are the location's `stockTotal`s from `from` until
 * today, even when `to` is earlier. `lineOf` works out an item's columns, which are signed: opening
 * plus them all is closing. `hasLine` is false for an item with no stock and no movement. `wasted`
 * and `variance` are valued at today's unit costs.
 */
export function stockPeriod(records, totals, { locationId, from, to }) {
	const during = totals.filter(({ day }) => day >= from && day <= to);
	const after = totals.filter(({ day }) => day > to);
	function closingOf({ id }) {
		const level = onHand(records, id, locationId);
		return after.length > 0 ? subtract(level, netOf(columnsOf(after, id))) : level;
	}
	const hasMoved = ({ id }) => Object.keys(columnsOf(during, id)).length > 0;

	const costOf = unitCosts(records);
	const losses = during.flatMap((total) => lossesOf(total));
	const valueOf = (column) =>
		roundMoney(
			sum(losses.map(([itemId, columns]) => multiply(columns[column] ?? 0, costOf(itemId)))),
			records.business.currency,
		);
	return {
		hasLine: (item) => closingOf(item) !== "0" || hasMoved(item),
		lineOf(item) {
			const columns = columnsOf(during, item.id);
			const closing = closingOf(item);
			return { item, opening: subtract(closing, netOf(columns)), ...UNMOVED, ...columns, closing };
		},
		wasted: valueOf("wasted"),
		variance: valueOf("variance"),
	};
}
