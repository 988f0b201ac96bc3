/** Two processes on one database serve a business as one would. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";
import { startScratchServer } from "../../dev/server.js";
import { startServerProcess } from "../../dev/harness/serverProcess.js";
import { createHttp } from "../../services/http.js";
import { openTeaStall, teaSale } from "./support/teaStall.js";

const server = await startScratchServer();
const other = await startServerProcess({ DATABASE_URL: server.databaseUrl });
after(() => other.stop().then(server.stop));

const atOther = ({ token }) => createHttp({ baseUrl: other.url, token });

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
