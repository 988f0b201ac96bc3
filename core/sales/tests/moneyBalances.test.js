/** Whatever is done to orders, the money that changed hands is accounted for. */
import assert from "node:assert/strict";
import { test } from "node:test";
import Papa from "papaparse";
import fc from "../../../dev/harness/fastCheck.js";
import { CARD, createCheckoutStall } from "../../../dev/harness/checkoutStall.js";
import { saleOf } from "../../../dev/harness/stall.js";
import { DAY } from "../../base/days.js";
import { add, divide, min, subtract, sum } from "../../base/decimal.js";
import { writeExport } from "../../importing/csv/exports.js";
import { finish } from "../../importing/csv/steps.js";
import { sumFigures } from "../../records/tally.js";
import { AUDITED_KINDS, TotalsAudit } from "../../sync/totalsAudit.js";
import { paymentsInForce } from "../balance.js";
import { chargeFor } from "../charged.js";
import { debtClearedBy } from "../moneyReturned.js";
import { entriesInForce, leftToRefund, undoOf, whyNotVoidable } from "../orders.js";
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
	const pay = (by, amount = by.amount) => paymentBy(by.method, { ...by, amount }, business);

	/** Returns its `id` and the deposit that is still `held`, if it goes on to be started. */
	function preOrder(sale, { deposit, ending, isStartedAnyway }) {
		const payments = [pay(deposit)];
		const id = stall.send("preOrder.take", { ...sale, pickupAt: stall.now() + DAY, payments });
		receive(payments);
		stall.wait(DAY);
		if (ending === "start") return { id, held: deposit.amount };
		const returned = ending === "return" ? [returnBy(CASH, deposit.amount, business)] : [];
		stall.send("preOrder.cancel", { id, payments: returned });
		handBack(returned);
		return isStartedAnyway && { id, held: subtract(deposit.amount, sumOf(returned, "amount")) };
	}

	function sell({ lines, discount: off, parts, booking, payLater }) {
		const charged = chargeFor({ lines, discount: off, currency: "USD" });
		const sale = saleOf("main", lines, { discount: off, charged, customer: "Jo" });
		const booked = booking && preOrder(sale, booking);
		if (booking && !booked) return;
		const payments = [];
		let left = subtract(charged.total, min(charged.total, booked?.held ?? 0));
		for (const [index, part] of parts.entries()) {
			const amount = index === parts.length - 1 && !payLater ? left : min(left, part.amount);
			payments.push(pay(part, amount));
			left = subtract(left, amount);
		}
		if (booked) stall.send("preOrder.start", { id: booked.id, payments });
		else stall.send("order.sell", { ...sale, payments, payLater });
		receive(payments);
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
			stall.send("order.collect", { orderId: order.id, payments: [pay(by)] });
			receive([pay(by)]);
		},
		startAgain({ preOrderId: id }, by) {
			if (!id) return;
			stall.send("preOrder.start", { id, payments: [pay(by)] });
			receive([pay(by)]);
		},
		payBack(order, by) {
			const payments = [returnBy(by.method, by.amount, business)];
			stall.send("order.payBack", { orderId: order.id, payments });
			handBack(payments);
		},
		undoPayment(order) {
			const payment = paymentsInForce(order).find(({ day }) => day);
			if (!payment) return;
			stall.send("order.undoPayment", { orderId: order.id, paymentId: payment.id });
			handBack([payment]);
		},
		writeOff: (order) => stall.send("order.writeOff", { orderId: order.id }),
		undoWriteOff: (order) => stall.send("order.undoWriteOff", { orderId: order.id }),
	};
	return { stall, sell, changes, held: () => held };
}

const sale = fc.record({
	lines: fc.array(line, { minLength: 1, maxLength: 4 }),
	discount,
	parts: fc.array(money, { minLength: 1, maxLength: 3 }),
	booking: maybe(
		fc.record({
			deposit: money,
			ending: fc.constantFrom("start", "return", "keep"),
			isStartedAnyway: fc.boolean(),
		}),
	),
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

/** Each day's Payments export adds up to that day's takings, tips, fees and write-offs. */
function checkPaymentsExport(stall) {
	const records = stall.records();
	const orders = [...records.all("order"), ...records.all("preOrder")];
	for (const { day, figures } of stall.dayTotals()) {
		const text = finish(writeExport("payments", orders, records, { from: day, to: day }));
		const rows = Papa.parse(text ?? "", { header: true }).data;
		const column = (header) => sum(rows.map((row) => row[header] || 0));
		const { tips = "0", fees = "0", writtenOff = "0" } = figures;
		assert.deepEqual(["received", "tip", "fee", "written off"].map(column), [
			stall.cashUp(day).takings.received,
			tips,
			fees,
			writtenOff,
		]);
	}
}

test("money received − money returned = sales + tax + tips + rounding + deposits + overpaid − owed − written off", () => {
	fc.assert(
		fc.property(history, (steps) => {
			const { stall, sell, changes, held } = openCounter();
			for (const [details, afterwards] of steps) {
				sell(details);
				for (const { name, pick, by } of afterwards) {
					const orders = stall.records().all("order");
					if (orders.length > 0) changes[name](orders[pick % orders.length], by);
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
			assert.equal(total("deposits"), "0", "every deposit was used, returned or kept");
			checkPaymentsExport(stall);

			const rebuild = new TotalsAudit();
			for (const kind of AUDITED_KINDS) rebuild.add(kind, stall.records().all(kind));
			assert.deepEqual(rebuild.differences(), []);
		}),
	);
});
