/** Sentences that the event screens put together. */
import { BASIS_DAYS } from "@awning/core/events/forecast.js";
import { formatDay, formatDays, plural } from "../../utils/format.js";

const WEEKDAYS = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];
const MOST_DATES = 3;

export function listDates(dates) {
	const named = dates.slice(0, MOST_DATES).map((date) => formatDay(date));
	const others = dates.length - named.length;
	return named.join(", ") + (others > 0 ? ` and ${plural(others, "more day")}` : "");
}

/** Where an estimate's figures come from. `place` is the name of the event's location. */
export function describeBasis({ period, isLocal, totals, from, to }, place, today) {
	const where = isLocal ? `at ${place}` : "at your other locations";
	const average = `The average of ${plural(totals.length, "selling day")} ${where}`;
	if (period === "today") return `Today's sales so far ${where}, as there are no earlier ones.`;
	if (period === "older") {
		return `${average}, ${formatDays({ from, to }, today)}. Nothing sold in the last ${BASIS_DAYS} days.`;
	}
	return `${average} in the last ${BASIS_DAYS} days${isLocal ? "" : `, as ${place} had none`}.`;
}

export function describeMatching({ unmatched }) {
	if (unmatched.length === 0) return "Saturdays from Saturdays, and so on";
	const names = unmatched.map((weekday) => WEEKDAYS[weekday]).join(" or ");
	return `No ${names} sales to go by, so the average day stands in`;
}
