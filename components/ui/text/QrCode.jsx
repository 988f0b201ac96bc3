/** A link as a QR code, `size` points square with its margin. */
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { PALETTES } from "@awning/core/base/palettes.js";
import { RADIUS } from "../../../constants/scales.js";

// Cameras read dark on light best, whatever the theme.
const { text: INK, card: PAPER } = PALETTES.light;
const CODE_SHARE = 0.84;

/** With no `link` yet, it is blank. A screen doesn't smudge, so the code has the fewest, largest dots. */
export default function QrCode({ link, label, size = 208 }) {
	return (
		<View
			accessible
			role="img"
			aria-label={label}
			style={[styles.paper, { width: size, height: size }]}
		>
			{link ? (
				<QRCode value={link} ecl="L" size={size * CODE_SHARE} color={INK} backgroundColor={PAPER} />
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({
	paper: {
		alignSelf: "center",
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.md,
		backgroundColor: PAPER,
	},
});
