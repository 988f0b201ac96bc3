/** The second step of signing in: the code from the email. */
import { signInSchema } from "@awning/core/team/accounts.js";
import { useAction } from "../../../hooks/forms/useAction.js";
import { useBackButton } from "../../../hooks/navigation/useBackButton.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import useSessionStore from "../../../src/stores/useSessionStore.js";
import { Button, Row, toast } from "../../ui/index.js";
import CodeField from "./CodeField.jsx";
import SubmitButton from "./SubmitButton.jsx";

export default function CodeForm({ email, onBack }) {
	const signIn = useSessionStore((state) => state.signIn);
	const requestCode = useSessionStore((state) => state.requestCode);
	const form = useSchemaForm(signInSchema, { email, code: "" }, signIn, { inline: true });
	const [resend, isResending] = useAction(async () => {
		await requestCode(email);
		toast("A new code is on its way.");
	});
	useBackButton(onBack);
	return (
		<>
			<CodeField form={form} email={email} />
			<SubmitButton form={form} label="Sign in" />
			<Row wrap justify="center">
				<Button
					variant="ghost"
					compact
					label="Send a new code"
					busy={isResending}
					onPress={resend}
				/>
				<Button variant="ghost" compact label="Change email" onPress={onBack} />
			</Row>
		</>
	);
}
