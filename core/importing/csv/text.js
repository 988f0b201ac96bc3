/** A cell's text: tidied to be kept, and shortened to be quoted. */
import { LIMITS } from "../../base/limits.js";
import { phrase, t } from "../../language/messages.js";
import { cellMeans } from "../words/index.js";

const QUOTED_LENGTH = 40;
const SPREADSHEET_ERROR = /^#(?:N\/A|NAME\?|(?:REF|VALUE|NUM|NULL|ERROR|DIV\/0)!)$/;

/** One line of text, less the apostrophe that keeps a spreadsheet from running it as a formula. */
export const tidy = (cell = "") =>
	cell
		.normalize("NFC")
		.replace(/[\s\p{Cc}\u200b]+/gu, " ")
		.trim()
		.replace(/^'(?=[' ]*[=+\-@])/, "");

export function quoted(text) {
	const start = Array.from(text).slice(0, QUOTED_LENGTH).join("");
	return start === text ? `“${text}”` : `“${start}…”`;
}

/** What a sentence calls the `value` in a cell, such as "price" or "taxName". */
export const valueName = (value) => phrase("importing.cell.valueName", { value });

/** Why the text can't serve as a name, or null when it can. */
export function nameFault(text, holds) {
	const value = valueName(holds);
	if (!text) return t("importing.cell.missing", { value });
	if (SPREADSHEET_ERROR.test(text)) {
		return t("importing.cell.spreadsheetError", { value, text: quoted(text) });
	}
	if (text.length > LIMITS.nameLength) {
		return t("importing.cell.tooLong", { value, most: LIMITS.nameLength });
	}
	return null;
}

export const textsOf = (cells, indexes) => indexes.map((index) => tidy(cells[index]));

export const isTotalLabel = cellMeans("total");
export const isYes = cellMeans("yes");
export const isNo = cellMeans("no");
export const isNone = cellMeans("none");
