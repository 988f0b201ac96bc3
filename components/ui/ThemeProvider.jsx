/** Gives the app its theme, Paper's with it, and has the phone's own parts match. */
import Ionicons from "@expo/vector-icons/Ionicons";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import { useServices } from "../../hooks/data/useServices.js";
import { ThemeContext } from "../../hooks/theme/useTheme.js";
import useAppearanceStore from "../../src/stores/useAppearanceStore.js";
import { buildTheme } from "../../src/styles/buildTheme.js";

const PAPER_SETTINGS = {
	icon: ({ name, color, size }) => <Ionicons aria-hidden name={name} color={color} size={size} />,
};

export default function ThemeProvider({ children }) {
	const { appearance, keyboard } = useServices();
	const mode = useAppearanceStore((state) => state.mode);
	const textSize = useAppearanceStore((state) => state.textSize);
	const systemScheme = useColorScheme() === "light" ? "light" : "dark";
	const reducedMotion = useReducedMotion();
	const scheme = mode === "system" ? systemScheme : mode;
	const theme = useMemo(
		() => buildTheme({ scheme, textSize, reducedMotion }),
		[scheme, textSize, reducedMotion],
	);

	useEffect(() => {
		appearance.setMode(mode);
	}, [appearance, mode]);

	useEffect(() => keyboard?.start(theme.colors.text), [keyboard, theme]);

	return (
		<ThemeContext value={theme}>
			<PaperProvider theme={theme.paper} settings={PAPER_SETTINGS}>
				<StatusBar style={theme.dark ? "light" : "dark"} />
				{children}
			</PaperProvider>
		</ThemeContext>
	);
}
