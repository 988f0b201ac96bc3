/** Checks that every language has every message with the same values, and all are used. */
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { DEFAULT_LANGUAGE, LANGUAGES } from "@awning/core/language/languages.js";
import { valuesOf } from "../lint/catalogues.js";

const ROOT = join(import.meta.dirname, "../..");
const SHIPPED = "app components constants core hooks server services src utils web".split(" ");

const files = SHIPPED.flatMap((folder) =>
	readdirSync(join(ROOT, folder), { recursive: true })
		.filter((path) => /\.jsx?$/.test(path) && !/\b(tests|node_modules|_expo)\//.test(path))
		.map((path) => join(folder, path)),
);
const sources = [...files, "app.config.cjs"].map((file) => readFileSync(join(ROOT, file), "utf8"));
const used = new Set(sources.flatMap((source) => source.match(/(?<=")\w+(\.\w+)+(?=")/g) ?? []));
const english = LANGUAGES[DEFAULT_LANGUAGE].catalogue;

function faultIn(catalogue, key) {
	if (!used.has(key) || !english[key]) return "is not used";
	if (!catalogue[key]) return "is missing";
	try {
		const given = valuesOf(catalogue[key]);
		const needed = valuesOf(english[key]);
		return given === needed ? null : `has the values { ${given} }, not { ${needed} }`;
	} catch (error) {
		return `can't be read: ${error.message}`;
	}
}

for (const [language, { catalogue }] of Object.entries(LANGUAGES)) {
	for (const key of Object.keys({ ...english, ...catalogue })) {
		const fault = faultIn(catalogue, key);
		if (!fault) continue;
		console.error(`${language}.json: "${key}" ${fault}.`);
		process.exitCode = 1;
	}
}
