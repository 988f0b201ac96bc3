/** The products on offer at a location, narrowed by a search or a category. */
import { useMemo, useState } from "react";
import { isOfferedAt } from "@awning/core/catalogue/products.js";
import { inNameOrder } from "../../utils/format.js";
import { groupByCategory } from "../../utils/groupByCategory.js";
import { useNameSearch } from "../data/useNameSearch.js";
import { useAll } from "../data/useRecords.js";

export function useProductFilters(locationId) {
	const all = useAll("product");
	const [chosen, setCategory] = useState(null);

	const shelves = useMemo(
		() => groupByCategory(inNameOrder(all).filter((product) => isOfferedAt(product, locationId))),
		[all, locationId],
	);

	const offered = useMemo(() => shelves.flatMap((shelf) => shelf.products), [shelves]);
	const { query, setQuery, matches } = useNameSearch(offered);

	// A search looks through the whole menu, whichever category is open.
	const shelf = query.trim() ? null : shelves.find(({ name }) => name === chosen);
	const category = shelf?.name ?? null;
	const products = shelf?.products ?? matches;
	const categories = shelves.map(({ name }) => name);
	return { products, categories, category, setCategory, query, setQuery };
}
