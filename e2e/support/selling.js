/** Selling and working the queue through the screens. */
import { expect } from "@playwright/test";
import { button, field, fillIn, goTo, sheet } from "./screens.js";
import { untilStored } from "./writes.js";

export const startingWith = (words) =>
	new RegExp(`^${words.replace(/[$()*+.?[\\\]^{|}]/g, "\\$&")}`);

export const tile = (page, name) => button(page, startingWith(`${name}, `));
export const cartStrip = (page) => button(page, /^Cart: /);
export const lastSale = (page) => page.getByRole("status", { name: /^Order / });
export const amountBox = (page, name) => page.getByRole("status", { name, exact: true });
export const orderCard = (page, number) => button(page, startingWith(`Order ${number}, `));

/** A radio button or a tick box, by the start of its name. */
export function choice(scope, words) {
	const name = startingWith(words);
	return scope.getByRole("radio", { name }).or(scope.getByRole("checkbox", { name }));
}

export const expectCart = (page, summary) =>
	expect(cartStrip(page)).toHaveAccessibleName(startingWith(`Cart: ${summary}. `));

export const expectStatus = (page, number, status) =>
	expect(orderCard(page, number).getByText(status, { exact: true })).toBeVisible();

/** Taps each product: a name, or `[name, ...options]` for one that opens its options sheet. */
export async function addToCart(page, ...products) {
	for (const product of products) {
		const [name, ...options] = [product].flat();
		await tile(page, name).click();
		if (!Array.isArray(product)) continue;
		for (const option of options) await choice(sheet(page, name), option).click();
		await button(sheet(page, name), /^Add /).click();
	}
}

/** Sets the "Order discount" or "Item discount" that is showing, to such as "10%" or "1.50". */
export async function giveDiscount(page, label, off) {
	await button(page, startingWith(`${label}: `))
		.last()
		.click();
	const type = off.endsWith("%") ? "Percent" : "Amount";
	const form = sheet(page, label);
	await form.getByRole("tab", { name: type }).click();
	await field(form, `${type} off`).fill(off.replace("%", ""));
	await button(form, "Apply").click();
}

/** Discounts a line of a phone's cart, and ends on the grid. */
export async function discountLine(page, name, off) {
	await cartStrip(page).click();
	await button(page, startingWith(`Edit ${name}, `)).click();
	await giveDiscount(page, "Item discount", off);
	await button(page, /^Update /).click();
	await button(sheet(page, "Cart"), "Close").click();
}

async function checkOut(page, { method, tendered, discount, customer, note }) {
	await button(page, "Checkout").click();
	const form = sheet(page, "Checkout");
	if (discount) await giveDiscount(page, "Order discount", discount);
	if (method) await choice(form, method).click();
	const typed = { "Cash received": tendered, "Customer name": customer, Note: note };
	await fillIn(form, Object.fromEntries(Object.entries(typed).filter(([, value]) => value)));
	return form;
}

/**
 * Pays for the cart and returns the order's number. It is exact cash without a `payment`, which may
 * have `method` ("Wallet"), `tendered`, `discount`, `customer`, `note`, and `beforePaying(sheet)`.
 */
export async function pay(page, payment) {
	if (payment) {
		const form = await checkOut(page, payment);
		await payment.beforePaying?.(form);
		await button(form, "Record payment").click();
		await expect(form).toBeHidden();
	} else await button(page, "Exact cash").click();
	await untilStored(page);
	return (await lastSale(page).getAttribute("aria-label")).match(/^Order (\w+)/)[1];
}

/** Opens the Sell tab, rings up `products` as `addToCart` takes them, and pays. */
export async function sell(page, products, payment) {
	await goTo(page, "Sell");
	await addToCart(page, ...products);
	return pay(page, payment);
}

/** Drags an order's card sideways: right for a positive `distance`. */
export async function swipe(page, number, distance) {
	await orderCard(page, number).hover();
	const { x, y, width, height } = await orderCard(page, number).boundingBox();
	await page.mouse.down();
	await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
	await page.mouse.up();
}
