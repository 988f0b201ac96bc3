/** The button of a form that needs the server. After a failure it says why, and offers a retry. */
import { t } from "@awning/core/language/messages.js";
import { Button, Notice } from "../../ui/index.js";

export default function SubmitButton({ form: { submit, busy, failure }, label }) {
	return (
		<>
			{failure ? <Notice tone="error" message={failure} /> : null}
			<Button submits label={failure ? t("common.tryAgain") : label} busy={busy} onPress={submit} />
		</>
	);
}
