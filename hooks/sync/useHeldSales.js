/** The sales that wait for the owner, oldest first, and deciding on them. */
import { useMemo, useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { messageOf } from "@awning/core/language/stored.js";
import teamService from "../../services/teamService.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { syncNow } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { heldWords } from "../../utils/heldWords.js";
import { useAction } from "../forms/useAction.js";
import { useAll } from "../data/useRecords.js";

function dismissalQuestion(held) {
	if (held.length > 1) return t("sync.held.dismissThese", { work: heldWords(held) });
	return held[0].change ? t("sync.held.dismissChange") : t("sync.held.dismissSale");
}

const confirmDismissal = (held) =>
	confirm({
		title: dismissalQuestion(held),
		message: t("sync.held.dismissWarning"),
		action: t("sync.held.dismiss"),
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
			throw new Error(
				t("sync.held.notAccepted", { work: heldWords(left), reason: messageOf(failed[0]) }),
			);
		}
		const work = heldWords(chosen);
		toast(t(verdict === "accept" ? "sync.held.accepted" : "sync.held.dismissed", { work }));
	});
	const isDeciding = (verdict, id) => busy && latest?.verdict === verdict && latest.id === id;
	return { sales, decide, busy, isDeciding };
}
