/** How sync is doing, in one word with its colour and icon. */
import { useShallow } from "zustand/react/shallow";
import usePhotoStore from "../../src/stores/usePhotoStore.js";
import { useIsOffline } from "../account/useBusiness.js";
import { useSynced } from "./useRecords.js";

export function useSyncStatus() {
	const [unsent, turnedDown, isFull] = useSynced(
		useShallow(({ pending, setbacks, error }) => [
			pending.length,
			setbacks.length,
			error?.code === "storage",
		]),
	);
	const pending = unsent + usePhotoStore(({ waiting }) => waiting.length);
	const setbacks = turnedDown + usePhotoStore(({ refused }) => refused.length);
	const isOffline = useIsOffline();
	if (pending > 0) {
		return {
			label: `${pending} pending`,
			tone: "warning",
			icon: isOffline ? "cloud-offline-outline" : "cloud-upload-outline",
		};
	}
	if (isFull) return { label: "Storage full", tone: "error", icon: "alert-circle-outline" };
	if (setbacks > 0)
		return { label: `${setbacks} to check`, tone: "error", icon: "alert-circle-outline" };
	if (isOffline) return { label: "Offline", tone: "neutral", icon: "cloud-offline-outline" };
	return { label: "Synced", tone: "success", icon: "cloud-done-outline" };
}
