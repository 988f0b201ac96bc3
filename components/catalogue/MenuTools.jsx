/** The buttons over the menu that arrange the till and open the allergen chart. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { Button, Row } from "../ui/index.js";
import AllergenChart from "./AllergenChart.jsx";
import MenuOrderSheet from "./MenuOrderSheet.jsx";

export default function MenuTools({ category }) {
	const [sheet, setSheet] = useState(null);
	const close = () => setSheet(null);
	const opening = (name) => ({
		grow: true,
		compact: true,
		variant: "secondary",
		onPress: () => setSheet(name),
	});
	return (
		<Row wrap>
			<Button {...opening("order")} icon="swap-vertical" label={t("menu.arrange.open")} />
			<Button {...opening("allergens")} icon="warning-outline" label={t("menu.allergens.label")} />
			{sheet === "order" ? <MenuOrderSheet category={category} onClose={close} /> : null}
			{sheet === "allergens" ? <AllergenChart onClose={close} /> : null}
		</Row>
	);
}
