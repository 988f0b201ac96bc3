/** Sync finishes on a weak signal. Each test counts calls or bytes, and none is timed. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { gzipSync } from "node:zlib";
import { LIMITS } from "@awning/core/base/limits.js";
import { openWeakLink } from "../../dev/harness/weakLink.js";
import { startScratchServer } from "../../dev/server.js";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage.js";
import { createHttp, isUnauthorized, TIMEOUT, unreachable } from "../../services/http.js";
import { openSyncClient } from "../../services/sync/client.js";
import { openPhotoQueue } from "../../services/sync/photoQueue.js";
import { newId } from "../services/secrets.js";
import { drawProof } from "./support/photos.js";
import { openTeaStall, teaSale } from "./support/teaStall.js";

/** Stands for a gateway in front of the server, which answers some calls by itself. */
function gateway(request, response, next) {
	const [, area, status, code] = request.path.split("/");
	if (area !== "gateway") return next();
	return response.status(Number(status)).json({ error: { code, message: "Access denied" } });
}

const server = await startScratchServer({ before: [gateway] });
after(server.stop);

const openPhone = ({ account }, http, storage = createMemoryStorage()) =>
	openSyncClient({ storage, http, account, newId });
const stateOf = (phone) => phone.state.getState();

/** A sale whose note doesn't compress. */
const wordySale = (owner, ids = 8) =>
	teaSale(owner, { note: Array.from({ length: ids }, () => newId()).join("") });

/** Android's timeout covers the whole call. This much fits in it, at 50 kbit/s and 2 s each way. */
const BYTES_IN_TIME = ((TIMEOUT - 4000) * 50) / 8;

/** Fails each page that wouldn't come in time, and every fourth call besides. */
function crawling({ http }) {
	const link = {
		calls: 0,
		orders: 0,
		post: http.post,
		async get(...call) {
			const page = await http.get(...call);
			link.calls += 1;
			if (link.calls % 4 === 0 || gzipSync(JSON.stringify(page)).length > BYTES_IN_TIME)
				throw unreachable();
			link.orders += page.records.order?.length ?? 0;
			return page;
		},
	};
	return link;
}

async function syncWithin(tries, phone) {
	for (let left = tries - 1; left > 0; left--) {
		if (
			await phone.sync().then(
				() => true,
				() => false,
			)
		)
			return;
	}
	await phone.sync();
}

test("at 50 kbit/s, 1,500 sales keep neither a new phone from selling nor a price from arriving", async () => {
	const owner = await openTeaStall(server);
	const behind = await openPhone(owner, crawling(owner));
	await behind.sync();
	await owner.apply(Array.from({ length: 1500 }, () => wordySale(owner)));
	await owner.send("product.save", { id: "tea", name: "Tea", basePrice: 4 });

	const storage = createMemoryStorage();
	await assert.rejects((await openPhone(owner, crawling(owner), storage)).sync());
	const link = crawling(owner);
	const fresh = await openPhone(owner, link, storage);
	assert.equal(stateOf(fresh).hasToday, false);
	assert.equal(stateOf(fresh).records.get("product", "tea").basePrice, "4");
	await fresh.send("order.sell", teaSale(owner).payload);

	await syncWithin(15, fresh);
	assert.equal(link.orders, 1501, "no page that arrived is asked for again");
	await syncWithin(15, behind);
	const { tables } = await owner.records();
	for (const phone of [fresh, behind]) {
		assert.equal(stateOf(phone).hasToday, true);
		assert.deepEqual(stateOf(phone).records.tables, tables);
	}
});

test("a sale made during a long pull goes out between its pages, and shows once", async () => {
	const owner = await openTeaStall(server);
	await owner.apply(Array.from({ length: 1000 }, () => teaSale(owner)));
	const calls = [];
	const phone = await openPhone(owner, {
		post: (...call) => calls.push("push") && owner.http.post(...call),
		async get(...call) {
			if (calls.push("pull") === 2) await phone.send("order.sell", teaSale(owner).payload);
			return owner.http.get(...call);
		},
	});
	const levels = new Set();
	phone.state.subscribe(({ records }) => levels.add(records.all("level")[0].qty));
	await phone.sync();
	assert.deepEqual(calls.slice(0, 4), ["pull", "pull", "push", "pull"]);
	assert.deepEqual([...levels], ["-1990", "-1992"]);
});

async function drainThrough(t, shape, saleOf, tries) {
	const owner = await openTeaStall(server);
	const link = await openWeakLink(server.url, shape);
	t.after(link.close);
	const phone = await openPhone(owner, createHttp({ baseUrl: link.url, token: owner.token }));
	await phone.sync();
	for (let sold = 0; sold < 1000; sold++) await phone.send("order.sell", saleOf(owner).payload);
	await syncWithin(tries, phone);
	assert.deepEqual(
		[stateOf(phone).unpulled, stateOf(phone).records.all("order").length],
		[[], 1000],
	);
	return link.counts;
}

test("1,000 sales go up in under 40 KB", async (t) => {
	const { up } = await drainThrough(t, {}, teaSale, 1);
	assert.ok(up < 40_000, `sent ${up} bytes`);
});

test("1,000 sales arrive through a connection that is cut before a full batch is through", async (t) => {
	const { cuts } = await drainThrough(t, { cutAfter: 40_000 }, (owner) => wordySale(owner, 20), 70);
	assert.ok(cuts > 5);
});

test("a page stops at the bytes asked for, and always has a record", async () => {
	const owner = await openTeaStall(server);
	await owner.apply(Array.from({ length: 80 }, () => wordySale(owner, 60)));
	const pull = (bytes, since) => owner.http.get("/sync", { params: { bytes, since } });
	const pages = [await pull(30_000)];
	while (pages.at(-1).more) pages.push(await pull(30_000, pages.at(-1).cursor));
	const largest = Math.max(...pages.map(({ records }) => JSON.stringify(records).length));
	assert.ok(largest > 28_000 && largest < 33_000, `${largest} bytes`);
	assert.equal(pages.flatMap(({ records }) => records.order ?? []).length, 80);
	const smallest = await pull(1);
	assert.deepEqual([Object.keys(smallest.records), smallest.hasCatalogue], [["business"], false]);
});

test("a gzipped batch is limited by its unpacked size, and a broken one is refused", async () => {
	const { http } = await openTeaStall(server);
	const push = (bytes) =>
		http.post("/sync", bytes, { headers: { "Content-Type": "application/gzip" } });
	await assert.rejects(push(gzipSync(" ".repeat(LIMITS.batchBytes + 1))), { code: "tooLarge" });
	await assert.rejects(push(Buffer.from("not gzip")), { code: "invalid" });
});

test("a gateway's own refusal is only a failure to get through", async () => {
	const http = createHttp({ baseUrl: server.url });
	for (const refusal of ["401/unauthorized", "403/forbidden", "400/invalid"]) {
		const error = await http.get(`/gateway/${refusal}`).catch((failure) => failure);
		assert.deepEqual([error.code, isUnauthorized(error)], ["unreachable", false]);
	}
	await assert.rejects(http.get("/sync"), isUnauthorized);
});

test("a photo that meets a gateway's 403 is kept through a restart, and arrives later", async () => {
	const owner = await openTeaStall(server);
	const picture = new Blob([await drawProof().resize(60).jpeg().toBuffer()], {
		type: "image/jpeg",
	});
	const kept = new Map();
	const phone = {
		storage: createMemoryStorage(),
		files: {
			keep: async (uri, name) => kept.set(name, uri),
			uriOf: async (name) => kept.get(name) ?? null,
			remove: async (name) => kept.delete(name),
			formPart: async () => picture,
		},
		account: owner.account,
		newId,
		now: Date.now,
		mustYield: () => false,
	};
	const http = createHttp({ baseUrl: `${server.url}/gateway/403/forbidden`, token: owner.token });
	const blocked = await openPhotoQueue({ ...phone, http });
	const proofPhotoId = await blocked.add("proof");
	const sale = teaSale(owner, { proofPhotoId });
	await owner.push([sale]);
	await blocked.attach([sale]);
	await blocked.flush();
	const { waiting, refused } = stateOf(blocked);
	assert.deepEqual([waiting.map(({ id }) => id), refused, kept.size], [[proofPhotoId], [], 1]);
	const download = () => owner.http.get(`/media/${proofPhotoId}`);
	await assert.rejects(download(), { code: "missing" });

	const restarted = await openPhotoQueue({ ...phone, http: owner.http });
	await restarted.flush();
	assert.deepEqual([stateOf(restarted), kept.size], [{ waiting: [], refused: [] }, 0]);
	assert.ok((await download()).length > 0);
});
