/** The location that the phone is working at. */
import { useMemo } from "react";
import { say } from "@awning/core/language/messages.js";
import { whyClosed } from "@awning/core/team/rights.js";
import { workplaceOf } from "@awning/core/team/workplace.js";
import useLocationStore from "../../src/stores/useLocationStore.js";
import { useMember, useToday } from "./useBusiness.js";
import { useRecords } from "../data/useRecords.js";

function closedReasonAt(records, member, locationId, day) {
	const reason = whyClosed(records, member, locationId, day);
	return reason && say(reason);
}

/**
 * The current `location`, the active `locations` to `choose` from, and `closedReason`, which says
 * why nothing can be recorded here today, or is null. Staff with no assignment have no location.
 * `dueAt` is where they have a shift today, until someone has chosen today's location.
 */
export function useLocation() {
	const records = useRecords("location", "event");
	const member = useMember();
	const today = useToday();
	const { chosenId, chosenOn, choose } = useLocationStore();
	return useMemo(() => {
		const { location, locations, shiftsAt } = workplaceOf(records, member, { chosenId, today });
		return {
			location,
			locations,
			shiftsAt,
			dueAt: chosenOn === today || shiftsAt.includes(location) ? undefined : shiftsAt[0],
			closedReason: closedReasonAt(records, member, location?.id, today),
			choose: (locationId) => choose(locationId, today),
		};
	}, [records, member, today, chosenId, chosenOn, choose]);
}

/** Why this member can record nothing at a location today, or null. */
export function useClosedReason(locationId) {
	return closedReasonAt(useRecords("location", "event"), useMember(), locationId, useToday());
}
