/** A market's repeat, terms and statement in words. */
import { isPositive } from "@awning/core/base/decimal.js";
import { daysOf, weekdayOf } from "@awning/core/events/events.js";
import { weekOfMonth } from "@awning/core/events/repeats.js";
import { formatDate } from "@awning/core/language/dates.js";
import { t } from "@awning/core/language/messages.js";
import { dotted, formatDay } from "../../utils/format.js";

export function describeRepeat({ every, from }) {
	const weekday = formatDate(from, "weekday");
	// Portuguese weekdays differ in gender, so its messages choose by the day's number.
	const dayNumber = weekdayOf(from);
	return {
		week: t("markets.repeat.week", { weekday, dayNumber }),
		twoWeeks: t("markets.repeat.twoWeeks", { weekday }),
		weekdayOfMonth: t("markets.repeat.weekdayOfMonth", {
			week: weekOfMonth(from),
			weekday,
			dayNumber,
		}),
		lastWeekdayOfMonth: t("markets.repeat.lastWeekdayOfMonth", { weekday, dayNumber }),
		dayOfMonth: t("markets.repeat.dayOfMonth", { day: formatDate(from, "dayOfMonth") }),
	}[every];
}

export const describeCosts = ({ fee, commissionPercent, hourlyPay }, format) =>
	dotted([
		fee > 0 && t("markets.terms.fee", { amount: format.money(fee) }),
		commissionPercent > 0 &&
			t("markets.terms.commission", { percent: format.number(commissionPercent) }),
		hourlyPay > 0 && t("markets.terms.pay", { amount: format.money(hourlyPay) }),
	]);

/** An `organiserStatement` as a message. It says nothing of the stall's own costs or profit. */
export function statementText(statement, { event, business, format }) {
	const { days, sales, fee, commission, due, paid, owed } = statement;
	const { money } = format;
	const dates = [...new Set(Object.values(daysOf(event)))].map((day) =>
		formatDate(day, "dayMonthYear"),
	);
	const charges = [
		isPositive(fee) && t("markets.statement.fee", { amount: money(fee) }),
		event.commissionPercent > 0 &&
			t("markets.statement.commission", {
				percent: format.number(event.commissionPercent),
				amount: money(commission),
			}),
		t("markets.statement.due", { amount: money(due) }),
		isPositive(paid) && t("markets.statement.paid", { amount: money(paid) }),
		isPositive(paid) && t("markets.statement.owed", { amount: money(owed) }),
	];
	return [
		[
			t("markets.statement.heading", { business: business.name }),
			`${event.name}, ${dates.join(" – ")}`,
		],
		[
			...days.map((one) => `${formatDay(one.day)}: ${money(one.sales)}`),
			t("markets.statement.sales", { amount: money(sales) }),
		],
		...(isPositive(due) ? [charges.filter(Boolean)] : []),
	]
		.map((lines) => lines.join("\n"))
		.join("\n\n");
}
