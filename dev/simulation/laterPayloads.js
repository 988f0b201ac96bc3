/** Random payloads for debts and pre-orders. */
import { HOUR } from "@awning/core/base/days.js";
import { paymentBy, paymentsOf, returnBy } from "@awning/core/sales/payments.js";
import { methodsOf } from "@awning/core/sales/payMethods.js";
import { depositOn, leftToPay } from "@awning/core/sales/preOrders.js";

const UNKNOWN = { id: "unknown", total: "1", deposits: [] };

/** `sale` makes the payload of a sale. */
export function laterMakers(records, { pick, chance, between, now, sale }) {
	const { business } = records;
	const named = records.all("order").filter(({ customer }) => customer);
	const order = pick(named) ?? UNKNOWN;
	const preOrder = pick(records.all("preOrder")) ?? UNKNOWN;
	const { id } = preOrder;
	const orderId = order.id;
	const method = pick(methodsOf(business));
	const paid = (amount = String(between(1, 9))) => [
		paymentBy(method, { amount, tip: chance(0.2) ? "1" : "0" }, business),
	];
	const perhaps = (payments) => (chance(0.6) ? payments : []);
	const pickup = () => ({ customer: pick(["Jo", "Sam"]), pickupAt: now + between(1, 90) * HOUR });
	return {
		"order.collect": () => ({ orderId, payments: paid() }),
		"order.payBack": () => ({ orderId, payments: [returnBy(method, "2", business)] }),
		"order.undoPayment": () => ({ orderId, paymentId: paymentsOf(order).at(-1)?.id }),
		"order.writeOff": () => ({ orderId }),
		"order.undoWriteOff": () => ({ orderId }),
		"preOrder.take": () => ({ ...sale(), ...pickup(), payments: perhaps(paid()) }),
		"preOrder.change": () => ({ id, ...pickup(), seenAt: preOrder.arrangedAt }),
		"preOrder.deposit": () => ({ id, payments: paid() }),
		"preOrder.undoDeposit": () => ({ id, paymentId: pick(preOrder.deposits)?.id }),
		"preOrder.start": () => ({ id, payments: perhaps(paid(leftToPay(preOrder))) }),
		"preOrder.cancel": () => ({
			id,
			payments: perhaps([returnBy(method, depositOn(preOrder), business)]),
		}),
		"preOrder.reopen": () => ({ id, cancelId: preOrder.closed?.id }),
	};
}
