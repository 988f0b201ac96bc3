/** Turns a file's rows and the owner's answers into rows to import, or into the next question. */
import { Refusal } from "../../base/refusal.js";
import { phrase, t } from "../../language/messages.js";
import { chooseColumns } from "./columns.js";
import { readIngredients } from "./ingredients.js";
import { readItems } from "./items.js";
import { splitHeader } from "./layout.js";
import { readRecipes } from "./recipes.js";
import { readSales, refuseReceiptList } from "./sales.js";
import { createShiftCheck } from "./shiftedRows.js";
import { eachInSteps } from "./steps.js";
import { checkRowCount } from "./table.js";
import { tidy } from "./text.js";

const READERS = {
	items: readItems,
	sales: readSales,
	ingredients: readIngredients,
	recipes: readRecipes,
};
const ALL_LOCATIONS = "*";
// With more than this, the column holds something other than stalls.
const MOST_LOCATIONS = 20;

const choices = (names) => names.map((name) => ({ value: name, label: name }));

/** The table to read: a CSV file's own, or a workbook's only or chosen sheet. */
export function tableOf(file, { sheet }) {
	if (!file.sheets) return file;
	return file.sheets.length === 1 ? file.sheets[0] : file.sheets.find(({ name }) => name === sheet);
}

/** Parts the rows whose cells sit under their headers from those that can't be trusted. */
function* alignRows({ brokenLines, delimiter }, { headers, body }, columns) {
	const aligned = [];
	const unreadable = brokenLines.map((line) => ({
		line,
		reason: t("importing.row.strayQuote"),
	}));
	const shiftFault = createShiftCheck(headers, columns, delimiter);
	yield* eachInSteps(body, [0, 0.1], (row) => {
		const reason = delimiter && shiftFault(row.cells);
		// Files that were pasted together repeat their header.
		const isHeader = headers.every((header, index) => header === tidy(row.cells[index]));
		if (reason) unreadable.push({ line: row.line, reason });
		else if (!isHeader) aligned.push(row);
	});
	return { aligned, unreadable };
}

/** An import goes to one location, so a file that covers several has to be asked about. */
function chooseLocation(rows, [column] = [], answer) {
	const locationOf = ({ cells }) => cells[column]?.trim() ?? "";
	const names = [...new Set(rows.map(locationOf))].filter(Boolean);
	if (names.length < 2 || names.length > MOST_LOCATIONS || answer === ALL_LOCATIONS)
		return { rows };
	if (names.includes(answer)) {
		return { rows: rows.filter((row) => ["", answer].includes(locationOf(row))) };
	}
	const options = [
		...choices(names),
		{ value: ALL_LOCATIONS, label: t("importing.ask.allLocations") },
	];
	return { question: { key: "location", message: t("importing.ask.location"), options } };
}

/** The names of the columns that hold something and weren't read. */
function ignoredColumns({ headers, body }, used) {
	const isIgnored = (index) =>
		!used.includes(index) && body.some(({ cells }) => cells[index]?.trim());
	return headers.flatMap((header, index) =>
		isIgnored(index) ? [header || t("importing.columns.numbered", { number: index + 1 })] : [],
	);
}

/**
 * Reads in steps, and returns `{ kind, question }` or `{ kind, rows, skipped, ignored }`. To answer,
 * call it again on the same file with `answers[question.key]` set. Every answer is optional:
 * `sheet`, `kind` (a key of `FIELDS`), `columns` (field to column index, or null for none),
 * `checkColumns` (ask even if they are clear), `location`, `dateOrder`, `day`, `decimalMark`,
 * `currencyDigits`, `tax` ("ignored" leaves it unread), and `totalsOptional`, which reads a missing
 * total as null.
 */
export function* readImport(file, answers = {}) {
	const table = tableOf(file, answers);
	if (!table) {
		const options = choices(file.sheets.map(({ name }) => name));
		return { question: { key: "sheet", message: t("importing.ask.sheet"), options } };
	}
	const layout = splitHeader(table.rows);
	if (!layout.body.length && !table.brokenLines.length) {
		throw new Refusal("invalid", phrase("importing.file.onlyHeaders"));
	}
	checkRowCount(layout.body.length);
	refuseReceiptList(layout.headers);
	const { kind, columns, extras, question } = chooseColumns(layout.headers, layout.body, answers);
	if (question) return { kind, question };

	const { aligned, unreadable } = yield* alignRows(table, layout, columns);
	const here = chooseLocation(aligned, extras.location, answers.location);
	if (here.question) return { kind, question: here.question };

	const titles = [file.name ?? "", ...layout.titles];
	const sheet = { headers: layout.headers, body: here.rows, titles, columns, extras, unreadable };
	const { otherColumns = [], ...result } = yield* READERS[kind](sheet, answers);
	if (result.question) return { kind, question: result.question };
	const used = [Object.values(columns), ...Object.values(extras), otherColumns].flat();
	return {
		kind,
		...result,
		skipped: [...unreadable, ...result.skipped].sort((a, b) => a.line - b.line),
		ignored: ignoredColumns(layout, used),
	};
}
