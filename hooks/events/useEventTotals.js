/** The day totals of an event's dates, as `useWholeHistory` gives them. */
import { daysOf } from "@awning/core/events/events.js";
import { useHistoryStart } from "../account/useBusiness.js";
import { useWholeHistory } from "../data/useHistory.js";

/** `isLocked` is true when the plan's history hides some of them. */
export function useEventTotals(event) {
	const history = useWholeHistory("dayTotal", { ...daysOf(event), locationId: event.locationId });
	const start = useHistoryStart();
	return { ...history, isLocked: start !== null && event.startDate < start };
}
