/** The order history: its window, its filters, and orders older than a phone keeps. */
import { DAY } from "@awning/core/base/days.js";
import { saleOf } from "../dev/harness/stall.js";
import { hire, signUp } from "../dev/harness/actors.js";
import { expect, test } from "./support/fixtures.js";
import { enterCash, giveBack, openOrder } from "./support/orders.js";
import { choosePhoto, expectPhoto } from "./support/photos.js";
import { button, expectSynced, goTo, row, sheet, text } from "./support/screens.js";

function sell(seller, number, { daysAgo, name = "Tea", ...rest } = {}) {
	const lines = [{ productId: "tea", name, unitPrice: "3", qty: 2 }];
	const backdatedTo = daysAgo ? Date.now() - daysAgo * DAY : null;
	return seller.send(
		"order.sell",
		saleOf(seller.locationId, lines, { number, backdatedTo, ...rest }),
	);
}

const expectListed = (page, titles) => expect(text(page, /^[AB]\d+( · .+)?$/)).toHaveText(titles);

test("acceptance 12: on Free, a sale of 40 days ago is not listed, and returns on upgrade", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server);
	for (const daysAgo of [40, 31, 30, 0]) await sell(owner, `A${daysAgo}`, { daysAgo });
	const page = await openPhone(owner);
	await goTo(page, "More", "Orders");
	await expectListed(page, ["A0", "A30"]);
	await expect(text(page, "The last 31 days")).toBeVisible();

	await owner.setPlan("stallPro");
	await expectListed(page, ["A0", "A30", "A31", "A40"]);
	await row(page, "A40").click();
	await expect(page.getByRole("group", { name: "Receipt" })).toContainText("Total$6.00");
});

test("search and filters reach both the phone's orders and the server's", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server, { plan: "foodOpsPro" });
	const ben = await hire(server, owner, { rights: { sales: true, backdate: true } });
	await sell(owner, "A1", { daysAgo: 20, name: "Mango rice", payMethod: "wallet" });
	await sell(ben, "B1", { daysAgo: 5 });
	await sell(owner, "A2", { customer: "Mr Mango" });
	await sell(ben, "B2", { payMethod: "wallet" });
	const page = await openPhone(owner);
	await goTo(page, "More", "Orders");
	await page.getByRole("searchbox", { name: "Search orders" }).fill(" MANGO");
	await expectListed(page, ["A2 · Mr Mango", "A1"]);
	await page.getByRole("combobox", { name: "Sold by" }).selectOption({ label: "Ben" });
	await button(page, "Clear filters").click();
	await page.getByRole("radio", { name: "7 days" }).click();
	await expectListed(page, ["B2", "A2 · Mr Mango", "B1"]);
	await page.getByRole("combobox", { name: "Sold by" }).selectOption({ label: "Ben" });
	await expectListed(page, ["B2", "B1"]);
	await page.getByRole("combobox", { name: "Payment method" }).selectOption({ label: "Cash" });
	await expectListed(page, ["B1"]);
});

test("an old order refunded offline can't be refunded blind again, and counts today", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server);
	await sell(owner, "A1", { daysAgo: 10 });
	const page = await openPhone(owner);
	await openOrder(page, "A1");
	await button(page, "Refund").click();
	await page.context().setOffline(true);
	await button(page, "Refund $0.00").click();
	await expect(text(page, "Choose what to refund.")).toBeVisible();
	await button(page, "Increase Tea").click();
	await giveBack(sheet(page, "Refund"), { made: true, reason: "Cold", action: "Refund $3.00" });
	await expect(text(page, /^Your change is saved on this phone/)).toBeVisible();
	await expect(button(page, "Refund")).toBeHidden();
	await page.context().setOffline(false);
	await expect(text(page, "Refunded $3.00 by cash")).toBeVisible();

	await goTo(page, "More", "Cash-up");
	await enterCash(button(page, "Set float"), "50");
	await expect(text(page, "$47.00")).toBeVisible();
	await row(page, "Float").click();
	await button(page, "Remove").click();
	await button(page.getByRole("dialog", { name: "Remove this entry?" }), "Remove").click();
	await enterCash(button(page, "Set float"), "50");
	await expect(text(page, "$47.00")).toBeVisible();
	await button(page, "Previous day").click();
	await expect(button(page, "Set float")).toBeVisible();
});

test("a proof can be added later, needs a connection once uploaded, and can be removed", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server);
	await sell(owner, "A1", { payMethod: "bank" });
	const page = await openPhone(owner);
	await openOrder(page, "A1");
	await choosePhoto(page);
	await expectPhoto(page, "Proof photo");
	await goTo(page, "More");
	await expectSynced(page);
	await page.context().setOffline(true);
	await openOrder(page, "A1");
	await expect(text(page, "This photo needs a connection")).toBeVisible();
	await page.context().setOffline(false);
	await button(page, "Open: Proof photo").click();
	await expectPhoto(sheet(page, "Proof photo"), "Proof photo");
	await button(page, "Close").click();
	await button(page, "Remove photo").click();
	await button(page, "Remove").click();
	await expect(text(page, /^Proof photo (added|removed)$/)).toHaveCount(2);
});
