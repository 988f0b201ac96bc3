/** Changes one of the business's settings, offline too. */
import { settingsSchema } from "@awning/core/team/business.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import { send } from "../../../src/stores/useSyncStore.js";
import { FormField, FormSheet, Notice, toast } from "../../ui/index.js";

/** `first` is the value that the field opens with. Other props go to the field. */
export default function SettingSheet({ name, label, first, warning, onClose, ...field }) {
	const schema = settingsSchema.pick({ [name]: true });
	const form = useSchemaForm(schema, { [name]: first }, async (change) => {
		await send("business.update", change);
		toast("Setting saved");
		onClose();
	});
	return (
		<FormSheet title={`Change ${label.toLowerCase()}`} form={form} action="Save" onClose={onClose}>
			<FormField control={form.control} name={name} label={label} {...field} />
			{warning ? <Notice tone="warning" message={warning} /> : null}
		</FormSheet>
	);
}
