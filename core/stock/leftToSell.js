/** How many of a product that comes from finished stock are left to sell. */
import { divide, isPositive, round } from "../base/decimal.js";
import { itemPerSale } from "../catalogue/units.js";
import { levelId } from "../records/kinds.js";
import { onHand } from "./stock.js";

/** A bought item may be there only for its cost, and then nobody ever enters its stock. */
export function isStocked(records, itemId, locationId) {
	const cameIn = (total) =>
		total.locationId === locationId && (total.figures[itemId]?.in || total.figures[itemId]?.moved);
	return Boolean(
		records.get("recipe", itemId) ||
		records.get("level", levelId(itemId, locationId))?.lastCount ||
		records.all("stockTotal").some(cameIn),
	);
}

/** In whole pieces, or in the product's unit of weight. Null when this phone can't know. */
export function leftToSell(records, { itemId, weightUnit }, locationId) {
	const item = itemId && records.get("item", itemId);
	if (!item) return null;
	const stock = onHand(records, itemId, locationId);
	if (!isPositive(stock)) return isStocked(records, itemId, locationId) ? "0" : null;
	return weightUnit ? round(divide(stock, itemPerSale(item, weightUnit)), 3) : stock.split(".")[0];
}
