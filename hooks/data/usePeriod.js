/** The state behind a `PeriodPicker`. */
import { useState } from "react";
import { calendarPeriod, MONTHS_IN } from "@awning/core/base/calendar.js";
import { lastDays } from "@awning/core/base/days.js";
import { useHistoryStart, useToday } from "../account/useBusiness.js";

/**
 * `initial` is 1, 7 or 31 days, "month", "quarter", "year", or "all", which has no `from` or `to`.
 * `calendar` is the whole of a chosen month, quarter or year, of which the plan may show only part.
 */
export function usePeriod(initial) {
	const today = useToday();
	const earliest = useHistoryStart();
	const [choice, setChoice] = useState(initial);
	const [picked, setDates] = useState(() => lastDays(7, today));
	const [dayInView, moveTo] = useState(null);
	// The plan or the business day may have changed since the dates were picked.
	const allowed = (day) => (day > today ? today : day < earliest ? earliest : day);
	const calendar = MONTHS_IN[choice] && calendarPeriod(choice, allowed(dayInView ?? today));
	const { from, to } = calendar ?? picked;
	const dates = { from: allowed(from), to: allowed(to) };
	const range = calendar ? dates : ({ all: {}, dates }[choice] ?? lastDays(choice, today));
	function choose(next) {
		setChoice(next);
		moveTo(null);
	}
	return { ...range, choice, calendar, choose, setDates, moveTo };
}
