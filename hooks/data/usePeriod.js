/** The state behind a `PeriodPicker`. */
import { useState } from "react";
import { lastDays } from "@awning/core/base/days.js";
import { useHistoryStart, useToday } from "../account/useBusiness.js";

/** `initial` is 1, 7 or 31 days, or "all", which has no `from` or `to`. */
export function usePeriod(initial) {
	const today = useToday();
	const earliest = useHistoryStart();
	const [choice, choose] = useState(initial);
	const [picked, setDates] = useState(() => lastDays(7, today));
	// The plan or the business day may have changed since the dates were picked.
	const allowed = (day) => (day > today ? today : day < earliest ? earliest : day);
	const dates = { from: allowed(picked.from), to: allowed(picked.to) };
	const range = { all: {}, dates }[choice] ?? lastDays(choice, today);
	return { ...range, choice, choose, setDates };
}
