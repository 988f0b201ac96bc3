/** How many of each product sold over a run of days. */
import { Total } from "../base/decimal.js";

/** A Map from each product's id to its quantity. */
export function unitsSold(dayTotals) {
	const sold = new Map();
	for (const { figures } of dayTotals) {
		for (const id in figures.products) {
			if (!sold.has(id)) sold.set(id, new Total());
			sold.get(id).add(figures.products[id].qty ?? 0);
		}
	}
	return new Map(Array.from(sold, ([id, total]) => [id, total.value]));
}
