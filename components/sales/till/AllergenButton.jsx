/** Opens the allergen chart from the till, once the stall has begun to check its allergens. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { useTracksAllergens } from "../../../hooks/catalogue/useTracksAllergens.js";
import AllergenChart from "../../catalogue/AllergenChart.jsx";
import { Button } from "../../ui/index.js";

export default function AllergenButton({ locationId }) {
	const [isOpen, setOpen] = useState(false);
	if (!useTracksAllergens()) return null;
	return (
		<>
			<Button
				compact
				variant="ghost"
				icon="warning-outline"
				label={t("menu.allergens.chart")}
				onPress={() => setOpen(true)}
			/>
			{isOpen ? <AllergenChart locationId={locationId} onClose={() => setOpen(false)} /> : null}
		</>
	);
}
