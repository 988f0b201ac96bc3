/** Time zones as people know them: by city and country. */
import { getAllTimezones, getCountry } from "countries-and-timezones";

const CITY_ZONE = /^(Africa|America|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

/** "Asia/Kuala_Lumpur" is "Kuala Lumpur". "Etc/GMT-8", whose sign is the reverse of ours, is "UTC+8". */
export const zoneName = (zone) =>
	zone
		.split("/")
		.pop()
		.replaceAll("_", " ")
		.replace(/^GMT([+-])/, (_whole, sign) => (sign === "+" ? "UTC-" : "UTC+"));

/** Every city's zone by name, and the `current` one even if it is no city's. */
export function timeZoneOptions(current) {
	// Many cities, such as Amsterdam, are listed only as "deprecated" names for another city's zone.
	const zones = Object.values(getAllTimezones({ deprecated: true }));
	const isOwnCity = ({ name, aliasOf }) => !aliasOf || zoneName(aliasOf) !== zoneName(name);
	const options = zones
		.filter((zone) => CITY_ZONE.test(zone.name) && zone.countries.length > 0 && isOwnCity(zone))
		.map(({ name, countries, utcOffsetStr }) => ({
			value: name,
			label: `${zoneName(name)}, ${getCountry(countries[0]).name}`,
			subtitle: `UTC${utcOffsetStr}`,
		}))
		.sort((a, b) => (a.label < b.label ? -1 : 1));
	const isListed = options.some(({ value }) => value === current);
	return isListed ? options : [{ value: current, label: zoneName(current) }, ...options];
}
