/** Settings, plans and shifts, with work that reaches the server late. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "../../base/days.js";
import { hasFeature, historyStart, planOf } from "../plans.js";
import { createStall, saleOf } from "../../../dev/harness/stall.js";

const TEA = [{ productId: "tea", unitPrice: "3" }];

test("a setting from a phone that was offline leaves the others as they have since become", () => {
	const stall = createStall({ dailyGoal: "80" });
	const before = stall.records().business;
	const offline = stall.command("business.update", { name: "Early Bird" });
	stall.send("business.update", { currency: "EUR" });
	stall.settle(offline);
	assert.deepEqual(stall.records().business, { ...before, name: "Early Bird", currency: "EUR" });
	stall.send("business.update", { dailyGoal: "" });
	assert.equal(stall.records().business.dailyGoal, null);
});

test("a sale keeps its day when the time zone changes, and so does today", () => {
	const stall = createStall();
	const { id } = stall.sell(TEA);
	stall.send("business.update", { ...stall.records().business, timeZone: "Pacific/Honolulu" });
	stall.send("order.method", { orderId: id, payMethod: "bank" });
	assert.deepEqual([stall.get("order", id).day, stall.sell(TEA).day], ["2027-01-09", "2027-01-09"]);
	assert.deepEqual(stall.get("tillTotal", "main:2027-01-09").figures.methods, {
		bank: { orders: "1", sales: "3" },
		cash: { orders: "1", sales: "3" },
	});
});

test("Saturday's shift can sync on Monday, and a sale made on Monday is held", () => {
	const stall = createStall();
	const saturday = stall.today();
	stall.addStaff("Ben", { sales: true }, []);
	stall.send("event.save", {
		id: "fair",
		name: "Fair",
		locationId: "main",
		startDate: saturday,
		endDate: saturday,
		shifts: [{ memberId: "Ben", date: saturday }],
	});
	const ringUp = () => stall.command("order.sell", saleOf("main", TEA));
	const onShift = ringUp();
	stall.wait(2 * DAY);
	const statuses = [onShift, ringUp()].map((sale) => stall.settle(sale, "Ben").status);
	assert.deepEqual([statuses, stall.summary(saturday).sales], [["applied", "held"], "3"]);
});

test("an unknown plan is Free", () => {
	const business = { plan: "platinum" };
	assert.deepEqual(
		[planOf(business).id, hasFeature(business, "purchases"), historyStart(business, "2027-01-31")],
		["free", false, "2027-01-01"],
	);
});

test("a currency that would round a price is refused until that price is changed", () => {
	const stall = createStall();
	const changeToYen = () => stall.send("business.update", { currency: "JPY" }, { isNew: true });
	stall.addProduct("tea", "3.5");
	assert.throws(changeToYen, /JPY has too few decimals for the prices of tea\./);
	stall.addProduct("tea", "350");
	changeToYen();
	assert.equal(stall.records().business.currency, "JPY");
});
