/** The acceptance checks for selling and the queue. */
import { hire, signUp } from "../dev/harness/actors.js";
import { expect, test } from "./support/fixtures.js";
import { addProduct } from "./support/menu.js";
import {
	button,
	expectBadge,
	expectSynced,
	field,
	goTo,
	sheet,
	startBusiness,
} from "./support/screens.js";
import {
	addToCart,
	amountBox,
	expectCart,
	expectStatus,
	lastSale,
	orderCard,
	sell,
} from "./support/selling.js";

async function startSelling({ openPhone, server }) {
	const page = await openPhone();
	const email = await startBusiness(page, server);
	await addProduct(page, { name: "Taco", price: "2.50" });
	await goTo(page, "Sell");
	return { page, email };
}

test("acceptance 4: 10 tendered for 7.50 gives 2.50 change and a queued order", async ({
	openPhone,
	server,
}) => {
	const { page } = await startSelling({ openPhone, server });
	await addToCart(page, "Taco", "Taco", "Taco");
	await expectCart(page, "3 items, $7.50");
	await button(page, "Checkout").click();
	await field(page, "Cash received").fill("7.49");
	await expect(amountBox(page, "Short by $0.01")).toBeVisible();
	await expect(button(page, "Record payment")).toBeDisabled();
	await field(page, "Cash received").fill("10");
	await expect(amountBox(page, "Change $2.50")).toBeVisible();
	await button(page, "Record payment").click();
	await expect(lastSale(page)).toHaveAccessibleName("Order A1. Paid $7.50 · Cash. Change $2.50");
	await goTo(page, "Queue");
	await expectStatus(page, "A1", "Queued");
});

test("acceptance 5: three taps take a queued order to Claimed", async ({ openPhone, server }) => {
	const { page } = await startSelling({ openPhone, server });
	await sell(page, ["Taco"]);
	await goTo(page, "Queue");
	await expectStatus(page, "A1", "Queued");
	const place = await orderCard(page, "A1").boundingBox();
	for (const status of ["Preparing", "Ready", "Claimed"]) {
		await orderCard(page, "A1").click();
		await expectStatus(page, "A1", status);
		expect(await orderCard(page, "A1").boundingBox()).toEqual(place);
	}
	await expect(page.getByRole("tab", { name: "1 Claimed" })).toBeVisible();
	await expect(orderCard(page, "A1")).toBeHidden({ timeout: 30_000 });
});

test("acceptance 6: two offline sales are pending, then reach a second device", async ({
	openPhone,
	server,
}) => {
	const { page, email } = await startSelling({ openPhone, server });
	await expectSynced(page);
	const second = await openPhone({ account: { email } });
	await goTo(second, "Queue");

	await page.context().setOffline(true);
	await sell(page, ["Taco"]);
	await sell(page, ["Taco", "Taco"]);
	await expectBadge(page, "2 pending");
	await expect(button(second, /^Order /)).toHaveCount(0);

	await page.context().setOffline(false);
	await expectSynced(page);
	await expect(button(second, /^Order /)).toHaveCount(2);
	await expect(orderCard(second, "A1")).toHaveAccessibleName(/1 Taco/);
	await expect(orderCard(second, "A2")).toHaveAccessibleName(/2 Taco/);
});

test("acceptance 9: staff without the right have no backdate control", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server, { plan: "multiStall" });
	await owner.send("product.save", { id: "taco", name: "Taco", basePrice: "2.5" });
	for (const backdate of [false, true]) {
		const page = await openPhone(await hire(server, owner, { rights: { sales: true, backdate } }));
		await addToCart(page, "Taco");
		await button(page, "Checkout").click();
		await expect(amountBox(page, "To pay $2.50")).toBeVisible();
		await expect(sheet(page, "Checkout").getByText(/Backdate/)).toHaveCount(backdate ? 1 : 0);
	}
});
