/** Reads one date as people write it, under each order of day, month and year. */
import { fold } from "../../base/fold.js";

export const DATE_ORDERS = ["dmy", "mdy", "ymd"];

const MONTHS =
	"January February March April May June July August September October November December".split(
		" ",
	);
const LONGEST = 60;
const DAY_MS = 86_400_000;
const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /;
const TIME =
	/(?:t|,? (?:at |- )?)\d\d?(?:[:.h]\d\d(?:[:.]\d\d(?:\.\d+)?)? ?(?:[ap]\.? ?m\.?)?| ?[ap]\.? ?m\.?) ?(?:z|utc|gmt|[a-z]{1,2}[sd]?t)? ?(?:[+-]\d\d?(?::?\d\d)?)?$/;
const WRITTEN_DATE =
	/\d{4}[-/._]\d\d?[-/._]\d\d?|\d\d?[-/._]\d\d?[-/._]\d{4}|\d\d? \p{L}{3,10}\.? \d{4}|\p{L}{3,10}\.? \d\d?, \d{4}|20\d{6}/gu;
// Spanish, Portuguese, French, Italian, German, Dutch and Indonesian, where they start otherwise.
const OTHER_MONTHS = [
	"enero janeiro janvier gennaio januari",
	"febrero fevereiro fevrier febbraio februari",
	"marzo marco mars maart maret mrt mrz",
	"abril avril aprile",
	"mayo maio maggio mei",
	"junio junho juin giugno",
	"julio julho juillet luglio",
	"agosto aout augustus agustus",
	"septiembre setembro septembre settembre",
	"octubre outubro octobre ottobre oktober",
	"noviembre novembro novembre",
	"diciembre dezembro decembre dicembre dezember desember",
];
const MONTH_NAMES = MONTHS.map((name, index) => [
	name.toLowerCase(),
	...OTHER_MONTHS[index].split(" "),
]);

function toDay(year, month, day) {
	if (!/^(?:20)?\d\d$/.test(year) || !/^\d\d?$/.test(month) || !/^\d\d?$/.test(day)) return null;
	const date = new Date(Date.UTC(2000 + (year % 100), month - 1, day));
	const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(day);
	return exists ? date.toISOString().slice(0, 10) : null;
}

function splitDate(text) {
	const bare = fold(text).replace(WEEKDAY, "").replace(TIME, "");
	if (/^\d{5}(?:[.,]\d+)?$/.test(bare)) {
		const date = new Date(SPREADSHEET_DAY_ZERO + parseInt(bare, 10) * DAY_MS);
		return date.toISOString().slice(0, 10).split("-");
	}
	return bare
		.replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")
		.replace(/(\d)(?:st|nd|rd|th)\b/, "$1")
		.split(/[-/._, 年月日]+/)
		.filter((part) => part && part !== "de");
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

export function spellDay(day) {
	const [year, month, date] = day.split("-").map(Number);
	return `${date} ${MONTHS[month - 1]} ${year}`;
}
