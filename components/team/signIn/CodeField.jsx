/** Where the code from a sign-in email is typed. */
import { t } from "@awning/core/language/messages.js";
import { FormField, Text } from "../../ui/index.js";

export default function CodeField({ form, email }) {
	return (
		<>
			<Text tone="secondary">
				{t("signIn.codeSent", {
					email: (
						<Text key="email" bold>
							{email}
						</Text>
					),
				})}
			</Text>
			<FormField
				control={form.control}
				name="code"
				label={t("signIn.code")}
				inputMode="numeric"
				autoComplete="one-time-code"
				autoFocus
				onSubmitEditing={form.submit}
			/>
		</>
	);
}
