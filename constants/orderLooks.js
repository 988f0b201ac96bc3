/** How an order's stage, payment method and what was given back are shown. */
import { PAY_METHODS } from "@awning/core/sales/pricing.js";

export const METHOD_ICONS = {
	cash: "cash-outline",
	wallet: "wallet-outline",
	bank: "business-outline",
};

export const METHOD_OPTIONS = Object.entries(PAY_METHODS).map(([value, label]) => ({
	value,
	label,
	icon: METHOD_ICONS[value],
}));

export const STATUS_LOOKS = {
	queued: { tone: "accent", icon: "time-outline" },
	preparing: { tone: "info", icon: "flame-outline" },
	ready: { tone: "success", icon: "notifications-outline" },
	claimed: { tone: "neutral", icon: "checkmark-done" },
};

export const GIVEN_BACK_LOOKS = {
	voided: { label: "Voided", tone: "error", icon: "ban-outline" },
	refunded: { label: "Refunded", tone: "error", icon: "arrow-undo-outline" },
	partRefunded: { label: "Part refunded", tone: "warning", icon: "arrow-undo-outline" },
};
