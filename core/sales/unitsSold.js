/** How many of each product sold over a run of days. */
import { add } from "../base/decimal.js";
import { shared } from "../records/derived.js";

/** A day total's product `ids` and their `quantities`, as lists, which are far quicker to go through. */
export const unitsOn = shared(({ figures: { products = {} } }) => {
	const ids = Object.keys(products);
	return { ids, quantities: ids.map((id) => products[id].qty ?? "0") };
});

/** Whole counts add up exactly as plain numbers. An import may hold a fraction, which doesn't. */
function addCount(total, qty) {
	const quick = typeof total === "number" && !qty.includes(".") && total + Number(qty);
	return Number.isSafeInteger(quick) ? quick : add(total, qty);
}

/** A Map from each product's id to its quantity. */
export function unitsSold(dayTotals) {
	const sold = new Map();
	for (const total of dayTotals) {
		const { ids, quantities } = unitsOn(total);
		ids.forEach((id, index) => sold.set(id, addCount(sold.get(id) ?? 0, quantities[index])));
	}
	sold.forEach((qty, id) => sold.set(id, `${qty}`));
	return sold;
}
