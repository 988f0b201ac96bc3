/** One day's trading at the demo stall, from the float to the cash count. */
import { MINUTE } from "@awning/core/base/days.js";
import { add } from "@awning/core/base/decimal.js";
import { priceOrder } from "@awning/core/sales/pricing.js";

const FLOAT = "100";
const OPEN_STAGES = ["ready", "preparing", "preparing", "queued", "queued"];
const MISHAPS = {
	void: ["order.void", { reason: "Customer left", made: true }],
	refund: [
		"order.refund",
		{ lines: [{ index: 0, qty: 1 }], method: "wallet", reason: "Served cold", made: true },
	],
};

/** A market that `isOpen` still has its last few orders in the queue. */
export function trade({ random, queue }, market) {
	const { locationId, day, opens, closes, sellers, sales, costs, mishap, isOpen } = market;
	const place = { locationId, day };
	const [keeper] = sellers;
	queue.add(keeper, opens, ["cash.record", { ...place, kind: "float", amount: FLOAT }]);
	for (const [category, [amount, note]] of Object.entries(costs)) {
		const expense = { id: `${category}-${day}`, ...place, category, amount, note };
		queue.addAsOwner(opens, ["expense.save", expense]);
	}

	// The mean of two draws makes a rush in the middle of the day.
	const draw = () => random.between(opens, closes);
	const timeOf = (index) =>
		isOpen && index < OPEN_STAGES.length
			? Math.max(opens, closes - (index * 2 + 1) * MINUTE)
			: Math.round((draw() + draw()) / 2);
	const times = sales.map((sale, index) => timeOf(index)).sort((a, b) => a - b);
	const counters = new Map();
	let cash = FLOAT;
	sales.forEach((sale, index) => {
		const seller = sellers[random.between(0, sellers.length - 1)];
		const at = times[index];
		counters.set(seller, (counters.get(seller) ?? 0) + 1);
		const number = `${seller.account.letter}${counters.get(seller)}`;
		const orderId = queue.add(seller, at, ["order.sell", { ...sale, locationId, number }]);
		const later = Math.min(at + 4 * MINUTE, closes);
		const status = (isOpen && OPEN_STAGES[index - sales.length + OPEN_STAGES.length]) || "claimed";
		if (status !== "queued") {
			queue.add(seller, later, ["order.status", { orderId, status, seenAt: at }]);
		}
		const [type, details] = (index === 2 && MISHAPS[mishap]) || [];
		if (type) queue.add(seller, later, [type, { orderId, ...details }]);
		if (sale.payMethod === "cash" && type !== "order.void")
			cash = add(cash, priceOrder(sale).total);
	});
	if (isOpen) return;
	const amount = add(cash, random.weighted({ 0: 6, "-1": 1, 0.5: 1 }));
	queue.add(keeper, closes, ["cash.record", { ...place, kind: "count", amount }]);
}
