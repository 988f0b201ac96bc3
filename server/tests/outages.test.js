/** A server whose database drops it, freezes or fails. */
import assert from "node:assert/strict";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { after, test } from "node:test";
import { pino } from "pino";
import { io } from "socket.io-client";
import { signIn } from "../../dev/harness/actors.js";
import { startDevServer, startScratchServer } from "../../dev/server.js";
import { eventually } from "./support/eventually.js";
import { openTeaStall, teaSale } from "./support/teaStall.js";

const WITHIN = { timeout: 60_000 };

const logged = [];
const logger = pino({}, { write: (line) => logged.push(JSON.parse(line)) });
const server = await startScratchServer({ logger });
const { pool } = server.context;
after(server.stop);

function startAnother(addressChanges) {
	const databaseUrl = Object.assign(new URL(server.databaseUrl), addressChanges).href;
	return startDevServer({ databaseUrl, host: "127.0.0.1", port: 0, logger });
}

test(
	"lost LISTEN connections cost no place in the pool, and nudges and stopping still work",
	WITHIN,
	async (t) => {
		const tested = await startAnother({ search: "application_name=tested" });
		const listeners = `FROM pg_stat_activity WHERE datname = current_database()
		AND application_name = 'tested' AND query LIKE 'LISTEN%' AND state = 'idle'`;
		const untilListening = () =>
			eventually(async () => (await pool.query(`SELECT ${listeners}`)).rowCount);
		const cut = () => pool.query(`SELECT pg_terminate_backend(pid, 10000) ${listeners}`);
		for (let cuts = 0; cuts < 3; cuts++) await untilListening().then(cut);
		await untilListening();
		await eventually(() => tested.context.pool.totalCount === tested.context.pool.idleCount);

		const owner = await openTeaStall(server);
		const { token } = await signIn(server, owner.account.email);
		const socket = io(tested.url, { transports: ["websocket"], auth: { token } });
		t.after(() => socket.disconnect());
		await once(socket, "connect");
		await Promise.all([once(socket, "changed"), owner.apply([teaSale(owner)])]);
		await cut();
		await tested.stop();
	},
);

/** A port that leads to the database, and that can stop passing anything on. */
async function startFreezableLink() {
	const { hostname, port } = new URL(server.databaseUrl);
	const sockets = [];
	const link = createServer((near) => {
		const far = connect(port || 5432, hostname);
		for (const socket of [near, far]) socket.on("error", () => socket.destroy());
		near.pipe(far).pipe(near);
		sockets.push(near);
	});
	await once(link.listen(0, "127.0.0.1"), "listening");
	return {
		host: `127.0.0.1:${link.address().port}`,
		freeze: () => sockets.forEach((socket) => socket.pause()),
		thaw: () => sockets.forEach((socket) => socket.resume()),
		close: () => link.close(),
	};
}

test("with the database frozen, /health answers 503, and then 200 again", WITHIN, async (t) => {
	const link = await startFreezableLink();
	const tested = await startAnother({ host: link.host });
	t.after(() => tested.stop().then(link.close));
	const health = async () => (await fetch(`${tested.url}/health`)).status;
	assert.equal(await health(), 200);
	link.freeze();
	assert.equal(await health().finally(link.thaw), 503);
	assert.equal(await health(), 200);
});

test("a 500 is logged as an error with its cause, and a refusal is not", async (t) => {
	const owner = await openTeaStall(server);
	await pool.query("ALTER TABLE expenses RENAME TO mislaid");
	t.after(() => pool.query("ALTER TABLE mislaid RENAME TO expenses"));
	await assert.rejects(owner.http.get("/nowhere"), { code: "missing" });
	await assert.rejects(owner.http.get("/history/expense"), { code: "server" });
	const lineOf = (status) => logged.find(({ res }) => res?.status === status);
	await eventually(() => lineOf(500));
	assert.equal(lineOf(404).level, pino.levels.values.info);
	assert.equal(lineOf(500).level, pino.levels.values.error);
	assert.match(lineOf(500).err.message, /"expenses" does not exist/);
});
