/** A phone that loses its access is nudged and then cut off, whichever process it is connected to. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { io } from "socket.io-client";
import { hire, signIn, signUp } from "../../dev/harness/actors.js";
import { startDevServer, startScratchServer } from "../../dev/server.js";
import { eventually } from "./support/eventually.js";

const server = await startScratchServer();
const other = await startDevServer({ databaseUrl: server.databaseUrl, host: "127.0.0.1", port: 0 });
after(() => other.stop().then(server.stop));

/** A socket to each process, with the `nudges` that it has had. */
async function connect(t, { token }) {
	const sockets = [server, other].map(({ url }) => {
		const socket = io(url, { transports: ["websocket"], auth: { token }, forceNew: true });
		t.after(() => socket.disconnect());
		socket.nudges = 0;
		return socket.on("changed", () => socket.nudges++);
	});
	await eventually(() => sockets.every(({ connected }) => connected));
	return sockets;
}

const untilDismissed = (sockets) =>
	eventually(() => sockets.every(({ connected, nudges }) => !connected && nudges > 0));

test("a removed member's sockets close, and their colleague's stay", async (t) => {
	const owner = await signUp(server, { plan: "multiStall" });
	const staff = await hire(server, owner);
	const removed = await connect(t, staff);
	const kept = await connect(t, await hire(server, owner));
	await owner.http.delete(`/members/${staff.account.memberId}`);
	await untilDismissed(removed);
	assert.ok(kept.every(({ connected }) => connected));
});

test("signing out closes the sockets of the sessions that end", async (t) => {
	const owner = await signUp(server);
	const own = await connect(t, owner);
	const others = await connect(t, await signIn(server, owner.account.email));
	await owner.http.post("/auth/sign-out-others");
	await untilDismissed(others);
	assert.ok(own.every(({ connected }) => connected));
	await owner.http.post("/auth/sign-out");
	await untilDismissed(own);
});

test("deleting a business closes everyone's sockets", async (t) => {
	const owner = await signUp(server, { plan: "multiStall" });
	const sockets = [...(await connect(t, await hire(server, owner))), ...(await connect(t, owner))];
	await owner.http.delete("/account");
	await untilDismissed(sockets);
});
