/** The page that customers open on their own phones, for each location. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import CustomerPageSettings from "../../team/locations/CustomerPageSettings.jsx";
import { ChipGroup, Screen } from "../../ui/index.js";

export default function CustomerPageScreen() {
	const { locations, location: inUse } = useLocation();
	const [chosenId, choose] = useState(null);
	const location = locations.find(({ id }) => id === chosenId) ?? inUse;
	return (
		<Screen>
			{locations.length > 1 ? (
				<ChipGroup
					label={t("common.location")}
					options={locations.map(({ id, name }) => ({ value: id, label: name }))}
					value={location.id}
					onChange={choose}
				/>
			) : null}
			<CustomerPageSettings key={location.id} location={location} />
		</Screen>
	);
}
