/** Shares a period's figures on one page, for an accountant. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { totalsAwaitServer } from "@awning/core/records/awaitsServer.js";
import { useIsOffline } from "../../../hooks/account/useBusiness.js";
import { useRecord, useSynced } from "../../../hooks/data/useRecords.js";
import { periodSummary } from "../../../src/documents/periodSummary.js";
import { now } from "../../../src/stores/useSyncStore.js";
import DocumentSheet from "../../documents/DocumentSheet.jsx";
import { Button } from "../../ui/index.js";

export default function ShareSummary({ scope: { from, to, locationId }, totals, grow }) {
	const [isOpen, setOpen] = useState(false);
	const location = useRecord("location", locationId);
	const isOffline = useIsOffline();
	const lacksChanges = useSynced((state) => totalsAwaitServer(state, from));
	const caveat = [
		isOffline && t("documents.offlineCaveat"),
		lacksChanges && t("reports.summary.unsynced"),
	]
		.filter(Boolean)
		.join(" ");
	return (
		<>
			<Button
				grow={grow}
				variant="secondary"
				icon="share-outline"
				label={t("reports.summary.share")}
				onPress={() => setOpen(true)}
			/>
			{isOpen ? (
				<DocumentSheet
					title={t("reports.summary.title")}
					documentOf={(context) =>
						periodSummary(totals, { ...context, location, from, to, at: now(), caveat })
					}
					onClose={() => setOpen(false)}
				/>
			) : null}
		</>
	);
}
