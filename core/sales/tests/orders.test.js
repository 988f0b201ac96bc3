/** An order after it is paid: its stages, voids, refunds and corrections. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, MINUTE } from "../../base/days.js";
import { eventOn } from "../../events/events.js";
import { givenBackOf, leftToRefund } from "../orders.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

const ROLL = { productId: "roll", unitPrice: "80" };

/** Each roll takes 2 of the 10 eggs, which cost 5 each. */
function rollStall() {
	const stall = createStall();
	stall.addItem("egg", { stock: 10, unitCost: "5" });
	stall.addProduct("roll", "80", { recipe: recipeOf({ egg: 2 }) });
	stall.addStaff("ben", { sales: true });
	const change = (type, defaults) => (order, details, options) => {
		stall.send(type, { orderId: order.id, ...defaults, ...details }, options);
		return stall.get("order", order.id);
	};
	const why = { reason: "Mistake", made: false };
	return Object.assign(stall, {
		move: change("order.status"),
		correct: change("order.method", { payMethod: "bank" }),
		void: change("order.void", why),
		refund: change("order.refund", { ...why, method: "cash", lines: [{ index: 0, qty: 1 }] }),
	});
}

test("the last status written wins, whichever arrives first", () => {
	const stall = rollStall();
	const order = stall.sell([ROLL]);
	const seenAt = order.statusAt;
	stall.wait(5 * MINUTE);
	stall.move(order, { status: "ready", seenAt }, { createdAt: seenAt + 2 * MINUTE });
	const late = stall.move(order, { status: "preparing", seenAt }, { createdAt: seenAt + MINUTE });
	assert.equal(late.status, "ready");
});

test("a status set after seeing another counts as later, even by a slow clock", () => {
	const stall = rollStall();
	const order = stall.sell([ROLL]);
	stall.wait(5 * MINUTE);
	const { statusAt } = stall.move(order, { status: "ready", seenAt: order.statusAt });
	const slow = { createdAt: statusAt - MINUTE };
	assert.equal(stall.move(order, { status: "claimed", seenAt: statusAt }, slow).status, "claimed");
});

test("80 less 15 refunds 65", () => {
	const stall = rollStall();
	const order = stall.refund(stall.sell([{ ...ROLL, discount: { type: "amount", value: "15" } }]));
	assert.equal(order.refunded, "65");
	assert.equal(givenBackOf(order), "refunded");
	assert.equal(stall.stock("egg"), "10");
});

test("of lines 60 and 40 less 10, the second refunds 36", () => {
	const stall = rollStall();
	const lines = ["60", "40"].map((unitPrice) => ({ ...ROLL, unitPrice }));
	const sold = stall.sell(lines, { discount: { type: "amount", value: "10" } });
	const order = stall.refund(sold, { lines: [{ index: 1, qty: 1 }] });
	assert.equal(order.refunded, "36");
	assert.equal(givenBackOf(order), "partRefunded");
	assert.deepEqual(leftToRefund(order), [{ index: 0, qty: 1 }]);
	assert.equal(stall.summary().sales, "54");
});

test("two phones that void one order make one reversal", () => {
	const stall = rollStall();
	const sold = stall.sell([ROLL]);
	stall.void(sold);
	assert.equal(stall.void(sold, {}, { memberId: "ben" }).log.length, 1);
	assert.equal(stall.stock("egg"), "10");
	assert.equal(stall.summary().sales, "0");
});

for (const way of ["void", "refund"]) {
	test(`a ${way} of food that was made is waste, and restocks nothing`, () => {
		const stall = rollStall();
		stall[way](stall.sell([ROLL]), { made: true });
		assert.equal(stall.stock("egg"), "8");
		assert.equal(stall.summary().profit, "-10");
	});

	test(`a ${way} needs a reason, and to know whether the food was made`, () => {
		const stall = rollStall();
		const order = stall.sell([ROLL]);
		assert.throws(() => stall[way](order, { reason: " " }), /Say why/);
		assert.throws(() => stall[way](order, { made: null }), /whether the food was made/);
	});
}

test("only a whole, unrefunded order can be voided, on the day it was rung up", () => {
	const stall = rollStall();
	const [partRefunded, voided, old] = [2, 1, 1].map((qty) => stall.sell([{ ...ROLL, qty }]));
	stall.refund(partRefunded);
	assert.throws(() => stall.void(partRefunded), /Refund the rest/);
	stall.void(voided);
	assert.throws(() => stall.refund(voided), /was voided/);
	const backdated = stall.sell([ROLL], { backdatedTo: stall.now() - 2 * DAY });
	assert.equal(givenBackOf(stall.void(backdated)), "voided");
	stall.wait(DAY);
	assert.throws(() => stall.void(old), /refunded, but not voided/);
});

test("a refund counts on the day that the money leaves", () => {
	const stall = rollStall();
	const order = stall.sell([ROLL]);
	stall.wait(DAY);
	stall.refund(order);
	assert.equal(stall.summary(order.day).sales, "80");
	assert.equal(stall.summary(stall.today()).sales, "-80");
});

test("staff change that day's orders and the owner any, and the log says who and when", () => {
	const stall = rollStall();
	const order = stall.sell([{ ...ROLL, qty: 2 }]);
	const asBen = { memberId: "ben" };
	stall.correct(order, {}, asBen);
	stall.refund(order, {}, asBen);
	stall.wait(DAY);
	assert.throws(() => stall.refund(order, {}, asBen), /Only the owner/);
	assert.throws(() => stall.correct(order, { payMethod: "cash" }, asBen), /Only the owner/);
	const { log } = stall.correct(order, { payMethod: "wallet" });
	assert.deepEqual(
		log.map(({ type, memberId, at }) => [type, memberId, at]),
		[
			["method", "ben", order.createdAt + 1000],
			["refund", "ben", order.createdAt + 2000],
			["method", "owner", stall.now()],
		],
	);
});

test("a sale or expense belongs to the event at its location on its day", () => {
	const stall = rollStall();
	stall.addLocation("pier");
	const day = stall.today();
	stall.send("event.save", {
		id: "fair",
		name: "Fair",
		locationId: "main",
		startDate: day,
		endDate: day,
	});
	stall.send("expense.save", {
		id: "ice",
		locationId: "main",
		amount: "5",
		category: "other",
		day,
	});
	const eventOf = (record) => eventOn(stall.records(), record.locationId, record.day)?.id;
	assert.equal(eventOf(stall.sell([ROLL])), "fair");
	assert.equal(eventOf(stall.get("expense", "ice")), "fair");
	assert.equal(eventOf(stall.sell([ROLL], { locationId: "pier" })), undefined);
	stall.wait(DAY);
	assert.equal(eventOf(stall.sell([ROLL])), undefined);
});
