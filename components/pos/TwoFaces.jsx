/**
 * Its children, or a `back` in the same space. The two take turns at every order, so the one that
 * is out of sight stays laid out.
 */
import { Platform, StyleSheet, View } from "react-native";

function Face({ isShown, style, children }) {
	return (
		<View aria-hidden={!isShown} collapsable={false} style={[style, !isShown && styles.unseen]}>
			{children}
		</View>
	);
}

export default function TwoFaces({ showsBack, back, backStyle, style, children }) {
	return (
		<>
			<Face isShown={!showsBack} style={style}>
				{children}
			</Face>
			<Face isShown={showsBack} style={[StyleSheet.absoluteFill, backStyle]}>
				{back}
			</Face>
		</>
	);
}

const styles = StyleSheet.create({
	unseen: Platform.select({
		web: { visibility: "hidden" },
		default: { opacity: 0, pointerEvents: "none" },
	}),
});
