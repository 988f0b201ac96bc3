/** A day as a calendar leaf, to lead a row that also gives the date in words. */
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { StyleSheet, View } from "react-native";
import { RADIUS, SIZE, SPACE } from "../../constants/scales.js";
import { useTheme } from "../../hooks/theme/useTheme.js";
import { Text } from "../ui/index.js";

export default function DateTile({ day, tone = "accent" }) {
	const { tones } = useTheme();
	return (
		<View aria-hidden style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
			<Text variant="overline" tone={tone}>
				{format(parseISO(day), "MMM")}
			</Text>
			<Text variant="title">{format(parseISO(day), "d")}</Text>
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
