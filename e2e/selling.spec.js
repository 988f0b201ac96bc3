/** The counter: the two-tap sale, options, discounts, parking, sold out and backdating. */
import { addDays, momentOf, wallClock } from "@awning/core/base/days.js";
import { openCounter } from "./support/counter.js";
import { expect, test } from "./support/fixtures.js";
import { answerPicker, button, expectSynced, field, goTo, sheet, text } from "./support/screens.js";
import {
	addToCart,
	amountBox,
	cartStrip,
	choice,
	discountLine,
	expectCart,
	giveDiscount,
	lastSale,
	pay,
	tile,
} from "./support/selling.js";
import { withLastingUndo } from "./support/toasts.js";

test("an exact-cash sale takes two taps, and the grid never moves", async ({
	openPhone,
	server,
}) => {
	const { page } = await openCounter({ openPhone, server });
	const place = await tile(page, "Pork bao").boundingBox();
	for (const number of ["B1", "B2"]) {
		await tile(page, "Pork bao").click();
		expect(await tile(page, "Pork bao").boundingBox()).toEqual(place);
		await button(page, "Exact cash").click();
		await expect(lastSale(page)).toHaveAccessibleName(
			`Order ${number}. Paid $4.50 · Cash. Change $0.00`,
		);
		expect(await tile(page, "Pork bao").boundingBox()).toEqual(place);
	}

	await choice(page, "Drinks").click();
	await expect(tile(page, "Pork bao")).toBeHidden();
	await page.getByRole("searchbox").fill("BAO pork");
	await expect(tile(page, "Pork bao")).toBeVisible();
	await expect(tile(page, "Limeade")).toBeHidden();
});

test("what is pressed shows it, and comes back even if the tap put it out of sight", async ({
	openPhone,
	server,
}) => {
	const { page } = await openCounter({ openPhone, server });
	const ripple = page.locator("[data-paper-ripple]");
	async function press(target, expectSign) {
		await target.hover();
		await page.mouse.down();
		await expectSign(target);
		await page.mouse.up();
	}
	const expectDim = (target) => expect(target).toHaveCSS("opacity", "0.65");
	const bao = tile(page, "Pork bao");
	const sync = button(page, /^Sync: /);
	await press(bao, expectDim);
	await press(button(page, "Exact cash"), (cash) => expect(cash.locator(ripple)).toBeVisible());
	await press(sync, expectDim);
	await goTo(page, "Sell");
	await tile(page, "Limeade").click();
	for (const target of [bao, sync]) await expect(target).toHaveCSS("opacity", "1");
	await expect(ripple).toHaveCount(0);
});

test("options keep to their limits, and discounts reach the order", async ({
	openPhone,
	server,
}) => {
	const { owner, page, orders } = await openCounter({ openPhone, server });
	const group = (name, min, max, prices) => ({
		id: name,
		name,
		min,
		max,
		options: Object.entries(prices).map(([id, price]) => ({ id, name: id, price })),
	});
	await owner.send("product.save", {
		id: "noodles",
		name: "Noodles",
		category: "Bao",
		basePrice: "6",
		variants: [
			{ id: "small", name: "Small", priceDelta: "0" },
			{ id: "big", name: "Big", priceDelta: "2" },
		],
		modifierGroups: [
			group("Heat", 1, 1, { Mild: "0", Hot: "0" }),
			group("Extras", 0, 2, { Egg: "1", Tofu: "1.5", Herbs: "0.25" }),
		],
	});

	await tile(page, "Noodles").click();
	await expect(text(page, "Choose 1 from Heat")).toBeVisible();
	await expect(button(page, "Add $6.00")).toBeDisabled();
	for (const name of ["Mild", "Hot", "Egg", "Tofu"]) await choice(page, name).click();
	await expect(choice(page, "Herbs")).toBeDisabled();
	await button(page, "Add $8.50").click();

	await cartStrip(page).click();
	await button(page, /^Edit Noodles/).click();
	await choice(page, "Big").click();
	await button(page, "Increase Quantity").click();
	await button(page, "Update $21.00").dblclick();
	await button(sheet(page, "Cart"), "Close").click();
	await addToCart(page, "Pork bao");
	await discountLine(page, "Pork bao", "0,55");
	await expectCart(page, "3 items, $24.95");

	await button(page, "Checkout").click();
	await giveDiscount(page, "Order discount", "101%");
	await expect(text(page, "A discount can't be more than 100%.")).toBeVisible();
	await button(page, "10%").click();
	await expect(amountBox(page, "To pay $22.45")).toBeVisible();
	await choice(page, "$30.00").click();
	await button(page, "Record payment").click();
	await expect(lastSale(page)).toContainText("$7.55");

	await expectSynced(page);
	const noodles = {
		variantName: "Big",
		qty: 2,
		options: [{ id: "Hot" }, { id: "Egg" }, { id: "Tofu" }],
	};
	expect(await orders()).toMatchObject([
		{ total: "22.45", orderDiscount: "2.5", lines: [noodles, { total: "3.95" }] },
	]);
});

test("carts are parked and resumed, and each location keeps its own", async ({
	openPhone,
	server,
}) => {
	const { owner, page } = await openCounter({ openPhone, server }, { plan: "multiStall" });
	await owner.addLocation("Pier");
	async function switchTo(name) {
		await button(page, /Switch location/).click();
		await choice(page, name).click();
	}
	await addToCart(page, "Pork bao", "Pork bao");
	await cartStrip(page).click();
	await field(page, "Customer name").fill("Mei");
	await button(page, "Park").click();
	await addToCart(page, "Tofu bao");

	await switchTo("Pier");
	await expect(text(page, "Tap a product to start an order")).toBeVisible();
	await expect(button(page, "1 parked cart")).toBeHidden();
	await switchTo("Main stall");

	await button(page, "1 parked cart").click();
	await button(page, /^Resume Mei/).click();
	await cartStrip(page).click();
	await withLastingUndo(page, async () => {
		await button(page, "Clear").click();
		await button(page, "Undo").click();
	});
	await expectCart(page, "2 items, $9.00");
	await pay(page, { method: "Wallet" });
	await expect(lastSale(page)).toContainText("Paid $9.00 · Wallet");
	await button(page, "1 parked cart").click();
	await button(page, /^Resume 1 item: Tofu bao/).click();
	await expectCart(page, "1 item, $4.00");
});

test("a sold-out product can't be added, but its line sells as shown", async ({
	openPhone,
	server,
}) => {
	const { owner, page } = await openCounter({ openPhone, server });
	async function switchSoldOut() {
		await button(page, "Sold out").click();
		await page.getByRole("switch", { name: "Pork bao" }).click();
		await button(page, "Close").click();
	}
	await addToCart(page, "Pork bao");
	await owner.send("product.save", {
		id: "pork-bao",
		name: "Pork bao",
		category: "Bao",
		basePrice: "6",
	});
	await expect(tile(page, "Pork bao")).toContainText("$6.00");
	await switchSoldOut();
	await tile(page, "Pork bao").click();
	await expect(text(page, /^Pork bao is sold out/)).toBeVisible();
	await pay(page);
	await expect(lastSale(page)).toContainText("Paid $4.50");

	await switchSoldOut();
	await addToCart(page, "Pork bao");
	await expectCart(page, "1 item, $6.00");
});

test("a sale can be backdated, but not into the future", async ({ openPhone, server }) => {
	const { owner, page, orders } = await openCounter({ openPhone, server });
	const { business } = await owner.records();
	const lastNight = { date: addDays(wallClock(Date.now(), business).date, -1), time: "23:30" };
	await addToCart(page, "Pork bao");
	await pay(page, {
		async beforePaying(form) {
			await form.getByRole("switch", { name: "Backdate this sale" }).click();
			await button(form, /^Time/).click();
			await answerPicker(page, lastNight.time);
			await expect(text(page, "A sale can't be dated in the future.")).toBeVisible();
			await expect(button(form, "Record payment")).toBeDisabled();
			await button(form, /^Date/).click();
			await answerPicker(page, lastNight.date);
		},
	});
	await expectSynced(page);
	const soldAt = momentOf(lastNight, business);
	expect(await orders()).toMatchObject([{ soldAt, day: lastNight.date, backdated: true }]);
});
