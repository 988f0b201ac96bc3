/** The products and deal tiles on offer at a location, narrowed by a search or a category. */
import { useMemo, useState } from "react";
import { dealsAt } from "@awning/core/catalogue/deals.js";
import { inNameOrder } from "../../utils/format.js";
import { createSearch } from "../../utils/search.js";
import { useShelves } from "../catalogue/useShelves.js";
import { useNameSearch } from "../data/useNameSearch.js";
import { useAll } from "../data/useRecords.js";

const drawsFrom = ({ parts }, { products }) =>
	products.some(({ id }) => parts.some(({ productIds }) => productIds.includes(id)));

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
	const allDeals = useAll("deal");
	const deals = useMemo(() => {
		const tiled = dealsAt(inNameOrder(allDeals), locationId).filter(
			(deal) => deal.hasTile && (!shelf || drawsFrom(deal, shelf)),
		);
		return createSearch(tiled, ({ name }) => name).find(query);
	}, [allDeals, locationId, shelf, query]);
	return { shelves, deals, products, categories, category, setCategory, query, setQuery };
}
