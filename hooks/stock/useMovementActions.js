/** What can still be done to an adjustment or a transfer, and why not when it can't. */
import { t } from "@awning/core/language/messages.js";
import { isUndoable, transferOf } from "@awning/core/stock/stock.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useAction } from "../forms/useAction.js";
import { useClosedReason } from "../account/useLocation.js";
import { useLockedReason } from "./useLockedReason.js";

export function useMovementActions(movement, isUndone, onUndone) {
	const { entry } = movement;
	const transfer = transferOf(movement);
	const { id } = transfer ?? entry;
	const here = useLockedReason("stockEntry", entry, id);
	const there = useClosedReason(entry.refId);
	const isStanding = !isUndone && (Boolean(transfer) || isUndoable(entry));
	const lockedReason = isStanding
		? (here ?? (transfer && there && t("stock.transfer.needsBothLocations")))
		: null;
	const [undo, isUndoing] = useAction(async () => {
		await send(transfer ? "stock.undoTransfer" : "stock.undoAdjust", { id });
		toast(transfer ? t("stock.transfer.undone") : t("stock.adjust.undone"));
		onUndone();
	});
	return { transfer, lockedReason, canChange: isStanding && !lockedReason, undo, isUndoing };
}
