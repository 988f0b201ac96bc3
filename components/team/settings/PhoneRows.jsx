/** What each phone chooses for itself, and how its sync stands. */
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
	const printerName = usePrinterStore(
		({ printer }) => printer?.name ?? "Receipts and kitchen tickets",
	);
	return (
		<RowSection title="This phone">
			{sells && printers ? (
				<LinkRow to="Printer" icon="print-outline" title="Printer" subtitle={printerName} />
			) : null}
			{sells ? chime : null}
			<LanguageRow />
			<LinkRow to="Sync" icon="sync-outline" title="Sync" subtitle={status.label} />
		</RowSection>
	);
}
