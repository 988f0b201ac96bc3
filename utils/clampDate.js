/** Keeps a date within bounds, either of which may be missing. */
export function clampDate(date, earliest, latest) {
	return new Date(Math.min(Math.max(date, earliest ?? -Infinity), latest ?? Infinity));
}
