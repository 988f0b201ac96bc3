/** A count in a small solid disc. It shows nothing for zero. */
import { StyleSheet } from "react-native";
import { Badge as PaperBadge } from "react-native-paper";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";

const LARGEST = 999;

export default function Badge({ count, style }) {
	const { textScale } = useTheme();
	const styles = useStyles(createStyles);
	if (!count) return null;

	return (
		<PaperBadge size={24 * textScale} style={[styles.badge, style]}>
			{count > LARGEST ? `${LARGEST}+` : count}
		</PaperBadge>
	);
}

const createStyles = ({ colors, type }) =>
	StyleSheet.create({
		badge: {
			alignSelf: "auto",
			flexShrink: 0,
			paddingHorizontal: 6,
			backgroundColor: colors.accentFill,
			color: colors.onAccent,
			fontSize: type.label.fontSize,
			fontWeight: "700",
			fontVariant: ["tabular-nums"],
		},
	});
