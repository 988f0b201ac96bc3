/** After a restore, phones send their work again. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY, HOUR } from "@awning/core/base/days.js";
import { NOTE_COMMAND, noteOf } from "@awning/core/sync/calls.js";
import { hire, signIn } from "../../dev/harness/actors.js";
import { dumpBusiness } from "../../dev/harness/backup.js";
import { startScratchServer } from "../../dev/server.js";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage.js";
import { withStorageId } from "../../services/sync/accountPrefix.js";
import { openSyncClient } from "../../services/sync/client.js";
import { newId } from "../services/secrets.js";
import { openTeaStall, teaSale } from "./support/teaStall.js";

let timePassed = 0;
const now = () => Date.now() + timePassed;
const server = await startScratchServer({ now });
after(server.stop);

async function phoneOf(actor, storage = createMemoryStorage()) {
	const account = await withStorageId(storage, actor.account);
	const client = await openSyncClient({
		storage,
		http: actor.http,
		account,
		newId,
		deviceNow: now,
	});
	await client.sync();
	async function send(type, payload) {
		const id = await client.send(type, payload);
		await client.sync();
		return id;
	}
	return {
		client,
		storage,
		send,
		sync: client.sync,
		sell: (changes) => send("order.sell", teaSale(actor, changes).payload),
		/** An ordinary call, noted as the app notes it. */
		async call(method, url, data) {
			await actor.http.request({ method, url, data });
			await send(NOTE_COMMAND, noteOf(method, url, data));
		},
	};
}

async function openStall() {
	timePassed = 0;
	const owner = await openTeaStall(server, { plan: "multiStall" });
	const staff = await hire(server, owner);
	return {
		owner,
		staff,
		ana: await phoneOf(owner),
		ben: await phoneOf(staff),
		backUp: () => dumpBusiness(server, owner.account.businessId),
	};
}

async function booksOf(owner) {
	const { restore, ...tables } = (await owner.records()).tables;
	return tables;
}
const all = async (owner, kind) => (await owner.records()).all(kind);

test("days of work come back once, with their dates, through two restores and a restart", async () => {
	const { owner, staff, ana, ben, backUp } = await openStall();
	await ben.sell();
	const restore = await backUp();
	for (let day = 0; day < 2; day++) {
		await ben.sell();
		await ana.sell();
		timePassed += DAY;
	}
	const before = await booksOf(owner);
	for (let restores = 0; restores < 2; restores++) {
		await restore();
		assert.equal((await all(owner, "order")).length, 1);
		// A pull by the same session makes Ben's sales look backdated.
		await staff.records();
		const restarted = await phoneOf(staff, ben.storage);
		for (const phone of [restarted, ana, restarted, ana]) await phone.sync();
		assert.deepEqual(await booksOf(owner), before);
		assert.deepEqual((await all(owner, "restore"))[0].cameBack, { "order.sell": 4 });
	}
	assert.deepEqual(await all(staff, "restore"), []);
});

test("a new change to a lost sale follows it, and can't hide the restore", async () => {
	const { owner, ben, backUp } = await openStall();
	const restore = await backUp();
	const orderId = await ben.sell();
	await restore();
	await ben.send("order.void", { orderId, reason: "Left", made: false });
	assert.deepEqual(
		(await all(owner, "order")).map(({ voided }) => voided),
		[true],
	);
});

test("a repeat whose record or location is missing is held, and applies when that comes back", async () => {
	const { owner, staff, ana, ben, backUp } = await openStall();
	const restore = await backUp();
	await ana.call("PUT", "/locations/pier", { name: "Pier" });
	const assignments = [{ locationId: owner.locationId }, { locationId: "pier" }];
	await ana.call("PUT", `/members/${staff.account.memberId}`, {
		name: "Ben",
		rights: { sales: true },
		assignments,
	});
	const recipe = { yield: 1, lines: [{ itemId: "cup", qty: 1 }] };
	await ana.send("product.save", { id: "chai", name: "Chai", basePrice: 4, recipe });
	const orderId = await ana.sell();
	await ben.sync();
	await ben.sell({ locationId: "pier" });
	await ben.sell({ lines: [{ productId: "chai", name: "Chai", qty: 1, unitPrice: "3" }] });
	await ben.send("order.refund", {
		orderId,
		lines: [{ index: 0, qty: 1 }],
		method: "cash",
		reason: "Cold",
		made: false,
	});
	const { order, level, dayTotal } = await booksOf(owner);

	await restore();
	await ben.sync();
	assert.deepEqual([(await all(owner, "heldSale")).length, await all(owner, "order")], [3, []]);
	const whileHeld = await backUp();
	await ben.sell();
	assert.equal((await all(owner, "order")).length, 1, "a new sale isn't held up");

	await whileHeld();
	await ana.sync();
	const books = await booksOf(owner);
	assert.deepEqual([books.order, books.level, books.dayTotal], [order, level, dayTotal]);
	assert.equal(books.heldSale, undefined);
});

test("a claimed restore is no way to slip in an old date or an owner's change", async () => {
	const { owner, staff, backUp } = await openStall();
	const restore = await backUp();
	const sales = [teaSale(staff), teaSale(staff), teaSale(owner)];
	const results = [...(await staff.push(sales.slice(0, 2))), ...(await owner.push(sales.slice(2)))];
	const createdAt = now() - 10 * DAY;
	// A known id gets its first result, whose receipt must not cover what came with the id this time.
	const [forAnother] = await staff.push([{ ...sales[1], createdAt }]);
	await restore();
	const claims = await staff.push([
		{ ...sales[0], createdAt, repeat: results[0] },
		{ ...sales[1], createdAt, repeat: forAnother },
		{ ...sales[2], repeat: results[2] },
		...[{}, true, { receipt: 7 }, { receipt: `${createdAt}.forged` }].map((repeat) => ({
			...teaSale(staff, {}, createdAt),
			repeat,
		})),
		{ ...staff.command("business.update", { name: "Ben's" }), repeat: { isLast: true } },
	]);
	assert.deepEqual(
		claims.map(({ status }) => status),
		[...Array(7).fill("held"), "refused"],
	);
	assert.deepEqual([await all(owner, "order"), await all(owner, "restore")], [[], []]);
});

test("someone who first signed in after the backup finds their sent and unsent sales again", async () => {
	const { owner, backUp } = await openStall();
	const restore = await backUp();
	const first = await hire(server, owner, { name: "Cy" });
	const { email, userId } = first.account;
	const phone = await phoneOf(first);
	await phone.sell();
	timePassed += 5 * HOUR;
	await phone.client.send("order.sell", teaSale(first).payload);
	await restore();
	await server.context.pool.query("DELETE FROM users WHERE id = $1", [userId]);
	await assert.rejects(phone.sync(), { code: "signedOut" });
	await phone.client.close();

	const second = await hire(server, owner, { name: "Cy", email });
	assert.notEqual(second.account.userId, userId);
	await phoneOf(second, phone.storage);
	assert.deepEqual(
		(await all(owner, "order")).map(({ staffId }) => staffId),
		Array(2).fill(second.account.memberId),
	);
});

test("the owner's phone removes and signs out again, and reports what it can't repeat", async () => {
	const { owner, staff, ana, ben, backUp } = await openStall();
	const stolen = await signIn(server, owner.account.email);
	const restore = await backUp();
	await ben.sell();
	await ana.sell({ payMethod: "wallet", proofPhotoId: "proof" });
	await ana.call("POST", "/auth/sign-out-others");
	await ana.call("POST", "/imports/items", { rows: [{ name: "Bun", price: "2", category: "" }] });
	await ana.call("DELETE", `/members/${staff.account.memberId}`);
	await restore();
	await Promise.all([stolen.records(), staff.records()]);
	const replacement = await signIn(server, owner.account.email);

	await ana.sync();
	await assert.rejects(stolen.records(), { code: "signedOut" });
	await assert.rejects(ben.sync(), { code: "removed" });
	assert.equal((await all(replacement, "heldSale")).length, 1, "Ben's sale waits for the owner");
	const [{ cameBack, lost }] = await all(owner, "restore");
	assert.deepEqual(cameBack, {
		"order.sell": 1,
		"POST /auth/sign-out-others": 1,
		"DELETE /members/:id": 1,
	});
	assert.deepEqual(lost, { "POST /media": 1, "POST /imports/:id": 1 });
});
