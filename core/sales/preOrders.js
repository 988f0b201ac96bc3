/**
 * An order for later. It is "open" until it is "started", which makes an order with the same id at
 * the `agreed` prices, or "cancelled". Its `deposits` are later payments, negative when returned.
 */
import { z } from "zod";
import { momentOf } from "../base/days.js";
import { isNegative, isPositive, max, min, negate, subtract } from "../base/decimal.js";
import * as field from "../base/fields.js";
import { Refusal } from "../base/refusal.js";
import { stockUsedBy } from "../catalogue/costing.js";
import { phrase } from "../language/messages.js";
import { sumFigures } from "../records/tally.js";
import { placeOn, tallyBoth, tallyDeposit, tallyDifference } from "./orderTotals.js";
import { sumOf } from "./payments.js";
import { leftToMake } from "./queue.js";

export const depositOn = ({ deposits }) => sumOf(deposits, "amount");

export const leftToPay = (preOrder) => max(subtract(preOrder.total, depositOn(preOrder)), 0);

/** What hasn't been returned, as payments for the order. What was returned comes off the earliest. */
export function depositsHeld({ deposits }) {
	let returned = negate(
		sumOf(
			deposits.filter(({ amount }) => isNegative(amount)),
			"amount",
		),
	);
	return deposits
		.filter(({ amount }) => isPositive(amount))
		.flatMap(({ kind, name, amount, reference }) => {
			const gone = min(returned, amount);
			returned = subtract(returned, gone);
			if (gone === amount) return [];
			const held = { kind, amount: subtract(amount, gone), deposit: true };
			return { ...held, ...(name && { name }), ...(reference && { reference }) };
		});
}

export const pickupFormSchema = z.object({
	customer: field.name,
	date: field.day,
	time: field.timeOfDay,
	note: field.note,
});

/** A form's values as a command takes them. A time that has passed is refused, unless it `was` that. */
export function readPickup({ date, time, ...rest }, business, now, was) {
	const pickupAt = momentOf({ date, time }, business);
	if (pickupAt < now && pickupAt !== was) {
		throw new Refusal("invalid", phrase("preOrders.timePassed"), { field: "time" });
	}
	return { ...rest, pickupAt };
}

/** The open ones, soonest first. Any of `locationId`, `from` and `to` narrows them. */
export const openPreOrders = (preOrders, { locationId, from, to } = {}) =>
	preOrders
		.filter((one) => one.status === "open" && (!locationId || one.locationId === locationId))
		.filter(({ pickupDay }) => (!from || pickupDay >= from) && (!to || pickupDay <= to))
		.sort((a, b) => a.pickupAt - b.pickupAt || a.at - b.at);

/** What some pre-orders add to a plan: their `dishes`, and the stock that making them `uses`. */
export function demandOf(records, preOrders) {
	const lines = preOrders.flatMap(({ agreed }) => agreed.lines);
	return {
		dishes: leftToMake([], preOrders),
		uses: sumFigures(lines.map((line) => stockUsedBy(records, line).uses)),
	};
}

const laterOf = (a, b) => (a > b ? a : b);

/** All that a pre-order adds to any day's totals. What a cancelled one still holds is kept. */
export function tallyPreOrder(draft, preOrder, sign = 1) {
	for (const deposit of preOrder.deposits) {
		tallyDeposit(draft, placeOn(preOrder, deposit.day), deposit, sign);
		if (preOrder.status !== "cancelled") continue;
		const place = placeOn(preOrder, laterOf(deposit.day, preOrder.closed.day));
		const kept = { deposits: negate(deposit.amount), depositsKept: deposit.amount };
		tallyBoth(draft, place, kept, sign);
	}
}

/** Stores a pre-order with `changes`, and corrects the totals of the days that differ. */
export function revisePreOrder(draft, preOrder, changes) {
	const revised = { ...preOrder, ...changes };
	const days = [revised, revised.closed, ...revised.deposits].flatMap((dated) => dated?.day ?? []);
	tallyDifference(draft, tallyPreOrder, preOrder, revised);
	draft.put("preOrder", { ...revised, lastDay: days.reduce(laterOf) });
}
