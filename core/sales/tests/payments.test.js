/** Named methods, fees, split payments, tips and cash rounding. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { CARD, createCheckoutStall } from "../../../dev/harness/checkoutStall.js";
import { saleOf } from "../../../dev/harness/stall.js";
import { salesByMethod, tipsIn } from "../../reports/breakdowns.js";
import { acceptHeldSale } from "../../sync/heldDecisions.js";
import { paidExactly } from "../checkout.js";
import { methodName, moneyOf, returnBy } from "../payments.js";
import { CASH, kindsByName, methodsFor, methodsOf } from "../payMethods.js";
import { amountsAsPaid, readShares, SPLIT } from "../shares.js";

function selling(price, settings = {}) {
	const stall = createCheckoutStall();
	stall.send("business.update", settings);
	stall.addProduct("burger", price);
	return {
		...stall,
		pay: (typed, qty = 1) => stall.checkOut(stall.cartOf({ burger: qty }), typed),
	};
}

function splitSale() {
	const stall = selling("12.25");
	const { part } = stall.read("24.5", { received: "10" });
	return { stall, order: stall.pay({ earlier: [part], method: CARD }, 2) };
}

test("14.50 by a card at 1.69% costs 0.25, which stays on a refund and goes on a void", () => {
	const stall = selling("14.50");
	const figures = () => [stall.summary().sales, stall.summary().fees, stall.summary().profit];
	const order = stall.pay({ method: CARD, reference: "AB12" });
	assert.deepEqual(order.payments, [
		{ kind: "bank", name: "Card", amount: "14.5", fee: "0.25", reference: "AB12" },
	]);
	assert.deepEqual(figures(), ["14.5", "0.25", "14.25"]);
	stall.cancel(order);
	assert.deepEqual(figures(), ["0", "0", "0"]);
	stall.refund(stall.pay({ method: CARD }));
	assert.deepEqual(figures(), ["0", "0.25", "-0.25"]);
});

test("a fee is also on the tip, and a free order has none", () => {
	const method = { ...CARD, feePercent: "2.6", feeFixed: "0.1" };
	assert.equal(selling("10").pay({ method, tip: "5" }).payments[0].fee, "0.49");
	assert.equal(selling("0").pay({ method }).payments[0].fee, undefined);
});

test("a stall that switches nothing on sends only the kind", () => {
	assert.deepEqual(paidExactly(CASH, "7.52", selling("1").business()), { payMethod: "cash" });
});

test("24.50 as 10.00 cash and 14.50 card raises expected cash by 10.00", () => {
	const { stall, order } = splitSale();
	assert.equal(stall.read("24.5", { received: "10" }).paid, undefined);
	assert.deepEqual([order.payMethod, order.tendered, order.change], ["bank", "10", "0"]);
	assert.equal(stall.cashUp().box.expected, "10");
	const rows = salesByMethod(stall.dayTotals()).map(({ name, sales, fees }) => [name, sales, fees]);
	assert.deepEqual(rows, [
		["Card", "14.5", "0.25"],
		["Cash", "10", "0"],
	]);
});

test("a card can pay the first part, but not more than is due", () => {
	const stall = selling("24.50");
	const { part } = stall.read("24.5", { method: CARD, received: "20" });
	assert.equal(stall.pay({ earlier: [part], received: "5" }).change, "0.5");
	assert.equal(stall.cashUp().box.expected, "4.5");
	assert.match(stall.read("24.5", { method: CARD, received: "25" }).tender.error, /more than/);
});

test("a split order's refund goes back by the methods chosen", () => {
	const { stall, order } = splitSale();
	const amounts = amountsAsPaid(order, "12.25");
	assert.deepEqual(amounts, { cash: "10", "bank:Card": "2.25" });
	const read = (typed) =>
		readShares({ key: SPLIT, amounts: typed }, methodsFor(order, stall.business()), "12.25", "USD");
	assert.deepEqual(read({ cash: "13" }), { left: "-0.75" });
	const payments = read(amounts).shares.map(({ method, amount }) =>
		returnBy(method, amount, stall.business()),
	);
	assert.throws(() => stall.refund(order, { payments: payments.slice(1) }), /must come to 12.25/);
	const refunded = stall.refund(order, { payments });
	assert.deepEqual([stall.cashUp().box.expected, stall.cashUp().takings.received], ["0", "12.25"]);
	assert.deepEqual(amountsAsPaid(refunded, "12.25"), { cash: "0", "bank:Card": "12.25" });
});

test("two phones each hand back 3.33 of three for 10.00, and the cash box knows", () => {
	const stall = selling("4");
	const order = stall.checkOut(
		stall.cartOf({ burger: 3 }, { discount: { type: "amount", value: "2" } }),
	);
	const payments = [{ kind: "cash", amount: "3.33" }];
	stall.refund(order, { payments });
	assert.equal(stall.refund(order, { payments }).balance, "0");
	assert.equal(stall.cashUp().box.expected, "3.34");
});

test("18.00 paid with 20.00, change kept: sales 18.00, tips 2.00, cash 20.00", () => {
	const stall = selling("18");
	const { change } = stall.read("18", { received: "20" }).tender;
	const order = stall.pay({ received: "20", tip: change });
	const figures = () => [stall.summary().sales, stall.summary().tips, stall.cashUp().box.expected];
	assert.deepEqual(
		[order.change, stall.summary().profit, ...figures()],
		["0", "18", "18", "2", "20"],
	);
	stall.cancel(order);
	assert.deepEqual(figures(), ["0", "0", "0"]);
});

test("tips are totalled by method and by seller", () => {
	const stall = selling("18");
	stall.addStaff("ben", { sales: true });
	stall.pay({ tip: "2" });
	stall.checkOut(stall.cartOf({ burger: 1 }, { sellerId: "ben" }), { method: CARD, tip: "3" });
	const { byMethod, bySeller } = tipsIn(stall.records(), stall.dayTotals());
	const listed = [...byMethod, ...bySeller].map(({ name, tips }) => `${name} ${tips}`);
	assert.deepEqual(listed, ["Card 3", "Cash 2", "ben 3", "Ana 2"]);
});

test("to 0.05, 7.52 is 7.50 in cash and 7.52 by card", () => {
	const stall = selling("7.52", { cashRounding: "0.05" });
	assert.equal(moneyOf(stall.pay({ method: CARD }).payments[0]), "7.52");
	const order = stall.pay({ received: "10" });
	assert.deepEqual([order.change, order.payments[0].rounding], ["2.5", "-0.02"]);
	assert.deepEqual([stall.summary().sales, stall.cashUp().box.expected], ["15.04", "7.5"]);
	stall.refund(order, { payments: [returnBy(CASH, "7.52", stall.business())] });
	assert.deepEqual([stall.summary().rounding, stall.cashUp().box.expected], ["0", "0"]);
});

test("a sale whose payments don't settle it is held", () => {
	const stall = selling("5");
	for (const payment of [{ amount: "4" }, { amount: "6" }, { amount: "5", rounding: "-0.02" }]) {
		const sale = saleOf("main", [{ productId: "burger", unitPrice: "5" }], {
			payments: [{ kind: "bank", ...payment }],
		});
		const { status, error } = stall.settle(stall.command("order.sell", sale), "owner");
		assert.deepEqual([status, error.field], ["held", "payments"]);
	}
});

test("a held sale keeps its split, tip and fee, and one with unreadable payments can be accepted", () => {
	const stall = selling("5");
	stall.addStaff("ben", {});
	const split = [
		{ kind: "cash", amount: "2" },
		{ kind: "bank", amount: "3", tip: "1", fee: "0.07" },
	];
	for (const payments of [split, "unreadable"]) {
		const command = stall.command(
			"order.sell",
			saleOf("main", [{ productId: "burger", unitPrice: "5" }], { payments }),
		);
		assert.equal(stall.settle(command, "ben").status, "held");
		stall.change((draft) => acceptHeldSale(draft, command.id, stall.now()));
	}
	const { sales, tips, fees } = stall.summary();
	assert.deepEqual([sales, tips, fees, stall.cashUp().box.expected], ["10", "1", "0.07", "7"]);
});

test("a named method stands for its kind, and stays in reports once it is deleted", () => {
	const stall = selling("5");
	const offered = () => methodsOf(stall.business()).map(methodName);
	assert.deepEqual(offered(), ["Cash", "Wallet", "Card"]);
	assert.throws(
		() => stall.send("payMethod.save", { ...CARD, id: "other", name: "card" }, { isNew: true }),
		/taken/,
	);
	stall.pay({ method: CARD });
	stall.send("payMethod.delete", { id: "card" });
	assert.deepEqual(offered(), ["Cash", "Wallet", "Bank"]);
	assert.equal(salesByMethod(stall.dayTotals())[0].name, "Card");
});

test("a hidden method leaves the checkout, but an order that it paid can still go back by it", () => {
	const stall = selling("5");
	const wallet = { id: "wallet", kind: "wallet", name: "Wallet" };
	const order = stall.pay({ method: { kind: "wallet" } });
	stall.send("payMethod.save", { ...wallet, hidden: true }, { isNew: true });
	assert.deepEqual(methodsOf(stall.business()).map(methodName), ["Cash", "Card"]);
	assert.deepEqual(methodsFor(order, stall.business()).map(methodName), ["Cash", "Wallet", "Card"]);
	assert.deepEqual(kindsByName(stall.business()).at(-1), { kind: "bank", names: ["Card"] });
	stall.send("payMethod.save", { ...wallet, hidden: false });
	assert.deepEqual(methodsOf(stall.business()).map(methodName), ["Cash", "Wallet", "Card"]);
});

test("a method keeps its QR code until that is removed, and takes only a JPEG", () => {
	const stall = selling("5");
	stall.send("payMethod.save", { ...CARD, qr: "/9j/AAAA" });
	stall.send("payMethod.save", { ...CARD, oneTap: true });
	assert.equal(stall.get("paymentQr", "card").picture, "/9j/AAAA");
	assert.throws(() => stall.send("payMethod.save", { ...CARD, qr: "<svg/>" }), /can't be read/);
	stall.send("payMethod.save", { ...CARD, qr: null });
	assert.equal(stall.get("paymentQr", "card"), undefined);
});
