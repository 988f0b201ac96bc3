/** How much of the plan's room for "locations" or "staff" is used, and what is past it. */
import { useNavigation } from "@react-navigation/native";
import { allowanceOf } from "@awning/core/team/team.js";
import { useSeats } from "../../../hooks/account/useSeats.js";
import { plural } from "../../../utils/format.js";
import { Card, Notice, ProgressBar, Row, Text } from "../../ui/index.js";

const NOUNS = { locations: "location", staff: "staff account" };

export default function SeatSummary({ seat }) {
	const navigation = useNavigation();
	const { plan, room, holders } = useSeats(seat);
	const extra = holders.filter(({ readOnly }) => readOnly).length;
	if (extra > 0) {
		return (
			<Notice
				tone="warning"
				icon="lock-closed-outline"
				title={`${plural(extra, NOUNS[seat])} ${extra === 1 ? "is" : "are"} read-only`}
				message={`${allowanceOf(plan, seat)}. Nothing was deleted.`}
				action={{
					label: room > 0 ? "Choose which, or upgrade" : "See plans",
					onPress: () => navigation.navigate("Plan"),
				}}
			/>
		);
	}
	if (room === 0) return null;
	const used = `${holders.length} of ${plural(room, NOUNS[seat])}`;
	return (
		<Card>
			<Row justify="between" wrap>
				<Text variant="strong">{used}</Text>
				<Text variant="label" tone="secondary">
					{plan.name}
				</Text>
			</Row>
			<ProgressBar value={holders.length / room} label={used} />
		</Card>
	);
}
