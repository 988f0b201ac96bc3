/** The menu by name, narrowed by a search, for choosing what a stall offers and charges. */
import { useMemo, useState } from "react";
import { byName } from "../utils/format.js";
import { useAll } from "./useRecords.js";

export function useStallMenu() {
	const all = useAll("product");
	const [query, setQuery] = useState("");
	const products = useMemo(() => all.filter(({ archived }) => !archived).sort(byName), [all]);
	const matches = useMemo(() => {
		const sought = query.trim().toLowerCase();
		return products.filter(({ name, category }) =>
			`${name} ${category}`.toLowerCase().includes(sought),
		);
	}, [products, query]);
	return { products, matches, query, setQuery };
}
