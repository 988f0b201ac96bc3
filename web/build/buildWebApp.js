/** Builds the browser app into a folder that the server can serve as it is. */
import { execFile } from "node:child_process";
import { cp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { basename, dirname, join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import escapeHtml from "escape-html";
import { writeServiceWorker } from "./serviceWorker.js";

const PROJECT = dirname(import.meta.dirname);
const EXPO = createRequire(import.meta.url).resolve("expo/bin/cli");
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

/** Expo's own output, with the source maps that aren't served. */
export const WEB_EXPORT = join(PROJECT, ".expo/export");

async function exportBundle() {
	const options = ["--platform", "web", "--source-maps", "external", "--output-dir", WEB_EXPORT];
	await promisify(execFile)(process.execPath, [EXPO, "export", ...options], { cwd: PROJECT });
}

const isServed = (file) => !file.endsWith(".map") && basename(file) !== "metadata.json";

// In the page, because the bundler's cache would keep an earlier address in the code.
async function writePrivacyUrl(page, privacyUrl) {
	const html = await readFile(page, "utf8");
	await writeFile(page, html.split("%PRIVACY_URL%").join(escapeHtml(privacyUrl)));
}

async function compressLargeFiles(folder) {
	const names = await readdir(folder, { recursive: true });
	const files = names.filter((name) => /\.(js|ttf)$/.test(name)).map((name) => join(folder, name));
	await Promise.all(
		files.flatMap((file) =>
			Object.entries(COMPRESSORS).map(async ([ending, compress]) =>
				writeFile(`${file}.${ending}`, await compress(await readFile(file))),
			),
		),
	);
}

export async function buildWebApp(folder, { privacyUrl }) {
	await exportBundle();
	await rm(folder, { recursive: true, force: true });
	await cp(WEB_EXPORT, folder, { recursive: true, filter: isServed });
	await writePrivacyUrl(join(folder, "index.html"), privacyUrl);
	await compressLargeFiles(folder);
	await writeServiceWorker(folder);
}
