/** How each kind of cash-up entry is shown and explained. */
import { phrase, translated } from "@awning/core/language/messages.js";

export const ENTRY_LOOKS = translated({
	float: {
		icon: "sunny-outline",
		tone: "accent",
		about: phrase("cashUp.float.about"),
	},
	paidIn: {
		icon: "arrow-down",
		tone: "success",
		about: phrase("cashUp.paidIn.about"),
		example: phrase("cashUp.paidIn.example"),
	},
	paidOut: {
		icon: "arrow-up",
		tone: "error",
		about: phrase("cashUp.paidOut.about"),
		example: phrase("cashUp.paidOut.example"),
	},
	count: {
		icon: "calculator-outline",
		tone: "info",
		about: phrase("cashUp.count.about"),
	},
});
