/** The Cash-ups export: a row for each location's day. */
import { groupBy } from "../../base/groupBy.js";
import { totalId } from "../../records/kinds.js";
import { CASH_ENTRY_KINDS, cashUp } from "../../sales/cashUp.js";

/** Till totals and cash entries, as a list for each location and day, earliest first. */
export const cashDays = (records) =>
	[...groupBy(records, ({ locationId, day }) => totalId(locationId, day)).values()].sort(
		([a], [b]) => Date.parse(a.day) - Date.parse(b.day),
	);

export function* cashUpRows(records, { nameOf }) {
	const [{ day, locationId }] = records;
	const { box, takings, entries } = cashUp(
		records.find(({ figures }) => figures),
		records.filter(({ figures }) => !figures),
	);
	const inForce = entries.filter(({ replaced }) => !replaced).reverse();
	const count = inForce.find(({ kind }) => kind === "count");
	yield {
		date: day,
		location: nameOf("location", locationId),
		float: box.float,
		"cash sales": box.sales,
		"cash tips": takings.cash.tips,
		"cash rounding": takings.cash.rounding,
		"cash deposits": takings.cash.deposits,
		"cash refunds": box.refunds,
		"paid in": box.paidIn,
		"paid out": box.paidOut,
		expected: box.expected,
		counted: box.counted,
		"since the count": count?.moved,
		difference: box.difference,
		"counted by": nameOf("member", count?.memberId),
		notes: inForce
			.filter(({ note }) => note)
			.map(({ kind, amount, note }) => `${CASH_ENTRY_KINDS[kind].name} ${amount}: ${note}`)
			.join("; "),
	};
}
