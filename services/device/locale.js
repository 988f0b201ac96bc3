/** The phone's language, decimal mark, currency, time zone and clock. */
import { getCalendars, getLocales } from "expo-localization";

/** `currency` and `timeZone` are null where the device doesn't say. */
export function deviceLocale() {
	const [{ languageTag, currencyCode, decimalSeparator }] = getLocales();
	const [{ timeZone }] = getCalendars();
	const decimalMark = decimalSeparator === "," ? "," : ".";
	return { languageTag, decimalMark, currency: currencyCode, timeZone };
}

export const uses24HourClock = () => getCalendars()[0].uses24hourClock === true;
