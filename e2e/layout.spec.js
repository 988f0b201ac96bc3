/** Screens use the room that a phone or a tablet has, at any text size. */
import { signUp } from "../dev/actors.js";
import { expect, test } from "./support/fixtures.js";
import { section } from "./support/insights.js";
import { button, field, fillIn, goTo, row } from "./support/screens.js";
import { addToCart, choice } from "./support/selling.js";
import { stockItem } from "./support/stock.js";

const LARGEST = { mode: "dark", textSize: "largest" };

async function isBeside(first, second) {
	const [left, right] = [await first.boundingBox(), await second.boundingBox()];
	return right.x >= left.x + left.width;
}

test("More and Insights take two columns where text has room", async ({ openPhone, server }) => {
	const viewport = { width: 1024, height: 768 };
	const page = await openPhone(await signUp(server), { viewport, appearance: LARGEST });
	await goTo(page, "More");
	expect(await isBeside(row(page, "Orders"), row(page, "Settings"))).toBe(true);
	await row(page, "Insights").click();
	const parts = [
		page.getByRole("group", { name: "Profit summary" }),
		section(page, "Product margins"),
	];
	expect(await isBeside(...parts)).toBe(true);
	await page.setViewportSize({ width: 620, height: 960 });
	await expect.poll(() => isBeside(...parts)).toBe(false);
});

for (const textSize of ["normal", "largest"]) {
	test(`Cash received is in view with millions of rupiah: ${textSize} text`, async ({
		openPhone,
		server,
	}) => {
		const owner = await signUp(server, { currency: "IDR" });
		const page = await openPhone(owner, { appearance: { mode: "dark", textSize } });
		await goTo(page, "More", "Menu", "Add product");
		await fillIn(page, { Name: "Tumpeng", Price: "1231000" });
		await button(page, "Save").click();
		await button(page, "Add product").waitFor();
		await goTo(page, "Sell");
		await addToCart(page, "Tumpeng");
		await button(page, "Checkout").click();
		await expect(page.getByRole("status", { name: /^To pay (Rp|IDR)/ })).toBeVisible();
		await expect(choice(page, "Bank")).toBeInViewport({ ratio: 1 });
		await expect(field(page, "Cash received")).toBeInViewport({ ratio: 1 });
	});
}

test("Movements are listed under their day", async ({ openPhone, server }) => {
	const owner = await signUp(server);
	for (const name of ["Salt", "Sugar"]) await stockItem(owner, name, 1);
	const page = await openPhone(owner);
	await goTo(page, "Stock", "Movements");
	await expect(row(page, "Sugar")).toBeVisible();
	await expect(page.getByRole("heading", { name: "Today", exact: true })).toHaveCount(1);
});
