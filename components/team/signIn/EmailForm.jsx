/** The first step of signing in: where to send the code. */
import { t } from "@awning/core/language/messages.js";
import { addressSchema } from "@awning/core/team/accounts.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import useSessionStore from "../../../src/stores/useSessionStore.js";
import { FormField } from "../../ui/index.js";
import SubmitButton from "./SubmitButton.jsx";

export default function EmailForm({ email, onSent }) {
	const requestCode = useSessionStore((state) => state.requestCode);
	const form = useSchemaForm(
		addressSchema,
		{ email },
		async (values) => {
			await requestCode(values.email);
			onSent(values.email);
		},
		{ inline: true },
	);
	return (
		<>
			<FormField
				control={form.control}
				name="email"
				label={t("signIn.email")}
				hint={t("signIn.emailHint")}
				inputMode="email"
				autoCapitalize="none"
				autoComplete="email"
				autoCorrect={false}
				onSubmitEditing={form.submit}
			/>
			<SubmitButton form={form} label={t("signIn.sendCode")} />
		</>
	);
}
