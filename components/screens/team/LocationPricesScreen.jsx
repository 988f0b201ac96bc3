/** What each product costs a customer at a location. A row opens the product, where prices are set. */
import { useState } from "react";
import { basePriceAt, isOfferedAt } from "@awning/core/catalogue/products.js";
import { t } from "@awning/core/language/messages.js";
import { useBusiness, useFeature } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { useStallMenu } from "../../../hooks/team/useStallMenu.js";
import { recordOptions } from "../../../utils/options.js";
import NoProducts from "../../team/locations/NoProducts.jsx";
import LockedFeature from "../../notices/LockedFeature.jsx";
import { ChipGroup, List, ListRow, Screen, SearchField, Stack, Text } from "../../ui/index.js";

export default function LocationPricesScreen({ navigation, route }) {
	const business = useBusiness();
	const format = useFormat();
	const feature = useFeature("locationPrices");
	const { location, locations } = useLocation();
	const [locationId, setLocationId] = useState(route.params?.locationId ?? location.id);
	const { products, matches, query, setQuery } = useStallMenu();

	if (!feature.allowed) {
		return (
			<Screen>
				<LockedFeature
					feature="locationPrices"
					title={t("common.pricesPerLocation")}
					message={t("team.prices.pitch")}
				/>
			</Screen>
		);
	}

	function renderProduct({ item }) {
		const price = basePriceAt(item, locationId, business);
		return (
			<ListRow
				title={item.name}
				subtitle={isOfferedAt(item, locationId) ? item.category : t("team.prices.notOffered")}
				trailing={format.money(price)}
				onPress={() => navigation.navigate("Product", { productId: item.id })}
			>
				{price === item.basePrice ? null : (
					<Text variant="label" tone="accent">
						{t("team.prices.usually", { price: format.money(item.basePrice) })}
					</Text>
				)}
			</ListRow>
		);
	}
	const header = (
		<Stack gap="md">
			<ChipGroup
				label={t("common.location")}
				options={recordOptions(locations)}
				value={locationId}
				onChange={setLocationId}
			/>
			<SearchField label={t("team.location.searchProducts")} value={query} onChange={setQuery} />
		</Stack>
	);
	return (
		<Screen scroll={false}>
			<List
				grouped
				data={matches}
				renderItem={renderProduct}
				header={products.length > 0 && header}
				empty={<NoProducts isSearching={products.length > 0} />}
			/>
		</Screen>
	);
}
