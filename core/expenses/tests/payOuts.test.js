/** A pay-out that is also an expense. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { createStall } from "../../../dev/harness/stall.js";

const ICE = {
	locationId: "main",
	day: "2027-01-09",
	kind: "paidOut",
	amount: 150,
	note: "Ice",
	category: "supplies",
};

test("ice that is paid out as an expense is entered, corrected and removed once", () => {
	const stall = createStall();
	const id = stall.send("cash.record", ICE);
	assert.equal(stall.get("cashEntry", id).amount, "150");
	assert.equal(stall.get("expense", id).note, "Ice");
	assert.equal(stall.summary().profit, "-150");
	stall.send("cash.correct", { id, amount: 15, note: "Ice" });
	assert.deepEqual(stall.summary().expensesByCategory, { supplies: "15" });
	stall.send("cash.delete", { id });
	assert.deepEqual(stall.records().all("expense"), []);
	assert.equal(stall.summary().profit, "0");
});

test("the tick can be added and taken away later", () => {
	const stall = createStall();
	const id = stall.send("cash.record", { ...ICE, category: undefined });
	assert.equal(stall.summary().expenses, "0");
	stall.send("cash.correct", { ...ICE, id });
	stall.send("cash.correct", { ...ICE, id });
	assert.equal(stall.summary().expenses, "150");
	stall.send("cash.correct", { ...ICE, id, category: null });
	assert.equal(stall.summary().expenses, "0");
	assert.equal(stall.get("cashEntry", id).amount, "150");
});

test("correcting the note leaves an amount that was edited on the expense", () => {
	const stall = createStall();
	const id = stall.send("cash.record", ICE);
	stall.send("expense.save", { ...ICE, id, amount: 200, supplier: "Polar" });
	stall.send("cash.correct", { id, amount: 150, note: "Crushed ice" });
	const { amount, note, supplier } = stall.get("expense", id);
	assert.deepEqual([amount, note, supplier], ["200", "Crushed ice", "Polar"]);
});

test("only a pay-out can be an expense, and only for someone with that right", () => {
	const stall = createStall();
	stall.addStaff("sam", { sales: true });
	assert.throws(() => stall.send("cash.record", { ...ICE, kind: "float" }), /Only a pay-out/);
	assert.throws(() => stall.send("cash.record", ICE, { memberId: "sam" }), { code: "forbidden" });
	assert.deepEqual(stall.records().all("cashEntry"), []);
});

test("the audit log keeps a change to the pay-out beside the change to its expense", () => {
	const stall = createStall();
	const id = stall.send("cash.record", ICE);
	stall.send("cash.correct", { id, amount: 15, note: "Ice" });
	stall.send("cash.delete", { id });
	const logged = stall.records().all("auditEntry");
	assert.deepEqual(logged.map(({ action }) => action).sort(), [
		"cashCorrected",
		"cashDeleted",
		"expenseCorrected",
		"expenseDeleted",
	]);
});
