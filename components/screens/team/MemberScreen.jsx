/** Invites someone, or changes a member's name, rights and assignments. */
import { useState } from "react";
import { say } from "@awning/core/language/messages.js";
import { isOwner, whyReadOnly } from "@awning/core/team/rights.js";
import { useIsOffline } from "../../../hooks/account/useBusiness.js";
import { useMemberForm } from "../../../hooks/team/useMemberForm.js";
import { useRecord } from "../../../hooks/data/useRecords.js";
import { useTitle } from "../../../hooks/navigation/useTitle.js";
import ConnectionNotice from "../../notices/ConnectionNotice.jsx";
import AssignmentFields from "../../team/staff/AssignmentFields.jsx";
import InviteSheet from "../../team/staff/InviteSheet.jsx";
import InviteStatus from "../../team/staff/InviteStatus.jsx";
import RightsFields from "../../team/staff/RightsFields.jsx";
import { Button, FormField, Notice, Screen, Segments } from "../../ui/index.js";

const WAYS = [
	{ value: "email", label: "By email", action: "Send invite" },
	{ value: "code", label: "By code", action: "Make code" },
];

export default function MemberScreen({ navigation, route }) {
	const member = useRecord("member", route.params?.memberId);
	const [by, setBy] = useState("email");
	const { form, asksEmail, invite, closeInvite, renew, isRenewing, remove, isRemoving } =
		useMemberForm(member, by);
	const { control } = form;
	const disabled = useIsOffline();
	const isStaff = !member || !isOwner(member);
	const isInvited = member?.status === "invited";
	const title = member?.name ?? "Invite staff";
	const action = member ? "Save" : WAYS.find(({ value }) => value === by).action;
	const signsIn = member?.status === "active" ? ` Signs in as ${member.email}.` : "";

	useTitle(title);

	return (
		<Screen
			footer={<Button label={action} busy={form.busy} disabled={disabled} onPress={form.submit} />}
		>
			<ConnectionNotice to={member ? "save changes here" : "invite someone"} />
			{member ? null : (
				<Segments label="How to invite" options={WAYS} value={by} onChange={setBy} />
			)}
			{member?.readOnly ? (
				<Notice
					tone="warning"
					icon="lock-closed-outline"
					message={say(whyReadOnly(member))}
					action={{ label: "See plans", onPress: () => navigation.navigate("Plan") }}
				/>
			) : null}
			{isInvited ? (
				<InviteStatus member={member} busy={isRenewing} disabled={disabled} onPress={renew} />
			) : null}
			<FormField
				control={control}
				name="name"
				label="Display name"
				hint={`Shown on orders, shifts and reports.${signsIn}`}
				autoCapitalize="words"
			/>
			{asksEmail ? (
				<FormField
					control={control}
					name="email"
					label="Email"
					hint={
						member
							? "Change it to send a new invite there instead."
							: "The invite works only for this address."
					}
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
					label={isInvited ? "Cancel invite" : "Remove from the team"}
					busy={isRemoving}
					disabled={disabled}
					onPress={remove}
				/>
			) : null}
			{invite ? <InviteSheet invite={invite} onClose={closeInvite} /> : null}
		</Screen>
	);
}
