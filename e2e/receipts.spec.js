/** Undoing the last sale, printing with no signal, and what an accountant is sent. */
import { hire, signUp } from "../dev/harness/actors.js";
import { CARD } from "../dev/harness/checkoutStall.js";
import { readShared } from "./support/files.js";
import { expect, test } from "./support/fixtures.js";
import { sharedText } from "./support/orders.js";
import { button, expectSynced, goTo, row } from "./support/screens.js";
import { addToCart, choice, lastSale, sell } from "./support/selling.js";
import { restart } from "./support/storage.js";

async function openVan(server) {
	const owner = await signUp(server, { plan: "foodOpsPro" });
	await owner.send("product.save", { id: "burger", name: "Burger", basePrice: "12.25" });
	await owner.send("payMethod.save", { ...CARD, oneTap: true });
	await owner.send("business.update", { taxNumber: "VAT <123>", receiptFooter: "Come again" });
	return owner;
}

test("a sale is undone in two taps, and the rest reach the accountant", async ({
	openPhone,
	server,
}) => {
	const page = await openPhone(await openVan(server));
	await goTo(page, "Sell");
	await addToCart(page, "Burger");
	await button(page, "Exact cash").dblclick();
	await button(page, "Undo sale").click();
	await expect(page.getByText("Give back $12.25 by cash.")).toBeVisible();
	await button(page, "Undo and restock").click();
	await expect(page.getByText("Tap a product to start an order")).toBeVisible();

	await addToCart(page, "Burger");
	await button(page, "Card").click();
	await expect(lastSale(page)).toHaveAccessibleName(/Paid \$12\.25 · Card$/);
	expect(await sharedText(page, "Receipt", "Print a page")).toContain("VAT &lt;123&gt;");
	await button(page, /^Open order /).click();
	await expect(page.getByRole("group", { name: "Receipt" })).toContainText("Paid by Card");

	await goTo(page, "More", "Insights");
	await choice(page, "Quarter").click();
	const summary = await sharedText(page, "Share summary");
	expect(summary).toContain("Net sales: $12.25");
	expect(summary).toContain("Estimated profit: $12.04");
	await button(page, "Previous quarter").click();
	expect(await sharedText(page, "Share summary")).toContain("Net sales: $0.00");

	await goTo(page, "More", "Settings", "Export", "Payments");
	const payments = (await readShared(button(page, "Share CSV"))).trim().split("\r\n");
	expect(payments.slice(1)).toEqual([
		expect.stringContaining("Sale,Card,Bank,12.25,0,0,12.25,0.21"),
	]);
});

test("staff print at each sale offline, and a failed ticket waits to be asked for", async ({
	openPhone,
	server,
}) => {
	const page = await openPhone(await hire(server, await openVan(server)));
	const paper = page.getByRole("group", { name: "Printed paper" });
	await expectSynced(page);
	await goTo(page, "More", "Settings", "Printer");
	await button(page, "Find a printer").click();
	await row(page, "Switched-off printer").click();
	await page.getByRole("switch", { name: "Kitchen ticket" }).click();
	const number = await sell(page, ["Burger"]);
	await expect(page.getByText(`Kitchen ticket ${number} didn't print.`)).toBeVisible();

	await restart(page);
	await button(page, "1 not printed").click();
	await page.context().setOffline(true);
	await row(page, "Switched-off printer").click();
	await row(page, "On-screen printer").click();
	await page.getByRole("switch", { name: "Receipt" }).click();
	await expect(paper).toHaveCount(0);
	await button(page, "Print again").click();
	await expect(paper).toHaveText([new RegExp(`${number}.*1 x Burger`)]);
	await button(page, "Tear off").click();

	await sell(page, ["Burger", "Burger"]);
	await expect(paper).toHaveText([
		/^[^$]*2 x Burger[^$]*$/,
		/VAT <123>.*Total\s+\$24\.50.*Come again/,
	]);
	if (process.env.SCREENSHOTS)
		await page.screenshot({ path: `${process.env.SCREENSHOTS}/paper.png` });
});
