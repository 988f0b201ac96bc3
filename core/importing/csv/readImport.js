/** Turns a table and the owner's answers into rows to import, or into the next question. */
import { Refusal } from "../../base/refusal.js";
import { readItems } from "./items.js";
import { chooseColumns, splitHeader } from "./layout.js";
import { readSales } from "./sales.js";
import { createShiftCheck } from "./shiftedRows.js";
import { eachInSteps } from "./steps.js";
import { checkRowCount } from "./table.js";
import { tidy } from "./text.js";

const READERS = { items: readItems, sales: readSales };

/**
 * Reads in steps, and returns `{ kind, question }` or `{ kind, rows, skipped }`. To answer, call it
 * again on the same table with `answers[question.key]` set. Every answer is optional:
 * `kind` ("items" or "sales"), `columns` (field to column index, or null for none), `dateOrder`,
 * `decimalMark`, `currencyDigits`, and `totalsOptional`, which reads a missing total as null.
 */
export function* readImport(table, answers = {}) {
	const { headers, body } = splitHeader(table.rows);
	if (!body.length && !table.brokenLines.length) {
		throw new Refusal("invalid", "This file has no rows under its column names.");
	}
	checkRowCount(body.length);
	const { kind, columns, question } = chooseColumns(headers, body, answers);
	if (question) return { kind, question };

	const aligned = [];
	const unreadable = table.brokenLines.map((line) => ({
		line,
		reason: 'This row has a stray quote mark (").',
	}));
	const shiftFault = createShiftCheck(headers, columns, table.delimiter);
	yield* eachInSteps(body, [0, 0.1], (row) => {
		const reason = shiftFault(row.cells);
		// Files that were pasted together repeat their header.
		const isHeader = headers.every((header, index) => header === tidy(row.cells[index]));
		if (reason) unreadable.push({ line: row.line, reason });
		else if (!isHeader) aligned.push(row);
	});

	const result = yield* READERS[kind]({ headers, body: aligned, columns }, answers);
	if (result.question) return { kind, question: result.question };
	const skipped = [...unreadable, ...result.skipped].sort((a, b) => a.line - b.line);
	return { kind, rows: result.rows, skipped };
}
