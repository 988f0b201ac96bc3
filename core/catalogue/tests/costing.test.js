/** What things cost to make, and what a sale takes from stock. */
import assert from "node:assert/strict";
import test from "node:test";
import fc from "../../../dev/harness/fastCheck.js";
import { marginOf, priceForMargin, unitCosts } from "../costing.js";
import { HOUR } from "../../base/days.js";
import { divide, multiply } from "../../base/decimal.js";
import { menuMargins, movedMargins } from "../margins.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

const figuresOf = (stall, locationId) =>
	menuMargins(stall.records(), locationId).map((row) => [
		row.name,
		row.price,
		row.cost,
		row.margin,
	]);

const setCost = (stall, id, unitCost) =>
	stall.send("item.save", { ...stall.get("item", id), unitCost });

function teaStall() {
	const stall = createStall();
	stall.addItem("leaf", { unitCost: "0.05", stock: 1000 });
	stall.addItem("cup", { unitCost: "0.1", stock: 100 });
	stall.addItem("pearls", { unitCost: "0.004", stock: 1000 });
	const withPearls = { id: "with-pearls", name: "Pearls", price: "0.5", itemId: "pearls", qty: 40 };
	stall.addProduct("tea", 3, {
		recipe: recipeOf({ leaf: 10, cup: 1 }),
		variants: [
			{ id: "regular", name: "Regular", priceDelta: 0 },
			{ id: "pot", name: "Pot", priceDelta: 2, recipe: recipeOf({ leaf: 25 }) },
		],
		modifierGroups: [{ id: "extras", name: "Extras", min: 0, max: 1, options: [withPearls] }],
	});
	return stall;
}

test("2 units at 0.50, sold for 3.00, cost 1.00 and leave 66.7%", () => {
	const stall = createStall();
	stall.addItem("egg", { unitCost: "0.50" });
	stall.addProduct("omelette", "3.00", { recipe: recipeOf({ egg: 2 }) });
	assert.deepEqual(figuresOf(stall), [["omelette", "3", "1", "66.7"]]);
});

test("an item takes its cost from its recipe, through every level", () => {
	const stall = createStall();
	stall.addItem("tomato", { unitCost: 1 });
	stall.addItem("beef", { unitCost: 3 });
	stall.addItem("sauce", { kind: "prepared", unitCost: 99 });
	stall.addItem("ragu", { kind: "prepared" });
	stall.setRecipe("sauce", { tomato: 23 }, 10);
	stall.setRecipe("ragu", { sauce: 2, beef: 1 }, 3);
	assert.equal(unitCosts(stall.records())("ragu"), "2.533333333333");
	setCost(stall, "tomato", 3);
	assert.equal(unitCosts(stall.records())("ragu"), "5.6");
});

test("a sale takes line quantity ÷ yield × quantity sold, as a sale movement", () => {
	const stall = createStall();
	stall.addItem("flour", { unit: "g", unitCost: "0.046", stock: 2000 });
	stall.addProduct("roll", 5, { recipe: recipeOf({ flour: 2000 }, 50) });
	const order = stall.sell([{ productId: "roll", unitPrice: 5 }]);
	assert.equal(stall.stock("flour"), "1960");
	assert.equal(order.estCost, "1.84");
	assert.equal(stall.get("stockEntry", order.id).type, "sale");
});

test("two teas with 40 g of pearls take 80 g", () => {
	const stall = teaStall();
	const options = [{ id: "with-pearls", price: "0.5" }];
	const order = stall.sell([
		{ productId: "tea", variantId: "regular", options, qty: 2, unitPrice: "3.5" },
	]);
	assert.deepEqual(order.lines[0].uses, { leaf: "20", cup: "2", pearls: "80" });
	assert.equal(stall.stock("pearls"), "920");
	assert.equal(order.estCost, "1.52");
});

test("a variant's recipe replaces the product's", () => {
	const stall = teaStall();
	stall.sell([{ productId: "tea", variantId: "pot", unitPrice: 5 }]);
	assert.deepEqual([stall.stock("leaf"), stall.stock("cup")], ["975", "100"]);
});

test("nothing is deducted twice: a sale stops at a finished item", () => {
	const stall = createStall();
	stall.addItem("flour", { unit: "g", unitCost: "0.01", stock: 5000 });
	stall.addItem("bag", { kind: "packaging", unitCost: "0.1", stock: 100 });
	stall.addItem("rolls", { kind: "finished" });
	stall.setRecipe("rolls", { flour: 2000 }, 50);
	stall.addProduct("roll", 2, { itemId: "rolls", recipe: recipeOf({ bag: 1 }) });
	stall.send("production.record", { itemId: "rolls", locationId: "main", batches: 1, qtyMade: 50 });
	const order = stall.sell([{ productId: "roll", unitPrice: 2, qty: 10 }]);
	assert.deepEqual(
		["flour", "rolls", "bag"].map((id) => stall.stock(id)),
		["3000", "40", "90"],
	);
	assert.equal(order.estCost, "5");
});

test("a sale stops at a prepared item in its recipe", () => {
	const stall = createStall();
	stall.addItem("flour", { stock: 500 });
	stall.addItem("dough", { kind: "prepared", stock: 10 });
	stall.setRecipe("dough", { flour: 100 });
	stall.addProduct("pizza", 8, { recipe: recipeOf({ dough: 2 }) });
	stall.sell([{ productId: "pizza", unitPrice: 8 }]);
	assert.deepEqual([stall.stock("dough"), stall.stock("flour")], ["8", "500"]);
});

test("a product with neither recipe nor item has no cost yet, and a free one no margin", () => {
	const stall = createStall();
	stall.addItem("cup", { unitCost: "0.1" });
	stall.addProduct("soup", 4);
	stall.addProduct("water", 0, { recipe: recipeOf({ cup: 1 }) });
	assert.deepEqual(figuresOf(stall), [
		["soup", "4", null, null],
		["water", "0", "0.1", null],
	]);
	assert.equal(stall.sell([{ productId: "soup", unitPrice: 4 }]).lines[0].costed, false);
});

test("a price below 0, as while a variant is half typed, has no margin", () => {
	assert.equal(marginOf("-1", "5"), null);
});

test("an order is costed at the unit costs that held when it was sold", () => {
	const stall = createStall();
	stall.addItem("egg", { unitCost: 1, stock: 10 });
	stall.addItem("batter", { kind: "prepared" });
	stall.setRecipe("batter", { egg: 4 }, 2);
	stall.addProduct("crepe", 9, { recipe: recipeOf({ batter: 1 }) });
	const crepe = [{ productId: "crepe", unitPrice: 9 }];
	const synced = stall.sell(crepe);
	const saturday = stall.wait(HOUR);

	stall.wait(48 * HOUR);
	stall.send("purchase.record", {
		locationId: "main",
		supplier: "Farm",
		lines: [{ itemId: "egg", qty: 10, total: 30 }],
	});
	stall.wait(24 * HOUR);
	assert.equal(stall.sell(crepe, {}, { createdAt: saturday }).estCost, "2");
	assert.equal(stall.get("order", synced.id).estCost, "2");
	assert.equal(stall.sell(crepe).estCost, "4");
});

test("each variant has its margin, at the location's price", () => {
	const stall = teaStall();
	stall.send("product.price", { productId: "tea", locationId: "main", price: "0.5" });
	assert.deepEqual(figuresOf(stall), [
		["tea (Regular)", "3", "0.6", "80"],
		["tea (Pot)", "5", "1.25", "75"],
	]);
	assert.deepEqual(figuresOf(stall, "main"), [
		["tea (Regular)", "0.5", "0.6", "-20"],
		["tea (Pot)", "2.5", "1.25", "50"],
	]);
});

test("a new cost moves only the margins of what uses the item", () => {
	const stall = teaStall();
	const before = menuMargins(stall.records());
	setCost(stall, "cup", "0.4");
	const moved = movedMargins(before, menuMargins(stall.records()));
	assert.deepEqual(
		moved.map((row) => [row.id, row.marginBefore, row.margin]),
		[["regular", "80", "70"]],
	);
});

test("the price for a target margin is the lowest that reaches it", () => {
	assert.equal(priceForMargin("1", "70", "USD"), "3.34");
	assert.equal(priceForMargin("100", "70", "JPY"), "334");
	const reaches = fc.property(fc.integer({ min: 1, max: 1e7 }), fc.nat(99), (costCents, margin) => {
		const cents = Number(multiply(priceForMargin(divide(costCents, 100), margin, "USD"), 100));
		const isEnough = (price) => (price - costCents) * 100 >= margin * price;
		return isEnough(cents) && !isEnough(cents - 1);
	});
	fc.assert(reaches);
});
