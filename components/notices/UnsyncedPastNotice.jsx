/** Says that figures which reach back `from` a day lack older changes that are still on this phone. */
import { totalsAwaitServer } from "@awning/core/records/awaitsServer.js";
import { useSynced } from "../../hooks/data/useRecords.js";
import { Notice } from "../ui/index.js";

export default function UnsyncedPastNotice({ from }) {
	if (!useSynced((state) => totalsAwaitServer(state, from))) return null;
	return (
		<Notice
			tone="warning"
			icon="cloud-offline-outline"
			message="Changes on this phone to days over a month ago will count here once they have synced."
		/>
	);
}
