/** Keeps the phone at its location until someone moves it, and asks if that is taken away. */
import { useEffect } from "react";
import { t } from "@awning/core/language/messages.js";
import { useLocation } from "../../hooks/account/useLocation.js";
import useLocationStore from "../../src/stores/useLocationStore.js";
import LocationSwitcher from "./LocationSwitcher.jsx";

export default function LocationKeeper() {
	const locationId = useLocation().location?.id;
	const { chosenId, choose } = useLocationStore();
	useEffect(() => {
		if (locationId && !chosenId) choose(locationId);
	}, [locationId, chosenId, choose]);

	if (!locationId || !chosenId || chosenId === locationId) return null;
	return (
		<LocationSwitcher
			title={t("team.workplace.question")}
			subtitle={t("team.workplace.lost")}
			onClose={() => choose(locationId)}
		/>
	);
}
