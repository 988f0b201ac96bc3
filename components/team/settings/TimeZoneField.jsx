/** Picks a time zone by city or country. */
import { useEffect, useMemo, useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { toast } from "../../../src/stores/useToastStore.js";
import { timeZoneOptions } from "../../../utils/timeZones.js";
import { PickField } from "../../ui/index.js";

export default function TimeZoneField(field) {
	const [savedZone] = useState(field.value);
	const [cities, setCities] = useState([]);
	// The world's cities are too many to load at every start.
	useEffect(() => {
		import("city-timezones").then(
			({ cityMapping }) => setCities(cityMapping),
			() => toast(t("settings.timeZone.noCities"), { tone: "info" }),
		);
	}, []);
	const options = useMemo(() => timeZoneOptions(savedZone, cities), [savedZone, cities]);
	return <PickField {...field} options={options} />;
}
