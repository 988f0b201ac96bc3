/** A stall in memory whose sales go through a cart and the checkout, as a phone's do. */
import { saleLine } from "@awning/core/catalogue/products.js";
import { totalId } from "@awning/core/records/kinds.js";
import { newCart, priceCart, saleOfCart, withDeals } from "@awning/core/sales/cart.js";
import { cashUp } from "@awning/core/sales/cashUp.js";
import { readCheckout } from "@awning/core/sales/checkout.js";
import { CASH } from "@awning/core/sales/payMethods.js";
import { createStall } from "./stall.js";

export const CARD = { id: "card", name: "Card", kind: "bank", feePercent: "1.69" };

export function createCheckoutStall(settings) {
	const stall = createStall(settings);
	const business = () => stall.records().business;
	stall.send("payMethod.save", CARD);
	const change = (type, order, payload, options) => {
		stall.send(type, { orderId: order.id, ...payload }, options);
		return stall.get("order", order.id);
	};
	const read = (total, typed) =>
		readCheckout({ earlier: [], method: CASH, received: "", ...typed }, total, business());
	const why = { reason: "Mistake", made: false };
	return {
		...stall,
		business,
		read,

		/** A cart of `{ [productId]: qty }`. */
		cartOf: (quantities, details) =>
			withDeals(
				{
					...newCart("cart"),
					lines: Object.entries(quantities).map(([id, qty]) =>
						saleLine(stall.get("product", id), { qty }, "main", business()),
					),
					...details,
				},
				stall.records(),
				"main",
			),

		/** Returns the order. `typed` is what `readCheckout` takes, and is exact cash if left out. */
		checkOut(cart, typed) {
			const { currency } = business();
			const { paid } = read(priceCart(cart, currency).total, typed);
			const sale = saleOfCart(cart, { ...paid, currency, locationId: "main" });
			return stall.get("order", stall.send("order.sell", sale));
		},

		// Each of these returns the order as it is afterwards.
		correct: (order, payload, options) => change("order.method", order, payload, options),
		cancel: (order) => change("order.void", order, why),
		refund: (order, payload) =>
			change("order.refund", order, {
				...why,
				method: "cash",
				lines: [{ index: 0, qty: 1 }],
				...payload,
			}),

		cashUp: (day = stall.today()) => cashUp(stall.get("tillTotal", totalId("main", day)), []),
		dayTotals: () => stall.records().all("dayTotal"),
	};
}
