/** Time zones as people know them: by city and country. */
import { fold } from "@awning/core/base/fold.js";
import { getAllTimezones, getCountry } from "countries-and-timezones";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { countryName } from "./countryName.js";
import { byName, dotted } from "./format.js";

const CITY_ZONE = /^(Africa|America|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;
const BIG_CITY_POPULATION = 250_000;
const CITIES_SHOWN = 3;
const UTC = translated({
	value: "UTC",
	label: "UTC",
	subtitle: phrase("settings.timeZone.utc"),
	keywords: "GMT",
});

/** "Asia/Kuala_Lumpur" is "Kuala Lumpur". "Etc/GMT-8", whose sign is the reverse of ours, is "UTC+8". */
const cityOf = (zone) =>
	zone
		.split("/")
		.pop()
		.replaceAll("_", " ")
		.replace(/^GMT([+-])/, (_whole, sign) => (sign === "+" ? "UTC-" : "UTC+"));

/** A zone's city, as the reader's language spells it. */
export const zoneName = (zone) =>
	t("settings.timeZone.city", { id: zone.split("/").pop(), city: cityOf(zone) });

/** The names of the big ones among `cities`, largest first, in a Map by zone. */
function bigCitiesByZone(cities) {
	const big = cities.filter(({ pop }) => pop >= BIG_CITY_POPULATION).sort((a, b) => b.pop - a.pop);
	const byZone = new Map();
	for (const { city, timezone } of big)
		byZone.set(timezone, [...(byZone.get(timezone) ?? []), city]);
	return byZone;
}

function toOption({ name, countries, utcOffsetStr }, cities = []) {
	const others = cities.filter((city) => fold(city) !== fold(cityOf(name)));
	const shown = others.slice(0, CITIES_SHOWN).join(", ");
	const [country] = countries;
	return {
		value: name,
		label: `${zoneName(name)}, ${countryName(country)}`,
		subtitle: dotted([`UTC${utcOffsetStr}`, shown]),
		// The English names find it too.
		keywords: [cityOf(name), getCountry(country).name, ...others].join(" "),
	};
}

/**
 * Every city's zone by name, UTC, and the `current` zone even if it is neither. A search also finds
 * a zone by its big `cities`, which are rows of the city-timezones package.
 */
export function timeZoneOptions(current, cities) {
	const citiesIn = bigCitiesByZone(cities);
	// Many cities, such as Amsterdam, are listed only as "deprecated" names for another city's zone.
	const zones = Object.values(getAllTimezones({ deprecated: true }));
	const isOwnCity = ({ name, aliasOf }) => !aliasOf || cityOf(aliasOf) !== cityOf(name);
	const options = zones
		.filter((zone) => CITY_ZONE.test(zone.name) && zone.countries.length > 0 && isOwnCity(zone))
		.map((zone) => toOption(zone, citiesIn.get(zone.name)))
		.sort((a, b) => byName({ name: a.label }, { name: b.label }))
		.concat(UTC);
	const isListed = options.some(({ value }) => value === current);
	return isListed ? options : [{ value: current, label: zoneName(current) }, ...options];
}
