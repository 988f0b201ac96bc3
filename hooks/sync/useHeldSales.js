/** The sales that wait for the owner, oldest first, and deciding on them. */
import { useMemo, useState } from "react";
import teamService from "../../services/teamService.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { syncNow } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { heldWords } from "../../utils/heldWords.js";
import { useAction } from "../forms/useAction.js";
import { useAll } from "../data/useRecords.js";

const confirmDismissal = (held) =>
	confirm({
		title: `Dismiss ${held.length > 1 ? heldWords(held) : `this ${held[0].change ? "change" : "sale"}`}?`,
		message: "What you dismiss never counts in your sales, cash or stock. This can't be undone.",
		action: "Dismiss",
		danger: true,
	});

/** `decide(verdict, id)` accepts or dismisses one sale, or all of them without an id. */
export function useHeldSales() {
	const all = useAll("heldSale");
	const sales = useMemo(() => [...all].sort((a, b) => a.at - b.at), [all]);
	const [latest, setLatest] = useState(null);
	const [decide, busy] = useAction(async (verdict, id) => {
		const chosen = sales.filter((sale) => !id || sale.id === id);
		const ids = chosen.map((sale) => sale.id);
		setLatest({ verdict, id });
		if (verdict === "dismiss" && !(await confirmDismissal(chosen))) return;
		const failed = await teamService.decideHeldSales(verdict, ids).finally(syncNow);
		if (failed.length > 0) {
			const left = chosen.filter((sale) => failed.some((failure) => failure.id === sale.id));
			throw new Error(`${heldWords(left)} couldn't be accepted. ${failed[0].message}`);
		}
		toast(`${heldWords(chosen)} ${verdict}ed`);
	});
	const isDeciding = (verdict, id) => busy && latest?.verdict === verdict && latest.id === id;
	return { sales, decide, isDeciding };
}
