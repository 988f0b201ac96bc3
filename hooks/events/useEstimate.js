/** An event's estimate: from the phone's own days, or the server's when the last 28 sold nothing. */
import { useEffect, useMemo } from "react";
import {
	BASIS_DAYS,
	basisWindow,
	chooseBasis,
	estimateSales,
} from "@awning/core/events/forecast.js";
import { useToday } from "../account/useBusiness.js";
import { useHistory, useWholeHistory } from "../data/useHistory.js";

/** `history` says whether days that the estimate should use are still loading, or failed to. */
export function useEstimate(event, matchWeekdays) {
	const today = useToday();
	const recent = useWholeHistory("dayTotal", { from: basisWindow(today).from });
	const needsOlder = useMemo(
		() =>
			recent.records && chooseBasis(recent.records, event.locationId, today)?.period !== "recent",
		[recent.records, event.locationId, today],
	);
	const all = useHistory("dayTotal", needsOlder ? {} : { from: today });
	const history = needsOlder ? all : recent;

	const estimate = useMemo(
		() => estimateSales(history.records ?? [], event, { today, matchWeekdays }),
		[history.records, event, today, matchWeekdays],
	);
	const hasEnough = estimate.basis?.isLocal && estimate.basis.totals.length === BASIS_DAYS;
	useEffect(() => {
		if (needsOlder && !hasEnough) all.loadMore();
	});
	return { estimate, history };
}
