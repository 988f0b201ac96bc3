/** A list row that ends in figures, which drop below the name when both can't fit across. */
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/theme/useStyles.js";
import { Text, Touchable } from "../ui/index.js";

/** `details` are lines under the title. Children go under the `figure`. */
export default function FigureRow({ title, details, figure, tone, onPress, children }) {
	const styles = useStyles(createStyles);
	const Surface = onPress ? Touchable : View;
	return (
		<Surface accessible onPress={onPress} pressedStyle={styles.pressed} style={styles.row}>
			<View style={styles.words}>
				<Text variant="strong" lines={onPress ? 3 : undefined}>
					{title}
				</Text>
				{details.map((line) => (
					<Text key={line} variant="caption" tone="secondary">
						{line}
					</Text>
				))}
			</View>
			<View style={styles.figures}>
				{figure ? (
					<Text variant="subtitle" tone={tone} align="right">
						{figure}
					</Text>
				) : null}
				{children}
			</View>
		</Surface>
	);
}

const createStyles = ({ colors, size, space }) =>
	StyleSheet.create({
		row: {
			flexDirection: "row",
			flexWrap: "wrap",
			alignItems: "center",
			justifyContent: "flex-end",
			columnGap: space.md,
			minHeight: size.selling,
			paddingHorizontal: space.lg,
			paddingVertical: space.md,
		},
		pressed: { backgroundColor: colors.neutralTint },
		words: { flexGrow: 1, flexBasis: "50%", gap: 2 },
		figures: { alignItems: "flex-end", gap: 2, maxWidth: "100%" },
	});
