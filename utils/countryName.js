/** A country's name in the reader's language. Hermes has no Intl.DisplayNames. */
import { currentWords } from "@awning/core/language/messages.js";
import { getCountry } from "countries-and-timezones";
import countries from "i18n-iso-countries";
import spanish from "i18n-iso-countries/langs/es.json" with { type: "json" };
import indonesian from "i18n-iso-countries/langs/id.json" with { type: "json" };
import portuguese from "i18n-iso-countries/langs/pt.json" with { type: "json" };

for (const names of [spanish, portuguese, indonesian]) countries.registerLocale(names);

export function countryName(code) {
	const { language } = currentWords();
	// The zones' own English is the everyday kind: "Russia", and not "Russian Federation".
	return language === "en" ? getCountry(code).name : countries.getName(code, language);
}
