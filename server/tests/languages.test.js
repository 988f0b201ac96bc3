/** What an English server says reaches a Spanish phone in Spanish, by every path. */
import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { businessDay } from "@awning/core/base/days.js";
import { setReader } from "@awning/core/language/messages.js";
import { messageOf, sayStored } from "@awning/core/language/stored.js";
import { Draft } from "@awning/core/records/draft.js";
import { readCommand, summarizeChange } from "@awning/core/sync/heldSummaries.js";
import { forgetRates, hire, newEmail } from "../../dev/harness/actors.js";
import { dumpBusiness } from "../../dev/harness/backup.js";
import { startServerProcess } from "../../dev/harness/serverProcess.js";
import { openSyncedPhone } from "../../dev/harness/syncedPhone.js";
import { startScratchServer } from "../../dev/server.js";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage.js";
import { createHttp } from "../../services/http.js";
import { openPhotoQueue } from "../../services/sync/photoQueue.js";
import { newId } from "../services/secrets.js";
import { commandRows } from "./support/commandRows.js";
import { openFullStall } from "./support/fullStall.js";
import { openTeaStall, teaSale } from "./support/teaStall.js";

const server = await startScratchServer();
// A server in this process would share the phone's language, and hide a word that it translated.
const english = await startServerProcess({ DATABASE_URL: server.databaseUrl });
after(() => english.stop().then(server.stop));
beforeEach(() => setReader({ language: "es" }));

const httpOf = ({ token }) => createHttp({ baseUrl: english.url, token });
const push = async (actor, commands) => (await httpOf(actor).post("/sync", { commands })).results;
const heldWork = async (owner, id) => (await owner.records()).get("heldSale", id);
const reasonOf = ({ reasonPhrase, reason }) => sayStored(reasonPhrase, reason);
const lastMailTo = (email) => server.inbox.find(({ to }) => to === email);

async function stallWithBen() {
	const owner = await openTeaStall(server, { plan: "multiStall" });
	const ben = await hire(server, owner);
	const benPath = `/members/${ben.account.memberId}`;
	const terms = { name: "Ben", rights: {}, assignments: [{ locationId: owner.locationId }] };
	return { owner, ben, benPath, withdrawRights: () => owner.http.put(benPath, terms) };
}

test("a refused call reads in Spanish, while the API's message stays English", async () => {
	const owner = await openTeaStall(server);
	await assert.rejects(httpOf(owner).put("/locations/pier", { name: "Pier" }), {
		code: "plan",
		message: "El plan Gratis permite 1 puesto.",
	});
	const reply = await fetch(`${english.url}/history/order/none`, {
		headers: { Authorization: `Bearer ${owner.token}`, "Accept-Language": "es" },
	});
	assert.deepEqual((await reply.json()).error, {
		code: "missing",
		message: "That order can't be found.",
		phrase: { key: "records.missing", values: { kind: "order" } },
	});
});

test("a held sale follows each phone's language, through a restart and the owner's verdict", async () => {
	const { owner, ben, withdrawRights } = await stallWithBen();
	const storage = createMemoryStorage();
	const phone = await openSyncedPhone(ben, english.url, storage);
	const id = await phone.send("order.sell", teaSale(ben).payload);
	const [sale] = phone.state.getState().pending;
	await withdrawRights();
	// Its first reply is lost, so the phone gets the stored result.
	await push(ben, [sale]);
	await phone.sync();

	const inSpanish = "Esto requiere el permiso de Ventas, que da el dueño.";
	const held = await heldWork(owner, id);
	assert.equal(messageOf(phone.state.getState().setbacks[0].error), inSpanish);
	assert.equal(reasonOf(held), inSpanish);
	assert.equal(held.reason, "This needs the Sales right, which the owner gives.");

	await owner.http.post("/held-sales/dismiss", { ids: [id] });
	setReader({ language: "id" });
	const restarted = await openSyncedPhone(ben, english.url, storage);
	const [{ status, error }] = restarted.state.getState().setbacks;
	assert.deepEqual(
		[status, messageOf(error)],
		["dismissed", "Ini perlu izin Penjualan dari pemilik."],
	);
});

test("held work's name and note are translated, but not what was typed", async () => {
	const { owner, ben } = await stallWithBen();
	const expense = ben.command("expense.save", {
		id: "gas",
		locationId: ben.locationId,
		day: businessDay(Date.now(), (await owner.records()).business),
		amount: 8,
		category: "transport",
		note: "Taxi home",
	});
	await push(ben, [expense]);
	const { name, namePhrase, note, notePhrase } = (await heldWork(owner, expense.id)).change;
	assert.deepEqual([name, note], ["Expense", "Transport · Taxi home"]);
	assert.deepEqual(
		[sayStored(namePhrase, name), sayStored(notePhrase, note)],
		["Gasto", "Transporte · Taxi home"],
	);
});

test("no command's held summary holds a word in the language of whoever made it", async () => {
	const owner = await openFullStall(server);
	const draft = new Draft(await owner.records());
	for (const [type, { payload }] of Object.entries(commandRows(owner))) {
		const [inEnglish, inSpanish] = ["en", "es"].map((language) => {
			setReader({ language });
			return JSON.stringify(summarizeChange(draft, readCommand({ type, payload })));
		});
		assert.equal(inSpanish, inEnglish, type);
	}
});

test("an accept that fails says why in Spanish", async () => {
	const owner = await openTeaStall(server);
	const sale = teaSale(owner, { locationId: "nowhere" });
	await push(owner, [sale]);
	const { failed } = await httpOf(owner).post("/held-sales/accept", { ids: [sale.id] });
	assert.deepEqual(
		failed.map((failure) => [failure.id, failure.message, messageOf(failure)]),
		[[sale.id, "That location can't be found.", "No se encontró ese puesto."]],
	);
});

test("what is held after a restore says why in Spanish", async () => {
	const owner = await openTeaStall(server);
	const restore = await dumpBusiness(server, owner.account.businessId);
	await owner.send("product.save", { id: "bun", name: "Bun", basePrice: 2 });
	const sales = [
		teaSale(owner, { lines: [{ productId: "bun", qty: 1, unitPrice: "2" }] }),
		teaSale(owner),
	];
	const [{ receipt }] = await push(owner, sales);
	await restore();
	await push(owner, [
		{ ...sales[0], repeat: { receipt } },
		{ ...sales[1], repeat: {} },
	]);
	const held = await Promise.all(sales.map(({ id }) => heldWork(owner, id)));
	assert.equal(reasonOf(held[0]), "No se encontró ese producto.");
	assert.match(reasonOf(held[1]), /^Se reenvió tras una restauración/);
});

test("a refused photo's reason follows a later change of language", async () => {
	const owner = await openTeaStall(server);
	const phone = {
		storage: createMemoryStorage(),
		files: { keep() {}, uriOf: (name) => name, formPart: () => new Blob(["not a photo"]) },
		http: httpOf(owner),
		account: owner.account,
		newId,
		now: Date.now,
		mustYield: () => false,
	};
	const queue = await openPhotoQueue(phone);
	await queue.attach([teaSale(owner, { proofPhotoId: await queue.add("proof") })]);
	await queue.flush();
	const [refused] = (await openPhotoQueue(phone)).state.getState().refused;
	assert.match(reasonOf(refused), /^Ese archivo no se puede abrir como foto/);
	setReader({ language: "pt" });
	assert.match(reasonOf(refused), /^Esse arquivo não abre como foto/);
});

test("a session's end is told in Spanish", async () => {
	const { owner, ben, benPath } = await stallWithBen();
	await owner.http.delete(benPath);
	await assert.rejects(httpOf(ben).get("/sync"), {
		code: "removed",
		message: "Ya no estás en el equipo de Night Owl.",
	});
});

test("a deleted account leaves a name and a reason that read in Spanish", async () => {
	const { owner, ben, withdrawRights } = await stallWithBen();
	const sale = teaSale(ben);
	await withdrawRights();
	await push(ben, [sale]);
	await httpOf(ben).delete("/account");
	const records = await owner.records();
	assert.equal(records.get("member", ben.account.memberId).name, "Exempleado");
	assert.equal(
		reasonOf(records.get("heldSale", sale.id)),
		"La persona que registró esto eliminó su cuenta.",
	);
});

test("a code and an invite are emailed in the language of the phone that asked", async () => {
	const owner = await openTeaStall(server, { plan: "multiStall" });
	assert.match(lastMailTo(owner.account.email).subject, /^\d{6} es tu código de Awning$/);
	const email = newEmail();
	const { member, link } = await owner.http.post("/invites", {
		name: "Ben",
		rights: {},
		assignments: [],
		email,
	});
	assert.equal(lastMailTo(email).subject, "Únete a Night Owl en Awning");
	assert.ok(lastMailTo(email).text.includes(`abre este enlace:\n${link}\n`));
	setReader({ language: "id" });
	await owner.http.post(`/members/${member.id}/invite`);
	assert.equal(lastMailTo(email).subject, "Bergabung dengan Night Owl di Awning");
});

test("an email takes the best language in Accept-Language, and English for a bad one", async () => {
	const subjects = {
		"fr, es;q=0.2, pt-BR;q=0.8": "é o seu código do Awning",
		"ID-x-y-z": "adalah kode Awning Anda",
		"*": "is your Awning code",
		"": "is your Awning code",
		"constructor, __proto__, e_s;q=;;, {code}": "is your Awning code",
	};
	await forgetRates(server);
	for (const [header, subject] of Object.entries(subjects)) {
		const email = newEmail();
		await fetch(`${server.url}/auth/code`, {
			method: "POST",
			headers: { "Content-Type": "application/json", "Accept-Language": header },
			body: JSON.stringify({ email }),
		});
		assert.equal(lastMailTo(email).subject.replace(/^\d{6} /, ""), subject, header);
	}
});
