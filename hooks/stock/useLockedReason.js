/** Why a purchase, run, count or movement can't be changed now, or null when it can. */
import { t } from "@awning/core/language/messages.js";
import { awaitsServer } from "@awning/core/records/awaitsServer.js";
import { useClosedReason } from "../account/useLocation.js";
import { useSynced } from "../data/useRecords.js";

/** `namedAs` is the id that commands know the record by. */
export function useLockedReason(kind, { id, locationId }, namedAs = id) {
	const closedReason = useClosedReason(locationId);
	const isWaiting = useSynced((state) => awaitsServer(state, kind, id, namedAs));
	return isWaiting ? t("stock.awaitingSync") : closedReason;
}
