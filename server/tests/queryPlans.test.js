/** What a query reads must not grow with a business's history, whatever PostgreSQL's statistics say. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY } from "@awning/core/base/days.js";
import { startScratchServer } from "../../dev/server.js";
import { readHistory } from "../services/sync/history.js";
import { pull } from "../services/sync/pull.js";
import { openTeaStall, teaSale } from "./support/teaStall.js";

const server = await startScratchServer();
const { pool } = server.context;
after(server.stop);

const rowsReadBy = (step) =>
	Math.max(
		/^(orders|stock_entries)$/.test(step["Relation Name"])
			? step["Actual Rows"] + (step["Rows Removed by Filter"] ?? 0)
			: 0,
		...(step.Plans ?? []).map(rowsReadBy),
	);

/** The most orders or stock entries that any query of `work(context)` reads. */
async function mostRowsRead(work) {
	const counts = [];
	async function query(statement, values) {
		const text = statement.text ?? statement;
		const { rows } = await pool.query(
			`EXPLAIN (ANALYZE, FORMAT JSON) ${text}`,
			statement.values ?? values,
		);
		counts.push(rowsReadBy(rows[0]["QUERY PLAN"][0].Plan));
		return pool.query(statement, values);
	}
	await work({ ...server.context, pool: { query }, recentChanges: { between: () => null } });
	return Math.max(...counts);
}

test("a page, a snapshot and a pull read only their own rows, with any statistics", async () => {
	// The first business has no statistics and then its own. The second has only the first's.
	for (const name of ["First", "Second"]) {
		const owner = await openTeaStall(server, { name, plan: "stallPro" });
		await owner.apply(
			Array.from({ length: 2000 }, (_, sale) =>
				teaSale(owner, {}, Date.now() - (sale % 100) * DAY),
			),
		);
		const session = await server.context.findSession(owner.token);
		const { cursor, today } = await pull(server.context, session);
		const filter = { locationId: owner.locationId, from: "2020-01-01", to: today, limit: 50 };
		for (const prepare of ["SELECT", "ANALYZE"]) {
			await pool.query(prepare);
			for (const kind of ["order", "stockEntry"]) {
				assert.equal(
					await mostRowsRead((context) => readHistory(context, session, kind, filter)),
					50,
				);
			}
			// Three days of twenty sales, and the opening stock.
			assert.equal(await mostRowsRead((context) => pull(context, session)), 61);
			assert.equal(await mostRowsRead((context) => pull(context, session, cursor)), 0);
		}
	}
});
