/** The figures behind the stock reports at this location. */
import { useMemo } from "react";
import { countResult } from "@awning/core/reports/countResult.js";
import { stockPeriod, withShortfalls } from "@awning/core/reports/stockPeriod.js";
import { stockValue } from "@awning/core/reports/stockValue.js";
import { inNameOrder } from "../../utils/format.js";
import { useBusiness } from "../account/useBusiness.js";
import { useWholeHistory } from "../data/useHistory.js";
import { useLocation } from "../account/useLocation.js";
import { useNameSearch } from "../data/useNameSearch.js";
import { useRecords } from "../data/useRecords.js";

export function useCountResult(count) {
	const { currency } = useBusiness();
	return useMemo(() => countResult(count, currency), [count, currency]);
}

export function useStockValue() {
	const records = useRecords("item", "recipe", "level");
	const { location } = useLocation();
	return useMemo(() => stockValue(records, location.id), [records, location.id]);
}

/** `report` is null until every day's total is here. `matches` are its `items` that pass the search. */
export function useStockPeriod({ from, to }) {
	const records = useRecords("item", "recipe", "level");
	const { id: locationId } = useLocation().location;
	const totals = useWholeHistory("stockTotal", { locationId, from });
	const runs = useWholeHistory("production", { locationId, from, to });
	const report = useMemo(() => {
		if (!totals.records || !runs.records) return null;
		const moved = withShortfalls(totals.records, runs.records);
		return stockPeriod(records, moved, { locationId, from, to });
	}, [records, totals.records, runs.records, locationId, from, to]);
	const history = totals.records && !runs.records ? runs : totals;
	const items = useMemo(
		() => (report ? inNameOrder(records.all("item")).filter(report.hasLine) : []),
		[records, report],
	);
	return { history, report, items, ...useNameSearch(items) };
}
