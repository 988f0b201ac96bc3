/** Turns a file's bytes into rows of cells, each with the line that it starts on. */
import Papa from "papaparse";
import { LIMITS, megabytes } from "../../base/limits.js";
import { Refusal } from "../../base/refusal.js";
import { phrase } from "../../language/messages.js";
import { HEADER_SEARCH_ROWS, countKnownHeaders } from "./headers.js";

// The comma is last so that it loses a tie: in "Tea;2,50" it is a decimal mark.
const DELIMITERS = ["\t", ";", "|", ","];
const CHARACTERS_A_STEP = 64 * 1024;
// Each broken line costs a second look at the lines below it.
const MOST_BROKEN_LINES = 100;
const SAVE_AS_CSV = phrase("importing.file.saveAsCsv");

export function checkRowCount(count) {
	if (count <= LIMITS.csvRows) return;
	const most = LIMITS.csvRows;
	throw new Refusal("limit", phrase("importing.file.tooManyRows", { most }));
}

export function checkFileSize(size) {
	if (size > LIMITS.csvBytes) {
		const most = megabytes(LIMITS.csvBytes);
		throw new Refusal("limit", phrase("importing.file.tooLarge", { most }));
	}
}

function decode(bytes) {
	checkFileSize(bytes.length);
	try {
		return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
	} catch {
		throw new Refusal("invalid", phrase("importing.file.notText", { remedy: SAVE_AS_CSV }));
	}
}

/** Papaparse's own guess is misled by titles and decimal commas, so known headers count first. */
function chooseDelimiter(lines) {
	const top = lines.filter((line) => line.trim()).slice(0, HEADER_SEARCH_ROWS);
	const sample = top.join("\n").slice(0, CHARACTERS_A_STEP);
	const scores = DELIMITERS.map((delimiter) => {
		const rows = Papa.parse(sample, { delimiter, newline: "\n" }).data;
		const split = rows.filter((cells) => cells.length > 1);
		const known = Math.max(1, ...split.map(countKnownHeaders));
		return known * HEADER_SEARCH_ROWS + split.length;
	});
	return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

function parseStep(lines, start, delimiter) {
	let end = start;
	for (let size = 0; end < lines.length && size < CHARACTERS_A_STEP; end++) {
		if (lines[end].length > CHARACTERS_A_STEP) {
			throw new Refusal(
				"invalid",
				phrase("importing.file.longLine", { line: end + 1, remedy: SAVE_AS_CSV }),
			);
		}
		size += lines[end].length + 1;
	}
	// Papaparse only sees a quote that comes straight after the delimiter; people type a space.
	const spacedQuote = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, "gm");
	const text = lines.slice(start, end).join("\n").replace(spacedQuote, "$1$2");
	const { data, errors } = Papa.parse(text, { delimiter, newline: "\n" });
	return errors.length ? data.slice(0, errors[0].row) : data;
}

/**
 * Reads a Uint8Array in steps, and returns `{ delimiter, rows: [{ line, cells }], brokenLines }`.
 * Empty rows are left out. A line with an unmatched quote is set aside, and takes no others with it.
 */
export function* readTable(bytes) {
	const lines = decode(bytes).split(/\r\n|\r|\n/);
	const declared = /^"?sep=([,;|\t])"?[,;\s]*$/i.exec(lines[0]);
	if (declared) lines[0] = "";
	const delimiter = declared ? declared[1] : chooseDelimiter(lines);

	const rows = [];
	const brokenLines = [];
	let next = 0;
	while (next < lines.length) {
		if (!lines[next].trim()) {
			next++;
			continue;
		}
		yield next / lines.length;
		const parsed = parseStep(lines, next, delimiter);
		if (!parsed.length) brokenLines.push(++next);
		for (const cells of parsed) {
			const content = cells.join("");
			if (content.trim()) rows.push({ line: next + 1, cells });
			next += content.split("\n").length;
		}
		checkRowCount(rows.length - HEADER_SEARCH_ROWS);
		if (brokenLines.length > MOST_BROKEN_LINES) {
			throw new Refusal(
				"invalid",
				phrase("importing.file.strayQuotes", { line: brokenLines[0], remedy: SAVE_AS_CSV }),
			);
		}
	}
	if (!rows.length) throw new Refusal("invalid", phrase("importing.file.empty"));
	return { delimiter, rows, brokenLines };
}
