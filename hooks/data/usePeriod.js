/** The state behind a `PeriodPicker`. */
import { useState } from "react";
import { lastDays } from "@awning/core/base/days.js";
import { useToday } from "../account/useBusiness.js";

/** `initial` is 1, 7 or 31 days, or "all", which has no `from` or `to`. */
export function usePeriod(initial) {
	const today = useToday();
	const [choice, choose] = useState(initial);
	const [dates, setDates] = useState(() => lastDays(7, today));
	const range = { all: {}, dates }[choice] ?? lastDays(choice, today);
	return { ...range, choice, choose, setDates };
}
