/** The products on offer at a location, narrowed by a search or a category. */
import { useMemo, useState } from "react";
import { useShelves } from "../catalogue/useShelves.js";
import { useNameSearch } from "../data/useNameSearch.js";

export function useProductFilters(locationId) {
	const shelves = useShelves(locationId);
	const [chosen, setCategory] = useState(null);

	const offered = useMemo(() => shelves.flatMap((shelf) => shelf.products), [shelves]);
	const { query, setQuery, matches } = useNameSearch(offered);

	// A search looks through the whole menu, whichever category is open.
	const shelf = query.trim() ? null : shelves.find(({ name }) => name === chosen);
	const category = shelf?.name ?? null;
	const products = shelf?.products ?? matches;
	const categories = shelves.map(({ name }) => name);
	return { shelves, products, categories, category, setCategory, query, setQuery };
}
