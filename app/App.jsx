/** The app and its providers. An entry point hands in the phone's or the browser's `services`. */
import { Fraunces_700Bold } from "@expo-google-fonts/fraunces/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { Fragment, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary, LayerHost, ThemeProvider } from "../components/ui/index.js";
import { ServicesContext } from "../hooks/data/useServices.js";
import { useSyncTriggers } from "../hooks/data/useSyncTriggers.js";
import useSessionStore from "../src/stores/useSessionStore.js";
import RootNavigator from "./RootNavigator.jsx";

preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored session are in. */
function Launch({ services }) {
	const [hasFonts, fontError] = useFonts({ Fraunces_700Bold, ...Ionicons.font });
	// Paper would fetch this at its first use, when a browser may be offline.
	useFonts(MaterialCommunityIcons.font);
	const isLoaded = useSessionStore((state) => state.isLoaded);
	const [failure, setFailure] = useState(null);
	const isReady = isLoaded && (hasFonts || Boolean(fontError));
	useSyncTriggers();

	useEffect(() => {
		const session = useSessionStore.getState();
		if (session.isLoaded) return;
		session.load(services).catch((error) => {
			hide();
			setFailure(error);
		});
	}, [services]);

	useEffect(() => {
		if (isReady) hide();
	}, [isReady]);

	if (failure) throw failure;
	return isReady ? <RootNavigator /> : null;
}

export default function App({ services }) {
	const { Gate = Fragment } = services;
	return (
		<GestureHandlerRootView>
			<SafeAreaProvider>
				<ServicesContext value={services}>
					<ThemeProvider>
						<ErrorBoundary>
							<LayerHost>
								<Gate>
									<Launch services={services} />
								</Gate>
							</LayerHost>
						</ErrorBoundary>
					</ThemeProvider>
				</ServicesContext>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}
