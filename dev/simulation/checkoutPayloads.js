/** Random payments, and random payloads for the payment and tax settings. */
import { min, subtract } from "@awning/core/base/decimal.js";
import { paidBy } from "@awning/core/sales/checkout.js";
import { paymentBy } from "@awning/core/sales/payments.js";
import { methodsOf } from "@awning/core/sales/payMethods.js";

export const TAX_RATE_IDS = ["standard", "reduced"];

/** What a sale or a correction says of paying `total`: often whole, and sometimes split or tipped. */
export function randomlyPaid(total, business, { pick, chance }) {
	const first = chance(0.3) ? min(total, pick([1, 5, 10])) : total;
	const amounts = first === total ? [total] : [first, subtract(total, first)];
	return paidBy(
		amounts.map((amount) =>
			paymentBy(pick(methodsOf(business)), { amount, tip: chance(0.2) ? "2" : "0" }, business),
		),
	);
}

export function checkoutSettingMakers({ pick, chance }) {
	const methodId = pick(["Card", "Pix"]);
	return {
		"payMethod.save": () => ({
			id: methodId,
			name: methodId,
			kind: pick(["bank", "wallet"]),
			feePercent: pick(["", "1.69"]),
			qr: pick([undefined, null, "/9j/AAAA"]),
		}),
		"payMethod.delete": () => ({ id: methodId }),
		"taxRate.save": () => ({
			id: pick(TAX_RATE_IDS),
			name: "Tax",
			percent: pick(["0", "8.875", "20"]),
			eatInPercent: pick(["", "20"]),
			included: chance(0.5),
			isDefault: chance(0.8),
		}),
		"taxRate.delete": () => ({ id: pick(TAX_RATE_IDS) }),
	};
}
