/** Day totals for working out profit: as `useWholeHistory` gives them, with the markets' costs. */
import { useMemo } from "react";
import { costsStartFor, withMarketCosts } from "@awning/core/events/marketCosts.js";
import { useHistoryStart } from "../account/useBusiness.js";
import { useWholeHistory } from "../data/useHistory.js";
import { useRecords } from "../data/useRecords.js";

export function useCostedTotals({ from = "", to, locationId }) {
	const events = useRecords("event");
	const knownFrom = [costsStartFor(events, from), useHistoryStart() ?? ""].sort()[1];
	const history = useWholeHistory("dayTotal", { from: knownFrom, to, locationId });
	const records = useMemo(
		() =>
			history.records &&
			withMarketCosts(events, history.records, knownFrom).filter(({ day }) => day >= from),
		[events, history.records, knownFrom, from],
	);
	return { ...history, records };
}
