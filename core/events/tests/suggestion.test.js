/** The suggestion: what it goes by, its range, and when a plan offers it beside the estimate. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays, DAY } from "../../base/days.js";
import { choicesOf, forecastEvent, planEvent, planProducts, planToSave } from "../eventPlan.js";
import { hasRealTrade, salesStartFor } from "../outlook.js";
import { sellOutDays } from "../sellOuts.js";
import { addEvent, MARKET_NIGHTS, sellOn, TODAY } from "../../../dev/harness/markets.js";
import { createStall } from "../../../dev/harness/stall.js";

const day = (offset) => addDays(TODAY, offset);
const addDate = (stall, name, first, last = first) =>
	addEvent(stall, `${name}${first}`, [day(first), day(last)], { name });

/** `sales` are `[days from today, teas]`. */
function teaStall(sales) {
	const stall = createStall();
	stall.addProduct("tea", 3);
	for (const [offset, qty] of sales) sellOn(stall, day(offset), { qty });
	return stall;
}

function forecastOf(stall, { id }) {
	const records = stall.records();
	return forecastEvent(records, records.get("event", id), records.all("dayTotal"), stall.today());
}

const rowOf = (stall, event, productId = "tea") =>
	planProducts(forecastOf(stall, event)).find(({ product }) => product.id === productId);

function twoMarkets(parkDay) {
	const stall = teaStall([
		[-21, 60],
		[-14, 60],
		[parkDay, 20],
	]);
	addDate(stall, "Harbour", -21);
	addDate(stall, "harbour", -14);
	addDate(stall, "Park", parkDay);
	return stall;
}

test("60 sold twice at one market and 20 once at another give the first's next date 60", () => {
	for (const [parkDay, nextDay] of [
		[-7, 7],
		[-6, 7],
		[-6, 8],
	]) {
		const stall = twoMarkets(parkDay);
		const next = addDate(stall, "Harbour", nextDay);
		assert.equal(rowOf(stall, next).qty, "60");
		assert.deepEqual(forecastOf(stall, next).reason, { cause: "market", percent: 29 });
		assert.equal(rowOf(stall, addDate(stall, "Park", 14)).qty, "20");
	}
});

test("the owner's pick holds for the market's later dates, and a saved plan keeps its quantities", () => {
	const stall = twoMarkets(-7);
	const next = addDate(stall, "Harbour", 7);
	const choices = choicesOf(undefined);
	const plan = planEvent(stall.records(), next, forecastOf(stall, next), choices);
	stall.send("event.savePlan", planToSave(next, plan, choices));
	stall.send("event.planBy", { id: next.id, planBy: "estimate" });
	assert.equal(rowOf(stall, addDate(stall, "Harbour", 14)).qty, "47");
	assert.equal(rowOf(stall, addDate(stall, "Park", 21)).qty, "20");
	const saved = choicesOf(stall.get("eventPlan", next.id));
	assert.equal(planProducts(forecastOf(stall, next), saved)[0].qty, "60");
});

test("a monthly market's dates count from before the 28 days", () => {
	const stall = teaStall([
		[-63, 90],
		[-35, 90],
		[-14, 20],
		[-7, 20],
	]);
	addDate(stall, "Fair", -63);
	addDate(stall, "Fair", -35);
	const next = addDate(stall, "Fair", 7);
	assert.equal(salesStartFor(stall.records(), [next], TODAY), day(-63));
	assert.deepEqual([rowOf(stall, next).qty, rowOf(stall, next).estimate], ["90", "20"]);
});

test("where the two agree, the plan is the estimate, and nothing is asked", () => {
	const stall = teaStall([]);
	for (const night of MARKET_NIGHTS) sellOn(stall, night, { qty: 100 });
	const event = addEvent(stall, "fair");
	const { reason, planBy } = forecastOf(stall, event);
	assert.deepEqual([reason, planBy, rowOf(stall, event).qty], [null, "estimate", "200"]);
});

const FRIDAYS_AND_SATURDAYS = [
	[-15, 40],
	[-14, 200],
	[-8, 40],
	[-7, 200],
];

test("a new market goes by the weekday", () => {
	const stall = teaStall(FRIDAYS_AND_SATURDAYS);
	const event = addDate(stall, "Fair", 7);
	assert.equal(rowOf(stall, event).qty, "200");
	assert.deepEqual(forecastOf(stall, event).reason, { cause: "weekday", percent: 67 });
});

test("on the Saturday of a Friday and Saturday, 200 of 240 are still to go", () => {
	const stall = teaStall([[-21, 200], ...FRIDAYS_AND_SATURDAYS, [-1, 40]]);
	const event = addDate(stall, "Fair", -1, 0);
	const { qty, today, left } = rowOf(stall, event);
	assert.deepEqual([qty, today, left], ["240", "200", "200"]);
	sellOn(stall, TODAY, { qty: 30 });
	assert.equal(rowOf(stall, event).left, "170");
});

test("the latest days count for most", () => {
	const stall = teaStall([
		[-28, 20],
		[-21, 40],
		[-14, 80],
		[-7, 100],
	]);
	const event = addDate(stall, "Fair", 7);
	assert.deepEqual([rowOf(stall, event).estimate, rowOf(stall, event).qty], ["60", "72"]);
	assert.equal(forecastOf(stall, event).reason.cause, "trend");
});

test("a day with only a trial sale is passed over", () => {
	const stall = teaStall([
		[-14, 1],
		[-7, 60],
	]);
	const event = addDate(stall, "Fair", 7);
	assert.deepEqual([rowOf(stall, event).estimate, rowOf(stall, event).qty], ["30.5", "60"]);
	assert.equal(forecastOf(stall, event).reason.cause, "trialDays");
});

test("three sales on a stall's first day are nothing to plan by, that day or the next", () => {
	const stall = teaStall([[0, 3]]);
	const event = addDate(stall, "Fair", 7);
	const { estimate, suggestion } = forecastOf(stall, event);
	assert.deepEqual([estimate.basis, suggestion, rowOf(stall, event).qty], [null, null, "0"]);
	stall.wait(DAY);
	assert.equal(hasRealTrade(forecastOf(stall, event).estimate.basis.totals), false);
});

test("a new product is judged from when it first sold, at the size of each market", () => {
	const stall = teaStall([
		[-28, 200],
		[-21, 100],
		[-14, 100],
		[-7, 100],
	]);
	addDate(stall, "Fair", -28);
	stall.addProduct("bun", 2);
	sellOn(stall, day(-7), { productId: "bun", qty: 40 });
	const { estimate, qty, suggestion } = rowOf(stall, addDate(stall, "Street", 7), "bun");
	assert.deepEqual([estimate, qty, suggestion.isNew], ["10", "40", true]);
	assert.equal(rowOf(stall, addDate(stall, "Fair", 14), "bun").qty, "80");
});

test("the likely range is wider where sales swing more", () => {
	function rangeOf(...quantities) {
		const stall = teaStall(quantities.map((qty, week) => [-7 * (week + 1), qty]));
		const { low, high } = rowOf(stall, addDate(stall, "Fair", 7)).suggestion;
		return [low, high];
	}
	assert.deepEqual(rangeOf(60, 60, 60, 60), [51, 69]);
	assert.deepEqual(rangeOf(40, 80, 80, 40), [27, 91]);
});

/** Rolls sell at 3, about 60 a Saturday. */
function rollStall(unitCost) {
	const stall = createStall();
	stall.addItem("dough", { unitCost });
	stall.addItem("baked", { kind: "finished" });
	stall.setRecipe("baked", { dough: 1 });
	stall.addProduct("roll", 3, { itemId: "baked" });
	[40, 80, 80, 40].forEach((qty, week) =>
		sellOn(stall, day(-7 * (week + 1)), { productId: "roll", qty }),
	);
	return stall;
}

test("what doesn't keep is made over or under, by its cost against its margin", () => {
	const toMake = (stall) => rowOf(stall, addDate(stall, "Fair", 7), "roll").suggestion.qty;
	const cheap = rollStall("0.6");
	assert.deepEqual([cheap, rollStall("1.5"), rollStall("2.4")].map(toMake), [
		"79.4",
		"58.9",
		"38.3",
	]);
	assert.equal(forecastOf(cheap, { id: "Fair7" }).reason.cause, "perishables");
	cheap.send("item.perishable", { itemId: "baked", perishable: false });
	assert.equal(toMake(cheap), "58.9");
});

test("a product sold out on the days that it was marked so, or its stock sold to the last", () => {
	const stall = createStall();
	stall.addItem("baked", { kind: "finished" });
	stall.addProduct("roll", 3, { itemId: "baked" });
	const mark = (soldOut) =>
		stall.send("product.soldOut", { productId: "roll", locationId: "main", soldOut });
	function trade(qtyDelta, qty, ...marks) {
		stall.send("stock.adjust", {
			locationId: "main",
			itemId: "baked",
			qtyDelta,
			reason: "received",
		});
		stall.sell([{ productId: "roll", unitPrice: 3, qty }]);
		marks.forEach(mark);
		stall.wait(DAY);
	}
	trade(50, 50);
	trade(50, 40, true);
	trade(50, 40, false);
	trade(50, 40, true, false);
	const { days } = forecastOf(stall, addDate(stall, "Fair", 7)).suggestion;
	assert.deepEqual(sellOutDays(stall.records(), stall.get("product", "roll"), days), [
		day(0),
		day(1),
	]);
});
