/** Serving the browser app's build beside the API. */
import assert from "node:assert/strict";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { after, test } from "node:test";
import { brotliCompressSync } from "node:zlib";
import createFakeMenuReader from "../../dev/standIns/fakeMenuReader.js";
import { startScratchServer } from "../../dev/server.js";
import { canServeWebApp } from "../middlewares/webApp.js";

const SCRIPT = "/_expo/static/js/web/index-0a1b.js";
const BUILD = {
	"index.html": "the page",
	"sw.js": "the worker",
	[SCRIPT]: "the app",
	[`${SCRIPT}.br`]: brotliCompressSync("the app"),
};

const folder = await mkdtemp(join(tmpdir(), "awning-web-"));
for (const [name, contents] of Object.entries(BUILD)) {
	await mkdir(dirname(join(folder, name)), { recursive: true });
	await writeFile(join(folder, name), contents);
}

const start = (webBuild) => startScratchServer({ webBuild, menuReader: createFakeMenuReader() });
const server = await start(folder);
after(() => Promise.all([server.stop(), rm(folder, { recursive: true })]));

const get = (path, headers) => fetch(server.url + path, { headers, redirect: "manual" });

test("the page is at every screen's address, which the root leads to", async () => {
	assert.equal((await get("/?code=AB")).headers.get("location"), "/app/?code=AB");
	// The last is the copy that the service worker keeps, with its headers.
	for (const path of ["/app", "/app/", "/app/orders/a.b?tab=1", "/index.html"]) {
		const response = await get(path);
		assert.equal(await response.text(), "the page");
		assert.equal(response.headers.get("cache-control"), "no-cache");
		const policy = response.headers.get("content-security-policy");
		assert.match(policy, /^default-src 'none';script-src 'self';/);
		assert.doesNotMatch(policy, /https?:|\*/);
	}
});

test("a hashed file comes compressed and is kept for good, and the worker is checked each time", async () => {
	const script = await get(SCRIPT, { "Accept-Encoding": "gzip, br" });
	assert.equal(await script.text(), "the app");
	assert.equal(script.headers.get("content-encoding"), "br");
	assert.match(script.headers.get("content-type"), /javascript/);
	assert.match(script.headers.get("cache-control"), /immutable/);
	assert.equal((await get("/sw.js")).headers.get("cache-control"), "no-cache");
});

test("the API keeps its addresses, and a missing file is not answered with the page", async () => {
	assert.equal((await get("/sync")).status, 401);
	for (const path of ["/_expo/static/js/web/index-gone.js", "/apple", "/assets/"]) {
		const response = await get(path);
		assert.equal((await response.json()).error.code, "missing");
		assert.equal(response.headers.get("cache-control"), "no-store");
	}
});

test("an invite's page offers the browser too, in its reader's language", async () => {
	const page = await (await get("/join?code=AB%20CD", { "Accept-Language": "es-MX" })).text();
	assert.match(page, /href="app\/\?code=AB%20CD">\s*Continuar en este navegador/);
});

test("a server with no build serves only the API", async (context) => {
	const plain = await start(join(folder, "never-built"));
	context.after(plain.stop);
	assert.equal(plain.context.hasWebApp, false);
	for (const path of ["/", "/app/"]) {
		const response = await fetch(plain.url + path);
		assert.equal((await response.json()).error.code, "missing");
	}
	assert.equal((await fetch(`${plain.url}/health`)).status, 200);
});

test("a server in a folder of its host says why it serves no browser app", (context) => {
	const logger = { warn: context.mock.fn() };
	assert.ok(canServeWebApp(folder, { publicUrl: "https://example.com", logger }));
	assert.ok(!canServeWebApp(folder, { publicUrl: "https://example.com/awning", logger }));
	assert.equal(logger.warn.mock.callCount(), 1);
});
