/** A location's day at the till: what was taken by each method, and what the cash box should hold. */
import { z } from "zod";
import { negate, subtract, sum } from "../base/decimal.js";
import * as field from "../base/fields.js";
import { newestFirst } from "../records/kinds.js";
import { isOwner } from "../team/rights.js";
import { isTimedCount } from "./cashSinceCount.js";
import { takingsOf } from "./takings.js";

const reading = z.object({ amount: field.amount, note: field.note });
const payment = z.object({ amount: field.positiveAmount, note: field.note });

/**
 * Only a day's latest float and latest count are used, while what is paid in and out adds up. Each
 * kind's `schema` serves its form and its commands.
 */
export const CASH_ENTRY_KINDS = {
	float: {
		name: "Float",
		corrected: "Float corrected",
		deleted: "Float deleted",
		schema: reading,
		replacesEarlier: true,
	},
	paidIn: {
		name: "Paid in",
		corrected: "Pay-in corrected",
		deleted: "Pay-in deleted",
		schema: payment,
	},
	paidOut: {
		name: "Paid out",
		corrected: "Pay-out corrected",
		deleted: "Pay-out deleted",
		schema: payment,
	},
	count: {
		name: "Cash count",
		corrected: "Cash count corrected",
		deleted: "Cash count deleted",
		schema: reading,
		replacesEarlier: true,
	},
};

/** Why the member can't record cash for a `day`, or null when they can. */
export const whyCashDayIsClosed = (day, member, today) =>
	isOwner(member) || day >= today ? null : "Only the owner can change an earlier day's cash-up.";

/** Why the member can't correct, replace or delete an entry, or null when they can. */
export function whyCashEntryIsLocked(entry, member, today) {
	const isTheirs = isOwner(member) || entry.memberId === member.id;
	return (
		whyCashDayIsClosed(entry.day, member, today) ??
		(isTheirs ? null : "Only the owner can change someone else's cash entry.")
	);
}

const totalOf = (entries, kind) =>
	sum(entries.flatMap((entry) => (entry.kind === kind ? entry.amount : [])));

/** The cash that came in after a count, less what left. What is added on a later day came before it. */
function movedSince(count, till, entries) {
	if (!isTimedCount(count)) return "0";
	const later = entries.filter(({ at, backdated }) => at > count.at && !backdated);
	const timed = Object.entries(till?.figures.cashAt ?? {}).filter(([at]) => Number(at) > count.at);
	return sum([
		count.salesAfter,
		...timed.map(([, amount]) => amount),
		subtract(totalOf(later, "paidIn"), totalOf(later, "paidOut")),
	]);
}

/**
 * `till` is the day's till total, if it has one. `counted` and `difference` are null until the cash
 * is counted, and a negative difference is a shortage at the time of that count. `entries` come
 * back newest first, and each count has its own `difference`, and the cash that has `moved` since.
 */
export function cashUp(till, cashEntries) {
	const takings = takingsOf(till?.figures ?? {});
	const sorted = [...cashEntries].sort(newestFirst);
	const latest = (kind) => sorted.find((entry) => entry.kind === kind);
	const { sales, refunds, net } = takings.cash;
	const float = latest("float")?.amount ?? "0";
	const paidIn = totalOf(sorted, "paidIn");
	const paidOut = totalOf(sorted, "paidOut");
	const expected = sum([float, net, paidIn, negate(paidOut)]);
	const counted = latest("count")?.amount ?? null;
	function judge(count) {
		const moved = movedSince(count, till, sorted);
		return { moved, difference: subtract(count.amount, subtract(expected, moved)) };
	}
	const difference = counted === null ? null : judge(latest("count")).difference;
	return {
		takings,
		box: { float, sales, refunds, paidIn, paidOut, expected, counted, difference },
		entries: sorted.map((entry) => ({
			...entry,
			...(entry.kind === "count" && judge(entry)),
			replaced:
				Boolean(CASH_ENTRY_KINDS[entry.kind].replacesEarlier) && entry !== latest(entry.kind),
		})),
	};
}
