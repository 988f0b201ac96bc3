/** A second tap never hits what the first has put under the thumb. */
import { signUp } from "../dev/harness/actors.js";
import { saleOf } from "../dev/harness/stall.js";
import { openCounter } from "./support/counter.js";
import { expect, test } from "./support/fixtures.js";
import { button, closeSheet, fillIn, goTo, row, sheet, tab } from "./support/screens.js";
import { addToCart, cartStrip, expectStatus, orderCard } from "./support/selling.js";
import { fillQuantity, openItem, stockItem } from "./support/stock.js";
import { withLastingUndo } from "./support/toasts.js";

const BETWEEN_TAPS_MS = 300;

/** Taps one spot quickly by the page's clock, which stands still while a slow host catches up. */
async function tapQuickly(target, times) {
	const page = target.page();
	await target.click({ trial: true });
	const { x, y, width, height } = await target.boundingBox();
	await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
	for (let tapped = 0; tapped < times; tapped++) {
		await page.mouse.click(x + width / 2, y + height / 2);
		await page.clock.runFor(BETWEEN_TAPS_MS);
	}
	await page.clock.resume();
}

const withClock = (openPhone) => (actor) => openPhone(actor, { now: Date.now });

test("three quick taps move one order, however the queue is shown", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server);
	for (const number of ["Z1", "Z2", "Z3"]) {
		const lines = [{ productId: "taco", unitPrice: "3" }];
		await owner.send("order.sell", saleOf(owner.locationId, lines, { number }));
	}
	const page = await withClock(openPhone)(owner);
	await goTo(page, "Queue");
	await tab(page, "3 Queued").click();
	await tapQuickly(orderCard(page, "Z1"), 3);
	await tab(page, "3 All").click();
	await expectStatus(page, "Z1", "Preparing");
	await expectStatus(page, "Z2", "Queued");
	await tapQuickly(orderCard(page, "Z2"), 3);
	await expectStatus(page, "Z2", "Claimed");
	await expectStatus(page, "Z3", "Queued");
});

test("a double tap removes one cart line, or one parked cart", async ({ openPhone, server }) => {
	const { page } = await openCounter({ openPhone: withClock(openPhone), server });
	await addToCart(page, "Pork bao", ["Milk tea"], ["Milk tea", "Large"]);
	await cartStrip(page).click();
	const minuses = button(sheet(page, "Cart"), /^Decrease /);
	await tapQuickly(minuses.nth(1), 2);
	await expect(minuses).toHaveCount(2);
	await closeSheet(page, "Cart");

	for (let parked = 0; parked < 3; parked++) {
		await addToCart(page, "Pork bao");
		await cartStrip(page).click();
		await button(page, "Park").click();
	}
	await button(page, "3 parked carts").click();
	const bins = button(sheet(page, "Parked carts"), /^Remove /);
	await tapQuickly(bins.nth(1), 2);
	await expect(bins).toHaveCount(2);
});

test("a double tap on Save opens no blank product, and Undo leaves Edit in reach", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server, { plan: "multiStall" });
	await owner.addLocation("Pier");
	await stockItem(owner, "Flour", 10);
	const page = await withClock(openPhone)(owner);
	await goTo(page, "More", "Menu", "Add product");
	await fillIn(page, { Name: "Bun", Price: "2" });
	await tapQuickly(button(page, "Save"), 2);
	await expect(row(page, "Bun")).toBeVisible();
	await expect(button(page, "Save")).toBeHidden();

	await openItem(page, "Flour");
	await button(page, "Transfer").click();
	await fillQuantity(sheet(page, "Transfer stock"), "Quantity", "5");
	await withLastingUndo(page, async () => {
		await button(sheet(page, "Transfer stock"), "Transfer").click();
		await expect(sheet(page, "Transfer stock")).toBeHidden();
		await button(page, "Undo").waitFor();
	});
	const undo = await button(page, "Undo").boundingBox();
	const edit = await button(page, "Edit").boundingBox();
	expect(undo.x + undo.width).toBeLessThanOrEqual(edit.x);
});
