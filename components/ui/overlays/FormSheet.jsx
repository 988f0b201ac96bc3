/** A sheet round a form, with the button called `action` that submits it. */
import Button from "../controls/Button.jsx";
import Sheet from "./Sheet.jsx";

export default function FormSheet({ form: { submit, busy, dirty }, action, ...sheet }) {
	return (
		<Sheet
			dirty={dirty}
			footer={<Button label={action} busy={busy} onPress={submit} />}
			{...sheet}
		/>
	);
}
