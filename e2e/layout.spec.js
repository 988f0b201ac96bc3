/** Screens use the room that a phone or a tablet has, at any text size. */
import { signUp } from "../dev/harness/actors.js";
import { newId } from "../server/services/secrets.js";
import { expect, test } from "./support/fixtures.js";
import { section } from "./support/insights.js";
import { button, field, fillIn, goTo, row } from "./support/screens.js";
import { addToCart, cartStrip, choice, sell, tile } from "./support/selling.js";
import { stockItem } from "./support/stock.js";

const LARGEST = { mode: "dark", textSize: "largest" };

async function isBeside(first, second) {
	const left = await first.boundingBox();
	const right = await second.boundingBox();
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

async function openStall({ openPhone, server }, products) {
	const owner = await signUp(server);
	await owner.apply(
		products.map((product) => owner.command("product.save", { id: newId(), ...product })),
	);
	const page = await openPhone(owner);
	await goTo(page, "Sell");
	return page;
}

const LONG_MENU = ["Bao", "Tea"].flatMap((category) =>
	Array.from({ length: 30 }, (_, at) => ({
		name: `${category} ${at + 1}`,
		category,
		basePrice: 4,
	})),
);

test("a category or a search starts at its first product", async ({ openPhone, server }) => {
	const page = await openStall({ openPhone, server }, LONG_MENU);
	await tile(page, "Bao 20").scrollIntoViewIfNeeded();
	await choice(page, "Tea").click();
	await expect(tile(page, "Tea 1")).toBeInViewport({ ratio: 1 });

	await tile(page, "Tea 20").scrollIntoViewIfNeeded();
	await page.getByRole("searchbox").pressSequentially("bao");
	await expect(page.getByRole("searchbox")).toHaveValue("bao");
	await expect(tile(page, "Bao 1")).toBeInViewport({ ratio: 1 });
});

test("a search keeps the keyboard when the grid moves by itself", async ({ openPhone, server }) => {
	const page = await openStall({ openPhone, server }, LONG_MENU);
	const search = page.getByRole("searchbox");
	await search.pressSequentially("bao");
	// As a flung grid goes on moving under the keyboard.
	await tile(page, "Bao 26").scrollIntoViewIfNeeded();
	await expect(tile(page, "Bao 1")).not.toBeInViewport();
	await page.keyboard.type(" 3");
	await expect(search).toHaveValue("bao 3");
	await expect(tile(page, "Bao 3")).toBeInViewport({ ratio: 1 });
	await expect(search).toBeFocused();
});

test("a long amount shrinks to fit, and a short one grows back", async ({ openPhone, server }) => {
	const page = await openStall({ openPhone, server }, [{ name: "Bao", basePrice: 4 }]);
	await addToCart(page, "Bao");
	await button(page, "Checkout").click();
	async function heightOf(change, received) {
		await field(page, "Cash received").fill(received);
		const figure = page.getByText(change, { exact: true });
		await expect(figure).toBeInViewport({ ratio: 0.99 });
		return Math.round((await figure.boundingBox()).height);
	}
	const full = await heightOf("$1.00", "5");
	expect(await heightOf("$888,888,888.00", "888888892")).toBeLessThan(full);
	await expect.poll(() => heightOf("$1.00", "5")).toBe(full);
});

test("a crowded till shows long amounts whole, in the largest text", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server, { currency: "IDR" });
	await owner.send("product.save", { id: "tumpeng", name: "Tumpeng", basePrice: 1_250_250 });
	await owner.send("payMethod.save", { id: "qris", name: "QRIS", kind: "wallet", oneTap: true });
	await owner.send("business.update", { takesTips: true, asksEatIn: true, cashRounding: "500" });
	const page = await openPhone(owner, {
		locale: "en-ID",
		viewport: { width: 320, height: 740 },
		appearance: { textSize: "largest" },
	});
	await sell(page, ["Tumpeng"], { tendered: "1500000" });
	await addToCart(page, "Tumpeng");
	await expect(button(page, /^Cash Rp/)).toBeInViewport({ ratio: 0.99 });
	const total = cartStrip(page).getByText("Rp 1.250.250");
	await expect(total).toBeInViewport({ ratio: 0.99 });
	expect((await total.boundingBox()).width).toBeGreaterThan(100);

	await button(page, "Checkout").click();
	await choice(page, "QRIS").click();
	await field(page, "Tip").fill("125000");
	const hiddenWidth = (input) => input.scrollWidth - input.clientWidth;
	expect(await field(page, "Tip").evaluate(hiddenWidth)).toBe(0);
});

test("Movements are listed under their day", async ({ openPhone, server }) => {
	const owner = await signUp(server);
	for (const name of ["Salt", "Sugar"]) await stockItem(owner, name, 1);
	const page = await openPhone(owner);
	await goTo(page, "Stock", "Movements");
	await expect(row(page, "Sugar")).toBeVisible();
	await expect(page.getByRole("heading", { name: "Today", exact: true })).toHaveCount(1);
});
