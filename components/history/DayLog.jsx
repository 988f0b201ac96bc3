/** Records, newest first, under the names of their days. */
import { StyleSheet } from "react-native";
import { useToday } from "../../hooks/account/useBusiness.js";
import { useStyles } from "../../hooks/theme/useStyles.js";
import { formatDay } from "../../utils/format.js";
import { List, Text } from "../ui/index.js";

function DayBand({ day }) {
	const styles = useStyles(createStyles);
	return (
		<Text role="heading" aria-level={2} variant="overline" tone="secondary" style={styles.band}>
			{formatDay(day, useToday())}
		</Text>
	);
}

/** Takes `List`'s props too. */
export default function DayLog({ records, renderRecord, ...list }) {
	return (
		<List
			grouped
			data={records}
			initialNumToRender={8}
			keyExtractor={({ id }) => id}
			renderItem={({ item, index }) => (
				<>
					{item.day === records[index - 1]?.day ? null : <DayBand day={item.day} />}
					{renderRecord(item)}
				</>
			)}
			{...list}
		/>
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
