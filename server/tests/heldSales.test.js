/** Removing a member, and the owner's say over sales that were held. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { cashUp } from "@awning/core/sales/cashUp.js";
import { HOUR } from "@awning/core/base/days.js";
import { heldTotals, laterChanges } from "@awning/core/sync/heldSummaries.js";
import { hire, signIn } from "../../dev/harness/actors.js";
import { startScratchServer } from "../../dev/server.js";
import { openTeaStall, teaSale } from "./support/teaStall.js";

const server = await startScratchServer();
after(server.stop);

const isRemoval = (error) => error.code === "removed" && error.details.status === 401;
const decide = (owner, verdict, sales) =>
	owner.http.post(`/held-sales/${verdict}`, { ids: sales.map(({ id }) => id) });

async function stallWithRemovedStaff() {
	const owner = await openTeaStall(server, { plan: "foodOpsPro" });
	const staff = await hire(server, owner);
	await owner.http.delete(`/members/${staff.account.memberId}`);
	return { owner, staff };
}

test("a removed member gets 401, and signs in again to no business", async () => {
	const { owner, staff } = await stallWithRemovedStaff();
	await assert.rejects(staff.records(), isRemoval);
	assert.equal((await signIn(server, staff.account.email)).account.businessId, null);
	await assert.rejects(owner.http.delete(`/members/${owner.account.memberId}`), /can't be removed/);
});

test("their last sales are held with their later changes, and count once when accepted", async () => {
	const { owner, staff } = await stallWithRemovedStaff();
	const kept = teaSale(staff);
	const voided = teaSale(staff);
	const outbox = [
		kept,
		voided,
		staff.command("order.method", { orderId: kept.id, payMethod: "wallet" }),
		staff.command("order.status", { orderId: kept.id, status: "ready", seenAt: 0 }),
		staff.command("order.void", { orderId: voided.id, reason: "Left", made: false }),
		staff.command("product.soldOut", {
			productId: "tea",
			locationId: staff.locationId,
			soldOut: true,
		}),
	];
	await assert.rejects(staff.push(outbox), isRemoval);
	await assert.rejects(staff.push(outbox), isRemoval);
	const before = await owner.records();
	const held = before.get("heldSale", kept.id);
	assert.equal(held.reason, "Ben is no longer on the team.");
	assert.deepEqual(
		laterChanges(held).map(({ type }) => type),
		["order.method", "order.status"],
	);
	assert.deepEqual(heldTotals(before.all("heldSale")), [{ currency: "USD", total: "6" }]);
	assert.deepEqual([before.all("order"), before.get("product", "tea").soldOutAt], [[], []]);
	assert.equal(await owner.cups(), "10");

	const twice = await Promise.all([1, 2].map(() => decide(owner, "accept", [kept, voided])));
	assert.deepEqual(twice, [{ failed: [] }, { failed: [] }]);
	await assert.rejects(staff.push(outbox), isRemoval);
	const records = await owner.records();
	const { staffId, payMethod, status, soldAt } = records.get("order", kept.id);
	assert.deepEqual(
		[staffId, payMethod, status, soldAt],
		[staff.account.memberId, "wallet", "ready", held.at],
	);
	assert.equal(records.get("order", voided.id).voided, true);
	assert.deepEqual(records.all("heldSale"), []);
	assert.equal(await owner.cups(), "8");
});

test("a held sale that was cleared with the whole queue isn't queued again when accepted", async () => {
	const { owner, staff } = await stallWithRemovedStaff();
	const sale = teaSale(staff);
	const moves = [{ orderId: sale.id, status: "claimed", seenAt: 0 }];
	const clearing = staff.command("queue.move", { locationId: staff.locationId, moves });
	await assert.rejects(staff.push([sale, clearing]), isRemoval);
	await decide(owner, "accept", [sale]);
	assert.equal((await owner.records()).get("order", sale.id).status, "claimed");
});

test("a dismissed sale never counts, and doesn't come back", async () => {
	const { owner, staff } = await stallWithRemovedStaff();
	const sale = teaSale(staff);
	await assert.rejects(staff.push([sale]), isRemoval);
	await decide(owner, "dismiss", [sale]);
	await assert.rejects(staff.push([sale]), isRemoval);
	await decide(owner, "accept", [sale]);
	const records = await owner.records();
	assert.deepEqual(
		[records.all("heldSale"), records.all("order"), await owner.cups()],
		[[], [], "10"],
	);
});

test("a sale made after its right or assignment was withdrawn is held", async () => {
	const owner = await openTeaStall(server, { plan: "foodOpsPro" });
	const staff = await hire(server, owner);
	const withdrawals = [
		[{ rights: {}, assignments: [{ locationId: owner.locationId }] }, /Sales right/],
		[{ rights: { sales: true }, assignments: [] }, /isn't assigned/],
	];
	for (const [change, reason] of withdrawals) {
		await owner.http.put(`/members/${staff.account.memberId}`, { name: "Ben", ...change });
		const [{ id }] = await staff.push([teaSale(staff)]);
		assert.match((await owner.records()).get("heldSale", id).reason, reason);
	}
});

test("a short tender and a future date can be accepted, and a damaged sale blocks neither", async () => {
	const owner = await openTeaStall(server);
	const faults = [{ lines: "?" }, { tendered: "1" }, { backdatedTo: Date.now() + HOUR }];
	const sales = faults.map((fault) => teaSale(owner, fault));
	await owner.push(sales);
	const { failed } = await decide(owner, "accept", sales);
	const records = await owner.records();
	for (const left of [failed, records.all("heldSale")]) {
		assert.deepEqual(
			left.map(({ id }) => id),
			[sales[0].id],
		);
	}
	assert.equal(records.get("order", sales[1].id).tendered, "3");
	assert.equal(await owner.cups(), "6");
});

const GIVEN_BACK = { reason: "Cold", made: false, method: "cash", lines: [{ index: 0, qty: 1 }] };

/** Ben has sold two teas, which the server has. */
async function stallWithTwoSales() {
	const owner = await openTeaStall(server, { plan: "foodOpsPro" });
	const staff = await hire(server, owner);
	const sales = ["B1", "B2"].map((number) => teaSale(staff, { number }));
	await staff.apply(sales);
	const [refund, cancel] = ["order.refund", "order.void"].map((type, index) =>
		staff.command(type, { orderId: sales[index].id, ...GIVEN_BACK }),
	);
	async function books() {
		const records = await owner.records();
		const { expected } = cashUp(records.all("tillTotal")[0], records.all("cashEntry")).box;
		return { expected, held: records.all("heldSale") };
	}
	return { owner, staff, refund, cancel, books };
}

test("a removed member's refund, void and cash paid out wait for the owner, and count once", async () => {
	const { owner, staff, refund, cancel, books } = await stallWithTwoSales();
	await owner.http.delete(`/members/${staff.account.memberId}`);
	const [{ locationId, day }] = (await owner.records()).all("order");
	const ice = staff.command("cash.record", { locationId, day, kind: "paidOut", amount: 20 });
	const outbox = [refund, cancel, ice, staff.command("cash.correct", { id: ice.id, amount: 2 })];
	await assert.rejects(staff.push(outbox), isRemoval);
	const { expected, held } = await books();
	assert.equal(expected, "6");
	assert.deepEqual(held.map(({ change }) => [change.name, change.number, change.total]).sort(), [
		["Paid out", undefined, "-20"],
		["Refund", "B1", "-3"],
		["Void", "B2", "-3"],
	]);
	assert.deepEqual(heldTotals(held), []);

	assert.deepEqual(await decide(owner, "accept", held), { failed: [] });
	await assert.rejects(staff.push(outbox), isRemoval);
	assert.deepEqual([await books(), await owner.cups()], [{ expected: "-2", held: [] }, "10"]);
	const [entry] = (await owner.records()).get("order", refund.payload.orderId).log;
	assert.equal(entry.memberId, staff.account.memberId);
});

test("a held refund that the owner has made meanwhile isn't paid out twice", async () => {
	const { owner, staff, refund, books } = await stallWithTwoSales();
	await owner.http.delete(`/members/${staff.account.memberId}`);
	await assert.rejects(staff.push([refund]), isRemoval);
	await owner.send(refund.type, refund.payload);
	const { failed } = await decide(owner, "accept", [refund]);
	assert.match(failed[0].message, /already been refunded/);
	await decide(owner, "dismiss", [refund]);
	assert.deepEqual(await books(), { expected: "3", held: [] });
});

test("the undoing of a held refund or void is held with it, even once the right is back", async () => {
	const { owner, staff, refund, cancel, books } = await stallWithTwoSales();
	const terms = { name: "Ben", assignments: [{ locationId: owner.locationId }] };
	const allow = (sales) =>
		owner.http.put(`/members/${staff.account.memberId}`, { ...terms, rights: { sales } });
	await allow(false);
	await staff.push([refund, cancel]);
	await allow(true);
	const results = await staff.push([
		staff.command("order.undoRefund", { orderId: refund.payload.orderId, refundId: refund.id }),
		staff.command("order.undoVoid", { orderId: cancel.payload.orderId, voidIds: [cancel.id] }),
	]);
	assert.deepEqual(
		results.map(({ status }) => status),
		["held", "held"],
	);
	await decide(owner, "accept", [refund, cancel]);
	assert.deepEqual([await books(), await owner.cups()], [{ expected: "6", held: [] }, "6"]);
});

test("a held sale whose void was undone counts when it is accepted", async () => {
	const { owner, staff } = await stallWithRemovedStaff();
	const sale = teaSale(staff);
	const cancel = staff.command("order.void", { orderId: sale.id, ...GIVEN_BACK });
	const undo = staff.command("order.undoVoid", { orderId: sale.id, voidIds: [cancel.id] });
	await assert.rejects(staff.push([sale, cancel, undo]), isRemoval);
	await decide(owner, "accept", [sale]);
	const records = await owner.records();
	const { voided, log } = records.get("order", sale.id);
	assert.deepEqual(
		[voided, log.length, records.all("heldSale"), await owner.cups()],
		[false, 2, [], "8"],
	);
});
