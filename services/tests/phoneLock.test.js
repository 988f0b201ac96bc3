/** The PIN: what survives a restart, and how wrong tries slow down. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { createPhoneLock } from "../phoneLock.js";

const SECOND = 1000;

async function lockedPhone() {
	const secrets = new Map();
	const phone = {
		uptime: 0,
		keychain: {
			read: async (name) => secrets.get(name) ?? null,
			write: async (secret, name) => secrets.set(name, secret),
			clear: async (name) => secrets.delete(name),
		},
		async restart() {
			phone.uptime = 0;
			phone.lock = createPhoneLock(() => phone.uptime);
			await phone.lock.load(phone.keychain);
		},
		miss: (times) => Promise.all(Array.from({ length: times }, () => phone.lock.check("1111"))),
	};
	await phone.restart();
	await phone.lock.setPin("0420");
	await phone.lock.lock();
	return phone;
}

test("the lock and its PIN survive a restart, until the PIN is forgotten", async () => {
	const phone = await lockedPhone();
	await phone.restart();
	assert.equal(await phone.lock.check("0421"), false);
	assert.equal(await phone.lock.check("0420"), true);
	assert.deepEqual(phone.lock.state.getState(), { hasPin: true, isLocked: true });
	await phone.miss(5);
	await phone.lock.forgetPin();
	await phone.restart();
	assert.deepEqual(phone.lock.state.getState(), { hasPin: false, isLocked: false });
	assert.equal(phone.lock.waitLeft(), 0);
});

test("waits start at the fifth wrong PIN, and double up to five minutes", async () => {
	const phone = await lockedPhone();
	const waits = [];
	while (waits.length < 10) {
		await phone.miss(1);
		waits.push(phone.lock.waitLeft() / SECOND);
		phone.uptime += phone.lock.waitLeft();
	}
	assert.deepEqual(waits, [0, 0, 0, 0, 30, 60, 120, 240, 300, 300]);
	assert.equal(await phone.lock.check("0420"), true);
	await phone.miss(4);
	assert.equal(phone.lock.waitLeft(), 0);
});

test("no PIN works during a wait, and a restart doesn't shorten it", async () => {
	const phone = await lockedPhone();
	await phone.miss(20);
	phone.uptime += 29 * SECOND;
	assert.equal(await phone.lock.check("0420"), false);
	await phone.restart();
	assert.equal(phone.lock.waitLeft(), 30 * SECOND);
});

test("a keychain that can't be written gives no free guesses, and no lock that wouldn't last", async () => {
	const phone = await lockedPhone();
	await phone.lock.unlock();
	phone.keychain.write = () => Promise.reject(new Error("Full"));
	await assert.rejects(phone.lock.check("0420"), /Full/);
	await assert.rejects(phone.lock.lock(), /Full/);
	assert.equal(phone.lock.state.getState().isLocked, false);
});
