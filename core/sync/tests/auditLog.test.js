/** The owner's list of voids, refunds, discounts, corrections and cash edits. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { createStall } from "../../../dev/harness/stall.js";
import { DAY } from "../../base/days.js";

const BEN = { memberId: "ben" };
const TEA = { productId: "tea", unitPrice: "10" };

function stallWithBen() {
	const stall = createStall();
	stall.addStaff("ben", { sales: true, expenses: true });
	const logged = () =>
		stall
			.records()
			.all("auditEntry")
			.map(({ action, memberId, details }) =>
				[memberId, action, details.was?.amount, details.amount].filter(Boolean).join(" "),
			);
	return { stall, logged };
}

test("each discount, void, refund and correction is logged once, and a plain sale isn't", () => {
	const { stall, logged } = stallWithBen();
	const discount = { type: "amount", value: "1" };
	const orderId = stall.sell([{ ...TEA, discount }], { discount }, BEN).id;
	const why = { orderId, reason: "Cold", made: false };
	stall.sell([TEA]);
	stall.send("order.status", { orderId, status: "ready", seenAt: 0 });
	const voidIds = [stall.send("order.void", why, BEN), stall.send("order.void", why)];
	stall.send("order.undoVoid", { orderId, voidIds });
	stall.send("order.method", { orderId, payMethod: "bank" }, BEN);
	stall.send("order.method", { orderId, payMethod: "bank" });
	const lines = [{ index: 0, qty: 1 }];
	const refundId = stall.send("order.refund", { ...why, lines, method: "bank" }, BEN);
	stall.send("order.undoRefund", { orderId, refundId });
	assert.deepEqual(logged(), [
		"ben discount 2",
		"ben void 8",
		"owner undoVoid 8",
		"ben method 8",
		"ben refund 8",
		"owner undoRefund 8",
	]);
});

test("every change to cash or an expense is logged with its old value", () => {
	const { stall, logged } = stallWithBen();
	const place = { locationId: "main", day: stall.today() };
	const id = stall.send("cash.record", { ...place, kind: "count", amount: 80 }, BEN);
	const { at } = stall.get("cashEntry", id);
	stall.send("cash.correct", { id, amount: 90 });
	const corrected = stall.get("cashEntry", id);
	assert.deepEqual([corrected.memberId, corrected.at, corrected.log[0].amount], ["ben", at, "80"]);
	stall.send("cash.record", { ...place, kind: "count", amount: 100 }, BEN);
	stall.send("cash.delete", { id }, BEN);
	const gas = { ...place, id: "gas", category: "other" };
	for (const amount of [5, 5, 50]) stall.send("expense.save", { ...gas, amount }, BEN);
	stall.send("expense.delete", gas, BEN);
	stall.wait(DAY);
	stall.send("cash.record", { ...place, kind: "paidOut", amount: 7 });
	assert.deepEqual(logged(), [
		"owner cashCorrected 80 90",
		"ben cashReplaced 90 100",
		"ben cashDeleted 90",
		"ben expenseCorrected 5 50",
		"ben expenseDeleted 50",
		"owner cashBackdated 7",
	]);
});
