/** Short ways to give a test stall events and past sales. Its today is Saturday 9 January 2027. */
import { addDays } from "@awning/core/base/days.js";

export const TODAY = "2027-01-09";

/** The Saturdays and Sundays of the 28 days before today. */
export const MARKET_NIGHTS = [28, 27, 21, 20, 14, 13, 7, 6].map((ago) => addDays(TODAY, -ago));

/** Saves an event, on next weekend unless told otherwise, and returns it. */
export function addEvent(stall, id, [startDate, endDate] = ["2027-01-16", "2027-01-17"], rest) {
	stall.send("event.save", { id, name: id, locationId: "main", startDate, endDate, ...rest });
	return stall.get("event", id);
}

/** Sells on a day up to today. A line is tea at 3 unless it says otherwise. */
export const sellOn = (stall, day, line, locationId = "main") =>
	stall.sell([{ productId: "tea", unitPrice: 3, ...line }], {
		locationId,
		backdatedTo: Date.parse(`${day}T11:00:00Z`),
	});

export const spendOn = (stall, day, amount, rest) =>
	stall.send("expense.save", {
		id: `spent${stall.now()}`,
		locationId: "main",
		category: "stallFee",
		day,
		amount,
		...rest,
	});
