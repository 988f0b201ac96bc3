/** What becomes of held work on the phone that made it, and of a removed member's unsent work. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { hire, signIn, signUp } from "../../dev/harness/actors.js";
import { openSyncedPhone } from "../../dev/harness/syncedPhone.js";
import { startScratchServer } from "../../dev/server.js";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage.js";
import { handInFormerWork } from "../../services/sync/formerTeams.js";
import { openPhotoQueue } from "../../services/sync/photoQueue.js";
import { newId } from "../services/secrets.js";
import { drawProof, uploadPhoto } from "./support/photos.js";
import { openTeaStall, teaSale } from "./support/teaStall.js";

const server = await startScratchServer();
after(server.stop);

const JPEG = await drawProof().resize(40).jpeg().toBuffer();

function createPhone() {
	const kept = new Set();
	const files = {
		keep: async (uri, name) => kept.add(name),
		uriOf: async (name) => (kept.has(name) ? name : null),
		remove: async (name) => kept.delete(name),
		formPart: async () => new Blob([JPEG], { type: "image/jpeg" }),
	};
	return { storage: createMemoryStorage(), files, baseUrl: server.url };
}

test("someone who signs out with a sale unsent and is then removed still hands it in, photo and all", async () => {
	const owner = await openTeaStall(server, { plan: "foodOpsPro" });
	const ben = await hire(server, owner);
	const phone = createPhone();
	const client = await openSyncedPhone(ben, server.url, phone.storage);
	const photos = await openPhotoQueue({ ...phone, account: ben.account, newId, now: Date.now });
	const proofPhotoId = await photos.add("camera");
	const id = await client.send(
		"order.sell",
		teaSale(ben, { payMethod: "bank", proofPhotoId }).payload,
	);
	await client.close();
	await ben.http.post("/auth/sign-out");
	await owner.http.delete(`/members/${ben.account.memberId}`);

	const { token, account } = await signIn(server, ben.account.email);
	assert.equal(await handInFormerWork({ ...phone, token: ben.token }, account), 0);
	assert.equal(await handInFormerWork({ ...phone, token }, account), 1);
	assert.equal(await handInFormerWork({ ...phone, token }, account), 0);
	await owner.http.post("/held-sales/accept", { ids: [id] });
	assert.equal((await owner.records()).get("order", id).proofPhotoId, proofPhotoId);
	assert.ok((await owner.http.get(`/media/${proofPhotoId}`)).length > 0);
});

test("only a former member can hand in work, and only photos that it uses", async () => {
	const owner = await openTeaStall(server, { plan: "foodOpsPro" });
	const ben = await hire(server, owner);
	const stranger = await signUp(server);
	await owner.http.delete(`/members/${ben.account.memberId}`);
	for (const { http } of [ben, stranger]) {
		http.defaults.params = { formerBusinessId: owner.account.businessId };
	}
	await assert.rejects(stranger.push([teaSale(owner)]), { code: "missing" });
	await assert.rejects(ben.records(), { code: "removed" });
	const stray = { id: "stray", kind: "order", recordId: "none" };
	await assert.rejects(uploadPhoto(ben, stray, JPEG), { code: "forbidden" });
	assert.deepEqual((await owner.records()).all("heldSale"), []);
});

test("a seller's phone stops saying Held once the owner has decided", async () => {
	const owner = await openTeaStall(server, { plan: "foodOpsPro" });
	const ben = await hire(server, owner);
	const storage = createMemoryStorage();
	const client = await openSyncedPhone(ben, server.url, storage);
	const sell = () => client.send("order.sell", teaSale(ben).payload);
	const accepted = await sell();
	const dismissed = await sell();
	const undecided = await sell();
	await client.send("order.status", { orderId: accepted, status: "ready", seenAt: 0 });
	await owner.http.put(`/members/${ben.account.memberId}`, {
		name: "Ben",
		rights: {},
		assignments: [],
	});
	await client.sync();
	assert.equal(client.state.getState().setbacks.length, 4);

	await owner.http.post("/held-sales/accept", { ids: [accepted] });
	await owner.http.post("/held-sales/dismiss", { ids: [dismissed] });
	await client.sync();
	for (const { state } of [client, await openSyncedPhone(ben, server.url, storage)]) {
		assert.deepEqual(
			Object.fromEntries(
				state.getState().setbacks.map(({ command, status }) => [command.id, status]),
			),
			{ [dismissed]: "dismissed", [undecided]: "held" },
		);
	}
});
