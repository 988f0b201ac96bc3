/** Keeping the phone's idea of the plan in step with billing, and restoring a purchase. */
import { useEffect } from "react";
import { t } from "@awning/core/language/messages.js";
import { planOf } from "@awning/core/team/plans.js";
import usePurchaseStore from "../../src/stores/usePurchaseStore.js";
import useSyncStore, { syncNow } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { showFailure, useAction } from "../forms/useAction.js";
import { useBusiness } from "./useBusiness.js";
import { useServices } from "../data/useServices.js";

async function finishPurchase(billing) {
	try {
		const plan = await billing.resend(usePurchaseStore);
		if (plan) toast(t("team.plan.nowOn", { plan: planOf({ plan }).name }));
	} catch (error) {
		if (error.code !== "unconfirmed") showFailure(error);
	}
}

/** A store can renew or end a plan at any moment, so this is mounted for the whole session. */
export function usePlanChanges() {
	const { billing } = useServices();
	useEffect(() => billing.onPlanChange(syncNow), [billing]);
	useEffect(() => {
		finishPurchase(billing);
		return useSyncStore.subscribe(({ lastPull }, before) => {
			if (lastPull && lastPull !== before.lastPull) finishPurchase(billing);
		});
	}, [billing]);
}

/** The current plan, checked against billing's. */
export function usePlan() {
	const { billing } = useServices();
	const plan = planOf(useBusiness());

	useEffect(() => {
		// If billing can't be asked, a sync finds out whether the phone is offline and says so.
		billing.getPlan().then((planId) => planId !== plan.id && syncNow(), syncNow);
	}, [billing, plan]);

	const [restore, isRestoring] = useAction(async () => {
		const restored = await billing.restore(usePurchaseStore);
		if (!restored) {
			toast(t("team.plan.nothingToRestore"), { tone: "info" });
			return;
		}
		await syncNow();
		toast(t("team.plan.restored", { plan: planOf({ plan: restored }).name }));
	});

	return { plan, restore, isRestoring };
}
