/** Offers a new version that would otherwise wait for the app's next start. */
import { useStore } from "zustand";
import { restartTab } from "../../services/browser/tab.js";
import { versionState } from "../../services/browser/versions.js";
import { Notice } from "../ui/index.js";

export default function UpdateNotice() {
	const isReady = useStore(versionState, (state) => state.isNewOneReady);
	if (!isReady) return null;
	return (
		<Notice
			icon="refresh-outline"
			title="A new version is ready"
			message="It starts when you next open Awning. Your cart and unsent sales are kept."
			action={{ label: "Restart now", onPress: restartTab }}
		/>
	);
}
