/** A day, as "YYYY-MM-DD", between an optional `min` and `max`. */
import { endOfDay } from "date-fns/endOfDay";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import MomentField from "./MomentField.jsx";

export default function DateField({ value, min, max, ...field }) {
	const day = value ? parseISO(value) : null;
	return (
		<MomentField
			mode="date"
			pattern="yyyy-MM-dd"
			icon="calendar-outline"
			moment={day}
			text={day && format(day, "d MMM yyyy")}
			earliest={min ? parseISO(min) : undefined}
			latest={max ? endOfDay(parseISO(max)) : undefined}
			{...field}
		/>
	);
}
