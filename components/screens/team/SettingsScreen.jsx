/** The business's settings for its owner; this phone's own, and the account, for everyone. */
import { useCan } from "../../../hooks/account/useBusiness.js";
import ChimeSwitch from "../../sales/queue/ChimeSwitch.jsx";
import AccountRows from "../../team/settings/AccountRows.jsx";
import AppearanceTiles from "../../team/settings/AppearanceTiles.jsx";
import BusinessRows from "../../team/settings/BusinessRows.jsx";
import DataRows from "../../team/settings/DataRows.jsx";
import PhoneRows from "../../team/settings/PhoneRows.jsx";
import PlanRows from "../../team/settings/PlanRows.jsx";
import SellingRows from "../../team/settings/SellingRows.jsx";
import { Columns, Screen } from "../../ui/index.js";

export default function SettingsScreen() {
	const isOwner = useCan("owner");
	const personal = (
		<>
			<PhoneRows chime={<ChimeSwitch />} />
			<AppearanceTiles />
			<AccountRows />
		</>
	);
	if (!isOwner) return <Screen>{personal}</Screen>;
	return (
		<Screen spread>
			<Columns>
				<>
					<SellingRows />
					<BusinessRows />
					<PlanRows />
					<DataRows />
				</>
				{personal}
			</Columns>
		</Screen>
	);
}
