/** A count in a small solid disc. It shows nothing for zero. */
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/useStyles.js";
import { useTheme } from "../../hooks/useTheme.js";
import Text from "./Text.jsx";

const LARGEST = 999;

export default function Badge({ count, tone = "accent", style }) {
	const { colors, tones } = useTheme();
	const styles = useStyles(createStyles);
	if (!count) return null;
	const amber = tone === "accent";

	return (
		<View
			style={[
				styles.badge,
				{ backgroundColor: amber ? colors.accentFill : tones[tone].color },
				style,
			]}
		>
			<Text variant="label" bold tone={amber ? "onAccent" : "card"}>
				{count > LARGEST ? `${LARGEST}+` : count}
			</Text>
		</View>
	);
}

const createStyles = ({ radius, textScale }) =>
	StyleSheet.create({
		badge: {
			minWidth: 24 * textScale,
			minHeight: 24 * textScale,
			alignItems: "center",
			justifyContent: "center",
			paddingHorizontal: 6,
			borderRadius: radius.pill,
		},
	});
