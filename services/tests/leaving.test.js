/** A sync client whose session ends, by removal or sign-out, while work is under way. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import { createPhone, TEA } from "./support/phone.js";

/** Syncs as a removed member, calling `meanwhile` while each call is in flight. */
async function assertAllOfferedOnce(phone, meanwhile = () => {}) {
	const { http } = phone.server;
	const offered = [];
	const post = (path, body) =>
		offered.push(...body.commands) && http.post(path, body).finally(meanwhile);
	await phone.restart({ http: { post, get: (...call) => http.get(...call).finally(meanwhile) } });
	phone.server.faults = Array(20).fill(401);
	await assert.rejects(phone.sync(), { code: "removed" });
	const idsOf = (commands) => commands.map(({ id }) => id);
	assert.deepEqual(idsOf(offered), idsOf(phone.state().pending));
}

for (const [call, unsent] of [
	["pull", 0],
	["push", 1],
]) {
	test(`sales made during the ${call} that tells of a removal are offered too`, async () => {
		const phone = await createPhone();
		await phone.sell(unsent);
		let customers = 2;
		await assertAllOfferedOnce(phone, () => customers-- > 0 && phone.sell());
		assert.equal(phone.state().pending.length, unsent + 2);
	});
}

test("a removed member's sales are all offered when their size cuts a batch short", async () => {
	const phone = await createPhone();
	const lines = Array(200).fill({ ...TEA.lines[0], name: "Tea".repeat(40) });
	for (let sold = 0; sold < 45; sold++) await phone.client.send("order.sell", { ...TEA, lines });
	await assertAllOfferedOnce(phone);
});

test("signing out during a save leaves no copy, and keeps a sale that was being stored", async () => {
	const phone = await createPhone();
	const { storage } = phone;
	let closing;
	const setItem = (...pair) => nextTurn().then(() => storage.setItem(...pair));
	function multiSet(pairs) {
		phone.sell();
		closing = phone.client.close();
		return nextTurn().then(() => storage.multiSet(pairs));
	}
	await phone.restart({ storage: { ...storage, setItem, multiSet } });
	await phone.sell();
	await phone.sync();
	await closing;
	assert.deepEqual(
		[...storage.values.keys()].filter((key) => key.includes("copy")),
		[],
	);
	await phone.restart();
	await phone.sync();
	assert.equal(phone.orders().length, 2);
});
