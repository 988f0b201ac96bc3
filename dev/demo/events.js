/** The demo stall's events, past and to come. */
import { addDays, listDays } from "@awning/core/base/days.js";
import { repeatedId } from "@awning/core/events/repeats.js";
import { sumFigures } from "@awning/core/records/tally.js";
import { stockFor } from "./larder.js";

/** By weekend: 0 is the latest that has begun. `crowd` multiplies the usual number of customers. */
export const EVENTS = {
	"-6": { id: "makers-fair", name: "Makers' Fair", dailyGoal: "550", crowd: 1.05, fee: "150" },
	"-3": {
		id: "night-bazaar",
		name: "Night Bazaar",
		isAway: true,
		dailyGoal: "350",
		crowd: 1.5,
		fee: "60",
	},
	"-2": {
		id: "lantern-festival",
		name: "Lantern Festival",
		dailyGoal: "650",
		crowd: 1.6,
		fee: "90",
		isPlanned: true,
	},
	1: { id: "food-fair", name: "Street Food Weekend", dailyGoal: "600" },
	2: { id: "moon-market", name: "Full Moon Market", isAway: true, dailyGoal: "400" },
};

const LAST_FRIDAY = 8;

/** Books the away stall's weekly market, and skips the Fridays that it spends at other events. */
export function bookFridays({ owner, away, queue }, at, fridayOf, firstWeek) {
	const id = "friday-nights";
	const date = fridayOf(firstWeek);
	const event = {
		id,
		name: "Friday Nights",
		locationId: away.locationId,
		startDate: date,
		endDate: date,
		fee: "25",
		commissionPercent: "5",
		hourlyPay: "10",
		hours: "5",
		shifts: [{ memberId: away.helper.account.memberId, date }],
	};
	queue.add(owner, at, ["event.save", event]);
	const weekly = { id, every: "week", until: fridayOf(LAST_FRIDAY) };
	const repeatId = queue.add(owner, at + 1, ["event.repeat", weekly]);
	const skips = Object.keys(EVENTS)
		.filter((week) => EVENTS[week].isAway)
		.map((week) => ["event.delete", { id: repeatedId(repeatId, fridayOf(week)) }]);
	queue.addAsOwner(at + 2, ...skips);
}

/** A plan made for the customers that were `expected`. */
function planFor(records, id, expected) {
	const sold = expected.flatMap(({ lines }) =>
		lines.map((line) => ({ [line.productId]: line.qty })),
	);
	const rows = (key, quantities) =>
		Object.entries(quantities).map(([rowId, qty]) => ({ [key]: rowId, qty }));
	return {
		id,
		bufferPercent: "10",
		overrides: [],
		products: rows("productId", sumFigures(sold)),
		items: rows("itemId", stockFor(records, expected)),
	};
}

/** `[type, payload]` pairs. An event that `isAway` is the Friday night, and any other the weekend. */
export function eventCommands({ records, home, away }, event, friday, expected) {
	const { id, name, dailyGoal, isAway, isPlanned } = event;
	const { locationId, helper } = isAway ? away : home;
	const [startDate, endDate] = isAway ? [friday, friday] : [addDays(friday, 1), addDays(friday, 2)];
	const { memberId } = helper.account;
	const shifts = listDays(startDate, endDate).map((date) => ({ memberId, date }));
	const save = ["event.save", { id, name, locationId, startDate, endDate, dailyGoal, shifts }];
	return isPlanned ? [save, ["event.savePlan", planFor(records, id, expected())]] : [save];
}
