/** Whatever the order and however it is split, refunds give back exactly what was taken. */
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "../../../dev/harness/fastCheck.js";
import { cashUp } from "../cashUp.js";
import { compare, divide, isNegative, sum } from "../../base/decimal.js";
import { roundMoney } from "../../base/money.js";
import { leftToRefund } from "../orders.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

const RUNS = { numRuns: 300 };

const thousandths = (most) => fc.nat(most * 1000).map((count) => divide(count, 1000));
const discount = fc.option(
	fc.record({ type: fc.constantFrom("percent", "amount"), value: thousandths(100) }),
	{ freq: 2 },
);
const line = fc.record({
	productId: fc.constantFrom("roll", "no-recipe"),
	unitPrice: thousandths(400),
	qty: fc.integer({ min: 1, max: 9 }),
	discount,
});
const sale = fc.record({
	currency: fc.constantFrom("USD", "JPY", "KWD"),
	lines: fc.array(line, { minLength: 1, maxLength: 5 }),
	discount,
});
const method = fc.constantFrom("cash", "wallet", "bank");
const steps = fc.array(fc.record({ method, quantities: fc.array(fc.nat(4), { maxLength: 5 }) }));

function sell({ currency, lines, discount }) {
	const stall = createStall({ currency });
	stall.addItem("flour", { stock: 1000, unitCost: "0.0137" });
	stall.addProduct("roll", "1", { recipe: recipeOf({ flour: 100 }, 7) });
	const { id: orderId } = stall.sell(lines, { discount });
	return Object.assign(stall, {
		order: () => stall.get("order", orderId),
		refund: (picks, by) =>
			stall.send("order.refund", {
				orderId,
				lines: picks,
				method: by,
				reason: "Cold",
				made: false,
			}),
	});
}

const picksOf = (quantities) =>
	quantities.map((qty, index) => ({ index, qty })).filter(({ qty }) => qty > 0);

const leftOf = (order, index) => leftToRefund(order).find((left) => left.index === index)?.qty ?? 0;

test("refunds never exceed what was paid, and asking for too much changes nothing", () => {
	const property = fc.property(sale, steps, (sold, attempts) => {
		const stall = sell(sold);
		for (const attempt of attempts) {
			const before = stall.order();
			const picks = picksOf(attempt.quantities);
			if (picks.length === 0 || picks.some(({ index, qty }) => qty > leftOf(before, index))) {
				assert.throws(() => stall.refund(picks, attempt.method), { code: /conflict|invalid/ });
				assert.deepEqual(stall.order(), before);
				continue;
			}
			stall.refund(picks, attempt.method);
			const { refunded, total, log } = stall.order();
			const { amount } = log.at(-1);
			assert.ok(!isNegative(amount) && compare(refunded, total) <= 0);
			assert.equal(amount, roundMoney(amount, sold.currency));
			assert.equal(refunded, sum(log.map((entry) => entry.amount)));
		}
	});
	fc.assert(property, RUNS);
});

test("refunding everything, in any steps, returns exactly the total, the cost and the stock", () => {
	const property = fc.property(sale, steps, (sold, attempts) => {
		const stall = sell(sold);
		for (const attempt of [...attempts, { method: "cash", quantities: [9, 9, 9, 9, 9] }]) {
			const within = attempt.quantities.map((qty, index) =>
				Math.min(qty, leftOf(stall.order(), index)),
			);
			if (picksOf(within).length > 0) stall.refund(picksOf(within), attempt.method);
		}
		const { refunded, total } = stall.order();
		const { sales, cost, products } = stall.records().all("dayTotal")[0].figures;
		assert.equal(refunded, total);
		// A figure that comes to exactly zero is dropped from its total.
		assert.deepEqual([sales, cost, products], [undefined, undefined, undefined]);
		assert.equal(stall.stock("flour"), "1000");
		assert.equal(cashUp(stall.records().all("tillTotal")[0], []).takings.net, "0");
	});
	fc.assert(property, RUNS);
});
