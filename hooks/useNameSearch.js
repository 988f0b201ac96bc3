/** Searches records by name: every typed word, in any order, whatever its case or accents. */
import { useMemo, useState } from "react";
import { fold } from "@awning/core/csv/text.js";

export function useNameSearch(records) {
	const [query, setQuery] = useState("");
	const isSearching = query.trim() !== "";
	const names = useMemo(
		() => isSearching && records.map(({ name }) => fold(name)),
		[records, isSearching],
	);
	const matches = useMemo(() => {
		if (!names) return records;
		const words = fold(query).split(/\s+/);
		return records.filter((_record, index) => words.every((word) => names[index].includes(word)));
	}, [records, names, query]);
	return { query, setQuery, matches };
}
