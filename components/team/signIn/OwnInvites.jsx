/** Tells someone who signed in without their invite's link that it is waiting. */
import { t } from "@awning/core/language/messages.js";
import { useAction } from "../../../hooks/forms/useAction.js";
import { useOwnInvites } from "../../../hooks/team/useOwnInvites.js";
import useSessionStore from "../../../src/stores/useSessionStore.js";
import { Button, Divider, Notice, Stack, Text } from "../../ui/index.js";

function Invite({ id, businessName }) {
	const [join, busy] = useAction(useSessionStore((state) => state.joinOwnInvite));
	return (
		<Stack gap="lg">
			<Text role="alert" variant="subtitle">
				{t("signIn.join.invitedBy", { business: businessName })}
			</Text>
			<Button
				icon="people-outline"
				label={t("signIn.join.named", { business: businessName })}
				busy={busy}
				onPress={() => join(id)}
			/>
			<Divider />
		</Stack>
	);
}

export default function OwnInvites() {
	const { invites, hasFailed, retry } = useOwnInvites();
	if (hasFailed && invites.length === 0) {
		return (
			<Notice
				message={t("signIn.join.checkFailed")}
				action={{ label: t("signIn.join.checkAgain"), onPress: retry }}
			/>
		);
	}
	return invites.map((invite) => <Invite key={invite.id} {...invite} />);
}
