/** A span of history: the days `from` one `to` another and, if it is given, from the moment `at`. */
import { DAY, utcDay } from "../base/days.js";
import { timeOf } from "./kinds.js";

export const LAST_DAY = "9999-12-31";

/** No time zone or day start files a moment under a day outside these. */
const earliestDayOf = (at) => utcDay(at - 2 * DAY);
export const latestDayOf = (at) => utcDay(at + DAY);

export const spanSince = (at, to = LAST_DAY) => ({ from: earliestDayOf(at), to, at });

export const isInSpan = (record, { from, to, at }) =>
	(at === undefined || timeOf(record) >= at) && record.day >= from && record.day <= to;

export const spanCovers = (outer, inner) =>
	outer.from <= inner.from && outer.to >= inner.to && (outer.at ?? 0) <= (inner.at ?? 0);
