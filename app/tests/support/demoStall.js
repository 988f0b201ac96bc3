/** The demo stall's menu with a little of every kind of history. Today is Saturday 9 January 2027. */
import { DAY } from "@awning/core/base/days.js";
import { createStall, saleOf } from "../../../dev/harness/stall.js";
import { menuCommands } from "../../../dev/demo/menu.js";

const here = { locationId: "main" };
const porkBao = (qty) => [{ productId: "pork-bao", name: "Pork bao", unitPrice: "4.5", qty }];

function buildStall() {
	const stall = createStall();
	const daysAgo = (days) => ({ createdAt: stall.now() - days * DAY });
	for (const [type, payload] of menuCommands("main")) stall.send(type, payload, daysAgo(30));
	const old = stall.sell(porkBao(10), { number: "B9" }, daysAgo(14));
	const claim = { orderId: old.id, status: "claimed", seenAt: old.createdAt };
	stall.send("order.status", claim, daysAgo(13));
	return stall;
}

export const emptyStall = () => createStall({ plan: "free" });

/** `ids` names the records whose ids come from their commands. */
export function demoStall() {
	const stall = buildStall();
	stall.addLocation("Old Town");
	stall.addStaff("Ben", { sales: true, inventory: false, expenses: false, backdate: false });
	stall.addStaff("Mia", { sales: false, inventory: true, expenses: false, backdate: false });
	stall.settle(stall.command("order.sell", saleOf("main", porkBao(3), { number: "C1" })), "Mia");
	const gas = { category: "utilities", amount: "22", note: "Gas bottle" };
	stall.send("expense.save", { id: "gas", ...here, day: stall.today(), ...gas });
	stall.send("event.save", {
		id: "fair",
		name: "Lantern Fair",
		...here,
		startDate: "2027-01-16",
		endDate: "2027-01-17",
		dailyGoal: "600",
		shifts: [{ memberId: "Ben", date: "2027-01-16" }],
	});
	const ids = {
		preOrder: stall.send("preOrder.take", {
			...saleOf("main", porkBao(20)),
			customer: "Priya",
			pickupAt: Date.parse("2027-01-30T15:00:00Z"),
		}),
		order: stall.sell(porkBao(2), { number: "B1", customer: "Noor" }).id,
		purchase: stall.send("purchase.record", {
			...here,
			supplier: "Harbour Wholesale",
			lines: [{ itemId: "lime", qty: "20", total: "6" }],
		}),
		run: stall.send("production.record", { ...here, itemId: "bun", batches: 1, qtyMade: 48 }),
		count: stall.send("stock.count", {
			...here,
			kind: "opening",
			lines: [{ itemId: "cup", counted: "298", at: stall.now() }],
		}),
	};
	return { ...stall, ids };
}
