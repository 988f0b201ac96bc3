/** The team: the owner, the staff and the invites that are out. */
import { t } from "@awning/core/language/messages.js";
import { isOwner } from "@awning/core/team/rights.js";
import { useFeature, useIsOffline } from "../../../hooks/account/useBusiness.js";
import { useAll } from "../../../hooks/data/useRecords.js";
import { useSeats } from "../../../hooks/account/useSeats.js";
import { byName } from "../../../utils/format.js";
import ConnectionNotice from "../../notices/ConnectionNotice.jsx";
import LockedFeature from "../../notices/LockedFeature.jsx";
import SeatSummary from "../../team/plan/SeatSummary.jsx";
import MemberRow from "../../team/staff/MemberRow.jsx";
import { Button, EmptyState, RowSection, Screen } from "../../ui/index.js";

export default function StaffScreen({ navigation }) {
	const feature = useFeature("staff");
	const isOffline = useIsOffline();
	const { ifRoom } = useSeats("staff");
	const members = useAll("member")
		.filter(({ status }) => status !== "removed")
		.sort(byName);
	const groups = [
		[t("team.staff.you"), members.filter(isOwner)],
		[t("common.staff"), members.filter((member) => !isOwner(member) && member.status === "active")],
		[t("team.staff.invites"), members.filter(({ status }) => status === "invited")],
	].filter(([, group]) => group.length > 0);
	const invite = () => ifRoom(() => navigation.navigate("Member"));
	return (
		<Screen
			footer={
				<Button
					icon="person-add"
					label={t("team.invite.title")}
					disabled={isOffline}
					onPress={invite}
				/>
			}
		>
			<ConnectionNotice message={t("team.staff.needsConnection")} />
			<SeatSummary seat="staff" />
			{groups.map(([heading, group]) => (
				<RowSection key={heading} title={heading}>
					{group.map((member) => (
						<MemberRow
							key={member.id}
							member={member}
							onPress={() => navigation.navigate("Member", { memberId: member.id })}
						/>
					))}
				</RowSection>
			))}
			<LockedFeature
				feature="staff"
				title={t("team.staff.accounts")}
				message={t("team.staff.pitch")}
			/>
			{feature.allowed && members.length === 1 ? (
				<EmptyState
					icon="people-outline"
					title={t("team.staff.empty")}
					message={`${t("team.staff.pitch")} ${t("team.staff.emptyAdvice")}`}
				/>
			) : null}
		</Screen>
	);
}
