/** Each recommendation fires with its figures, keeps quiet when all is well, and knows when it can't say. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays, DAY } from "../../base/days.js";
import { recommend } from "../recommendations.js";
import { eventNeeds } from "../eventNeeds.js";
import { coveringTransfers } from "../stockAdvice.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

const needsOf = (stall) => eventNeeds(stall.records(), stall.today());
const adviceOf = (stall) => recommend(stall.records(), stall.today(), needsOf(stall));
const columns = (rows, ...keys) => rows.map((row) => keys.map((key) => row[key]));
const sell = (stall, quantities) =>
	stall.sell(
		Object.entries(quantities).map(([productId, qty]) => ({ productId, qty, unitPrice: 10 })),
	);
const buy = (stall, itemId, qty, total) =>
	stall.send("purchase.record", { locationId: "main", lines: [{ itemId, qty, total }] });
const adjust = (stall, itemId, qtyDelta, reason, locationId = "main") =>
	stall.send("stock.adjust", { locationId, itemId, qtyDelta, reason });

function addFair(stall, inDays, days = 1) {
	const startDate = addDays(stall.today(), inDays);
	const endDate = addDays(startDate, days - 1);
	stall.send("event.save", { id: "fair", name: "Fair", locationId: "main", startDate, endDate });
}

/** A bao costs 3 and a tea 1, and each sells at 10. */
function baoStall() {
	const stall = createStall();
	stall.addItem("pork", { unitCost: 2, stock: 100 });
	stall.addItem("box", { unitCost: 1, stock: 1000 });
	stall.addProduct("bao", 10, { recipe: recipeOf({ pork: 1, box: 1 }) });
	stall.addProduct("tea", 10, { recipe: recipeOf({ box: 1 }) });
	return stall;
}

test("with too little data, every kind says so", () => {
	const nothing = {
		runningOut: null,
		fallenMargin: null,
		thinMargin: null,
		waste: null,
		slow: null,
	};
	assert.deepEqual(adviceOf(createStall()), nothing);
	const stall = baoStall();
	sell(stall, { bao: 9 });
	adjust(stall, "pork", -50, "waste");
	assert.deepEqual(adviceOf(stall), nothing);
});

test("a margin that fell after a purchase names the item that did most of it", () => {
	const stall = baoStall();
	buy(stall, "box", 1000, 1200);
	assert.deepEqual(adviceOf(stall).fallenMargin, []);
	const id = buy(stall, "pork", 100, 400);
	const found = adviceOf(stall).fallenMargin;
	assert.deepEqual(columns(found, "productId", "marginBefore", "margin", "costBefore", "cost"), [
		["bao", "70", "59", "3", "4.1"],
	]);
	const { item, was, day } = found[0].rise;
	assert.deepEqual([item.id, was, item.unitCost, day], ["pork", "2", "3", "2027-01-09"]);
	stall.send("purchase.undo", { id });
	assert.deepEqual(adviceOf(stall).fallenMargin, []);
});

test("a rise reaches a margin through a prepared item, but a typed or a first cost is no rise", () => {
	const stall = baoStall();
	stall.addItem("flour");
	stall.addItem("bun", { kind: "prepared" });
	stall.setRecipe("bun", { flour: 10 }, 5);
	stall.addProduct("roll", 10, { recipe: recipeOf({ bun: 1 }) });
	buy(stall, "flour", 10, 10);
	stall.addItem("pork", { unitCost: 6 });
	assert.deepEqual(adviceOf(stall).fallenMargin, []);
	buy(stall, "flour", 10, 30);
	assert.deepEqual(columns(adviceOf(stall).fallenMargin, "id", "marginBefore", "margin"), [
		["roll", "80", "60"],
	]);
});

test("a best seller with a thin margin is named until its price is mended", () => {
	const stall = baoStall();
	sell(stall, { bao: 30, tea: 30 });
	assert.deepEqual(adviceOf(stall).thinMargin, []);
	stall.addItem("pork", { unitCost: 6 });
	assert.deepEqual(
		columns(adviceOf(stall).thinMargin, "productId", "rank", "qty", "margin", "usual"),
		[["bao", 0, "30", "30", "60"]],
	);
	stall.addProduct("bao", 20);
	assert.deepEqual(adviceOf(stall).thinMargin, []);
});

test("a slow product shows after four selling days, unless it is sold out", () => {
	const stall = baoStall();
	stall.addProduct("pudding", 10);
	sell(stall, { bao: 10, tea: 12, pudding: 2 });
	for (let days = 1; days < 4; days++) {
		assert.equal(adviceOf(stall).slow, null);
		stall.wait(DAY);
		sell(stall, { bao: 10, tea: 12 });
	}
	assert.deepEqual(columns(adviceOf(stall).slow, "productId", "qty", "sellingDays", "average"), [
		["pudding", "2", 4, "30"],
	]);
	stall.send("product.soldOut", { productId: "pudding", locationId: "main", soldOut: true });
	assert.deepEqual(adviceOf(stall).slow, []);
});

test("a new product is judged only by the days since it was added", () => {
	const stall = baoStall();
	const sellFor = (days, quantities) => {
		for (let day = 0; day < days; day++) {
			sell(stall, { bao: 10, tea: 10, ...quantities });
			stall.wait(DAY);
		}
	};
	sellFor(20);
	stall.addProduct("pudding", 10);
	stall.addProduct("jelly", 10);
	assert.deepEqual(adviceOf(stall).slow, []);
	sellFor(4, { pudding: 5 });
	assert.deepEqual(columns(adviceOf(stall).slow, "productId", "sellingDays"), [["jelly", 4]]);
});

test("waste is repeated on its third day, and a trifle is let be", () => {
	const stall = baoStall();
	for (const wasted of [0, 4, 4, 4]) {
		assert.deepEqual(adviceOf(stall).waste ?? [], []);
		stall.wait(DAY);
		sell(stall, { bao: 12, tea: 30 });
		if (wasted) adjust(stall, "pork", -wasted, "waste");
		adjust(stall, "box", -1, "waste");
	}
	assert.deepEqual(columns(adviceOf(stall).waste, "id", "qty", "days", "share", "value"), [
		["pork", "12", 3, "20", "24"],
	]);
	stall.wait(31 * DAY);
	assert.equal(adviceOf(stall).waste, null);
});

test("stock runs out by what the event needs and what the usual days before it take", () => {
	const stall = baoStall();
	addFair(stall, 3);
	assert.equal(adviceOf(stall).runningOut, null);
	sell(stall, { bao: 40 });
	stall.wait(DAY);
	assert.deepEqual(adviceOf(stall).runningOut, []);
	const shortOf = () =>
		columns(adviceOf(stall).runningOut[0].items, "stock", "need", "before", "short");
	addFair(stall, 2, 2);
	assert.deepEqual(shortOf(), [["60", "80", "0", "20"]]);
	// Now a usual Saturday comes first.
	addFair(stall, 7);
	assert.deepEqual(shortOf(), [["60", "40", "40", "20"]]);
	addFair(stall, 15);
	assert.equal(adviceOf(stall).runningOut, null);
});

test("a saved plan stands in for the estimate", () => {
	const stall = baoStall();
	addFair(stall, 3);
	const products = [{ productId: "bao", qty: 130 }];
	stall.send("event.savePlan", {
		id: "fair",
		bufferPercent: 0,
		overrides: [],
		products,
		items: [],
	});
	assert.deepEqual(columns(adviceOf(stall).runningOut[0].items, "need", "short"), [["130", "30"]]);
});

test("a saved plan doesn't hide what the event's new dates need", () => {
	const stall = baoStall();
	addFair(stall, 3);
	const products = [{ productId: "bao", qty: 40 }];
	stall.send("event.savePlan", {
		id: "fair",
		bufferPercent: 0,
		overrides: products,
		products,
		items: [],
	});
	const shortOf = () =>
		adviceOf(stall).runningOut.flatMap(({ items }) => columns(items, "need", "short"));
	assert.deepEqual(shortOf(), []);
	addFair(stall, 3, 3);
	assert.deepEqual(shortOf(), [["120", "20"]]);
	sell(stall, { bao: 30 });
	stall.wait(DAY);
	assert.deepEqual(shortOf(), [["90", "20"]]);
});

test("prepared stock that the weekend before will use up is short, and so is what makes it", () => {
	const stall = createStall();
	stall.addItem("flour", { stock: 500 });
	stall.addItem("bun", { kind: "prepared", stock: 180 });
	stall.setRecipe("bun", { flour: 1000 }, 50);
	stall.addProduct("bao", 10, { recipe: recipeOf({ bun: 1 }) });
	sell(stall, { bao: 80 });
	const shortOf = () =>
		adviceOf(stall).runningOut.flatMap(({ items }) =>
			items.map(({ item, short }) => `${short} ${item.id}`),
		);
	stall.wait(DAY);
	addFair(stall, 3);
	assert.deepEqual(shortOf(), []);
	addFair(stall, 8);
	assert.deepEqual(shortOf(), ["1500 flour", "60 bun"]);
	// On that Saturday itself, the rest of the day's trade is still to come.
	stall.wait(6 * DAY);
	sell(stall, { bao: 30 });
	assert.deepEqual(shortOf(), ["1500 flour", "60 bun"]);
});

test("a stall gives only what it can spare, and gives it once", () => {
	const stall = baoStall();
	const moves = () =>
		coveringTransfers(stall.records(), needsOf(stall)).map(
			({ item, from, to, qty }) => `${qty} ${item.id} ${from.location.id}>${to.location.id}`,
		);
	stall.addItem("pork", { lowStockLevel: 20 });
	assert.deepEqual(moves(), []);
	stall.addLocation("park");
	stall.addLocation("pier");
	adjust(stall, "pork", 5, "received", "park");
	assert.deepEqual(moves(), ["35 pork main>park", "25 pork main>pier"]);
	sell(stall, { bao: 30 });
	stall.wait(DAY);
	addFair(stall, 1, 2);
	assert.deepEqual(moves(), ["10 pork main>park"]);
});
