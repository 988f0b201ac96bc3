/** A saved purchase's `lines`, and for the owner the `margins` that it moved, if they are known. */
import { useDeferredValue, useMemo } from "react";
import { marginsMovedBy, purchaseLines } from "@awning/core/stock/purchases.js";
import { useCan } from "../account/useBusiness.js";
import { useRecords } from "../data/useRecords.js";

export function usePurchaseDetail(purchase) {
	const records = useRecords("item", "recipe", "product", "costChange");
	// Costing the whole menu twice waits until the purchase itself is on screen.
	const isDrawn = useDeferredValue(true, false);
	const showsMargins = useCan("owner") && isDrawn;
	return {
		lines: useMemo(() => purchaseLines(records, purchase), [records, purchase]),
		margins: useMemo(
			() => (showsMargins ? marginsMovedBy(records, purchase) : null),
			[showsMargins, records, purchase],
		),
	};
}
