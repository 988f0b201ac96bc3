/** Sheets behave the same wherever they are opened from. */
import { signUp } from "../dev/harness/actors.js";
import { expect, test } from "./support/fixtures.js";
import { button, field, goTo, sheet } from "./support/screens.js";
import { choice } from "./support/selling.js";
import { stockItem } from "./support/stock.js";

async function openSpices({ openPhone, server }) {
	const owner = await signUp(server);
	for (let number = 10; number <= 30; number += 1) await stockItem(owner, `Spice${number}`, 1);
	const page = await openPhone(owner);
	await goTo(page, "Stock", "Movements", /^Item: /);
	return { page, items: sheet(page, "Item") };
}

test("a search in a scrolled list starts at its first match", async ({ openPhone, server }) => {
	const { items } = await openSpices({ openPhone, server });
	await choice(items, "Spice30").scrollIntoViewIfNeeded();
	await items.getByRole("searchbox").fill("spice");
	await expect(choice(items, "Spice10")).toBeInViewport();
});

test("a long list scrolls in a sheet that another list opened", async ({ openPhone, server }) => {
	const { page, items } = await openSpices({ openPhone, server });
	await choice(items, "Spice10").hover();
	await expect(async () => {
		await page.mouse.wheel(0, 2000);
		await expect(choice(items, "Spice30")).toBeInViewport({ timeout: 500 });
	}).toPass({ timeout: 15_000 });
});

test("the keyboard stays in the top layer, which Escape closes", async ({ openPhone, server }) => {
	const page = await openPhone(await signUp(server));
	await goTo(page, "Stock");
	const opener = button(page, /^Add/).first();
	await opener.click();
	await field(page, "Name").pressSequentially("Sw");
	await page.keyboard.press("ArrowLeft");
	await page.keyboard.type("tra");

	await page.keyboard.press("Escape");
	await expect(sheet(page, "Discard your changes?")).toBeFocused();
	await page.keyboard.press("Escape");
	await expect(field(page, "Name")).toBeFocused();
	await expect(field(page, "Name")).toHaveValue("Straw");
	await opener.focus();
	await expect(opener).not.toBeFocused();

	await page.keyboard.press("Escape");
	await button(page, "Discard").press("Enter");
	await expect(opener).toBeFocused();
});
