/** Buying a plan through the app store. */
import { syncNow } from "../src/stores/useSyncStore.js";
import { toast } from "../src/stores/useToastStore.js";
import { useAction } from "./useAction.js";
import { useServices } from "./useServices.js";

/** Returns `[purchase, busy]`, where `purchase` takes one of `PLANS`. */
export function usePurchase(onBought) {
	const { billing } = useServices();
	return useAction(async (plan) => {
		if (!(await billing.purchase(plan.id))) {
			toast("Purchase cancelled. Your plan is unchanged.", { tone: "info" });
			return;
		}
		await syncNow();
		toast(`You're on ${plan.name}.`);
		onBought?.();
	});
}
