/** How an order's stage, payment method and what was given back are shown. */
import { methodKey, methodName } from "@awning/core/sales/payments.js";
import { PAY_METHODS } from "@awning/core/sales/pricing.js";
import { SPLIT } from "@awning/core/sales/shares.js";

export const METHOD_ICONS = {
	cash: "cash-outline",
	wallet: "wallet-outline",
	bank: "card-outline",
};

export const methodOption = (method) => ({
	value: methodKey(method),
	label: methodName(method),
	icon: METHOD_ICONS[method.kind],
});

export const METHOD_OPTIONS = Object.keys(PAY_METHODS).map((kind) => methodOption({ kind }));

export const SPLIT_OPTION = { value: SPLIT, label: "Split", icon: "git-branch-outline" };

export const STATUS_LOOKS = {
	queued: { tone: "accent", icon: "time-outline" },
	preparing: { tone: "info", icon: "flame-outline" },
	ready: { tone: "success", icon: "notifications-outline" },
	claimed: { tone: "neutral", icon: "checkmark-done" },
};

export const EAT_IN_LOOK = { label: "Eat in", tone: "info", icon: "restaurant-outline" };

export const GIVEN_BACK_LOOKS = {
	voided: { label: "Voided", tone: "error", icon: "ban-outline" },
	refunded: { label: "Refunded", tone: "error", icon: "arrow-undo-outline" },
	partRefunded: { label: "Part refunded", tone: "warning", icon: "arrow-undo-outline" },
};

export const DEBT_LOOKS = {
	unpaid: { label: "Unpaid", tone: "error", icon: "hourglass-outline" },
	overpaid: { label: "Overpaid", tone: "info", icon: "arrow-up-circle-outline" },
	writtenOff: { label: "Written off", tone: "neutral", icon: "close-circle-outline" },
};
