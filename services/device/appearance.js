/** The colour scheme of what the phone draws itself: dialogs, pickers and the status bar. */
import { Appearance } from "react-native";

const appearance = {
	/** `mode` is "light", "dark" or "system". */
	setMode: (mode) => Appearance.setColorScheme(mode === "system" ? "unspecified" : mode),
};

export default appearance;
