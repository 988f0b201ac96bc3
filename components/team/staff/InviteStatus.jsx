/** How an invite that hasn't been taken up stands, with the way to replace its code. */
import { isExpired } from "@awning/core/team/team.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { now } from "../../../src/stores/useSyncStore.js";
import { Button, Card, Text } from "../../ui/index.js";

export default function InviteStatus({ member, ...button }) {
	const until = useFormat().moment(member.inviteExpiresAt);
	const expired = isExpired(member, now());
	return (
		<Card stripe={expired ? "error" : "info"}>
			<Text variant="subtitle">{expired ? "This invite has expired" : "Hasn't joined yet"}</Text>
			<Text variant="caption" tone="secondary">
				{expired ? `It ran out on ${until}.` : `The invite works until ${until}.`} A new code
				replaces the old one{member.email ? `, and is emailed to ${member.email}` : ""}.
			</Text>
			<Button variant="secondary" icon="qr-code-outline" label="New code" {...button} />
		</Card>
	);
}
