/** Prints what the app would import from a file, or exits 1 with what it would tell the owner. */
import { readFile } from "node:fs/promises";
import { basename } from "node:path";
import { parseArgs } from "node:util";
import { DATE_ORDERS } from "@awning/core/importing/csv/dates.js";
import { FIELDS } from "@awning/core/importing/csv/fields.js";
import { splitHeader } from "@awning/core/importing/csv/layout.js";
import { openFile } from "@awning/core/importing/csv/openFile.js";
import { readImport, tableOf } from "@awning/core/importing/csv/readImport.js";
import { finish } from "@awning/core/importing/csv/steps.js";
import { Refusal } from "@awning/core/base/refusal.js";

const USAGE = `Usage: npm run -s try:import -- FILE [--kind items|sales|ingredients|recipes]
  [--sheet NAME] [--map FIELD=COLUMN]... [--location NAME] [--day YYYY-MM-DD]
  [--date-order dmy|mdy|ymd] [--decimal-mark .|,] [--currency-digits 0|2|3] [--totals-optional]`;
const CHOICES = {
	kind: Object.keys(FIELDS),
	"date-order": DATE_ORDERS,
	"decimal-mark": [".", ","],
	"currency-digits": ["0", "2", "3"],
};
const NUMBER_FIELDS = "price cost unitCost qty total yield stock lowStockLevel".split(" ");
const FLAG_OF = {
	dateOrder: "--date-order",
	decimalMark: "--decimal-mark",
	sheet: "--sheet",
	location: "--location",
};

function readArguments() {
	const { values, positionals } = parseArgs({
		allowPositionals: true,
		options: {
			...Object.fromEntries(Object.keys(CHOICES).map((flag) => [flag, { type: "string" }])),
			sheet: { type: "string" },
			location: { type: "string" },
			day: { type: "string" },
			map: { type: "string", multiple: true, default: [] },
			"totals-optional": { type: "boolean" },
		},
	});
	const valid = Object.entries(CHOICES).every(
		([flag, choices]) => !(flag in values) || choices.includes(values[flag]),
	);
	if (!valid || positionals.length !== 1) throw new Refusal("invalid", USAGE);
	return { file: positionals[0], flags: values };
}

/** A column is named by its header or its number from 1; "category=" means none. */
function readMapping(pair, headers) {
	const [, field, column] = /^(\w+)=(.*)$/.exec(pair) ?? [];
	const fields = [
		...new Set(Object.values(FIELDS).flatMap((kind) => kind.map((entry) => entry.field))),
	];
	if (!fields.includes(field)) {
		throw new Refusal("invalid", `--map takes FIELD=COLUMN. The fields are ${fields.join(", ")}.`);
	}
	if (!column) return [field, null];
	const named = headers.findIndex((header) => header.toLowerCase() === column.toLowerCase());
	const index = named >= 0 ? named : Number(column) - 1;
	if (!(index in headers)) throw new Refusal("invalid", `This file has no column “${column}”.`);
	return [field, index];
}

function describeQuestion({ key, message, columns, guesses, options, suggestion }) {
	if (key === "day") return [message, `  --day ${suggestion ?? "YYYY-MM-DD"}`];
	if (options) {
		const typed = (value) => (/^[\w.,]+$/.test(value) ? value : JSON.stringify(value));
		return [
			message,
			...options.map(({ value, label }) => `  ${FLAG_OF[key]} ${typed(value)}  for ${label}`),
		];
	}
	const guessed = Object.entries(guesses).filter(([, index]) => index !== null);
	const flags = guessed.map(([field, index]) => `--map ${field}=${index + 1}`).join(" ");
	return [
		message,
		...columns.map(
			({ index, header, samples }) => `  ${index + 1}. ${header}: ${samples.join(" | ")}`,
		),
		`Answer with --map FIELD=COLUMN.${flags && ` Best guess: ${flags}`}`,
	];
}

async function tryImport() {
	const { file, flags } = readArguments();
	const opened = await openFile({ name: basename(file), bytes: await readFile(file) });
	const table = tableOf(opened, flags);
	const mapped = table
		? flags.map.map((pair) => readMapping(pair, splitHeader(table.rows).headers))
		: [];
	const { question, rows, skipped, ignored } = finish(
		readImport(opened, {
			sheet: flags.sheet,
			kind: flags.kind,
			columns: Object.fromEntries(mapped),
			location: flags.location,
			day: flags.day,
			dateOrder: flags["date-order"],
			decimalMark: flags["decimal-mark"],
			currencyDigits: flags["currency-digits"] && Number(flags["currency-digits"]),
			totalsOptional: flags["totals-optional"],
		}),
	);
	if (question) throw new Refusal("invalid", describeQuestion(question).join("\n"));
	if (ignored.length > 0) console.error(`Columns not read: ${ignored.join(", ")}`);
	// Rows go without their lines, so that a messy file and its clean twin print the same.
	return JSON.stringify(
		{ rows: rows.map((row) => ({ ...row, line: undefined })), skipped },
		(key, value) => (NUMBER_FIELDS.includes(key) && value !== null ? Number(value) : value),
	);
}

try {
	console.log(await tryImport());
} catch (error) {
	// Refusals, unreadable files and unknown flags all carry a code; anything else is a bug.
	if (!error.code) throw error;
	console.error(error.message);
	process.exitCode = 1;
}
