/** A new invite's code, as text and QR. Only its hash is stored, so this is the one time it shows. */
import { t } from "@awning/core/language/messages.js";
import { useAction } from "../../../hooks/forms/useAction.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useServices } from "../../../hooks/data/useServices.js";
import { Button, Card, Notice, QrCode, Row, Sheet, Text } from "../../ui/index.js";

export default function InviteSheet({ invite: { member, code, link, emailed }, onClose }) {
	const business = useBusiness();
	const format = useFormat();
	const { sharing } = useServices();
	const { email } = member;
	const expiry = format.moment(member.inviteExpiresAt);
	const terms = email
		? t("team.invite.termsForEmail", { expiry, email })
		: t("team.invite.terms", { expiry });
	const [share] = useAction(() =>
		sharing.shareText({
			title: t("team.invite.shareTitle", { business: business.name }),
			text: t("team.invite.shareText", { business: business.name, link, code, terms }),
		}),
	);
	const footer = (
		<Row gap="sm">
			<Button grow variant="secondary" label={t("common.done")} onPress={onClose} />
			<Button grow icon="share-outline" label={t("common.share")} onPress={share} />
		</Row>
	);
	return (
		<Sheet
			title={t("team.invite.ready")}
			subtitle={t("team.invite.for", { name: member.name })}
			onClose={onClose}
			footer={footer}
		>
			{emailed ? <Notice tone="success" message={t("team.invite.emailed", { email })} /> : null}
			{email && !emailed ? <Notice tone="warning" message={t("team.invite.notEmailed")} /> : null}
			<QrCode link={link} label={t("team.invite.qrLabel")} />
			<Card tone="accent" padding="md">
				<Text variant="heading" tone="accent" align="center" selectable>
					{code}
				</Text>
			</Card>
			<Text variant="caption" tone="secondary" align="center">
				{t("team.invite.howToUse", { terms })}
			</Text>
		</Sheet>
	);
}
