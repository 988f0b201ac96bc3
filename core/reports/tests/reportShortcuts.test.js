/** The short cuts that keep reports quick give what the plain, exact computation gives. */
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays, DAY } from "../../base/days.js";
import { add, compare, decimal, isPositive, subtract, sum } from "../../base/decimal.js";
import { derivedFrom } from "../../records/derived.js";
import { menuMargins } from "../../catalogue/margins.js";
import { descending } from "../ranking.js";
import { eventNeeds, runningOut } from "../stockAdvice.js";
import { unitsSold } from "../../sales/unitsSold.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

// Large wholes with small fractions are the decimals that floats can't tell apart.
const anyDecimal = fc
	.tuple(
		fc.oneof(fc.integer({ min: -9, max: 9 }), fc.constantFrom(1e9, 2 ** 52, 2 ** 53 - 1)),
		fc.constantFrom("0", "0", "0", "1", "5", "000000000001", "000000000002"),
	)
	.map(([whole, fraction]) => decimal(`${whole}.${fraction}`));

test("figures are ranked as exact comparison ranks them", () => {
	fc.assert(
		fc.property(anyDecimal, anyDecimal, (a, b) => Math.sign(descending(a, b)) === compare(b, a)),
		{ numRuns: 2000 },
	);
});

test("units sold are the exact sum, with fractions and past what a float holds", () => {
	fc.assert(
		fc.property(fc.array(anyDecimal, { minLength: 1 }), (daily) => {
			const totals = daily.map((qty) => ({ figures: { products: { tea: { qty } } } }));
			assert.equal(unitsSold([{ figures: {} }, ...totals]).get("tea"), sum(daily));
		}),
		{ numRuns: 2000 },
	);
});

test("no item that is short for an event is passed over as having plenty", () => {
	const hundredths = (max) => fc.integer({ min: 1, max }).map((count) => count / 100);
	const scene = { stock: hundredths(3000), each: hundredths(200), wasted: hundredths(900) };
	fc.assert(
		fc.property(fc.record(scene), fc.integer({ min: 1, max: 14 }), (amounts, inDays) => {
			const stall = createStall();
			stall.addItem("pork", { stock: amounts.stock });
			stall.addProduct("bao", 10, { recipe: recipeOf({ pork: amounts.each }) });
			stall.sell([{ productId: "bao", qty: 2, unitPrice: 10 }]);
			const waste = { itemId: "pork", qtyDelta: -amounts.wasted, reason: "waste" };
			stall.send("stock.adjust", { locationId: "main", ...waste });
			stall.wait(DAY);
			const day = addDays(stall.today(), inDays);
			const dates = { startDate: day, endDate: day };
			stall.send("event.save", { id: "fair", name: "Fair", locationId: "main", ...dates });

			const needs = eventNeeds(stall.records(), stall.today());
			const [{ need, stock }] = needs[0].materials;
			const short = subtract(add(need, needs[0].before.exactly("pork")), stock);
			const found = runningOut(needs).map(({ items }) => items[0].short);
			assert.deepEqual(found, isPositive(short) ? [short] : []);
		}),
	);
});

test("margins are shared until a price or a cost changes", () => {
	const stall = createStall();
	stall.addItem("pork", { unitCost: 2, stock: 100 });
	stall.addProduct("bao", 10, { recipe: recipeOf({ pork: 1 }) });
	const row = () => menuMargins(stall.records(), "main")[0];
	const first = row();
	stall.sell([{ productId: "bao", qty: 1, unitPrice: 10 }]);
	assert.equal(row(), first);
	stall.addItem("pork", { unitCost: 4 });
	assert.equal(row().margin, "60");
	stall.addProduct("bao", 20);
	assert.equal(row().margin, "80");
});

test("a shared result can't read a kind whose changes it would miss", () => {
	const records = createStall().records();
	const count = (kind) => derivedFrom(["item"], (chosen) => chosen.all(kind).length)(records);
	assert.equal(count("item"), 0);
	assert.throws(() => count("level"), /Ask for "level"/);
});
