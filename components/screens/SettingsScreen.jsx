/** The business's settings for its owner; this phone's look and the account for everyone. */
import { useCan } from "../../hooks/useBusiness.js";
import AccountRows from "../settings/AccountRows.jsx";
import AppearanceTiles from "../settings/AppearanceTiles.jsx";
import BusinessRows from "../settings/BusinessRows.jsx";
import SettingsLinks from "../settings/SettingsLinks.jsx";
import { Columns, Screen } from "../ui/index.js";

export default function SettingsScreen() {
	const isOwner = useCan("owner");
	return (
		<Screen spread>
			<Columns>
				<>
					{isOwner ? <BusinessRows /> : null}
					<AppearanceTiles />
				</>
				<>
					<SettingsLinks />
					<AccountRows />
				</>
			</Columns>
		</Screen>
	);
}
