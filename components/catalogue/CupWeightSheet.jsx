/** Asks what a cup of an item weighs, the first time that a recipe measures it so. */
import { t } from "@awning/core/language/messages.js";
import { useItemForm } from "../../hooks/catalogue/useItemForm.js";
import { FormSheet } from "../ui/index.js";
import CupWeightField from "./CupWeightField.jsx";

export default function CupWeightSheet({ item, onWeighed, onClose }) {
	const form = useItemForm(item, (saved) => {
		onClose();
		if (saved.cupGrams) onWeighed(saved);
	});
	return (
		<FormSheet
			title={t("units.cup.title")}
			subtitle={item.name}
			form={form}
			action={t("units.cup.save")}
			onClose={onClose}
		>
			<CupWeightField control={form.control} autoFocus />
		</FormSheet>
	);
}
