/** What each phone chooses for itself, and how its sync stands. */
import { t } from "@awning/core/language/messages.js";
import { useCan } from "../../../hooks/account/useBusiness.js";
import { useServices } from "../../../hooks/data/useServices.js";
import { useSyncStatus } from "../../../hooks/data/useSyncStatus.js";
import usePrinterStore from "../../../src/stores/usePrinterStore.js";
import { RowSection } from "../../ui/index.js";
import LanguageRow from "./LanguageRow.jsx";
import LinkRow from "./LinkRow.jsx";

/** `chime` is the queue's switch, for those who sell. */
export default function PhoneRows({ chime }) {
	const sells = useCan("sales");
	const { printers } = useServices();
	const status = useSyncStatus();
	const printerName = usePrinterStore(({ printer }) => printer?.name ?? t("settings.printerHint"));
	return (
		<RowSection title={t("settings.thisPhone")}>
			{sells && printers ? (
				<LinkRow
					to="Printer"
					icon="print-outline"
					title={t("screens.printer")}
					subtitle={printerName}
				/>
			) : null}
			{sells ? chime : null}
			<LanguageRow />
			<LinkRow to="Sync" icon="sync-outline" title={t("screens.sync")} subtitle={status.label} />
		</RowSection>
	);
}
