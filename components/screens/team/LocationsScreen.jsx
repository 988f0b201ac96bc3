/** The business's locations, open and deactivated. */
import { useState } from "react";
import { isOfferedAt } from "@awning/core/catalogue/products.js";
import { useIsOffline } from "../../../hooks/account/useBusiness.js";
import { useAll } from "../../../hooks/data/useRecords.js";
import { useSeats } from "../../../hooks/account/useSeats.js";
import { byName, plural } from "../../../utils/format.js";
import LocationSheet from "../../team/locations/LocationSheet.jsx";
import ConnectionNotice from "../../notices/ConnectionNotice.jsx";
import LockedFeature from "../../notices/LockedFeature.jsx";
import SeatSummary from "../../team/plan/SeatSummary.jsx";
import { Button, ListRow, Pill, RowSection, Screen } from "../../ui/index.js";

function LocationRow({ location: { id, name, active, readOnly }, onPress }) {
	const offered = useAll("product").filter((product) => isOfferedAt(product, id));
	return (
		<ListRow
			icon="storefront-outline"
			tone={active ? "accent" : "neutral"}
			title={name}
			subtitle={active ? `Offers ${plural(offered.length, "product")}` : "Its history is kept"}
			onPress={onPress}
		>
			{active && readOnly ? (
				<Pill tone="warning" icon="lock-closed-outline" label="Read-only" />
			) : null}
		</ListRow>
	);
}

export default function LocationsScreen({ navigation }) {
	const isOffline = useIsOffline();
	const { holders, ifRoom } = useSeats("locations");
	const [isAdding, setAdding] = useState(false);
	const deactivated = useAll("location").filter(({ active }) => !active);
	const groups = Object.entries({ Open: holders, Deactivated: deactivated.sort(byName) }).filter(
		([, group]) => group.length > 0,
	);
	const add = () => ifRoom(() => setAdding(true));
	return (
		<Screen footer={<Button icon="add" label="Add location" disabled={isOffline} onPress={add} />}>
			<ConnectionNotice to="add or change locations" />
			<SeatSummary seat="locations" />
			{groups.map(([heading, group]) => (
				<RowSection key={heading} title={heading}>
					{group.map((location) => (
						<LocationRow
							key={location.id}
							location={location}
							onPress={() => navigation.navigate("Location", { locationId: location.id })}
						/>
					))}
				</RowSection>
			))}
			<LockedFeature
				feature="locations"
				title="More than one location"
				message="Each has its own stock, products and prices, and you see them side by side."
			/>
			{isAdding ? <LocationSheet onClose={() => setAdding(false)} /> : null}
		</Screen>
	);
}
