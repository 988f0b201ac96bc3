/** The choice of one method or a split, for a `total` that is refunded or corrected on an order. */
import { useState } from "react";
import { isZero } from "@awning/core/base/decimal.js";
import { methodsFor } from "@awning/core/sales/payMethods.js";
import { readShares } from "@awning/core/sales/shares.js";
import { useBusiness } from "../account/useBusiness.js";
import { useFormat } from "../data/useFormat.js";

/** A split follows the `suggested` amounts until one is typed. `shares` is missing while they are wrong. */
export function useShares(order, { total, firstKey, suggested }) {
	const business = useBusiness();
	const format = useFormat();
	const [key, setKey] = useState(firstKey);
	const [typed, setTyped] = useState(null);
	const { currency } = order;
	const methods = methodsFor(order, business);
	const spell = ([method, amount]) => [method, isZero(amount) ? "" : format.typed(amount)];
	const amounts = typed ?? Object.fromEntries(Object.entries(suggested).map(spell));
	const read = readShares({ key, amounts }, methods, total, currency);
	return {
		methods,
		firstKey,
		key,
		setKey,
		shares: read.shares,
		split: { methods, currency, value: amounts, onChange: setTyped, read },
		dirty: key !== firstKey || typed !== null,
		/** The business's rounding and fees, in the order's own currency. */
		terms: { ...business, currency },
	};
}
