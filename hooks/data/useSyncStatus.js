/** How sync is doing, in one word with its colour and icon. */
import { t } from "@awning/core/language/messages.js";
import usePhotoStore from "../../src/stores/usePhotoStore.js";
import { useIsOffline } from "../account/useBusiness.js";
import { useSynced } from "./useRecords.js";
import { useRestoreReport } from "./useRestoreReport.js";

export function useSyncStatus() {
	const unsent = useSynced(({ pending, repeating }) => pending.length + repeating);
	const turnedDown = useSynced(({ setbacks }) => setbacks.length);
	const errorCode = useSynced(({ error }) => error?.code);
	const hasToday = useSynced((state) => state.hasToday);
	const pending = unsent + usePhotoStore(({ waiting }) => waiting.length);
	const setbacks = turnedDown + usePhotoStore(({ refused }) => refused.length);
	const restore = useRestoreReport();
	const isOffline = useIsOffline();
	if (errorCode === "serverBehind")
		return { label: t("sync.status.serverBehind"), tone: "error", icon: "cloud-download-outline" };
	if (pending > 0) {
		return {
			label: t("sync.status.pending", { count: pending }),
			tone: "warning",
			icon: isOffline ? "cloud-offline-outline" : "cloud-upload-outline",
		};
	}
	if (errorCode === "storage")
		return { label: t("sync.status.storageFull"), tone: "error", icon: "alert-circle-outline" };
	if (restore.isUnseen)
		return { label: t("sync.status.restored"), tone: "warning", icon: "refresh-outline" };
	if (setbacks > 0)
		return {
			label: t("sync.status.toCheck", { count: setbacks }),
			tone: "error",
			icon: "alert-circle-outline",
		};
	if (isOffline)
		return { label: t("sync.status.offline"), tone: "neutral", icon: "cloud-offline-outline" };
	if (!hasToday)
		return { label: t("sync.status.loading"), tone: "info", icon: "cloud-download-outline" };
	return { label: t("sync.status.synced"), tone: "success", icon: "cloud-done-outline" };
}
