/** A location's status, and the rows that rename it, set how it sells, and deactivate or reopen it. */
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useIsOffline } from "../../../hooks/account/useBusiness.js";
import { useClosedReason, useLocation } from "../../../hooks/account/useLocation.js";
import { useLocationActions } from "../../../hooks/team/useLocationActions.js";
import ConnectionNotice from "../../notices/ConnectionNotice.jsx";
import { ListRow, Notice, RowGroup, SwitchRow } from "../../ui/index.js";
import LocationSheet from "./LocationSheet.jsx";

export default function LocationDetails({ location }) {
	const navigation = useNavigation();
	const isOffline = useIsOffline();
	const { locations } = useLocation();
	const closedReason = useClosedReason(location.id);
	const { setActive, busy, skipQueue } = useLocationActions(location);
	const [isRenaming, setRenaming] = useState(false);
	const seePlans = { label: t("common.seePlans"), onPress: () => navigation.navigate("Plan") };
	const switching = {
		chevron: false,
		disabled: isOffline || busy,
		onPress: () => setActive(!location.active),
	};
	return (
		<>
			<ConnectionNotice message={t("team.location.needsConnection")} />
			{closedReason ? (
				<Notice
					tone="warning"
					icon="lock-closed-outline"
					message={closedReason}
					action={location.active ? seePlans : undefined}
				/>
			) : null}
			<RowGroup>
				<ListRow
					icon="create-outline"
					title={t("team.location.rename")}
					disabled={isOffline}
					onPress={() => setRenaming(true)}
				/>
				{location.active ? (
					<ListRow
						icon="pricetags-outline"
						title={t("team.location.prices")}
						onPress={() => navigation.navigate("LocationPrices", { locationId: location.id })}
					/>
				) : (
					<ListRow
						icon="play-outline"
						tone="success"
						title={t("team.location.reopen")}
						{...switching}
					/>
				)}
				{closedReason ? null : (
					<SwitchRow
						icon="flash-outline"
						label={t("team.location.skipQueue")}
						hint={t("team.location.skipQueueHint")}
						value={location.skipsQueue}
						onChange={skipQueue}
					/>
				)}
				{location.active && locations.length > 1 ? (
					<ListRow
						danger
						icon="pause-outline"
						title={t("team.location.deactivate")}
						{...switching}
					/>
				) : null}
			</RowGroup>
			{isRenaming ? <LocationSheet location={location} onClose={() => setRenaming(false)} /> : null}
		</>
	);
}
