/** Multiples, copies, making ahead, cups, and an invite that is found without its link. */
import { expect } from "@playwright/test";
import { newEmail, signUp } from "../../dev/harness/actors.js";
import { addLatteBar } from "../../dev/harness/latteBar.js";
import { openProduct, pick, toggle } from "../support/menu.js";
import {
	badge,
	button,
	closeSheet,
	field,
	fillIn,
	goTo,
	row,
	signInAs,
	text,
} from "../support/screens.js";
import { fillQuantity } from "../support/stock.js";
import { scrollTo } from "../support/tours.js";

export const opensDemo = false;

export default async function tour(_demo, visit, { server, openPhone }) {
	const owner = await signUp(server, { plan: "foodOpsPro" });
	await addLatteBar(owner);
	const page = await openPhone(owner);
	await openProduct(page, "Vanilla latte");
	await scrollTo(field(page, "Small cup"));
	await visit("pieces", page);
	await row(page, "Large").click();
	await scrollTo(field(page, "Times the recipe"));
	await visit("multiple", page);
	await closeSheet(page, "Edit variant");
	await button(page, "Copy to other products").click();
	await page.getByRole("radio", { name: "Vanilla syrup" }).click();
	await page.getByRole("checkbox", { name: "Almond latte" }).click();
	await visit("copy", page);
	await button(page, "Copy to 1 product").click();
	await text(page, "Recipe copied to 1 product").waitFor();

	await goTo(page, "More", "Menu", "Add product");
	await fillIn(page, { Name: "Cold brew", Price: "4", "What you pay for one": "1" });
	await visit("plain-cost", page);
	await toggle(page, "I make this ahead").click();
	await pick(page, "Add to the batch", "Beans");
	await fillQuantity(page, "Beans", "1½ cup");
	await field(page, "One cup weighs").fill("85");
	await visit("cup-weight", page);
	await button(page, "Save weight").click();
	await text(page, "That is 127.5 g.").waitFor();
	await scrollTo(field(page, "Beans"));
	await visit("made-ahead", page);

	const email = newEmail();
	const assignments = [{ locationId: owner.locationId }];
	await owner.http.post("/invites", { name: "Ben", email, rights: { sales: true }, assignments });
	const invited = await openPhone();
	await signInAs(invited, server, email);
	await button(invited, "Join Night Owl").waitFor();
	await visit("invited", invited);
	await button(invited, "Join Night Owl").click();
	await expect(badge(invited)).toBeVisible();
}
