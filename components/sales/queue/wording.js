/** What each stage says when it holds no order. */
export const EMPTY_STAGES = {
	queued: "Paid orders arrive here.",
	preparing: "Tap a queued order to start it.",
	ready: "Tap an order once it is made.",
	claimed: "Tap a ready order as it is collected.",
};
