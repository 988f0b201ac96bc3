/** Reads one date as people write it, under each order of day, month and year. */
import { fold } from "../../base/fold.js";
import { LANGUAGES } from "../../language/languages.js";
import { anyOf } from "../words/index.js";

export const DATE_ORDERS = ["dmy", "mdy", "ymd"];

const LONGEST = 60;
const DAY_MS = 86_400_000;
const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);
const CLOCK =
	/\d\d?(?:[:.h]\d\d(?:[:.]\d\d(?:\.\d+)?)? ?(?:[ap]\.? ?m\.?|h|hr?s\.?)?| ?[ap]\.? ?m\.?|h)/;
const ZONE = /(?:z|utc|gmt|wib|wita|[a-z]{1,2}[sd]?t)? ?(?:[+-]\d\d?(?::?\d\d)?)?/;
const TIME = new RegExp(
	`(?:t|,? (?:${anyOf("links", "at")} |- )?)${CLOCK.source} ?${ZONE.source}$`,
);
const WRITTEN_DATE =
	/\d{4}[-/._]\d\d?[-/._]\d\d?|\d\d?[-/._]\d\d?[-/._]\d{4}|\d\d? (?:de )?\p{L}{3,10}\.? (?:del? )?\d{4}|\p{L}{3,10}\.? \d\d?, \d{4}|20\d{6}/giu;
// As in "sexta-feira, 13 de março de 2026".
const FILLERS = ["", "de", "del", "feira"];
// French, Italian, German and Dutch, and other spellings than those of Awning's own calendars.
const OTHER_MONTHS = [
	"janvier gennaio",
	"fevrier febbraio pebruari",
	"mars maart mrt mrz",
	"avril aprile",
	"maggio",
	"juin giugno",
	"juillet luglio",
	"aout augustus agt ags",
	"septembre settembre setiembre",
	"octobre ottobre",
	"novembre nopember",
	"decembre dicembre dezember",
];

const calendarNames = (part, index) =>
	Object.values(LANGUAGES).map(({ calendar }) =>
		fold(calendar.localize[part](index, { width: "wide" })),
	);

const MONTH_NAMES = OTHER_MONTHS.map((others, index) => [
	...calendarNames("month", index),
	...others.split(" "),
]);
const WEEKDAY_STARTS = [0, 1, 2, 3, 4, 5, 6]
	.flatMap((index) => calendarNames("day", index))
	.map((name) => name.slice(0, 3));

function toDay(year, month, day) {
	if (!/^(?:20)?\d\d$/.test(year) || !/^\d\d?$/.test(month) || !/^\d\d?$/.test(day)) return null;
	const date = new Date(Date.UTC(2000 + (year % 100), month - 1, day));
	const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(day);
	return exists ? date.toISOString().slice(0, 10) : null;
}

function splitDate(text) {
	const bare = fold(text).replace(TIME, "");
	if (/^\d{5}(?:[.,]\d+)?$/.test(bare)) {
		const date = new Date(SPREADSHEET_DAY_ZERO + parseInt(bare, 10) * DAY_MS);
		return date.toISOString().slice(0, 10).split("-");
	}
	const parts = bare
		.replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")
		.replace(/(\d)(?:(?:st|nd|rd|th|r?o)\b|°)/, "$1")
		.split(/[-/._, 年月日]+/)
		.filter((part) => !FILLERS.includes(part));
	// "Mar" is March, unless a whole date follows it: then it is Tuesday in Spanish.
	const hasWeekday = parts.length === 4 && WEEKDAY_STARTS.includes(parts[0].slice(0, 3));
	return hasWeekday ? parts.slice(1) : parts;
}

const monthNamed = (word) =>
	word.length < 3
		? 0
		: MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;

function readParts([first, second, third]) {
	if (monthNamed(first)) return { certain: toDay(third, monthNamed(first), second) };
	if (first.length === 4) return { certain: toDay(first, monthNamed(second) || second, third) };
	if (monthNamed(second)) return { certain: toDay(third, monthNamed(second), first) };
	return {
		dmy: toDay(third, second, first),
		mdy: toDay(third, first, second),
		ymd: toDay(first, second, third),
	};
}

/**
 * `{ certain }` when the spelling allows one day, else `{ dmy, mdy, ymd }` with null for an order
 * that gives no real day. Null when the text is no date in this century.
 */
export function dateReadings(text) {
	const parts = text.length > LONGEST ? [] : splitDate(text);
	const readings = parts.length === 3 ? readParts(parts) : {};
	return Object.values(readings).some(Boolean) ? readings : null;
}

/** The different dates that a file's name or title holds, as they are written. */
export const datesIn = (text) => [...new Set(text.match(WRITTEN_DATE))].filter(dateReadings);
