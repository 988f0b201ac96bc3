/** Holds the navigators' state and, in a browser, keeps it in step with the address and Back. */
import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useLayerStore } from "../components/ui/index.js";
import { useServices } from "../hooks/data/useServices.js";
import { useTheme } from "../hooks/theme/useTheme.js";
import { toast } from "../src/stores/useToastStore.js";
import { dotted } from "../utils/format.js";
import { addressOf, asksForAnother, linking, START } from "./addresses.js";

const documentTitle = {
	formatter: (options) => dotted([options?.title, "Awning"]),
};

function BrowserHistory({ addressBar, navigation }) {
	const closeTopmost = useLayerStore((state) => state.closeTopmost);

	// As on Android, Back closes an open sheet or dialog before it leaves a screen.
	useEffect(() => {
		if (!closeTopmost) return undefined;
		const shownAddress = () => addressOf(navigation.getRootState());
		return addressBar.takeOverBack({ shownAddress, onBack: closeTopmost });
	}, [addressBar, navigation, closeTopmost]);

	// Whoever signs in next starts at their first tab.
	useEffect(() => () => addressBar.replace(START), [addressBar]);

	return null;
}

export default function Navigation({ readerKey, children }) {
	const { addressBar } = useServices();
	const theme = useTheme();
	const navigation = useNavigationContainerRef();
	const [firstAddress] = useState(() => addressBar?.read());
	// A new language opens on the screen where it was chosen.
	const [lastState, setLastState] = useState();

	function explainDetour() {
		const isFirstScreen = firstAddress && !lastState;
		if (isFirstScreen && asksForAnother(firstAddress, navigation.getCurrentRoute().name))
			toast(t("address.notOpen"), { tone: "info" });
	}

	return (
		<>
			<NavigationContainer
				key={readerKey}
				initialState={lastState}
				onStateChange={setLastState}
				ref={navigation}
				theme={theme.navigation}
				linking={addressBar && linking}
				documentTitle={documentTitle}
				onReady={explainDetour}
			>
				{children}
			</NavigationContainer>
			{addressBar ? <BrowserHistory addressBar={addressBar} navigation={navigation} /> : null}
		</>
	);
}
