/** Recommendations about stock. Each gives its findings, or null when there is too little data. */
import { unitCosts } from "../catalogue/costing.js";
import { addDays, countDays, listDays } from "../base/days.js";
import {
	add,
	compare,
	divide,
	isPositive,
	max,
	min,
	multiply,
	negate,
	percentOf,
	round,
	roundDown,
	roundUp,
	subtract,
	sum,
} from "../base/decimal.js";
import { choicesOf, expectedProducts, planEvent } from "../events/eventPlan.js";
import { upcomingEvents } from "../events/events.js";
import { basisWindow, estimateSales } from "../events/forecast.js";
import { sumFigures } from "../records/tally.js";
import { restockOf } from "../stock/shopping.js";
import { onHand, stockFlag } from "../stock/stock.js";
import { seatHolders } from "../team/team.js";
import { largestFirst } from "./ranking.js";
import { lossesOf } from "./stockPeriod.js";

/** Further off than this, there is time to shop as usual. */
export const EVENT_HORIZON = 14;
const WASTE_DAYS = 3;
const WASTE_PERCENT = 5;

const outflow = ({ sold = 0, used = 0, wasted = 0 } = {}) => negate(sum([sold, used, wasted]));

/**
 * A function from an item's id to what a stall's usual trade takes of it between today and an
 * event, going by each weekday's average.
 */
function usualTake(records, { locationId, startDate }, today) {
	const { from, to } = basisWindow(today);
	const totals = records
		.all("stockTotal")
		.filter((total) => total.locationId === locationId && from <= total.day && total.day <= to);
	const [first] = totals.map(({ day }) => day).sort();
	const countSameWeekday = (day, days) =>
		days.filter((other) => (countDays(day, other) - 1) % 7 === 0).length;
	const ahead = startDate > today ? listDays(addDays(today, 1), addDays(startDate, -1)) : [];
	const samples = totals
		.filter(({ day }) => countSameWeekday(day, ahead) > 0)
		.map(({ day, figures }) => ({
			figures,
			daysAhead: countSameWeekday(day, ahead),
			daysSampled: countSameWeekday(day, listDays(first, to)),
		}));
	return (itemId) => {
		const shares = samples.map(({ figures, daysAhead, daysSampled }) =>
			divide(multiply(outflow(figures[itemId]), daysAhead), daysSampled),
		);
		return round(max(sum(shares), 0), 2);
	};
}

/**
 * Each stall's next event that has an estimate or a saved plan, as `{ event, materials, takenBefore }`:
 * the materials of its plan, and the `usualTake` before it starts.
 */
export function eventNeeds(records, today) {
	const soon = upcomingEvents(records, today).filter(
		({ startDate }) => startDate <= addDays(today, EVENT_HORIZON),
	);
	const dayTotals = records.all("dayTotal");
	return seatHolders(records, "locations").flatMap(({ id }) => {
		const event = soon.find(({ locationId }) => locationId === id);
		if (!event) return [];
		const choices = choicesOf(records.get("eventPlan", event.id));
		const estimate = estimateSales(dayTotals, event, {
			today,
			matchWeekdays: choices.matchWeekdays,
		});
		if (!estimate.basis && !choices.fixed) return [];
		const expected = expectedProducts(records, event, estimate);
		const { materials } = planEvent(records, event, expected, choices);
		return { event, materials, takenBefore: usualTake(records, event, today) };
	});
}

/** The materials that won't last, as `{ item, stock, need, before, short }`. */
function shortfallsOf({ materials, takenBefore }) {
	return materials
		.map(({ item, stock, need }) => {
			const before = takenBefore(item.id);
			return { item, stock, need, before, short: subtract(add(need, before), stock) };
		})
		.filter(({ short }) => isPositive(short));
}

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
		const wants = next?.materials.map(({ item, need }) => [
			item.id,
			add(need, next.takenBefore(item.id)),
		]);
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
