/** Turns an .xlsx file's bytes into a table for each sheet, as `readTable` does for a CSV file. */
import { strFromU8, unzipSync, zipSync } from "fflate";
import readSheets from "read-excel-file/universal";
import { decimal } from "../../base/decimal.js";
import { LIMITS, megabytes } from "../../base/limits.js";
import { Refusal } from "../../base/refusal.js";
import { unmistakable } from "../../base/writtenNumbers.js";
import { phrase } from "../../language/messages.js";

const SPREADSHEET_DIGITS = 15;
const SPREADSHEET_ROWS = 2 ** 20;
const CELL_OR_ROW = /\sr\s*=\s*["']([^"'\d<>]*)(\d[^"'<>]*)["'][^<>]*>/g;

const tooLarge = () =>
	new Refusal(
		"limit",
		phrase("importing.file.workbookTooLarge", { most: megabytes(LIMITS.csvBytes) }),
	);

/** No part is unpacked beyond the size that it declares, so adding those up bounds them all. */
function unpack(bytes) {
	let size = 0;
	return unzipSync(bytes, {
		filter(part) {
			if (!/\.(?:xml|rels)$/.test(part.name)) return false;
			size += Math.max(part.originalSize, part.size);
			if (size > LIMITS.csvBytes) throw tooLarge();
			return true;
		},
	});
}

/** The reader fills in every empty cell, and each would be a byte of a CSV file. */
function countCells(sheet) {
	let height = 0;
	let width = 1;
	for (const [tag, letters, row] of strFromU8(sheet).matchAll(CELL_OR_ROW)) {
		if (!(Number(row) <= SPREADSHEET_ROWS)) throw tooLarge();
		if (tag.endsWith("/>")) continue;
		const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
		height = Math.max(height, Number(row));
		width = Math.max(width, column);
	}
	return height * width;
}

function textOf(cell) {
	if (cell instanceof Date) return cell.toISOString().slice(0, 10);
	if (typeof cell === "number") return unmistakable(decimal(cell.toPrecision(SPREADSHEET_DIGITS)));
	return `${cell ?? ""}`;
}

function tableOf({ sheet: name, data }) {
	const rows = data
		.map((cells, index) => ({ line: index + 1, cells: cells.map(textOf) }))
		.filter(({ cells }) => cells.some((cell) => cell.trim()));
	return { name, delimiter: null, rows, brokenLines: [] };
}

/** Resolves to the tables of the sheets that hold something. */
export async function readWorkbook(bytes) {
	try {
		const parts = unpack(bytes);
		const cells = Object.values(parts).reduce((sum, part) => sum + countCells(part), 0);
		if (cells > LIMITS.csvBytes) throw tooLarge();
		// Packed again without compression, as the reader inflates in a worker, which a phone lacks.
		const sheets = await readSheets(zipSync(parts, { level: 0 }));
		return sheets.map(tableOf).filter(({ rows }) => rows.length > 0);
	} catch (error) {
		if (error instanceof Refusal) throw error;
		throw new Refusal("invalid", phrase("importing.file.notAWorkbook"));
	}
}
