/** Shows the app in the one tab that may run it, and says why not in any other. */
import { useStore } from "zustand";
import { t } from "@awning/core/language/messages.js";
import { restartTab, tabState, takeOver } from "../../services/browser/tab.js";
import { EmptyState, Screen } from "../ui/index.js";

export default function TabGate({ children }) {
	const status = useStore(tabState, (state) => state.status);
	if (status === "open") return children;
	if (status === "opening") return null;
	return (
		<Screen headerless>
			{status === "elsewhere" ? (
				<EmptyState
					icon="browsers-outline"
					title={t("browser.otherTab.title")}
					message={t("browser.otherTab.message")}
					action={{ label: t("browser.otherTab.takeOver"), onPress: takeOver }}
				/>
			) : (
				<EmptyState
					icon="alert-circle-outline"
					tone="error"
					title={t("browser.unable.title")}
					message={t("browser.unable.message")}
					action={{ label: t("common.tryAgain"), onPress: restartTab }}
				/>
			)}
		</Screen>
	);
}
