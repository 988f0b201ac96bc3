/** The figures behind Insights: what they cover, a period's totals, and the recommendations. */
import { useMemo, useState } from "react";
import { phrase, translated } from "@awning/core/language/messages.js";
import { hasFeature } from "@awning/core/team/plans.js";
import { recommend } from "@awning/core/reports/recommendations.js";
import { eventNeeds, nextEvents } from "@awning/core/reports/eventNeeds.js";
import { coveringTransfers } from "@awning/core/reports/stockAdvice.js";
import { summarize } from "@awning/core/reports/summary.js";
import { useBusiness, useFeature, useToday } from "../account/useBusiness.js";
import { useCostedTotals } from "../events/useCostedTotals.js";
import { useMarketSales } from "../events/useSalesHistory.js";
import { useLocation } from "../account/useLocation.js";
import { useLocationOptions } from "../data/useFilterOptions.js";
import { usePeriod } from "../data/usePeriod.js";
import { useRecords, useSynced } from "../data/useRecords.js";

const EVERYWHERE = translated({ value: "all", label: phrase("common.allLocations") });

/** The chosen period and location, and the `scope` that they make: `{ from, to, locationId }`. */
export function useInsightsFilters() {
	const period = usePeriod(7);
	const { location } = useLocation();
	const locations = useLocationOptions();
	const mayCombine = useFeature("crossStall").allowed && locations.length > 1;
	const [chosen, choosePlace] = useState(null);
	const places = mayCombine ? [EVERYWHERE, ...locations] : locations;
	const place = places.some(({ value }) => value === chosen) ? chosen : location.id;
	const { from, to } = period;
	const scope = useMemo(
		() => ({ from, to, locationId: place === EVERYWHERE.value ? null : place }),
		[from, to, place],
	);
	return { period, places, place, choosePlace, scope };
}

/** A scope's day `totals` and their `summary`, both null until the whole `history` is here. */
export function useReport(scope) {
	const { currency } = useBusiness();
	const history = useCostedTotals(scope);
	const totals = history.records;
	const summary = useMemo(() => totals && summarize(totals, currency), [totals, currency]);
	return { history, totals, summary };
}

const ADVICE_KINDS = [
	"location",
	"product",
	"recipe",
	"item",
	"level",
	"event",
	"eventPlan",
	"preOrder",
	"dayTotal",
	"stockTotal",
	"costChange",
	"production",
];

/**
 * `findings` and `transfers` are each worked out only on a plan that shows them, and only once the
 * phone `hasPast` days, as today alone would give wrong advice.
 */
export function useAdvice() {
	const records = useRecords(...ADVICE_KINDS);
	const today = useToday();
	const hasPast = useSynced((state) => state.hasPast);
	const isShown = hasPast && hasFeature(records.business, "recommendations");
	const sales = useMarketSales(isShown ? nextEvents(records, today) : []).records;
	return useMemo(() => {
		if (!isShown) return { hasPast };
		const needs = eventNeeds(records, today, sales ?? []);
		return {
			hasPast,
			findings: recommend(records, today, needs),
			transfers: hasFeature(records.business, "crossStall") && coveringTransfers(records, needs),
		};
	}, [hasPast, isShown, records, sales, today]);
}
