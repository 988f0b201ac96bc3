/** Running something that can fail, so that no failure goes unseen. */
import { useRef, useState } from "react";
import { toast } from "../../src/stores/useToastStore.js";
import { offerUpgrade } from "../../src/stores/useUpgradeStore.js";

/** What a plan refused opens the upgrade sheet, and anything else is a toast. */
export function showFailure(error) {
	if (error.code === "plan") offerUpgrade(error.details.plan, error.message);
	else toast(error.message, { tone: "error" });
}

/** Returns `[run, busy]`. `run` ignores a second tap while the first is under way. */
export function useAction(action) {
	const [busy, setBusy] = useState(false);
	const running = useRef(false);
	async function run(...args) {
		if (running.current) return;
		running.current = true;
		setBusy(true);
		try {
			await action(...args);
		} catch (error) {
			showFailure(error);
		} finally {
			running.current = false;
			setBusy(false);
		}
	}
	return [run, busy];
}
