/** The frame of a sheet that edits one payment method or tax rate. */
import { t } from "@awning/core/language/messages.js";
import { useAction } from "../../../hooks/forms/useAction.js";
import { confirm } from "../../../src/stores/useDialogStore.js";
import { Button, Row, Sheet } from "../../ui/index.js";

/** `deletion` is `{ title, message, run }`, and is left out for one that is new. */
export default function DeletableSheet({ form, deletion, onClose, ...sheet }) {
	const [remove] = useAction(async () => {
		const { run, ...question } = deletion;
		if (!(await confirm({ ...question, action: t("common.delete"), danger: true }))) return;
		await run();
		onClose();
	});
	const footer = (
		<Row>
			{deletion ? <Button variant="danger" label={t("common.delete")} onPress={remove} /> : null}
			<Button grow label={t("common.save")} busy={form.busy} onPress={form.submit} />
		</Row>
	);
	return <Sheet dirty={form.dirty} footer={footer} onClose={onClose} {...sheet} />;
}
