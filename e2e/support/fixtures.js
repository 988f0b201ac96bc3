/** Gives each test a real server and database of its own, and as many phones as it asks for. */
import { test as base, expect } from "@playwright/test";
import { seedDemo } from "../../dev/demo/seed.js";
import { MIDDAY_ZONE } from "../../dev/harness/middayZone.js";
import { createTemplate, startScratchServer } from "../../dev/server.js";
import { badge, signInAs } from "./screens.js";
import { storeBeforeStart } from "./storage.js";
import { watchWrites } from "./writes.js";

// Chromium's own reports of requests that failed, which offline tests cause on purpose.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

/** Made once in a worker, when a test first asks for it. */
const templateFixture = (fill) => [
	// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
	async ({}, provide) => {
		const template = await createTemplate(fill);
		await provide(template);
		await template.drop();
	},
	{ scope: "worker" },
];

export const test = base.extend({
	emptyTemplate: templateFixture(),
	demoTemplate: templateFixture((server) => seedDemo(server, MIDDAY_ZONE)),
	template: ({ emptyTemplate }, provide) => provide(emptyTemplate),
	serverOptions: [{}, { option: true }],
	async server({ template, serverOptions }, provide) {
		const server = await startScratchServer({ template, ...serverOptions });
		await provide(server);
		await server.stop();
	},

	/**
	 * `openPhone(actor)` opens the app in a new browser context and signs in as that actor through
	 * the screens, or stays signed out without one. An error in the page fails the test.
	 */
	async openPhone({ browser, server }, provide) {
		const contexts = [];
		const errors = [];
		await provide(async (actor, { path = "/", appearance, now, prepare, ...options } = {}) => {
			const context = await browser.newContext({ timezoneId: MIDDAY_ZONE, ...options });
			contexts.push(context);
			await context.addInitScript((url) => (globalThis.AWNING_API_URL = url), server.url);
			await context.addInitScript(watchWrites);
			if (now) await context.clock.install({ time: now() });
			if (appearance) {
				const saved = JSON.stringify({ state: appearance, version: 1 });
				await storeBeforeStart(context, [["awning/store/appearance", saved]]);
			}
			await prepare?.(context);
			const page = await context.newPage();
			page.on("pageerror", (error) => errors.push(error.stack));
			page.on("console", (message) => {
				if (message.type() === "error" && !NETWORK_NOISE.test(message.text()))
					errors.push(message.text());
			});
			await page.goto(new URL(path, process.env.APP_URL).href);
			if (actor) {
				await signInAs(page, server, actor.account.email);
				await expect(badge(page)).toBeVisible();
			}
			return page;
		});
		await Promise.all(contexts.map((context) => context.close()));
		expect(errors).toEqual([]);
	},
});

export { expect };
