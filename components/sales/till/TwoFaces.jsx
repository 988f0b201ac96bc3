/**
 * Its children while a cart is rung up, and a `back` in the same space between carts. The two take
 * turns at every order, so the one that is out of sight stays laid out.
 */
import { Platform, StyleSheet, View } from "react-native";
import { useHasCart } from "../../../hooks/sales/useTill.js";

function Face({ isShown, style, children }) {
	return (
		<View aria-hidden={!isShown} collapsable={false} style={[style, !isShown && styles.unseen]}>
			{children}
		</View>
	);
}

export default function TwoFaces({ counter, back, backStyle, style, children }) {
	const hasCart = useHasCart(counter);
	return (
		<>
			<Face isShown={hasCart} style={style}>
				{children}
			</Face>
			<Face isShown={!hasCart} style={[StyleSheet.absoluteFill, backStyle]}>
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
