/** Late stock records on the real server: right figures, from a bounded read. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY, HOUR } from "@awning/core/base/days.js";
import { runCommand } from "@awning/core/sync/commands.js";
import { startScratchServer } from "../../dev/server.js";
import { inTransaction } from "../db/pool.js";
import { inWorkspace } from "../db/workspace.js";
import { importFile } from "./support/importFile.js";
import { openTeaStall, teaSale } from "./support/teaStall.js";

const server = await startScratchServer();
const { pool } = server.context;
after(server.stop);

const ENTRIES_READ = `SELECT (seq_tup_read + idx_tup_fetch)::int AS count
	FROM pg_stat_xact_user_tables WHERE relname = 'stock_entries'`;

/** Applies commands as a push does, and resolves to how many ledger entries PostgreSQL read. */
const entriesReadBy = ({ account }, commands) =>
	inTransaction(pool, async (db) => {
		const read = async () => (await db.query(ENTRIES_READ)).rows[0].count;
		const before = await read();
		const sender = { memberId: account.memberId, now: Date.now() };
		await inWorkspace(db, account.businessId, async ({ run }) => {
			for (const command of commands) await run((draft) => runCommand(draft, command, sender));
		});
		return (await read()) - before;
	});

const countOf = (owner, lines) =>
	owner.command("stock.count", { locationId: owner.locationId, kind: "closing", lines });

test("a count line entered a year ago reads two days of the ledger, not the year", async () => {
	const owner = await openTeaStall(server, { plan: "stallPro" });
	await owner.send("item.save", { id: "lid", name: "Lid", kind: "packaging", unit: "pc" });
	const yearAgo = Date.now() - 365 * DAY;
	await owner.apply(
		Array.from({ length: 4 * 365 }, (_, sale) => teaSale(owner, {}, yearAgo + sale * 6 * HOUR)),
	);
	for (const prepare of ["SELECT", "ANALYZE"]) {
		await pool.query(prepare);
		const count = countOf(owner, [
			{ itemId: "cup", counted: 5000, at: yearAgo + 1 },
			{ itemId: "lid", counted: 1, at: Date.now() },
		]);
		assert.ok((await entriesReadBy(owner, [teaSale(owner), count])) <= 12);
	}
	// 1,459 of the year's sales came after it, and then the opening 10 and the two sales above.
	assert.equal(await owner.cups(), String(5000 - 2 * 1459 + 10 - 2 * 2));
});

test("a count with lines from more than 31 days is refused by that limit", async () => {
	const owner = await openTeaStall(server);
	const lines = Array.from({ length: 32 }, (_, days) => ({
		itemId: `item${days}`,
		counted: 1,
		at: Date.now() - days * DAY,
	}));
	const [{ error }] = await owner.push([countOf(owner, lines)]);
	assert.equal(error.message, "A count can have lines from 31 different days at most.");
});

test("sales that sync after a purchase rework its cost without reading the ledger", async () => {
	const owner = await openTeaStall(server, { plan: "stallPro" });
	const sales = Array.from({ length: 5 }, () => teaSale(owner));
	const lines = [{ itemId: "cup", qty: 10, total: 30 }];
	await owner.send("purchase.record", { locationId: owner.locationId, lines });
	assert.equal(await entriesReadBy(owner, sales), 0);
	assert.equal((await owner.records()).get("item", "cup").unitCost, "3");
});

test("a sale made after a purchase is costed with the earlier sales of its own batch", async () => {
	const owner = await openTeaStall(server, { plan: "stallPro" });
	const sales = Array.from({ length: 5 }, () => teaSale(owner));
	const lines = [{ itemId: "cup", qty: 10, total: 30 }];
	await owner.send("purchase.record", { locationId: owner.locationId, lines });
	const refused = owner.command("stock.adjust", {
		locationId: owner.locationId,
		itemId: "none",
		qtyDelta: 1,
		reason: "received",
	});
	const last = teaSale(owner);
	await owner.push([...sales, refused, last]);
	assert.equal((await owner.records()).get("order", last.id).estCost, "6");
});

test("a sale that syncs after an import changed its recipe takes the recipe of its time", async () => {
	const owner = await openTeaStall(server);
	const sale = teaSale(owner);
	await importFile(owner, "product,ingredient,quantity,unit\nTea,Cup,5,pc");
	await owner.apply([sale]);
	assert.equal(await owner.cups(), "8");
	await owner.apply([teaSale(owner)]);
	assert.equal(await owner.cups(), "3");
});

test("an ingredient that is imported with no price has no cost until it is bought", async () => {
	const owner = await openTeaStall(server, { plan: "stallPro" });
	await importFile(owner, "ingredient,price paid,quantity,unit,stock\nRice,,1,kg,25");
	const rice = async () => (await owner.records()).all("item").find(({ name }) => name === "Rice");
	const { id, unitCost } = await rice();
	assert.equal(unitCost, null);
	const lines = [{ itemId: id, qty: 5, total: 250 }];
	await owner.send("purchase.record", { locationId: owner.locationId, lines });
	assert.equal((await rice()).unitCost, "50");
});
