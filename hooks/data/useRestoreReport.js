/** The owner's `report` of a recent restore, if any, and whether it has news that `isUnseen` here. */
import { openReport } from "@awning/core/sync/restoreReport.js";
import useRestoreStore from "../../src/stores/useRestoreStore.js";
import { now } from "../../src/stores/useSyncStore.js";
import { useSynced } from "./useRecords.js";

export function useRestoreReport() {
	const report = useSynced(({ records }) => openReport(records, now()));
	const seenAt = useRestoreStore((state) => state.seenAt);
	return { report, isUnseen: report?.updatedAt > seenAt };
}
