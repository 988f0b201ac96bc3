/** What the product contains as it is chosen, once a stall has begun to check its allergens. */
import { allergensInChoice, describeAllergens } from "@awning/core/catalogue/allergens.js";
import { useTracksAllergens } from "../../../hooks/catalogue/useTracksAllergens.js";
import { Fact } from "../../ui/index.js";

export default function AllergenLine({ product, choice }) {
	if (!useTracksAllergens()) return null;
	const contents = allergensInChoice(product, choice);
	const isClear = contents.isChecked && contents.found.length === 0;
	return (
		<Fact icon={isClear ? "checkmark-circle-outline" : "warning-outline"}>
			{describeAllergens(contents)}
		</Fact>
	);
}
