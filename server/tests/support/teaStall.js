/** A new business that sells tea, each of which takes two of its ten cups. */
import { recipeOf, saleOf } from "../../../dev/harness/stall.js";
import { signUp } from "../../../dev/harness/actors.js";

export const teaSale = (seller, changes, createdAt) =>
	seller.command(
		"order.sell",
		saleOf(seller.locationId, [{ productId: "tea", unitPrice: "3" }], changes),
		createdAt,
	);

export async function openTeaStall(server, details) {
	const owner = await signUp(server, details);
	const opening = { locationId: owner.locationId, qty: 10 };
	await owner.send("item.save", {
		id: "cup",
		name: "Cup",
		kind: "packaging",
		unit: "pc",
		unitCost: "0.4321",
		opening,
	});
	await owner.send("product.save", {
		id: "tea",
		name: "Tea",
		basePrice: 3,
		recipe: recipeOf({ cup: 2 }),
	});
	owner.cups = async () => (await owner.records()).get("level", `cup:${owner.locationId}`).qty;
	return owner;
}
