/** Taking an amount: by which method, with what tip, and in how many parts. */
import { useState } from "react";
import { add, isPositive } from "@awning/core/base/decimal.js";
import { readCheckout, readTip } from "@awning/core/sales/checkout.js";
import { methodKey } from "@awning/core/sales/payments.js";
import { CASH, methodsOf } from "@awning/core/sales/payMethods.js";
import { useBusiness } from "../account/useBusiness.js";
import { useFormat } from "../data/useFormat.js";

const UNTYPED = { received: "", reference: "", isPartial: false };

/**
 * All that `readCheckout` gives, with what was `typed` and the ways to change it. An earlier order
 * may be in another `currency` than the business's.
 */
export function usePayment(total, currency) {
	const business = { ...useBusiness(), ...(currency && { currency }) };
	const format = useFormat();
	const [typed, setTyped] = useState({ ...UNTYPED, key: "cash", tip: "", earlier: [] });
	const type = (changes) => setTyped((before) => ({ ...before, ...changes }));

	const methods = methodsOf(business);
	const method = methods.find((offered) => methodKey(offered) === typed.key) ?? CASH;
	const { tip, error: tipError } = readTip(typed.tip, business.currency);
	const read = readCheckout({ ...typed, method, tip }, total, business);
	const { change = "0" } = read.tender;

	return {
		...read,
		paid: tipError ? undefined : read.paid,
		payments: [...typed.earlier, read.payment],
		total,
		change,
		typed,
		type,
		methods,
		method,
		isCash: method.kind === "cash",
		tip,
		tipError,
		choose: (next) => type({ ...UNTYPED, key: methodKey(next) }),
		payRestBy: (next) =>
			type({ ...UNTYPED, key: methodKey(next), earlier: [...typed.earlier, read.part] }),
		removePart: (part) =>
			type({ ...UNTYPED, earlier: typed.earlier.filter((other) => other !== part) }),
		canKeepChange: business.takesTips && isPositive(change),
		keepChange: () => type({ tip: format.typed(add(tip, change)) }),
		dirty: typed.earlier.length > 0 || typed.reference !== "",
	};
}
