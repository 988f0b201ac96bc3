/** The menu as a list: its search, its filter, and products under their categories' headings. */
import { useMemo, useState } from "react";
import { categoriesOf } from "@awning/core/catalogue/productNames.js";
import { currentMargins } from "@awning/core/catalogue/margins.js";
import { byName, inNameOrder } from "../../utils/format.js";
import { createSearch } from "../../utils/search.js";
import { useRecords } from "../data/useRecords.js";

// The leading space keeps these apart from categories' names, which are trimmed.
const ALL = " all";
const ARCHIVED = " archived";

const searchTextOf = ({ name, category, variants }) =>
	[name, category, ...variants.map((variant) => variant.name)].join(" ");

/** Products with no category come last. */
function sectionsOf(products) {
	const named = categoriesOf(products).map((name) => ({ name, products: [] }));
	const sections = [...named.sort(byName), { name: "", products: [] }];
	const byCategory = new Map(sections.map((section) => [section.name, section.products]));
	for (const product of products) byCategory.get(product.category).push(product);
	return sections.filter((section) => section.products.length > 0);
}

function rowsOf(sections, search) {
	return sections.flatMap(({ name, products }) => {
		const found = createSearch(products, searchTextOf)
			.find(search)
			.map((product) => ({ key: product.id, product }));
		const needsHeading = found.length > 0 && (name !== "" || sections.length > 1);
		return needsHeading ? [{ key: `/${name}`, category: name }, ...found] : found;
	});
}

/** Each of `rows` has a `product` or a `category`. `marginsOf` is for the rows that get drawn. */
export function useMenu() {
	const records = useRecords("product", "recipe", "item");
	const products = inNameOrder(records.all("product"));
	const [search, setSearch] = useState("");
	const [chosen, setFilter] = useState(ALL);

	const { onSale, archived, filters } = useMemo(() => {
		const onSale = sectionsOf(products.filter((product) => !product.archived));
		const archived = sectionsOf(products.filter((product) => product.archived));
		const filters = [
			{ value: ALL, label: "All" },
			...onSale.filter(({ name }) => name).map(({ name }) => ({ value: name, label: name })),
			...(archived.length > 0
				? [{ value: ARCHIVED, label: "Archived", icon: "archive-outline" }]
				: []),
		];
		return { onSale, archived, filters };
	}, [products]);
	const filter = filters.some(({ value }) => value === chosen) ? chosen : ALL;
	if (filter !== chosen) setFilter(filter);

	const rows = useMemo(() => {
		const shown = filter === ALL ? onSale : onSale.filter(({ name }) => name === filter);
		return rowsOf(filter === ARCHIVED ? archived : shown, search);
	}, [onSale, archived, filter, search]);

	const marginsOf = currentMargins(records);
	const category = filter === ALL || filter === ARCHIVED ? "" : filter;
	const isEmpty = products.length === 0;
	return { rows, marginsOf, isEmpty, search, setSearch, filters, filter, setFilter, category };
}
