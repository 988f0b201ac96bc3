/** Names the account, with the ways out for someone who has no Settings to go to. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useAction } from "../../../hooks/forms/useAction.js";
import useSessionStore from "../../../src/stores/useSessionStore.js";
import DeleteAccountSheet from "../settings/DeleteAccountSheet.jsx";
import { Button, Row, Stack, Text } from "../../ui/index.js";

export default function SignedInAs() {
	const email = useSessionStore((state) => state.account?.email);
	const [signOut] = useAction(useSessionStore((state) => state.signOut));
	const [isDeleting, setDeleting] = useState(false);
	return (
		<Stack gap="none" align="center">
			<Text variant="caption" tone="secondary" align="center">
				{t("signIn.signedInAs", { email })}
			</Text>
			<Row justify="center" wrap>
				<Button variant="ghost" compact label={t("settings.signOut.action")} onPress={signOut} />
				<Button
					variant="ghost"
					compact
					label={t("settings.delete.title")}
					onPress={() => setDeleting(true)}
				/>
			</Row>
			{isDeleting ? <DeleteAccountSheet onClose={() => setDeleting(false)} /> : null}
		</Stack>
	);
}
