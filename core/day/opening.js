/** What Open starts from: the float, and what today's plan says to make or bring. */
import { isPositive, max, subtract } from "../base/decimal.js";
import {
	choicesOf,
	forecastEvent,
	planProducts,
	planStock,
	stockToSell,
} from "../events/eventPlan.js";
import { newestFirst, totalId } from "../records/kinds.js";
import { demandOf, openPreOrders } from "../sales/preOrders.js";
import { isStocked } from "../stock/leftToSell.js";
import { onHand } from "../stock/stock.js";
import { goodsAt } from "./daySteps.js";

/** The location's latest float, of any day that the phone has. */
export const lastFloat = (records, locationId) =>
	records
		.all("cashEntry")
		.filter((entry) => entry.kind === "float" && entry.locationId === locationId)
		.sort(newestFirst)[0];

/** What has sold today out of recorded stock needn't be made again. */
function lessSoldFromStock(records, wanted, { locationId, day }) {
	const moved = records.get("stockTotal", totalId(locationId, day))?.figures ?? {};
	const rest = Object.entries(wanted).map(([itemId, qty]) => {
		const stock = onHand(records, itemId, locationId);
		const beforeSales = subtract(stock, moved[itemId]?.sold ?? 0);
		return [itemId, subtract(qty, subtract(max(beforeSales, 0), max(stock, 0)))];
	});
	return Object.fromEntries(rest);
}

/** By item, what stock lacks for a `day` of an event's plan and its pre-orders, in whole batches. */
export function plannedForDay(records, event, dayTotals, day) {
	const { locationId } = event;
	const forecast = forecastEvent(records, event, dayTotals, day);
	const products = planProducts(forecast, choicesOf(records.get("eventPlan", event.id)));
	const due = openPreOrders(records.all("preOrder"), { locationId, from: day, to: day });
	const wanted = stockToSell(
		products.map((row) => ({ ...row, left: row.today })),
		{ preOrdered: demandOf(records, due) },
	);
	const lacking = lessSoldFromStock(records, wanted, { locationId, day });
	const { batches, materials } = planStock(records, event, lacking);
	return Object.fromEntries([
		...batches.map(({ item, makes }) => [item.id, makes]),
		...materials.map(({ item, short }) => [item.id, short]),
	]);
}

/** `{ item, stock, isMade, planned }` for each good. None is planned of what was never stocked here. */
export const openingRows = (records, locationId, planned = {}) =>
	goodsAt(records, locationId).map(({ item, stock }) => {
		const isKeptHere = () => isPositive(stock) || isStocked(records, item.id, locationId);
		return {
			item,
			stock,
			isMade: Boolean(records.get("recipe", item.id)),
			planned: planned[item.id] && isKeptHere() ? planned[item.id] : "0",
		};
	});

/** The lines of `day.open`. `entered` has, by item, any `qty` that replaces the plan's. */
export const openingLines = (rows, entered) =>
	rows
		.map(({ item, planned }) => ({ itemId: item.id, qty: entered[item.id]?.qty ?? planned }))
		.filter(({ qty }) => isPositive(qty || 0));
