/** Changes one of the business's settings, offline too. */
import { t } from "@awning/core/language/messages.js";
import { settingsSchema } from "@awning/core/team/business.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import { send } from "../../../src/stores/useSyncStore.js";
import { FormField, FormSheet, Notice, toast } from "../../ui/index.js";

/** `first` is the value that the field opens with. Other props go to the field. */
export default function SettingSheet({ name, title, first, warning, onClose, ...field }) {
	const schema = settingsSchema.pick({ [name]: true });
	const form = useSchemaForm(schema, { [name]: first }, async (change) => {
		await send("business.update", change);
		toast(t("settings.saved"));
		onClose();
	});
	return (
		<FormSheet title={title} form={form} action={t("common.save")} onClose={onClose}>
			<FormField control={form.control} name={name} {...field} />
			{warning ? <Notice tone="warning" message={warning} /> : null}
		</FormSheet>
	);
}
