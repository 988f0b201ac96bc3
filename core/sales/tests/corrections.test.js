/** Correcting a payment, and finding what happened to an order afterwards. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { CARD, createCheckoutStall } from "../../../dev/harness/checkoutStall.js";
import { DAY, HOUR } from "../../base/days.js";
import { orderRows } from "../../importing/csv/writeOrders.js";
import { addLine, newCart, priceCart } from "../cart.js";
import { orderListRows } from "../orderList.js";
import { paymentsOf } from "../payments.js";
import { correctedPayments, refundsInDoubt } from "../shares.js";

function soldForCash(settings = {}) {
	const stall = createCheckoutStall();
	stall.send("business.update", settings);
	stall.addProduct("bun", "3.76");
	const order = stall.checkOut(stall.cartOf({ bun: 2 }));
	const byCard = { shares: [{ method: CARD, amount: "7.52" }], tip: "0" };
	const payments = correctedPayments(paymentsOf(order), byCard, stall.business());
	return { stall, order, toCard: { payMethod: "bank", payments } };
}

test("two 4.50 buns, each with 1.00 off, come to 7.00", () => {
	const bun = (value) => ({
		productId: "bun",
		options: [],
		qty: 1,
		unitPrice: "4.5",
		discount: { type: "amount", value },
	});
	const totalOf = (...amountsOff) =>
		priceCart(
			amountsOff.reduce((cart, off) => addLine(cart, bun(off), "USD"), newCart("cart")),
			"USD",
		).total;
	assert.deepEqual(
		[totalOf("1", "1"), totalOf("1", "1", "1"), totalOf("9", "1")],
		["7", "10.5", "3.5"],
	);
});

test("correcting cash to a card drops the rounding and adds the fee", () => {
	const { stall, order, toCard } = soldForCash({ cashRounding: "0.05" });
	const short = { ...toCard, payments: [{ kind: "bank", amount: "7" }] };
	assert.throws(() => stall.correct(order, short), /must still come to 7.52/);
	stall.correct(order, toCard);
	const { rounding, fees } = stall.summary();
	assert.deepEqual([rounding, fees, stall.cashUp().box.expected], ["0", "0.13", "0"]);
});

test("a correction asks about the order's refund, and moves it only if told to", () => {
	for (const [movesIt, expected] of [
		[true, "0"],
		[false, "-3.76"],
	]) {
		const { stall, order, toCard } = soldForCash();
		const refunds = refundsInDoubt(stall.refund(order), paymentsOf(order), toCard.payments);
		assert.equal(refunds.length, 1);
		stall.correct(order, { ...toCard, refundIds: movesIt ? [refunds[0].id] : [] });
		assert.equal(stall.cashUp().box.expected, expected);
	}
});

test("of three phones' corrections the latest stands, in any order of arrival", () => {
	const methods = ["wallet", "bank", "wallet"];
	for (const arrival of ["012", "021", "102", "120", "201", "210"]) {
		const { stall, order } = soldForCash();
		const start = stall.now();
		stall.wait(3 * HOUR);
		for (const turn of arrival)
			stall.correct(order, { payMethod: methods[turn] }, { createdAt: start + turn * HOUR });
		const taken = stall.cashUp().takings.methods.map(({ name, net }) => `${name} ${net}`);
		assert.deepEqual(taken, ["Cash 0", "Wallet 7.52"], arrival);
	}
});

test("a correction that comes too late for the order still moves its refund", () => {
	const { stall, order } = soldForCash();
	const [{ id }] = stall.refund(order).log;
	const createdAt = stall.wait(HOUR);
	stall.correct(order, { payMethod: "bank" });
	const after = stall.correct(order, { payMethod: "wallet", refundIds: [id] }, { createdAt });
	assert.deepEqual([after.payMethod, after.log[0].method], ["bank", "wallet"]);
});

test("a correction made after seeing another stands, though its phone's clock is slow", () => {
	const { stall, order } = soldForCash();
	stall.wait(HOUR);
	const { methodAt } = stall.correct(order, { payMethod: "wallet" });
	const later = stall.correct(
		order,
		{ payMethod: "bank", seenAt: methodAt },
		{ createdAt: methodAt - 5000 },
	);
	assert.equal(later.payMethod, "bank");
});

test("today's refund of an earlier order is listed today, and exported with its date and method", () => {
	const { stall, order } = soldForCash();
	stall.wait(2 * DAY);
	const refunded = stall.refund(order, { method: "wallet" });
	const listed = (day) =>
		orderListRows([refunded], { from: day, to: day }).map(({ refund }) => refund?.amount ?? "sale");
	assert.deepEqual(
		["09", "10", "11"].map((date) => listed(`2027-01-${date}`)),
		[["sale"], [], ["3.76"]],
	);

	stall.send("business.update", { timeZone: "Pacific/Auckland" });
	const [row] = orderRows(refunded, { records: stall.records(), nameOf: () => "" });
	assert.deepEqual(
		[row.date, row.time, row["sold at"], row["refund date"], row["refund method"]],
		["2027-01-09", "12:00", "2027-01-09 12:00 UTC", "2027-01-11", "Wallet"],
	);
});

test("on Free, a new sale can't be backdated past the history, but one that was made still applies", () => {
	const stall = createCheckoutStall({ plan: "free" });
	const backdate = (days, isNew) =>
		stall.sell(
			[{ productId: "bun", unitPrice: "3" }],
			{ backdatedTo: stall.now() - days * DAY },
			{ isNew },
		);
	assert.throws(() => backdate(31, true), /before your plan's history/);
	assert.equal(stall.cancel(backdate(30, true)).voided, true);
	assert.equal(backdate(40, false).day, "2026-11-30");
});
