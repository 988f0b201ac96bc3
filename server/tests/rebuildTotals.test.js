/** Totals that are added up afresh from the records are those that the commands kept. */
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { after, test } from "node:test";
import { promisify } from "node:util";
import { COMMANDS } from "@awning/core/sync/commands.js";
import { seedDemo } from "../../dev/demo/seed.js";
import { TEST_LOGINS } from "../../dev/demo/testLogins.js";
import { startScratchServer } from "../../dev/server.js";
import { auditTotals } from "../services/sync/auditTotals.js";
import { commandRows } from "./support/commandRows.js";
import { openFullStall } from "./support/fullStall.js";
import { startOnReleasedDatabase } from "./support/releasedDatabase.js";
import { openTeaStall, teaSale } from "./support/teaStall.js";

const server = await startScratchServer();
after(server.stop);

const rebuildTotals = ({ databaseUrl }, ...args) =>
	promisify(execFile)("npm", ["run", "--silent", "rebuild-totals", "--", ...args], {
		env: { ...process.env, DATABASE_URL: databaseUrl },
	});

test("a database that 1.0.0 wrote shows no difference", async (t) => {
	const released = await startOnReleasedDatabase();
	t.after(released.stop);
	assert.match((await rebuildTotals(released)).stdout, /^.+\(ana@example.com\): no difference.\n$/);
});

test("the demo stall shows no difference", async () => {
	await seedDemo(server);
	assert.match(
		(await rebuildTotals(server, TEST_LOGINS[0].email)).stdout,
		/^.+: no difference.\n$/,
	);
});

for (const type of Object.keys(COMMANDS)) {
	test(`${type} leaves no difference`, async () => {
		const owner = await openFullStall(server);
		await owner.send(type, commandRows(owner)[type].payload);
		assert.deepEqual(await auditTotals(server.context, owner.account), []);
	});
}

test("a wrong total and a missing one are reported, mended unless only checked, and pulled", async () => {
	const owner = await openTeaStall(server);
	const { businessId, email } = owner.account;
	await owner.apply([teaSale(owner), teaSale(owner)]);
	const { records: right, cursor } = await owner.http.get("/sync");
	const { pool } = server.context;
	await pool.query(
		`UPDATE day_totals SET figures = figures::jsonb || '{"sales": "10"}' WHERE business_id = $1`,
		[businessId],
	);
	await pool.query("DELETE FROM till_totals WHERE business_id = $1", [businessId]);

	await assert.rejects(rebuildTotals(server, "--check", email), {
		stdout: /2 of its totals wrong/,
	});
	const { stdout } = await rebuildTotals(server, email);
	assert.match(stdout, /2 of its totals corrected/);
	assert.ok(stdout.includes(`dayTotal ${right.dayTotal[0].id}: sales 4 too high`));
	assert.ok(stdout.includes(`tillTotal ${right.tillTotal[0].id}: methods.cash.sales 6 too low`));

	const { records } = await owner.http.get("/sync", { params: { since: cursor } });
	assert.deepEqual(records, { dayTotal: right.dayTotal, tillTotal: right.tillTotal });
	assert.deepEqual(await auditTotals(server.context, owner.account), []);
});
