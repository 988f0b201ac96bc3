/** Where each item's stock came from and went over a run of days. */
import { unitCosts } from "../catalogue/costing.js";
import { isCostOnly } from "../catalogue/finishedItems.js";
import { businessDay } from "../base/days.js";
import { multiply, negate, subtract, sum } from "../base/decimal.js";
import { roundMoney } from "../base/money.js";
import { shared } from "../records/derived.js";
import { sumFigures } from "../records/tally.js";
import { shortfallOf } from "../stock/production.js";
import { levelOf } from "../stock/ledger.js";
import { roundQty } from "../stock/stock.js";

const UNMOVED = { in: "0", sold: "0", used: "0", wasted: "0", moved: "0", variance: "0" };

const columnsOf = (totals, itemId) =>
	sumFigures(totals.map(({ figures }) => figures[itemId] ?? {}));
const netOf = (columns) => sum(Object.values(columns));

/**
 * `stockTotal`s, and one more for each of the `runs` that fell short. What a batch failed to make
 * was never in stock, so the ledger lacks it, but in a report it came in and was wasted.
 */
export const withShortfalls = (totals, runs) => [
	...totals,
	...runs
		.filter((run) => !run.undone && shortfallOf(run) !== "0")
		.map(({ day, itemId, ...run }) => ({
			day,
			figures: { [itemId]: { in: shortfallOf(run), wasted: negate(shortfallOf(run)) } },
		})),
];

const rounded = (quantities) =>
	Object.fromEntries(Object.entries(quantities).map(([key, qty]) => [key, roundQty(qty)]));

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
 * and `variance` are valued at today's unit costs. A level is null if the item wasn't yet counted.
 */
export function stockPeriod(records, totals, { locationId, from, to }) {
	const during = totals.filter(({ day }) => day >= from && day <= to);
	const after = totals.filter(({ day }) => day > to);
	function closingOf({ id }) {
		const level = levelOf(records, id, locationId).qty;
		return after.length > 0 ? subtract(level, netOf(columnsOf(after, id))) : level;
	}
	const startDayOf = ({ countedFrom }) =>
		countedFrom ? businessDay(countedFrom, records.business) : "";
	const hasOpening = (item) => !isCostOnly(item) && startDayOf(item) < from;
	const hasClosing = (item) => !isCostOnly(item) && startDayOf(item) <= to;
	const hasMoved = ({ id }) => Object.keys(columnsOf(during, id)).length > 0;

	const costOf = unitCosts(records);
	const losses = during.flatMap((total) => lossesOf(total));
	const valueOf = (column) =>
		roundMoney(
			sum(losses.map(([itemId, columns]) => multiply(columns[column] ?? 0, costOf(itemId)))),
			records.business.currency,
		);
	return {
		hasLine: (item) => (hasClosing(item) && roundQty(closingOf(item)) !== "0") || hasMoved(item),
		lineOf(item) {
			const columns = columnsOf(during, item.id);
			const closing = closingOf(item);
			const opening = subtract(closing, netOf(columns));
			return {
				item,
				...rounded({ ...UNMOVED, ...columns }),
				opening: hasOpening(item) ? roundQty(opening) : null,
				closing: hasClosing(item) ? roundQty(closing) : null,
			};
		},
		wasted: valueOf("wasted"),
		variance: valueOf("variance"),
	};
}
