/** A quantity keeps its meaning when another phone changes its item's unit before it syncs. */
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { acceptHeldSale } from "@awning/core/sync/heldDecisions.js";
import { createStall, recipeOf } from "../../dev/harness/stall.js";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage.js";
import { openSyncClient } from "../sync/client.js";

const HERE = { locationId: "main" };
const buying = (qty) => ({ ...HERE, lines: [{ itemId: "flour", qty, total: 10 }] });

/** Flour and dough have never moved, and are in grams as far as the phone knows. */
async function openBakery() {
	const stall = createStall();
	stall.addLocation("pier");
	function countIn(unit) {
		stall.addItem("flour", { unit, opening: null });
		stall.addItem("dough", { unit, opening: null, kind: "prepared" });
	}
	countIn("g");
	const { http, account } = stall.server;
	const phone = await openSyncClient({
		storage: createMemoryStorage(),
		http,
		account,
		newId: randomUUID,
		deviceNow: stall.now,
	});
	await phone.sync();
	return { ...stall, phone, countIn, setbacks: () => phone.state.getState().setbacks };
}

/** The phone sends `commands` without having heard that both items are now in `unit`. */
async function afterChangeTo(unit, ...commands) {
	const bakery = await openBakery();
	bakery.countIn(unit);
	for (const command of commands) await bakery.phone.send(...command);
	bakery.wait(1000);
	await bakery.phone.sync();
	return bakery;
}

test("500 g that were bought, wasted or moved are half a kilogram", async () => {
	const bakery = await afterChangeTo(
		"kg",
		["purchase.record", buying(2000)],
		["stock.adjust", { ...HERE, itemId: "flour", qtyDelta: -500, reason: "waste" }],
		["stock.transfer", { itemId: "flour", fromLocationId: "main", toLocationId: "pier", qty: 500 }],
	);
	assert.deepEqual([bakery.stock("flour"), bakery.stock("flour", "pier")], ["1", "0.5"]);
	assert.equal(bakery.get("item", "flour").unitCost, "5");
});

test("a count, its correction and a cost are converted", async () => {
	const bakery = await openBakery();
	bakery.countIn("kg");
	const lines = ["flour", "dough"].map((itemId) => ({ itemId, counted: 500, at: bakery.now() }));
	const id = await bakery.phone.send("stock.count", { ...HERE, kind: "closing", lines });
	await bakery.phone.send("stock.correctCount", { id, itemId: "dough", counted: 750 });
	await bakery.phone.send("item.cost", { itemId: "flour", unitCost: "0.002" });
	bakery.wait(1000);
	await bakery.phone.sync();
	assert.deepEqual([bakery.stock("flour"), bakery.stock("dough")], ["0.5", "0.75"]);
	assert.equal(bakery.get("item", "flour").unitCost, "2");
});

test("a recipe, its yield and a run of it are converted", async () => {
	const bakery = await afterChangeTo(
		"kg",
		["recipe.save", { targetType: "item", targetId: "dough", ...recipeOf({ flour: 500 }, 800) }],
		["production.record", { ...HERE, itemId: "dough", batches: 2, qtyMade: 1500 }],
	);
	assert.equal(bakery.get("recipe", "dough").yield, "0.8");
	assert.deepEqual([bakery.stock("flour"), bakery.stock("dough")], ["-1", "1.5"]);
});

test("a product's recipe, sizes and options are converted, and its yield is not", async () => {
	const options = [{ id: "crust", name: "Crust", price: 1, itemId: "dough", qty: 50 }];
	const pizza = {
		id: "pizza",
		name: "Pizza",
		basePrice: 9,
		recipe: recipeOf({ flour: 400 }, 2),
		variants: [{ id: "large", name: "Large", priceDelta: 2, recipe: recipeOf({ flour: 300 }) }],
		modifierGroups: [{ id: "extras", name: "Extras", min: 0, max: 1, options }],
	};
	const bakery = await afterChangeTo("kg", ["product.save", pizza]);
	const line = { productId: "pizza", unitPrice: 9 };
	const { lines } = bakery.sell([line, { ...line, variantId: "large", options }]);
	assert.deepEqual(
		lines.map(({ uses }) => uses),
		[{ flour: "0.2" }, { flour: "0.3", dough: "0.05" }],
	);
});

test("a copied recipe, and one that is made ahead, are converted", async () => {
	const recipe = recipeOf({ flour: 400 });
	const variants = [{ id: "large", name: "Large", priceDelta: 1 }];
	const bakery = await afterChangeTo(
		"kg",
		["product.save", { id: "bun", name: "Bun", basePrice: 2, variants }],
		["product.save", { id: "loaf", name: "Loaf", basePrice: 5 }],
		["recipe.copy", { copies: [{ productId: "bun", recipe, sizes: [{ id: "large", recipe }] }] }],
		["product.makeAhead", { productId: "loaf", batch: recipe }],
	);
	const recipes = bakery.records().all("recipe");
	assert.deepEqual(
		recipes.map(({ lines }) => lines[0].qty),
		["0.4", "0.4", "0.4"],
	);
});

test("when the change of unit is what comes too late, its phone's kilograms become grams", async () => {
	const bakery = await openBakery();
	bakery.send("purchase.record", buying(500));
	const flour = { id: "flour", name: "flour", kind: "ingredient", unit: "kg" };
	await bakery.phone.send("item.save", flour);
	await bakery.phone.send("purchase.record", buying(2));
	await bakery.phone.sync();
	assert.deepEqual([bakery.stock("flour"), bakery.get("item", "flour").unit], ["2500", "g"]);
});

test("grams are never read as pieces: the phone is told to enter them again", async () => {
	const bakery = await afterChangeTo("pc", ["purchase.record", buying(500)]);
	assert.equal(bakery.stock("flour"), "0");
	assert.match(JSON.stringify(bakery.setbacks()), /flour is now counted in pc, not g\./);
});

test("held work is shown and accepted in the new unit", async () => {
	const bakery = await openBakery();
	bakery.addStaff("ben", { sales: true });
	const id = await bakery.phone.send("purchase.record", buying(500));
	bakery.countIn("kg");
	bakery.settle(bakery.phone.state.getState().pending[0], "ben");
	const { lines } = bakery.get("heldSale", id).change;
	assert.deepEqual(lines, [{ name: "flour", qty: "0.5", unit: "kg" }]);
	bakery.change((draft) => acceptHeldSale(draft, id, bakery.now()));
	assert.equal(bakery.stock("flour"), "0.5");
});
