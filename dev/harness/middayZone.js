/**
 * A time zone in which it is about noon now. Whatever runs in it, at whatever hour, stays within
 * one business day, and that day is the calendar's.
 */
const hoursBehindUtc = new Date().getUTCHours() - 12;

export const MIDDAY_ZONE = `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`;
