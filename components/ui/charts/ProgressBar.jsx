/** A bar filled to `value`, from 0 to 1. */
import { StyleSheet, View } from "react-native";
import { ProgressBar as PaperProgressBar } from "react-native-paper";
import { RADIUS } from "../../../constants/scales.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";

export default function ProgressBar({ value, label, tone = "accent" }) {
	const { colors, tones } = useTheme();
	const progress = Math.min(Math.max(value || 0, 0), 1);

	// In a browser, Paper's bar is as tall as its parent and doesn't say its value.
	return (
		<View style={styles.bar}>
			<PaperProgressBar
				aria-label={label}
				aria-valuenow={Math.round(progress * 100)}
				progress={progress}
				color={tone === "accent" ? colors.accentFill : tones[tone].color}
				style={styles.bar}
				fillStyle={styles.bar}
			/>
		</View>
	);
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.pill } });
