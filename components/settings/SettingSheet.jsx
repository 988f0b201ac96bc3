/** Changes one of the business's settings, offline too. */
import { settingsSchema } from "@awning/core/business.js";
import { parse } from "@awning/core/fields.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { send } from "../../src/stores/useSyncStore.js";
import { Button, FormField, Notice, Sheet, toast } from "../ui/index.js";

/** `first` is the value that the field opens with. Other props go to the field. */
export default function SettingSheet({ name, label, first, warning, onClose, ...field }) {
	const business = useBusiness();
	const schema = settingsSchema.pick({ [name]: true });
	const { control, submit, busy, dirty } = useSchemaForm(
		schema,
		{ [name]: first },
		async (change) => {
			await send("business.update", parse(settingsSchema, { ...business, ...change }));
			toast("Setting saved");
			onClose();
		},
	);
	return (
		<Sheet
			title={`Change ${label.toLowerCase()}`}
			dirty={dirty}
			onClose={onClose}
			footer={<Button label="Save" busy={busy} onPress={submit} />}
		>
			<FormField control={control} name={name} label={label} {...field} />
			{warning ? <Notice tone="warning" message={warning} /> : null}
		</Sheet>
	);
}
