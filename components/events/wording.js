/** An event's dates, forecast and plan in words. */
import { listDays } from "@awning/core/base/days.js";
import { isPositive } from "@awning/core/base/decimal.js";
import { weekdayOf } from "@awning/core/events/events.js";
import { BASIS_DAYS } from "@awning/core/events/forecast.js";
import { phrase, t } from "@awning/core/language/messages.js";
import { shoppingText } from "@awning/core/stock/shopping.js";
import { lineName } from "../../src/documents/receipt.js";
import { formatDay, formatDays } from "../../utils/format.js";

const MOST_DATES = 3;
const MOST_WEEKDAYS = 2;

export function listDates(dates) {
	const named = dates.slice(0, MOST_DATES).map((date) => formatDay(date));
	const others = dates.length - named.length;
	const days = named.join(", ");
	return others > 0 ? t("events.daysAndMore", { days, count: others }) : days;
}

/** Where an estimate's figures come from. `place` is the name of the event's location. */
export function describeBasis({ period, isLocal, totals, from, to }, place, today) {
	const count = totals.length;
	if (period === "recent") {
		return t(isLocal ? "eventPlan.basis.recentHere" : "eventPlan.basis.recentElsewhere", {
			count,
			place,
			days: BASIS_DAYS,
		});
	}
	const dates = formatDays({ from, to }, today);
	return isLocal
		? t("eventPlan.basis.olderHere", { count, place, dates, days: BASIS_DAYS })
		: t("eventPlan.basis.olderElsewhere", { count, dates, days: BASIS_DAYS });
}

/** Why the suggestion differs from the estimate, in a line. */
export function describeReason({ cause, percent = 0 }, event, place) {
	const direction = percent > 0 ? "up" : "down";
	const size = `${Math.abs(percent)}%`;
	const weekdays = listDays(event.startDate, event.endDate).map((day) =>
		phrase("eventPlan.reason.weekday", { dayNumber: weekdayOf(day) }),
	);
	const namesDays = weekdays.length <= MOST_WEEKDAYS;
	const onWeekdaysAt = (name) =>
		t("eventPlan.reason.namedDays", { weekdays, name, size, direction });
	return {
		market: namesDays
			? onWeekdaysAt(event.name)
			: t("eventPlan.reason.marketDays", { name: event.name, size, direction }),
		weekday: namesDays
			? onWeekdaysAt(place)
			: t("eventPlan.reason.theseDays", { name: place, size, direction }),
		trend: t("eventPlan.reason.trend", { size, direction }),
		preOrders: t("eventPlan.reason.preOrders"),
		trialDays: t("eventPlan.reason.trialDays"),
		newProduct: t("eventPlan.reason.newProduct"),
		mix: t("eventPlan.reason.mix"),
		perishables:
			direction === "up" ? t("eventPlan.reason.missedSale") : t("eventPlan.reason.leftover"),
	}[cause];
}

/** A plan as a message: what to bring, what to prepare and what to buy. */
export function planText({ products, preOrdered, batches, shopping }, { title, format }) {
	const section = (heading, lines) =>
		lines.length > 0 ? [[heading, ...lines.map((line) => `• ${line}`)].join("\n")] : [];
	const toSell = products
		.filter(({ left }) => isPositive(left))
		.map(({ product, left }) => `${product.name}: ${format.number(left)}`);
	const toPrepare = batches
		.filter(({ count }) => isPositive(count))
		.map(({ item, count, makes }) =>
			t("eventPlan.share.batches", {
				name: item.name,
				count: Number(count),
				qty: format.qty(makes, item.unit),
			}),
		);
	const promised = preOrdered.map((dish) => `${lineName(dish)}: ${format.number(dish.qty)}`);
	const head = [
		title,
		...section(t("eventPlan.share.toSell"), toSell),
		...section(t("eventPlan.share.preOrdered"), promised),
		...section(t("eventPlan.batches.title"), toPrepare),
	];
	return shoppingText(shopping, { title: head.join("\n\n"), format });
}
