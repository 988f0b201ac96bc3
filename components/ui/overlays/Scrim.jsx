/** The dimmed ground behind a sheet or a dialog. A tap on it asks to close. */
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../../hooks/theme/useTheme.js";

export default function Scrim({ onPress }) {
	const { colors } = useTheme();
	// A bare responder, so that neither a keyboard nor a screen reader stops on it.
	return (
		<View
			aria-hidden
			onStartShouldSetResponder={() => true}
			onResponderRelease={onPress}
			style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
		/>
	);
}
