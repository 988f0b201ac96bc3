/** The search box and category chips over a list of products. */
import { t } from "@awning/core/language/messages.js";
import { ChipGroup, SearchField } from "../ui/index.js";

/** `menu` comes from `useMenu`. */
export default function MenuFilters({ menu: { search, setSearch, filters, filter, setFilter } }) {
	return (
		<>
			<SearchField label={t("menu.search")} value={search} onChange={setSearch} />
			{filters.length > 1 ? (
				<ChipGroup
					label={t("common.category")}
					options={filters}
					value={filter}
					onChange={setFilter}
				/>
			) : null}
		</>
	);
}
