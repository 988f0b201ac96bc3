/** Anything that can be tapped. It dims at once and runs no animation, so a grid of them is cheap. */
import { Platform, Pressable, StyleSheet } from "react-native";

// A phone dims as the finger lands, and stays dim a moment after a quick tap. A browser has to be asked.
const TIMING = Platform.select({ web: { delayPressIn: 0, delayPressOut: 100 } });

export default function Touchable({ label, disabled, style, pressedStyle, ...rest }) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			// Android crashes on a state that is merely truthy, such as the reason for it.
			disabled={Boolean(disabled)}
			style={({ pressed }) => [
				disabled && styles.disabled,
				style,
				pressed && (pressedStyle ?? styles.pressed),
			]}
			{...TIMING}
			{...rest}
		/>
	);
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
