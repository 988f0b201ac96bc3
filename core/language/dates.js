/** Days as each language writes them. */
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { LANGUAGES } from "./languages.js";
import { currentWords, phrase } from "./messages.js";

// Each of these messages is a date-fns pattern.
const PATTERNS = {
	weekday: phrase("dates.weekday"),
	shortWeekday: phrase("dates.shortWeekday"),
	shortMonth: phrase("dates.shortMonth"),
	dayOfMonth: phrase("dates.dayOfMonth"),
	weekdayDay: phrase("dates.weekdayDay"),
	weekdayDayMonth: phrase("dates.weekdayDayMonth"),
	weekdayDayMonthYear: phrase("dates.weekdayDayMonthYear"),
	dayMonth: phrase("dates.dayMonth"),
	dayLongMonth: phrase("dates.dayLongMonth"),
	dayMonthYear: phrase("dates.dayMonthYear"),
	dayLongMonthYear: phrase("dates.dayLongMonthYear"),
	monthYear: phrase("dates.monthYear"),
	quarterYear: phrase("dates.quarterYear"),
	year: phrase("dates.year"),
};

/** A `YYYY-MM-DD` day in one of the `PATTERNS`. */
export const formatDate = (day, pattern, { language, say } = currentWords()) =>
	format(parseISO(day), say(PATTERNS[pattern]), { locale: LANGUAGES[language].calendar });
