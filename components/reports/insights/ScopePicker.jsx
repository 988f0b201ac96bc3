/** Chooses the days and the location that the figures cover. */
import { useState } from "react";
import { StyleSheet } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { FREE_HISTORY_DAYS } from "@awning/core/team/plans.js";
import { SIZE, SPACE } from "../../../constants/scales.js";
import { useToday } from "../../../hooks/account/useBusiness.js";
import { formatDays } from "../../../utils/format.js";
import LockedFeature from "../../notices/LockedFeature.jsx";
import PeriodPicker from "../../history/PeriodPicker.jsx";
import { Icon, PickSheet, Row, Text, Touchable } from "../../ui/index.js";

/** `filters` comes from `useInsightsFilters`. */
export default function ScopePicker({ filters: { period, places, place, choosePlace } }) {
	const today = useToday();
	const [isPicking, setPicking] = useState(false);
	const { label } = places.find(({ value }) => value === place);
	return (
		<>
			<PeriodPicker period={period} />
			{period.choice === "dates" ? (
				<LockedFeature
					feature="fullHistory"
					title={t("reports.scope.lookBack", { days: FREE_HISTORY_DAYS })}
					message={t("reports.scope.lookBackHint")}
				/>
			) : null}
			{places.length > 1 ? (
				<Row style={styles.row}>
					<Text variant="caption" tone="secondary" fit grow>
						{formatDays(period, today)}
					</Text>
					<Touchable
						label={t("reports.scope.location", { name: label })}
						onPress={() => setPicking(true)}
						style={styles.place}
					>
						<Text variant="strong" tone="accent" lines={1}>
							{label}
						</Text>
						<Icon name="chevron-down" size={14} tone="accent" />
					</Touchable>
				</Row>
			) : null}
			{isPicking ? (
				<PickSheet
					title={t("reports.scope.chooseLocation")}
					options={places}
					value={place}
					onPick={choosePlace}
					onClose={() => setPicking(false)}
				/>
			) : null}
		</>
	);
}

const styles = StyleSheet.create({
	row: { marginTop: -SPACE.xs, marginBottom: -SPACE.md },
	place: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.xs,
		minHeight: SIZE.target,
		minWidth: SIZE.target,
		maxWidth: "50%",
	},
});
