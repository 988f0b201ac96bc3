/** What the demo stall sells beyond its menu: one that barely pays, one slow, one with no cost. */
const item = (id, name, unit, unitCost, lowStockLevel) => [
	"item.save",
	{ id, name, kind: "ingredient", unit, unitCost, lowStockLevel },
];

function product(id, name, category, basePrice, uses) {
	const lines = Object.entries(uses).map(([itemId, qty]) => ({ itemId, qty }));
	return ["product.save", { id, name, category, basePrice, recipe: { yield: 1, lines } }];
}

export const SPECIALS = [
	item("prawn", "King prawns", "g", "0.032", 500),
	item("mango", "Mango", "pc", "1.1", 2),
	product("prawn-bao", "Prawn bao", "Bao", "5", { bun: 1, prawn: 90, box: 1 }),
	product("mango-pudding", "Mango pudding", "Sweets", "5", { mango: 1, milk: 100, cup: 1 }),
	product("water", "Bottled water", "Drinks", "1.5", {}),
];
