/** What can be done to a saved count as a whole, and why not when it can't. */
import { COUNT_KINDS } from "@awning/core/stock/stock.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useAction } from "../forms/useAction.js";
import { useLockedReason } from "./useLockedReason.js";

const REMOVE = {
	title: "Remove this count?",
	message: "Your stock is worked out again as if you had never taken it. This can't be undone.",
	action: "Remove",
	danger: true,
};

export function useSavedCount(count) {
	const { id } = count;
	const otherKind = Object.keys(COUNT_KINDS).find((kind) => kind !== count.kind);
	const [switchKind] = useAction(() => send("stock.countKind", { id, kind: otherKind }));
	const [remove] = useAction(async () => {
		if (!(await confirm(REMOVE))) return;
		await send("stock.removeCount", { id });
		toast("Count removed");
	});
	return { lockedReason: useLockedReason("stockCount", count), otherKind, switchKind, remove };
}
