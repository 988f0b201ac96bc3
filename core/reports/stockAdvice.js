/** Recommendations about stock. Each gives its findings, or null when there is too little data. */
import { unitCosts } from "../catalogue/costing.js";
import {
	add,
	compare,
	isPositive,
	max,
	min,
	multiply,
	negate,
	percentOf,
	roundDown,
	roundUp,
	subtract,
	sum,
} from "../base/decimal.js";
import { sumFigures } from "../records/tally.js";
import { restockOf } from "../stock/shopping.js";
import { onHand, stockFlag } from "../stock/stock.js";
import { seatHolders } from "../team/team.js";
import { largestFirst } from "./ranking.js";
import { lossesOf } from "./stockPeriod.js";

const WASTE_DAYS = 3;
const WASTE_PERCENT = 5;

const outflow = ({ sold = 0, used = 0, wasted = 0 } = {}) => negate(sum([sold, used, wasted]));

/** The items that won't last, as `{ item, stock, need, before, short }`. */
const shortfallsOf = ({ items }) =>
	items
		.map((row) => ({ ...row, short: subtract(add(row.need, row.before), row.stock) }))
		.filter(({ short }) => isPositive(short));

/** Of `eventNeeds`, the events that stock won't last through, with the emptiest item first. */
export function runningOut(needs) {
	if (needs.length === 0) return null;
	const cover = ({ stock, need, before }) => stock / (Number(need) + Number(before));
	return needs
		.map((one) => ({
			id: one.event.id,
			event: one.event,
			items: shortfallsOf(one).sort((a, b) => cover(a) - cover(b)),
		}))
		.filter(({ items }) => items.length > 0);
}

/** Items of which a twentieth or more was wasted, on three days or more, costliest first. */
export function repeatedWaste(records, stockTotals) {
	if (new Set(stockTotals.map(({ day }) => day)).size < WASTE_DAYS) return null;
	const wasteDays = new Map();
	for (const total of stockTotals) {
		for (const [id, { wasted }] of lossesOf(total)) {
			if (wasted) wasteDays.set(id, (wasteDays.get(id) ?? new Set()).add(total.day));
		}
	}
	const costOf = unitCosts(records);
	const rows = [...wasteDays]
		.filter(([id, days]) => days.size >= WASTE_DAYS && !records.get("item", id).archived)
		.map(([id, days]) => {
			const moved = sumFigures(stockTotals.map(({ figures }) => figures[id] ?? {}));
			const item = records.get("item", id);
			const qty = negate(moved.wasted ?? 0);
			const share = percentOf(qty, outflow(moved));
			return {
				id,
				name: item.name,
				item,
				qty,
				days: days.size,
				share,
				value: multiply(qty, costOf(id)),
			};
		});
	return largestFirst(
		rows.filter(({ share }) => share >= WASTE_PERCENT),
		"value",
	);
}

/**
 * Moves that would cover what a stall is low on or lacks for its next event, as
 * `{ id, item, from, to, qty }`. Each side is `{ location, stock, short, spare, event }`. A stall
 * gives only what is beyond its own next event and twice its low-stock level.
 */
export function coveringTransfers(records, needs) {
	const locations = seatHolders(records, "locations").filter(({ readOnly }) => !readOnly);
	if (locations.length < 2) return [];
	const stalls = locations.map((location) => {
		const next = needs.find((one) => one.event.locationId === location.id);
		const wants = next?.items.map(({ item, need, before }) => [item.id, add(need, before)]);
		return { location, event: next?.event, wants: new Map(wants) };
	});
	function positionOf({ location, event, wants }, item) {
		const stock = onHand(records, item.id, location.id);
		const wanted = wants.get(item.id) ?? 0;
		const forEvent = wants.has(item.id) ? subtract(wanted, stock) : 0;
		const forShelf = stockFlag(item, stock) ? restockOf({ item, qty: stock }).qty : 0;
		const kept = max(wanted, multiply(item.lowStockLevel ?? 0, 2));
		return {
			location,
			stock,
			short: roundUp(max(forEvent, forShelf)),
			spare: roundDown(subtract(stock, kept)),
			event: compare(forEvent, forShelf) > 0 ? event : null,
		};
	}
	return records
		.all("item")
		.filter((item) => !item.archived)
		.flatMap((item) => {
			const sides = stalls.map((stall) => positionOf(stall, item));
			const left = new Map(sides.map((side) => [side, side.spare]));
			const moves = [];
			for (const to of sides.filter(({ short }) => isPositive(short))) {
				let { short } = to;
				for (const from of largestFirst(sides, "spare")) {
					const qty = min(short, left.get(from));
					if (!isPositive(qty)) continue;
					moves.push({
						id: `${item.id} ${from.location.id} ${to.location.id}`,
						item,
						from,
						to,
						qty,
					});
					left.set(from, subtract(left.get(from), qty));
					short = subtract(short, qty);
				}
			}
			return moves;
		});
}
