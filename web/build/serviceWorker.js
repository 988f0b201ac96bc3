/** Writes the service worker that keeps every file of a build, for starting with no connection. */
import { hash } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { generateSW } from "workbox-build";

// The server's own pages and its API have other addresses, and always go to the network.
const APP_ADDRESS = /^\/(app(\/.*)?)?(\?.*)?$/;

export async function writeServiceWorker(folder) {
	// During an upgrade one server may answer with the last version's page, which must not be kept.
	const withIntegrity = (entry) => ({
		...entry,
		integrity: `sha256-${hash("sha256", readFileSync(join(folder, entry.url)), "base64")}`,
	});
	const { warnings } = await generateSW({
		mode: "production",
		swDest: join(folder, "sw.js"),
		globDirectory: folder,
		globPatterns: ["**/*"],
		globIgnores: ["**/*.{br,gz}"],
		maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
		dontCacheBustURLsMatching: /^(_expo|assets)\//,
		manifestTransforms: [(entries) => ({ manifest: entries.map(withIntegrity) })],
		navigateFallback: "index.html",
		navigateFallbackAllowlist: [APP_ADDRESS],
		clientsClaim: true,
		inlineWorkboxRuntime: true,
		sourcemap: false,
	});
	// A file that was left out is only a warning to Workbox.
	if (warnings.length > 0) throw new Error(warnings.join("\n"));
}
