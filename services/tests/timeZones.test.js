/** Searching the list of time zones. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { timeZone } from "@awning/core/base/fields.js";
import cityTimezones from "city-timezones";
import { createSearch, optionText } from "../../utils/search.js";
import { timeZoneOptions } from "../../utils/timeZones.js";

const { cityMapping } = cityTimezones;
const search = createSearch(timeZoneOptions("Europe/Lisbon", cityMapping), optionText);
const zonesFor = (query) => search.find(query).map(({ value }) => value);

test("a big city finds its zone, though the zone has another city's name", () => {
	assert.deepEqual(zonesFor("mumb"), ["Asia/Kolkata"]);
	assert.deepEqual(zonesFor("Hanoi"), ["Asia/Ho_Chi_Minh"]);
	assert.deepEqual(zonesFor("medellin"), ["America/Bogota"]);
});

test("every city of a million finds its zone", () => {
	const lost = cityMapping.filter(
		({ city, pop, timezone }) => pop >= 1e6 && !zonesFor(city).includes(timezone),
	);
	assert.deepEqual(lost, []);
});

test("UTC can be found and saved, and is listed once", () => {
	assert.deepEqual(zonesFor("utc"), ["UTC"]);
	assert.equal(timeZone.parse("UTC"), "UTC");
	assert.equal(timeZoneOptions("UTC", []).filter(({ value }) => value === "UTC").length, 1);
});
