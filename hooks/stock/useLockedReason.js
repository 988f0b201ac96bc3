/** Why a purchase, run, count or movement can't be changed now, or null when it can. */
import { awaitsServer } from "@awning/core/records/awaitsServer.js";
import { useClosedReason } from "../account/useLocation.js";
import { useSynced } from "../data/useRecords.js";

const WAITING = "Your change is saved on this phone. Stock will change once it has synced.";

/** `namedAs` is the id that commands know the record by. */
export function useLockedReason(kind, { id, locationId }, namedAs = id) {
	const closedReason = useClosedReason(locationId);
	const isWaiting = useSynced((state) => awaitsServer(state, kind, id, namedAs));
	return isWaiting ? WAITING : closedReason;
}
