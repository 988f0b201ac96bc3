/** The menu under its categories, in the owner's order: all of it, or what one location offers. */
import { useMemo } from "react";
import { isOfferedAt } from "@awning/core/catalogue/products.js";
import { inNameOrder } from "../../utils/format.js";
import { groupByCategory } from "../../utils/groupByCategory.js";
import { useRecords } from "../data/useRecords.js";

export function useShelves(locationId) {
	const records = useRecords("product");
	return useMemo(() => {
		const isShown = (product) =>
			locationId ? isOfferedAt(product, locationId) : !product.archived;
		return groupByCategory(inNameOrder(records.all("product")).filter(isShown), records.business);
	}, [records, locationId]);
}
