/** Photos on their way to the server, through restarts, failures and refusals. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "@awning/core/base/days.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage.js";
import { openPhotoQueue } from "../sync/photoQueue.js";

const saleWith = (proofPhotoId) => ({ id: `sale-${proofPhotoId}`, payload: { proofPhotoId } });
const idsOf = (queue, status) => queue.state.getState()[status].map(({ id }) => id);

/** Photos get the ids p1, p2 and so on. `answers` maps an id to what its upload meets instead. */
function createPhone() {
	let count = 0;
	const kept = new Map();
	const phone = { kept, storage: createMemoryStorage(), received: [], answers: {}, time: 0 };
	const files = {
		keep: async (uri, name) => kept.set(name, uri),
		uriOf: async (name) => kept.get(name) ?? null,
		remove: async (name) => kept.delete(name),
		formPart: async (uri) => uri,
	};
	async function postForm(path, form) {
		const upload = Object.fromEntries(form);
		if (phone.answers[upload.id]) return phone.answers[upload.id]();
		phone.received.push(upload);
		return { path: `${path}/${upload.id}` };
	}
	phone.open = (userId = "ana") =>
		openPhotoQueue({
			storage: phone.storage,
			files,
			http: { postForm },
			account: { userId, businessId: "stall" },
			newId: () => `p${++count}`,
			now: () => ++phone.time,
			mustYield: () => phone.hasUnsentSale,
		});
	phone.openWithWaiting = async (photos) => {
		const queue = await phone.open();
		for (let taken = 0; taken < photos; taken++)
			await queue.attach([saleWith(await queue.add("pic"))]);
		return queue;
	};
	phone.receivedIds = () => phone.received.map(({ id }) => id);
	return phone;
}

const refusal =
	(code, text = code) =>
	() =>
		Promise.reject(new Refusal(code, phrase("common.verbatim", { text })));

test("a photo uploads once, for the record that it was attached to, and leaves nothing behind", async () => {
	const phone = createPhone();
	const queue = await phone.open();
	for (const uri of ["a", "b", "c"]) await queue.add(uri);
	await queue.flush();
	assert.deepEqual([phone.received, idsOf(queue, "waiting")], [[], []]);
	assert.equal(await queue.uriOf("p1"), "a");
	const commands = [
		saleWith("p1"),
		{ id: "c2", payload: { orderId: "older", proofPhotoId: "p2" } },
		{ id: "c3", payload: { id: "gas", receiptPhotoId: "p3" } },
	];
	await queue.attach(commands);
	assert.deepEqual(idsOf(queue, "waiting"), ["p1", "p2", "p3"]);
	await Promise.all([queue.flush(), queue.flush()]);
	await queue.attach(commands);
	await queue.flush();
	assert.deepEqual(phone.received, [
		{ id: "p1", kind: "order", recordId: "sale-p1", photo: "a" },
		{ id: "p2", kind: "order", recordId: "older", photo: "b" },
		{ id: "p3", kind: "expense", recordId: "gas", photo: "c" },
	]);
	assert.deepEqual([phone.kept.size, phone.storage.values.size], [0, 0]);
	assert.equal(await queue.uriOf("p1"), null);
});

test("photos outlast a sign-out and a restart, and go out only for their author", async () => {
	const phone = createPhone();
	const closed = await phone.openWithWaiting(2);
	closed.close();
	await closed.flush();
	const bens = await phone.open("ben");
	await bens.flush();
	assert.deepEqual([phone.received, await bens.uriOf("p1")], [[], null]);
	await (await phone.open()).flush();
	assert.deepEqual(phone.receivedIds(), ["p1", "p2"]);
});

test("without the server, or behind a Wi-Fi login page, every photo keeps waiting", async () => {
	const phone = createPhone();
	const queue = await phone.openWithWaiting(2);
	const failures = ["unreachable", "timeout", "tooOften", "signedOut", "removed"];
	for (const answer of [...failures.map((code) => refusal(code)), () => "<html>Log in</html>"]) {
		phone.answers = { p1: answer, p2: answer };
		await queue.flush();
		assert.deepEqual(idsOf(queue, "waiting"), ["p1", "p2"]);
	}
	phone.answers = {};
	await queue.flush();
	assert.deepEqual(phone.receivedIds(), ["p1", "p2"]);
});

test("a photo that is refused, lost or breaks the server doesn't block the rest", async () => {
	const phone = createPhone();
	const first = await phone.openWithWaiting(4);
	phone.answers = { p1: refusal("tooLarge", "Too large."), p3: refusal("server") };
	phone.kept.delete("p2.jpg");
	await first.flush();
	const queue = await phone.open();
	assert.deepEqual([phone.receivedIds(), idsOf(queue, "waiting")], [["p4"], ["p3"]]);
	assert.deepEqual(
		queue.state.getState().refused.map(({ reason }) => reason),
		["Too large.", "The photo is no longer on this phone."],
	);
	await queue.dismiss(["p1", "p2"]);
	assert.deepEqual([idsOf(queue, "refused"), [...phone.kept.keys()]], [[], ["p3.jpg"]]);
});

test("a photo that always times out lets the others go first next time", async () => {
	const phone = createPhone();
	const queue = await phone.openWithWaiting(2);
	phone.answers.p1 = refusal("timeout");
	await queue.flush();
	await queue.flush();
	assert.deepEqual([phone.receivedIds(), idsOf(queue, "waiting")], [["p2"], ["p1"]]);
});

test("uploads stand aside for a sale", async () => {
	const phone = createPhone();
	const queue = await phone.openWithWaiting(2);
	const flushing = queue.flush();
	phone.hasUnsentSale = true;
	await flushing;
	assert.deepEqual([phone.receivedIds(), idsOf(queue, "waiting")], [["p1"], ["p2"]]);
});

test("a photo that was never attached is erased after a week, and a waiting one never", async () => {
	const phone = createPhone();
	const queue = await phone.openWithWaiting(1);
	await queue.add("abandoned");
	phone.time += 7 * DAY;
	await queue.sweep();
	assert.equal(phone.kept.size, 2);
	phone.time += 2 * DAY;
	await (await phone.open()).sweep();
	assert.deepEqual([[...phone.kept.keys()], phone.storage.values.size], [["p1.jpg"], 1]);
});

test("a full phone refuses a new photo, and loses none that it has", async () => {
	const phone = createPhone();
	const queue = await phone.open();
	const id = await queue.add("pic");
	phone.storage.capacity = phone.storage.used();
	await assert.rejects(queue.add("another"), { code: "storage" });
	await queue.attach([saleWith(id)]);
	assert.deepEqual([idsOf(queue, "waiting"), phone.kept.size], [[id], 1]);
	phone.storage.capacity = Infinity;
	await queue.attach([]);
	assert.deepEqual(idsOf(await phone.open(), "waiting"), [id]);
});
