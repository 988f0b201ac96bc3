/** The second step of signing in: the code from the email. */
import { t } from "@awning/core/language/messages.js";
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
		toast(t("signIn.resent"));
	});
	useBackButton(onBack);
	return (
		<>
			<CodeField form={form} email={email} />
			<SubmitButton form={form} label={t("signIn.action")} />
			<Row wrap justify="center">
				<Button
					variant="ghost"
					compact
					label={t("signIn.resend")}
					busy={isResending}
					onPress={resend}
				/>
				<Button variant="ghost" compact label={t("signIn.changeEmail")} onPress={onBack} />
			</Row>
		</>
	);
}
