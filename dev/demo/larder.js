/** Keeps track of the demo stall's stock, so that it buys, makes and moves what it will sell. */
import { stockUsedBy } from "@awning/core/catalogue/costing.js";
import { sumFigures } from "@awning/core/records/tally.js";
import { onHand } from "@awning/core/stock/stock.js";

const STEPS = { g: 500, ml: 2000, pc: 10 };
// The first stall runs these two low, and the second has boxes to spare.
const HOME_RESERVE = { pearls: 300, box: 40 };
const AWAY_RESERVE = { box: 320 };

/** What sales take from stock, as `{ [itemId]: qty }`. */
export const stockFor = (records, sales) =>
	sumFigures(sales.flatMap(({ lines }) => lines.map((line) => stockUsedBy(records, line).uses)));

/** Its actions return `[type, payload]` pairs. All stock is bought and made at `homeId`. */
export function createLarder(records, homeId) {
	const items = [...records.all("item")].sort((a, b) => a.id.localeCompare(b.id));
	const levels = {};
	const level = (itemId, locationId) =>
		levels[itemId + locationId] ?? Number(onHand(records, itemId, locationId));
	const move = (itemId, locationId, qty) => {
		levels[itemId + locationId] = level(itemId, locationId) + Number(qty);
	};
	function lacking({ id, unit, lowStockLevel }, locationId, needs) {
		const reserve =
			locationId === homeId
				? (HOME_RESERVE[id] ?? lowStockLevel * 3)
				: (AWAY_RESERVE[id] ?? lowStockLevel * 1.5);
		const short = Number(needs[id] ?? 0) + reserve - level(id, locationId);
		return Math.max(0, Math.ceil(short / STEPS[unit]) * STEPS[unit]);
	}
	const shortfalls = (locationId, needs) =>
		items.map((item) => [item.id, lacking(item, locationId, needs)]).filter(([, qty]) => qty > 0);

	return {
		use(locationId, sales) {
			for (const [itemId, qty] of Object.entries(stockFor(records, sales))) {
				move(itemId, locationId, -qty);
			}
		},

		/** What another stall must be sent to cover `needs`, as `{ [itemId]: qty }`. */
		wantedAt: (locationId, needs) => Object.fromEntries(shortfalls(locationId, needs)),

		/** Buys for `needs` and steams the buns. `dearer` multiplies some items' usual prices. */
		restock(needs, { dearer, spoiled }) {
			const dough = records.get("recipe", "bun");
			const batches = Math.ceil(lacking(records.get("item", "bun"), homeId, needs) / dough.yield);
			const qtyMade = Math.max(0, batches * dough.yield - spoiled);
			for (const { itemId, qty } of dough.lines) move(itemId, homeId, -qty * batches);
			move("bun", homeId, qtyMade);
			const lines = shortfalls(homeId, needs)
				.filter(([itemId]) => itemId !== "bun")
				.map(([itemId, qty]) => {
					move(itemId, homeId, qty);
					const price = records.get("item", itemId).unitCost * (dearer[itemId] ?? 1);
					return { itemId, qty, total: (qty * price).toFixed(2) };
				});
			const at = { locationId: homeId };
			return [
				lines.length > 0 && ["purchase.record", { ...at, supplier: "Harbour Wholesale", lines }],
				batches > 0 && ["production.record", { ...at, itemId: "bun", batches, qtyMade }],
			].filter(Boolean);
		},

		send: (toLocationId, quantities) =>
			Object.entries(quantities).map(([itemId, qty]) => {
				move(itemId, homeId, -qty);
				move(itemId, toLocationId, qty);
				return ["stock.transfer", { itemId, fromLocationId: homeId, toLocationId, qty }];
			}),

		lose(itemId, qty, reason, note) {
			move(itemId, homeId, -qty);
			return ["stock.adjust", { locationId: homeId, itemId, qtyDelta: -qty, reason, note }];
		},

		/** Counts the items in `missing`, and finds that much of each gone. */
		count(kind, at, missing) {
			const lines = Object.entries(missing).map(([itemId, qty]) => {
				move(itemId, homeId, -qty);
				return { itemId, counted: level(itemId, homeId), at };
			});
			return ["stock.count", { locationId: homeId, kind, lines }];
		},
	};
}
