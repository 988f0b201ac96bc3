/** The days on which a product sold out, so that its sales fell short of what people wanted. */
import { compare, isNegative, round, subtract, sum } from "../base/decimal.js";
import { sellOutId } from "../catalogue/products.js";
import { totalId } from "../records/kinds.js";
import { onHand } from "../stock/stock.js";

/** Whether sales took the last of an item. A level below zero only means that nobody tracks it. */
function soldToTheLast(records, itemId, { locationId, day }) {
	const { sold, wasted } =
		records.get("stockTotal", totalId(locationId, day))?.figures[itemId] ?? {};
	if (!sold || wasted) return false;
	const movedSince = records
		.all("stockTotal")
		.filter((total) => total.locationId === locationId && total.day > day)
		.flatMap(({ figures }) => Object.values(figures[itemId] ?? {}));
	const left = round(subtract(onHand(records, itemId, locationId), sum(movedSince)), 6);
	return !isNegative(left) && compare(left, 1) < 0;
}

/** Of a suggestion's `days`, those on which the product was marked sold out or its item ran out. */
export const sellOutDays = (records, product, days) =>
	days
		.filter(
			(place) =>
				records.get("sellOut", sellOutId(product.id, place)) ||
				(product.itemId && soldToTheLast(records, product.itemId, place)),
		)
		.map(({ day }) => day);
