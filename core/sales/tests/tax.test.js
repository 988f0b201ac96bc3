/** Tax: within prices or on top, by rate, and out of sales, margins and profit. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { createCheckoutStall } from "../../../dev/harness/checkoutStall.js";
import { recipeOf } from "../../../dev/harness/stall.js";
import { productMargins } from "../../catalogue/margins.js";
import { costDraft, targetPrice } from "../../catalogue/recipeDraft.js";
import { NO_TAX } from "../../catalogue/taxRates.js";
import { taxByRate } from "../../reports/breakdowns.js";
import { marginEarned, profitByProduct } from "../../reports/profit.js";

const VAT = { id: "vat", name: "VAT", percent: "20", included: true, isDefault: true };

function taxedAt(rate) {
	const stall = createCheckoutStall();
	stall.send("taxRate.save", { ...VAT, ...rate });
	return {
		...stall,
		ring: (quantities, details) => stall.checkOut(stall.cartOf(quantities, details)),
		byRate: () => taxByRate(stall.dayTotals()).map(({ name, sales, tax }) => [name, sales, tax]),
	};
}

test("9.50 including 20%, costing 2.70: tax 1.58, margin 65.9%", () => {
	const stall = taxedAt();
	const recipe = recipeOf({ patty: 1 });
	stall.addItem("patty", { unitCost: "2.70" });
	stall.addProduct("burger", "9.50", { recipe });
	assert.equal(stall.ring({ burger: 1 }).total, "9.5");
	const { sales, tax, profit } = stall.summary();
	assert.deepEqual(
		[sales, tax, profit, stall.cashUp().box.expected],
		["7.92", "1.58", "5.22", "9.5"],
	);
	const records = stall.records();
	const margins = [
		productMargins(records, stall.get("product", "burger"))[0].margin,
		costDraft(records, recipe, { price: "9.5" }).margin,
		marginEarned(profitByProduct(records, stall.dayTotals()).rows[0]),
	];
	assert.deepEqual(margins, ["65.9", "65.9", "65.9"]);
});

test("a target price makes room for tax that is included, and for no other", () => {
	const priceUnder = (rate, taxRateId) =>
		targetPrice({ cost: "2.7", taxRateId }, "70", taxedAt(rate).business());
	assert.deepEqual(
		[priceUnder(), priceUnder({ included: false }), priceUnder({}, NO_TAX)],
		["10.8", "9", "9"],
	);
});

test("3 × 3.35 with 8.875% on top is 10.94, and refunding the three singly returns it all", () => {
	const stall = taxedAt({ percent: "8.875", included: false });
	stall.addProduct("taco", "3.35");
	const order = stall.ring({ taco: 3 });
	assert.deepEqual(
		[order.lines[0].tax, order.total, stall.summary().sales],
		["0.89", "10.94", "10.05"],
	);
	const refunded = [1, 2, 3].map(() => stall.refund(order).refunded);
	assert.deepEqual(refunded, ["3.65", "7.29", "10.94"]);
	assert.deepEqual(
		[stall.summary().sales, stall.summary().tax, stall.cashUp().box.expected],
		["0", "0", "0"],
	);
});

test("tax follows discounts, is rounded once for each rate, and is spread over the lines", () => {
	const stall = taxedAt({ percent: "5", included: false });
	for (const id of ["a", "b", "c"]) stall.addProduct(id, "1");
	const order = stall.ring({ a: 1, b: 1, c: 1 }, { discount: { type: "percent", value: "10" } });
	// Rounded line by line, three of 0.045 would make 0.15.
	assert.deepEqual(
		[order.total, ...order.lines.map((line) => line.tax)],
		["2.84", "0.05", "0.05", "0.04"],
	);
	assert.equal(stall.summary().discounts, "0.3");
});

test("a product may have its own rate or none, and a rate may depend on eating in", () => {
	const stall = taxedAt();
	stall.send("taxRate.save", {
		...VAT,
		id: "cold",
		percent: "0",
		eatInPercent: "20",
		isDefault: false,
	});
	assert.equal(stall.business().asksEatIn, true);
	stall.addProduct("soup", "6");
	stall.addProduct("roll", "3", { taxRateId: "cold" });
	stall.addProduct("stamp", "1", { taxRateId: NO_TAX });
	const taxes = (eatIn) =>
		stall.ring({ soup: 1, roll: 1, stamp: 1 }, { eatIn }).lines.map((line) => line.tax);
	assert.deepEqual(
		[taxes(false), taxes(true)],
		[
			["1", "0", undefined],
			["1", "0.5", undefined],
		],
	);
	assert.deepEqual(stall.byRate(), [
		["VAT 20%", "12.5", "2.5"],
		["VAT 0%", "3", "0"],
	]);
});

test("an order keeps its tax when the rate is changed or deleted", () => {
	const stall = taxedAt();
	stall.addProduct("soup", "6");
	const offlineCart = stall.cartOf({ soup: 2 });
	stall.send("taxRate.save", { ...VAT, percent: "5" });
	const order = stall.checkOut(offlineCart);
	stall.send("taxRate.delete", { id: "vat" });
	stall.refund(order);
	assert.equal(stall.ring({ soup: 1 }).lines[0].tax, undefined);
	assert.deepEqual(stall.byRate(), [["VAT 20%", "5", "1"]]);
});

test("112.00 including 12%, less an exempt 20%, is 80.00", () => {
	const stall = taxedAt({ percent: "12" });
	stall.addProduct("meal", "112");
	const discount = { type: "percent", value: "20", name: "Senior", taxExempt: true };
	assert.equal(stall.ring({ meal: 1 }, { discount }).total, "80");
	assert.deepEqual(
		[stall.summary().discounts, stall.byRate()],
		["20", [["VAT exempt", "80", "0"]]],
	);
});
