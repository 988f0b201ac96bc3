/** The menu under its categories, in the owner's order: all of it, or what one location offers. */
import { useMemo } from "react";
import { shelvesAt } from "@awning/core/catalogue/shelves.js";
import { useRecords } from "../data/useRecords.js";

export function useShelves(locationId) {
	const records = useRecords("product");
	return useMemo(() => shelvesAt(records, locationId), [records, locationId]);
}
