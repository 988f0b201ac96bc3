/** Order numbers across phones. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage.js";
import { createPhone } from "./support/phone.js";

test("two offline phones number their first orders A1 and B1", async () => {
	const phone = await createPhone();
	const first = phone.client;
	await phone.sell();
	const account = { ...phone.server.account, letter: "B" };
	await phone.restart({ account, storage: createMemoryStorage() });
	await phone.sync();
	await phone.sell();
	await first.sync();
	await phone.sync();
	await phone.sell();
	const numbers = phone.orders().map(({ number }) => number);
	assert.deepEqual(numbers.sort(), ["A1", "B1", "B2"]);
});

test("a number is never used again once a pull has brought it", async () => {
	const phone = await createPhone();
	const beforeReinstall = phone.client;
	await phone.sell(3);
	await phone.restart({ storage: createMemoryStorage() });
	await phone.sync();
	await phone.sell();
	await beforeReinstall.sync();
	await phone.sync();
	await phone.sell(2);
	const numbers = phone.state().pending.map(({ payload }) => payload.number);
	assert.deepEqual(numbers, ["A4", "A5"]);
});
