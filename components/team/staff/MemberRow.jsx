/** One person on the team: their initial, what they may do, where, and how their invite stands. */
import { StyleSheet, View } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { dutiesFrom, isOwner, RIGHTS } from "@awning/core/team/rights.js";
import { isExpired } from "@awning/core/team/team.js";
import { useToday } from "../../../hooks/account/useBusiness.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { now } from "../../../src/stores/useSyncStore.js";
import { ListRow, Pill, Row, Text } from "../../ui/index.js";

function pillsOf(member) {
	if (isExpired(member, now()))
		return [{ label: t("team.invite.expired"), tone: "error", icon: "alert-circle-outline" }];
	return [
		member.status === "invited" && {
			label: t("team.invite.pending"),
			tone: "info",
			icon: "time-outline",
		},
		member.readOnly && { label: t("team.readOnly"), tone: "warning", icon: "lock-closed-outline" },
	].filter(Boolean);
}

function rightsOf(member) {
	if (isOwner(member)) return t("team.member.owner");
	const given = Object.keys(RIGHTS).filter((right) => member.rights[right]);
	return given.map((right) => RIGHTS[right].name).join(" · ") || t("team.member.noRights");
}

export default function MemberRow({ member, onPress }) {
	const styles = useStyles(createStyles);
	const records = useRecords("location", "event");
	const today = useToday();
	const places = dutiesFrom(records, member, today)
		.map(({ locationId }) => records.get("location", locationId))
		.filter(({ active }) => active);
	const where =
		[...new Set(places)].map(({ name }) => name).join(", ") || t("team.member.unassigned");
	const pills = pillsOf(member);
	const initial = (
		<View aria-hidden style={styles.avatar}>
			<Text variant="subtitle" tone="accent">
				{[...member.name][0].toUpperCase()}
			</Text>
		</View>
	);
	return (
		<ListRow leading={initial} title={member.name} subtitle={rightsOf(member)} onPress={onPress}>
			<Text variant="caption" tone="muted" lines={2}>
				{isOwner(member) ? member.email : where}
			</Text>
			{pills.length > 0 ? (
				<Row gap="xs" wrap style={styles.pills}>
					{pills.map((pill) => (
						<Pill key={pill.label} {...pill} />
					))}
				</Row>
			) : null}
		</ListRow>
	);
}

const createStyles = ({ colors, radius, size, space }) =>
	StyleSheet.create({
		avatar: {
			width: size.target,
			height: size.target,
			borderRadius: radius.pill,
			alignItems: "center",
			justifyContent: "center",
			backgroundColor: colors.accentTint,
		},
		pills: { marginTop: space.xs },
	});
