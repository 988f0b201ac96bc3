/** Joins a team with an invite's code. */
import { t } from "@awning/core/language/messages.js";
import { joinSchema } from "@awning/core/team/accounts.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import useSessionStore from "../../../src/stores/useSessionStore.js";
import { FormField } from "../../ui/index.js";
import SubmitButton from "./SubmitButton.jsx";

export default function JoinForm({ code = "" }) {
	const join = useSessionStore((state) => state.join);
	const form = useSchemaForm(joinSchema, { code }, (values) => join(values.code), { inline: true });
	return (
		<>
			<FormField
				control={form.control}
				name="code"
				label={t("signIn.join.code")}
				hint={t("signIn.join.codeHint")}
				autoCapitalize="characters"
				autoCorrect={false}
				onSubmitEditing={form.submit}
			/>
			<SubmitButton form={form} label={t("signIn.join.action")} />
		</>
	);
}
