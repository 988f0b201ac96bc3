/** A store of any size is kept in small values, and survives a kill at any write. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { isDeepStrictEqual } from "node:util";
import { newCart } from "@awning/core/sales/cart.js";
import { EMPTY_TILL, park, withCart } from "@awning/core/sales/till.js";
import { LIMITS } from "@awning/core/base/limits.js";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage.js";
import { cutIntoPieces } from "../stored/chunkStore.js";
import { createStoreStorage } from "../stored/storeStorage.js";

/** A counter as it is stored, with carts of the most lines and the longest names. */
function counterWith(carts) {
	const lines = Array(LIMITS.lines).fill({
		name: "🧋茶".repeat(LIMITS.nameLength / 3),
		qty: carts,
	});
	const parked = Array.from({ length: carts }, (_, id) => ({ ...newCart(`cart${id}`), lines }));
	const state = parked.reduce((till, cart) => park(withCart(till, cart)), EMPTY_TILL);
	return JSON.parse(JSON.stringify({ state, version: 1 }));
}

const afterRestart = (storage) => createStoreStorage(storage).getItem("counter");

test("thirty of the largest carts come back whole, and no value passes 256 KB", async () => {
	const storage = createMemoryStorage();
	await createStoreStorage(storage).setItem("counter", counterWith(30));
	assert.ok([...storage.values.values()].every((value) => Buffer.byteLength(value) <= 256 * 1024));
	assert.ok(isDeepStrictEqual(await afterRestart(storage), counterWith(30)));
});

test("of quick changes the last stands, and a small one leaves no pieces behind", async () => {
	const storage = createMemoryStorage();
	const store = createStoreStorage(storage);
	await Promise.all([30, 5, 8, 0].map((carts) => store.setItem("counter", counterWith(carts))));
	assert.deepEqual([...storage.values.keys()], ["counter"]);
	assert.deepEqual(await afterRestart(storage), counterWith(0));
});

for (const sizes of [
	[0, 8],
	[8, 5],
	[5, 0],
]) {
	test(`a kill between ${sizes.join(" and ")} carts leaves one or the other`, async () => {
		const [before, after] = sizes.map(counterWith);
		const outcomes = new Set();
		for (let writes = 0; writes < 10; writes++) {
			const storage = createMemoryStorage();
			await createStoreStorage(storage).setItem("counter", before);
			const store = createStoreStorage(storage);
			await store.getItem("counter");
			let left = writes;
			storage.beforeWrite = () => assert.ok(left-- > 0, "killed");
			await store.setItem("counter", after).catch(() => {});
			const found = await afterRestart(storage);
			outcomes.add([before, after].findIndex((value) => isDeepStrictEqual(value, found)));
		}
		assert.deepEqual([...outcomes], [0, 1]);
	});
}

test("a full phone keeps the old value and its free room, and the next change is saved", async () => {
	const storage = createMemoryStorage();
	const store = createStoreStorage(storage);
	await store.setItem("counter", counterWith(0));
	storage.capacity = 100_000;
	await assert.rejects(store.setItem("counter", counterWith(8)), /full/);
	assert.deepEqual([...storage.values.keys()], ["counter"]);
	assert.deepEqual(await afterRestart(storage), counterWith(0));
	await store.setItem("counter", counterWith(1));
	assert.ok(isDeepStrictEqual(await afterRestart(storage), counterWith(1)));
});

test("long carts that 1.0.0 cut up come back whole, and their pieces go at the next change", async () => {
	const storage = createMemoryStorage();
	const pieces = cutIntoPieces(JSON.stringify(counterWith(8))).map((text, index) => [
		`counter/piece/b${index}`,
		text,
	]);
	await storage.multiSet(pieces);
	await storage.setItem("counter", `pieces:${JSON.stringify(pieces.map(([key]) => key))}`);
	const store = createStoreStorage(storage);
	assert.ok(isDeepStrictEqual(await store.getItem("counter"), counterWith(8)));
	await store.setItem("counter", counterWith(0));
	assert.deepEqual([...storage.values.keys()], ["counter"]);
});
