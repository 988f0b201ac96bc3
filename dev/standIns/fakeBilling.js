/** Billing over a pretend app store that grants any plan at once, or cancels or fails when told to. */
import { createBilling } from "../../services/billing.js";

export const BILLING_OUTCOMES = ["grant", "cancel", "fail"];

// Kept on the global object, where a browser test can set it too.
export const billingOutcome = () => globalThis.AWNING_BILLING_OUTCOME ?? "grant";

export function setBillingOutcome(outcome) {
	globalThis.AWNING_BILLING_OUTCOME = outcome;
}

let receipt = null;

const fakeBilling = createBilling({
	async buy(planId) {
		if (billingOutcome() === "cancel") return null;
		if (billingOutcome() === "fail") throw new Error("The store couldn't take the payment.");
		receipt = `dev:${planId}`;
		return receipt;
	},

	async latestReceipt() {
		return receipt;
	},
});

export default fakeBilling;
