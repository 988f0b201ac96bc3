/** The short cuts that keep reports quick give what the plain, exact computation gives. */
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "../../../dev/harness/fastCheck.js";
import { compare, decimal, sum } from "../../base/decimal.js";
import { derivedFrom } from "../../records/derived.js";
import { menuMargins } from "../../catalogue/margins.js";
import { descending } from "../ranking.js";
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
