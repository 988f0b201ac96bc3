/** Counts the menu's ingredients whose allergens nobody has checked, and opens the next one. */
import { useMemo, useState } from "react";
import { uncheckedItems } from "@awning/core/catalogue/allergenRollUp.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { byName, plural } from "../../utils/format.js";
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
					message={`You have ${plural(items.length, "ingredient")} to check, starting with ${items[0].name}.`}
					action={{ label: "Check", onPress: () => setChecking(items[0]) }}
				/>
			) : null}
			{checking ? (
				<ItemSheet
					item={checking}
					onSaved={({ name }) => toast(`${name} saved`)}
					onClose={() => setChecking(null)}
				/>
			) : null}
		</>
	);
}
