/** What a cup of an item weighs, which lets it be measured in cups and spoons. */
import { t } from "@awning/core/language/messages.js";
import { FormField } from "../ui/index.js";

export default function CupWeightField(field) {
	return (
		<FormField
			name="cupGrams"
			numeric
			suffix="g"
			label={t("units.cup.weighs")}
			hint={t("units.cup.hint")}
			{...field}
		/>
	);
}
