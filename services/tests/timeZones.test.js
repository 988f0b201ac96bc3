/** Searching the lists of time zones and currencies. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { timeZone } from "@awning/core/base/fields.js";
import { LANGUAGES } from "@awning/core/language/languages.js";
import { setReader } from "@awning/core/language/messages.js";
import cityTimezones from "city-timezones";
import { currencyOptions } from "../../constants/currencyOptions.js";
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

function inLanguage(language, read) {
	setReader({ language });
	try {
		return read();
	} finally {
		setReader({ language: "en" });
	}
}

const zonesIn = (language) => inLanguage(language, () => timeZoneOptions("UTC", []));

test("a zone is named in the reader's language, and found in English too", () => {
	const labelsFor = (language, query) =>
		createSearch(zonesIn(language), optionText)
			.find(query)
			.map(({ label }) => label);
	assert.deepEqual(labelsFor("es", "ciudad de mexico"), ["Ciudad de México, México"]);
	assert.deepEqual(labelsFor("es", "new york"), ["Nueva York, Estados Unidos"]);
	assert.deepEqual(labelsFor("pt", "sao paulo"), ["São Paulo, Brasil"]);
	assert.deepEqual(labelsFor("id", "belanda amsterdam"), ["Amsterdam, Belanda"]);
});

test("every language names every zone's country", () => {
	const unnamed = Object.keys(LANGUAGES)
		.flatMap(zonesIn)
		.filter(({ label }) => label.endsWith("undefined"));
	assert.deepEqual(unnamed, []);
});

test("currencies are in the order of their names in the reader's language", () => {
	const orderIn = (language) =>
		inLanguage(language, currencyOptions)
			.map(({ value }) => value)
			.filter((code) => ["BRL", "EUR", "USD"].includes(code));
	assert.deepEqual(orderIn("en"), ["BRL", "EUR", "USD"]);
	assert.deepEqual(orderIn("es"), ["USD", "EUR", "BRL"]);
});
