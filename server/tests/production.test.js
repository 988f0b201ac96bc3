/** The production entry point, as an operator runs it. */
import assert from "node:assert/strict";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { after, test } from "node:test";
import { SMTPServer } from "smtp-server";
import { createScratchDatabase } from "../../dev/harness/databases.js";
import { startServerProcess } from "../../dev/harness/serverProcess.js";
import { TEST_LOGINS } from "../../dev/demo/testLogins.js";
import { createHttp } from "../../services/http.js";
import { eventually } from "./support/eventually.js";

const BUSINESS = { name: "A", locationName: "B", ownerName: "C", currency: "USD", timeZone: "UTC" };

const received = [];
const smtp = new SMTPServer({
	disabledCommands: ["STARTTLS", "AUTH"],
	disableReverseLookup: true,
	onRcptTo: ({ address }, session, done) =>
		done(address.startsWith("nobody") ? new Error(`No such user: ${address}`) : null),
	onData: async (stream, session, done) => received.push(await text(stream)) && done(),
});
await once(smtp.listen(0, "127.0.0.1"), "listening");
const database = await createScratchDatabase();
const settings = {
	DATABASE_URL: database.url,
	SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
};
const [server, twin] = await Promise.all([
	startServerProcess(settings),
	startServerProcess(settings),
]);
const http = createHttp({ baseUrl: server.url });
after(async () => {
	await Promise.all([server.stop(), twin.stop()]);
	smtp.close();
	await database.drop();
});

async function signInByEmail(email) {
	await http.post("/auth/code", { email });
	const [, code] = /code is (\d{6})/.exec(received.at(-1));
	return { code, ...(await http.post("/auth/verify", { email, code })) };
}

test("two processes that start together both migrate and serve, and stop cleanly", async () => {
	for (const { url } of [server, twin])
		assert.deepEqual(await createHttp({ baseUrl: url }).get("/health"), { status: "ok" });
	assert.equal(await twin.stop(), 0);
	assert.match(twin.output(), /"msg":"stopped"/);
});

test("it won't start with a setting missing or wrong, and names each", async () => {
	await assert.rejects(
		startServerProcess({ SMTP_URL: "", PORT: "many", STARTING_PLAN: "gold" }),
		/DATABASE_URL must.*\nSMTP_URL must.*\nPORT must.*\nSTARTING_PLAN must be one of free, /,
	);
});

test("a code goes out by SMTP, and neither it nor the token is logged", async () => {
	const { code, token } = await signInByEmail("ana@example.com");
	assert.match(received.at(-1), /^To: ana@example.com/m);
	await createHttp({ baseUrl: server.url, token }).post("/auth/sign-out");
	await fetch(`${server.url}/join?code=ABCD-EFGH-JKMN`, { redirect: "manual" });
	await http.get("/health");
	const lines = server
		.output()
		.trim()
		.split("\n")
		.map((line) => JSON.parse(line));
	assert.ok(lines.some(({ req }) => req?.path === "/auth/verify"));
	assert.doesNotMatch(server.output(), new RegExp(`\\b${code}\\b|${token}|ABCD`));
});

test("mail that is rejected is reported, and logged without its address", async () => {
	await assert.rejects(
		http.post("/auth/code", { email: "nobody@example.com" }),
		/couldn't be sent/,
	);
	await eventually(() => server.output().includes('"responseCode":550'));
	assert.doesNotMatch(server.output(), /nobody/);
});

test("it knows no test login, has no dev inbox and refuses the fake store's receipt", async () => {
	const { token, account } = await signInByEmail(TEST_LOGINS[0].email);
	assert.equal(account.businessId, null);
	await assert.rejects(http.get("/dev/inbox"), { code: "missing" });

	const owner = createHttp({ baseUrl: server.url, token });
	await owner.post("/businesses", BUSINESS);
	await assert.rejects(
		owner.post("/plan/receipt", { receipt: "dev:multiStall" }),
		/couldn't be confirmed/,
	);
	assert.deepEqual(await owner.get("/plan"), { plan: "free" });
});

test("a new business starts on the plan that the operator set", async (t) => {
	const generous = await startServerProcess({ ...settings, STARTING_PLAN: "multiStall" });
	t.after(() => generous.stop());
	const { token } = await signInByEmail("host@example.com");
	const owner = createHttp({ baseUrl: generous.url, token });
	await owner.post("/businesses", BUSINESS);
	assert.deepEqual(await owner.get("/plan"), { plan: "multiStall" });
});
