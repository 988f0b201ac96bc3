/** Builds a small .xlsx file for a test. */
import { strToU8, zipSync } from "fflate";

const MAIN = "http://schemas.openxmlformats.org/spreadsheetml/2006/main";
const RELATIONS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
const DAY_ZERO = Date.UTC(1899, 11, 30);

function cellOf(value, address) {
	if (value === null) return "";
	if (value instanceof Date)
		return `<c r="${address}" s="1"><v>${(value - DAY_ZERO) / 86_400_000}</v></c>`;
	if (typeof value === "number") return `<c r="${address}"><v>${value}</v></c>`;
	return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function rowOf(values, index) {
	const cells = values.map((value, column) =>
		cellOf(value, `${String.fromCharCode(65 + column)}${index + 1}`),
	);
	return `<row r="${index + 1}">${cells.join("")}</row>`;
}

/** `sheets` has, by name, each sheet's rows of text, numbers and dates, or those rows as XML. */
export function workbookOf(sheets) {
	const names = Object.keys(sheets);
	const forEach = (write) => names.map(write).join("");
	const parts = {
		"xl/workbook.xml": `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><sheets>${forEach(
			(name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="s${index}"/>`,
		)}</sheets></workbook>`,
		"xl/_rels/workbook.xml.rels": `<Relationships>${forEach(
			(name, index) =>
				`<Relationship Id="s${index}" Type="${RELATIONS}/worksheet" Target="s${index}.xml"/>`,
		)}</Relationships>`,
		"xl/styles.xml": `<styleSheet xmlns="${MAIN}"><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
	};
	Object.values(sheets).forEach((rows, index) => {
		const data = Array.isArray(rows) ? rows.map(rowOf).join("") : rows;
		parts[`xl/s${index}.xml`] =
			`<worksheet xmlns="${MAIN}"><sheetData>${data}</sheetData></worksheet>`;
	});
	const files = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
	return Buffer.from(zipSync(Object.fromEntries(files)));
}
