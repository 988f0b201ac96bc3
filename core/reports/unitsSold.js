/** How many of each product sold over a run of days. */
import { add } from "../decimal.js";

/** Whole counts add up exactly as plain numbers. An import may hold a fraction, which doesn't. */
function addCount(total, qty) {
	const quick = typeof total === "number" && !qty.includes(".") && total + Number(qty);
	return Number.isSafeInteger(quick) ? quick : add(total, qty);
}

/** A Map from each product's id to its quantity. */
export function unitsSold(dayTotals) {
	const sold = new Map();
	for (const { figures } of dayTotals) {
		const { products } = figures;
		for (const id in products) sold.set(id, addCount(sold.get(id) ?? 0, products[id].qty ?? "0"));
	}
	sold.forEach((qty, id) => sold.set(id, `${qty}`));
	return sold;
}
