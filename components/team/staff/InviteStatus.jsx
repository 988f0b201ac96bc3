/** How an invite that hasn't been taken up stands, with the way to replace its code. */
import { t } from "@awning/core/language/messages.js";
import { isExpired } from "@awning/core/team/team.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { now } from "../../../src/stores/useSyncStore.js";
import { Button, Card, Text } from "../../ui/index.js";

export default function InviteStatus({ member, ...button }) {
	const { email } = member;
	const expiry = useFormat().moment(member.inviteExpiresAt);
	const expired = isExpired(member, now());
	return (
		<Card stripe={expired ? "error" : "info"}>
			<Text variant="subtitle">
				{expired ? t("team.invite.hasExpired") : t("team.invite.notJoined")}
			</Text>
			<Text variant="caption" tone="secondary">
				{t(expired ? "team.invite.ranOut" : "team.invite.worksUntil", { expiry })}{" "}
				{email ? t("team.invite.renewByEmailHint", { email }) : t("team.invite.renewHint")}
			</Text>
			<Button
				variant="secondary"
				icon="qr-code-outline"
				label={t("team.invite.renew")}
				{...button}
			/>
		</Card>
	);
}
