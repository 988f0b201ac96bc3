/** Picks a time zone by city or country. */
import { useEffect, useMemo, useState } from "react";
import { toast } from "../../../src/stores/useToastStore.js";
import { timeZoneOptions } from "../../../utils/timeZones.js";
import { PickField } from "../../ui/index.js";

const NO_CITIES = "The list of cities didn't load. Search by country.";

export default function TimeZoneField(field) {
	const [savedZone] = useState(field.value);
	const [cities, setCities] = useState([]);
	// The world's cities are too many to load at every start.
	useEffect(() => {
		import("city-timezones").then(
			({ cityMapping }) => setCities(cityMapping),
			() => toast(NO_CITIES, { tone: "info" }),
		);
	}, []);
	const options = useMemo(() => timeZoneOptions(savedZone, cities), [savedZone, cities]);
	return <PickField {...field} options={options} />;
}
