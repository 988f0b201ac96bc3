/** Adjustments, transfers and counts. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR, MINUTE } from "../../base/days.js";
import { countResult } from "../../reports/countResult.js";
import { movementsOf } from "../stock.js";
import { countedTotal, likelyCountKind } from "../countDraft.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

/** A stall with cups at 0.50, of which each tea takes one. */
function teaStall(stock) {
	const stall = createStall();
	stall.addItem("cup", { stock, unitCost: "0.5" });
	stall.addProduct("tea", 3, { recipe: recipeOf({ cup: 1 }) });
	stall.wait(HOUR);
	return {
		...stall,
		sellTea: (qty, createdAt) =>
			stall.sell([{ productId: "tea", unitPrice: 3, qty }], {}, { createdAt }),
		adjust: (qtyDelta, reason) =>
			stall.send("stock.adjust", { locationId: "main", itemId: "cup", qtyDelta, reason }),
		count: (counted, at = stall.wait(MINUTE)) =>
			stall.send("stock.count", {
				locationId: "main",
				kind: "closing",
				lines: [{ itemId: "cup", counted, at }],
			}),
		lineOf: (countId) => countResult(stall.get("stockCount", countId), "USD").lines[0],
	};
}

test("waste, staff meals and giveaways count in COGS; corrections and counts don't", () => {
	const stall = teaStall(100);
	stall.adjust(-2, "waste");
	stall.adjust(-3, "staffMeal");
	stall.adjust(-5, "giveaway");
	stall.adjust(-10, "correction");
	stall.adjust(20, "received");
	assert.equal(stall.stock("cup"), "100");
	assert.equal(stall.lineOf(stall.count(60)).value, "-20");
	assert.equal(stall.summary().cogs, "5");
});

test("an adjustment needs a quantity, and a reason that goes its way", () => {
	const stall = teaStall(10);
	assert.throws(() => stall.adjust(0, "correction"), { details: { field: "qtyDelta" } });
	assert.throws(() => stall.adjust(1, "waste"), { details: { field: "reason" } });
	assert.throws(() => stall.adjust(-1, "received"), { details: { field: "reason" } });
	assert.equal(stall.stock("cup"), "10");
});

test("undoing waste gives back the stock and that day's profit, once, at that day's cost", () => {
	const stall = teaStall(100);
	const day = stall.today();
	const id = stall.adjust(-50, "waste");
	stall.wait(DAY);
	stall.addItem("cup", { unitCost: "9" });
	stall.send("stock.undoAdjust", { id });
	stall.send("stock.undoAdjust", { id });
	assert.deepEqual([stall.stock("cup"), stall.summary(day).cogs], ["100", "0"]);
	assert.throws(() => stall.send("stock.undoAdjust", { id: stall.sellTea(1).id }), {
		code: "invalid",
	});
});

test("undoing waste takes back what it was valued at, though the recipe has changed", () => {
	const stall = createStall();
	stall.addItem("flour", { unitCost: 2 });
	stall.addItem("bun", { kind: "prepared" });
	stall.setRecipe("bun", { flour: 1 });
	const id = stall.send("stock.adjust", {
		locationId: "main",
		itemId: "bun",
		qtyDelta: -3,
		reason: "waste",
	});
	assert.equal(stall.summary().waste, "6");
	stall.setRecipe("bun", { flour: 5 });
	stall.send("stock.undoAdjust", { id });
	assert.equal(stall.summary().waste, "0");
});

test("a quantity whose comma could mark thousands is asked about, not guessed", () => {
	const stall = teaStall(0);
	assert.throws(() => stall.adjust("25,000", "received"), /25000 or 25,/);
	stall.adjust("2,5", "received");
	assert.equal(stall.stock("cup"), "2.5");
});

test("an archived recipe keeps its ingredients' units, and brings them back with it", () => {
	const stall = createStall();
	stall.addItem("flour");
	stall.addItem("bun", { kind: "prepared" });
	stall.setRecipe("bun", { flour: 1 });
	for (const itemId of ["bun", "flour"]) stall.send("item.archive", { itemId, archived: true });
	assert.throws(() => stall.addItem("flour", { unit: "g" }), /its unit stays/);
	stall.send("item.archive", { itemId: "bun", archived: false });
	assert.equal(stall.get("item", "flour").archived, false);
});

test("undoing an adjustment leaves a later count standing", () => {
	const stall = teaStall(10);
	const id = stall.adjust(-4, "waste");
	const countId = stall.count(10);
	stall.send("stock.undoAdjust", { id });
	assert.deepEqual([stall.stock("cup"), stall.lineOf(countId).variance], ["10", "0"]);
});

test("a transfer logs two movements, and must move something somewhere else", () => {
	const stall = teaStall(20);
	stall.addLocation("pier");
	const transfer = (toLocationId, qty) =>
		stall.send("stock.transfer", { itemId: "cup", fromLocationId: "main", toLocationId, qty });
	assert.throws(() => transfer("main", 5), { details: { field: "toLocationId" } });
	assert.throws(() => transfer("pier", 0), { details: { field: "qty" } });
	assert.throws(() => transfer("pier", -5), { details: { field: "qty" } });
	transfer("pier", 5);
	assert.deepEqual([stall.stock("cup"), stall.stock("cup", "pier")], ["15", "5"]);
	const log = stall.records().all("stockEntry").flatMap(movementsOf);
	assert.deepEqual(
		log.map(({ type, locationId, qtyDelta }) => `${type} ${locationId} ${qtyDelta}`),
		["adjust main 20", "transferOut main -5", "transferIn pier 5"],
	);
});

test("100 cups, count 70, then 30 earlier sales sync: 70, variance 0", () => {
	const stall = teaStall(100);
	const soldAt = stall.now();
	const countId = stall.count(70);
	assert.equal(stall.lineOf(countId).variance, "-30");
	for (let sale = 0; sale < 30; sale++) stall.sellTea(1, soldAt + sale);
	const { expected, variance } = stall.lineOf(countId);
	assert.deepEqual([stall.stock("cup"), expected, variance], ["70", "70", "0"]);
});

test("a line fixes the level as of when it was entered, and keeps what was expected then", () => {
	const stall = teaStall(100);
	const at = stall.wait(MINUTE);
	stall.sellTea(5);
	const { expected, variance } = stall.lineOf(stall.count(98, at));
	assert.deepEqual([stall.stock("cup"), expected, variance], ["93", "100", "-2"]);
});

test("stock 10, sell 2 unmade, count 10, void: 10", () => {
	const stall = teaStall(10);
	const order = stall.sellTea(2);
	stall.count(10);
	stall.send("order.void", { orderId: order.id, reason: "Rung up twice", made: false });
	assert.equal(stall.stock("cup"), "10");
});

test("a blank is not zero", () => {
	const stall = teaStall(10);
	stall.addItem("lid", { stock: 7 });
	assert.throws(() => stall.count(""), { details: { field: "lines.0.counted" } });
	stall.count(0);
	assert.deepEqual([stall.stock("cup"), stall.stock("lid")], ["0", "7"]);
});

test("packs and loose stock add up to a line, which stays blank while they all are", () => {
	const cup = { unit: "pc", packs: [{ name: "sleeve", qty: "50" }] };
	assert.equal(countedTotal(cup, { packCounts: ["3"], loose: "12" }), "162");
	assert.equal(countedTotal(cup, { packCounts: ["0"], loose: null }), "0");
	assert.equal(countedTotal(cup, { packCounts: [null], loose: null }), null);
});

test("a count is taken to close the day once stock has been sold", () => {
	const stall = teaStall(10);
	assert.equal(likelyCountKind(stall.records(), "main", stall.today()), "opening");
	stall.sellTea(1);
	assert.equal(likelyCountKind(stall.records(), "main", stall.today()), "closing");
});
