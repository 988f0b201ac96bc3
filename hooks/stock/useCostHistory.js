/** An item's cost changes, newest first: its own, or its materials' if it has a recipe. */
import { useMemo } from "react";
import { recipeCostHistory } from "@awning/core/reports/recipeCostHistory.js";
import { useHistory } from "../data/useHistory.js";
import { useRecords } from "../data/useRecords.js";

export function useCostHistory(itemId) {
	const own = useHistory("costChange", { itemId });
	const records = useRecords("item", "recipe", "costChange");
	const ofRecipe = useMemo(
		() => records.get("recipe", itemId) && { records: recipeCostHistory(records, itemId) },
		[records, itemId],
	);
	return ofRecipe ?? own;
}
