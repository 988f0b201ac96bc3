/** The sync client against storage that fails. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, MINUTE } from "@awning/core/base/days.js";
import { cutIntoPieces } from "../stored/chunkStore.js";
import { createPhone } from "./support/phone.js";

const keysWith = (phone, part) =>
	[...phone.storage.values.keys()].filter((key) => key.includes(part));

async function sellAndSync(phone, count, thenWait) {
	await phone.sell(count);
	await phone.sync();
	phone.clock.now += thenWait;
	await phone.sync();
}

test("a kill at any write of a sync leaves the old state or the new", async () => {
	let kills = 0;
	for (let isKilled = true; isKilled; kills++) {
		const phone = await createPhone();
		await phone.sell(3);
		let writesLeft = kills;
		phone.storage.beforeWrite = () => assert.ok(writesLeft-- > 0, "killed");
		await phone.sync().catch(() => {});
		isKilled = writesLeft < 0;
		phone.storage.beforeWrite = null;

		await phone.restart();
		assert.deepEqual([phone.orders().length, phone.cups()], [3, "4"]);
		await sellAndSync(phone, 1, 0);
		await phone.restart();
		assert.deepEqual(phone.state().records.tables, phone.server.records().tables);
		assert.equal(phone.cups(), "2");
	}
	assert.ok(kills > 10);
});

test("a full phone drops earlier days to keep a sale, and gets them back later", async () => {
	const phone = await createPhone();
	await sellAndSync(phone, 20, DAY);
	await phone.storage.multiRemove(keysWith(phone, "/sent/"));
	phone.storage.capacity = phone.storage.used();
	await phone.sell();
	await phone.restart();
	assert.deepEqual([phone.state().hasPast, phone.orders().length, phone.cups()], [false, 1, "-32"]);

	phone.storage.capacity = Infinity;
	await phone.sync();
	await phone.restart();
	assert.deepEqual([phone.state().hasPast, phone.orders().length], [true, 21]);
});

test("with no room at all, a sale is refused in words and nothing changes", async () => {
	const phone = await createPhone();
	phone.storage.capacity = 0;
	await assert.rejects(phone.sell(), /storage is full/);
	assert.deepEqual([phone.orders(), phone.state().pending, phone.cups()], [[], [], "10"]);
});

test("a phone that unsent sales have filled can sell again once they are sent", async () => {
	const phone = await createPhone();
	await phone.sell(50);
	phone.storage.capacity = phone.storage.used();
	await assert.rejects(phone.sync(), { code: "storage" });
	assert.equal(phone.server.records().all("order").length, 50);
	await phone.sell();
	assert.equal(phone.orders().length, 51);
});

test("the copy keeps three days of orders and 31 of totals", async () => {
	const phone = await createPhone();
	for (let day = 0; day < 40; day++) await sellAndSync(phone, 1, DAY);
	await sellAndSync(phone, 1, 0);
	await phone.restart();
	assert.deepEqual([phone.orders().length, phone.state().records.all("dayTotal").length], [3, 31]);
});

test("no value passes 256 KB, and a sale rewrites no earlier quarter hour's orders", async () => {
	const phone = await createPhone();
	await sellAndSync(phone, 1000, 16 * MINUTE);
	const sizes = [...phone.storage.values.values()].map((value) => Buffer.byteLength(value));
	assert.ok(Math.max(...sizes) <= 256 * 1024);
	let written = 0;
	phone.storage.beforeWrite = (key, value = "") => (written += value.length);
	await sellAndSync(phone, 1, 0);
	assert.ok(written < 10_000, `wrote ${written} characters`);
});

test("a phone holds 5,000 unsent sales through a restart, and keeps selling", async () => {
	const phone = await createPhone();
	await phone.sell(5000);
	await phone.restart();
	await phone.sell();
	assert.deepEqual([phone.state().pending.length, phone.cups()], [5001, "-9992"]);
});

test("pieces never split an emoji", () => {
	const text = `x${"🥟".repeat(100_000)}`;
	const stored = cutIntoPieces(text).map((piece) => Buffer.from(piece).toString());
	assert.equal(stored.length, 3);
	assert.equal(stored.join(""), text);
});

test("a change too large to be read back from storage is refused, with the limit", async () => {
	const phone = await createPhone();
	const option = (_, index) => ({ id: `o${index}`, name: `${"茶".repeat(110)}${index}`, price: 0 });
	const options = Array.from({ length: 200 }, option);
	const modifierGroups = [..."abcd"].map((id) => ({ id, name: id, min: 0, max: 1, options }));
	const product = { id: "tea", name: "Tea", basePrice: 3, modifierGroups };
	await assert.rejects(phone.client.send("product.save", product), /250 KB/);
	assert.deepEqual(phone.state().pending, []);
});

const damage = ({ storage }, key) => storage.setItem(key, storage.values.get(key).slice(0, -9));

test("whichever piece of the copy is damaged, the outbox goes out and a fresh pull mends it", async () => {
	let piece = 0;
	for (let pieces = 1; piece < pieces; piece++) {
		const phone = await createPhone();
		await sellAndSync(phone, 1, DAY);
		await sellAndSync(phone, 1, 0);
		await phone.sell();
		const keys = keysWith(phone, "/copy/");
		pieces = keys.length;
		await damage(phone, keys[piece]);
		await phone.restart();
		await phone.sync();
		await phone.restart();
		assert.equal(phone.orders().length, 3);
		assert.deepEqual(phone.state().records.tables, phone.server.records().tables);
	}
	assert.ok(piece > 15);
});

test("a damaged command is reported, and the rest go out", async () => {
	const phone = await createPhone();
	await phone.sell(3);
	await damage(phone, keysWith(phone, "/outbox/")[1]);
	await damage(phone, keysWith(phone, "/notes")[0]);
	await phone.restart();
	await phone.sync();
	await phone.restart();
	assert.equal(phone.server.records().all("order").length, 2);
	assert.deepEqual(
		phone.state().setbacks.map(({ error }) => error.code),
		["storage"],
	);
	assert.deepEqual(keysWith(phone, "/outbox/"), []);
});

test("kinds and fields that a newer server sends are kept", async () => {
	const phone = await createPhone();
	const voucher = { id: "gift", day: "2027-01-09", worth: "5" };
	phone.server.change((draft) => {
		draft.put("voucher", voucher);
		draft.put("product", { ...draft.get("product", "tea"), aroma: "smoky" });
	});
	await sellAndSync(phone, 1, DAY);
	await phone.restart();
	assert.deepEqual(phone.state().records.all("voucher"), [voucher]);
	assert.equal(phone.state().records.get("product", "tea").aroma, "smoky");
});
