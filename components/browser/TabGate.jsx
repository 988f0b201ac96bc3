/** Shows the app in the one tab that may run it, and says why not in any other. */
import { useStore } from "zustand";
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
					title="Awning is open in another tab"
					message="It runs in one tab at a time, so that no sale is lost. Your cart and unsent sales will come with you."
					action={{ label: "Use it here", onPress: takeOver }}
				/>
			) : (
				<EmptyState
					icon="alert-circle-outline"
					tone="error"
					title="This browser can't keep your sales"
					message="Open Awning at its https:// address in an up-to-date browser, and allow the site to store data."
					action={{ label: "Try again", onPress: restartTab }}
				/>
			)}
		</Screen>
	);
}
