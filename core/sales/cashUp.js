/** A location's day at the till: what was taken by each method, and what the cash box should hold. */
import { z } from "zod";
import { negate, subtract, sum } from "../base/decimal.js";
import * as field from "../base/fields.js";
import { newestFirst } from "../records/kinds.js";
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

/**
 * `till` is the day's till total, if it has one. `counted` and `difference` are null until the cash
 * is counted, and a negative difference is a shortage. `entries` come back newest first.
 */
export function cashUp(till, cashEntries) {
	const takings = takingsOf(till?.figures ?? {});
	const sorted = [...cashEntries].sort(newestFirst);
	const latest = (kind) => sorted.find((entry) => entry.kind === kind);
	const total = (kind) => sum(sorted.flatMap((entry) => (entry.kind === kind ? entry.amount : [])));
	const { sales, refunds, net } = takings.cash;
	const float = latest("float")?.amount ?? "0";
	const paidIn = total("paidIn");
	const paidOut = total("paidOut");
	const expected = sum([float, net, paidIn, negate(paidOut)]);
	const counted = latest("count")?.amount ?? null;
	const difference = counted === null ? null : subtract(counted, expected);
	return {
		takings,
		box: { float, sales, refunds, paidIn, paidOut, expected, counted, difference },
		entries: sorted.map((entry) => ({
			...entry,
			replaced:
				Boolean(CASH_ENTRY_KINDS[entry.kind].replacesEarlier) && entry !== latest(entry.kind),
		})),
	};
}
