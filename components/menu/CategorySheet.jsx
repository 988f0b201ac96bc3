/** Renames a category, merges it into another, or removes it. */
import { renameCategorySchema } from "@awning/core/commands/products.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { send } from "../../src/stores/useSyncStore.js";
import { Button, FormField, Sheet } from "../ui/index.js";

export default function CategorySheet({ category, onClose }) {
	const first = { from: category, to: category };
	const { control, submit, busy, dirty } = useSchemaForm(
		renameCategorySchema,
		first,
		async (names) => {
			await send("product.renameCategory", names);
			onClose();
		},
	);
	return (
		<Sheet
			title="Rename category"
			dirty={dirty}
			onClose={onClose}
			footer={<Button label="Save category" busy={busy} onPress={submit} />}
		>
			<FormField
				control={control}
				name="to"
				label="Category name"
				hint="Another category's name merges the two. Leave it blank to remove the category and keep its products."
				onSubmitEditing={submit}
			/>
		</Sheet>
	);
}
