/** Plans, sold through an app store. The server decides what a store's receipt is worth. */
import { Refusal } from "@awning/core/base/refusal.js";
import api from "./api.js";

/**
 * `store` has `buy(planId)`, which resolves to a receipt or to null when the buyer cancels, and
 * `latestReceipt()`. `purchase` and `restore` resolve to the new plan, or null without a receipt.
 */
export function createBilling(store) {
	const listeners = new Set();
	async function redeem(receipt) {
		if (!receipt) return null;
		const { plan } = await api.post("/plan/receipt", { receipt });
		for (const listener of listeners) listener(plan);
		return plan;
	}
	return {
		getPlan: async () => (await api.get("/plan")).plan,
		purchase: async (planId) => redeem(await store.buy(planId)),
		restore: async () => redeem(await store.latestReceipt()),
		onPlanChange(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
	};
}

/** No app store is connected, so plans are set by whoever runs the server. */
export default createBilling({
	async buy() {
		throw new Refusal(
			"forbidden",
			"Plans can't be bought in the app. Ask whoever runs your Awning server to change yours.",
		);
	},
	latestReceipt: async () => null,
});
