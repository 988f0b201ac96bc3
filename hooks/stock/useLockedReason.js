/** Why a purchase, run, count or movement can't be changed now, or null when it can. */
import { useClosedReason } from "../account/useLocation.js";
import { useSynced } from "../data/useRecords.js";

const WAITING = "Your change is saved on this phone. Stock will change once it has synced.";

/** `namedAs` is the id that commands know the record by. */
export function useLockedReason(kind, { id, locationId }, namedAs = id) {
	const closedReason = useClosedReason(locationId);
	// Only the server can change a record that is older than the phone's history.
	const isWaiting = useSynced(
		({ records, unpulled }) =>
			!records.get(kind, id) &&
			unpulled.some(({ payload }) => (payload.replaces ?? payload.id) === namedAs),
	);
	return isWaiting ? WAITING : closedReason;
}
