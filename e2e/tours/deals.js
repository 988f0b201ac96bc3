/** The demo stall's deals and saved discounts: their editors, the till and Insights. */
import { SIZE } from "../../constants/scales.js";
import { button, closeSheet, expectSynced, field, goTo, row, sheet } from "../support/screens.js";
import { cartStrip, choice, pay, tile } from "../support/selling.js";
import { scrollTo, visitSheet } from "../support/tours.js";

export default async function tour(page, visit) {
	await goTo(page, "More", "Deals and discounts");
	await visit("list");
	await row(page, "Lunch deal").click();
	await visit("deal");
	await button(page, /^From: /)
		.first()
		.click();
	await visit("products");
	await button(page, "Done").click();
	await closeSheet(page, "Edit deal");
	await visitSheet(visit, "discount", row(page, "Senior"));

	await goTo(page, "Sell");
	await tile(page, "Lunch deal").click();
	await sheet(page, "Lunch deal").getByRole("radio").first().click();
	await choice(page, "Milk tea").click();
	await visit("choice");
	await button(page, "Add to cart").click();
	const hasStrip = page.viewportSize().width < SIZE.wideFrom;
	if (hasStrip) await cartStrip(page).click();
	await button(page, /^Order discount: /).click();
	await visit("saved");
	await choice(page, "Last hour").click();
	await button(page, /^Order discount: /).click();
	await choice(page, "Senior").click();
	await field(page, "ID number").fill("SC-2041");
	await visit("id");
	await button(sheet(page, "Senior"), "Apply").click();
	await visit("cart");
	if (hasStrip) await closeSheet(page, "Cart");
	await visit("till");
	await pay(page);
	await button(page, "End").click();
	await button(page, "End").waitFor({ state: "hidden" });
	await expectSynced(page);

	await goTo(page, "More", "Insights");
	await scrollTo(page.getByRole("region", { name: "Deals and discounts" }));
	await visit("insights");
}
