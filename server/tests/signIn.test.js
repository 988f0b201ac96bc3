/** Sign-in codes, sessions and their limits. */
import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { MINUTE } from "@awning/core/base/days.js";
import { codeSentTo, forgetRates, newEmail, signIn, signUp } from "../../dev/harness/actors.js";
import { startScratchServer } from "../../dev/server.js";
import { createHttp } from "../../services/http.js";
import { hash } from "../services/secrets.js";

let waited = 0;
const server = await startScratchServer({ now: () => Date.now() + waited });
const http = createHttp({ baseUrl: server.url });
after(server.stop);
beforeEach(() => forgetRates(server));

async function askForCode(email = newEmail(), deviceId) {
	await http.post("/auth/code", { email, deviceId });
	const code = codeSentTo(server, email);
	const wrong = String((Number(code) + 1) % 1e6).padStart(6, "0");
	return {
		code,
		wrong,
		verify: (typed) => http.post("/auth/verify", { email, code: typed, deviceId }),
	};
}

test("known and unknown addresses get the same answers", async () => {
	const { account } = await signUp(server);
	const answersTo = async (email) => [
		await http.post("/auth/verify", { email, code: "123456" }).catch((error) => error.message),
		await http.post("/auth/code", { email }),
	];
	assert.deepEqual(await answersTo(account.email), await answersTo(newEmail()));
});

test("codes and tokens are stored only as hashes", async () => {
	const { code, verify } = await askForCode();
	const stored = async (query) =>
		(await server.context.pool.query(query)).rows.flatMap(Object.values).join(" ");
	assert.ok(!(await stored("SELECT code_hash FROM sign_in_codes")).includes(code));
	const { token } = await verify(code);
	assert.ok(!(await stored("SELECT * FROM sessions")).includes(token));
});

test("a code works once, even when it is tried twice at the same moment", async () => {
	const { code, verify } = await askForCode();
	const outcomes = await Promise.allSettled([verify(code), verify(code)]);
	assert.deepEqual(outcomes.map(({ status }) => status).sort(), ["fulfilled", "rejected"]);
});

test("a code survives four wrong tries, but not five", async () => {
	for (const [tries, outcome] of [
		[4, "fulfilled"],
		[5, "rejected"],
	]) {
		const { code, wrong, verify } = await askForCode();
		for (let tried = 0; tried < tries; tried++) await assert.rejects(verify(wrong), /isn't right/);
		assert.equal((await Promise.allSettled([verify(code)]))[0].status, outcome);
	}
});

test("a code expires after ten minutes", async () => {
	const { code, verify } = await askForCode();
	waited += 10 * MINUTE;
	await assert.rejects(verify(code), /no longer works/);
});

test("requests for codes are limited for each email and for each address", async () => {
	const email = newEmail();
	for (let asked = 0; asked < 5; asked++) await askForCode(email);
	await assert.rejects(askForCode(email), { code: "tooOften" });
	for (let asked = 6; asked < 200; asked++) await askForCode();
	await assert.rejects(askForCode(), { code: "tooOften" });
});

async function signInOn(email, deviceId) {
	const { code, verify } = await askForCode(email, deviceId);
	return verify(code);
}

test("a stranger who uses up an owner's codes, tries and address can't lock out their phone", async () => {
	const email = newEmail();
	const { token } = await signInOn(email, "own");
	await createHttp({ baseUrl: server.url, token }).post("/auth/sign-out");
	await signInOn(newEmail(), "strange");
	await forgetRates(server);

	const waiting = await askForCode(email, "own");
	for (let asked = 0; asked < 5; asked++) {
		const { wrong, verify } = await askForCode(email, "strange");
		for (let tried = 0; tried < 5; tried++) await assert.rejects(verify(wrong), /isn't right/);
		await assert.rejects(verify(waiting.code), /no longer works/);
	}
	await assert.rejects(askForCode(email, "another"), { code: "tooOften" });
	await server.context.pool.query("UPDATE rate_limits SET points = 1000 WHERE key LIKE $1", [
		`%:${hash("127.0.0.1")}`,
	]);
	await assert.rejects(askForCode(), { code: "tooOften" });
	assert.equal((await waiting.verify(waiting.code)).account.email, email);
	assert.equal((await signInOn(email, "own")).account.email, email);
});

test("a known phone's own codes and tries are capped too", async () => {
	const email = newEmail();
	await signInOn(email, "own");
	const { code, wrong, verify } = await askForCode(email, "own");
	for (let tried = 0; tried < 5; tried++) await assert.rejects(verify(wrong), /isn't right/);
	// A fresh shared code doesn't bring the spent one back.
	await askForCode(email);
	await assert.rejects(verify(code), /isn't right/);
	for (let asked = 1; asked < 5; asked++) await askForCode(email, "own");
	await assert.rejects(askForCode(email, "own"), { code: "tooOften" });
});

test("a known phone that asks without its id, as 1.0.0 does, still gets in", async () => {
	const email = newEmail();
	await signInOn(email, "own");
	const { code } = await askForCode(email);
	assert.ok((await http.post("/auth/verify", { email, code, deviceId: "own" })).token);
});

test("an email that fails uses up no request, and leaves the last code working", async (t) => {
	const email = newEmail();
	const { code, verify } = await askForCode(email);
	const send = t.mock.method(server.context.mailer, "send", () =>
		Promise.reject(new Error("Down")),
	);
	t.mock.method(server.context.logger, "error", () => {});
	for (let asked = 0; asked < 8; asked++)
		await assert.rejects(askForCode(email), /couldn't be sent/);
	send.mock.restore();
	assert.ok((await verify(code)).token);
	for (let asked = 1; asked < 5; asked++) await askForCode(email);
	await assert.rejects(askForCode(email), { code: "tooOften" });
});

test("forty people behind one address all get in, each after a second code and a slip", async () => {
	for (let person = 0; person < 40; person++) {
		const email = newEmail();
		await askForCode(email);
		const { code, wrong, verify } = await askForCode(email);
		await assert.rejects(verify(wrong), /isn't right/);
		const user = createHttp({ baseUrl: server.url, token: (await verify(code)).token });
		for (const guess of ["AAAA", "BBBB"]) {
			await assert.rejects(user.post("/invites/accept", { code: guess }), /isn't open/);
		}
	}
});

test("creating a business twice at once makes one", async () => {
	const user = await signIn(server, newEmail());
	const details = {
		name: "Twice",
		locationName: "Stall",
		ownerName: "Ana",
		currency: "EUR",
		timeZone: "Europe/Lisbon",
	};
	const [first, second] = await Promise.all(
		[1, 2].map(() => user.http.post("/businesses", details)),
	);
	assert.deepEqual(first, second);
	assert.equal(
		(await server.context.pool.query("SELECT FROM businesses WHERE name = 'Twice'")).rowCount,
		1,
	);
});

test("each phone gets its own letter, and can sign the others out", async () => {
	const first = await signUp(server);
	const second = await signIn(server, first.account.email);
	assert.deepEqual([first.account.letter, second.account.letter], ["A", "B"]);
	await second.http.post("/auth/sign-out-others");
	await assert.rejects(first.records(), { code: "signedOut" });
	await second.http.post("/auth/sign-out");
	await assert.rejects(second.records(), { code: "signedOut" });
});
