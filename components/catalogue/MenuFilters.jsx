/** The search box and category chips over a list of products. */
import { ChipGroup, SearchField } from "../ui/index.js";

/** `menu` comes from `useMenu`. */
export default function MenuFilters({ menu: { search, setSearch, filters, filter, setFilter } }) {
	return (
		<>
			<SearchField label="Search the menu" value={search} onChange={setSearch} />
			{filters.length > 1 ? (
				<ChipGroup label="Category" options={filters} value={filter} onChange={setFilter} />
			) : null}
		</>
	);
}
