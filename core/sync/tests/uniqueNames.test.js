/** A name that is taken is refused as it is entered, and kept when it comes from an offline phone. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

function teaStall() {
	const stall = createStall();
	const milk = (id, rest) => ({ id, name: "Milk", kind: "ingredient", unit: "ml", ...rest });
	const tea = (id, rest) => ({ id, name: "Tea", category: "Drinks", basePrice: 3, ...rest });
	stall.send("item.save", milk("milk"));
	stall.send("product.save", tea("tea"));
	const enter = (type, payload) => stall.send(type, payload, { isNew: true });
	return { stall, milk, tea, enter };
}

const atName = (message) => ({ message, details: { field: "name" } });

test("an item's name is unique within its kind", () => {
	const { stall, milk, enter } = teaStall();
	const refusal = atName("You already have Milk.");
	assert.throws(() => enter("item.save", milk("second", { name: " milk" })), refusal);
	enter("item.save", milk("second", { kind: "finished" }));
	assert.throws(() => enter("item.save", milk("second")), refusal);
	enter("item.archive", { itemId: "milk", archived: true });
	enter("item.save", milk("second"));
	assert.equal(stall.get("item", "second").kind, "ingredient");
});

test("a product's name is unique within its category, and so is a copy's", () => {
	const { stall, tea, enter } = teaStall();
	const refusal = atName("Drinks already has Tea.");
	const retyped = tea("second", { name: " TEA ", category: "drinks" });
	assert.throws(() => enter("product.save", retyped), refusal);
	assert.throws(() => enter("product.duplicate", { productId: "tea", name: "Tea" }), refusal);
	enter("product.save", { ...retyped, category: "Gifts" });
	assert.equal(stall.get("product", "second").name, "TEA");
});

test("an offline phone's twins keep their stock and sales, and can still be edited", () => {
	const { stall, milk, tea, enter } = teaStall();
	const arrive = (type, payload) => stall.settle(stall.command(type, payload), "owner");
	arrive("item.save", milk("milk2", { unitCost: 1, opening: { locationId: "main", qty: 10 } }));
	arrive("product.save", tea("tea2", { recipe: recipeOf({ milk2: 2 }) }));
	const order = stall.sell([{ productId: "tea2", unitPrice: 3 }]);
	assert.deepEqual([order.estCost, stall.stock("milk2")], ["2", "8"]);

	enter("item.save", milk("milk2", { lowStockLevel: 5 }));
	enter("product.save", tea("tea2", { basePrice: 4 }));
	assert.equal(stall.get("item", "milk2").lowStockLevel, "5");
	assert.equal(stall.get("product", "tea2").basePrice, "4");
});

test("a product isn't restored, or merged into a category, beside its namesake", () => {
	const { stall, tea, enter } = teaStall();
	const refusal = { message: "Drinks already has Tea. Rename one of them first." };
	enter("product.save", tea("gift", { name: "TEA", category: "Gifts" }));
	assert.throws(() => enter("product.renameCategory", { from: "Gifts", to: "drinks" }), refusal);
	enter("product.archive", { productId: "gift", archived: true });
	enter("product.renameCategory", { from: "Gifts", to: "drinks" });
	const restore = () => enter("product.archive", { productId: "gift", archived: false });
	assert.throws(restore, refusal);
	enter("product.save", tea("gift", { name: "Gift tea" }));
	restore();
	enter("product.renameCategory", { from: "Drinks", to: "DRINKS" });
	assert.equal(stall.get("product", "gift").category, "DRINKS");
});

test("an item isn't restored beside its namesake, and is numbered if a product brings it back", () => {
	const { stall, milk, tea, enter } = teaStall();
	enter("product.save", tea("tea", { recipe: recipeOf({ milk: 1 }) }));
	enter("product.archive", { productId: "tea", archived: true });
	enter("item.archive", { itemId: "milk", archived: true });
	enter("item.save", milk("second"));
	assert.throws(() => enter("item.archive", { itemId: "milk", archived: false }), {
		message: "You already have Milk. Rename one of them first.",
	});
	enter("product.archive", { productId: "tea", archived: false });
	assert.equal(stall.get("item", "milk").name, "Milk (2)");
});
