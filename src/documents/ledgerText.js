/** Receipts and reports as plain text to share. */
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { wallClock } from "@awning/core/base/days.js";

/** What is shared is read later, so its date always has the year. */
export const fullDay = (day) => format(parseISO(day), "EEE d MMM yyyy");

export function fullMoment(at, business) {
	const { date, time } = wallClock(at, business);
	return `${fullDay(date)}, ${time}`;
}

const lineOf = (row) =>
	typeof row === "string" ? row : `${row.label}: ${row.value}${row.hint ? ` (${row.hint})` : ""}`;

/** Each section lists words or `{ label, value, hint }` rows. Empty ones are left out. */
export const ledgerText = (sections) =>
	sections
		.map((rows) => rows.filter(Boolean).map(lineOf).join("\n"))
		.filter(Boolean)
		.join("\n\n");
