/** The words and figures of whoever asked for a page, by their browser's languages. */
import { CURRENCIES } from "@awning/core/base/currencies.js";
import { roundMoney } from "@awning/core/base/money.js";
import { remember } from "@awning/core/base/remember.js";
import { callersWords } from "../middlewares/language.js";

const DAY_STYLE = { weekday: "short", day: "numeric", month: "short" };

export function readerFor(request) {
	const words = callersWords(request);
	const { locale } = words;
	const moneyFormat = remember((currency) => {
		const { digits } = CURRENCIES[currency];
		return new Intl.NumberFormat(locale, {
			style: "currency",
			currency,
			// They are standing at the stall, so "₱" needs no country.
			currencyDisplay: "narrowSymbol",
			minimumFractionDigits: digits,
			maximumFractionDigits: digits,
		});
	});
	return {
		...words,
		money: (amount, currency) => moneyFormat(currency).format(roundMoney(amount, currency)),
		days: (from, to) =>
			new Intl.DateTimeFormat(locale, { ...DAY_STYLE, timeZone: "UTC" }).formatRange(
				new Date(from),
				new Date(to),
			),
		moment: (at, timeZone) =>
			new Date(at).toLocaleString(locale, {
				...DAY_STYLE,
				hour: "numeric",
				minute: "2-digit",
				timeZone,
			}),
	};
}
