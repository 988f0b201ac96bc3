/** One business that sends too much at once is turned away, and its neighbour goes on selling. */
import assert from "node:assert/strict";
import { request } from "node:http";
import { after } from "node:test";
import sharp from "sharp";
import { changeBusiness } from "../services/sync/changeBusiness.js";
import { eventually } from "./support/eventually.js";
import { SMALL_PHOTO } from "./support/fullStall.js";
import { uploadPhoto } from "./support/photos.js";
import { startSmallServer } from "./support/smallServer.js";
import { teaSale } from "./support/teaStall.js";

const server = await startSmallServer();
after(server.stop);

const { testBesideNeighbour } = server;

/** Keeps the business's lock in this process, as a frozen one would, until `work` is done. */
const whileLocked = ({ account }, work) => changeBusiness(server.context, account, work);

/** Starts every call at once. `refusals` fills as they fail, and `done` resolves after the last. */
function callAtOnce(inputs, call) {
	const refusals = [];
	const calls = inputs.map((input) =>
		call(input).catch(({ code, message }) => refusals.push(`${code}: ${message}`)),
	);
	return { refusals, done: Promise.all(calls) };
}

function assertAllMatch(texts, pattern) {
	assert.ok(texts.length > 0);
	for (const text of texts) assert.match(text, pattern);
}

testBesideNeighbour(
	"100 pushes at once on a lock that is never let go are all answered, and none is lost",
	async (owner) => {
		const sales = Array.from({ length: 100 }, () => teaSale(owner));
		await whileLocked(owner, async () => {
			const { refusals, done } = callAtOnce(sales, (sale) => owner.push([sale]));
			await done;
			assert.equal(refusals.length, 100);
			assert.deepEqual([...new Set(refusals)].sort(), [
				"busy: Another change to this business has taken over 5 seconds. Try again in a moment.",
				"tooOften: A business can send 40 requests at once. Try again in a moment.",
			]);
			assert.equal(await owner.cups(), "10");
		});
		const again = callAtOnce(sales, (sale) => owner.push([sale]));
		await again.done;
		assert.ok(again.refusals.length <= 60);
		await owner.apply(sales);
		assert.equal(await owner.cups(), "-190");
	},
);

testBesideNeighbour("pushes that wait their turn hold no more than 16 MB", async (owner) => {
	const sales = Array.from({ length: 8 }, () => teaSale(owner, { note: "x".repeat(3.9e6) }));
	const { refusals, done } = await whileLocked(owner, async () => {
		const calls = callAtOnce(sales, (sale) => owner.push([sale]));
		await eventually(() => calls.refusals.length >= 4);
		return calls;
	});
	await done;
	assertAllMatch(refusals.slice(0, 4), /^tooOften: .* 16 MB at once/);
	assert.equal((await owner.push([sales[0]])).length, 1);
});

testBesideNeighbour(
	"of 60 of the largest photos at once, a few are taken and the rest told to wait",
	async (owner) => {
		const create = { width: 8000, height: 5000, channels: 3, background: "teal" };
		const bytes = await sharp({ create }).jpeg({ progressive: true }).toBuffer();
		const upload = (id) => uploadPhoto(owner, { id, kind: "order", recordId: id }, bytes);
		const { refusals, done } = callAtOnce(
			Array.from({ length: 60 }, (_, index) => `photo${index}`),
			upload,
		);
		await done;
		assertAllMatch(refusals, /^tooOften: .* 4 photos at once/);
		assert.ok(refusals.length <= 56);
		assert.deepEqual(await upload("later"), { path: "/media/later" });
	},
);

testBesideNeighbour(
	"uploads that stall are cut off unanswered, and give their places back",
	async (owner) => {
		const headers = {
			authorization: `Bearer ${owner.token}`,
			"content-type": "multipart/form-data; boundary=edge",
		};
		const stall = () =>
			new Promise((resolve) => {
				request(`${owner.http.defaults.baseURL}/media`, { method: "POST", headers })
					.on("response", ({ statusCode }) => resolve({ code: `${statusCode}` }))
					.on("error", resolve)
					.write("--edge");
			});
		const errors = await Promise.all(Array.from({ length: 4 }, stall));
		assertAllMatch(
			errors.map(({ code }) => code),
			/ECONNRESET/,
		);
		const attachment = { id: "next", kind: "order", recordId: "next" };
		assert.deepEqual(await uploadPhoto(owner, attachment, SMALL_PHOTO), { path: "/media/next" });
	},
);
