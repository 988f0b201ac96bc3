/** An icon on a tinted, rounded square. */
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import Icon from "./Icon.jsx";

export default function IconTile({ icon, tone = "accent", size = 36 }) {
	const { tones } = useTheme();
	const shape = { width: size, height: size, borderRadius: size * 0.28 };
	return (
		<View style={[styles.tile, shape, { backgroundColor: tones[tone].tint }]}>
			<Icon name={icon} tone={tone} size={Math.round(size * 0.54)} />
		</View>
	);
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
