/** The recipe editor's foot, which keeps the cost in view however long the recipe is. */
import { useWatch } from "react-hook-form";
import { costDraft } from "@awning/core/catalogue/recipeDraft.js";
import { shownUnit } from "@awning/core/catalogue/units.js";
import { t } from "@awning/core/language/messages.js";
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
		const headline = t("recipes.figures.perUnit", {
			cost: format.unitCost(draft.cost),
			unit: shownUnit(madeItem.unit),
		});
		return (
			<SaveBar
				form={form}
				headline={headline}
				caption={t("recipes.figures.perBatch", { cost: format.money(draft.batchCost) })}
			/>
		);
	}
	const { cost, margin, tone } = marginWords([draft], format);
	return <SaveBar form={form} headline={margin} tone={tone} caption={cost} />;
}
