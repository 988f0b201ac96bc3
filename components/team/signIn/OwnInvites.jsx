/** Tells someone who signed in without their invite's link that it is waiting. */
import { useAction } from "../../../hooks/forms/useAction.js";
import { useOwnInvites } from "../../../hooks/team/useOwnInvites.js";
import useSessionStore from "../../../src/stores/useSessionStore.js";
import { Button, Divider, Notice, Stack, Text } from "../../ui/index.js";

function Invite({ id, businessName }) {
	const [join, busy] = useAction(useSessionStore((state) => state.joinOwnInvite));
	return (
		<Stack gap="lg">
			<Text role="alert" variant="subtitle">{`${businessName} has invited you to its team.`}</Text>
			<Button
				icon="people-outline"
				label={`Join ${businessName}`}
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
				message="Couldn't check whether you have an invite."
				action={{ label: "Check again", onPress: retry }}
			/>
		);
	}
	return invites.map((invite) => <Invite key={invite.id} {...invite} />);
}
