/** Shares of a whole, blank costs, lost batches, half-done counts and changes of unit. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, MINUTE } from "../../base/days.js";
import { productMargins } from "../../catalogue/margins.js";
import { costDraft } from "../../catalogue/recipeDraft.js";
import { asEdit } from "../../records/edits.js";
import { countResult } from "../../reports/countResult.js";
import { profitByProduct } from "../../reports/profit.js";
import { recommend } from "../../reports/recommendations.js";
import { stockPeriod, withShortfalls } from "../../reports/stockPeriod.js";
import { doubtfulZeroCosts } from "../costHistory.js";
import { leftOverIds, lineAsOfNow, partsToShow } from "../countDraft.js";
import {
	itemFormSchema,
	itemFormValues,
	itemPayload,
	quantitiesAfterUnitChange,
} from "../itemForm.js";
import { lowStock } from "../stock.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

const locationId = "main";

function openStall() {
	const stall = createStall();
	const all = (kind) => stall.records().all(kind);
	return {
		...stall,
		all,
		sellEach(productId, times) {
			for (let sold = 0; sold < times; sold++) stall.sell([{ productId, unitPrice: 4 }]);
		},
		buy: (itemId, qty, total) =>
			stall.send("purchase.record", { locationId, lines: [{ itemId, qty, total }] }),
		count(itemId, counted, at = stall.wait(1000)) {
			const count = { locationId, kind: "closing", lines: [{ itemId, counted, at }] };
			return stall.get("stockCount", stall.send("stock.count", count));
		},
		costOf: (itemId) => stall.get("item", itemId).unitCost,
		marginOf: (id) => productMargins(stall.records(), stall.get("product", id))[0].margin,
		report() {
			const totals = withShortfalls(all("stockTotal"), all("production"));
			return stockPeriod(stall.records(), totals, {
				locationId,
				from: "2027-01-09",
				to: stall.today(),
			});
		},
	};
}

test("a cake that yields 6, sold as six slices, leaves 0 and isn't below zero", () => {
	const stall = openStall();
	stall.addItem("cake", { stock: 1, unitCost: 12 });
	stall.addProduct("slice", 4, { recipe: recipeOf({ cake: 1 }, 6) });
	stall.sellEach("slice", 6);
	assert.deepEqual([stall.stock("cake"), lowStock(stall.records(), locationId)], ["0", []]);
	const { opening, sold, closing } = stall.report().lineOf(stall.get("item", "cake"));
	assert.deepEqual([opening, sold, closing], ["0", "-1", "0"]);
});

test("six lemons, low at 5, less three thirds are low, and an exact count isn't off", () => {
	const stall = openStall();
	stall.addItem("lemon", { stock: 6, lowStockLevel: 5, unitCost: 1 });
	stall.addProduct("tea", 4, { recipe: recipeOf({ lemon: 1 }, 3) });
	stall.sellEach("tea", 3);
	assert.equal(lowStock(stall.records(), locationId)[0].flag, "low");
	assert.equal(countResult(stall.count("lemon", 5), "USD").differing, 0);
	stall.sellEach("tea", 1);
	assert.equal(countResult(stall.count("lemon", "4.667"), "USD").differing, 0);
	assert.equal(countResult(stall.count("lemon", "4.666"), "USD").differing, 1);
});

test("with 25 kg of uncosted rice, 5 kg bought for 250 makes it 50 a kg, until that is undone", () => {
	const stall = openStall();
	stall.addItem("rice", { unit: "kg", stock: 25 });
	const id = stall.buy("rice", 5, 250);
	assert.equal(stall.costOf("rice"), "50");
	assert.deepEqual(recommend(stall.records(), stall.today(), []).fallenMargin, []);
	stall.send("purchase.undo", { id });
	assert.equal(stall.costOf("rice"), null);
});

test("a cola with no cost has no margin, and one that is free has 100%", () => {
	const stall = openStall();
	stall.addItem("can", { kind: "finished", stock: 5 });
	stall.addProduct("cola", 4, { itemId: "can" });
	stall.sellEach("cola", 1);
	assert.deepEqual(
		[stall.marginOf("cola"), stall.summary().uncostedPercent, stall.stock("can")],
		[null, "100", "4"],
	);
	stall.send("item.cost", { itemId: "can", unitCost: 0 });
	assert.equal(stall.marginOf("cola"), "100");
});

test("a cost that is known in part counts in COGS, and in no margin", () => {
	const stall = openStall();
	stall.addItem("salt");
	stall.addItem("potato", { unitCost: 1 });
	stall.addItem("mash", { kind: "prepared" });
	stall.setRecipe("mash", { potato: 1, salt: 1 });
	stall.addProduct("side", 4, { recipe: recipeOf({ mash: 1 }) });
	stall.sellEach("side", 1);
	assert.deepEqual([stall.marginOf("side"), stall.summary().profit], [null, "3"]);
	assert.equal(costDraft(stall.records(), recipeOf({ mash: 1 }), { price: "4" }).margin, null);
	stall.send("item.cost", { itemId: "salt", unitCost: 1 });
	stall.sellEach("side", 1);
	assert.equal(profitByProduct(stall.records(), stall.all("dayTotal")).rows[0].profit, "2");
});

test("a zero that 1.0.0 stored stays, and is offered for review until it is answered", () => {
	const stall = openStall();
	const doubtful = () => doubtfulZeroCosts(stall.records()).map(({ id }) => id);
	stall.addItem("ice", { unitCost: 0 });
	for (const id of ["rice", "water"]) {
		stall.addItem(id, { stock: 25 });
		stall.change((draft) =>
			draft.put("item", { ...draft.get("item", id), unitCost: "0", isFree: null }),
		);
	}
	stall.addItem("rice", { lowStockLevel: 2 });
	assert.deepEqual([doubtful(), stall.costOf("rice")], [["rice", "water"], "0"]);
	stall.send("item.cost", { itemId: "water", unitCost: 0 });
	stall.send("item.cost", { itemId: "rice", unitCost: null });
	stall.buy("rice", 5, 250);
	assert.deepEqual([doubtful(), stall.costOf("rice"), stall.costOf("water")], [[], "50", "0"]);
});

test("a shortfall or a wholly lost batch is the same waste on Home, in the stock report and in Advice", () => {
	const stall = openStall();
	stall.addItem("flour", { unit: "g", unitCost: "0.23", stock: 9000 });
	stall.addItem("roll", { kind: "finished" });
	const make = (qtyMade) =>
		stall.send("production.record", { locationId, itemId: "roll", batches: 1, qtyMade });
	assert.throws(
		() => make(0),
		{ details: { field: "qtyMade" } },
		"with no recipe, nothing was lost",
	);
	stall.setRecipe("roll", { flour: 2000 }, 50);
	for (const qtyMade of [46, 46, 0]) {
		stall.wait(DAY);
		make(qtyMade);
	}
	stall.send("production.undo", { id: make(1) });
	assert.deepEqual([stall.stock("roll"), stall.stock("flour")], ["92", "3000"]);
	const [advice] = recommend(stall.records(), stall.today(), []).waste;
	assert.deepEqual(
		[stall.summary().waste, stall.report().wasted, advice.value],
		["533.6", "-533.6", "533.6"],
	);
	const line = stall.report().lineOf(stall.get("item", "roll"));
	assert.deepEqual([line.opening, line.in, line.wasted, line.closing], ["0", "150", "-58", "92"]);
});

test("100 cups counted, then 10 sold: the half-done line reads 90 of 90, and saves as 90", () => {
	const stall = openStall();
	stall.addItem("cup", { stock: 100 });
	stall.addProduct("tea", 4, { itemId: "cup" });
	const line = { counted: "100", at: stall.wait(MINUTE) };
	stall.sellEach("tea", 10);
	const shown = lineAsOfNow(stall.records(), { itemId: "cup", locationId }, line);
	assert.deepEqual(shown, { expected: "90", counted: "90", moved: "-10", variance: "0" });
	stall.count("cup", line.counted, line.at);
	assert.equal(stall.stock("cup"), "90");
});

test("9 cartons and 0.5 l reopen as that, unless the carton has changed size", () => {
	const milk = (qty) => ({ unit: "l", packs: [{ name: "carton", qty }] });
	const line = { counted: "9.5", parts: { packCounts: ["9"], loose: "0.5" } };
	assert.deepEqual(partsToShow(milk("1"), line), line.parts);
	assert.deepEqual(partsToShow(milk("2"), line), { packCounts: [""], loose: "9.5" });
});

test("last week's lines are kept apart from today's, and save as a count of their own day", () => {
	const stall = openStall();
	stall.addItem("cup", { stock: 100 });
	const lines = { cup: { at: stall.wait(MINUTE) }, lid: { at: stall.wait(7 * DAY) } };
	assert.deepEqual(leftOverIds(lines, stall.records().business, stall.today()), ["cup"]);
	assert.equal(stall.count("cup", 98, lines.cup.at).day, "2027-01-09");
});

const FLOUR = {
	unit: "g",
	unitCost: "0.046",
	lowStockLevel: "5000",
	packs: [{ name: "sack", qty: "25000" }],
};
const figuresOf = ({ unit, unitCost, lowStockLevel, packs }) => [
	unit,
	unitCost,
	lowStockLevel,
	packs[0].qty,
];

test("changing an item from g to kg converts its sack, low-stock level, cost and cost history", () => {
	const stall = openStall();
	stall.addItem("flour", FLOUR);
	const first = itemFormValues(stall.get("item", "flour"));
	const typed = { ...first, unit: "kg" };
	const values = itemFormSchema.parse({ ...typed, ...quantitiesAfterUnitChange(typed, "g") });
	stall.send("item.save", itemPayload(values, { first, locationId }));
	assert.deepEqual(figuresOf(stall.get("item", "flour")), ["kg", "46", "5", "25"]);
	assert.deepEqual(
		new Set(stall.all("costChange").map(({ unitCost }) => unitCost)),
		new Set(["46"]),
	);
});

test("an edit in g and another phone's change to kg agree, whichever arrives first", () => {
	const toKg = { unit: "kg", lowStockLevel: "5", packs: [{ name: "sack", qty: "25" }] };
	const inGrams = { lowStockLevel: "8000", unitCost: "0.05" };
	for (const order of [
		[0, 1],
		[1, 0],
	]) {
		const stall = openStall();
		stall.addItem("flour", FLOUR);
		const item = stall.get("item", "flour");
		const opened = { ...item, unitCost: null };
		const edits = [toKg, inGrams].map((changes) => [
			asEdit(item, opened, { ...opened, ...changes }),
			{ createdAt: stall.wait(MINUTE) },
		]);
		for (const index of order) stall.send("item.save", ...edits[index]);
		assert.deepEqual(figuresOf(stall.get("item", "flour")), ["kg", "50", "8", "25"]);
	}
});
