/** Each stage's colour and icon, and what its column says when it is empty. */
export const STAGE_LOOKS = {
	queued: { tone: "accent", icon: "time-outline", empty: "Paid orders arrive here." },
	preparing: { tone: "info", icon: "flame-outline", empty: "Tap a queued order to start it." },
	ready: { tone: "success", icon: "notifications-outline", empty: "Tap an order once it is made." },
	claimed: {
		tone: "neutral",
		icon: "checkmark-done",
		empty: "Tap a ready order as it is collected.",
	},
};
