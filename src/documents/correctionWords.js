/** What a correction changed about an order's payments, in words. */
import { t } from "@awning/core/language/messages.js";
import { methodName, sumOf } from "@awning/core/sales/payments.js";

function methodsIn(payments, money) {
	if (payments.length === 1) return methodName(payments[0]);
	return payments.map((payment) => `${methodName(payment)} ${money(payment.amount)}`).join(" + ");
}

/** A line for the methods and one for the tip, each only if it changed. */
export function correctionLines({ before, after }, money) {
	const from = methodsIn(before, money);
	const to = methodsIn(after, money);
	const oldTip = sumOf(before, "tip");
	const newTip = sumOf(after, "tip");
	return [
		from !== to && t("documents.correction.method", { from, to }),
		oldTip !== newTip && t("documents.correction.tip", { from: money(oldTip), to: money(newTip) }),
	].filter(Boolean);
}
