/** Locking a phone to selling, all that it then shows, and a queue with voided and unpaid orders. */
import { hire } from "../../dev/harness/actors.js";
import { openTeaStall, teaSale } from "../../server/tests/support/teaStall.js";
import { enterPin } from "../support/lock.js";
import { button, closeSheet, goTo, row, tab, text } from "../support/screens.js";
import { visitSheet } from "../support/tours.js";

async function takeOrders(owner) {
	const voided = teaSale(owner, { number: "A1", customer: "Mei" });
	const [tea] = voided.payload.lines;
	const options = [{ id: "half", name: "50%", groupName: "Sugar", price: "0" }];
	const lines = [
		{ ...tea, options, note: "Oat milk, extra hot" },
		{ ...tea, name: "Pork belly", weight: "0.25", weightUnit: "kg" },
		{ ...tea, name: "Cookie", handedOver: true },
	];
	await owner.apply([
		voided,
		owner.command("order.status", { orderId: voided.id, status: "preparing", seenAt: 0 }),
		owner.command("order.void", { orderId: voided.id, reason: "Customer left", made: false }),
		teaSale(owner, { number: "A2", lines }),
		teaSale(owner, { number: "A3", customer: "Jo", payLater: true, payments: [] }),
	]);
}

async function tourUnpaid(page, visit) {
	await goTo(page, "Queue");
	await button(page, "Take payment for A3").scrollIntoViewIfNeeded();
	await visit("unpaid", page);
	await visitSheet(visit, "take-payment", button(page, "Take payment for A3"));
	await goTo(page, "Today", "Owed");
	await visit("owed", page);
	await row(page, "Jo").click();
	await visit("debtor", page);
}

export const opensDemo = false;

export default async function tour(_demo, visit, { server, openPhone }) {
	const owner = await openTeaStall(server, { plan: "multiStall" });
	await hire(server, owner);
	await owner.addLocation("Pier");
	await takeOrders(owner);
	const page = await openPhone(owner);

	await goTo(page, "More", "Lock to selling");
	await visit("offer", page);
	await button(page, "Choose a PIN and lock").click();
	await enterPin(page);
	await visit("new-pin", page);
	await enterPin(page);
	await tab(page, "Unlock").waitFor();
	for (const name of ["Sell", "Queue", "Today"]) {
		await goTo(page, name);
		await visit(name.toLowerCase(), page);
	}
	await tourUnpaid(page, visit);

	await goTo(page, "Unlock");
	await visit("unlock", page);
	await enterPin(page);
	await tab(page, "Home").waitFor();
	await visit("unlocked", page);
	await button(page, "Lock to selling").click();
	await tab(page, "Unlock").waitFor();
	await button(page, /^Switch location: /).click();
	await enterPin(page, "1111".repeat(5));
	await text(page, "Too many wrong PINs.").waitFor();
	await visit("wait", page);
	await button(page, "Forgot the PIN?").click();
	await visit("forgotten", page);
	await closeSheet(page, "Forgotten PIN");
}
