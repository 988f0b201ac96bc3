/** Purchases: the weighted average, the margins that it moves, and undoing one. */
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "../../../dev/harness/fastCheck.js";
import { runCommand } from "../../sync/commands.js";
import { DAY } from "../../base/days.js";
import { multiply, round } from "../../base/decimal.js";
import { marginsMovedBy, previewPurchase, purchaseLines } from "../purchases.js";
import { Draft } from "../../records/draft.js";
import { isHistory, KINDS, localStart } from "../../records/kinds.js";
import { Records } from "../../records/records.js";
import { toItemUnit } from "../../catalogue/units.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

/** Unless told otherwise, it has 10 limes at 1.00. */
function limeStall(lime, settings) {
	const stall = createStall(settings);
	stall.addItem("lime", { stock: 10, unitCost: 1, ...lime });
	const buyLines = (lines, { locationId = "main", ...options } = {}) =>
		stall.send("purchase.record", { locationId, lines }, options);
	return {
		...stall,
		buyLines,
		buy: (qty, total, options) => buyLines([{ itemId: "lime", qty, total }], options),
		undo: (id) => stall.send("purchase.undo", { id }),
		lose: (qty) =>
			stall.send("stock.adjust", {
				locationId: "main",
				itemId: "lime",
				qtyDelta: -qty,
				reason: "correction",
			}),
		count(counted) {
			const lines = [{ itemId: "lime", counted, at: stall.wait(1000) }];
			stall.send("stock.count", { locationId: "main", kind: "closing", lines });
		},
		limes: () => `${stall.stock("lime")} at ${round(stall.get("item", "lime").unitCost, 6)}`,
	};
}

/** The records that a phone keeps today. */
function phoneCopy(stall) {
	const tables = Object.keys(KINDS).map((kind) => {
		const isKept = ({ day }) => !isHistory(kind) || day >= localStart(kind, stall.today());
		const kept = stall.records().all(kind).filter(isKept);
		return [kind, new Map(kept.map((record) => [record.id, record]))];
	});
	return new Records(Object.fromEntries(tables));
}

function costAfterUndoOnPhone(stall, id) {
	const draft = new Draft(phoneCopy(stall));
	runCommand(draft, stall.command("purchase.undo", { id }), {
		memberId: "owner",
		now: stall.now(),
	});
	return draft.get("item", "lime").unitCost;
}

test("10 at 1.00, buy 10 for 30: 20 at 2.00; undo: 10 at 1.00", () => {
	const stall = limeStall();
	const id = stall.buy(10, 30);
	assert.equal(stall.limes(), "20 at 2");
	assert.deepEqual([stall.summary().cashOut, stall.summary().profit], ["30", "0"]);
	stall.undo(id);
	assert.equal(stall.limes(), "10 at 1");
});

test("a 25 kg sack for 1,150 is 0.046 a gram, and 80 g costs 3.68", () => {
	const stall = limeStall();
	stall.addItem("flour", { unit: "g", packs: [{ name: "sack", qty: 25000 }] });
	const qty = toItemUnit(stall.get("item", "flour"), 1, "sack");
	stall.buyLines([{ itemId: "flour", qty, total: 1150 }]);
	const { unitCost } = stall.get("item", "flour");
	assert.deepEqual([unitCost, multiply(unitCost, 80)], ["0.046", "3.68"]);
});

test("2 at 200 in A, 1 free in B: 133.33", () => {
	const stall = limeStall({ stock: 2, unitCost: 200 });
	stall.addLocation("pier");
	stall.buy(1, 0, { locationId: "pier" });
	assert.deepEqual([stall.limes(), stall.stock("lime", "pier")], ["2 at 133.333333", "1"]);
});

test("on hand −5, buy 10 for 30: 5 at 3.00", () => {
	const stall = limeStall();
	stall.lose(15);
	stall.buy(10, 30);
	assert.equal(stall.limes(), "5 at 3");
});

test("two lines of one item average together, and are undone together", () => {
	const stall = limeStall();
	const id = stall.buyLines([
		{ itemId: "lime", qty: 5, total: "10,50" },
		{ itemId: "lime", qty: 5, total: "19.499" },
	]);
	assert.deepEqual([stall.limes(), stall.get("purchase", id).total], ["20 at 2", "30"]);
	stall.undo(id);
	assert.equal(stall.limes(), "10 at 1");
});

test("a reversal is dated as its purchase, and happens once", () => {
	const stall = limeStall();
	const id = stall.buy(10, 30);
	const { at, day } = stall.get("purchase", id);
	stall.wait(3 * DAY);
	stall.undo(id);
	stall.undo(id);
	const reversals = stall
		.records()
		.all("stockEntry")
		.filter(({ reason }) => reason === "reversal");
	assert.deepEqual(
		reversals.map((entry) => [entry.at, entry.day, entry.lines]),
		[[at, day, { lime: "-10" }]],
	);
	assert.equal(stall.summary(day).cashOut, "0");
});

test("an undo never leaves a negative unit cost, though most of the stock has gone", () => {
	const stall = limeStall();
	const id = stall.buy(10, 3000);
	stall.lose(9);
	stall.undo(id);
	assert.equal(stall.limes(), "1 at 1");
});

test("an undo leaves a cost that was since typed by hand", () => {
	const stall = limeStall();
	const id = stall.buy(10, 30);
	stall.addItem("lime", { unitCost: 7 });
	stall.undo(id);
	assert.equal(stall.limes(), "10 at 7");
});

test("after a count, an undo leaves the level, and later purchases average over what was counted", () => {
	const stall = limeStall();
	const id = stall.buy(10, 90);
	stall.count(10);
	stall.buy(10, 30);
	stall.wait(10 * DAY);
	assert.equal(costAfterUndoOnPhone(stall, id), "2");
	stall.undo(id);
	assert.equal(stall.limes(), "20 at 2");
});

test("a void after a count leaves the level, so the next purchase averages over 10", () => {
	const stall = limeStall();
	stall.addProduct("juice", 5, { recipe: recipeOf({ lime: 1 }) });
	const order = stall.sell([{ productId: "juice", unitPrice: 5, qty: 2 }]);
	assert.equal(stall.limes(), "8 at 1");
	stall.count(10);
	stall.send("order.void", { orderId: order.id, reason: "Rung up twice", made: false });
	assert.equal(stall.limes(), "10 at 1");
	stall.buy(10, 30);
	assert.equal(stall.limes(), "20 at 2");
});

test("a phone's month of history is enough for an undo, though an older purchase synced since", () => {
	const stall = limeStall();
	const createdAt = stall.wait(1000);
	stall.wait(40 * DAY);
	const id = stall.buy(10, 90);
	stall.buy(10, 50, { createdAt });
	assert.equal(stall.limes(), "30 at 5");
	assert.equal(costAfterUndoOnPhone(stall, id), "3");
	stall.undo(id);
	assert.equal(stall.limes(), "20 at 3");
});

test("undoing purchases, in any order, ends as if they had never been made", () => {
	const step = fc.record({
		act: fc.constantFrom("buy", "mistake", "lose", "count"),
		qty: fc.integer({ min: 1, max: 40 }),
		total: fc.nat(500),
		turn: fc.nat(),
	});
	const property = fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
		const careless = limeStall();
		const careful = limeStall();
		const mistakes = [];
		for (const { act, qty, total, turn } of steps) {
			if (act === "mistake") mistakes.push({ id: careless.buy(qty, total), turn });
			else for (const stall of [careless, careful]) stall[act](qty, total);
		}
		for (const { id } of mistakes.sort((a, b) => a.turn - b.turn)) careless.undo(id);
		assert.equal(careless.limes(), careful.limes());
	});
	fc.assert(property, { numRuns: 300 });
});

test("the preview gives the total and costs that saving will, and passes over half-typed lines", () => {
	const stall = limeStall();
	stall.addItem("cup");
	stall.addItem("straw");
	const lines = [
		{ itemId: "lime", qty: "10", total: "30,00" },
		{ itemId: "cup", qty: "", total: "4.255" },
		{ itemId: "straw", qty: "5", total: "" },
	];
	assert.deepEqual(previewPurchase(stall.records(), lines), {
		total: "34.26",
		newCosts: { lime: "2" },
	});
});

test("a purchase names the margins that it moved, through nested recipes, until it is undone", () => {
	const stall = limeStall();
	stall.addItem("syrup", { kind: "prepared" });
	stall.addItem("leaf", { unitCost: 1 });
	stall.setRecipe("syrup", { lime: 2 }, 4);
	stall.addProduct("juice", 5, { recipe: recipeOf({ lime: 2 }) });
	stall.addProduct("soda", 4, { recipe: recipeOf({ syrup: 1 }) });
	stall.addProduct("tea", 3, { recipe: recipeOf({ leaf: 1 }) });
	const purchase = stall.get("purchase", stall.buy(10, 30));
	stall.buy(20, 200);
	assert.deepEqual(
		marginsMovedBy(stall.records(), purchase).map((row) => [
			row.name,
			row.marginBefore,
			row.margin,
		]),
		[
			["juice", "60", "20"],
			["soda", "87.5", "75"],
		],
	);
	const [{ paidEach, change }] = purchaseLines(stall.records(), purchase);
	assert.deepEqual([paidEach, change.previous, change.unitCost], ["3", "1", "2"]);
	stall.undo(purchase.id);
	assert.equal(marginsMovedBy(stall.records(), purchase), null);

	const readyMade = stall.get("purchase", stall.buyLines([{ itemId: "syrup", qty: 1, total: 9 }]));
	assert.deepEqual(marginsMovedBy(stall.records(), readyMade), []);
	assert.equal(purchaseLines(stall.records(), readyMade)[0].change, undefined);
});

test("a purchase needs Stall Pro, a line, a quantity above zero and no negative price", () => {
	assert.throws(() => limeStall({}, { plan: "free" }).buy(10, 30), { code: "plan" });
	const stall = limeStall();
	assert.throws(() => stall.buyLines([]), { message: "Add what you bought." });
	for (const qty of [0, -1])
		assert.throws(() => stall.buy(qty, 30), { details: { field: "lines.0.qty" } });
	assert.throws(() => stall.buy(10, -30), { details: { field: "lines.0.total" } });
	assert.equal(stall.limes(), "10 at 1");
});
