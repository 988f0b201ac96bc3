/** Invites someone, or changes a member's name, rights and assignments. */
import { useState } from "react";
import { phrase, say, t, translated } from "@awning/core/language/messages.js";
import { isOwner, whyReadOnly } from "@awning/core/team/rights.js";
import { useFeature, useIsOffline } from "../../../hooks/account/useBusiness.js";
import { useMemberForm } from "../../../hooks/team/useMemberForm.js";
import { useRecord } from "../../../hooks/data/useRecords.js";
import { useTitle } from "../../../hooks/navigation/useTitle.js";
import ConnectionNotice from "../../notices/ConnectionNotice.jsx";
import LockedFeature from "../../notices/LockedFeature.jsx";
import AssignmentFields from "../../team/staff/AssignmentFields.jsx";
import InviteSheet from "../../team/staff/InviteSheet.jsx";
import InviteStatus from "../../team/staff/InviteStatus.jsx";
import RightsFields from "../../team/staff/RightsFields.jsx";
import { Button, FormField, Notice, Screen, Segments } from "../../ui/index.js";

const WAYS = translated([
	{ value: "email", label: phrase("team.invite.byEmail"), action: phrase("team.invite.send") },
	{ value: "code", label: phrase("team.invite.byCode"), action: phrase("team.invite.makeCode") },
]);

export default function MemberScreen({ navigation, route }) {
	const member = useRecord("member", route.params?.memberId);
	const feature = useFeature("staff");
	const [by, setBy] = useState("email");
	const { form, asksEmail, invite, closeInvite, renew, isRenewing, remove, isRemoving } =
		useMemberForm(member, by);
	const { control } = form;
	const disabled = useIsOffline();
	const isStaff = !member || !isOwner(member);
	const isInvited = member?.status === "invited";
	const title = member?.name ?? t("team.invite.title");
	const action = member ? t("common.save") : WAYS.find(({ value }) => value === by).action;
	const nameHint =
		member?.status === "active"
			? t("team.member.nameAndEmailHint", { email: member.email })
			: t("team.member.nameHint");

	useTitle(title);

	if (!member && !feature.allowed) {
		return (
			<Screen>
				<LockedFeature
					feature="staff"
					title={t("team.staff.accounts")}
					message={t("team.staff.pitch")}
				/>
			</Screen>
		);
	}

	return (
		<Screen
			footer={<Button label={action} busy={form.busy} disabled={disabled} onPress={form.submit} />}
		>
			<ConnectionNotice
				message={t(member ? "team.member.needsConnection" : "team.invite.needsConnection")}
			/>
			{member ? null : (
				<Segments label={t("team.invite.how")} options={WAYS} value={by} onChange={setBy} />
			)}
			{member?.readOnly ? (
				<Notice
					tone="warning"
					icon="lock-closed-outline"
					message={say(whyReadOnly(member))}
					action={{ label: t("common.seePlans"), onPress: () => navigation.navigate("Plan") }}
				/>
			) : null}
			{isInvited ? (
				<InviteStatus member={member} busy={isRenewing} disabled={disabled} onPress={renew} />
			) : null}
			<FormField
				control={control}
				name="name"
				label={t("team.member.name")}
				hint={nameHint}
				autoCapitalize="words"
			/>
			{asksEmail ? (
				<FormField
					control={control}
					name="email"
					label={t("signIn.email")}
					hint={member ? t("team.invite.changeEmailHint") : t("team.invite.emailHint")}
					inputMode="email"
					autoCapitalize="none"
					autoCorrect={false}
				/>
			) : null}
			{isStaff ? (
				<>
					<RightsFields control={control} />
					<AssignmentFields control={control} />
				</>
			) : null}
			{member && isStaff ? (
				<Button
					variant="danger"
					label={isInvited ? t("team.invite.cancel") : t("team.member.remove")}
					busy={isRemoving}
					disabled={disabled}
					onPress={remove}
				/>
			) : null}
			{invite ? <InviteSheet invite={invite} onClose={closeInvite} /> : null}
		</Screen>
	);
}
