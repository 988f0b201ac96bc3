/** Offers a new version that would otherwise wait for the app's next start. */
import { useStore } from "zustand";
import { t } from "@awning/core/language/messages.js";
import { restartTab } from "../../services/browser/tab.js";
import { versionState } from "../../services/browser/versions.js";
import { Notice } from "../ui/index.js";

export default function UpdateNotice() {
	const isReady = useStore(versionState, (state) => state.isNewOneReady);
	if (!isReady) return null;
	return (
		<Notice
			icon="refresh-outline"
			title={t("browser.newVersion.title")}
			message={t("browser.newVersion.message")}
			action={{ label: t("browser.newVersion.restart"), onPress: restartTab }}
		/>
	);
}
