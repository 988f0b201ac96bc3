/** A sale is costed by the recipes and unit costs that held when it was sold. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { runCommand } from "../../sync/commands.js";
import { createStall, recipeOf, saleOf } from "../../../dev/harness/stall.js";

test("sales in one batch are each costed as things stood when they were sold", () => {
	const stall = createStall();
	stall.addItem("sugar", { unitCost: 1 });
	stall.addItem("pearls", { unitCost: 10 });
	stall.addItem("syrup", { kind: "prepared" });
	stall.setRecipe("syrup", { sugar: 2 });
	const option = { id: "extra", name: "Pearls", price: 1, itemId: "pearls", qty: 1 };
	stall.addProduct("tea", 5, {
		recipe: recipeOf({ syrup: 1 }),
		modifierGroups: [{ id: "addOns", name: "Add-ons", min: 0, max: 1, options: [option] }],
	});
	const beforePurchase = stall.wait(1000);
	const tea = (line, at) =>
		stall.command("order.sell", saleOf("main", [{ productId: "tea", unitPrice: 5, ...line }]), at);
	const recipe = (targetType, targetId, uses) =>
		stall.command("recipe.save", { targetType, targetId, ...recipeOf(uses) });
	const lines = [{ itemId: "sugar", qty: 1, total: 3 }];
	const batch = [
		tea(),
		tea({ qty: 2 }),
		tea({ options: [option] }),
		stall.command("purchase.record", { locationId: "main", lines }),
		tea(),
		tea({}, beforePurchase),
		tea(),
		recipe("item", "syrup", { sugar: 3 }),
		tea(),
		recipe("product", "tea", { syrup: 2 }),
		tea(),
	];
	stall.change((draft) => {
		for (const command of batch)
			runCommand(draft, command, { memberId: "owner", now: stall.now() });
	});
	assert.deepEqual(
		batch.flatMap(({ id }) => stall.get("order", id)?.estCost ?? []),
		["2", "4", "12", "6", "2", "6", "9", "18"],
	);
});
