/** A record that arrives late, or is dated earlier, leaves the books as if it had come on time. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR, MINUTE } from "../../base/days.js";
import { totalsAwaitServer } from "../../records/awaitsServer.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

const JUICE = { productId: "juice", unitPrice: 5 };

/** It has 10 limes at 1.00, and a juice takes one. */
function limeStall(settings) {
	const stall = createStall(settings);
	stall.addItem("lime", { stock: 10, unitCost: 1 });
	stall.addItem("cup", { stock: 100, unitCost: "0.1" });
	stall.addProduct("juice", 5, { recipe: recipeOf({ lime: 1 }) });
	return {
		...stall,
		buy(qty, total, rest, options) {
			const lines = [{ itemId: "lime", qty, total }];
			return stall.send("purchase.record", { locationId: "main", lines, ...rest }, options);
		},
		sellJuice: (qty, createdAt) => stall.sell([{ ...JUICE, qty }], {}, { createdAt }),
		count(counted, itemId = "lime") {
			const lines = [{ itemId, counted, at: stall.wait(1000) }];
			return stall.send("stock.count", { locationId: "main", kind: "closing", lines });
		},
		limes: () => `${stall.stock("lime")} at ${stall.get("item", "lime").unitCost}`,
	};
}

test("10 at 1.00, 10 sold offline, and 10 bought for 30 sync first: the cost is 3.00", () => {
	const stall = limeStall();
	const soldAt = stall.wait(MINUTE);
	stall.buy(10, 30);
	const since = stall.sellJuice(1);
	assert.equal(stall.sellJuice(10, soldAt).estCost, "10");
	assert.equal(stall.limes(), "9 at 3");
	assert.equal(stall.get("order", since.id).estCost, "2", "an order keeps its frozen cost");
});

test("a late purchase is averaged over the stock of its time", () => {
	const stall = limeStall();
	const createdAt = stall.wait(MINUTE);
	stall.sellJuice(10);
	stall.buy(10, 30, {}, { createdAt });
	assert.equal(stall.limes(), "10 at 2");
});

test("a line that is added in an edit is averaged as of the purchase", () => {
	const stall = limeStall();
	const cups = { itemId: "cup", qty: 1, total: 1 };
	const id = stall.send("purchase.record", { locationId: "main", lines: [cups] });
	stall.sellJuice(10);
	const editId = stall.buy(10, 30, { replaces: id });
	assert.deepEqual([stall.limes(), stall.get("item", "cup").unitCost], ["10 at 2", "0.1"]);
	assert.equal(stall.get("purchase", id).replacedById, editId);
});

test("correcting or removing a count, or voiding a sale, reworks the purchases since", () => {
	const stall = limeStall();
	const id = stall.count(5);
	const order = stall.sellJuice(5);
	stall.buy(10, 30);
	assert.equal(stall.limes(), "10 at 3");
	stall.send("stock.correctCount", { id, itemId: "lime", counted: 35 });
	assert.equal(stall.limes(), "40 at 1.5");
	stall.send("stock.removeCount", { id });
	stall.send("order.void", { orderId: order.id, reason: "Rung up twice", made: false });
	assert.equal(stall.limes(), "20 at 2");
});

test("a late purchase leaves a cost that was typed after it", () => {
	const stall = limeStall();
	const createdAt = stall.wait(MINUTE);
	stall.send("item.cost", { itemId: "lime", unitCost: 7 });
	stall.buy(10, 30, {}, { createdAt });
	assert.equal(stall.limes(), "20 at 7");
});

test("a late record reworks costs at most 31 days back", () => {
	const stall = limeStall();
	const soldAt = stall.wait(MINUTE);
	const oldId = stall.buy(10, 30);
	stall.wait(2 * DAY);
	stall.buy(10, 60);
	stall.wait(30 * DAY);
	stall.sellJuice(10, soldAt);
	assert.equal(stall.get("costChange", `${oldId}:lime`).unitCost, "2");
	assert.equal(stall.limes(), "20 at 4");
});

test("10 Large are sold offline and that size is deleted: they take its stock, at its cost", () => {
	const stall = limeStall();
	const size = (id, limes) => ({ id, name: id, priceDelta: 0, recipe: recipeOf({ lime: limes }) });
	const kept = [size("small", 1), size("medium", 2)];
	stall.addProduct("soda", 4, { variants: [...kept, size("large", 3)] });
	const createdAt = stall.wait(MINUTE);
	stall.addProduct("soda", 4, { variants: kept });
	const line = { productId: "soda", variantId: "large", unitPrice: 4, qty: 10 };
	assert.equal(stall.sell([line], {}, { createdAt }).estCost, "30");
	assert.equal(stall.stock("lime"), "-20");
});

test("a late sale takes the finished item, options and nested recipes of its time", () => {
	const stall = limeStall();
	stall.addItem("syrup", { kind: "prepared" });
	stall.setRecipe("syrup", { lime: 2 });
	const shot = { id: "shot", name: "Shot", price: 0 };
	const options = [{ ...shot, itemId: "syrup", qty: 1 }];
	const modifierGroups = [{ id: "extras", name: "Extras", min: 0, max: 1, options }];
	stall.addProduct("soda", 4, { itemId: "cup", modifierGroups });
	const createdAt = stall.wait(MINUTE);
	stall.setRecipe("syrup", { lime: 5 });
	stall.setRecipe("syrup", { lime: 9 });
	stall.addProduct("soda", 4);
	const order = stall.sell(
		[{ productId: "soda", unitPrice: 4, options: [shot] }],
		{},
		{ createdAt },
	);
	assert.deepEqual([order.estCost, order.lines[0].uses], ["2.1", { cup: "1", syrup: "1" }]);
});

test("a recipe change that arrives late rewrites nothing", () => {
	const stall = limeStall();
	const soldAt = stall.wait(MINUTE);
	const createdAt = stall.wait(MINUTE);
	const target = { targetType: "product", targetId: "juice" };
	const order = stall.sellJuice(1);
	stall.send("recipe.save", { ...target, ...recipeOf({ lime: 2 }) });
	stall.send("recipe.save", { ...target, ...recipeOf({ lime: 3 }) }, { createdAt });
	assert.deepEqual([stall.get("order", order.id), stall.stock("lime")], [order, "9"]);
	assert.equal(stall.sellJuice(1, soldAt).estCost, "1");
});

test("a product that was duplicated offline has the recipe of its time", () => {
	const stall = limeStall();
	const createdAt = stall.wait(MINUTE);
	stall.addProduct("juice", 5, { recipe: recipeOf({ lime: 2 }) });
	const copyId = stall.send(
		"product.duplicate",
		{ productId: "juice", name: "Copy" },
		{ createdAt },
	);
	assert.deepEqual(stall.get("recipe", copyId).lines, [{ itemId: "lime", qty: "1" }]);
});

test("before a first recipe, a late sale takes nothing, and a backdated one takes that recipe", () => {
	const stall = limeStall();
	stall.addProduct("soda", 4);
	const earlier = stall.wait(MINUTE);
	stall.addProduct("soda", 4, { recipe: recipeOf({ lime: 2 }) });
	const lines = [{ productId: "soda", unitPrice: 4 }];
	assert.equal(stall.sell(lines, {}, { createdAt: earlier }).lines[0].costed, false);
	assert.equal(stall.sell(lines, { backdatedTo: earlier }).estCost, "2");
});

/** A batch of 8,000 g of dough takes 4,000 g of flour, and costs 920. */
function bakery() {
	const stall = limeStall();
	stall.addItem("flour", { unit: "g", unitCost: "0.23", stock: 20000 });
	stall.addItem("dough", { unit: "g", kind: "prepared" });
	stall.setRecipe("dough", { flour: 4000 }, 8000);
	function make(qtyMade, rest, options) {
		const run = { locationId: "main", itemId: "dough", batches: 1, qtyMade, ...rest };
		return stall.get("production", stall.send("production.record", run, options));
	}
	return { ...stall, make };
}

test("editing a run from 7,500 g to 7,600 g after its recipe was doubled makes its waste 46.00", () => {
	const stall = bakery();
	const run = stall.make(7500);
	assert.equal(run.waste, "57.5");
	stall.setRecipe("dough", { flour: 8000 }, 16000);
	const edited = stall.make(7600, { replaces: run.id });
	assert.deepEqual(
		[edited.waste, stall.summary().waste, stall.stock("flour")],
		["46", "46", "16000"],
	);
	assert.deepEqual(stall.make(16000, { replaces: edited.id, batches: 2 }).materials, {
		flour: "8000",
	});
});

test("a late run takes the recipe of its time", () => {
	const stall = bakery();
	const createdAt = stall.wait(MINUTE);
	stall.setRecipe("dough", { flour: 8000 }, 16000);
	assert.deepEqual(
		[stall.make(7500, {}, { createdAt }).waste, stall.stock("flour")],
		["57.5", "16000"],
	);
});

test("count 20, then enter this morning's purchase or run of 10: there are 20", () => {
	const stall = bakery();
	const backdatedTo = stall.wait(MINUTE);
	stall.wait(3 * HOUR);
	stall.count(20);
	stall.count(20, "dough");
	stall.buy(10, 30, { backdatedTo });
	stall.make(10, { backdatedTo });
	assert.deepEqual([stall.limes(), stall.stock("dough")], ["20 at 2", "20"]);
});

test("an edit can move a purchase to when it really happened, with its day's cash out", () => {
	const stall = limeStall();
	const backdatedTo = stall.wait(MINUTE);
	const firstDay = stall.today();
	stall.wait(DAY);
	stall.count(20);
	stall.buy(10, 30, { backdatedTo, replaces: stall.buy(10, 30) });
	const cashOut = [firstDay, stall.today()].map((day) => stall.summary(day).cashOut);
	assert.deepEqual([stall.limes(), cashOut], ["20 at 2", ["30", "0"]]);
});

test("a purchase can't be dated in the future, nor on another day without the backdate right", () => {
	const stall = limeStall();
	stall.addStaff("ben", { inventory: true });
	const buyAt = (offset) =>
		stall.buy(1, 1, { backdatedTo: stall.now() + offset }, { memberId: "ben" });
	assert.throws(() => buyAt(HOUR), { code: "invalid", details: { field: "backdatedTo" } });
	assert.throws(() => buyAt(-DAY), { code: "forbidden" });
	buyAt(-2 * HOUR);
	assert.equal(stall.stock("lime"), "11");
});

test("figures that reach an unsynced expense of over 31 days ago are known to lack it", () => {
	const stall = limeStall();
	const payload = {
		id: "fee",
		locationId: "main",
		amount: 5,
		category: "other",
		day: "2026-11-20",
	};
	stall.send("expense.save", payload);
	const unpulled = [{ type: "expense.save", payload }];
	const phone = { records: stall.records(), unpulled, copyDay: stall.today() };
	const awaits = (from) => totalsAwaitServer(phone, from);
	assert.deepEqual([null, "2026-11-01", "2026-11-21", "2027-01-01"].map(awaits), [
		true,
		true,
		false,
		false,
	]);
	assert.equal(totalsAwaitServer({ ...phone, unpulled: [] }, null), false);
});
