/** The figures behind Insights: what they cover, a period's totals, and the recommendations. */
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useState } from "react";
import { hasFeature } from "@awning/core/team/plans.js";
import { derivedFrom } from "@awning/core/records/derived.js";
import { remember } from "@awning/core/base/remember.js";
import { advisersFor, recommend } from "@awning/core/reports/recommendations.js";
import { coveringTransfers, eventNeeds } from "@awning/core/reports/stockAdvice.js";
import { summarize } from "@awning/core/reports/summary.js";
import { recordOptions } from "../../utils/options.js";
import { useBusiness, useFeature, useToday } from "../account/useBusiness.js";
import { useWholeHistory } from "../data/useHistory.js";
import { useLocation } from "../account/useLocation.js";
import { usePeriod } from "../data/usePeriod.js";
import { useRecords, useSynced } from "../data/useRecords.js";

const EVERYWHERE = { value: "all", label: "All locations" };

/** The chosen period and location, and the `scope` that they make: `{ from, to, locationId }`. */
export function useInsightsFilters() {
	const period = usePeriod(7);
	const { location, locations } = useLocation();
	const mayCombine = useFeature("crossStall").allowed && locations.length > 1;
	const [chosen, choosePlace] = useState(null);
	const places = recordOptions(locations);
	if (mayCombine) places.unshift(EVERYWHERE);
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
	const history = useWholeHistory("dayTotal", scope);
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
	"dayTotal",
	"stockTotal",
	"costChange",
];

const advisersOn = derivedFrom(["business", ...ADVICE_KINDS], (records) =>
	remember((today) => {
		const needs = eventNeeds(records, today);
		return { needs, advisers: advisersFor(records, today, needs) };
	}),
);

function useAdvisers() {
	const records = useRecords(...ADVICE_KINDS);
	const today = useToday();
	const hasPast = useSynced((state) => state.hasPast);
	const isShown = hasPast && hasFeature(records.business, "recommendations");
	const prepare = useCallback(
		() => (isShown ? advisersOn(records)(today) : {}),
		[isShown, records, today],
	);
	return { records, hasPast, prepare };
}

// As many as fill a phone's screen. Like a list's later rows, the rest follow once these are drawn.
const FIRST_FINDINGS = 4;

/** Works out the first findings while Insights is in view and idle, ready for its Advice tab. */
export function usePreparedAdvice() {
	const { prepare } = useAdvisers();
	useFocusEffect(
		useCallback(() => {
			// In two steps, so that a tap waits for one at most.
			let request = requestIdleCallback(() => {
				const { advisers } = prepare();
				request = requestIdleCallback(() => recommend(advisers, FIRST_FINDINGS));
			});
			return () => cancelIdleCallback(request);
		}, [prepare]),
	);
}

/**
 * `findings` and `transfers` are each worked out only on a plan that shows them, and only once the
 * phone `hasPast` days, as today alone would give wrong advice. While `hasMore`, only the first
 * findings are here.
 */
export function useAdvice() {
	const { records, hasPast, prepare } = useAdvisers();
	const { needs, advisers } = prepare();
	const [enough, setEnough] = useState(FIRST_FINDINGS);
	const findings = advisers && recommend(advisers, enough);
	const hasMore = Object.keys(advisers ?? {}).some((kind) => !(kind in findings));
	useEffect(() => {
		const frame = requestAnimationFrame(() => setEnough(Infinity));
		return () => cancelAnimationFrame(frame);
	}, []);
	const showsTransfers = needs && !hasMore && hasFeature(records.business, "crossStall");
	const transfers = useMemo(
		() => showsTransfers && coveringTransfers(records, needs),
		[showsTransfers, records, needs],
	);
	return { hasPast, findings, hasMore, transfers };
}
