/** What a query reads must not grow with a business's history, whatever PostgreSQL's statistics say. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY } from "@awning/core/base/days.js";
import { runCommand } from "@awning/core/sync/commands.js";
import { hire } from "../../dev/harness/actors.js";
import { startScratchServer } from "../../dev/server.js";
import { inTransaction } from "../db/pool.js";
import { inWorkspace } from "../db/workspace.js";
import { findSession } from "../services/accounts/sessions.js";
import { readHistory } from "../services/sync/history.js";
import { pull } from "../services/sync/pull.js";
import { openTeaStall, teaSale } from "./support/teaStall.js";

const server = await startScratchServer();
const { pool } = server.context;
after(server.stop);

const ROWS_READ = `SELECT (seq_tup_read + idx_tup_fetch)::int AS count FROM pg_stat_xact_user_tables
	WHERE relname = ANY($1) ORDER BY relname`;

/** The most rows that `work(context)` reads from any one of `tables`. */
const mostRowsRead = (work, tables = ["orders", "stock_entries"]) =>
	inTransaction(pool, async (db) => {
		const before = await db.query(ROWS_READ, [tables]);
		await work({ ...server.context, pool: db });
		const { rows } = await db.query(ROWS_READ, [tables]);
		return Math.max(...rows.map(({ count }, index) => count - before.rows[index].count));
	});

test("a page, a snapshot and a pull read only their own rows, with any statistics", async () => {
	// The first business has no statistics and then its own. The second has only the first's.
	for (const name of ["First", "Second"]) {
		const owner = await openTeaStall(server, { name, plan: "foodOpsPro" });
		await owner.apply(
			Array.from({ length: 2000 }, (_, sale) =>
				teaSale(owner, {}, Date.now() - (sale % 100) * DAY),
			),
		);
		const session = await findSession(server.context, owner.token);
		const { cursor, today } = await pull(server.context, session);
		const filter = { locationId: owner.locationId, from: "2020-01-01", to: today, limit: 50 };
		const staff = await hire(server, owner, { rights: { sales: true, inventory: true } });
		const readers = [
			[session, filter],
			[session, { limit: 50 }],
			[await findSession(server.context, staff.token), { limit: 50 }],
		];
		for (const prepare of ["SELECT", "ANALYZE"]) {
			await pool.query(prepare);
			for (const kind of ["order", "stockEntry"]) {
				for (const [reader, query] of readers) {
					assert.equal(
						await mostRowsRead((context) => readHistory(context, reader, kind, query)),
						50,
					);
				}
			}
			const ofToday = { ...filter, from: today, withLater: true };
			assert.equal(
				await mostRowsRead((context) => readHistory(context, session, "order", ofToday)),
				20,
			);
			// Three days of twenty sales, and the opening stock.
			assert.equal(await mostRowsRead((context) => pull(context, session)), 61);
			assert.equal(await mostRowsRead((context) => pull(context, session, cursor)), 0);
		}
	}
});

test("a sale reads no more stock levels once its business has many others", async () => {
	const owner = await openTeaStall(server, { plan: "foodOpsPro" });
	const { businessId, memberId } = owner.account;
	const sell = (draft) => runCommand(draft, teaSale(owner), { memberId, now: Date.now() });
	const levelsRead = () =>
		mostRowsRead(
			({ pool: db }) => inWorkspace(db, businessId, ({ run }) => run(sell)),
			["stock_levels"],
		);
	const amongFew = await levelsRead();
	const spice = {
		kind: "ingredient",
		unit: "g",
		opening: { locationId: owner.locationId, qty: 5 },
	};
	await owner.apply(
		Array.from({ length: 100 }, (_, index) =>
			owner.command("item.save", { ...spice, id: `spice${index}`, name: `Spice ${index}` }),
		),
	);
	assert.ok(amongFew > 0);
	assert.equal(await levelsRead(), amongFew);
});
