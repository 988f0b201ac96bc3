/** How much of the plan's room for "locations" or "staff" is used, and what is past it. */
import { useNavigation } from "@react-navigation/native";
import { t } from "@awning/core/language/messages.js";
import { allowanceOf } from "@awning/core/team/team.js";
import { useSeats } from "../../../hooks/account/useSeats.js";
import { Card, Notice, ProgressBar, Row, Text } from "../../ui/index.js";

export default function SeatSummary({ seat }) {
	const navigation = useNavigation();
	const { plan, room, holders } = useSeats(seat);
	const isStaff = seat === "staff";
	const extra = holders.filter(({ readOnly }) => readOnly).length;
	if (extra > 0) {
		return (
			<Notice
				tone="warning"
				icon="lock-closed-outline"
				title={t(isStaff ? "team.plan.staffReadOnly" : "team.plan.locationsReadOnly", {
					count: extra,
				})}
				message={`${allowanceOf(plan, seat)}. ${t("team.plan.nothingDeleted")}`}
				action={{
					label: room > 0 ? t("team.plan.chooseOrUpgrade") : t("common.seePlans"),
					onPress: () => navigation.navigate("Plan"),
				}}
			/>
		);
	}
	if (room === 0) return null;
	const used = t(isStaff ? "team.plan.staffUsed" : "team.plan.locationsUsed", {
		used: holders.length,
		room,
	});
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
