/** Order history, an order with its sheets, and cash-up. */
import { saleOf } from "../../dev/harness/stall.js";
import { signUp } from "../../dev/harness/actors.js";
import { drawProof, uploadPhoto } from "../../server/tests/support/photos.js";
import { enterCash, openOrder } from "../support/orders.js";
import { button, goTo, row, text } from "../support/screens.js";
import { scrollTo, visitSheet } from "../support/tours.js";

const BAO = { productId: "bao", name: "Pork bao", unitPrice: "4.5", qty: 3 };
const TEA = {
	productId: "tea",
	name: "Milk tea",
	variantName: "Large",
	options: [{ id: "pearls", name: "Pearls", price: "0.5" }],
	unitPrice: "5",
	discount: { type: "amount", value: "1" },
};

async function trade(owner) {
	const sell = (lines, rest) => owner.send("order.sell", saleOf(owner.locationId, lines, rest));
	const discount = { type: "percent", value: "10" };
	const proved = { payMethod: "wallet", proofPhotoId: "proof", customer: "Mia", note: "No chilli" };
	const orderId = await sell([BAO, TEA], { number: "A1", discount, ...proved });
	const photo = await drawProof().png().toBuffer();
	await uploadPhoto(owner, { id: "proof", kind: "order", recordId: orderId }, photo);
	const refund = { lines: [{ index: 0, qty: 1 }], method: "cash", reason: "Dropped", made: true };
	await owner.send("order.refund", { orderId, ...refund });
	const mistake = await sell([TEA], { number: "A2", payMethod: "bank", proofPhotoId: "late" });
	await owner.send("order.void", { orderId: mistake, reason: "Payment failed", made: false });
	await sell([BAO], { number: "A3", tendered: "20" });
}

export default async function tour(demo, visit, { server, openPhone }) {
	await goTo(demo, "More", "Orders");
	await visit("history");
	await goTo(demo, "More", "Cash-up");
	await visit("cash-up");

	const owner = await signUp(server);
	const page = await openPhone(owner);
	await goTo(page, "More", "Orders");
	await visit("history-empty", page);
	await trade(owner);
	await row(page, "A3").waitFor();
	await visit("history-changed", page);
	await page.getByRole("searchbox", { name: "Search orders" }).fill("ramen");
	await button(page, "Clear filters").waitFor();
	await visit("history-no-match", page);

	await openOrder(page, "A1 · Mia");
	await visit("ticket", page);
	await visitSheet(visit, "photo", button(page, "Open: Proof photo"));
	await text(page, /^Refunded \$/).scrollIntoViewIfNeeded();
	await visit("change-log", page);
	await visitSheet(visit, "refund", button(page, "Refund"));
	await openOrder(page, "A2");
	await text(page, "Not uploaded yet").waitFor();
	await visit("voided", page);
	await row(page, "Undo void").click();
	await visit("undo-void", page);
	await button(page, "Undo it").click();
	await scrollTo(text(page, "Undone"));
	await visit("void-undone", page);
	await openOrder(page, "A3");
	await visitSheet(visit, "method", row(page, "Correct payment method"));
	await visitSheet(visit, "void", row(page, "Void order"));

	await goTo(page, "More", "Cash-up");
	await visitSheet(visit, "pay-out", button(page, "Pay out"));
	await enterCash(button(page, "Set float"), "50");
	await enterCash(button(page, "Count cash"), "58", "Counted twice");
	await visit("counted", page);
	await visitSheet(visit, "correct-entry", row(page, "Cash count"));
}
