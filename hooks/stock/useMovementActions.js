/** What can still be done to an adjustment or a transfer, and why not when it can't. */
import { isUndoable, transferOf } from "@awning/core/stock/stock.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useAction } from "../forms/useAction.js";
import { useClosedReason } from "../account/useLocation.js";
import { useLockedReason } from "./useLockedReason.js";

const NEEDS_BOTH =
	"A transfer can be changed only by someone who can work at both of its locations.";

export function useMovementActions(movement, isUndone, onUndone) {
	const { entry } = movement;
	const transfer = transferOf(movement);
	const { id } = transfer ?? entry;
	const here = useLockedReason("stockEntry", entry, id);
	const there = useClosedReason(entry.refId);
	const isStanding = !isUndone && (Boolean(transfer) || isUndoable(entry));
	const lockedReason = isStanding ? (here ?? (transfer && there && NEEDS_BOTH)) : null;
	const [undo, isUndoing] = useAction(async () => {
		await send(transfer ? "stock.undoTransfer" : "stock.undoAdjust", { id });
		toast(transfer ? "Transfer undone" : "Adjustment undone");
		onUndone();
	});
	return { transfer, lockedReason, canChange: isStanding && !lockedReason, undo, isUndoing };
}
