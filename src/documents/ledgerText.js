/**
 * A document is `{ title, sections }`, and this writes its sections as plain text. A section lists
 * rows: words, `{ text, link }` or `{ label, value, hint }`. A row may be `indented`, `centred`,
 * `bold`, `large` or a `total`. On paper, a link is a QR code. Empty rows and sections are left out.
 */
import { wallClock } from "@awning/core/base/days.js";
import { formatDate } from "@awning/core/language/dates.js";

/** What is shared is read later, so its date always has the year. */
export const fullDay = (day) => formatDate(day, "weekdayDayMonthYear");

export function fullMoment(at, business) {
	const { date, time } = wallClock(at, business);
	return `${fullDay(date)}, ${time}`;
}

export const centred = (text, look) => text && { text, centred: true, ...look };

/** A section under a heading, which goes too if there are no rows. */
export const headed = (heading, rows) =>
	rows.some(Boolean) ? [{ text: heading, bold: true }, ...rows] : [];

/** The sections that have something in them, with every row as an object. */
export const filled = (sections) =>
	sections
		.map((rows) =>
			rows.filter(Boolean).map((row) => (typeof row === "string" ? { text: row } : row)),
		)
		.filter((rows) => rows.length > 0);

const lineOf = ({ text, link, label, value, hint, indented }) =>
	(indented ? "   " : "") +
	(text ?? `${label}: ${value}${hint ? ` (${hint})` : ""}`) +
	(link ? `\n${link}` : "");

export const ledgerText = (sections) =>
	filled(sections)
		.map((rows) => rows.map(lineOf).join("\n"))
		.join("\n\n");
