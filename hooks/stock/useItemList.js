/** The Stock tab's filters, and the items that pass them. */
import { useMemo, useState } from "react";
import { ITEM_KINDS } from "@awning/core/stock/stock.js";
import { useSortedItems } from "./useItems.js";
import { useNameSearch } from "../data/useNameSearch.js";

export function useItemList() {
	const all = useSortedItems();
	const { query, setQuery, matches } = useNameSearch(all);
	const [kind, setKind] = useState("ingredient");
	const [showsArchived, setShowsArchived] = useState(false);
	const found = useMemo(() => {
		const ofKind = (wanted, archived) =>
			matches.filter((item) => item.kind === wanted && item.archived === archived);
		const archived = ofKind(kind, true);
		return {
			tabs: Object.entries(ITEM_KINDS).map(([value, { plural }]) => ({
				value,
				label: plural,
				count: ofKind(value, false).length,
			})),
			items: [...ofKind(kind, false), ...(showsArchived ? archived : [])],
			archivedCount: archived.length,
		};
	}, [matches, kind, showsArchived]);
	return { ...found, query, setQuery, kind, setKind, showsArchived, setShowsArchived };
}
