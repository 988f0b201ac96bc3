/** The Sell tab with each of its sheets, and the Queue. */
import { MINUTE } from "@awning/core/base/days.js";
import { signUp } from "../../dev/harness/actors.js";
import { addDemoMenu } from "../support/counter.js";
import { button, closeSheet, field, goTo } from "../support/screens.js";
import { addToCart, choice, giveDiscount, orderCard, pay, tile } from "../support/selling.js";

async function tourCart(page, visit) {
	const isPhone = page.viewportSize().width < 600;
	await addToCart(page, "Pork bao", "Pork bao");
	await tile(page, "Milk tea").click();
	await choice(page, "Pearls").click();
	await visit("options");
	await button(page, /^Add \$/).click();
	await visit("grid");

	await button(page, "Checkout").click();
	await visit("checkout");
	await choice(page, "$20.00").click();
	await visit("checkout-cash");
	await field(page, "Cash received").fill("5");
	await visit("checkout-short");
	await choice(page, "Wallet").click();
	await visit("checkout-wallet");
	const backdate = page.getByRole("switch", { name: "Backdate this sale" });
	await backdate.click();
	await button(page, /^Date/).scrollIntoViewIfNeeded();
	await visit("checkout-backdate");
	await backdate.click();
	await closeSheet(page, "Checkout");

	if (isPhone) await button(page, /^Cart: /).click();
	await button(page, /^Edit Pork bao/).click();
	await giveDiscount(page, "Item discount", "10%");
	await visit("line");
	await button(page, /^Item discount/).click();
	await visit("discount");
	await closeSheet(page, "Item discount");
	await button(page, /^Update /).click();
	await visit("cart");
	await button(page, "Park").click();
	await button(page, "1 parked cart").click();
	await visit("parked");
	await closeSheet(page, "Parked carts");
	await button(page, "Sold out").click();
	await button(page, "Variants and options: Limeade").click();
	await page.getByRole("switch", { name: "Less" }).click();
	await visit("sold-out");
	await page.getByRole("switch", { name: "Less" }).click();
	await closeSheet(page, "Sold out");
	await tile(page, "Roast pork").click();
	await field(page, "Weight").fill("0.25");
	await button(page, "Write a note").click();
	await visit("weight");
	await closeSheet(page, "Roast pork");
}

async function tourNewStall(page, visit, owner) {
	const { locationId } = owner;
	await goTo(page, "Sell");
	await visit("no-products", page);
	await goTo(page, "Queue");
	await visit("queue-empty", page);

	await addDemoMenu(owner);
	await owner.send("product.soldOut", { productId: "tofu-bao", locationId, soldOut: true });
	const lines = [{ productId: "limeade", name: "Limeade", qty: 3, unitPrice: "3" }];
	const forgotten = { locationId, number: "Z9", currency: "USD", payMethod: "cash", lines };
	await owner.send("order.sell", forgotten, Date.now() - 40 * MINUTE);
	await goTo(page, "Sell");
	await addToCart(page, ["Milk tea", "Large", "Pearls"], "Pork bao");
	const number = await pay(page, { tendered: "20", customer: "Mei", note: "No coriander" });
	await visit("last-sale", page);
	await addToCart(page, "Chicken bao");
	await visit("next-sale", page);

	await goTo(page, "Queue");
	await orderCard(page, "Z9").waitFor();
	await page.context().setOffline(true);
	await orderCard(page, number).click();
	await visit("queue-offline", page);
}

export default async function tour(page, visit, { server, openPhone }) {
	await goTo(page, "Queue");
	await visit("queue");
	await button(page, /to make/).click();
	await visit("left-to-make");
	await closeSheet(page, "Left to make");
	await goTo(page, "Sell");
	await visit("start");
	await tourCart(page, visit);
	const owner = await signUp(server);
	await tourNewStall(await openPhone(owner), visit, owner);
}
