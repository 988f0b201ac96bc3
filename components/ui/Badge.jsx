/** A count in a small solid disc. It shows nothing for zero. */
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/useStyles.js";
import Text from "./Text.jsx";

const LARGEST = 999;

export default function Badge({ count, style }) {
	const styles = useStyles(createStyles);
	if (!count) return null;

	return (
		<View style={[styles.badge, style]}>
			<Text variant="label" bold tone="onAccent">
				{count > LARGEST ? `${LARGEST}+` : count}
			</Text>
		</View>
	);
}

const createStyles = ({ colors, radius, textScale }) =>
	StyleSheet.create({
		badge: {
			minWidth: 24 * textScale,
			minHeight: 24 * textScale,
			alignItems: "center",
			justifyContent: "center",
			paddingHorizontal: 6,
			borderRadius: radius.pill,
			backgroundColor: colors.accentFill,
		},
	});
