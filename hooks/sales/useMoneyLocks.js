/** What stops this member from moving money on an order or a pre-order, or from undoing that. */
import { t } from "@awning/core/language/messages.js";
import { awaitsServer } from "@awning/core/records/awaitsServer.js";
import { whyTooLateToUndo } from "@awning/core/sales/laterPayments.js";
import { useMember, useToday } from "../account/useBusiness.js";
import { useClosedReason } from "../account/useLocation.js";
import { useSynced } from "../data/useRecords.js";

export function useMoneyLocks(kind, { id, locationId }) {
	const member = useMember();
	const today = useToday();
	// Until such a change shows, another would be made blind, and could move the money twice.
	const isWaiting = useSynced((state) => awaitsServer(state, kind, id));
	const lockedReason = useClosedReason(locationId) ?? (isWaiting ? t("orders.awaitsSync") : null);
	return {
		lockedReason,
		mayUndo: (dated) => !lockedReason && !whyTooLateToUndo(dated, member, today),
	};
}
