/** The items in name order, and what each costs. */
import { useMemo } from "react";
import { unitCosts } from "@awning/core/catalogue/costing.js";
import { inNameOrder } from "../../utils/format.js";
import { useAll, useRecords } from "../data/useRecords.js";

export const useSortedItems = () => inNameOrder(useAll("item"));

/** A function from an item's id to its unit cost now: its recipe's if it has one, or null for none. */
export function useUnitCosts() {
	const records = useRecords("item", "recipe");
	return useMemo(() => unitCosts(records).inFull, [records]);
}
