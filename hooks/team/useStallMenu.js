/** The menu by name, narrowed by a search, for choosing what a stall offers and charges. */
import { useMemo } from "react";
import { inNameOrder } from "../../utils/format.js";
import { useNameSearch } from "../data/useNameSearch.js";
import { useAll } from "../data/useRecords.js";

export function useStallMenu() {
	const all = useAll("product");
	const products = useMemo(() => inNameOrder(all).filter(({ archived }) => !archived), [all]);
	return { products, ...useNameSearch(products) };
}
