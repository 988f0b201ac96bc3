/** A new invite's code, as text and QR. Only its hash is stored, so this is the one time it shows. */
import { useAction } from "../../../hooks/forms/useAction.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useServices } from "../../../hooks/data/useServices.js";
import { Button, Card, Notice, QrCode, Row, Sheet, Text } from "../../ui/index.js";

export default function InviteSheet({ invite: { member, code, link, emailed }, onClose }) {
	const business = useBusiness();
	const format = useFormat();
	const { sharing } = useServices();
	const terms = `It works once, until ${format.moment(member.inviteExpiresAt)}${member.email ? `, and only for ${member.email}` : ""}.`;
	const [share] = useAction(() =>
		sharing.shareText({
			title: `Join ${business.name} on Awning`,
			text: `Join ${business.name} on Awning: ${link}\nOr sign in to the app and enter the code ${code}. ${terms}`,
		}),
	);
	const footer = (
		<Row gap="sm">
			<Button grow variant="secondary" label="Done" onPress={onClose} />
			<Button grow icon="share-outline" label="Share" onPress={share} />
		</Row>
	);
	return (
		<Sheet title="Invite ready" subtitle={`For ${member.name}`} onClose={onClose} footer={footer}>
			{emailed ? <Notice tone="success" message={`Emailed to ${member.email}.`} /> : null}
			{member.email && !emailed ? (
				<Notice tone="warning" message="The email couldn't be sent. Share this code instead." />
			) : null}
			<QrCode link={link} label="QR code of the invite's link" />
			<Card tone="accent" padding="md">
				<Text variant="heading" tone="accent" align="center" selectable>
					{code}
				</Text>
			</Card>
			<Text variant="caption" tone="secondary" align="center">
				They scan it with their camera, or type it into Awning. {terms} The code shows only now, but
				you can make a new one.
			</Text>
		</Sheet>
	);
}
