/** A bar filled to `value`, from 0 to 1. */
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../../constants/scales.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";

export default function ProgressBar({ value, label, tone = "accent" }) {
	const { colors, tones } = useTheme();
	const percent = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
	const fill = tone === "accent" ? colors.accentFill : tones[tone].color;

	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={[styles.bar, { backgroundColor: colors.neutralTint }]}
		>
			<View style={[styles.bar, { width: `${percent}%`, backgroundColor: fill }]} />
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { height: 8, borderRadius: RADIUS.pill, overflow: "hidden" },
});
