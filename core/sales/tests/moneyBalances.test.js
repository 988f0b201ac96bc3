/** Whatever is done to orders, the money that changed hands is accounted for. */
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { CARD, createCheckoutStall } from "../../../dev/harness/checkoutStall.js";
import { DAY } from "../../base/days.js";
import { add, divide, min, subtract, sum } from "../../base/decimal.js";
import { sumFigures } from "../../records/tally.js";
import { chargeFor } from "../charged.js";
import { debtClearedBy } from "../moneyReturned.js";
import { entriesInForce, leftToRefund, undoOf, whyNotVoidable } from "../orders.js";
import { reviseOrder, tallyDeposit } from "../orderTotals.js";
import { isAtSale, paymentBy, paymentsOf, returnBy, returnedBy, sumOf } from "../payments.js";
import { CASH } from "../payMethods.js";
import { refundAmount } from "../refunds.js";

const upTo = (most) => fc.nat(most * 100).map((cents) => divide(cents, 100));
const maybe = (value) => fc.option(value, { nil: undefined, freq: 2 });
const method = fc.constantFrom(CASH, CARD, { kind: "wallet" });
const discount = maybe(
	fc.record({
		type: fc.constantFrom("percent", "amount"),
		value: upTo(30),
		taxExempt: fc.boolean(),
	}),
);
const line = fc.record({
	productId: fc.constantFrom("bun", "tea"),
	unitPrice: upTo(40),
	qty: fc.integer({ min: 1, max: 3 }),
	discount,
	taxRate: maybe(
		fc.record({
			name: fc.constant("Tax"),
			percent: fc.constantFrom("0", "8.875", "20"),
			included: fc.boolean(),
		}),
	),
});
const money = fc.record({ method, amount: upTo(60), tip: maybe(upTo(3)) });

/** Counts what passes over the counter by itself, from what each action hands over. */
function openCounter() {
	const stall = createCheckoutStall();
	stall.send("business.update", { cashRounding: "0.05" });
	const business = stall.business();
	let held = "0";
	const worth = (payments) =>
		sum(payments.flatMap(({ amount, tip = 0, rounding = 0 }) => [amount, tip, rounding]));
	const receive = (payments) => (held = add(held, worth(payments)));
	const handBack = (payments) => (held = subtract(held, worth(payments)));
	const stamp = () => ({
		id: `later${stall.wait(1000)}`,
		day: stall.today(),
		at: stall.now(),
		memberId: "owner",
	});
	const revise = (order, changes) => stall.change((draft) => reviseOrder(draft, order, changes));

	function sell({ lines, discount: off, parts, deposit, payLater }) {
		const charged = chargeFor({ lines, discount: off, currency: "USD" });
		const payments = [];
		let left = charged.total;
		if (deposit) {
			const down = paymentBy(deposit.method, { amount: deposit.amount }, business);
			stall.change((draft) =>
				tallyDeposit(draft, { locationId: "main", day: stall.today() }, down),
			);
			receive([down]);
			stall.wait(DAY);
			payments.push({ ...down, deposit: true });
			left = subtract(left, min(left, deposit.amount));
		}
		for (const [index, part] of parts.entries()) {
			const amount = index === parts.length - 1 && !payLater ? left : min(left, part.amount);
			payments.push(paymentBy(part.method, { ...part, amount }, business));
			left = subtract(left, amount);
		}
		stall.sell(lines, { discount: off, charged, payments, payLater, customer: "Jo" });
		receive(payments.filter(isAtSale));
	}

	const changes = {
		sleep: () => stall.wait(DAY),
		cancel(order) {
			if (whyNotVoidable(order, stall.today())) return;
			stall.cancel(order);
			handBack(paymentsOf(order).map((paid) => (paid.deposit ? { amount: paid.amount } : paid)));
		},
		refund(order, by) {
			const lines = leftToRefund(order).map(({ index }) => ({ index, qty: 1 }));
			if (order.voided || lines.length === 0) return;
			const amount = refundAmount(order, lines);
			const cleared = debtClearedBy(order, amount);
			const payments = [returnBy(by.method, subtract(amount, cleared), business)];
			stall.refund(order, { lines, payments, cleared });
			handBack(payments);
		},
		undoRefund(order) {
			const [refund] = entriesInForce(order, "refund");
			if (!refund) return;
			stall.send(...undoOf(order, refund));
			receive(returnedBy(refund));
		},
		correct(order, by) {
			const before = paymentsOf(order).filter(isAtSale);
			if (order.voided) return;
			const payments = [
				paymentBy(by.method, { amount: sumOf(before, "amount"), tip: by.tip }, business),
			];
			stall.correct(order, { payMethod: by.method.kind, payments });
			handBack(before);
			receive(payments);
		},
		collect(order, by) {
			const payment = { ...paymentBy(by.method, by, business), ...stamp() };
			revise(order, { payments: [...paymentsOf(order), payment] });
			receive([payment]);
		},
		writeOff: (order) => revise(order, { log: [...order.log, { type: "writeOff", ...stamp() }] }),
	};
	return { stall, sell, changes, held: () => held };
}

const sale = fc.record({
	lines: fc.array(line, { minLength: 1, maxLength: 4 }),
	discount,
	parts: fc.array(money, { minLength: 1, maxLength: 3 }),
	deposit: maybe(money),
	payLater: fc.boolean(),
});
const change = fc.record({
	name: fc.constantFrom(...Object.keys(openCounter().changes)),
	pick: fc.nat(),
	by: money,
});
const history = fc.array(fc.tuple(sale, fc.array(change, { maxLength: 6 })), {
	minLength: 1,
	maxLength: 4,
});

test("money received − money returned = sales + tax + tips + rounding + deposits + overpaid − owed − written off", () => {
	fc.assert(
		fc.property(history, (steps) => {
			const { stall, sell, changes, held } = openCounter();
			for (const [details, afterwards] of steps) {
				sell(details);
				for (const { name, pick, by } of afterwards) {
					const orders = stall.records().all("order");
					changes[name](orders[pick % orders.length], by);
				}
			}
			const books = sumFigures(stall.dayTotals().map(({ figures }) => figures));
			const total = (keys) => sum(keys.split(" ").map((key) => books[key] ?? 0));
			const accountedFor = subtract(
				total("sales tax tips rounding deposits depositsKept overpaid"),
				total("owed writtenOff"),
			);
			assert.equal(accountedFor, held());

			const takings = stall
				.records()
				.all("tillTotal")
				.map(({ day }) => stall.cashUp(day).takings);
			assert.equal(sumOf(takings, "received"), held());
			assert.equal(sumOf(takings, "net"), total("sales"));
			assert.equal(
				sumOf(stall.records().all("order"), "balance"),
				subtract(total("owed"), total("overpaid")),
			);
		}),
	);
});
