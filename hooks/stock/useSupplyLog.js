/** The current location's purchases or production runs, and the filters over them. */
import { useState } from "react";
import { useHistory } from "../data/useHistory.js";
import { useLocation } from "../account/useLocation.js";
import { usePeriod } from "../data/usePeriod.js";

export function useSupplyLog(kind) {
	const { location } = useLocation();
	const period = usePeriod("all");
	const [itemId, setItemId] = useState(null);
	const { from, to } = period;
	return {
		history: useHistory(kind, { locationId: location.id, itemId, from, to }),
		period,
		itemId,
		setItemId,
		isFiltered: Boolean(itemId || from),
		clear() {
			setItemId(null);
			period.choose("all");
		},
	};
}
