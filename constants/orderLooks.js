/** How an order's stage, payment method and what was given back are shown. */
import { phrase, translated } from "@awning/core/language/messages.js";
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

export const kindOptions = () => Object.keys(PAY_METHODS).map((kind) => methodOption({ kind }));

export const SPLIT_OPTION = translated({
	value: SPLIT,
	label: phrase("ui.order.split"),
	icon: "git-branch-outline",
});

export const STATUS_LOOKS = {
	queued: { tone: "accent", icon: "time-outline" },
	preparing: { tone: "info", icon: "flame-outline" },
	ready: { tone: "success", icon: "notifications-outline" },
	claimed: { tone: "neutral", icon: "checkmark-done" },
};

export const EAT_IN_LOOK = translated({
	label: phrase("ui.order.eatIn"),
	tone: "info",
	icon: "restaurant-outline",
});

export const GIVEN_BACK_LOOKS = translated({
	voided: { label: phrase("ui.order.voided"), tone: "error", icon: "ban-outline" },
	refunded: { label: phrase("ui.order.refunded"), tone: "error", icon: "arrow-undo-outline" },
	partRefunded: {
		label: phrase("ui.order.partRefunded"),
		tone: "warning",
		icon: "arrow-undo-outline",
	},
});

export const DEBT_LOOKS = translated({
	unpaid: { label: phrase("ui.order.unpaid"), tone: "error", icon: "hourglass-outline" },
	overpaid: { label: phrase("ui.order.overpaid"), tone: "info", icon: "arrow-up-circle-outline" },
	writtenOff: {
		label: phrase("ui.order.writtenOff"),
		tone: "neutral",
		icon: "close-circle-outline",
	},
});
