/** No sale is lost or made twice, whatever the thumb, the storage or the network does. */
import { openCounter } from "./support/counter.js";
import { expect, test } from "./support/fixtures.js";
import {
	badge,
	button,
	closeSheet,
	cutOffServer,
	expectBadge,
	expectSynced,
	field,
	goTo,
	sheet,
	text,
} from "./support/screens.js";
import { addToCart, cartStrip, expectCart, lastSale, pay, sell, tile } from "./support/selling.js";
import { restart } from "./support/storage.js";

const totalsOf = (orders) => orders.map((order) => order.total);

/** Makes writes fail for keys that hold `part`, until the next restart. Returns the undoing. */
async function breakStorage(page, part) {
	const put = await page.evaluateHandle((broken) => {
		const original = IDBObjectStore.prototype.put;
		IDBObjectStore.prototype.put = function (value, key) {
			if (key.includes(broken)) throw new Error("No room");
			return original.call(this, value, key);
		};
		return original;
	}, part);
	return () => put.evaluate((original) => void (IDBObjectStore.prototype.put = original));
}

/** Hands each push to `handle(route, count)`, counting from 1. Returns the undoing. */
async function onPush(page, server, handle) {
	let count = 0;
	await page.route(`${server.url}/sync`, (route) =>
		route.request().method() === "POST" ? handle(route, ++count) : route.continue(),
	);
	return () => page.unroute(`${server.url}/sync`);
}

async function syncNow(page) {
	await badge(page).click();
	await button(page, "Sync now").click();
	await goTo(page, "Queue");
	await expectSynced(page);
}

test("a double tap makes one order, and a tap while it is stored starts the next", async ({
	openPhone,
	server,
}) => {
	const { page, orders } = await openCounter({ openPhone, server });
	await addToCart(page, "Pork bao");
	const next = await tile(page, "Tofu bao").elementHandle();
	await button(page, "Exact cash").evaluate((cash, tofu) => {
		for (const target of [cash, cash, tofu]) target.click();
	}, next);
	await expectCart(page, "1 item, $4.00");
	await button(page, "Exact cash").dblclick();
	await expect(lastSale(page)).toContainText("B2");
	await expectSynced(page);
	expect(totalsOf(await orders())).toEqual(["4.5", "4"]);
});

test("a double tap on a sheet's button reaches nothing underneath", async ({
	openPhone,
	server,
}) => {
	const { page, orders } = await openCounter({ openPhone, server });
	await page.clock.install();
	await tile(page, "Milk tea").click();
	const add = button(page, /^Add \$/);
	await add.hover();
	// With the clock stopped, the taps are as close as a thumb's however slow the machine is.
	await page.clock.pauseAt(Date.now() + 60_000);
	await page.mouse.down();
	await page.mouse.up();
	await expect(add).toBeHidden();
	await page.mouse.down();
	await page.mouse.up();
	await page.clock.resume();
	await expectCart(page, "1 item, $3.50");
	await pay(page);
	await expectSynced(page);
	expect(totalsOf(await orders())).toEqual(["3.5"]);
});

test("a double tap on Checkout records no payment", async ({ openPhone, server }) => {
	const { page } = await openCounter({ openPhone, server });
	await page.clock.install();
	await addToCart(page, "Pork bao");
	await cartStrip(page).click();
	await button(sheet(page, "Cart"), "Checkout").hover();
	await page.clock.pauseAt(Date.now() + 60_000);
	await page.mouse.down();
	await page.mouse.up();
	// Long enough for Record payment to rise under the thumb.
	await page.clock.runFor(250);
	await expect(button(page, "Record payment")).toBeInViewport({ ratio: 1 });
	await page.mouse.down();
	await page.mouse.up();
	await page.clock.resume();
	await closeSheet(page, "Checkout");
	await expectCart(page, "1 item, $4.50");
});

test("a failed save says so, and keeps the cart and the cash entered", async ({
	openPhone,
	server,
}) => {
	const { page, orders } = await openCounter({ openPhone, server });
	await addToCart(page, "Pork bao");
	const mend = await breakStorage(page, "/outbox/");
	await button(page, "Checkout").click();
	await field(page, "Cash received").fill("10");
	await button(page, "Record payment").click();
	await expect(text(page, /storage is full.*still in the cart/)).toBeVisible();
	await mend();
	await button(page, "Record payment").click();
	await expect(lastSale(page)).toHaveAccessibleName("Order B1. Paid $4.50 · Cash. Change $5.50");
	await expectSynced(page);
	expect(totalsOf(await orders())).toEqual(["4.5"]);
});

test("a paid cart that was never cleared from storage doesn't come back", async ({
	openPhone,
	server,
}) => {
	const { page, orders } = await openCounter({ openPhone, server });
	await addToCart(page, "Pork bao");
	await breakStorage(page, "/store/counter");
	await pay(page);
	await restart(page);
	await goTo(page, "Sell");
	await expect(text(page, "Tap a product to start an order")).toBeVisible();
	expect(await sell(page, ["Tofu bao"])).toBe("B2");
	await expectSynced(page);
	expect(totalsOf(await orders())).toEqual(["4.5", "4"]);
});

test("pending sales and carts survive a restart with the server down", async ({
	openPhone,
	server,
}) => {
	const { page, orders } = await openCounter({ openPhone, server });
	const reconnect = await cutOffServer(page, server);
	await sell(page, ["Pork bao"]);
	await addToCart(page, "Chicken bao");
	await cartStrip(page).click();
	await button(page, "Park").click();
	await addToCart(page, "Tofu bao", "Tofu bao");

	await restart(page);
	await goTo(page, "Sell");
	await expectBadge(page, "1 pending");
	await expect(button(page, "1 parked cart")).toBeVisible();
	await expectCart(page, "2 items, $8.00");
	expect(await pay(page)).toBe("B2");
	await reconnect();
	await syncNow(page);
	expect(totalsOf(await orders())).toEqual(["4.5", "8"]);
});

const MISHAPS = {
	async "a lost reply"(route) {
		await route.fetch();
		await route.abort();
	},
	async "a repeated push"(route) {
		const [response] = await Promise.all([route.fetch(), route.fetch()]);
		await route.fulfill({ response });
	},
	"a timeout": (route) => route.fetch(),
};

for (const [name, mishap] of Object.entries(MISHAPS)) {
	test(`${name} ends in exactly one order, never shown twice`, async ({ openPhone, server }) => {
		const { page, orders } = await openCounter({ openPhone, server });
		let startMishap;
		const isWatching = new Promise((resolve) => (startMishap = resolve));
		await onPush(page, server, (route, count) =>
			count === 1 ? isWatching.then(() => mishap(route)) : route.continue(),
		);
		await sell(page, ["Pork bao"]);
		await goTo(page, "Queue");
		await expect(button(page, /^Order /)).toHaveCount(1);
		await expectBadge(page, "1 pending");
		const cardCounts = await page.evaluateHandle(() => {
			const counts = new Set();
			const count = () =>
				counts.add(document.querySelectorAll("button[aria-label^='Order ']").length);
			new MutationObserver(count).observe(document, {
				subtree: true,
				childList: true,
				attributes: true,
			});
			return counts;
		});
		const pulled = page.waitForResponse(/sync\?since/, { timeout: 45_000 });
		startMishap();
		await (await pulled).finished();
		await expectSynced(page);
		expect(totalsOf(await orders())).toEqual(["4.5"]);
		expect(await cardCounts.evaluate((counts) => [...counts])).toEqual([1]);
	});
}

test("with 5 pending and the link cut after 2, the badge reads 3 and all 5 arrive", async ({
	openPhone,
	server,
}) => {
	const { page, orders } = await openCounter({ openPhone, server });
	await page.context().setOffline(true);
	for (let count = 0; count < 5; count += 1) await sell(page, ["Pork bao"]);
	await expectBadge(page, "5 pending");

	const mend = await onPush(page, server, async (route, count) => {
		if (count > 1) return route.abort();
		const commands = route.request().postDataJSON().commands.slice(0, 2);
		return route.fulfill({ response: await route.fetch({ postData: { commands } }) });
	});
	await page.context().setOffline(false);
	await expectBadge(page, "3 pending");
	expect(await orders()).toHaveLength(2);

	await mend();
	await syncNow(page);
	await expect(page.getByRole("tab", { name: "5 Queued" })).toBeVisible();
	expect((await orders()).map((order) => order.number)).toEqual(["B1", "B2", "B3", "B4", "B5"]);
});
