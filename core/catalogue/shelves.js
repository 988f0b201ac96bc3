/** Products under their categories, as the till, the menu and the customer's page list them. */
import { groupBy } from "../base/groupBy.js";
import { byName, inNameOrder } from "../records/nameOrder.js";
import { byPosition, laidOut } from "./menuLayout.js";
import { isOfferedAt } from "./products.js";

/**
 * `{ name, colour, products }` for each category, in the owner's order and then by name. Products
 * with none are under "", which comes last unless it was moved.
 */
export function groupByCategory(products, business) {
	const groups = Array.from(
		groupBy(products, (product) => product.category),
		([name, members]) => ({ name, products: members.sort(byPosition) }),
	);
	groups.sort((a, b) => Number(!a.name) - Number(!b.name) || byName(a, b));
	return laidOut(groups, business);
}

/** What a location offers, or with none the whole menu. */
export function shelvesAt(records, locationId) {
	const isShown = (product) => (locationId ? isOfferedAt(product, locationId) : !product.archived);
	return groupByCategory(inNameOrder(records.all("product")).filter(isShown), records.business);
}
