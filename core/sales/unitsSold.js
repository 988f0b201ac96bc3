/** How many of each product sold over a run of days. */
import { add } from "../base/decimal.js";

/** A Map from each product's id to its quantity. */
export function unitsSold(dayTotals) {
	const sold = new Map();
	for (const { figures } of dayTotals) {
		for (const [id, { qty = "0" }] of Object.entries(figures.products ?? {})) {
			sold.set(id, add(sold.get(id) ?? 0, qty));
		}
	}
	return sold;
}
