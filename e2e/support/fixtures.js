/** Gives each worker a real server, and each test as many phones as it asks for. */
import { test as base, expect } from "@playwright/test";
import { MIDDAY_ZONE } from "../../dev/harness/middayZone.js";
import { startScratchServer } from "../../dev/server.js";
import { badge, signInAs } from "./screens.js";

// Chromium's own reports of requests that failed, which offline tests cause on purpose.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

export const test = base.extend({
	serverOptions: [{}, { scope: "worker", option: true }],
	server: [
		async ({ serverOptions }, provide) => {
			const server = await startScratchServer(serverOptions);
			await provide(server);
			await server.stop();
		},
		{ scope: "worker" },
	],

	/**
	 * `openPhone(actor)` opens the app in a new browser context and signs in as that actor through
	 * the screens, or stays signed out without one. An error in the page fails the test.
	 */
	async openPhone({ browser, server }, provide) {
		const contexts = [];
		const errors = [];
		await provide(async (actor, { path = "/", appearance, now, ...options } = {}) => {
			const context = await browser.newContext({ timezoneId: MIDDAY_ZONE, ...options });
			contexts.push(context);
			await context.addInitScript((url) => (globalThis.AWNING_API_URL = url), server.url);
			if (now) await context.clock.install({ time: now() });
			if (appearance) {
				const saved = JSON.stringify({ state: appearance, version: 1 });
				await context.addInitScript(
					(text) => localStorage.setItem("awning/store/appearance", text),
					saved,
				);
			}
			const page = await context.newPage();
			page.on("pageerror", (error) => errors.push(error.stack));
			page.on("console", (message) => {
				if (message.type() === "error" && !NETWORK_NOISE.test(message.text()))
					errors.push(message.text());
			});
			await page.goto(process.env.APP_URL + path);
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
