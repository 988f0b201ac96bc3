/** The business's settings for its owner; this phone's look and sound, and the account, for everyone. */
import { useCan } from "../../../hooks/account/useBusiness.js";
import ChimeSwitch from "../../sales/queue/ChimeSwitch.jsx";
import AccountRows from "../../team/settings/AccountRows.jsx";
import AppearanceTiles from "../../team/settings/AppearanceTiles.jsx";
import BusinessRows from "../../team/settings/BusinessRows.jsx";
import SettingsLinks from "../../team/settings/SettingsLinks.jsx";
import { Columns, Screen } from "../../ui/index.js";

export default function SettingsScreen() {
	const isOwner = useCan("owner");
	const sells = useCan("sales");
	return (
		<Screen spread>
			<Columns>
				<>
					{isOwner ? <BusinessRows /> : null}
					<AppearanceTiles />
					{sells ? <ChimeSwitch /> : null}
				</>
				<>
					<SettingsLinks />
					<AccountRows />
				</>
			</Columns>
		</Screen>
	);
}
