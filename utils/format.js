/** Figures, dates and names as people read them. */
import { CURRENCIES } from "@awning/core/base/currencies.js";
import { addDays, wallClock } from "@awning/core/base/days.js";
import { round } from "@awning/core/base/decimal.js";
import { shownUnit } from "@awning/core/catalogue/units.js";
import { formatDate } from "@awning/core/language/dates.js";
import { t } from "@awning/core/language/messages.js";
import { remember } from "@awning/core/base/remember.js";

export { byName, inNameOrder } from "@awning/core/records/nameOrder.js";

/** "Sat 9 Jan". Given `today`, it says "Today" or "Yesterday", and adds the year when that differs. */
export function formatDay(day, today) {
	if (day === today) return t("common.today");
	if (today && day === addDays(today, -1)) return t("common.yesterday");
	const isOtherYear = today && day.slice(0, 4) !== today.slice(0, 4);
	return formatDate(day, isOtherYear ? "weekdayDayMonthYear" : "weekdayDayMonth");
}

/** "Sat 19 Dec – Sun 20 Dec 2026": a year that both days share is said once. */
export function formatDays({ from, to }, today) {
	const first = formatDay(from, today);
	const last = formatDay(to, today);
	if (from === to) return first;
	return `${last.endsWith(from.slice(0, 4)) ? formatDay(from) : first} – ${last}`;
}

/** "Cash · 14:05". Empty parts are left out. */
export const dotted = (parts) => parts.filter(Boolean).join(" · ");

export function createFormat(business, locale) {
	const printers = new Map();
	function print(value, { currency, least = 0, most }) {
		const key = `${currency} ${least} ${most}`;
		if (!printers.has(key)) {
			const formatter = new Intl.NumberFormat(locale, {
				...(currency && { style: "currency", currency }),
				minimumFractionDigits: least,
				maximumFractionDigits: most,
			});
			// Rounding is done exactly first, so the float that Intl takes can't change a digit.
			const printer = remember((figure) => formatter.format(Number(round(figure, most))));
			printers.set(key, printer);
		}
		return printers.get(key)(value);
	}
	function money(amount, currency = business.currency, extraDigits = 0) {
		const { digits } = CURRENCIES[currency];
		return print(amount, { currency, least: digits, most: digits + extraDigits });
	}
	const number = (value) => print(value, { most: Math.abs(value) < 1 ? 4 : 3 });
	const time = (at) => wallClock(at, business).time;
	return {
		money: (amount, currency) => money(amount, currency),
		/** A cost per unit, which can be a small part of a coin. */
		unitCost: (amount) => money(amount, business.currency, Math.abs(amount) < 1 ? 3 : 1),
		/** An amount as a field first shows it: "3.50", with no symbol or thousands marks. */
		typed(amount) {
			const [whole, fraction = ""] = amount.split(".");
			return `${whole}.${fraction.padEnd(CURRENCIES[business.currency].digits, "0")}`.replace(
				/\.$/,
				"",
			);
		},
		symbol: money(0)
			.replace(/\p{Nd}+([.,٫]\p{Nd}+)?/u, "")
			.trim(),
		number,
		qty: (value, unit) => `${number(value)} ${shownUnit(unit)}`,
		percent: (value) => `${print(value, { most: 1 })}%`,
		time,
		moment: (at) => `${formatDay(wallClock(at, business).date)}, ${time(at)}`,
	};
}
