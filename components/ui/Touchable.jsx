/** Anything that can be tapped. It dims at once and runs no animation, so a grid of them is cheap. */
import { Pressable, StyleSheet } from "react-native";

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
			{...rest}
		/>
	);
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
