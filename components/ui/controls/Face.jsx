/** A Paper control that is only looked at: the `Touchable` round it has the tap, role and state. */
import { StyleSheet, View } from "react-native";

export default function Face({ children }) {
	return (
		<View aria-hidden inert style={styles.face}>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({ face: { maxWidth: "100%", pointerEvents: "none" } });
