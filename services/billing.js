/** Plans, sold through an app store. The server decides what a store's receipt is worth. */
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";
import api from "./api.js";
import { createQueue } from "./queue.js";

const REFUSED_FOR_GOOD = ["invalid", "forbidden", "conflict"];

/**
 * `store` has `buy(planId)`, which resolves to a receipt or to null when the buyer cancels, and
 * `latestReceipt()`. `purchase`, `restore` and `resend` resolve to the new plan, or null without a
 * receipt. Each takes `unanswered`, a zustand store that keeps the receipt until the server answers.
 */
export function createBilling(store) {
	const listeners = new Set();
	const inTurn = createQueue();

	async function send(receipt, unanswered) {
		if (!receipt) return null;
		await unanswered.setState({ receipt });
		const { plan } = await api.post("/plan/receipt", { receipt }).catch((error) => {
			if (!REFUSED_FOR_GOOD.includes(error.code))
				throw new Refusal("unconfirmed", phrase("plans.purchasePending"));
			unanswered.setState({ receipt: null });
			throw error;
		});
		unanswered.setState({ receipt: null });
		for (const listener of listeners) listener(plan);
		return plan;
	}

	const redeem = (receipt, unanswered) => inTurn(() => send(receipt, unanswered));

	return {
		getPlan: async () => (await api.get("/plan")).plan,
		purchase: async (planId, unanswered) => redeem(await store.buy(planId), unanswered),
		restore: async (unanswered) => redeem(await store.latestReceipt(), unanswered),
		resend: (unanswered) => inTurn(() => send(unanswered.getState().receipt, unanswered)),
		onPlanChange(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
	};
}

/** No app store is connected, so plans are set by whoever runs the server. */
export default createBilling({
	async buy() {
		throw new Refusal("forbidden", phrase("plans.noStore"));
	},
	latestReceipt: async () => null,
});
