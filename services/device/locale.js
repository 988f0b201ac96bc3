/** The phone's language, decimal mark, currency, time zone and clock. */
import { getCalendars, getLocales } from "expo-localization";
import { currencyOfRegion } from "@awning/core/base/currencies.js";
import { currentWords } from "@awning/core/language/messages.js";

export const preferredLanguages = () => getLocales().map(({ languageTag }) => languageTag);

/** `currency` and `timeZone` are null where the device doesn't say. */
export function deviceLocale() {
	const [{ languageTag, currencyCode, regionCode, decimalSeparator }] = getLocales();
	const [{ timeZone }] = getCalendars();
	const { locale } = currentWords();
	// A language that was chosen in Settings is typed as it is printed.
	const sample = locale === languageTag ? decimalSeparator : (0.5).toLocaleString(locale);
	const decimalMark = sample?.includes(",") ? "," : ".";
	// A browser names no currency.
	const currency = currencyCode ?? currencyOfRegion(regionCode);
	return { languageTag: locale, decimalMark, currency, timeZone };
}

export const uses24HourClock = () => getCalendars()[0].uses24hourClock === true;
