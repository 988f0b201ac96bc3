/** The location that the phone is working at. */
import { useMemo } from "react";
import { isOnDuty, whyClosed } from "@awning/core/team/rights.js";
import { seatHolders } from "@awning/core/team/team.js";
import useLocationStore from "../../src/stores/useLocationStore.js";
import { useMember, useToday } from "./useBusiness.js";
import { useRecords } from "../data/useRecords.js";

/**
 * The current `location`, the active `locations` to `choose` from, and `closedReason`, which says
 * why nothing can be recorded here today, or is null. Staff with no assignment have no location.
 */
export function useLocation() {
	const records = useRecords("location", "event");
	const member = useMember();
	const today = useToday();
	const { chosenId, choose } = useLocationStore();
	return useMemo(() => {
		const locations = seatHolders(records, "locations");
		const working = locations.filter(({ id }) => isOnDuty(records, member, id, today));
		const location =
			locations.find(({ id }) => id === chosenId) ??
			working.find(({ readOnly }) => !readOnly) ??
			locations[0];
		const closedReason = whyClosed(records, member, location?.id, today);
		return { location, locations, closedReason, choose };
	}, [records, member, today, chosenId, choose]);
}

/** Why this member can record nothing at a location today, or null. */
export function useClosedReason(locationId) {
	return whyClosed(useRecords("location", "event"), useMember(), locationId, useToday());
}
