/** Marks products sold out at this location, or back on sale. */
import { isSoldOutAt } from "@awning/core/catalogue/soldOut.js";
import { showFailure } from "../../../hooks/forms/useAction.js";
import { useProductFilters } from "../../../hooks/sales/useProductFilters.js";
import { send } from "../../../src/stores/useSyncStore.js";
import { List, NoMatch, SearchField, Sheet, SwitchRow } from "../../ui/index.js";

export default function SoldOutSheet({ locationId, onClose }) {
	const { products, query, setQuery } = useProductFilters(locationId);
	const mark = (productId, soldOut) =>
		send("product.soldOut", { productId, locationId, soldOut }).catch(showFailure);
	return (
		<Sheet
			title="Sold out"
			subtitle="Switch on what has run out here."
			scroll={false}
			padded={false}
			onClose={onClose}
		>
			<List
				grouped
				data={products}
				keyExtractor={(product) => product.id}
				header={<SearchField value={query} onChange={setQuery} />}
				renderItem={({ item }) => (
					<SwitchRow
						label={item.name}
						value={isSoldOutAt(item, { locationId })}
						onChange={(soldOut) => mark(item.id, soldOut)}
					/>
				)}
				empty={
					<NoMatch title="No product matches" message="Check the spelling, or clear the search." />
				}
			/>
		</Sheet>
	);
}
