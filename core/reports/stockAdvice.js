/** Recommendations about stock. Each gives its findings, or null when there is too little data. */
import { unitCosts } from "../costing.js";
import { addDays, countDays, listDays } from "../days.js";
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
} from "../decimal.js";
import { choicesOf, expectedProducts, planEvent } from "../eventPlan.js";
import { upcomingEvents } from "../events.js";
import { basisWindow, estimateSales } from "../forecast.js";
import { sumFigures } from "../records/tally.js";
import { restockOf } from "../shopping.js";
import { onHand, stockFlag } from "../stock.js";
import { seatHolders } from "../team.js";
import { largestFirst } from "./breakdowns.js";

/** Further off than this, there is time to shop as usual. */
export const EVENT_HORIZON = 14;
const WASTE_DAYS = 3;
const WASTE_PERCENT = 5;

const outflow = ({ sold = 0, used = 0, wasted = 0 }) => negate(sum([sold, used, wasted]));

/** What a stall's usual trade takes between today and an event, going by each weekday's average. */
function usualTake(records, { locationId, startDate }, today) {
	const { from, to } = basisWindow(today);
	const totals = records
		.all("stockTotal")
		.filter((total) => total.locationId === locationId && from <= total.day && total.day <= to);
	const [first] = totals.map(({ day }) => day).sort();
	const countLike = (day, days) =>
		days.filter((other) => (countDays(day, other) - 1) % 7 === 0).length;
	const ahead = startDate > today ? listDays(addDays(today, 1), addDays(startDate, -1)) : [];
	const samples = totals
		.filter(({ day }) => countLike(day, ahead) > 0)
		.map(({ day, figures }) => ({
			figures,
			times: countLike(day, ahead),
			of: countLike(day, listDays(first, to)),
		}));
	return (itemId) => {
		const shares = samples.map(({ figures, times, of }) =>
			divide(multiply(outflow(figures[itemId] ?? {}), times), of),
		);
		return round(max(sum(shares), 0), 2);
	};
}

/**
 * Each stall's next event that has an estimate or a saved plan, as `{ event, items }`. An item is
 * `{ item, stock, need, before, short }`, where `before` is what will go before the event starts.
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
		const takenBefore = usualTake(records, event, today);
		const items = materials.map(({ item, stock, need }) => {
			const before = takenBefore(item.id);
			return { item, stock, need, before, short: max(subtract(add(need, before), stock), 0) };
		});
		return { event, items };
	});
}

/** Of `eventNeeds`, the events that stock won't last through, with the emptiest item first. */
export function runningOut(needs) {
	if (needs.length === 0) return null;
	const cover = ({ stock, need, before }) => stock / (Number(need) + Number(before));
	return needs
		.map(({ event, items }) => ({
			id: event.id,
			event,
			items: items.filter(({ short }) => isPositive(short)).sort((a, b) => cover(a) - cover(b)),
		}))
		.filter(({ items }) => items.length > 0);
}

/** Items of which a twentieth or more was wasted, on three days or more, costliest first. */
export function repeatedWaste(records, stockTotals) {
	if (new Set(stockTotals.map(({ day }) => day)).size < WASTE_DAYS) return null;
	const wasteDays = new Map();
	for (const { day, figures } of stockTotals) {
		for (const id in figures) {
			if (figures[id].wasted) wasteDays.set(id, (wasteDays.get(id) ?? new Set()).add(day));
		}
	}
	const costOf = unitCosts(records);
	const rows = [...wasteDays]
		.filter(([id, days]) => days.size >= WASTE_DAYS && !records.get("item", id).archived)
		.map(([id, days]) => {
			const moved = sumFigures(stockTotals.map(({ figures }) => figures[id] ?? {}));
			const [item, qty] = [records.get("item", id), negate(moved.wasted ?? 0)];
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
	const stalls = seatHolders(records, "locations")
		.filter(({ readOnly }) => !readOnly)
		.map((location) => {
			const { event, items = [] } = needs.find((one) => one.event.locationId === location.id) ?? {};
			return {
				location,
				event,
				wants: new Map(items.map((row) => [row.item.id, add(row.need, row.before)])),
			};
		});
	if (stalls.length < 2) return [];
	function standing({ location, event, wants }, item) {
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
			const sides = stalls.map((stall) => standing(stall, item));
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
