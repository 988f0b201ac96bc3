/** A van that takes cards, tips and tax, with no signal. */
import { DAY } from "@awning/core/base/days.js";
import { hire, signUp } from "../dev/harness/actors.js";
import { CARD } from "../dev/harness/checkoutStall.js";
import { drawProof } from "../server/tests/support/photos.js";
import { openTeaStall, teaSale } from "../server/tests/support/teaStall.js";
import { expect, test } from "./support/fixtures.js";
import { giveBack, openOrder } from "./support/orders.js";
import { button, expectSynced, field, goTo, row, sheet } from "./support/screens.js";
import { addToCart, amountBox, choice, lastSale, pay } from "./support/selling.js";
import { expectTexts } from "./support/supply.js";

test("staff take a card in one tap, a split, a QR code and a tip, and refund the split", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server, { plan: "foodOpsPro" });
	const qr = (await drawProof().resize(200).jpeg().toBuffer()).toString("base64");
	await owner.send("product.save", { id: "burger", name: "Burger", basePrice: "12.25" });
	await owner.send("payMethod.save", { ...CARD, oneTap: true });
	await owner.send("payMethod.save", { id: "pix", name: "Pix", kind: "bank", oneTap: true, qr });
	await owner.send("taxRate.save", {
		id: "vat",
		name: "VAT",
		percent: 20,
		included: true,
		isDefault: true,
	});
	await owner.send("business.update", { takesTips: true, cashRounding: "0.1" });
	const page = await openPhone(await hire(server, owner));
	await expectSynced(page);
	await goTo(page, "Sell");
	await page.context().setOffline(true);

	await addToCart(page, "Burger");
	await button(page, "Card").click();
	await expect(lastSale(page)).toHaveAccessibleName(/Paid \$12\.25 · Card/);

	await addToCart(page, "Burger");
	await button(page, "Pix").click();
	await expect(amountBox(page, "Send $12.25")).toBeVisible();
	await expect(page.getByRole("img", { name: "Payment QR code" })).toHaveJSProperty(
		"naturalWidth",
		200,
	);
	await button(page, "It has arrived").click();

	await addToCart(page, "Burger");
	await pay(page, {
		tendered: "15",
		beforePaying: (form) => button(form, "Keep the change").click(),
	});

	await addToCart(page, "Burger", "Burger");
	const number = await pay(page, {
		tendered: "10",
		async beforePaying(form) {
			await expect(button(form, "Record payment")).toBeDisabled();
			await button(form, "Pay the rest by…").click();
			await row(sheet(page, "Pay the rest by"), "Card").click();
			await expect(amountBox(page, "Left to pay $14.50")).toBeVisible();
		},
	});
	await openOrder(page, number);
	await expectTexts(page, "Includes VAT 20%", "$4.08", "Paid by cash", "Paid by Card");
	await button(page, "Refund").click();
	const refund = sheet(page, "Refund");
	await button(refund, "Select all").click();
	await expect(field(refund, "Amount by Card")).toHaveValue("14.50");
	await giveBack(refund, { made: false, reason: "Sold out", action: "Refund $24.50" });

	await page.context().setOffline(false);
	await goTo(page, "Sell");
	await expectSynced(page);
	const [{ figures }] = (await owner.records()).all("dayTotal");
	expect(figures).toMatchObject({
		sales: "30.63",
		tax: "6.12",
		tips: "2.7",
		rounding: "0.05",
		fees: "0.46",
	});
	expect(figures.methods.cash).toEqual({
		orders: "2",
		sales: "12.25",
		tips: "2.7",
		rounding: "0.05",
	});
});

test("today's refund of last week's order is found today, and follows its corrected method", async ({
	openPhone,
	server,
}) => {
	const owner = await openTeaStall(server);
	const sale = teaSale(owner, { number: "A7", backdatedTo: Date.now() - 7 * DAY });
	await owner.apply([sale]);
	const lines = [{ index: 0, qty: 1 }];
	await owner.send("order.refund", {
		orderId: sale.id,
		lines,
		method: "cash",
		reason: "Cold",
		made: true,
	});
	const page = await openPhone(owner);
	await expectSynced(page);
	await page.context().setOffline(true);
	await goTo(page, "More", "Orders");
	await button(page, /^Refund of A7/).click();
	await row(page, "Correct payment method").click();
	await page.getByRole("radio", { name: "Wallet" }).click();
	await expect(button(page, "Save correction")).toBeDisabled();
	await choice(page, "Wallet too").click();
	await button(page, "Save correction").click();
	await expectTexts(page, "Refunded $3.00 by wallet");
});
