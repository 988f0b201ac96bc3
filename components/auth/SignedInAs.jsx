/** Names the account, with a way out for someone who signed in with the wrong one. */
import { useAction } from "../../hooks/useAction.js";
import useSessionStore from "../../src/stores/useSessionStore.js";
import { Button, Stack, Text } from "../ui/index.js";

export default function SignedInAs() {
	const email = useSessionStore((state) => state.account?.email);
	const [signOut] = useAction(useSessionStore((state) => state.signOut));
	return (
		<Stack gap="none" align="center">
			<Text variant="caption" tone="secondary" align="center">
				Signed in as {email}
			</Text>
			<Button variant="ghost" compact label="Sign out" onPress={signOut} />
		</Stack>
	);
}
