/** The phone's language, currency and time zone. */
import { getCalendars, getLocales } from "expo-localization";

/** `currency` and `timeZone` are null where the device doesn't say. */
export function deviceLocale() {
	const [{ languageTag, currencyCode }] = getLocales();
	const [{ timeZone }] = getCalendars();
	return { languageTag, currency: currencyCode, timeZone };
}
