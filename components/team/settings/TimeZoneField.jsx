/** Picks a time zone by city or country. */
import { useState } from "react";
import { timeZoneOptions } from "../../../utils/timeZones.js";
import { PickField } from "../../ui/index.js";

export default function TimeZoneField(field) {
	const [options] = useState(() => timeZoneOptions(field.value));
	return <PickField {...field} options={options} />;
}
