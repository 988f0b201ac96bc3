/** Today at the current location, from the phone's own day totals. */
import { useMemo } from "react";
import { hourOfDay, lastDays } from "@awning/core/base/days.js";
import { justEnded, upcomingEvents } from "@awning/core/events/events.js";
import { withMarketCosts } from "@awning/core/events/marketCosts.js";
import { localStart } from "@awning/core/records/kinds.js";
import { summarySteps } from "@awning/core/reports/periods.js";
import {
	firstSteps,
	goalProgress,
	hasProductsToCost,
	partsInUse,
	salesTrend,
} from "@awning/core/reports/today.js";
import { lowStock } from "@awning/core/stock/stock.js";
import { now } from "../../src/stores/useSyncStore.js";
import { useToday } from "../account/useBusiness.js";
import { useLocation } from "../account/useLocation.js";
import { useRecords, useSynced } from "../data/useRecords.js";

export function useDashboard() {
	const records = useRecords("dayTotal", "event", "item", "level", "product", "recipe", "heldSale");
	const locationId = useLocation().location.id;
	const day = useToday();
	const hour = useSynced((state) => hourOfDay(now(), state.records.business));
	// A phone that ran out of storage has only today, until its next sync.
	const hasPast = useSynced((state) => state.hasPast);
	const hasToday = useSynced((state) => state.hasToday);
	return useMemo(() => {
		const { business } = records;
		const totals = records.all("dayTotal").filter((total) => total.locationId === locationId);
		const costed = withMarketCosts(records, totals, hasPast ? localStart("dayTotal", day) : day);
		const week = summarySteps(costed, lastDays(7, day), business.currency);
		const { summary } = week.at(-1);
		return {
			hasToday,
			summary,
			week: hasPast ? week : [],
			trend: salesTrend(totals, { day, hour }, business),
			goal: goalProgress(records, { locationId, day }, summary.sales),
			canAddCosts: hasProductsToCost(totals.filter((total) => total.day === day)),
			uses: partsInUse(records),
			low: lowStock(records, locationId),
			events: upcomingEvents(records, day),
			lastEvent: justEnded(records, day),
			steps: hasPast ? firstSteps(records, day) : null,
			held: records.all("heldSale"),
		};
	}, [records, locationId, day, hour, hasPast, hasToday]);
}
