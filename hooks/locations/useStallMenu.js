/** The menu by name, narrowed by a search, for choosing what a stall offers and charges. */
import { useMemo } from "react";
import { byName } from "../../utils/format.js";
import { useNameSearch } from "../useNameSearch.js";
import { useAll } from "../useRecords.js";

export function useStallMenu() {
	const all = useAll("product");
	const products = useMemo(() => all.filter(({ archived }) => !archived).sort(byName), [all]);
	return { products, ...useNameSearch(products) };
}
