/** Sentences that the event screens put together. */
import { listDays } from "@awning/core/base/days.js";
import { isPositive } from "@awning/core/base/decimal.js";
import { weekdayOf } from "@awning/core/events/events.js";
import { BASIS_DAYS } from "@awning/core/events/forecast.js";
import { shoppingText } from "@awning/core/stock/shopping.js";
import { lineName } from "../../src/documents/receipt.js";
import { formatDay, formatDays, plural } from "../../utils/format.js";

const WEEKDAYS = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];
const MOST_DATES = 3;

export function listDates(dates) {
	const named = dates.slice(0, MOST_DATES).map((date) => formatDay(date));
	const others = dates.length - named.length;
	return named.join(", ") + (others > 0 ? ` and ${plural(others, "more day")}` : "");
}

/** Where an estimate's figures come from. `place` is the name of the event's location. */
export function describeBasis({ period, isLocal, totals, from, to }, place, today) {
	const where = isLocal ? `at ${place}` : "at your other locations";
	const average = `The average of ${plural(totals.length, "selling day")} ${where}`;
	if (period === "older") {
		return `${average}, ${formatDays({ from, to }, today)}. Nothing sold in the last ${BASIS_DAYS} days.`;
	}
	return `${average} in the last ${BASIS_DAYS} days${isLocal ? "" : `, as ${place} had none`}.`;
}

/** "Saturdays", "Fridays and Saturdays", or null when the event has more days than that. */
function weekdaysOf({ startDate, endDate }) {
	const days = listDays(startDate, endDate);
	return days.length > 2 ? null : days.map((day) => `${WEEKDAYS[weekdayOf(day)]}s`).join(" and ");
}

/** Why the suggestion differs from the estimate, in a line. */
export function describeReason({ cause, percent }, event, place) {
	const isUp = percent > 0;
	const size = `${Math.abs(percent)}%`;
	const sellAt = (days, name) =>
		isUp
			? `${days} at ${name} sell ${size} more than your average day.`
			: `${days} at ${name} sell ${size} less than your average day.`;
	return {
		market: sellAt(weekdaysOf(event) ?? "Days", event.name),
		weekday: sellAt(weekdaysOf(event) ?? "These days of the week", place),
		trend: isUp ? `Sales have risen ${size} lately.` : `Sales have fallen ${size} lately.`,
		trialDays: "It passes over days that had only a trial sale.",
		newProduct: "It judges new products from when they first sold.",
		mix: "It follows what has sold lately on days like these.",
		perishables: isUp
			? "For what doesn't keep, a missed sale costs you more than a leftover."
			: "For what doesn't keep, a leftover costs you more than a missed sale.",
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
		.map(
			({ item, count, makes }) =>
				`${item.name}: ${plural(count, "batch", "batches")} (${format.qty(makes, item.unit)})`,
		);
	const promised = preOrdered.map((dish) => `${lineName(dish)}: ${format.number(dish.qty)}`);
	const head = [
		title,
		...section("To sell", toSell),
		...section("Pre-ordered", promised),
		...section("To prepare", toPrepare),
	];
	return shoppingText(shopping, { title: head.join("\n\n"), format });
}
