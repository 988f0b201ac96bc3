/** A day's openings and closings, and the goods that they list. */
import { z } from "zod";
import { DAY } from "../base/days.js";
import { fault } from "../base/faults.js";
import { newestFirst } from "../records/kinds.js";
import { isCountedGood, onHand } from "../stock/stock.js";

/** Each time that a location's day had this `step`, "open" or "close", latest first. */
export const stepsTaken = (records, step, { locationId, day }) =>
	records
		.since("dayStep", Date.parse(day) - DAY)
		.filter((taken) => taken.step === step && taken.locationId === locationId && taken.day === day)
		.sort(newestFirst);

/** `{ item, stock }` for each prepared or finished item whose stock is counted. */
export const goodsAt = (records, locationId) =>
	records
		.all("item")
		.filter(isCountedGood)
		.map((item) => ({ item, stock: onHand(records, item.id, locationId) }));

/** What a form holds for its list of goods, by item. `unread` is typed text that isn't a quantity. */
export const enteredGoods = z
	.record(z.string(), z.looseObject({}))
	.refine(
		(entered) => !Object.values(entered).some(({ unread }) => unread),
		fault("day.checkQuantities"),
	);
