/** Products under their categories, as the till and the menu both list them. */
import { groupBy } from "@awning/core/base/groupBy.js";
import { byName } from "./format.js";

/** `{ name, products }` for each category, by name. Products with none come last, under "". */
export function groupByCategory(products) {
	const groups = Array.from(
		groupBy(products, (product) => product.category),
		([name, members]) => ({ name, products: members }),
	);
	return groups.sort((a, b) => Number(!a.name) - Number(!b.name) || byName(a, b));
}
