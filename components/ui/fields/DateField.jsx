/** A day, as "YYYY-MM-DD", between an optional `min` and `max`. */
import { endOfDay } from "date-fns/endOfDay";
import { parseISO } from "date-fns/parseISO";
import { formatDate } from "@awning/core/language/dates.js";
import MomentField from "./MomentField.jsx";

export default function DateField({ value, min, max, ...field }) {
	const day = value ? parseISO(value) : null;
	return (
		<MomentField
			mode="date"
			pattern="yyyy-MM-dd"
			icon="calendar-outline"
			moment={day}
			text={day && formatDate(value, "dayMonthYear")}
			earliest={min ? parseISO(min) : undefined}
			latest={max ? endOfDay(parseISO(max)) : undefined}
			{...field}
		/>
	);
}
