/** A day as a calendar leaf, to lead a row that also gives the date in words. */
import { parseISO } from "date-fns/parseISO";
import { StyleSheet, View } from "react-native";
import { formatDate } from "@awning/core/language/dates.js";
import { RADIUS, SIZE, SPACE } from "../../constants/scales.js";
import { useTheme } from "../../hooks/theme/useTheme.js";
import { Text } from "../ui/index.js";

export default function DateTile({ day, tone = "accent" }) {
	const { tones } = useTheme();
	return (
		<View aria-hidden style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
			<Text variant="overline" tone={tone}>
				{formatDate(day, "shortMonth")}
			</Text>
			<Text variant="title">{parseISO(day).getDate()}</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	tile: {
		alignSelf: "flex-start",
		alignItems: "center",
		minWidth: SIZE.control,
		paddingHorizontal: SPACE.xs,
		paddingVertical: 6,
		borderRadius: RADIUS.md,
	},
});
