/** Saved discounts: their names, IDs and exemptions, and leaving one on until closing. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { createCheckoutStall } from "../../../dev/harness/checkoutStall.js";
import { DAY } from "../../base/days.js";
import { discountsByName, taxByRate } from "../../reports/breakdowns.js";
import { asGiven, discountLeftOn } from "../savedDiscounts.js";

const SENIOR = {
	id: "senior",
	name: "Senior",
	type: "percent",
	value: 20,
	asksId: true,
	taxExempt: true,
};
const LATE = { id: "late", name: "Last hour", type: "percent", value: 50, staysOn: true };

function openStall() {
	const stall = createCheckoutStall();
	for (const discount of [SENIOR, LATE]) stall.send("discount.save", discount);
	return {
		...stall,
		leaveOn: (id, options) => stall.send("discount.leaveOn", { id, locationId: "main" }, options),
		leftOn: (locationId = "main") =>
			discountLeftOn(stall.records().all("savedDiscount"), { locationId, day: stall.today() })?.id,
	};
}

test("112.00 including 12%, exempt and less 20%, is 80.00 on a line or on the order", () => {
	const stall = openStall();
	stall.send("taxRate.save", {
		id: "vat",
		name: "VAT",
		percent: 12,
		included: true,
		isDefault: true,
	});
	stall.addProduct("meal", 112);
	const discount = asGiven(stall.get("savedDiscount", "senior"), "SC-123");
	const cart = stall.cartOf({ meal: 1 });
	const onOrder = stall.checkOut({ ...cart, discount });
	const onLine = stall.checkOut({ ...cart, lines: [{ ...cart.lines[0], discount }] });

	assert.deepEqual([onOrder.total, onLine.total], ["80", "80"]);
	const kept = { name: "Senior", idNumber: "SC-123", taxExempt: true };
	assert.deepEqual([onOrder.namedDiscount, onLine.lines[0].namedDiscount], [kept, kept]);
	assert.deepEqual(discountsByName(stall.dayTotals()), [
		{ id: "saved:Senior", name: "Senior", isDeal: false, orders: "2", amount: "40" },
	]);
	assert.deepEqual(taxByRate(stall.dayTotals()), [
		{ id: "exempt:VAT", name: "VAT exempt", sales: "160", tax: "0" },
	]);
});

test("a seller leaves a discount on at one location, until the day ends", () => {
	const stall = openStall();
	stall.addStaff("ana", { sales: true });
	stall.leaveOn("late", { memberId: "ana" });
	stall.send("discount.save", { ...LATE, value: 40 });
	assert.equal(stall.leftOn(), "late");
	assert.equal(stall.leftOn("pier"), undefined);
	stall.wait(DAY);
	assert.equal(stall.leftOn(), undefined);
});

test("one discount is on at a time, and only one that the owner lets stay on", () => {
	const stall = openStall();
	stall.send("discount.save", { ...LATE, id: "rain", name: "Rain" });
	stall.leaveOn("late");
	stall.leaveOn("rain");
	assert.equal(stall.leftOn(), "rain");
	stall.leaveOn(null);
	assert.equal(stall.leftOn(), undefined);
	stall.leaveOn("senior");
	assert.equal(stall.leftOn(), undefined);
	stall.leaveOn("late");
	stall.send("discount.save", { ...LATE, staysOn: false });
	assert.equal(stall.leftOn(), undefined);
});

test("yesterday's end, synced late, leaves today's discount on", () => {
	const stall = openStall();
	const createdAt = stall.now();
	stall.wait(DAY);
	stall.leaveOn("late");
	stall.leaveOn(null, { createdAt });
	assert.equal(stall.leftOn(), "late");
});

test("a discount that makes no sense, or whose name is taken, is refused", () => {
	const stall = openStall();
	const save = (changes) => () =>
		stall.send("discount.save", { ...LATE, ...changes }, { isNew: true });
	assert.throws(save({ value: 101 }), /more than 100%/);
	assert.throws(save({ value: 0 }), /more than 0/);
	assert.throws(save({ asksId: true }), /can't stay on/);
	assert.throws(save({ name: "senior" }), /name is taken/);
});
