/** Writes CSV text that opens safely, accents intact, in a spreadsheet. */
import Papa from "papaparse";

// Apostrophes before the sign count too, so that the reader can take off exactly the one added.
const FORMULA = /^(?!-\d+(?:\.\d+)?$)(?:['\s]*[=+\-@]|[\t\r])/;

/** `rows` are arrays in the order of `headers`, or objects keyed by them. Null is an empty cell. */
export function writeRows(headers, rows) {
	const cells = rows.map((row) =>
		Array.isArray(row) ? row : headers.map((header) => row[header]),
	);
	// Joining makes one flat string of papaparse's many small ones, which take ten times the memory.
	return [Papa.unparse(cells, { escapeFormulae: FORMULA }), ""].join("\r\n");
}

/** A whole file. Without the byte order mark, Excel would read it in a legacy encoding. */
export const writeCsv = (headers, rows) =>
	Papa.BYTE_ORDER_MARK + writeRows(headers, [headers, ...rows]);
