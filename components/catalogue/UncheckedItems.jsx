/** Counts the menu's ingredients whose allergens nobody has checked, and opens the next one. */
import { useMemo, useState } from "react";
import { uncheckedItems } from "@awning/core/catalogue/allergenRollUp.js";
import { t } from "@awning/core/language/messages.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { byName } from "../../utils/format.js";
import { Notice, toast } from "../ui/index.js";
import ItemSheet from "./ItemSheet.jsx";

export default function UncheckedItems() {
	const records = useRecords("product", "recipe", "item");
	const items = useMemo(() => uncheckedItems(records).sort(byName), [records]);
	const [checking, setChecking] = useState(null);
	return (
		<>
			{items.length > 0 ? (
				<Notice
					tone="warning"
					message={t("menu.allergens.toCheck", { count: items.length, first: items[0].name })}
					action={{ label: t("menu.allergens.check"), onPress: () => setChecking(items[0]) }}
				/>
			) : null}
			{checking ? (
				<ItemSheet
					item={checking}
					onSaved={({ name }) => toast(t("common.saved", { name }))}
					onClose={() => setChecking(null)}
				/>
			) : null}
		</>
	);
}
