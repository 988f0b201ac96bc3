/** The short ways to a costed menu: plain costs, making ahead, multiples and copies. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { DRINKS, HOUSE_DRINKS, LATTE_BAR } from "../../../dev/harness/latteBar.js";
import { openProductEditor } from "../../../dev/harness/productEditor.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";
import { productCost, stockUsedBy } from "../../catalogue/costing.js";
import { copyFor, likelySwap, previewCopy, recipesToCopy } from "../../catalogue/recipeCopy.js";
import { leftToSell } from "../leftToSell.js";
import { batchesFor } from "../production.js";
import { lowStock } from "../stock.js";

const costOf = (stall, productId, variantId) =>
	productCost(stall.records(), { productId, variantId });
const usesOf = (stall, productId, size) =>
	stockUsedBy(stall.records(), { productId, variantId: `${productId}-${size}`, qty: 1 }).uses;
const edit = (stall, id, type) => openProductEditor(stall, stall.get("product", id))(type);
const itemNames = (stall) =>
	stall
		.records()
		.all("item")
		.filter(({ archived }) => !archived)
		.map(({ name }) => name);
const flags = (stall) => lowStock(stall.records(), "main").map(({ flag }) => flag);
const sell = (stall, productId, qty) => stall.sell([{ productId, unitPrice: "2", qty }]);

function colaStall() {
	const stall = createStall();
	openProductEditor(stall, { id: "cola" })((typed) =>
		Object.assign(typed, { name: "Cola", basePrice: "2", cost: "0.60" }),
	);
	stall.canId = stall.get("product", "cola").itemId;
	return stall;
}

function bakery() {
	const stall = createStall();
	stall.addItem("flour", { unit: "g", unitCost: "0.002", stock: 9000 });
	openProductEditor(stall, { id: "roll" })((typed) => {
		Object.assign(typed, { name: "Roll", basePrice: "2", batch: recipeOf({ flour: 1500 }, 30) });
		typed.has.ahead = true;
	});
	stall.rollId = stall.get("product", "roll").itemId;
	return stall;
}

function latteBar() {
	const stall = createStall();
	for (const command of LATTE_BAR) stall.send(...command);
	return stall;
}

test("a plain cost reaches profit, and raises no flag and no count on the tile", () => {
	const stall = colaStall();
	sell(stall, "cola", 3);
	assert.equal(stall.summary().cogs, "1.8");
	assert.deepEqual(flags(stall), []);
	assert.equal(leftToSell(stall.records(), stall.get("product", "cola"), "main"), null);
});

for (const [type, payloadFor] of Object.entries({
	"stock.adjust": (itemId) => ({ itemId, qtyDelta: 2, reason: "received" }),
	"purchase.record": (itemId) => ({ lines: [{ itemId, qty: 2, total: 1 }] }),
	"stock.count": (itemId, at) => ({ kind: "opening", lines: [{ itemId, counted: 2, at }] }),
})) {
	test(`after ${type}, a bought product is flagged like any item`, () => {
		const stall = colaStall();
		stall.send(type, { locationId: "main", ...payloadFor(stall.canId, stall.now()) });
		sell(stall, "cola", 3);
		assert.deepEqual(flags(stall), ["negative"]);
	});
}

test("a plain cost is changed, and cleared with its item, and earlier sales keep theirs", () => {
	const stall = colaStall();
	sell(stall, "cola", 1);
	edit(stall, "cola", (typed) => (typed.cost = "0.75"));
	assert.equal(costOf(stall, "cola"), "0.75");
	edit(stall, "cola", (typed) => (typed.cost = ""));
	assert.deepEqual(
		[costOf(stall, "cola"), itemNames(stall), stall.summary().cogs],
		[null, [], "0.6"],
	);
	edit(stall, "cola", (typed) => (typed.cost = "0"));
	assert.deepEqual([costOf(stall, "cola"), itemNames(stall)], ["0", ["Cola"]]);
});

test("clearing the cost of a product that is counted keeps its stock", () => {
	const stall = colaStall();
	stall.send("stock.adjust", {
		locationId: "main",
		itemId: stall.canId,
		qtyDelta: 24,
		reason: "received",
	});
	edit(stall, "cola", (typed) => (typed.cost = ""));
	sell(stall, "cola", 1);
	assert.deepEqual([costOf(stall, "cola"), stall.stock(stall.canId)], [null, "23"]);
});

test("a duplicate's cost is its own, and a recipe takes over from a plain cost", () => {
	const stall = colaStall();
	const copyId = stall.send("product.duplicate", { productId: "cola", name: "Tonic" });
	edit(stall, copyId, (typed) => (typed.cost = "0.9"));
	assert.deepEqual([costOf(stall, "cola"), costOf(stall, copyId)], ["0.6", "0.9"]);
	stall.addItem("syrup", { unitCost: "0.2" });
	edit(stall, "cola", (typed) => {
		typed.has.recipe = true;
		typed.recipe = recipeOf({ syrup: 1 });
	});
	assert.deepEqual([costOf(stall, "cola"), itemNames(stall).sort()], ["0.2", ["Tonic", "syrup"]]);
});

test("two phones that cost one product make one item, and a rename keeps the other's cost", () => {
	const stall = createStall();
	stall.addProduct("water", "1");
	const [first, second, third] = [1, 2, 3].map(() =>
		openProductEditor(stall, stall.get("product", "water")),
	);
	first((typed) => (typed.cost = "0.3"));
	second((typed) => (typed.cost = "0.4"));
	third((typed) => (typed.name = "Still water"));
	assert.deepEqual([costOf(stall, "water"), itemNames(stall).length], ["0.4", 1]);
});

test("one form makes a product, its finished item and its recipe, and nothing is taken twice", () => {
	const stall = bakery();
	assert.equal(costOf(stall, "roll"), "0.1");
	stall.send("production.record", {
		locationId: "main",
		itemId: stall.rollId,
		batches: 1,
		qtyMade: 30,
	});
	sell(stall, "roll", 10);
	assert.deepEqual([stall.stock("flour"), stall.stock(stall.rollId)], ["7500", "20"]);
	edit(stall, "roll", (typed) => (typed.batch.yield = "15"));
	assert.deepEqual([costOf(stall, "roll"), itemNames(stall)], ["0.2", ["flour", "Roll"]]);
	assert.throws(() => edit(stall, "roll", (typed) => (typed.batch.lines = [])), /one batch/);
});

test("the quantity made sets the batches, with no waste", () => {
	const stall = bakery();
	const recipe = stall.get("recipe", stall.rollId);
	const run = {
		locationId: "main",
		itemId: stall.rollId,
		batches: batchesFor(recipe, "50"),
		qtyMade: 50,
	};
	const { expectedQty } = stall.get("production", stall.send("production.record", run));
	assert.deepEqual([expectedQty, stall.stock("flour"), stall.summary().cogs], ["50", "6500", "0"]);
	for (const typed of ["", "0", "x"]) assert.equal(batchesFor(recipe, typed), null);
});

test("a size that is a multiple has its own cup, and follows the base recipe", () => {
	const stall = latteBar();
	assert.deepEqual(usesOf(stall, "drink0", "large"), {
		beans: "27",
		milk: "300",
		syrup0: "30",
		large: "1",
	});
	stall.addItem("lid", { kind: "packaging" });
	edit(stall, "drink0", (typed) => (typed.recipe = recipeOf({ milk: 100, small: 1, lid: 1 })));
	assert.deepEqual(usesOf(stall, "drink0", "large"), { milk: "150", large: "1", lid: "1" });
	edit(stall, "drink0", (typed) => (typed.variants[1].recipe = recipeOf({ milk: 7 })));
	edit(stall, "drink0", (typed) => (typed.recipe = recipeOf({ milk: 90 })));
	assert.deepEqual(usesOf(stall, "drink0", "large"), { milk: "7" });
});

test("a product's name suggests its syrup only where one stands out", () => {
	const stall = latteBar();
	const source = recipesToCopy(stall.records(), stall.get("product", "drink0"));
	for (const { id, name, syrup } of DRINKS.slice(1)) {
		const guess = likelySwap(
			stall.records(),
			source,
			stall.get("item", "syrup0"),
			stall.get("product", id),
		);
		assert.equal(guess?.name, name in HOUSE_DRINKS ? undefined : syrup);
	}
});

test("a copy swaps an ingredient in every size, in that item's unit, at the cost previewed", () => {
	const stall = latteBar();
	stall.addItem("bulk", { unit: "l", unitCost: "30" });
	stall.send("product.cost", { productId: "drink1", unitCost: "9" });
	const target = stall.get("product", "drink1");
	const source = recipesToCopy(stall.records(), stall.get("product", "drink0"));
	const copy = copyFor(source, target, {
		from: stall.get("item", "syrup0"),
		to: stall.get("item", "bulk"),
	});
	const previewed = previewCopy(stall.records(), target, copy).margins.map(({ cost }) => cost);
	stall.send("recipe.copy", { copies: [copy] });
	assert.deepEqual(usesOf(stall, "drink1", "large"), {
		beans: "27",
		milk: "300",
		bulk: "0.03",
		large: "1",
	});
	assert.deepEqual(previewed, ["1.26", "1.89"]);
	assert.deepEqual([costOf(stall, "drink1"), costOf(stall, "drink1", "drink1-large")], previewed);
});

test("a copy of what is made ahead gets a finished item of its own", () => {
	const stall = bakery();
	stall.addItem("rye", { unit: "g", unitCost: "0.004" });
	stall.addProduct("dark", "2");
	const source = recipesToCopy(stall.records(), stall.get("product", "roll"));
	const swap = { from: stall.get("item", "flour"), to: stall.get("item", "rye") };
	stall.send("recipe.copy", { copies: [copyFor(source, stall.get("product", "dark"), swap)] });
	assert.deepEqual([costOf(stall, "roll"), costOf(stall, "dark")], ["0.1", "0.2"]);
});
