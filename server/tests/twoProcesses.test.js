/** What one process remembers must never differ from what another reads in the database. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";
import { COMMANDS } from "@awning/core/sync/commands.js";
import { startScratchServer } from "../../dev/server.js";
import { startServerProcess } from "../../dev/harness/serverProcess.js";
import { createHttp } from "../../services/http.js";
import { pullChanges } from "../../services/sync/exchange.js";
import { push } from "../services/sync/push.js";
import { commandRows } from "./support/commandRows.js";
import { openFullStall } from "./support/fullStall.js";
import { openTeaStall, teaSale } from "./support/teaStall.js";

const server = await startScratchServer();
const other = await startServerProcess({ DATABASE_URL: server.databaseUrl });
after(() => other.stop().then(server.stop));

const atOther = ({ token }) => createHttp({ baseUrl: other.url, token });

for (const type of Object.keys(COMMANDS)) {
	test(`after ${type}, both processes send the same changes`, async () => {
		const owner = await openFullStall(server);
		const { cursor } = await pullChanges(owner.http);
		for (const command of [owner.command(type, commandRows(owner)[type].payload), teaSale(owner)]) {
			await owner.apply([command]);
			const remembered = await pullChanges(owner.http, cursor);
			const read = await pullChanges(atOther(owner), cursor);
			assert.notEqual(read.cursor, cursor);
			assert.deepEqual({ ...remembered, now: read.now }, read);
		}
	});
}

test("a push that another process overtakes is run again on the newer records", async () => {
	const owner = await openTeaStall(server);
	await owner.apply([teaSale(owner)]);
	const session = await server.context.findSession(owner.token);
	await atOther(owner).post("/sync", { commands: [teaSale(owner)] });
	const [{ status }] = await push(server.context, session, { commands: [teaSale(owner)] });
	assert.deepEqual([status, await owner.cups()], ["applied", "4"]);
});

test("small and large pushes, each sent to both processes at once, apply once", async () => {
	const owner = await openTeaStall(server);
	const batches = [1, 30, 2, 1, 60, 1, 3, 1, 1].map((length) =>
		Array.from({ length }, () => teaSale(owner)),
	);
	const calls = batches.flatMap((commands) =>
		[owner.http, atOther(owner)].map((http) => http.post("/sync", { commands })),
	);
	const results = (await Promise.all(calls)).flatMap((reply) => reply.results);
	assert.deepEqual(new Set(results.map(({ status }) => status)), new Set(["applied"]));
	const records = await owner.records();
	assert.deepEqual(
		[records.all("order").length, records.all("dayTotal")[0].figures.orders, await owner.cups()],
		[100, "100", "-190"],
	);
});

test("a batch that arrives before the one it follows waits for it, at either process", async () => {
	const owner = await openTeaStall(server);
	for (const http of [owner.http, atOther(owner)]) {
		const sale = teaSale(owner);
		const commands = [owner.command("order.void", { orderId: sale.id, reason: "No", made: false })];
		const early = http.post("/sync", { after: sale.id, commands });
		await pause(100);
		await owner.apply([sale]);
		assert.deepEqual([(await early).results[0].status, await owner.cups()], ["applied", "10"]);
	}
});

test("batches that follow one that never comes, or each other, are turned away", async () => {
	const owner = await openTeaStall(server);
	const [a, b, c, d] = Array.from({ length: 4 }, () => teaSale(owner));
	const pairs = [
		[a, "never"],
		[b, b.id],
		[c, d.id],
		[d, c.id],
	];
	await Promise.all(
		pairs.map(([sale, id]) =>
			assert.rejects(owner.http.post("/sync", { after: id, commands: [sale] }), { code: "busy" }),
		),
	);
	assert.equal(await owner.cups(), "10");
});
