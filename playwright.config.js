/** Browser tests: the dev entry's web build, in the system's Chromium, against the real server. */
import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./dev/harness/chromium.js";

export default defineConfig({
	testDir: "e2e",
	globalSetup: "./e2e/support/globalSetup.js",
	outputDir: process.env.E2E_OUTPUT,
	forbidOnly: Boolean(process.env.CI),
	// All of it is plain JavaScript that Node runs as it is.
	build: { external: ["**/*.js"] },
	fullyParallel: true,
	// A test spends much of its time waiting, so the default of half the cores leaves some idle.
	workers: "100%",
	timeout: 120_000,
	expect: { timeout: 15_000 },
	reporter: "list",
	use: {
		launchOptions: chromiumOptions(),
		viewport: { width: 360, height: 740 },
		locale: "en-US",
		actionTimeout: 15_000,
		screenshot: "only-on-failure",
	},
});
