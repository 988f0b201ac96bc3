/** Undoing a purchase or a production run, and why not when it can't be done. */
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { commandLabel } from "@awning/core/sync/commands.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useLockedReason } from "./useLockedReason.js";
import { useAction } from "../forms/useAction.js";

const QUESTIONS = translated({
	purchase: {
		title: phrase("supply.purchase.undoQuestion"),
		message: phrase("supply.purchase.undoEffect"),
	},
	production: {
		title: phrase("supply.run.undoQuestion"),
		message: phrase("supply.run.undoEffect"),
	},
});

export function useReversal(kind, record) {
	const { id, undone } = record;
	const reason = useLockedReason(kind, record);
	const type = `${kind}.undo`;
	const [undo] = useAction(async () => {
		const question = {
			...QUESTIONS[kind],
			action: t("common.undoIt"),
			cancel: t("common.keepIt"),
			danger: true,
		};
		if (!(await confirm(question))) return;
		await send(type, { id });
		toast(commandLabel(type));
	});
	return { kind, undo, canUndo: !undone && !reason, lockedReason: undone ? null : reason };
}
