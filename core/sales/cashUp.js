/** A location's day at the till: what was taken by each method, and what the cash box should hold. */
import { z } from "zod";
import { negate, subtract, sum } from "../base/decimal.js";
import * as field from "../base/fields.js";
import { phrase, translated } from "../language/messages.js";
import { newestFirst } from "../records/kinds.js";
import { isOwner } from "../team/rights.js";
import { isTimedCount } from "./cashSinceCount.js";
import { takingsOf } from "./takings.js";

const reading = z.object({ amount: field.amount, note: field.note });
const payment = z.object({ amount: field.positiveAmount, note: field.note });

export const CASH_ENTRY_PHRASES = {
	float: {
		name: phrase("cashUp.float.name"),
		corrected: phrase("cashUp.float.corrected"),
		deleted: phrase("cashUp.float.deleted"),
	},
	paidIn: {
		name: phrase("cashUp.paidIn.name"),
		corrected: phrase("cashUp.paidIn.corrected"),
		deleted: phrase("cashUp.paidIn.deleted"),
	},
	paidOut: {
		name: phrase("cashUp.paidOut.name"),
		corrected: phrase("cashUp.paidOut.corrected"),
		deleted: phrase("cashUp.paidOut.deleted"),
	},
	count: {
		name: phrase("cashUp.count.name"),
		corrected: phrase("cashUp.count.corrected"),
		deleted: phrase("cashUp.count.deleted"),
	},
};

/**
 * Only a day's latest float and latest count are used, while what is paid in and out adds up. Each
 * kind's `schema` serves its form and its commands.
 */
export const CASH_ENTRY_KINDS = translated({
	float: { ...CASH_ENTRY_PHRASES.float, schema: reading, replacesEarlier: true },
	paidIn: { ...CASH_ENTRY_PHRASES.paidIn, schema: payment },
	paidOut: { ...CASH_ENTRY_PHRASES.paidOut, schema: payment },
	count: { ...CASH_ENTRY_PHRASES.count, schema: reading, replacesEarlier: true },
});

/** Why the member can't record cash for a `day`, or null when they can. */
export const whyCashDayIsClosed = (day, member, today) =>
	isOwner(member) || day >= today ? null : phrase("cashUp.dayClosed");

/** Why the member can't correct, replace or delete an entry, or null when they can. */
export function whyCashEntryIsLocked(entry, member, today) {
	const isTheirs = isOwner(member) || entry.memberId === member.id;
	return (
		whyCashDayIsClosed(entry.day, member, today) ??
		(isTheirs ? null : phrase("cashUp.someoneElses"))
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
