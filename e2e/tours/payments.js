/** The payment and tax settings, and the checkout, order and cash-up of a stall that uses them all. */
import { CHECKOUT_SETTINGS } from "../../dev/demo/checkout.js";
import { signUp } from "../../dev/harness/actors.js";
import { addDemoMenu } from "../support/counter.js";
import { openOrder } from "../support/orders.js";
import { choosePhoto } from "../support/photos.js";
import { button, closeSheet, field, goTo, row, sheet } from "../support/screens.js";
import { addToCart, choice, lastSale, orderCard } from "../support/selling.js";
import { scrollTo, visitSheet } from "../support/tours.js";

async function tourSettings(page, visit) {
	await goTo(page, "More", "Settings", "Payments");
	await row(page, "Wallet").click();
	await field(page, "Name").fill("Venmo");
	await page.getByRole("switch", { name: "Ask for a reference" }).click();
	await choosePhoto(page);
	await button(page, "Remove QR code").waitFor();
	await visit("method");
	await button(page, "Save").click();
	await page.getByRole("combobox", { name: "Cash rounding" }).selectOption({ index: 3 });
	await visit("settings");
	await goTo(page, "More", "Settings", "Tax");
	await page.getByRole("switch", { name: "Eat in or takeaway" }).click();
	await visit("tax");
	await visitSheet(visit, "rate", row(page, "Sales tax 6%"));
	await goTo(page, "More", "Menu", "Pork bao");
	await visit("product");
}

async function tourSale(page, visit) {
	await goTo(page, "Sell");
	await addToCart(page, "Pork bao", "Pork bao", "Pork bao");
	await choice(page, "Eat in").click();
	await visit("cart");
	await button(page, "Checkout").click();
	await choice(page, "$20.00").click();
	await visit("change");
	await field(page, "Cash received").fill("5");
	await visit("short");
	await button(page, "Pay the rest by…").click();
	await visit("rest");
	await row(sheet(page, "Pay the rest by"), "Venmo").click();
	await choice(page, "10%").click();
	await visit("split");
	await button(page, "Show QR code").click();
	await visit("qr");
	await button(page, "It has arrived").click();
	const [, number] = (await lastSale(page).getAttribute("aria-label")).match(/^Order (\w+)/);

	await goTo(page, "Queue");
	await orderCard(page, number).getByText("Eat in").scrollIntoViewIfNeeded();
	await visit("eat-in");
	await openOrder(page, number);
	await visit("order");
	await visitSheet(visit, "correction", row(page, "Correct payment method"));
	await button(page, "Refund").click();
	await visit("refund");
	await closeSheet(page, "Refund");
	await goTo(page, "More", "Cash-up");
	await scrollTo(page.getByRole("group", { name: "Sales", exact: true }));
	await visit("cash-up");
	await goTo(page, "More", "Insights");
	await scrollTo(page.getByRole("group", { name: "Profit summary" }));
	await visit("insights");
}

export const opensDemo = false;

export default async function tour(demo, visit, { server, openPhone }) {
	const owner = await signUp(server);
	await addDemoMenu(owner);
	for (const setting of CHECKOUT_SETTINGS) await owner.send(...setting);
	const page = await openPhone(owner);
	await tourSettings(page, (stop) => visit(stop, page));
	await tourSale(page, (stop) => visit(stop, page));
}
