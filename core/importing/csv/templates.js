/** The files that an owner fills in to import items or sales. */
import { writeCsv } from "./write.js";
import { writeItemsCsv } from "./writeItems.js";

export const TEMPLATES = {
	items: {
		fileName: "awning-items-template.csv",
		text: writeItemsCsv([
			{ name: "Banana bread", price: "3.25", category: "Bakes" },
			{
				name: "Iced tea",
				price: "2.50",
				category: "Drinks",
				variants: [
					{ name: "Small", price: "2.50" },
					{ name: "Large", price: "3.50" },
				],
			},
		]),
	},
	sales: {
		fileName: "awning-sales-template.csv",
		text: writeCsv(
			["date", "product", "qty", "total"],
			[
				["2026-11-28", "Banana bread", "12", "39.00"],
				["2026-11-28", "Iced tea", "30", "85.00"],
			],
		),
	},
};
