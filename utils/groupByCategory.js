/** Products under their categories, as the till and the menu both list them. */
import { groupBy } from "@awning/core/base/groupBy.js";
import { byPosition, laidOut } from "@awning/core/catalogue/menuLayout.js";
import { byName } from "./format.js";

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
