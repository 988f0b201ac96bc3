/** Paying later and pre-orders, from the checkout to their lists. It changes nothing. */
import { button, closeSheet, goTo, row, tab } from "../support/screens.js";
import { addToCart, choice } from "../support/selling.js";
import { scrollTo, visitSheet } from "../support/tours.js";

async function tourCheckout(page, visit) {
	await goTo(page, "Sell");
	await addToCart(page, "Pork bao", "Pork bao");
	await button(page, "Checkout").click();
	await button(page, "Pay later").click();
	await choice(page, "Rosa").click();
	await visit("pay-later");
	await closeSheet(page, "Pay later");
	await button(page, "Discard").click();
	await button(page, "Pre-order").click();
	await choice(page, "Rosa").click();
	await visit("pre-order-form");
	await button(page, "Take a deposit").click();
	await button(page, "Half").click();
	await visit("deposit");
}

export default async function tour(page, visit) {
	await goTo(page, "More", "Owed");
	await visit("list");
	await row(page, "Rosa (flowers)").click();
	await visit("customer");
	await visitSheet(visit, "payment", button(page, "Take payment"));
	await row(page, "4 × Pork bao").click();
	await visit("order");
	await scrollTo(row(page, "Undo $10.00 payment"));
	await visit("order-log");
	await visitSheet(visit, "refund", button(page, "Refund"));

	await goTo(page, "More", "Pre-orders");
	await visit("pre-orders");
	await tab(page, "Past").click();
	await visit("past");
	await tab(page, "Open").click();
	await row(page, "24 × Pork bao").click();
	await visit("pre-order");
	await visitSheet(visit, "start", button(page, "Start order"));
	await visitSheet(visit, "change", row(page, "Change time, name or note"));
	await visitSheet(visit, "cancel", row(page, "Cancel pre-order"));
	await tourCheckout(page, visit);
}
