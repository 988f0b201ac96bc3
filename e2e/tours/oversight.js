/** The audit log, held work of every kind, and a cash-up that has moved on since its count. */
import { businessDay } from "@awning/core/base/days.js";
import { hire } from "../../dev/harness/actors.js";
import { openTeaStall, teaSale } from "../../server/tests/support/teaStall.js";
import { goTo, text } from "../support/screens.js";
import { scrollTo } from "../support/tours.js";

async function workAShift(owner, ben) {
	const { business } = await owner.records();
	const place = { locationId: owner.locationId, day: businessDay(Date.now(), business) };
	const id = await ben.send("cash.record", { ...place, kind: "float", amount: 100 });
	await ben.send("cash.correct", { id, amount: 80 });
	await ben.send("cash.record", { ...place, kind: "count", amount: 80 });
	const sale = teaSale(ben, {
		number: "B1",
		payMethod: "bank",
		discount: { type: "amount", value: 1 },
	});
	await ben.apply([sale, ben.command("order.method", { orderId: sale.id, payMethod: "cash" })]);
	await owner.setPlan("free");
	const lines = [{ itemId: "cup", counted: 7, at: Date.now() }];
	await ben.push([
		ben.command("expense.save", {
			...place,
			id: "gas",
			amount: 80,
			category: "utilities",
			supplier: "Gasco",
		}),
		ben.command("stock.count", { ...place, kind: "closing", lines }),
		ben.command("cash.record", { ...place, kind: "paidOut", amount: 5 }),
	]);
}

export default async function tour(demo, visit, { server, openPhone }) {
	await goTo(demo, "More", "Audit log");
	await visit("audit-log");

	const owner = await openTeaStall(server, { plan: "foodOpsPro" });
	const ben = await hire(server, owner, {
		rights: { sales: true, inventory: true, expenses: true },
	});
	const page = await openPhone(owner);
	await goTo(page, "More", "Audit log");
	await visit("audit-log-empty", page);
	await workAShift(owner, ben);
	await text(page, "Payment corrected · B1").waitFor();
	await visit("audit-log-corrections", page);
	await goTo(page, "More", "Cash-up");
	await visit("cash-since-count", page);
	await scrollTo(text(page, "Entries"));
	await visit("cash-corrected", page);
	await goTo(page, "Home", "Review held work");
	await visit("held-work", page);
	await scrollTo(text(page, "Stock count by Ben"));
	await visit("held-stock", page);
}
