/** The production browser build, from the server that it talks to. */
import { appendFile, cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buildWebApp } from "../web/build/buildWebApp.js";
import { writeServiceWorker } from "../web/build/serviceWorker.js";
import { openCounter } from "./support/counter.js";
import { readShared } from "./support/files.js";
import { expect, test as base } from "./support/fixtures.js";
import { findFaults } from "./support/inspect.js";
import { pick } from "./support/menu.js";
import { button, expectBadge, expectSynced, goTo, row, text } from "./support/screens.js";
import { addToCart, expectCart, pay, sell } from "./support/selling.js";
import { store, storedKeys, storedPairs } from "./support/storage.js";

const PRIVACY_URL = "https://awning.example/privacy";
const ELSEWHERE = "Awning is open in another tab";
const BUILD_MS = 600_000;

/** Hands a fixture's test a new folder, once `fill(folder)` has filled it. */
async function provideFolder(provide, fill) {
	const folder = await mkdtemp(join(tmpdir(), "awning-web-"));
	await fill(folder);
	await provide(folder);
	await rm(folder, { recursive: true });
}

const test = base.extend({
	sharedBuild: [
		// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
		({}, provide) =>
			process.env.WEB_BUILD
				? provide(process.env.WEB_BUILD)
				: provideFolder(provide, (folder) => buildWebApp(folder, { privacyUrl: PRIVACY_URL })),
		{ scope: "worker", timeout: BUILD_MS },
	],
	/** The test's own copy, which it may change. */
	webBuild: ({ sharedBuild }, provide) =>
		provideFolder(provide, (folder) => cp(sharedBuild, folder, { recursive: true })),
	serverOptions: ({ webBuild }, provide) => provide({ webBuild }),

	/** A till on the production build. Breaking the policy or calling another host fails the test. */
	async counter({ openPhone, server }, provide) {
		const hosts = new Set();
		async function prepare(context) {
			context.on("request", (request) => hosts.add(new URL(request.url()).origin));
			await context.addInitScript(() => {
				document.addEventListener("securitypolicyviolation", ({ blockedURI, effectiveDirective }) =>
					console.error(`${effectiveDirective} blocked ${blockedURI}`),
				);
				navigator.storage.persist = async () => (globalThis.askedToPersist = true);
			});
		}
		const open = (owner) => openPhone(owner, { path: server.url, prepare });
		const counter = await openCounter({ openPhone: open, server });
		await counter.page.evaluate(() => navigator.serviceWorker.ready);
		await provide(counter);
		expect([...hosts]).toEqual([server.url]);
	},
});

// One worker, and so one build.
test.describe.configure({ mode: "default" });

test("it can be installed, and starts and sells with no connection", async ({
	counter: { page, orders },
	server,
}) => {
	const devtools = await page.context().newCDPSession(page);
	const { installabilityErrors } = await devtools.send("Page.getInstallabilityErrors");
	expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);
	expect(await page.evaluate(() => globalThis.askedToPersist)).toBe(true);
	await expect(page.locator("link[rel=privacy-policy]")).toHaveAttribute("href", /^https:/);

	await storedPairs(page);
	for (const path of ["/s/stall", "/health"]) {
		expect((await page.goto(server.url + path)).fromServiceWorker()).toBe(false);
	}

	await devtools.send("Network.clearBrowserCache");
	await page.context().setOffline(true);
	expect((await page.goto(server.url)).fromServiceWorker()).toBe(true);
	await sell(page, ["Pork bao"]);
	await expectBadge(page, "1 pending");
	await button(page, "Receipt").click();
	expect(await readShared(row(page, "Print a page"))).toContain("Pork bao");
	const fonts = () => page.evaluate(() => [...document.fonts].map(({ status }) => status));
	await expect.poll(async () => new Set(await fonts())).toEqual(new Set(["loaded"]));

	await goTo(page, "More", "Settings");
	await expect(row(page, "Sync")).toBeVisible();
	await expect(row(page, "Printer")).toBeHidden();
	// Only the list of cities, which loads at its first use, has Rotterdam.
	await row(page, "Time zone").click();
	await pick(page, "Time zone", "Rotterdam");

	await page.context().setOffline(false);
	await expect.poll(async () => (await orders()).map(({ total }) => total)).toEqual(["4.5"]);
});

test("a second tab takes over with the cart and unsent sales, and the first can write no more", async ({
	counter: { page: first, orders },
}) => {
	await first.context().setOffline(true);
	await sell(first, ["Pork bao"]);
	await addToCart(first, "Tofu bao");

	const second = await first.context().newPage();
	await second.goto(first.url());
	await expect(text(second, ELSEWHERE)).toBeVisible();
	expect(await findFaults(second)).toEqual([]);
	await button(second, "Use it here").click();
	await expect(text(first, ELSEWHERE)).toBeVisible();
	await goTo(second, "Sell");
	await expectCart(second, "1 item, $4.00");
	await pay(second);
	await expectBadge(second, "2 pending");

	// As if it had slept through another tab's taking over.
	const [tillKey] = await storedKeys(second, "store/counter");
	const storedTill = async () => new Map(await storedPairs(first)).get(tillKey);
	const before = await storedTill();
	await store(first, [["awning.v1.writer", "another tab"]]);
	await Promise.all([second.waitForEvent("load"), addToCart(second, "Chicken bao")]);
	expect(await storedTill()).toBe(before);

	await second.context().setOffline(false);
	await expectSynced(second);
	expect((await orders()).map(({ total }) => total)).toEqual(["4.5", "4"]);
});

test("an invite's page leads to the app, with its code", async ({ openPhone, server }) => {
	const page = await openPhone(null, { path: `${server.url}/join?code=8Q4S-KTBB-NP4D` });
	await page.getByRole("link", { name: "Continue in this browser" }).click();
	await expect(text(page, "Sign in to accept your invite.")).toBeVisible();
});

test("a browser that can store nothing says so", async ({ openPhone, server }) => {
	const prepare = (context) => context.addInitScript(() => delete IDBFactory.prototype.open);
	const page = await openPhone(null, { path: server.url, prepare });
	await expect(text(page, "This browser can't keep your sales")).toBeVisible();
});

test("a new version waits through a sale, and starts when it is asked to", async ({
	counter: { page },
	webBuild,
}) => {
	const newVersion = page.locator("#new-version");
	await addToCart(page, "Pork bao");
	await appendFile(join(webBuild, "index.html"), '<template id="new-version"></template>');
	await writeServiceWorker(webBuild);
	await page.evaluate(async () => {
		const registration = await (await navigator.serviceWorker.ready).update();
		if (!registration.waiting) {
			await new Promise((resolve) => (registration.installing.onstatechange = resolve));
		}
	});
	await pay(page);
	await addToCart(page, "Tofu bao");
	await goTo(page, "More");
	await expect(text(page, "A new version is ready")).toBeVisible();
	await expect(newVersion).not.toBeAttached();

	await button(page, "Restart now").click();
	await expect(newVersion).toBeAttached();
	await goTo(page, "Sell");
	await expectCart(page, "1 item, $4.00");
});
