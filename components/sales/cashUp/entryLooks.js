/** How each kind of cash-up entry is shown and explained. */
export const ENTRY_LOOKS = {
	float: {
		icon: "sunny-outline",
		tone: "accent",
		about: "The cash in the box before the first sale.",
	},
	paidIn: {
		icon: "arrow-down",
		tone: "success",
		about: "Cash put in the box that isn't a sale.",
		example: "Such as more change",
	},
	paidOut: {
		icon: "arrow-up",
		tone: "error",
		about: "Cash taken from the box that isn't a refund.",
		example: "Such as ice",
	},
	count: {
		icon: "calculator-outline",
		tone: "info",
		about: "All the cash in the box, float included.",
	},
};
