/** The name of a day, over that day's rows in a grouped list. */
import { StyleSheet } from "react-native";
import { useToday } from "../../hooks/useBusiness.js";
import { useStyles } from "../../hooks/useStyles.js";
import { formatDay } from "../../utils/format.js";
import { Text } from "../ui/index.js";

export default function DayBand({ day }) {
	const styles = useStyles(createStyles);
	return (
		<Text role="heading" aria-level={2} variant="overline" tone="secondary" style={styles.band}>
			{formatDay(day, useToday())}
		</Text>
	);
}

const createStyles = ({ colors, space }) =>
	StyleSheet.create({
		band: {
			paddingHorizontal: space.lg,
			paddingVertical: space.sm,
			backgroundColor: colors.raised,
		},
	});
