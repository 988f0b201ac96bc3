/** Text on the type scale, in a tone, with tabular figures. */
import { memo } from "react";
import { Text as NativeText, StyleSheet } from "react-native";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { styleForEach } from "../../../src/styles/styleForEach.js";
import FittedText from "./FittedText.jsx";

// The phone's own text size multiplies ours; past this, a row holds one word.
export const LARGEST_SYSTEM_SCALE = 1.6;

function Text({ variant = "body", tone = "text", align, bold, lines, fit, grow, style, ...rest }) {
	const styles = useStyles(createStyles);
	const inks = useStyles(createInks);
	const look = [styles.figures, styles[variant], bold && styles.bold, inks[tone], aligned[align]];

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

export default memo(Text);

const aligned = styleForEach({ left: "left", center: "center", right: "right" }, "textAlign");
const createInks = (theme) => styleForEach(theme.inks, "color");
const createStyles = (theme) =>
	StyleSheet.create({
		...theme.type,
		figures: { fontVariant: ["tabular-nums"], flexShrink: 1 },
		bold: { fontWeight: "700" },
		grow: { flex: 1 },
	});
