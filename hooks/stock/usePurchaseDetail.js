/** A saved purchase's `lines`, and for the owner the `margins` that it moved, if they are known. */
import { useMemo } from "react";
import { marginsMovedBy, purchaseLines } from "@awning/core/stock/purchases.js";
import { useCan } from "../account/useBusiness.js";
import { useRecords } from "../data/useRecords.js";

export function usePurchaseDetail(purchase) {
	const records = useRecords("item", "recipe", "product", "costChange");
	const showsMargins = useCan("owner");
	return {
		lines: useMemo(() => purchaseLines(records, purchase), [records, purchase]),
		margins: useMemo(
			() => (showsMargins ? marginsMovedBy(records, purchase) : null),
			[showsMargins, records, purchase],
		),
	};
}
