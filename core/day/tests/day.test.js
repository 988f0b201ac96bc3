/** Opening and closing a day. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { CURRENCIES } from "../../base/currencies.js";
import { HOUR } from "../../base/days.js";
import { roundMoney } from "../../base/money.js";
import { withMarketCosts } from "../../events/marketCosts.js";
import { eventResult } from "../../reports/eventResult.js";
import { summarize } from "../../reports/summary.js";
import { cashUp } from "../../sales/cashUp.js";
import { denominationsOf, valueOfPieces } from "../../sales/denominations.js";
import { closingLines, feeToAsk, leftoverRows } from "../closing.js";
import { openingLines, openingRows, plannedForDay } from "../opening.js";
import { createStall } from "../../../dev/harness/stall.js";

const day = "2027-01-09";
const place = { locationId: "main", day };
const rolls = (qty) => [{ productId: "roll-sold", unitPrice: 5, qty }];
const wasted = (qty) => [{ itemId: "roll", qty, fate: "waste" }];

/** A roll costs 1 and comes in batches of 12. Harbour takes 20 and a tenth of sales. */
function bakery() {
	const stall = createStall();
	stall.addItem("flour", { unit: "g", unitCost: "0.01", stock: 10000 });
	stall.addItem("roll", { kind: "finished" });
	stall.setRecipe("roll", { flour: 1200 }, 12);
	stall.addItem("can", { kind: "finished", unitCost: 2, stock: 4 });
	stall.addItem("unstocked", { kind: "finished", unitCost: 2 });
	for (const itemId of ["roll", "can", "unstocked"])
		stall.addProduct(`${itemId}-sold`, 5, { itemId });
	stall.send("event.save", {
		id: "harbour",
		name: "Harbour",
		locationId: "main",
		startDate: day,
		endDate: day,
		fee: 20,
		commissionPercent: 10,
	});
	const products = [
		{ productId: "roll-sold", qty: 30 },
		{ productId: "can-sold", qty: 10 },
		{ productId: "unstocked-sold", qty: 10 },
	];
	stall.send("event.savePlan", {
		id: "harbour",
		bufferPercent: 0,
		overrides: products,
		products,
		items: [],
	});
	return stall;
}

function afterSelling(qty) {
	const stall = bakery();
	stall.send("day.open", { ...place, float: 50, lines: [{ itemId: "roll", qty: 36 }] });
	stall.sell(rolls(qty));
	stall.wait(HOUR);
	return stall;
}

function proposed(stall, entered = {}) {
	const records = stall.records();
	const planned = plannedForDay(
		records,
		stall.get("event", "harbour"),
		records.all("dayTotal"),
		day,
	);
	const lines = openingLines(openingRows(records, "main", planned), entered);
	return Object.fromEntries(lines.map(({ itemId, qty }) => [itemId, qty]));
}

const boxOf = (stall) =>
	cashUp(stall.get("tillTotal", `main:${day}`), stall.records().all("cashEntry")).box;
const feeOf = (stall) =>
	feeToAsk(stall.records(), stall.get("event", "harbour"), stall.records().all("dayTotal"));
const profitOf = (stall) =>
	summarize(withMarketCosts(stall.records(), stall.records().all("dayTotal"), day), "USD").profit;

test("Open proposes what stock lacks for the plan, in whole batches", () => {
	const stall = bakery();
	assert.deepEqual(proposed(stall), { roll: "36", can: "6" });
	assert.deepEqual(proposed(stall, { roll: { qty: "40" }, can: { qty: "" } }), { roll: "40" });
});

test("Open doesn't propose again what was recorded, even once some has sold", () => {
	const stall = bakery();
	stall.send("production.record", { locationId: "main", itemId: "roll", batches: 3, qtyMade: 36 });
	stall.sell(rolls(20));
	assert.deepEqual(proposed(stall), { can: "6" });
});

test("opening sets the float, produces what is made and receives what is bought", () => {
	const stall = bakery();
	const lines = [
		{ itemId: "roll", qty: 32 },
		{ itemId: "can", qty: 6 },
	];
	stall.send("day.open", { ...place, float: 50, lines });
	assert.deepEqual(
		["roll", "can", "flour"].map((id) => stall.stock(id)),
		["32", "10", "6800"],
	);
	assert.equal(stall.records().all("production")[0].waste, "0");
	assert.equal(boxOf(stall).expected, "50");
});

test("what doesn't keep is waste unless the owner says otherwise", () => {
	const rows = leftoverRows(afterSelling(30).records(), "main");
	assert.deepEqual(closingLines(rows, {}), wasted("6"));
	assert.deepEqual(closingLines(rows, { roll: { fate: "keep" }, can: { qty: "3" } }), [
		{ itemId: "can", qty: "3", fate: "keep" },
	]);
});

test("sales 150, 30 rolls sold, 6 wasted and a fee of 35 from the box leave 79, and a box that balances", () => {
	const stall = afterSelling(30);
	assert.equal(feeOf(stall), "35");
	assert.equal(profitOf(stall), "85");
	stall.send("day.close", {
		...place,
		lines: wasted(6),
		fee: 35,
		isFeeFromBox: true,
		counted: 165,
	});
	assert.equal(stall.stock("roll"), "0");
	assert.equal(profitOf(stall), "79");
	assert.equal(boxOf(stall).difference, "0");
	assert.equal(feeOf(stall), null);
});

test("a slow market's leftovers are a cost to cover: (20 + 29) ÷ (80% − 10%) is 70", () => {
	const stall = afterSelling(7);
	stall.send("day.close", { ...place, lines: wasted(29), fee: "23.5" });
	const records = stall.records();
	const { breakEven } = eventResult(
		records,
		stall.get("event", "harbour"),
		records.all("dayTotal"),
	);
	assert.deepEqual([breakEven.target, breakEven.gap], ["70", "35"]);
});

test("a leftover that differs from stock is a count, and only what is given away is a cost", () => {
	const stall = afterSelling(30);
	const lines = [
		{ itemId: "roll", qty: 4, fate: "giveaway" },
		{ itemId: "can", qty: 3, fate: "keep" },
	];
	stall.send("day.close", { ...place, lines });
	assert.deepEqual(
		[stall.stock("roll"), stall.stock("can"), stall.summary().waste],
		["0", "3", "4"],
	);
	assert.equal(boxOf(stall).counted, null);
});

test("Open lists a good that has no stock yet, but not one that only holds a cost", () => {
	const stall = bakery();
	stall.addProduct("jam", 6);
	stall.send("product.cost", { productId: "jam", unitCost: 2 });
	stall.sell([{ productId: "jam", unitPrice: 6, qty: 1 }]);
	const listed = (rows) => rows.map(({ item }) => item.id).sort();
	assert.deepEqual(listed(openingRows(stall.records(), "main")), ["can", "roll", "unstocked"]);
	assert.deepEqual(listed(leftoverRows(stall.records(), "main")), ["can"]);
});

test("rolls that sold without being recorded as made can be left over, and tomorrow starts from 0", () => {
	for (const [entered, waste] of [
		[{}, "0"],
		[{ roll: { qty: "4" } }, "4"],
	]) {
		const stall = bakery();
		stall.sell(rolls(20));
		stall.wait(HOUR);
		const lines = closingLines(leftoverRows(stall.records(), "main"), entered);
		stall.send("day.close", { ...place, lines });
		assert.deepEqual([stall.stock("roll"), stall.summary().waste], ["0", waste]);
	}
});

test("a bought good that doesn't keep is waste too", () => {
	const stall = bakery();
	stall.send("item.perishable", { itemId: "can", perishable: true });
	assert.deepEqual(closingLines(leftoverRows(stall.records(), "main"), {}), [
		{ itemId: "can", qty: "4", fate: "waste" },
	]);
});

test("a sale that syncs after the close leaves no negative stock, and the box then balances", () => {
	const stall = afterSelling(30);
	const soldAt = stall.now() - 1000;
	stall.send("day.close", { ...place, lines: wasted(4), counted: 210 });
	stall.sell(rolls(2), {}, { createdAt: soldAt });
	assert.equal(stall.stock("roll"), "0");
	assert.equal(stall.get("stockTotal", `main:${day}`).figures.roll.variance, undefined);
	assert.equal(boxOf(stall).difference, "0");
});

test("two phones that each open and close the day offline record it once, at the larger figures", () => {
	for (const [first, second] of [
		[6, 5],
		[5, 6],
	]) {
		const stall = afterSelling(30);
		stall.send("day.open", { ...place, float: 50, lines: [{ itemId: "roll", qty: 36 }] });
		assert.equal(stall.stock("roll"), "6");
		stall.send("day.close", { ...place, lines: wasted(first), fee: 35 });
		stall.send("day.close", { ...place, lines: wasted(second), fee: 35 });
		assert.equal(stall.stock("roll"), "0");
		assert.equal(profitOf(stall), "79");
	}
});

test("a phone that has seen the first opening adds to it", () => {
	const stall = afterSelling(30);
	const seen = stall
		.records()
		.all("dayStep")
		.map(({ id }) => id);
	stall.send("day.open", { ...place, seen, lines: [{ itemId: "roll", qty: 12 }] });
	assert.equal(stall.stock("roll"), "18");
});

test("a close that is finished after the day has turned stays on its own day", () => {
	const stall = afterSelling(30);
	stall.wait(20 * HOUR);
	assert.notEqual(stall.today(), day);
	stall.send("day.close", { ...place, lines: wasted(6), fee: 35, counted: 200 });
	assert.equal(stall.summary(day).profit, "79");
	assert.equal(boxOf(stall).difference, "0");
});

test("a close that is refused records nothing", () => {
	const stall = afterSelling(30);
	const lines = [...wasted(6), { itemId: "unknown", qty: 1, fate: "waste" }];
	assert.throws(() => stall.send("day.close", { ...place, lines, counted: 200 }), /can't be found/);
	assert.equal(stall.stock("roll"), "6");
});

test("notes and coins add up exactly, and every currency has payable ones", () => {
	assert.equal(valueOfPieces({ 20: "3", 0.1: "3", 5: "" }), "60.3");
	for (const currency of Object.keys(CURRENCIES)) {
		const values = denominationsOf(currency);
		assert.deepEqual([...new Set(values.map((value) => roundMoney(value, currency)))], values);
	}
});
