/** A new invite's code, as text and QR. Only its hash is stored, so this is the one time it shows. */
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { RADIUS, SPACE } from "../../../constants/scales.js";
import { useAction } from "../../../hooks/forms/useAction.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useServices } from "../../../hooks/data/useServices.js";
import { PALETTES } from "@awning/core/base/palettes.js";
import { Button, Card, Notice, Row, Sheet, Text } from "../../ui/index.js";

// Cameras read dark on light best, whatever the theme.
const { text: INK, card: PAPER } = PALETTES.light;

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
			<View accessible role="img" aria-label="QR code of the invite's link" style={styles.qr}>
				<QRCode value={link} size={168} color={INK} backgroundColor={PAPER} />
			</View>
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

const styles = StyleSheet.create({
	qr: { alignSelf: "center", padding: SPACE.xl, borderRadius: RADIUS.lg, backgroundColor: PAPER },
});
