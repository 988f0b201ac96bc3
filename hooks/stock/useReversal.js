/** Undoing a purchase or a production run, and why not when it can't be done. */
import { commandLabel } from "@awning/core/sync/commands.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useLockedReason } from "./useLockedReason.js";
import { useAction } from "../forms/useAction.js";

const QUESTIONS = {
	purchase: {
		title: "Undo this purchase?",
		message:
			"Its stock is taken back out, and unit costs are worked out again without it. Sales already made keep their cost.",
	},
	production: {
		title: "Undo this run?",
		message: "What it made is taken back out, and any materials that it took are put back.",
	},
};

export function useReversal(kind, record) {
	const { id, undone } = record;
	const reason = useLockedReason(kind, record);
	const type = `${kind}.undo`;
	const [undo] = useAction(async () => {
		const question = { ...QUESTIONS[kind], action: "Undo it", cancel: "Keep it", danger: true };
		if (!(await confirm(question))) return;
		await send(type, { id });
		toast(commandLabel(type));
	});
	return { kind, undo, canUndo: !undone && !reason, lockedReason: undone ? null : reason };
}
