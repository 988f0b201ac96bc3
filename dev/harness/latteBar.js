/** Twelve lattes in two sizes, of which only the vanilla one is costed. */
import { recipeOf } from "./stall.js";

const NAMED_FOR_SYRUP = [
	"Vanilla",
	"Almond",
	"Caramel",
	"Coconut",
	"Hazelnut",
	"Lavender",
	"Maple",
	"Salted caramel",
];

/** Drinks whose names don't say which syrup they take. */
export const HOUSE_DRINKS = {
	"Autumn latte": "Pumpkin syrup",
	"Campfire latte": "Marshmallow syrup",
	Mocha: "Chocolate syrup",
	"Winter latte": "Peppermint syrup",
};

export const DRINKS = [
	...NAMED_FOR_SYRUP.map((flavour) => [`${flavour} latte`, `${flavour} syrup`]),
	...Object.entries(HOUSE_DRINKS),
].map(([name, syrup], index) => ({ id: `drink${index}`, name, syrup, syrupId: `syrup${index}` }));

const item = (id, name, unit, unitCost, kind = "ingredient") => [
	"item.save",
	{ id, name, kind, unit, unitCost },
];

const VANILLA = recipeOf({ beans: 18, milk: 200, syrup0: 20, small: 1 });
const LARGE = { ...recipeOf({}), scale: { times: "1.5", swaps: [{ from: "small", to: "large" }] } };

const product = ({ id, name }, index) => [
	"product.save",
	{
		id,
		name,
		category: "Lattes",
		basePrice: "4",
		...(index === 0 && { recipe: VANILLA }),
		variants: [
			{ id: `${id}-regular`, name: "Regular", priceDelta: "0" },
			{ id: `${id}-large`, name: "Large", priceDelta: "1", ...(index === 0 && { recipe: LARGE }) },
		],
	},
];

export const LATTE_BAR = [
	item("beans", "Beans", "g", "0.02"),
	item("milk", "Milk", "ml", "0.001"),
	item("small", "Small cup", "pc", "0.1", "packaging"),
	item("large", "Large cup", "pc", "0.15", "packaging"),
	...DRINKS.map(({ syrupId, syrup }, index) =>
		item(syrupId, syrup, "ml", index === 0 ? "0.01" : "0.02"),
	),
	...DRINKS.map(product),
];

export const addLatteBar = (owner) => owner.apply(LATTE_BAR.map((pair) => owner.command(...pair)));
