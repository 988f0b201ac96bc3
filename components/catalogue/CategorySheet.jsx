/** Renames or colours a category, merges it into another, or removes it. */
import { useState } from "react";
import { renameCategorySchema } from "@awning/core/catalogue/commands/categories.js";
import { t } from "@awning/core/language/messages.js";
import { useShelves } from "../../hooks/catalogue/useShelves.js";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm.js";
import { send } from "../../src/stores/useSyncStore.js";
import { FormField, FormSheet } from "../ui/index.js";
import ColourField from "./ColourField.jsx";

export default function CategorySheet({ category, onClose }) {
	const shelf = useShelves().find(({ name }) => name === category);
	const [colour, setColour] = useState(null);
	const first = { from: category, to: category };
	const form = useSchemaForm(renameCategorySchema, first, async (names) => {
		if (colour) await send("menu.colourCategory", { name: category, colour });
		if (names.to !== category) await send("product.renameCategory", names);
		onClose();
	});
	return (
		<FormSheet
			title={t("menu.category.edit")}
			form={form}
			action={t("menu.category.save")}
			onClose={onClose}
		>
			<FormField
				control={form.control}
				name="to"
				label={t("menu.category.name")}
				hint={t("menu.category.nameHint")}
				onSubmitEditing={form.submit}
			/>
			<ColourField
				label={t("menu.category.colour")}
				value={colour ?? shelf?.colour}
				onChange={setColour}
			/>
		</FormSheet>
	);
}
