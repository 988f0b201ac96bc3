/** The button of a form that needs the server. After a failure it says why, and offers a retry. */
import { Button, Notice } from "../../ui/index.js";

export default function SubmitButton({ form: { submit, busy, failure }, label }) {
	return (
		<>
			{failure ? <Notice tone="error" message={failure} /> : null}
			<Button submits label={failure ? "Try again" : label} busy={busy} onPress={submit} />
		</>
	);
}
