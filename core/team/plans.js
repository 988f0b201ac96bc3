/** The four plans: what each allows, for the screens and the server alike. */
import { businessDay, lastDays } from "../base/days.js";
import { Refusal } from "../base/refusal.js";

export const FREE_HISTORY_DAYS = 31;

/** Cheapest first. Each plan includes the features of those before it. */
export const PLANS = [
	{
		id: "free",
		name: "Free",
		locations: 1,
		staff: 0,
		adds: {
			selling: "Selling and the order queue, offline too",
			setUp: "Menu scan and CSV import",
			costing: "Recipes, costs and margins",
			stock: "Stock, counts and the production log",
			expenses: "Basic expenses",
			events: "Events, with a preview of the plan",
			summary: `Profit summary and ${FREE_HISTORY_DAYS} days of history`,
		},
	},
	{
		id: "stallPro",
		name: "Stall Pro",
		locations: 1,
		staff: 0,
		adds: {
			fullHistory: "Full history",
			purchases: "Purchases that update your costs",
			productionDeducts: "Materials deducted at production",
			expenseDetails: "Suppliers and receipts on expenses",
			breakdowns: "Sales by product, category, hour and method",
		},
	},
	{
		id: "foodOpsPro",
		name: "Food Ops Pro",
		locations: 1,
		staff: 1,
		adds: {
			staff: "Staff accounts",
			savedPlans: "Saved event plans",
			profitAnalysis: "Profit analysis",
			comparisons: "Comparisons of periods and events",
			recommendations: "Recommendations",
		},
	},
	{
		id: "multiStall",
		name: "Multi-Stall",
		locations: 3,
		staff: 5,
		adds: {
			locations: "More than one location",
			locationPrices: "Prices per location",
			crossStall: "Locations side by side",
		},
	},
];

/** The business's plan. One that we don't know is Free. */
export const planOf = (business) => PLANS.find(({ id }) => id === business.plan) ?? PLANS[0];

/** The cheapest plan that has a feature. */
export const planWith = (feature) => PLANS.find(({ adds }) => feature in adds);

export const hasFeature = (business, feature) =>
	PLANS.slice(0, PLANS.indexOf(planOf(business)) + 1).some(({ adds }) => feature in adds);

export function requireFeature(business, feature) {
	if (hasFeature(business, feature)) return;
	const plan = planWith(feature);
	throw new Refusal("plan", `${plan.adds[feature]}: this needs ${plan.name}.`, {
		feature,
		plan: plan.id,
	});
}

/** The first day of history that the plan shows, or null when it shows all of it. */
export const historyStart = (business, today) =>
	hasFeature(business, "fullHistory") ? null : lastDays(FREE_HISTORY_DAYS, today).from;

/** A record from before the plan's history could never be opened again, not even to undo it. */
export function whyTooFarBack(moment, business, today) {
	const firstDay = historyStart(business, today);
	return firstDay && businessDay(moment, business) < firstDay
		? "That is before your plan's history begins. Choose a later date."
		: null;
}
