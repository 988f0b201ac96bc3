/** A stall that lets regulars pay later and takes orders ahead, with no signal. */
import { DAY } from "@awning/core/base/days.js";
import { signUp } from "../dev/harness/actors.js";
import { saleOf } from "../dev/harness/stall.js";
import { expect, test } from "./support/fixtures.js";
import { readShared } from "./support/files.js";
import { enterPin, lockPhone } from "./support/lock.js";
import { button, expectSynced, field, goTo, row, sheet, text } from "./support/screens.js";
import { addToCart, amountBox, choice, lastSale, orderCard } from "./support/selling.js";

test("a debt and a pre-order are taken and settled offline, on Free", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server);
	await owner.send("product.save", { id: "cake", name: "Cake", basePrice: "300" });
	const page = await openPhone(owner);
	await expectSynced(page);
	await goTo(page, "More");
	await expect(row(page, "Orders")).toBeVisible();
	await expect(row(page, "Owed").or(row(page, "Pre-orders"))).toHaveCount(0);
	await owner.send("preOrder.take", {
		...saleOf(owner.locationId, [{ productId: "Tart", unitPrice: "20" }]),
		customer: "Sam",
		pickupAt: Date.now() + 3 * DAY,
		payments: [{ kind: "wallet", amount: "5" }],
	});
	await expect(row(page, "Pre-orders")).toBeVisible();
	await page.context().setOffline(true);
	await goTo(page, "More", "Settings", "Payments");
	for (const name of ["Pay later", "Pre-orders"]) await page.getByRole("switch", { name }).click();

	await goTo(page, "Sell");
	await addToCart(page, "Cake");
	await button(page, "Checkout").click();
	await field(page, "Cash received").fill("50");
	await button(page, "Pay later").click();
	await button(page, "Record as unpaid").click();
	await expect(text(page, "Enter a name.")).toBeVisible();
	await field(sheet(page, "Pay later"), "Customer name").fill("Jo");
	await button(page, "Record as unpaid").click();
	await expect(lastSale(page)).toHaveAccessibleName(/\$250\.00 unpaid/);

	await addToCart(page, "Cake");
	await button(page, "Checkout").click();
	await button(page, "Pre-order").click();
	await choice(page, "Jo").click();
	await button(page, "Take a deposit").click();
	await field(page, "Deposit").fill("100");
	await button(sheet(page, "Take a deposit"), "Record payment").click();

	await goTo(page, "Queue");
	await expect(orderCard(page, "B1")).toContainText("Unpaid $250.00");
	await button(page, /1 pre-order/).click();
	await button(page, "Start order").click();
	await expect(amountBox(page, "To pay $200.00")).toBeVisible();
	await button(page, "Start now, pay at pickup").click();
	await goTo(page, "Queue");
	await button(page, "Take payment for B2").click();
	await field(page, "Cash received").fill("250");
	await button(page, "Record payment").click();
	await expect(text(page, "Recorded. The change is $50.00.")).toBeVisible();
	await expect(orderCard(page, "B2")).toContainText("Jo");
	await expect(orderCard(page, "B2")).not.toContainText("Unpaid");

	await goTo(page, "More", "Pre-orders", "1 × Tart");
	await row(page, "Cancel pre-order").click();
	await choice(page, "Keep the deposit").click();
	await button(sheet(page, "Cancel pre-order"), "Cancel pre-order").click();
	await expect(row(page, "Return deposit")).toBeVisible();

	await lockPhone(page);
	await goTo(page, "Today", "Owed", "Jo");
	expect(await readShared(button(page, "Remind"))).toContain("Left to pay: $250.00");
	await button(page, "Take payment").click();
	await field(page, "Paying now").fill("200");
	await button(page, "Record payment").click();
	await expect(amountBox(page, "Owes $50.00")).toBeVisible();
	await expect(row(page, "Write off $50.00")).toBeHidden();
	await goTo(page, "Unlock");
	await enterPin(page);
	await goTo(page, "More", "Owed", "Jo", "Write off $50.00");
	await expect(amountBox(page, "Written off $50.00")).toBeVisible();

	await page.context().setOffline(false);
	await goTo(page, "Home");
	await expectSynced(page);
	const [{ figures }] = (await owner.records()).all("tillTotal");
	expect(figures).toMatchObject({
		sales: "600",
		writtenOff: "50",
		depositsKept: "5",
		methods: { cash: { sales: "450", deposits: "100" } },
	});
});
