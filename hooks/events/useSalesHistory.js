/** The day totals that forecasts go by. */
import { useEffect, useMemo } from "react";
import { BASIS_DAYS, basisWindow } from "@awning/core/events/forecast.js";
import { hasRealTrade, salesStartFor } from "@awning/core/events/outlook.js";
import { useToday } from "../account/useBusiness.js";
import { useHistory, useWholeHistory } from "../data/useHistory.js";
import { useRecords } from "../data/useRecords.js";

/**
 * The last 28 days, and back to the last dates of these events' markets. While the older part is
 * `loading`, or after its `error`, `records` are only the `recent` ones.
 */
export function useMarketSales(events) {
	const today = useToday();
	const from = salesStartFor(useRecords("event"), events, today);
	const recent = useWholeHistory("dayTotal", { from: basisWindow(today).from }).records;
	const whole = useWholeHistory("dayTotal", { from });
	return { ...whole, recent, records: whole.records ?? recent };
}

/** As `useMarketSales` but, after a break, it pages back until it has 28 selling days. */
export function useSalesHistory(event) {
	const today = useToday();
	const market = useMarketSales([event]);
	const { recent } = market;
	const isAfterBreak = useMemo(
		() => recent && !hasRealTrade(recent.filter(({ day }) => day < today)),
		[recent, today],
	);
	const all = useHistory("dayTotal", isAfterBreak ? {} : { from: today });
	const daysHere = all.records.filter(
		({ locationId, day, figures }) =>
			locationId === event.locationId && day < today && figures.products,
	);
	useEffect(() => {
		if (isAfterBreak && daysHere.length < BASIS_DAYS) all.loadMore();
	});
	return isAfterBreak ? all : market;
}
