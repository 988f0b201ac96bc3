/** A search box's text, and the records whose names match it. */
import { useMemo, useState } from "react";
import { createSearch } from "../../utils/search.js";

export function useNameSearch(records) {
	const [query, setQuery] = useState("");
	const search = useMemo(() => createSearch(records, ({ name }) => name), [records]);
	const matches = useMemo(() => search.find(query), [search, query]);
	return { query, setQuery, matches };
}
