/** The four plans: what each allows, for the screens and the server alike. */
import { businessDay, lastDays } from "../base/days.js";
import { Refusal } from "../base/refusal.js";
import { phrase, translated } from "../language/messages.js";

export const FREE_HISTORY_DAYS = 31;

/** As phrases, for a refusal. */
export const PLAN_NAMES = {
	free: phrase("plans.name.free"),
	stallPro: phrase("plans.name.stallPro"),
	foodOpsPro: phrase("plans.name.foodOpsPro"),
	multiStall: phrase("plans.name.multiStall"),
};

const ROWS = [
	{
		id: "free",
		name: PLAN_NAMES.free,
		locations: 1,
		staff: 0,
		adds: {
			selling: phrase("plans.feature.selling"),
			setUp: phrase("plans.feature.setUp"),
			costing: phrase("plans.feature.costing"),
			stock: phrase("plans.feature.stock"),
			expenses: phrase("plans.feature.expenses"),
			events: phrase("plans.feature.events"),
			summary: phrase("plans.feature.summary", { days: FREE_HISTORY_DAYS }),
		},
	},
	{
		id: "stallPro",
		name: PLAN_NAMES.stallPro,
		locations: 1,
		staff: 0,
		adds: {
			fullHistory: phrase("plans.feature.fullHistory"),
			purchases: phrase("plans.feature.purchases"),
			productionDeducts: phrase("plans.feature.productionDeducts"),
			expenseDetails: phrase("plans.feature.expenseDetails"),
			breakdowns: phrase("plans.feature.breakdowns"),
		},
	},
	{
		id: "foodOpsPro",
		name: PLAN_NAMES.foodOpsPro,
		locations: 1,
		staff: 1,
		adds: {
			staff: phrase("plans.feature.staff"),
			savedPlans: phrase("plans.feature.savedPlans"),
			profitAnalysis: phrase("plans.feature.profitAnalysis"),
			comparisons: phrase("plans.feature.comparisons"),
			recommendations: phrase("plans.feature.recommendations"),
		},
	},
	{
		id: "multiStall",
		name: PLAN_NAMES.multiStall,
		locations: 3,
		staff: 5,
		adds: {
			locations: phrase("plans.feature.locations"),
			locationPrices: phrase("common.pricesPerLocation"),
			crossStall: phrase("plans.feature.crossStall"),
		},
	},
];

// Copied before `translated` turns them into text.
const FEATURE_NAMES = Object.assign({}, ...ROWS.map(({ adds }) => adds));

/** Cheapest first. Each plan includes the features of those before it. */
export const PLANS = translated(ROWS);

/** The business's plan. One that we don't know is Free. */
export const planOf = (business) => PLANS.find(({ id }) => id === business.plan) ?? PLANS[0];

/** The cheapest plan that has a feature. */
export const planWith = (feature) => PLANS.find(({ adds }) => feature in adds);

export const hasFeature = (business, feature) =>
	PLANS.slice(0, PLANS.indexOf(planOf(business)) + 1).some(({ adds }) => feature in adds);

export function requireFeature(business, feature) {
	if (hasFeature(business, feature)) return;
	const plan = planWith(feature);
	const reason = phrase("plans.needsPlan", {
		feature: FEATURE_NAMES[feature],
		plan: PLAN_NAMES[plan.id],
	});
	throw new Refusal("plan", reason, { feature, plan: plan.id });
}

/** The first day of history that the plan shows, or null when it shows all of it. */
export const historyStart = (business, today) =>
	hasFeature(business, "fullHistory") ? null : lastDays(FREE_HISTORY_DAYS, today).from;

/** A record from before the plan's history could never be opened again, not even to undo it. */
export function whyTooFarBack(moment, business, today) {
	const firstDay = historyStart(business, today);
	return firstDay && businessDay(moment, business) < firstDay
		? phrase("plans.beforeHistory")
		: null;
}
