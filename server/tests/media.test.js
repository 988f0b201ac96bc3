/** Photos: what is accepted, who may see one, and when it goes. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import sharp from "sharp";
import { businessDay, DAY } from "@awning/core/base/days.js";
import { LIMITS } from "@awning/core/base/limits.js";
import { saleOf } from "../../dev/harness/stall.js";
import { hire, signUp } from "../../dev/harness/actors.js";
import { startScratchServer } from "../../dev/server.js";
import { pruneExpired } from "../services/prune.js";
import { drawProof, uploadPhoto } from "./support/photos.js";

const server = await startScratchServer();
const { pool } = server.context;
after(() => server.stop());

const blank = (width, height) =>
	sharp({ create: { width, height, channels: 3, background: "teal" } });
const SMALL = await blank(40, 30).jpeg().toBuffer();

const saleWith = (seller, proofPhotoId, rest) =>
	seller.command(
		"order.sell",
		saleOf(seller.locationId, [{ productId: "tea", unitPrice: "3" }], { proofPhotoId, ...rest }),
	);
const proofOf = (sale) => ({ id: sale.payload.proofPhotoId, kind: "order", recordId: sale.id });

async function sellWithPhoto(seller, id, { bytes = SMALL, ...rest } = {}) {
	const sale = saleWith(seller, id, rest);
	await seller.push([sale]);
	assert.deepEqual(await uploadPhoto(seller, proofOf(sale), bytes), { path: `/media/${id}` });
	return sale;
}

async function spendWithPhoto(spender, id) {
	const day = businessDay(Date.now(), (await spender.records()).business);
	const expense = {
		id: "gas",
		locationId: spender.locationId,
		amount: "9",
		category: "other",
		day,
	};
	await spender.send("expense.save", { ...expense, receiptPhotoId: id });
	await uploadPhoto(spender, { id, kind: "expense", recordId: "gas" }, SMALL);
}

const get = ({ token }, id) =>
	fetch(`${server.url}/media/${id}`, { headers: { Authorization: `Bearer ${token}` } });
const statuses = (id, ...viewers) =>
	Promise.all(viewers.map(async (viewer) => (await get(viewer, id)).status));
const bytesOf = async (viewer, id) => Buffer.from(await (await get(viewer, id)).arrayBuffer());

async function storedIds({ account }) {
	const text = "SELECT id FROM photos WHERE business_id = $1 ORDER BY id";
	return (await pool.query(text, [account.businessId])).rows.map(({ id }) => id);
}

test("a JPEG, PNG or WebP comes back as a JPEG of 1600 px or less", async () => {
	const owner = await signUp(server);
	for (const type of ["jpeg", "png", "webp"]) {
		await sellWithPhoto(owner, type, { bytes: await drawProof().toFormat(type).toBuffer() });
		assert.equal((await get(owner, type)).headers.get("content-type"), "image/jpeg");
		const { format, width, height } = await sharp(await bytesOf(owner, type)).metadata();
		assert.deepEqual([format, width, height], ["jpeg", 800, 1600]);
	}
});

test("a photo is turned upright and loses its metadata", async () => {
	const owner = await signUp(server);
	const exif = { IFD0: { Artist: "Ana Secret" }, IFD3: { GPSLatitude: "51/1 30/1 3230/100" } };
	const bytes = await blank(40, 30)
		.withMetadata({ orientation: 6 })
		.withExif(exif)
		.jpeg()
		.toBuffer();
	assert.ok(bytes.includes("Ana Secret"));
	await sellWithPhoto(owner, "turned", { bytes });
	const served = await bytesOf(owner, "turned");
	const metadata = await sharp(served).metadata();
	assert.deepEqual([metadata.width, metadata.height], [30, 40]);
	assert.ok(!metadata.exif && !metadata.icc && !served.includes("Ana Secret"));
});

test("anything but a real photo within the limits is refused by name, and isn't stored", async () => {
	const owner = await signUp(server);
	const proof = proofOf(saleWith(owner, "bad"));
	const whole = await drawProof().jpeg().toBuffer();
	const unreadable = [
		Buffer.from("not a photo"),
		Buffer.alloc(0),
		whole.subarray(0, whole.length / 2),
		Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
		await blank(9, 9).gif().toBuffer(),
	];
	const refusals = [
		...unreadable.map((bytes) => [bytes, "invalid", /JPEG, PNG or WebP/]),
		[Buffer.alloc(LIMITS.imageBytes + 1), "tooLarge", /The limit is 10 MB/],
		[await blank(8000, 5001).png().toBuffer(), "limit", /The limit is 40 megapixels/],
		[null, "invalid", /Send one photo/],
	];
	for (const [bytes, code, message] of refusals) {
		await assert.rejects(uploadPhoto(owner, proof, bytes), { code, message });
	}
	await assert.rejects(uploadPhoto(owner, { ...proof, kind: "member" }, SMALL), {
		code: "invalid",
	});
	await assert.rejects(owner.http.post("/media", proof), { message: /Send one photo/ });
	assert.deepEqual(await storedIds(owner), []);
});

test("repeating an upload, even at once, keeps the first", async () => {
	const owner = await signUp(server);
	const sale = saleWith(owner, "once");
	await Promise.all([1, 2, 3].map(() => uploadPhoto(owner, proofOf(sale), SMALL)));
	assert.deepEqual(await statuses("once", owner), [404]);
	await owner.apply([sale]);
	await uploadPhoto(owner, proofOf(sale), await blank(99, 99).jpeg().toBuffer());
	assert.equal((await sharp(await bytesOf(owner, "once")).metadata()).width, 40);
	assert.deepEqual(await storedIds(owner), ["once"]);
});

test("a photo is served only to those who may see its record", async () => {
	const owner = await signUp(server, { plan: "multiStall" });
	const seller = await hire(server, owner);
	const spender = await hire(server, owner, { rights: { expenses: true } });
	const assignments = [{ locationId: await owner.addLocation("Pier") }];
	const everyone = [owner, seller, spender, await hire(server, owner, { assignments })];
	everyone.push(await signUp(server), { token: "none" });
	await sellWithPhoto(owner, "proof");
	await spendWithPhoto(owner, "receipt");
	assert.deepEqual(await statuses("proof", ...everyone), [200, 200, 404, 404, 404, 401]);
	assert.deepEqual(await statuses("receipt", ...everyone), [200, 404, 200, 404, 404, 401]);
});

test("a photo outside the plan's history is hidden until an upgrade", async () => {
	const owner = await signUp(server);
	await sellWithPhoto(owner, "old", { backdatedTo: Date.now() - 40 * DAY });
	assert.deepEqual(await statuses("old", owner), [404]);
	await owner.setPlan("stallPro");
	assert.deepEqual(await statuses("old", owner), [200]);
});

test("attaching another's photo to one's own record shows nothing", async () => {
	const owner = await signUp(server, { plan: "multiStall" });
	const seller = await hire(server, owner);
	await spendWithPhoto(owner, "receipt");
	const sale = saleWith(seller, "receipt");
	await seller.apply([sale]);
	await assert.rejects(uploadPhoto(seller, proofOf(sale), SMALL), { code: "conflict" });
	assert.deepEqual(await statuses("receipt", seller, owner), [404, 200]);
});

test("only the member who attached a proof can supply its picture", async () => {
	const owner = await signUp(server, { plan: "multiStall" });
	const seller = await hire(server, owner);
	const sale = saleWith(owner, "first");
	await owner.apply([sale]);
	await assert.rejects(uploadPhoto(seller, proofOf(sale), SMALL), { code: "conflict" });
	await uploadPhoto(owner, proofOf(sale), SMALL);
	await seller.send("order.proof", { orderId: sale.id, proofPhotoId: "second" });
	await uploadPhoto(seller, { ...proofOf(sale), id: "second" }, SMALL);
	assert.deepEqual(await statuses("first", owner), [404]);
	assert.deepEqual(await statuses("second", owner), [200]);
});

test("uploads are limited for each business", async () => {
	const owner = await signUp(server);
	await sellWithPhoto(owner, "first");
	await pool.query("UPDATE rate_limits SET points = 1000 WHERE key LIKE 'photosPerBusiness%'");
	await assert.rejects(sellWithPhoto(owner, "second"), { code: "tooOften" });
});

test("an unused photo is pruned after its grace, and the rest go with the business", async () => {
	const owner = await signUp(server, { plan: "multiStall" });
	const seller = await hire(server, owner);
	await sellWithPhoto(owner, "proof");
	await spendWithPhoto(owner, "receipt");
	await sellWithPhoto(seller, "held", { backdatedTo: Date.now() - DAY });
	await uploadPhoto(owner, proofOf(saleWith(owner, "unsent")), SMALL);
	async function idsAfter(days) {
		await pool.query("UPDATE photos SET checked_at = checked_at - $1 * interval '1 day'", [days]);
		await pruneExpired(server.context);
		return storedIds(owner);
	}
	await owner.send("expense.delete", { id: "gas" });
	assert.deepEqual(await idsAfter(44), ["held", "proof", "receipt", "unsent"]);
	assert.deepEqual(await idsAfter(2), ["held", "proof", "receipt"]);
	assert.deepEqual(await idsAfter(46), ["held", "proof"]);
	await owner.http.delete("/account");
	assert.deepEqual(await storedIds(owner), []);
});
