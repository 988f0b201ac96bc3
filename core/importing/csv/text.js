/** A cell's text: tidied to be kept, and shortened to be quoted. */
import { LIMITS } from "../../base/limits.js";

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

/** Why the text can't serve as a name, or null when it can. */
export function nameFault(text, label) {
	if (!text) return `The ${label} is missing.`;
	if (SPREADSHEET_ERROR.test(text)) return `The ${label} is a spreadsheet error, ${quoted(text)}.`;
	if (text.length > LIMITS.nameLength) {
		return `The ${label} is longer than ${LIMITS.nameLength} characters.`;
	}
	return null;
}

export const isTotalLabel = (text) =>
	/^(?:(?:grand |sub[ -]?)?total(?:s|es?)?|sum|summe|gesamt) ?:?$/i.test(text);

export const textsOf = (cells, indexes) => indexes.map((index) => tidy(cells[index]));

export const isYes = (text) => /^(?:y|yes|true|1|x|✓|s[ií]|sim|oui|ja|ya)$/i.test(text);
export const isNo = (text) => /^(?:n|no|false|0|não|non|nein|nee|tidak)$/i.test(text);
