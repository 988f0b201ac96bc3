/** A count in a small solid disc. It shows nothing for zero. */
import { StyleSheet } from "react-native";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import Text from "./Text.jsx";

const LARGEST = 999;

export default function Badge({ count, style }) {
	const styles = useStyles(createStyles);
	if (!count) return null;

	return (
		<Text variant="label" bold tone="onAccent" align="center" style={[styles.badge, style]}>
			{count > LARGEST ? `${LARGEST}+` : count}
		</Text>
	);
}

const createStyles = ({ colors, radius, textScale, type }) =>
	StyleSheet.create({
		badge: {
			flexShrink: 0,
			minWidth: 24 * textScale,
			paddingHorizontal: 6,
			paddingVertical: (24 * textScale - type.label.lineHeight) / 2,
			borderRadius: radius.pill,
			backgroundColor: colors.accentFill,
		},
	});
