/** `npm run build:web`: builds the browser app into web/dist, where `npm start` finds it. */
import { existsSync } from "node:fs";
import { join } from "node:path";
import { readPrivacyUrl } from "../../src/config/privacy.js";
import { buildWebApp } from "./buildWebApp.js";

if (existsSync(".env")) process.loadEnvFile();

try {
	const privacyUrl = readPrivacyUrl();
	console.log("Building the browser app. The first build takes a few minutes.");
	await buildWebApp(join(import.meta.dirname, "../dist"), { privacyUrl });
	console.log("It is in web/dist. Start or restart the server to serve it.");
} catch (error) {
	console.error(`The browser app can't be built:\n${error.message}`);
	process.exit(1);
}
