/** Says that figures which reach back `from` a day lack older changes that are still on this phone. */
import { t } from "@awning/core/language/messages.js";
import { totalsAwaitServer } from "@awning/core/records/awaitsServer.js";
import { useSynced } from "../../hooks/data/useRecords.js";
import { Notice } from "../ui/index.js";

export default function UnsyncedPastNotice({ from }) {
	if (!useSynced((state) => totalsAwaitServer(state, from))) return null;
	return <Notice tone="warning" icon="cloud-offline-outline" message={t("history.unsyncedPast")} />;
}
