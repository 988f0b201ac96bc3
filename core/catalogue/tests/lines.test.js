/** Weighed, asked-price and noted lines: their prices, stock and place in an event's plan. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays, DAY } from "../../base/days.js";
import { forecastEvent, planEvent } from "../../events/eventPlan.js";
import { addLine, newCart, priceCart, replaceLine } from "../../sales/cart.js";
import { withNote, withNoteOnOne, withRecentNote } from "../../sales/lineNotes.js";
import { leftToSell } from "../../stock/leftToSell.js";
import { choiceOf, choiceText } from "../choices.js";
import { productCost } from "../costing.js";
import { OFF_MENU, saleLine } from "../products.js";
import { openProductEditor } from "../../../dev/harness/productEditor.js";
import { recountDays } from "../../../dev/harness/recount.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

function sweetStall() {
	const stall = createStall();
	stall.addItem("sugar", { unit: "g", unitCost: "0.05", stock: 10000 });
	stall.addItem("box", { unitCost: 1, stock: 10 });
	const options = [{ id: "boxed", name: "Gift box", price: 5, itemId: "box", qty: 1 }];
	stall.addProduct("fudge", 180, {
		weightUnit: "kg",
		recipe: recipeOf({ sugar: 1600 }, 2),
		modifierGroups: [{ id: "wrap", name: "Wrap", min: 0, max: 1, options }],
	});
	stall.addProduct("cake", 0, { asksPrice: true, recipe: recipeOf({ sugar: 500 }) });
	const lineOf = (id, choice) =>
		saleLine(stall.get("product", id) ?? OFF_MENU, choice, "main", stall.records().business);
	return { stall, lineOf };
}

test("0.250 kg at 180.00 is 45.00, and takes that share of its recipe", () => {
	const { stall, lineOf } = sweetStall();
	const { total, estCost, lines } = stall.sell([lineOf("fudge", { weight: "0.25" })]);
	assert.deepEqual(
		[total, estCost, lines[0].qty, choiceText(lines[0])],
		["45", "10", 1, "0.25 kg"],
	);
	assert.equal(stall.stock("sugar"), "9800");
});

test("a weighed line's options go by the piece, and a refund brings back one piece's stock", () => {
	const { stall, lineOf } = sweetStall();
	const order = stall.sell([lineOf("fudge", { weight: "0.25", optionIds: ["boxed"], qty: 2 })]);
	assert.deepEqual([order.total, stall.stock("sugar"), stall.stock("box")], ["100", "9600", "8"]);
	stall.send("order.refund", {
		orderId: order.id,
		lines: [{ index: 0, qty: 1 }],
		method: "cash",
		reason: "Wrong",
		made: false,
	});
	assert.deepEqual(
		[stall.summary().sales, stall.stock("sugar"), stall.stock("box")],
		["50", "9800", "9"],
	);
});

test("a day's totals keep weights in grams, less refunds, as a recount does", () => {
	const { stall, lineOf } = sweetStall();
	stall.addProduct("fudge", 8, { weightUnit: "lb" });
	const { id: orderId } = stall.sell([lineOf("fudge", { weight: "0.5", qty: 3 })]);
	stall.send("order.refund", {
		orderId,
		lines: [{ index: 0, qty: 1 }],
		method: "cash",
		reason: "Wrong",
		made: false,
	});
	const [{ id, figures }] = stall.records().all("dayTotal");
	assert.equal(figures.products.fudge.grams, "453.59237");
	assert.deepEqual(figures.products, recountDays(stall.records().all("order"))[id].products);
});

test("finished stock in grams is sold, costed and shown in kilograms", () => {
	const { stall, lineOf } = sweetStall();
	stall.addItem("slab", { kind: "finished", unit: "g", unitCost: "0.06", stock: 2000 });
	stall.addProduct("toffee", 180, { weightUnit: "kg", itemId: "slab" });
	assert.equal(stall.sell([lineOf("toffee", { weight: "0.25" })]).estCost, "15");
	assert.equal(productCost(stall.records(), { productId: "toffee" }), "60");
	assert.equal(leftToSell(stall.records(), stall.get("product", "toffee"), "main"), "1.75");
});

test("finished stock counts down to 0 and still sells, and untracked stock shows no count", () => {
	const stall = createStall();
	const left = (id) => leftToSell(stall.records(), stall.get("product", id), "main");
	for (const [id, stock] of [
		["doughnut", 40],
		["can", 0],
	]) {
		stall.addItem(`${id}s`, { kind: "finished", stock });
		stall.addProduct(id, 2, { itemId: `${id}s` });
		stall.sell([{ productId: id, unitPrice: 2, qty: 33 }]);
	}
	assert.deepEqual([left("doughnut"), left("can")], ["7", null]);
	stall.sell([{ productId: "doughnut", unitPrice: 2, qty: 8 }]);
	assert.deepEqual([left("doughnut"), stall.stock("doughnuts")], ["0", "-1"]);
});

test("an asked price and an amount off the menu are each one line at that price", () => {
	const { stall, lineOf } = sweetStall();
	const { total, lines } = stall.sell([
		lineOf("cake", { price: "350000" }),
		lineOf("none", { price: "2.505" }),
	]);
	assert.deepEqual([total, choiceOf(lines[0]).price], ["350002.51", "350000"]);
	assert.deepEqual([lines[1].offMenu, lines[1].costed], [true, false]);
	assert.equal(lineOf("fudge", { price: "1", weight: "1" }).unitPrice, "180");
});

test("only a product whose price is asked may be saved without one", () => {
	const stall = createStall();
	const save = openProductEditor(stall, { id: "cake", name: "Cake" });
	assert.throws(() => save(() => {}), { details: { field: "basePrice" } });
	save((typed) => (typed.asksPrice = true));
	assert.equal(stall.get("product", "cake").basePrice, "0");
});

test("a plan asks for one cake whatever it cost, and for fudge at its usual weight", () => {
	const { stall, lineOf } = sweetStall();
	stall.sell([lineOf("cake", { price: "350000" })]);
	stall.sell([lineOf("fudge", { weight: "0.25", qty: 3 }), lineOf("fudge", { weight: "0.45" })]);
	stall.wait(DAY);
	const day = addDays(stall.today(), 6);
	stall.send("event.save", {
		id: "fair",
		name: "Fair",
		locationId: "main",
		startDate: day,
		endDate: day,
	});
	const records = stall.records();
	const event = records.get("event", "fair");
	const plan = planEvent(
		records,
		event,
		forecastEvent(records, event, records.all("dayTotal"), stall.today()),
	);
	assert.deepEqual(
		plan.products.map(({ product, qty, weight }) => [product.id, qty, weight]),
		[
			["fudge", "4", "0.3"],
			["cake", "1", null],
		],
	);
	assert.equal(plan.materials[0].need, String(1.2 * 800 + 500));
});

test("a note on one of two burgers splits it off, and the total stays", () => {
	const burgers = { productId: "burger", name: "Burger", options: [], qty: 2, unitPrice: "9.5" };
	for (const [off, total] of [
		["1", "18"],
		["12", "7"],
	]) {
		const line = { ...burgers, discount: { type: "amount", value: off } };
		const cart = replaceLine(
			addLine(newCart("c"), line, "USD"),
			line,
			withNoteOnOne(line, " No onion "),
			"USD",
		);
		assert.deepEqual(
			cart.lines.map(({ qty, note }) => [qty, note]),
			[
				[1, undefined],
				[1, "No onion"],
			],
		);
		assert.equal(priceCart(cart, "USD").total, total);
	}
	const split = addLine(newCart("c"), withNoteOnOne(burgers, "No onion"), "USD");
	assert.deepEqual(replaceLine(split, split.lines[1], withNote(split.lines[1], ""), "USD").lines, [
		burgers,
	]);
});

test("recent notes come newest first, once each", () => {
	assert.deepEqual(withRecentNote(["Hot", "no onion"], "No onion"), ["No onion", "Hot"]);
});
