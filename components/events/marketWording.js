/** A market's repeat, terms and statement in words. */
import { format as formatDate } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { isPositive } from "@awning/core/base/decimal.js";
import { daysOf } from "@awning/core/events/events.js";
import { weekOfMonth } from "@awning/core/events/repeats.js";
import { dotted, formatDay } from "../../utils/format.js";

const ORDINALS = ["first", "second", "third", "fourth", "fifth"];

export function describeRepeat({ every, from }) {
	const weekday = formatDate(parseISO(from), "EEEE");
	return {
		week: `Every ${weekday}`,
		twoWeeks: `Every other ${weekday}`,
		weekdayOfMonth: `Monthly, on the ${ORDINALS[weekOfMonth(from) - 1]} ${weekday}`,
		lastWeekdayOfMonth: `Monthly, on the last ${weekday}`,
		dayOfMonth: `Monthly, on the ${formatDate(parseISO(from), "do")}`,
	}[every];
}

export const describeCosts = ({ fee, commissionPercent, hourlyPay }, format) =>
	dotted([
		fee > 0 && `Fee ${format.money(fee)}`,
		commissionPercent > 0 && `${format.number(commissionPercent)}% commission`,
		hourlyPay > 0 && `Pay ${format.money(hourlyPay)} an hour`,
	]);

/** An `organiserStatement` as a message. It says nothing of the stall's own costs or profit. */
export function statementText(statement, { event, business, format }) {
	const { days, sales, fee, commission, due, paid, owed } = statement;
	const line = (label, amount) => `${label}: ${format.money(amount)}`;
	const dates = [...new Set(Object.values(daysOf(event)))].map((day) =>
		formatDate(parseISO(day), "d MMM yyyy"),
	);
	const charges = [
		isPositive(fee) && line("Fee", fee),
		event.commissionPercent > 0 &&
			line(`Commission at ${format.number(event.commissionPercent)}%`, commission),
		line("Total due", due),
		...(isPositive(paid) ? [line("Paid", paid), line("Still to pay", owed)] : []),
	];
	return [
		[`Sales statement from ${business.name}`, `${event.name}, ${dates.join(" – ")}`],
		[...days.map((one) => line(formatDay(one.day), one.sales)), line("Total sales", sales)],
		...(isPositive(due) ? [charges.filter(Boolean)] : []),
	]
		.map((lines) => lines.join("\n"))
		.join("\n\n");
}
