/** Making batches: materials, waste, the Free plan, and undoing a run. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "../../base/days.js";
import { previewProduction, undeductedMaterials } from "../production.js";
import { createStall } from "../../../dev/harness/stall.js";

/** A batch of 50 rolls takes 2,000 g of flour at 0.23, which is 460. */
function bakery(settings) {
	const stall = createStall(settings);
	stall.addItem("flour", { unit: "g", unitCost: "0.23", stock: 5000 });
	stall.addItem("roll", { kind: "finished" });
	stall.setRecipe("roll", { flour: 2000 }, 50);
	const run = { locationId: "main", itemId: "roll", batches: 1, qtyMade: 50 };
	return {
		...stall,
		make: (changes, options) => stall.send("production.record", { ...run, ...changes }, options),
		preview: (changes) =>
			previewProduction(stall.records(), { ...run, ...changes }, { at: stall.now() }),
		levels: () => [stall.stock("flour"), stall.stock("roll")],
	};
}

test("produce 50 rolls from 2,000 g, sell 10: flour −2,000, rolls 40", () => {
	const stall = bakery();
	stall.addProduct("bread", 15, { itemId: "roll" });
	const id = stall.make();
	stall.sell([{ productId: "bread", unitPrice: 15, qty: 10 }]);
	assert.deepEqual(stall.levels(), ["3000", "40"]);
	const entries = stall
		.records()
		.all("stockEntry")
		.filter(({ refId }) => refId === id);
	assert.deepEqual(Object.fromEntries(entries.map(({ type, lines }) => [type, lines])), {
		production: { roll: "50" },
		consumption: { flour: "-2000" },
	});
	assert.equal(stall.summary().cogs, "92");
});

test("a batch costs 460 and should yield 50; 46 made: stock +46, waste 36.80", () => {
	const stall = bakery();
	const { cost, expectedQty, waste } = stall.get("production", stall.make({ qtyMade: 46 }));
	assert.deepEqual([cost, expectedQty, waste], ["460", "50", "36.8"]);
	assert.deepEqual(stall.levels(), ["3000", "46"]);
	assert.equal(stall.summary().cogs, "36.8");
});

test("part of a batch takes its part, and making extra is no waste", () => {
	const stall = bakery();
	stall.make({ batches: "1,5", qtyMade: 78 });
	assert.deepEqual(stall.levels(), ["2000", "78"]);
	assert.equal(stall.summary().waste, "0");
});

test("a run stops at a prepared material, and is never blocked by stock", () => {
	const stall = bakery();
	stall.addItem("dough", { kind: "prepared", unit: "g" });
	stall.setRecipe("dough", { flour: 2000 }, 3000);
	stall.setRecipe("roll", { dough: 3000 }, 50);
	stall.make();
	assert.deepEqual([stall.stock("dough"), ...stall.levels()], ["-3000", "5000", "50"]);
});

test("an item with no recipe takes nothing and wastes nothing", () => {
	const stall = bakery();
	stall.addItem("jam", { kind: "prepared", unitCost: 2 });
	const { materials, waste } = stall.get("production", stall.make({ itemId: "jam", qtyMade: 6 }));
	assert.deepEqual([materials, waste, stall.stock("jam")], [{}, "0", "6"]);
	assert.equal(stall.preview({ itemId: "jam" }), null);
});

test("on Free, materials are not deducted, so an undo after upgrading gives none back", () => {
	const stall = bakery({ plan: "free" });
	const id = stall.make();
	assert.equal(stall.get("production", id).deducted, false);
	assert.deepEqual(stall.levels(), ["5000", "50"]);
	stall.change((draft) => draft.put("business", { ...draft.business, plan: "stallPro" }));
	stall.send("production.undo", { id });
	assert.deepEqual(stall.levels(), ["5000", "0"]);
});

test("an undo reverses what the run did, once and on its day, though the recipe has changed", () => {
	const stall = bakery();
	const id = stall.make({ qtyMade: 46 });
	const { at, day } = stall.get("production", id);
	stall.wait(2 * DAY);
	stall.setRecipe("roll", { flour: 900 }, 10);
	stall.send("production.undo", { id });
	stall.send("production.undo", { id });
	assert.deepEqual(stall.levels(), ["5000", "0"]);
	assert.equal(stall.summary(day).waste, "0");
	const reversals = stall
		.records()
		.all("stockEntry")
		.filter(({ reason }) => reason === "reversal");
	assert.deepEqual(
		reversals.map((entry) => [entry.at, entry.day]),
		[
			[at, day],
			[at, day],
		],
	);
});

test("undoing a run leaves a later count standing", () => {
	const stall = bakery();
	const id = stall.make();
	const lines = [{ itemId: "flour", counted: 4900, at: stall.wait(1000) }];
	stall.send("stock.count", { locationId: "main", kind: "closing", lines });
	stall.send("production.undo", { id });
	assert.deepEqual(stall.levels(), ["4900", "0"]);
});

test("a run that syncs late is costed as of when it was made", () => {
	const stall = bakery();
	const createdAt = stall.wait(1000);
	const lines = [{ itemId: "flour", qty: 5000, total: 5000 }];
	stall.send("purchase.record", { locationId: "main", lines });
	assert.equal(stall.get("production", stall.make({}, { createdAt })).cost, "460");
});

test("the preview holds materials against stock, and waits for a batch count", () => {
	const stall = bakery();
	const { needs, cost, expectedQty, shortfall, waste } = stall.preview({
		batches: "3",
		qtyMade: "140",
	});
	assert.deepEqual([cost, expectedQty, shortfall, waste], ["1380", "150", "10", "92"]);
	assert.deepEqual(needs, [
		{ item: stall.get("item", "flour"), needed: "6000", held: "5000", short: "1000" },
	]);
	assert.equal(stall.preview({ qtyMade: "" }).shortfall, "0");
	for (const batches of ["", "0", "-1", "two"]) assert.equal(stall.preview({ batches }), null);
});

test("no batches, a negative quantity, an ingredient and a missing right are refused", () => {
	const stall = bakery();
	for (const batches of [0, -1]) {
		assert.throws(() => stall.make({ batches }), {
			message: "Must be more than 0.",
			details: { field: "batches" },
		});
	}
	assert.throws(() => stall.make({ qtyMade: -1 }), { details: { field: "qtyMade" } });
	assert.throws(() => stall.make({ itemId: "flour" }), { details: { field: "itemId" } });
	stall.addStaff("ben", { sales: true });
	assert.throws(() => stall.make({}, { memberId: "ben" }), { code: "forbidden" });
	assert.deepEqual(stall.levels(), ["5000", "0"]);
});

test("on Free, the flour of two runs is known to be gone until it is counted", () => {
	const stall = bakery({ plan: "free" });
	const undeducted = () => undeductedMaterials(stall.records(), "main");
	stall.make();
	stall.make();
	stall.send("production.undo", { id: stall.make() });
	assert.deepEqual(undeducted(), { flour: "4000" });
	stall.wait(DAY);
	const lines = [{ itemId: "flour", counted: 1000, at: stall.now() }];
	stall.send("stock.count", { locationId: "main", kind: "opening", lines });
	assert.deepEqual(undeducted(), {});

	const paid = bakery();
	paid.make();
	assert.deepEqual(undeductedMaterials(paid.records(), "main"), {});
});
