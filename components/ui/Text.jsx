/** Text on the type scale, in a tone, with tabular figures. */
import { Text as NativeText, StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useStyles.js";
import { useTheme } from "../../hooks/useTheme.js";
import { inkOf } from "../../src/styles/buildTheme.js";
import FittedText from "./FittedText.jsx";

// The phone's own text size multiplies ours; past this, a row holds one word.
const LARGEST_SYSTEM_SCALE = 1.6;

export default function Text({
	variant = "body",
	tone = "text",
	align,
	bold,
	lines,
	fit,
	grow,
	style,
	...rest
}) {
	const theme = useTheme();
	const styles = useStyles(createStyles);
	const look = [
		styles.figures,
		styles[variant],
		bold && styles.bold,
		{ color: inkOf(theme, tone), textAlign: align },
	];

	if (fit) {
		return (
			<FittedText
				maxFontSizeMultiplier={LARGEST_SYSTEM_SCALE}
				align={align}
				boxStyle={grow && styles.grow}
				style={[look, style]}
				{...rest}
			/>
		);
	}
	return (
		<NativeText
			numberOfLines={lines}
			maxFontSizeMultiplier={LARGEST_SYSTEM_SCALE}
			style={[look, grow && styles.grow, style]}
			{...rest}
		/>
	);
}

const createStyles = (theme) =>
	StyleSheet.create({
		...theme.type,
		figures: { fontVariant: ["tabular-nums"], flexShrink: 1 },
		bold: { fontWeight: "700" },
		grow: { flex: 1 },
	});
