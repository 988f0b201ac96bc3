/** The menu as a list: its search, its filter, and products under their categories' headings. */
import { useMemo, useState } from "react";
import { currentMargins } from "@awning/core/catalogue/margins.js";
import { t } from "@awning/core/language/messages.js";
import { inNameOrder } from "../../utils/format.js";
import { groupByCategory } from "@awning/core/catalogue/shelves.js";
import { createSearch } from "../../utils/search.js";
import { useRecords } from "../data/useRecords.js";

// The leading space keeps these apart from categories' names, which are trimmed.
const ALL = " all";
const ARCHIVED = " archived";

const searchTextOf = ({ name, category, variants }) =>
	[name, category, ...variants.map((variant) => variant.name)].join(" ");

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
	const { business } = records;
	const [search, setSearch] = useState("");
	const [chosen, setFilter] = useState(ALL);

	const { onSale, archived, filters } = useMemo(() => {
		const onSale = groupByCategory(
			products.filter((product) => !product.archived),
			business,
		);
		const archived = groupByCategory(
			products.filter((product) => product.archived),
			business,
		);
		const filters = [
			{ value: ALL, label: t("menu.filter.all") },
			...onSale.filter(({ name }) => name).map(({ name }) => ({ value: name, label: name })),
			...(archived.length > 0
				? [{ value: ARCHIVED, label: t("menu.filter.archived"), icon: "archive-outline" }]
				: []),
		];
		return { onSale, archived, filters };
	}, [products, business]);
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
