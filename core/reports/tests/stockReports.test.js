/** Low stock and its shopping list, stock value, a count's result and the period report. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { createFormat } from "../../../utils/format.js";
import { DAY } from "../../base/days.js";
import { lineAsOfNow } from "../../stock/countDraft.js";
import { countResult } from "../countResult.js";
import { recipeCostHistory } from "../recipeCostHistory.js";
import { stockPeriod } from "../stockPeriod.js";
import { stockValue } from "../stockValue.js";
import { restockOf, shoppingList, shoppingText } from "../../stock/shopping.js";
import { lowStock } from "../../stock/stock.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

const adjust = (stall, itemId, qtyDelta, reason) =>
	stall.send("stock.adjust", { locationId: "main", itemId, qtyDelta, reason });

test("what is at or under its level, or below zero, becomes a shopping list", () => {
	const stall = createStall();
	const packs = [{ name: "sack", qty: 25000 }];
	stall.addItem("flour", { unit: "g", unitCost: "0.046", stock: 900, lowStockLevel: 5000, packs });
	stall.addItem("lime", { unitCost: "0.25", stock: 8, lowStockLevel: 8 });
	stall.addItem("lid", { stock: 9, lowStockLevel: 8 });
	stall.addItem("straw");
	stall.addItem("cup", { unitCost: "0.1" });
	adjust(stall, "cup", "-2.5", "correction");
	stall.addItem("roll", { kind: "finished", lowStockLevel: 10 });
	stall.setRecipe("roll", { flour: 40 });
	const records = stall.records();
	const list = shoppingList(records, lowStock(records, "main").map(restockOf));
	const format = createFormat(records.business, "en-US");
	assert.deepEqual(shoppingText(list, { title: "Saturday", format }).split("\n"), [
		"Saturday",
		"",
		"To buy",
		"• flour: 1 × sack (25,000 g)",
		"• lime: 8 pc",
		"• cup: 3 pc",
		"Estimated cost: $1,152.30",
		"",
		"To make",
		"• roll: 20 pc",
	]);
});

test("a shortfall is bought in the pack that leaves least over", () => {
	const stall = createStall();
	const packs = [
		{ name: "sleeve", qty: 50 },
		{ name: "case", qty: 500 },
	];
	stall.addItem("cup", { unitCost: "0.14", packs });
	const toBuy = (qty) =>
		shoppingList(stall.records(), [{ itemId: "cup", qty }]).lines.map(
			({ packCount, pack, cost }) => `${packCount} ${pack.name} ${cost}`,
		);
	assert.deepEqual(toBuy("101"), ["3 sleeve 21"]);
	assert.deepEqual(toBuy("460"), ["1 case 70"]);
	assert.deepEqual(toBuy("0"), []);
});

test("stock value takes recipes' costs, and leaves out what is below zero", () => {
	const stall = createStall();
	stall.addItem("flour", { unit: "g", unitCost: "0.046", stock: 1001 });
	stall.addItem("roll", { kind: "finished", unitCost: 99, stock: 50 });
	stall.setRecipe("roll", { flour: 2000 }, 50);
	stall.addItem("bag", { kind: "packaging", unitCost: 1 });
	adjust(stall, "bag", -5, "correction");
	const { lines, kinds, total, belowZero } = stockValue(stall.records(), "main");
	assert.deepEqual(
		lines.map(({ item, value }) => `${item.id} ${value}`),
		["roll 92", "flour 46.05"],
	);
	assert.deepEqual(
		kinds.map(({ value }) => value),
		["46.05", "0", "0", "92"],
	);
	assert.deepEqual([total, belowZero], ["138.05", 1]);
});

test("a count's variances are valued, the largest first", () => {
	const line = (itemId, expected, counted, unitCost) => ({ itemId, expected, counted, unitCost });
	const counted = [
		line("lid", "5", "5", "1"),
		line("water", "9", "2", "0"),
		line("cup", "10", "13", "0.5"),
		line("flour", "1000", "875", "0.046"),
	];
	const { lines, ...totals } = countResult({ lines: counted }, "USD");
	assert.deepEqual(
		lines.map(({ itemId, variance, value }) => `${itemId} ${variance} ${value}`),
		["flour -125 -5.75", "cup 3 1.5", "water -7 0", "lid 0 0"],
	);
	assert.deepEqual(totals, { differing: 3, missing: "-5.75", extra: "1.5", net: "-4.25" });
});

test("a period runs from opening to closing, whatever moved before, after or elsewhere", () => {
	const stall = createStall();
	const locationId = "main";
	const itemId = "flour";
	stall.addLocation("pier");
	stall.addItem("flour", { unit: "g", unitCost: "0.05", stock: 5000 });
	stall.addItem("salt", { stock: 3 });
	stall.addItem("straw");
	stall.addItem("roll", { kind: "finished" });
	stall.setRecipe("roll", { flour: 2000 }, 50);
	stall.addProduct("pancake", 3, { recipe: recipeOf({ flour: 80 }) });

	stall.wait(DAY);
	const day = stall.today();
	stall.send("purchase.record", { locationId, lines: [{ itemId, qty: 25000, total: 1250 }] });
	stall.send("production.record", { locationId, itemId: "roll", batches: 1, qtyMade: 50 });
	stall.sell([{ productId: "pancake", unitPrice: 3, qty: 10 }]);
	adjust(stall, itemId, -300, "waste");
	stall.send("stock.transfer", { itemId, fromLocationId: "main", toLocationId: "pier", qty: 1000 });
	const lines = [{ itemId, counted: 25800, at: stall.now() }];
	stall.send("stock.count", { locationId, kind: "closing", lines });

	stall.wait(DAY);
	adjust(stall, itemId, -7000, "waste");
	adjust(stall, "straw", 40, "received");

	const totals = stall
		.records()
		.all("stockTotal")
		.filter((total) => total.locationId === locationId);
	const report = stockPeriod(stall.records(), totals, { locationId, from: day, to: day });
	const rows = stall.records().all("item").filter(report.hasLine).map(report.lineOf);
	const columns = ["opening", "in", "sold", "used", "wasted", "moved", "variance", "closing"];
	assert.deepEqual(
		rows.map((line) => [line.item.id, ...columns.map((key) => line[key])].join(" ")),
		[
			"flour 5000 25000 -800 -2000 -300 -1000 -100 25800",
			"salt 3 0 0 0 0 0 0 3",
			"roll 0 50 0 0 0 0 0 50",
		],
	);
	assert.deepEqual([report.wasted, report.variance], ["-15", "-5"]);
});

test("a can that has only a cost shows what sold, and no level below 0", () => {
	const stall = createStall();
	stall.addProduct("cola", 2);
	stall.send("product.cost", { productId: "cola", unitCost: "0.55" });
	stall.sell([{ productId: "cola", unitPrice: 2, qty: 3 }]);
	const period = { locationId: "main", from: stall.today(), to: stall.today() };
	const report = stockPeriod(stall.records(), stall.records().all("stockTotal"), period);
	const { opening, sold, closing } = report.lineOf(stall.records().all("item")[0]);
	assert.deepEqual({ opening, sold, closing }, { opening: null, sold: "-3", closing: null });
});

test("a can's first count expects nothing, and leaves no variance and no earlier level", () => {
	const stall = createStall();
	const locationId = "main";
	stall.addProduct("cola", 2);
	stall.send("product.cost", { productId: "cola", unitCost: "0.5" });
	const { itemId } = stall.get("product", "cola");
	const sell = (qty, sale) => stall.sell([{ productId: "cola", unitPrice: 2, qty }], sale);
	const count = (counted) =>
		stall.send("stock.count", {
			locationId,
			kind: "closing",
			lines: [{ itemId, counted, at: stall.now() }],
		});
	const netOf = (id) => countResult(stall.get("stockCount", id), "USD").net;
	function figuresOn(day) {
		const period = { locationId, from: day, to: day };
		const report = stockPeriod(stall.records(), stall.records().all("stockTotal"), period);
		const { opening, variance, closing } = report.lineOf(stall.get("item", itemId));
		return [opening, variance, closing];
	}

	const days = [stall.today()];
	const soldAt = stall.now();
	sell(3);
	const typed = { counted: "20", at: stall.wait(DAY) };
	days.push(stall.today());
	assert.deepEqual(lineAsOfNow(stall.records(), { itemId, locationId }, typed), {
		expected: null,
		counted: "20",
		moved: "0",
		variance: "",
	});
	const firstId = count(20);
	stall.wait(DAY);
	days.push(stall.today());
	stall.send("stock.correctCount", { id: firstId, itemId, counted: 22 });
	sell(1, { backdatedTo: soldAt });
	const secondId = count(21);

	assert.deepEqual([firstId, secondId].map(netOf), ["0", "-0.5"]);
	assert.deepEqual(days.map(figuresOn), [
		[null, "0", null],
		[null, "0", "22"],
		["22", "-1", "21"],
	]);
});

test("a made item's cost over time follows its materials, through every level", () => {
	const stall = createStall();
	stall.addItem("flour", { unit: "g", unitCost: "0.04" });
	stall.addItem("bag", { unitCost: "0.1" });
	stall.addItem("dough", { kind: "prepared", unit: "g" });
	stall.addItem("roll", { kind: "finished" });
	stall.setRecipe("dough", { flour: 1000 }, 2000);
	stall.setRecipe("roll", { dough: 80, bag: 1 });
	stall.addItem("flour", { unit: "g", unitCost: "0.05" });
	stall.addItem("lime", { unitCost: "9" });
	stall.addItem("bag", { unitCost: "0.2" });
	assert.deepEqual(
		recipeCostHistory(stall.records(), "roll").map(
			({ itemId, unitCost }) => `${itemId} ${unitCost}`,
		),
		["bag 2.2", "flour 2.1", "flour 1.7"],
	);
});
