/** Renames a category, merges it into another, or removes it. */
import { renameCategorySchema } from "@awning/core/catalogue/commands/products.js";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm.js";
import { send } from "../../src/stores/useSyncStore.js";
import { FormField, FormSheet } from "../ui/index.js";

export default function CategorySheet({ category, onClose }) {
	const first = { from: category, to: category };
	const form = useSchemaForm(renameCategorySchema, first, async (names) => {
		await send("product.renameCategory", names);
		onClose();
	});
	return (
		<FormSheet title="Rename category" form={form} action="Save category" onClose={onClose}>
			<FormField
				control={form.control}
				name="to"
				label="Category name"
				hint="Another category's name merges the two. Leave it blank to remove the category and keep its products."
				onSubmitEditing={form.submit}
			/>
		</FormSheet>
	);
}
