/** The recipe editor's foot, which keeps the cost in view however long the recipe is. */
import { useWatch } from "react-hook-form";
import { costDraft } from "@awning/core/catalogue/recipeDraft.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { marginWords } from "./wording.js";
import SaveBar from "./SaveBar.jsx";

export default function RecipeFooter({ form, madeItem, ...sale }) {
	const records = useRecords("recipe", "item");
	const format = useFormat();
	const typed = useWatch({ control: form.control });
	const draft = costDraft(records, typed, { ...sale, madeItemId: madeItem?.id });
	if (madeItem && draft.cost) {
		const headline = `${format.unitCost(draft.cost)} per ${madeItem.unit}`;
		return (
			<SaveBar
				form={form}
				headline={headline}
				caption={`${format.money(draft.batchCost)} a batch`}
			/>
		);
	}
	const { cost, margin, tone } = marginWords([draft], format);
	return <SaveBar form={form} headline={margin} tone={tone} caption={cost} />;
}
