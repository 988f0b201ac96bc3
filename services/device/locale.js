/** The phone's language, decimal mark, currency, time zone and clock. */
import { getCalendars, getLocales } from "expo-localization";
import { currencyOfRegion } from "@awning/core/base/currencies.js";

/** `currency` and `timeZone` are null where the device doesn't say. */
export function deviceLocale() {
	const [{ languageTag, currencyCode, regionCode, decimalSeparator }] = getLocales();
	const [{ timeZone }] = getCalendars();
	const decimalMark = decimalSeparator === "," ? "," : ".";
	// A browser names no currency.
	const currency = currencyCode ?? currencyOfRegion(regionCode);
	return { languageTag, decimalMark, currency, timeZone };
}

export const uses24HourClock = () => getCalendars()[0].uses24hourClock === true;
