/** The products on offer at a location, narrowed by a search or a category. */
import { useMemo, useState } from "react";
import { isOfferedAt } from "@awning/core/catalogue/products.js";
import { byName, inNameOrder } from "../../utils/format.js";
import { useNameSearch } from "../data/useNameSearch.js";
import { useAll } from "../data/useRecords.js";

export function useProductFilters(locationId) {
	const all = useAll("product");
	const [chosen, setCategory] = useState(null);

	const shelves = useMemo(() => {
		const byCategory = new Map();
		for (const product of inNameOrder(all).filter((one) => isOfferedAt(one, locationId))) {
			const name = product.category;
			if (!byCategory.has(name)) byCategory.set(name, { name, products: [] });
			byCategory.get(name).products.push(product);
		}
		return [...byCategory.values()].sort((a, b) => !a.name - !b.name || byName(a, b));
	}, [all, locationId]);

	const offered = useMemo(() => shelves.flatMap((shelf) => shelf.products), [shelves]);
	const { query, setQuery, matches } = useNameSearch(offered);

	// A search looks through the whole menu, whichever category is open.
	const shelf = query.trim() ? null : shelves.find(({ name }) => name === chosen);
	const [category, products] = shelf ? [shelf.name, shelf.products] : [null, matches];
	const categories = shelves.map(({ name }) => name);
	return { products, categories, category, setCategory, query, setQuery };
}
