/** Business days. A day is "YYYY-MM-DD", and a time is epoch milliseconds. */
import { phrase } from "../language/messages.js";
import { Refusal } from "./refusal.js";
import { remember } from "./remember.js";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Every zone's offset changes on a quarter hour, so one slow Intl call serves a whole quarter.
const QUARTER = 15 * MINUTE;
const zones = new Map();

// Zone names that an older Android lacks, each with one that it has for the same time.
const NEWER_ZONES = new Map([
	["America/Ciudad_Juarez", "America/Denver"],
	["America/Coyhaique", "America/Argentina/Ushuaia"],
	["America/Nuuk", "America/Godthab"],
	["Asia/Qostanay", "Asia/Aqtobe"],
	["Asia/Yangon", "Asia/Rangoon"],
	["Europe/Kyiv", "Europe/Kiev"],
	["Pacific/Kanton", "Pacific/Enderbury"],
]);

function clockIn(timeZone) {
	try {
		return new Intl.DateTimeFormat("en-US", {
			timeZone,
			hour12: false,
			year: "numeric",
			month: "numeric",
			day: "numeric",
			hour: "numeric",
			minute: "numeric",
		});
	} catch (error) {
		if (!NEWER_ZONES.has(timeZone)) throw error;
		return clockIn(NEWER_ZONES.get(timeZone));
	}
}

function zoneNamed(timeZone) {
	if (!zones.has(timeZone)) zones.set(timeZone, { clock: clockIn(timeZone) });
	return zones.get(timeZone);
}

function offsetAt(at, timeZone) {
	const zone = zoneNamed(timeZone);
	const quarter = Math.floor(at / QUARTER) * QUARTER;
	if (zone.quarter !== quarter) {
		const [month, day, year, hour, minute] = zone.clock.format(quarter).match(/\d+/g).map(Number);
		zone.offset = Date.UTC(year, month - 1, day, hour % 24, minute) - quarter;
		zone.quarter = quarter;
	}
	return zone.offset;
}

// Formatting a date is slow, and every command asks for its day.
const formatEpochDay = remember((count) => new Date(count * DAY).toISOString().slice(0, 10));
export const utcDay = (utc) => formatEpochDay(Math.floor(utc / DAY));
const sinceMidnight = (time) => Number(time.slice(0, 2)) * HOUR + Number(time.slice(3)) * MINUTE;
const wallTime = (at, { timeZone }) => at + offsetAt(at, timeZone);

export function isTimeZone(name) {
	try {
		return Boolean(zoneNamed(name));
	} catch {
		return false;
	}
}

/** A day rule is a `timeZone` and a `dayStart`, until which it is still the night before. */
const dayUnder = (rule, at) => utcDay(wallTime(at, rule) - sinceMidnight(rule.dayStart));
const laterOf = (day, other) => (day > other ? day : other);

/**
 * The day that a moment counts towards. Each of the `earlierDayRules` holds alone until it was
 * `replacedAt`, and after that it keeps the day from going back before its `lastDay`.
 */
export function businessDay(at, business) {
	let day = "";
	for (const rule of business.earlierDayRules ?? []) {
		day = laterOf(day, at < rule.until ? dayUnder(rule, at) : rule.lastDay);
		if (at < rule.replacedAt) return day;
	}
	return laterOf(day, dayUnder(business, at));
}

/** The moment at which a business day begins. */
export function dayBegins(day, business) {
	const rule = business.earlierDayRules?.find(({ lastDay }) => day <= lastDay) ?? business;
	return momentOf({ date: day, time: rule.dayStart }, rule);
}

export const hourOfDay = (at, business) => Math.floor((wallTime(at, business) % DAY) / HOUR);

/** The calendar date and "HH:mm" that a clock at the stall shows. */
export function wallClock(at, business) {
	const text = new Date(wallTime(at, business)).toISOString();
	return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** The moment at which a clock at the stall shows this calendar date and "HH:mm". */
export function momentOf({ date, time }, { timeZone }) {
	const wall = Date.parse(date) + sinceMidnight(time);
	return wall - offsetAt(wall - offsetAt(wall, timeZone), timeZone);
}

export const addDays = (day, count) => utcDay(Date.parse(day) + count * DAY);

/** How many days `from` to `to` covers, both included. */
export const countDays = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY + 1;

export const listDays = (from, to) =>
	Array.from({ length: countDays(from, to) }, (_, index) => addDays(from, index));

/** The `count` days that end with `day`. */
export const lastDays = (count, day) => ({ from: addDays(day, 1 - count), to: day });

export function requireNotFuture(day, today) {
	if (day > today) throw new Refusal("invalid", phrase("base.futureDay"), { field: "day" });
}
