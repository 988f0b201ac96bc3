/** Buying a plan through the app store. */
import { Refusal } from "@awning/core/base/refusal.js";
import { t } from "@awning/core/language/messages.js";
import usePurchaseStore from "../../src/stores/usePurchaseStore.js";
import { syncNow } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useAction } from "../forms/useAction.js";
import { useServices } from "../data/useServices.js";

/** Returns `[purchase, busy]`, where `purchase` takes one of `PLANS`. */
export function usePlanPurchase(onBought) {
	const { billing } = useServices();
	return useAction(async (plan) => {
		const bought = await billing.purchase(plan.id, usePurchaseStore).catch((error) => {
			// An app store's error doesn't say whether the plan changed, so that is added.
			throw error instanceof Refusal
				? error
				: new Error(t("team.plan.purchaseFailed", { reason: error.message }));
		});
		if (!bought) {
			toast(t("team.plan.purchaseCancelled"), { tone: "info" });
			return;
		}
		await syncNow();
		toast(t("team.plan.nowOn", { plan: plan.name }));
		onBought?.();
	});
}
