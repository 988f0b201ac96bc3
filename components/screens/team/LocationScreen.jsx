/** One location: its name, whether it is open, and the products that it offers. */
import { memo } from "react";
import { basePriceAt, isOfferedAt } from "@awning/core/catalogue/products.js";
import { t } from "@awning/core/language/messages.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useLocationActions } from "../../../hooks/team/useLocationActions.js";
import { useRecord } from "../../../hooks/data/useRecords.js";
import { useStallMenu } from "../../../hooks/team/useStallMenu.js";
import { useTitle } from "../../../hooks/navigation/useTitle.js";
import { dotted } from "../../../utils/format.js";
import LocationDetails from "../../team/locations/LocationDetails.jsx";
import NoProducts from "../../team/locations/NoProducts.jsx";
import { List, Screen, SearchField, SectionLabel, Stack, SwitchRow } from "../../ui/index.js";

const OfferRow = memo(function OfferRow({ productId, offer, ...row }) {
	return <SwitchRow {...row} onChange={(offered) => offer([productId], offered)} />;
});

export default function LocationScreen({ route }) {
	const location = useRecord("location", route.params.locationId);
	const business = useBusiness();
	const format = useFormat();
	const { products, matches, query, setQuery } = useStallMenu();
	const { offer, offerAll } = useLocationActions(location);
	const isWritable = location.active && !location.readOnly;
	const isOffered = (product) => isOfferedAt(product, location.id);
	const hasAll = matches.every(isOffered);
	const switchAll = {
		label: hasAll ? t("team.location.allOff") : t("team.location.allOn"),
		onPress: () => offerAll(matches, !hasAll),
	};

	useTitle(location.name);

	const header = (
		<Stack gap="lg">
			<LocationDetails location={location} />
			{products.length > 0 ? (
				<>
					<SectionLabel action={isWritable && matches.length > 0 ? switchAll : undefined}>
						{t("team.location.offered", {
							offered: products.filter(isOffered).length,
							count: products.length,
						})}
					</SectionLabel>
					<SearchField
						label={t("team.location.searchProducts")}
						value={query}
						onChange={setQuery}
					/>
				</>
			) : null}
		</Stack>
	);
	const renderProduct = ({ item }) => (
		<OfferRow
			productId={item.id}
			label={item.name}
			hint={dotted([format.money(basePriceAt(item, location.id, business)), item.category])}
			value={isOffered(item)}
			disabled={!isWritable}
			offer={offer}
		/>
	);
	return (
		<Screen scroll={false}>
			<List
				grouped
				data={matches}
				renderItem={renderProduct}
				initialNumToRender={8}
				header={header}
				empty={<NoProducts isSearching={products.length > 0} />}
			/>
		</Screen>
	);
}
