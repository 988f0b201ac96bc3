/** Fails unless the phones' and the browser's production bundles are free of dev code and test logins. */
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { WEB_EXPORT } from "../../web/build/buildWebApp.js";
import { TEST_LOGINS } from "../demo/testLogins.js";

const PHONE_EXPORT = join(import.meta.dirname, "../../dist");
const NOT_SHIPPED = /(^|\/)(dev|e2e|bench|server|tests)\//;

function scriptsOf(platform) {
	if (platform !== "web") {
		const { fileMetadata } = JSON.parse(readFileSync(join(PHONE_EXPORT, "metadata.json")));
		return [join(PHONE_EXPORT, fileMetadata[platform].bundle)];
	}
	const names = readdirSync(WEB_EXPORT, { recursive: true });
	return names.filter((name) => name.endsWith(".js")).map((name) => join(WEB_EXPORT, name));
}

const built = [
	...(existsSync(PHONE_EXPORT) ? ["ios", "android"] : []),
	...(existsSync(WEB_EXPORT) ? ["web"] : []),
];
if (built.length === 0) {
	console.error("There is no bundle to check. Run `npm run export` or `npm run build:web`.");
	process.exitCode = 1;
}

for (const platform of built) {
	const scripts = scriptsOf(platform);
	const code = Buffer.concat(scripts.map((script) => readFileSync(script)));
	const sources = scripts.flatMap((script) => JSON.parse(readFileSync(`${script}.map`)).sources);
	const ours = sources.filter((source) => !source.includes("node_modules/"));

	const faults = [
		...ours.filter((source) => NOT_SHIPPED.test(source)),
		...TEST_LOGINS.map(({ email }) => email).filter((email) => code.includes(email)),
	].map((found) => `holds ${found}`);
	// A map that names none of our files would pass whatever the bundle held.
	if (!ours.some((source) => source.endsWith("app/App.jsx"))) faults.push("lacks app/App.jsx");

	for (const fault of faults) console.error(`The ${platform} bundle ${fault}.`);
	if (faults.length > 0) process.exitCode = 1;
	else console.log(`${platform}: ${ours.length} of our files, none from dev/, and no test login.`);
}
