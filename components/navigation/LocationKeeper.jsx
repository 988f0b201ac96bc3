/** Keeps the phone at its location until someone moves it, and asks if that is taken away. */
import { useEffect } from "react";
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
			title="Where are you working?"
			subtitle="This phone's last location is no longer open to you."
			onClose={() => choose(locationId)}
		/>
	);
}
