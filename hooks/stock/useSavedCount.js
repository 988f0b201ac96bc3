/** What can be done to a saved count as a whole, and why not when it can't. */
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { COUNT_KINDS } from "@awning/core/stock/stock.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useAction } from "../forms/useAction.js";
import { useLockedReason } from "./useLockedReason.js";

const REMOVE = translated({
	title: phrase("count.remove.question"),
	message: phrase("count.remove.effect"),
	action: phrase("common.remove"),
	danger: true,
});

export function useSavedCount(count) {
	const { id } = count;
	const otherKind = Object.keys(COUNT_KINDS).find((kind) => kind !== count.kind);
	const [switchKind] = useAction(() => send("stock.countKind", { id, kind: otherKind }));
	const [remove] = useAction(async () => {
		if (!(await confirm(REMOVE))) return;
		await send("stock.removeCount", { id });
		toast(t("count.remove.done"));
	});
	return { lockedReason: useLockedReason("stockCount", count), otherKind, switchKind, remove };
}
