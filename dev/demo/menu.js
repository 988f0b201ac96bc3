/** The demo stall's stock and menu, as commands. */
const ITEMS = [
	["flour", "Flour", "ingredient", "g", "0.0012", 25000, 5000, { name: "sack", qty: "25000" }],
	["pork", "Pork belly", "ingredient", "g", "0.011", 9000, 2000],
	["chicken", "Chicken thigh", "ingredient", "g", "0.008", 9000, 2000],
	["tofu", "Tofu", "ingredient", "g", "0.005", 4000, 1000],
	["rice", "Jasmine rice", "ingredient", "g", "0.002", 10000, 3000, { name: "bag", qty: "5000" }],
	["tea", "Black tea", "ingredient", "g", "0.03", 1000, 250],
	["milk", "Milk", "ingredient", "ml", "0.0013", 12000, 4000, { name: "carton", qty: "2000" }],
	["pearls", "Tapioca pearls", "ingredient", "g", "0.004", 900, 1000],
	["lime", "Lime", "ingredient", "pc", "0.25", 80, 20],
	["cup", "Cup and lid", "packaging", "pc", "0.14", 300, 100, { name: "sleeve", qty: "50" }],
	["box", "Takeaway box", "packaging", "pc", "0.22", 250, 100, { name: "case", qty: "200" }],
	["bun", "Steamed bun", "prepared", "pc", "0", 120, 30],
	["cookie", "Sesame cookie", "finished", "pc", "0.6", 40, 12],
];

const recipe = (uses, batch = 1) => ({
	yield: batch,
	lines: Object.entries(uses).map(([itemId, qty]) => ({ itemId, qty })),
});

const PRODUCTS = [
	["pork-bao", "Pork bao", "Bao", "4.5", { recipe: recipe({ bun: 1, pork: 70, box: 1 }) }],
	[
		"chicken-bao",
		"Chicken bao",
		"Bao",
		"4.25",
		{ recipe: recipe({ bun: 1, chicken: 70, box: 1 }) },
	],
	["tofu-bao", "Tofu bao", "Bao", "4", { recipe: recipe({ bun: 1, tofu: 80, box: 1 }) }],
	[
		"chicken-bowl",
		"Chicken rice bowl",
		"Bowls",
		"9",
		{ recipe: recipe({ rice: 120, chicken: 180, box: 1 }) },
	],
	[
		"pork-bowl",
		"Pork rice bowl",
		"Bowls",
		"9.5",
		{ recipe: recipe({ rice: 120, pork: 220, box: 1 }) },
	],
	[
		"milk-tea",
		"Milk tea",
		"Drinks",
		"3.5",
		{
			recipe: recipe({ tea: 8, milk: 150, cup: 1 }),
			variants: [
				{ id: "tea-regular", name: "Regular", priceDelta: "0" },
				{
					id: "tea-large",
					name: "Large",
					priceDelta: "1",
					recipe: recipe({ tea: 11, milk: 220, cup: 1 }),
				},
			],
			modifierGroups: [
				{
					id: "toppings",
					name: "Toppings",
					min: 0,
					max: 2,
					options: [
						{ id: "with-pearls", name: "Pearls", price: "0.5", itemId: "pearls", qty: "40" },
						{ id: "less-sugar", name: "Less sugar", price: "0" },
					],
				},
			],
		},
	],
	["limeade", "Limeade", "Drinks", "3", { recipe: recipe({ lime: 2, cup: 1 }) }],
	["sesame-cookie", "Sesame cookie", "Sweets", "2", { itemId: "cookie" }],
];

/** `[type, payload]` pairs that stock a location and build the menu. */
export const menuCommands = (locationId) => [
	...ITEMS.map(([id, name, kind, unit, unitCost, qty, lowStockLevel, ...packs]) => [
		"item.save",
		{ id, name, kind, unit, unitCost, lowStockLevel, packs, opening: { locationId, qty } },
	]),
	[
		"recipe.save",
		{ targetType: "item", targetId: "bun", ...recipe({ flour: 2000, milk: 600 }, 50) },
	],
	...PRODUCTS.map(([id, name, category, basePrice, rest]) => [
		"product.save",
		{ id, name, category, basePrice, ...rest },
	]),
];
