/** Pulling changes, snapshots and history. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { addDays, DAY } from "@awning/core/base/days.js";
import { Records } from "@awning/core/records/records.js";
import { hire } from "../../dev/harness/actors.js";
import { startScratchServer } from "../../dev/server.js";
import { pullChanges } from "../../dev/harness/pullChanges.js";
import { pruneExpired } from "../services/prune.js";
import { openTeaStall, teaSale } from "./support/teaStall.js";

const server = await startScratchServer();
after(server.stop);

const pull = (actor, since) => actor.http.get("/sync", { params: { since } });
const sales = (owner, count) => Array.from({ length: count }, () => teaSale(owner));

test("a pull has only what changed since its cursor", async () => {
	const owner = await openTeaStall(server);
	const { cursor } = await pull(owner);
	await owner.apply(sales(owner, 1));
	const next = await pull(owner, cursor);
	assert.deepEqual(Object.keys(next.records).sort(), [
		"dayTotal",
		"level",
		"order",
		"stockEntry",
		"stockTotal",
		"tillTotal",
	]);
	assert.equal(next.reset, false);
	assert.deepEqual((await pull(owner, next.cursor)).records, {});
});

test("pages miss nothing, even when sales arrive between them", async () => {
	const owner = await openTeaStall(server);
	const start = await pullChanges(owner.http);
	await owner.apply(sales(owner, 1600));
	for (const { cursor, changes } of [start, { changes: {} }]) {
		let pages = 0;
		const get = (...call) =>
			owner.http.get(...call).finally(() => ++pages === 1 && owner.apply(sales(owner, 20)));
		const pulled = await pullChanges({ get }, cursor);
		assert.ok(pages >= 3);
		assert.deepEqual(
			new Records().with(changes).with(pulled.changes).tables,
			(await owner.records()).tables,
		);
	}
});

test("deletes travel, and so does a record that moves out of a phone's window", async () => {
	const owner = await openTeaStall(server);
	const { today } = await pull(owner);
	const expense = { locationId: owner.locationId, amount: 5, category: "other", day: today };
	for (const id of ["gone", "moved"]) await owner.send("expense.save", { ...expense, id });
	const { cursor } = await pull(owner);
	await owner.send("expense.delete", { id: "gone" });
	await owner.send("expense.save", { ...expense, id: "moved", day: addDays(today, -40) });
	assert.deepEqual((await pull(owner, cursor)).removed.expense, ["gone", "moved"]);
});

test("a recipe that was removed and made again outlasts more deletes than a page holds", async () => {
	const owner = await openTeaStall(server);
	const { cursor, today: day } = await pull(owner);
	const entry = { locationId: owner.locationId, day, kind: "paidIn", amount: 1 };
	const entries = Array.from({ length: 1500 }, () => owner.command("cash.record", entry));
	await owner.apply([...entries, ...entries.map(({ id }) => owner.command("cash.delete", { id }))]);
	for (const lines of [[], [{ itemId: "cup", qty: "1" }]]) {
		await owner.send("recipe.save", { targetType: "product", targetId: "tea", yield: 1, lines });
	}
	const { changes } = await pullChanges(owner.http, cursor);
	assert.deepEqual(changes.recipe.get("tea")?.lines, [{ itemId: "cup", qty: "1" }]);
});

test("a change of rights or plan, or a cursor that isn't theirs, gives a fresh snapshot", async () => {
	const owner = await openTeaStall(server, { plan: "multiStall" });
	const staff = await hire(server, owner);
	const promoted = {
		name: "Ben",
		rights: { inventory: true },
		assignments: [{ locationId: owner.locationId }],
	};
	for (const change of [
		() => owner.http.put(`/members/${staff.account.memberId}`, promoted),
		() => owner.setPlan("foodOpsPro"),
	]) {
		const { cursor } = await pull(staff);
		await change();
		assert.equal((await pull(staff, cursor)).reset, true);
	}
	for (const cursor of ["nonsense", (await pull(owner)).cursor])
		assert.equal((await pull(staff, cursor)).reset, true);
});

test("pruning drops old versions with their tombstones, and a cursor from before gets a snapshot", async () => {
	const owner = await openTeaStall(server);
	const { pool } = server.context;
	const before = await pull(owner);
	await owner.send("recipe.save", { targetType: "product", targetId: "tea", yield: 1, lines: [] });
	const latest = await pull(owner);
	await pool.query("UPDATE business_versions SET made_at = made_at - interval '8 days'");
	await pruneExpired(server.context);
	assert.equal((await pool.query("SELECT FROM tombstones")).rowCount, 0);
	assert.equal((await pull(owner, before.cursor)).reset, true);
	assert.equal((await pull(owner, latest.cursor)).reset, false);
});

test("history pages newest first, through equal times, and searches text as text", async () => {
	const owner = await openTeaStall(server, { plan: "stallPro" });
	const start = Date.now();
	const customers = ["100%", "a_b", "Zoë", "'; --", "axb"];
	await owner.apply(
		customers.map((customer, index) =>
			teaSale(owner, { customer, backdatedTo: start - (40 + Math.floor(index / 3)) * DAY }),
		),
	);
	const read = (params) => owner.http.get("/history/order", { params });
	const paged = [];
	for (let page = { next: "" }; page.next !== null; paged.push(...page.records))
		page = await read({ limit: 2, before: page.next });
	assert.deepEqual(
		paged.map(({ soldAt }) => (start - soldAt) / DAY),
		[40, 40, 40, 41, 41],
	);
	assert.equal(new Set(paged.map(({ id }) => id)).size, 5);
	for (const [search, found] of [
		["%", "100%"],
		["a_b", "a_b"],
		["ZOË", "Zoë"],
		["';", "'; --"],
	]) {
		assert.deepEqual(
			(await read({ search })).records.map((order) => order.customer),
			[found],
		);
	}
});

test("an order is found by any method that paid, and from the day of a later refund", async () => {
	const owner = await openTeaStall(server);
	const payments = [
		{ kind: "cash", amount: "1" },
		{ kind: "bank", name: "Card", amount: "2" },
	];
	const sale = teaSale(owner, { payments, tendered: null, backdatedTo: Date.now() - 7 * DAY });
	await owner.apply([sale]);
	const found = async (params) =>
		(await owner.http.get("/history/order", { params })).records.length;
	const byMethod = ["cash", "wallet", "bank"].map((payMethod) => found({ payMethod }));
	assert.deepEqual(await Promise.all(byMethod), [1, 0, 1]);
	assert.equal((await owner.records()).get("order", sale.id), undefined);

	const lines = [{ index: 0, qty: 1 }];
	await owner.send("order.refund", {
		orderId: sale.id,
		lines,
		method: "cash",
		reason: "Cold",
		made: true,
	});
	const { lastDay: from } = (await owner.records()).get("order", sale.id);
	assert.deepEqual([await found({ from }), await found({ from, withLater: true })], [0, 1]);
});
