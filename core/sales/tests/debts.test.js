/** Paying later: the sale counts on its day, and the money on the day that it arrives. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { CARD, createCheckoutStall } from "../../../dev/harness/checkoutStall.js";
import { DAY } from "../../base/days.js";
import { cashUp } from "../cashUp.js";
import { debtorsOf, debtStateOf, namesFitting, spreadOverDebts } from "../debts.js";
import { readPart } from "../laterPayments.js";
import { orderListRows } from "../orderList.js";
import { paymentBy } from "../payments.js";
import { queueAt } from "../queue.js";

const cash = (amount) => [{ kind: "cash", amount }];

function openStall() {
	const stall = createCheckoutStall();
	stall.addStaff("ben", { sales: true });
	const act = (type, order, payload, options) => {
		stall.send(type, { orderId: order.id, ...payload }, options);
		return stall.get("order", order.id);
	};
	return {
		...stall,
		act,
		owe: (customer, unitPrice, rest) =>
			stall.sell([{ productId: "bun", unitPrice }], {
				customer,
				payLater: true,
				payments: [],
				...rest,
			}),
		collect: (order, amount, options) =>
			act("order.collect", order, { payments: cash(amount) }, options),
		debtors: () => debtorsOf(stall.records().all("order")),
		cashOn: (day) => stall.cashUp(day).box.expected,
		audited: () =>
			stall
				.records()
				.all("auditEntry")
				.map(({ action, details }) => `${action} ${details.amount}`),
	};
}

test("paying later needs a name", () => {
	assert.throws(() => openStall().owe(" ", "10"), /Enter the name of who will pay later/);
});

test("an unpaid order is queued and is a sale that day, and its money counts as it arrives, in parts", () => {
	const stall = openStall();
	const order = stall.owe("Jo", "30", { payments: cash("5") });
	assert.deepEqual(queueAt(stall.records(), "main", stall.today()).map(debtStateOf), ["unpaid"]);
	stall.wait(DAY);
	assert.equal(stall.collect(order, "10", { memberId: "ben" }).balance, "15");
	stall.wait(DAY);
	assert.equal(debtStateOf(stall.collect(order, "15")), null);

	const days = ["2027-01-09", "2027-01-10", "2027-01-11"];
	assert.deepEqual(days.map(stall.cashOn), ["5", "10", "15"]);
	assert.deepEqual(
		days.map((day) => stall.summary(day).sales),
		["30", "0", "0"],
	);
	assert.deepEqual(stall.debtors(), []);
	const listed = orderListRows(stall.records().all("order"), { from: days[1] });
	assert.deepEqual(
		listed.map(({ payment }) => payment.amount),
		["15", "10"],
	);
});

test("an old debt stays owed, but leaves the queue", () => {
	const stall = openStall();
	stall.owe("Jo", "30");
	stall.wait(3 * DAY);
	assert.deepEqual(queueAt(stall.records(), "main", stall.today()), []);
	assert.equal(stall.debtors()[0].owed, "30");
});

test("balances add up by customer, however the name was typed", () => {
	const stall = openStall();
	for (const [name, price] of Object.entries({ "Jo Lee": 4, Sam: 5, "jo  lee": 6 })) {
		stall.owe(name, price);
	}
	assert.deepEqual(
		stall.debtors().map(({ customer, owed }) => `${customer} ${owed}`),
		["Jo Lee 10", "Sam 5"],
	);
});

test("earlier names are offered once each, as they fit what is typed", () => {
	const names = ["José", "Sam", "JOSÉ", "", "Jo"];
	assert.deepEqual(namesFitting(names, "", 2), ["José", "Sam"]);
	assert.deepEqual(namesFitting(names, "jose", 5), ["José"]);
});

test("one payment clears the oldest orders first, and its fee counts once", () => {
	const stall = openStall();
	const orders = ["4", "12", "9"].map((price) => stall.owe("Jo", price));
	const payment = paymentBy(CARD, { amount: "14.5" }, stall.business());
	for (const payload of spreadOverDebts([payment], orders)) stall.send("order.collect", payload);
	assert.deepEqual(
		orders.map(({ id }) => stall.get("order", id).balance),
		["0", "1.5", "9"],
	);
	assert.equal(stall.summary().fees, "0.25");
	assert.match(readPart("10.51", "10.5", "USD").error, /more than is left/);
});

test("the owner's write-off lowers profit on its day, and a later payment reverses it", () => {
	const stall = openStall();
	const order = stall.owe("Jo", "30");
	stall.wait(DAY);
	assert.throws(() => stall.act("order.writeOff", order, {}, { memberId: "ben" }), {
		code: "forbidden",
	});
	stall.act("order.writeOff", order);
	assert.equal(debtStateOf(stall.act("order.writeOff", order)), "writtenOff");
	assert.equal(stall.summary(stall.today()).profit, "-30");
	stall.wait(DAY);
	assert.equal(stall.collect(order, "20").writtenOff, "10");
	assert.equal(stall.summary(stall.today()).profit, "20");

	assert.equal(stall.act("order.undoWriteOff", order).balance, "10");
	assert.equal(stall.summary().profit, "30");
	assert.deepEqual(stall.audited(), ["writeOff 30", "undoWriteOff 30"]);
});

test("a refund clears debt before it returns money", () => {
	const stall = openStall();
	const order = stall.owe("Jo", "30");
	stall.collect(order, "12");
	assert.equal(stall.refund(order).balance, "0");
	assert.equal(stall.cashUp().box.refunds, "12");
	assert.equal(stall.cashOn(), "0");
});

test("a void ends the debt, and hands back what had been paid", () => {
	const stall = openStall();
	stall.cancel(stall.collect(stall.owe("Jo", "30"), "12"));
	assert.deepEqual(stall.debtors(), []);
	assert.equal(stall.cashOn(), "0");
});

test("two phones collect one debt: both payments stay, and it is overpaid until that is returned", () => {
	const stall = openStall();
	const order = stall.owe("Jo", "30");
	stall.collect(order, "30");
	assert.equal(debtStateOf(stall.collect(order, "30", { memberId: "ben" })), "overpaid");
	assert.equal(stall.debtors()[0].overpaid, "30");
	assert.equal(stall.cashOn(), "60");

	stall.wait(DAY);
	assert.equal(stall.act("order.payBack", order, { payments: cash("30") }).balance, "0");
	const { box, takings } = stall.cashUp();
	assert.deepEqual([box.sales, box.refunds, takings.cash.orders], ["0", "30", "0"]);
	assert.equal(stall.summary().sales, "30");
});

test("staff undo a payment on its own day, and the owner on any", () => {
	const stall = openStall();
	const order = stall.owe("Jo", "30");
	stall.wait(DAY);
	stall.collect(order, "10");
	const { payments } = stall.collect(order, "20");
	const undo = ({ id }, memberId) =>
		stall.act("order.undoPayment", order, { paymentId: id }, { memberId });
	undo(payments[0], "ben");
	assert.equal(undo(payments[0], "ben").balance, "10");
	stall.wait(DAY);
	assert.throws(() => undo(payments[1], "ben"), /Only the owner/);
	assert.equal(undo(payments[1], "owner").balance, "30");
	assert.equal(stall.cashOn("2027-01-10"), "0");
	assert.deepEqual(stall.audited(), ["undoPayment 10", "undoPayment 20"]);
});

test("correcting how the first part was paid leaves later payments alone", () => {
	const stall = openStall();
	const order = stall.collect(stall.owe("Jo", "30", { payments: cash("5") }), "10");
	assert.equal(stall.correct(order, { payMethod: "wallet" }).balance, "15");
	assert.equal(stall.cashOn(), "10");
});

test("a debt that is paid after the cash was counted doesn't make the count short", () => {
	const stall = openStall();
	const order = stall.owe("Jo", "30");
	stall.send("cash.record", { locationId: "main", day: stall.today(), kind: "count", amount: 0 });
	stall.collect(order, "30");
	const { box } = cashUp(stall.records().all("tillTotal")[0], stall.records().all("cashEntry"));
	assert.deepEqual([box.expected, box.difference], ["30", "0"]);
});
