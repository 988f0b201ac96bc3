/** A status as colour, icon and word. */
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "../../../constants/scales.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import Icon from "./Icon.jsx";
import Text from "./Text.jsx";

function Pill({ label, tone = "neutral", icon }) {
	const { tones } = useTheme();
	return (
		<View style={styles.hug}>
			<View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
				{icon ? <Icon name={icon} size={14} tone={tone} /> : null}
				<Text variant="label" tone={tone} lines={2}>
					{label}
				</Text>
			</View>
		</View>
	);
}

export default memo(Pill);

const styles = StyleSheet.create({
	// Keeps the pill as wide as its word in a column, and centred in a row.
	hug: { flexDirection: "row", maxWidth: "100%" },
	pill: {
		flexDirection: "row",
		flexShrink: 1,
		alignItems: "center",
		gap: SPACE.xs,
		paddingHorizontal: 10,
		paddingVertical: 3,
		borderRadius: RADIUS.xl,
	},
});
