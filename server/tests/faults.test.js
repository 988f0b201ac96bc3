/** Real server processes that are killed, cut off from their database, doubled and restored. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { after, test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";
import { pino } from "pino";
import { signIn } from "../../dev/harness/actors.js";
import { createScratchDatabase } from "../../dev/harness/databases.js";
import { startScratchServer } from "../../dev/server.js";
import { startServerProcess } from "../../dev/harness/serverProcess.js";
import { openSyncedPhone } from "../../dev/harness/syncedPhone.js";
import { openTeaStall, teaSale } from "./support/teaStall.js";

const WITHIN = { timeout: 120_000 };

// This one signs people in and reads the outcome. The processes under test share its database.
const server = await startScratchServer({ logger: pino({ level: "silent" }) });
const { pool } = server.context;
after(server.stop);

async function startProcess(context, settings) {
	const started = await startServerProcess({
		DATABASE_URL: server.databaseUrl,
		PGAPPNAME: "tested",
		...settings,
	});
	context.after(() => started.stop("SIGKILL"));
	return started;
}

async function sell(phone, owner, count) {
	for (let sold = 0; sold < count; sold++) await phone.send("order.sell", teaSale(owner).payload);
}

const orderCount = (phone) => phone.state.getState().records.all("order").length;

test(
	"a server killed in mid-batch keeps what it answered, and none of what it didn't",
	WITHIN,
	async (context) => {
		const owner = await openTeaStall(server);
		const first = await startProcess(context);
		const phone = await openSyncedPhone(owner, first.url);
		await sell(phone, owner, 10);
		await phone.sync();
		await sell(phone, owner, 300);

		const blocker = await pool.connect();
		await blocker.query("BEGIN; SELECT FROM stock_levels FOR UPDATE");
		const interrupted = assert.rejects(phone.sync(), { code: "unreachable" });
		while (
			(
				await pool.query(
					"SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
				)
			).rowCount === 0
		)
			await pause(10);
		await first.stop("SIGKILL");
		await blocker.query("ROLLBACK");
		blocker.release();
		await interrupted;
		assert.deepEqual([await owner.cups(), phone.state.getState().pending.length], ["-10", 300]);

		phone.follow(await startProcess(context));
		await phone.sync();
		assert.deepEqual([await owner.cups(), orderCount(phone)], ["-610", 310]);
	},
);

test(
	"with its database connections cut under load, a server loses nothing and recovers by itself",
	WITHIN,
	async (context) => {
		const { url } = await startProcess(context);
		const stalls = [];
		while (stalls.length < 4) {
			const owner = await openTeaStall(server);
			stalls.push({ owner, phone: await openSyncedPhone(owner, url), sold: 0 });
		}
		let failures = 0;
		const selling = stalls.map(async (stall) => {
			while (failures < 10) {
				await sell(stall.phone, stall.owner, 2);
				stall.sold += 2;
				await stall.phone.sync().catch(() => failures++);
			}
		});
		while (failures < 10) {
			await pause(100);
			await pool.query(
				"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'tested'",
			);
		}
		await Promise.all(selling);
		for (const { owner, phone, sold } of stalls) {
			context.after(phone.goLive().stop);
			await phone.until(({ pending, error }) => pending.length === 0 && !error);
			assert.deepEqual([await owner.cups(), orderCount(phone)], [String(10 - 2 * sold), sold]);
		}
	},
);

test(
	"two processes serve one business, live queue included",
	{ timeout: 45_000 },
	async (context) => {
		const owner = await openTeaStall(server);
		const till = await openSyncedPhone(owner, (await startProcess(context)).url);
		const kitchen = await openSyncedPhone(
			await signIn(server, owner.account.email),
			(await startProcess(context)).url,
		);
		for (const phone of [till, kitchen]) context.after(phone.goLive().stop);
		// More rounds than the syncs that connecting causes, so the later ones rest on nudges alone.
		for (let round = 0; round < 5; round++) {
			const orderId = await till.send("order.sell", teaSale(owner).payload);
			await kitchen.until(({ records }) => records.get("order", orderId));
			await kitchen.send("order.status", { orderId, status: "ready", seenAt: Date.now() });
			await till.until(({ records }) => records.get("order", orderId).status === "ready");
		}
		assert.equal(await owner.cups(), "0");
	},
);

test(
	"after a restore, a phone sends its work again, and then its outbox",
	WITHIN,
	async (context) => {
		const owner = await openTeaStall(server);
		const original = await startProcess(context);
		const phone = await openSyncedPhone(owner, original.url);
		const backup = execFileSync("pg_dump", ["--format=custom", server.databaseUrl], {
			maxBuffer: Infinity,
		});
		const lost = await phone.send("order.sell", teaSale(owner).payload);
		await phone.sync();
		const unsent = await phone.send("order.sell", teaSale(owner).payload);
		await original.stop();

		const restored = await createScratchDatabase();
		context.after(restored.drop);
		execFileSync("pg_restore", ["--no-owner", `--dbname=${restored.url}`], { input: backup });
		phone.follow(await startProcess(context, { DATABASE_URL: restored.url }));
		// This push reuses the very version number that the phone's cursor has.
		await phone.sync();
		const { records, pending } = phone.state.getState();
		assert.deepEqual(new Set(records.table("order").keys()), new Set([lost, unsent]));
		assert.deepEqual([pending, records.all("heldSale")], [[], []]);
	},
);
