/** A tea stall on the free plan makes a deal and a last-hour discount, with no signal. */
import { signUp } from "../dev/harness/actors.js";
import { expect, test } from "./support/fixtures.js";
import { button, expectSynced, field, fillIn, goTo, sheet } from "./support/screens.js";
import { addToCart, choice, expectCart, orderCard, pay, tile } from "./support/selling.js";

async function chooseDiscount(page, name) {
	await button(page, /^Order discount: /).click();
	await choice(page, name).click();
}

test("a deal applies by itself and from its tile, and a discount stays on until it is ended", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server, { plan: "free" });
	for (const [name, basePrice] of Object.entries({ Taro: 90, Matcha: 85, Black: 80 })) {
		await owner.send("product.save", { id: name, name, basePrice });
	}
	await owner.send("discount.save", {
		id: "senior",
		name: "Senior",
		type: "percent",
		value: 20,
		asksId: true,
	});
	const page = await openPhone(owner);
	await expectSynced(page);
	await page.context().setOffline(true);

	await goTo(page, "More", "Deals and discounts");
	await button(page, "Add a deal").click();
	await fillIn(page, { Name: "Any two", "Deal price": "150" });
	await button(page, "Save").click();
	await expect(page.getByText("Choose at least one product.")).toBeVisible();
	await button(page, /^From: /).click();
	await button(page, "Tick all").click();
	await button(page, "Done").click();
	await expect(page.getByText("these cost $160.00 to $180.00")).toBeVisible();
	await page.getByRole("switch", { name: "Show a tile" }).click();
	await button(page, "Save").click();
	await button(page, "Add a discount").click();
	await fillIn(page, { Name: "Last hour", "Percent off": "50" });
	await page.getByRole("switch", { name: "Stay on until closing" }).click();
	await button(page, "Save").click();

	await goTo(page, "Sell");
	await addToCart(page, "Black", "Matcha", "Taro");
	await expectCart(page, "3 items, $230.00. Any two saves $25.00");
	const number = await pay(page, {
		async beforePaying() {
			await chooseDiscount(page, "Senior");
			await field(page, "ID number").fill("SC-2041");
			await button(sheet(page, "Senior"), "Apply").click();
		},
	});

	await tile(page, "Any two").click();
	await choice(page, "Taro").click();
	await choice(page, "Taro").click();
	await expectCart(page, "2 items, $150.00");
	await pay(page, { beforePaying: () => chooseDiscount(page, "Last hour") });
	await addToCart(page, "Black");
	await expectCart(page, "1 item, $40.00");
	await button(page, "End").click();
	await expectCart(page, "1 item, $80.00");

	await goTo(page, "Queue");
	await expect(orderCard(page, number)).toContainText("Taro");
	await expect(orderCard(page, number)).not.toContainText("SC-2041");
	await page.context().setOffline(false);
	await expectSynced(page);
	const orders = (await owner.records()).all("order").toSorted((a, b) => a.soldAt - b.soldAt);
	expect(orders).toMatchObject([
		{ total: "184", namedDiscount: { name: "Senior", idNumber: "SC-2041" } },
		{ total: "75", namedDiscount: { name: "Last hour" } },
	]);
});
