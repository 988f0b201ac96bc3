/** What makes the demo stall's till its own: allergens, usual choices, and things weighed or made to order. */
import { asEdit } from "@awning/core/records/edits.js";

// The pearls are left unchecked, to show how that reads.
const ALLERGENS_IN = {
	flour: ["gluten"],
	pork: [],
	chicken: [],
	tofu: ["soy"],
	rice: [],
	tea: [],
	milk: ["milk"],
	lime: [],
	cookie: ["eggs", "gluten", "sesame"],
};

const pickOne = (name, names, usual) => ({
	id: name.toLowerCase(),
	name,
	min: 1,
	max: 1,
	options: names.map((option, index) => ({
		id: `${name.toLowerCase()}-${index}`,
		name: option,
		price: "0",
		isDefault: option === usual,
		allergens: [],
	})),
});

const edited = (record, changes) => asEdit(record, record, { ...record, ...changes });

/** `[type, payload]` pairs, for a stall that has the demo's menu in its `records`. */
export function counterCommands(records) {
	const tea = records.get("product", "milk-tea");
	const modifierGroups = [
		pickOne("Sugar", ["0%", "25%", "50%", "100%"], "50%"),
		pickOne("Ice", ["None", "Less", "Normal"], "Normal"),
		...tea.modifierGroups,
	];
	return [
		...Object.entries(ALLERGENS_IN).map(([id, allergens]) => [
			"item.save",
			edited(records.get("item", id), { allergens }),
		]),
		["product.save", edited(tea, { modifierGroups })],
		["product.copyGroup", { productId: "milk-tea", groupId: "ice", toProductIds: ["limeade"] }],
		[
			"product.save",
			{
				id: "roast-pork",
				name: "Roast pork",
				category: "To take home",
				basePrice: "36",
				weightUnit: "kg",
				recipe: { yield: "1", lines: [{ itemId: "pork", qty: "1400" }] },
			},
		],
		[
			"product.save",
			{
				id: "party-tray",
				name: "Party tray",
				category: "To take home",
				basePrice: "0",
				asksPrice: true,
			},
		],
		["menu.arrangeProducts", { productIds: ["pork-bao", "chicken-bao", "tofu-bao"] }],
	];
}
