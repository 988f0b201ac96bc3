/** Writes CSV text that opens safely, accents intact, in a spreadsheet. */
import Papa from "papaparse";

// Apostrophes before the sign count too, so that the reader can take off exactly the one added.
const FORMULA = /^(?!-\d+(?:\.\d+)?$)(?:['\s]*[=+\-@]|[\t\r])/;

/** `rows` are arrays in the order of `headers`, or objects keyed by them. Null is an empty cell. */
export function writeCsv(headers, rows) {
	const cells = rows.map((row) =>
		Array.isArray(row) ? row : headers.map((header) => row[header]),
	);
	// Without the byte order mark, Excel reads the file in a legacy encoding.
	return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([headers, ...cells], { escapeFormulae: FORMULA })}\r\n`;
}
