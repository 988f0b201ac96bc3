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
	ingredients: {
		fileName: "awning-ingredients-template.csv",
		text: writeCsv(
			["ingredient", "price paid", "quantity", "unit", "stock"],
			[
				["Flour", "18.50", "25", "kg", "12"],
				["Bananas", "2.40", "12", "pc", "30"],
			],
		),
	},
	recipes: {
		fileName: "awning-recipes-template.csv",
		text: writeCsv(
			["product", "ingredient", "quantity", "unit", "yield", "variant"],
			[
				["Banana bread", "Flour", "500", "g", "10", ""],
				["Banana bread", "Bananas", "6", "pc", "10", ""],
				["Iced tea", "Tea leaves", "8", "g", "1", "Large"],
			],
		),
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
