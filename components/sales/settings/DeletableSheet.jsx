/** The frame of a sheet that edits one payment method or tax rate. */
import { useAction } from "../../../hooks/forms/useAction.js";
import { confirm } from "../../../src/stores/useDialogStore.js";
import { Button, Row, Sheet } from "../../ui/index.js";

/** `deletion` is `{ title, message, run }`, and is left out for one that is new. */
export default function DeletableSheet({ form, deletion, onClose, ...sheet }) {
	const [remove] = useAction(async () => {
		const { run, ...question } = deletion;
		if (!(await confirm({ ...question, action: "Delete", danger: true }))) return;
		await run();
		onClose();
	});
	const footer = (
		<Row>
			{deletion ? <Button variant="danger" label="Delete" onPress={remove} /> : null}
			<Button grow label="Save" busy={form.busy} onPress={form.submit} />
		</Row>
	);
	return <Sheet dirty={form.dirty} footer={footer} onClose={onClose} {...sheet} />;
}
