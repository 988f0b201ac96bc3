/** What the Dashboard says about a day: its goal, its trend, and a new business's first steps. */
import { businessDay } from "../base/days.js";
import { divide, isNegative, isPositive, max, subtract, sum } from "../base/decimal.js";
import { productCost, unitCosts } from "../catalogue/costing.js";
import { isCostOnly } from "../catalogue/finishedItems.js";
import { OFF_MENU } from "../catalogue/products.js";
import { eventOn } from "../events/events.js";
import { localStart } from "../records/kinds.js";
import { hoursIntoDay } from "./breakdowns.js";
import { changePercent } from "./periods.js";

/** The day's `{ goal, event, left, progress }`, or null. An event's goal comes before the usual one. */
export function goalProgress(records, { locationId, day }, sales) {
	const event = eventOn(records, locationId, day);
	const hasEventGoal = isPositive(event?.dailyGoal ?? 0);
	const goal = hasEventGoal ? event.dailyGoal : (records.business.dailyGoal ?? 0);
	if (!isPositive(goal)) return null;
	const left = max(subtract(goal, sales), 0);
	return { goal, event: hasEventGoal ? event : null, left, progress: Number(divide(sales, goal)) };
}

/**
 * Today's sales against the last selling day's before `hour` began, as `{ day, hour, percent }`, since
 * part of an hour can't be held against a whole one. Null with nothing to compare.
 */
export function salesTrend(dayTotals, { day, hour }, business) {
	const [today, before] = dayTotals
		.filter((total) => total.day <= day && total.figures.orders)
		.sort((a, b) => (a.day < b.day ? 1 : -1));
	if (today?.day !== day || !before) return null;
	const soFar = ({ figures }) =>
		sum(
			Object.entries(figures.hours)
				.filter(([other]) => hoursIntoDay(other, business) < hoursIntoDay(hour, business))
				.map(([, taken]) => taken.sales ?? 0),
		);
	// Refunds of earlier days' orders can take a morning below 0, which is no "down 110%".
	if (isNegative(soFar(today))) return null;
	const percent = changePercent(soFar(today), soFar(before));
	return percent === null ? null : { day: before.day, hour, percent };
}

/** Whether any of the sales with no cost were of the menu's products, which can be given one. */
export const hasProductsToCost = (dayTotals) =>
	dayTotals.some(({ figures }) =>
		Object.entries(figures.products ?? {}).some(
			([id, { uncosted = 0 }]) => id !== OFF_MENU.id && isPositive(uncosted),
		),
	);

/** Which of Home's parts a business has a use for: a stall may keep no stock, and go to no markets. */
export const partsInUse = (records) => ({
	stock: records.all("item").some((item) => !item.archived && !isCostOnly(item)),
	events: records.all("event").length > 0,
});

/**
 * Which of a new business's first steps are done, or null once they all are. It is also null for one
 * that has a menu and is older than the phone's day totals, as it may have sold before them.
 */
export function firstSteps(records, today) {
	const { business } = records;
	const products = records.all("product").filter((product) => !product.archived);
	const isNew = businessDay(business.createdAt, business) >= localStart("dayTotal", today);
	if (!isNew && products.length > 0) return null;
	const costOf = unitCosts(records);
	const hasCost = ({ id: productId, variants }) =>
		[null, ...variants.map(({ id }) => id)].some(
			(variantId) => productCost(records, { productId, variantId }, costOf) !== null,
		);
	const steps = {
		menu: products.length > 0,
		sale: records.all("dayTotal").some(({ figures }) => figures.orders),
		costs: products.some(hasCost),
		market: records.all("event").length > 0,
	};
	return Object.values(steps).every(Boolean) ? null : steps;
}
