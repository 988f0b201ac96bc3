/** A time of day, as "HH:mm", on the 24-hour clock like every time in the app. */
import { parseISO } from "date-fns/parseISO";
import MomentField from "./MomentField.jsx";

// No clock changed on this day, so every time of day exists on it.
const PLAIN_DAY = "2020-01-15";

export default function TimeField({ value, ...field }) {
	const time = value ? parseISO(`${PLAIN_DAY}T${value}`) : null;
	return (
		<MomentField
			mode="time"
			pattern="HH:mm"
			icon="time-outline"
			moment={time}
			text={value || undefined}
			{...field}
		/>
	);
}
