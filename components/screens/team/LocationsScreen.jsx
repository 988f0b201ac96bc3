/** The business's locations, open and deactivated. */
import { useState } from "react";
import { isOfferedAt } from "@awning/core/catalogue/products.js";
import { t } from "@awning/core/language/messages.js";
import { useIsOffline } from "../../../hooks/account/useBusiness.js";
import { useAll } from "../../../hooks/data/useRecords.js";
import { useSeats } from "../../../hooks/account/useSeats.js";
import { byName } from "../../../utils/format.js";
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
			subtitle={
				active
					? t("team.locations.offers", { count: offered.length })
					: t("team.locations.historyKept")
			}
			onPress={onPress}
		>
			{active && readOnly ? (
				<Pill tone="warning" icon="lock-closed-outline" label={t("team.readOnly")} />
			) : null}
		</ListRow>
	);
}

export default function LocationsScreen({ navigation }) {
	const isOffline = useIsOffline();
	const { holders, ifRoom } = useSeats("locations");
	const [isAdding, setAdding] = useState(false);
	const deactivated = useAll("location").filter(({ active }) => !active);
	const groups = [
		[t("team.locations.open"), holders],
		[t("team.locations.deactivated"), deactivated.sort(byName)],
	].filter(([, group]) => group.length > 0);
	const add = () => ifRoom(() => setAdding(true));
	return (
		<Screen
			footer={
				<Button icon="add" label={t("team.locations.add")} disabled={isOffline} onPress={add} />
			}
		>
			<ConnectionNotice message={t("team.locations.needsConnection")} />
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
				title={t("team.locations.several")}
				message={t("team.locations.pitch")}
			/>
			{isAdding ? <LocationSheet onClose={() => setAdding(false)} /> : null}
		</Screen>
	);
}
