/** A bakery that makes five things ahead, for opening and closing a day. */
import { businessDay } from "@awning/core/base/days.js";
import { recipeOf } from "../../dev/harness/stall.js";

export const BAKES = ["Bagel", "Croissant", "Doughnut", "Muffin", "Scone"];

/** Each sells at 3.00, costs 0.50 and comes in batches of 10. `stock` of each are on hand. */
export async function addBakes(owner, stock = 0) {
	const opening = (qty) => ({ locationId: owner.locationId, qty });
	const flour = { id: "flour", name: "Flour", kind: "ingredient", unit: "g", unitCost: "0.005" };
	const commands = BAKES.flatMap((name) => [
		["item.save", { id: name, name, kind: "finished", unit: "pc", opening: opening(stock) }],
		["recipe.save", { targetType: "item", targetId: name, ...recipeOf({ flour: 1000 }, 10) }],
		["product.save", { id: `${name}-sold`, name, basePrice: 3, itemId: name }],
	]);
	commands.unshift(["item.save", { ...flour, opening: opening(20000) }]);
	await owner.apply(commands.map((command) => owner.command(...command)));
}

/** Today's market takes 10.00 and a tenth of sales, and its plan is 8 of each bake. */
export async function bookHarbour(owner) {
	const day = businessDay(Date.now(), (await owner.records()).business);
	const products = BAKES.map((name) => ({ productId: `${name}-sold`, qty: 8 }));
	await owner.send("event.save", {
		id: "harbour",
		name: "Harbour",
		locationId: owner.locationId,
		startDate: day,
		endDate: day,
		fee: 10,
		commissionPercent: 10,
	});
	await owner.send("event.savePlan", {
		id: "harbour",
		bufferPercent: 0,
		overrides: products,
		products,
		items: [],
	});
}
