/** What an order comes to, how it is paid and when it counts as sold. */
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "../../../dev/harness/fastCheck.js";
import { quickTenders, readTender } from "../checkout.js";
import { CURRENCIES } from "../../base/currencies.js";
import { DAY, HOUR, momentOf } from "../../base/days.js";
import { add, compare, divide, isNegative, multiply, sum } from "../../base/decimal.js";
import { roundMoney } from "../../base/money.js";
import { priceOrder } from "../pricing.js";
import { createStall, recipeOf, saleOf } from "../../../dev/harness/stall.js";

const percent = (value) => ({ type: "percent", value });
const amount = (value) => ({ type: "amount", value });
const tea = (unitPrice, rest) => [{ productId: "tea", unitPrice, ...rest }];

test("3 × 1.10 takes a tender of 3.30 with no change", () => {
	const order = createStall().sell(tea("1.10", { qty: 3 }), { tendered: "3.30" });
	assert.deepEqual([order.total, order.change], ["3.3", "0"]);
	assert.deepEqual(readTender("3.30", "3.3", "USD"), { tendered: "3.3", change: "0" });
});

test("in yen, 333 less 10% is 300", () => {
	const stall = createStall({ currency: "JPY" });
	assert.equal(stall.sell(tea("333"), { discount: percent("10") }).total, "300");
});

test("2.30 less 5% is 2.18 on the line, the total and the report", () => {
	const stall = createStall();
	const order = stall.sell(tea("2.30", { discount: percent("5") }));
	const figures = [order.lines[0].total, order.total, stall.summary().sales];
	assert.deepEqual(figures, ["2.18", "2.18", "2.18"]);
});

test("58.95 less 10% is 53.05, and that tender is accepted", () => {
	const order = createStall().sell(tea("58.95"), { discount: percent("10"), tendered: "53.05" });
	assert.deepEqual([order.total, order.change], ["53.05", "0"]);
});

test("line discounts come first, and the order's is spread by largest remainder", () => {
	const lines = [
		{ unitPrice: "3", qty: 1, discount: amount("2") },
		{ unitPrice: "2", qty: 1 },
		{ unitPrice: "4", qty: 1 },
	];
	const priced = priceOrder({ lines, discount: amount("1"), currency: "USD" });
	// Of 100 cents, the exact shares are 14.29, 28.57 and 57.14.
	assert.deepEqual(
		priced.lines.map((line) => line.paid),
		["0.86", "1.71", "3.43"],
	);
	assert.equal(priced.total, "6");
});

test("a free order is queued, with its stock and cost recorded", () => {
	const stall = createStall();
	stall.addItem("leaf", { unitCost: "0.5", stock: 10 });
	stall.addProduct("tea", "1300", { recipe: recipeOf({ leaf: 2 }) });
	const order = stall.sell(tea("1300"), { discount: percent("100") });
	assert.deepEqual([order.total, order.status, order.estCost], ["0", "queued", "1"]);
	assert.equal(stall.stock("leaf"), "8");
});

test("cash received takes a decimal comma, and a blank is the exact total", () => {
	assert.deepEqual(readTender("3,50", "3", "USD"), { tendered: "3.5", change: "0.5" });
	assert.deepEqual(readTender(" ", "7.5", "USD"), { tendered: "7.5", change: "0" });
	assert.match(readTender("1,000", "7.5", "USD").error, /1000 or 1,/);
	assert.match(readTender("ten", "7.5", "USD").error, /Enter a number/);
});

test("a short tender says by how much, and makes no order", () => {
	assert.deepEqual(readTender("7.49", "7.5", "USD"), { tendered: "7.49", short: "0.01" });
	assert.equal(readTender("0", "7.5", "USD").short, "7.5");
	const stall = createStall();
	assert.throws(() => stall.sell(tea("7.5"), { tendered: "7.49" }), /less than the total/);
	assert.equal(stall.summary().orders, 0);
});

test("a wallet payment has no change", () => {
	const order = createStall().sell(tea("7.5"), { payMethod: "wallet", tendered: "10" });
	assert.deepEqual([order.tendered, order.change], ["7.5", "0"]);
});

test("quick tenders suit the currency", () => {
	assert.deepEqual(quickTenders("7.5", "USD"), ["10", "20", "50", "100"]);
	assert.deepEqual(quickTenders("12.5", "USD"), ["15", "20", "50", "100"]);
	assert.deepEqual(quickTenders("3.5", "AUD"), ["5", "10", "20", "50"]);
	assert.deepEqual(quickTenders("135", "PHP"), ["150", "200", "500", "1000"]);
	assert.deepEqual(quickTenders("35000", "VND"), ["50000", "100000", "200000", "500000"]);
	assert.deepEqual(quickTenders("0", "USD"), []);
});

test("a sale is backdated by the stall's clock, and never into the future", () => {
	const stall = createStall({ timeZone: "America/Mexico_City" });
	stall.wait(3 * DAY);
	const backdatedTo = momentOf({ date: "2027-01-10", time: "01:30" }, stall.records().business);
	const order = stall.sell(tea("3"), { backdatedTo });
	assert.equal(order.soldAt, Date.parse("2027-01-10T07:30:00Z"));
	assert.deepEqual([order.day, order.backdated], ["2027-01-09", true]);
	assert.throws(() => stall.sell(tea("3"), { backdatedTo: stall.now() + HOUR }), /future/);
});

test("a backdated sale from a member without the right is held", () => {
	const stall = createStall();
	stall.addStaff("ben", { sales: true });
	const sale = saleOf("main", tea("3"), { backdatedTo: stall.now() - HOUR });
	assert.equal(stall.settle(stall.command("order.sell", sale), "ben").status, "held");
});

test("a sale from a clock two hours fast is dated at its arrival", () => {
	const stall = createStall();
	const order = stall.sell(tea("3"), {}, { createdAt: stall.now() + 2 * HOUR });
	assert.equal(order.soldAt, stall.now());
});

const RUNS = { numRuns: 1000 };
const upTo = (most) => fc.nat(most * 1000).map((thousandths) => divide(thousandths, 1000));
const discounts = fc.option(fc.oneof(upTo(100).map(percent), upTo(900).map(amount)));
const currencies = fc.constantFrom(...Object.keys(CURRENCIES));
const orders = fc.record({
	currency: currencies,
	discount: discounts,
	lines: fc.array(
		fc.record({ unitPrice: upTo(300), qty: fc.integer({ min: 1, max: 20 }), discount: discounts }),
		{ minLength: 1 },
	),
});

test("lines always sum to the total, and the discounts make up the rest", () => {
	const property = fc.property(orders, (order) => {
		const { lines, total, orderDiscount } = priceOrder(order);
		const gross = order.lines.map(({ unitPrice, qty }) =>
			multiply(roundMoney(unitPrice, order.currency), qty),
		);
		assert.equal(sum(lines.map((line) => line.paid)), total);
		assert.equal(sum([total, orderDiscount, ...lines.map((line) => line.discount)]), sum(gross));
	});
	fc.assert(property, RUNS);
});

test("no figure goes below 0 or holds part of a coin", () => {
	const property = fc.property(orders, (order) => {
		const { lines, ...totals } = priceOrder(order);
		for (const figure of [totals, ...lines].flatMap(Object.values)) {
			assert.ok(!isNegative(figure));
			assert.equal(roundMoney(figure, order.currency), figure);
		}
	});
	fc.assert(property, RUNS);
});

test("every quick tender covers the total, and its change makes up the difference", () => {
	const property = fc.property(upTo(100_000), currencies, (exact, currency) => {
		const total = roundMoney(exact, currency);
		for (const tender of quickTenders(total, currency)) {
			assert.equal(compare(tender, total), 1);
			assert.equal(add(total, readTender(tender, total, currency).change), tender);
		}
	});
	fc.assert(property, RUNS);
});
