/** The queue: live across devices, swipes and Undo, voids and refunds, and forgotten orders. */
import { MINUTE } from "@awning/core/base/days.js";
import { hire, signUp } from "../dev/harness/actors.js";
import { openCounter } from "./support/counter.js";
import { expect, test } from "./support/fixtures.js";
import { button, expectSynced, goTo, tab, text } from "./support/screens.js";
import { expectStatus, orderCard, sell, swipe } from "./support/selling.js";
import { withLastingUndo } from "./support/toasts.js";

const TABLET = { viewport: { width: 1024, height: 768 } };

const column = (page, name) => page.getByRole("group", { name, exact: true });
const toMake = (page) => button(page, /to make/);

/** Returns a function that says how many sounds the page has begun to play. */
async function listenForChimes(page) {
	const heard = await page.evaluateHandle(() => {
		const state = { count: 0 };
		const { play } = HTMLMediaElement.prototype;
		HTMLMediaElement.prototype.play = function () {
			return play.call(this).then(() => (state.count += 1));
		};
		return state;
	});
	return () => heard.evaluate(({ count }) => count);
}

test("a cook's tablet follows the counter, and the counter follows the cook", async ({
	openPhone,
	server,
}) => {
	const { owner, page, orders } = await openCounter({ openPhone, server }, { plan: "foodOpsPro" });
	const cook = await openPhone(await hire(server, owner), TABLET);
	await goTo(cook, "Queue");
	await sell(page, ["Pork bao", "Pork bao", ["Milk tea", "Large", "Pearls"]], {
		customer: "Mei",
		note: "No ice",
	});
	await sell(page, ["Pork bao"]);
	await expect(orderCard(column(cook, "2 Queued"), "B1")).toHaveAccessibleName(
		/Mei, .*, 2 Pork bao, 1 Milk tea Large, Pearls, No ice$/,
	);
	await expect(toMake(cook)).toHaveAccessibleName("4 to make 3 Pork bao, 1 Milk tea (Large)");

	await goTo(page, "Queue");
	await orderCard(cook, "B1").click();
	await expectStatus(page, "B1", "Preparing");
	await swipe(page, "B1", 140);
	await expect(orderCard(column(cook, "1 Ready"), "B1")).toBeVisible();
	await swipe(page, "B1", -140);
	await expectStatus(page, "B1", "Preparing");
	await swipe(page, "B1", 40);
	await withLastingUndo(page, async () => {
		await swipe(page, "B2", 140);
		await expectStatus(page, "B2", "Preparing");
		await button(page, "Undo").click();
	});
	await expectStatus(page, "B2", "Queued");
	await expectSynced(page);
	await expect(orderCard(column(cook, "1 Preparing"), "B1")).toBeVisible();

	const [first, second] = await orders();
	const why = { reason: "Changed their mind", made: false };
	await owner.send("order.void", { orderId: second.id, ...why });
	const lines = [{ index: 0, qty: 1 }];
	await owner.send("order.refund", { orderId: first.id, lines, method: "cash", ...why });
	await expect(toMake(cook)).toHaveAccessibleName("2 to make 1 Pork bao, 1 Milk tea (Large)");
	await expect(orderCard(cook, "B2")).toBeHidden();

	await cook.context().setOffline(true);
	await expect(text(cook, /^Offline\. Orders from other phones/)).toBeVisible();
});

test("the cook's phone chimes, skips what was handed over, and keeps a void until it is seen", async ({
	openPhone,
	server,
}) => {
	const { owner, page, orders } = await openCounter({ openPhone, server });
	const cook = await openPhone(owner);
	await goTo(cook, "Queue");
	await expectSynced(cook);
	const counterChimes = await listenForChimes(page);
	const cookChimes = await listenForChimes(cook);
	await goTo(page, "More", "Menu", "Sesame cookie");
	await page.getByRole("switch", { name: "Hand over at once" }).click();
	await button(page, "Save").click();
	await expect(button(page, "Save")).toBeHidden();

	await sell(page, ["Sesame cookie"]);
	const number = await sell(page, ["Sesame cookie", "Pork bao"]);
	await expect(orderCard(cook, number)).toContainText("Already handed over: 1 × Sesame cookie");
	await expect(button(cook, /^Order /)).toHaveCount(1);
	await expect.poll(cookChimes).toBe(1);
	expect(await counterChimes()).toBe(0);

	await orderCard(cook, number).click();
	await expectSynced(cook);
	const orderId = (await orders())[1].id;
	await owner.send("order.void", { orderId, reason: "Customer left", made: false });
	await goTo(page, "Queue");
	await expect(column(page, `Order ${number}, Voided`)).toContainText("Stop making this.");
	await button(cook, "Seen").click();
	await expect(text(page, "Nobody is waiting")).toBeVisible();

	await goTo(page, "More", "Locations", "Main stall");
	await page.getByRole("switch", { name: "Hand over at once" }).click();
	await sell(page, ["Pork bao"]);
	await expectSynced(page);
	expect((await orders())[2].status).toBe("claimed");
});

test("old orders are marked late, and can all be claimed at once", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server);
	const lines = [{ productId: "taco", name: "Taco", qty: 1, unitPrice: "3" }];
	const sale = { locationId: owner.locationId, currency: "USD", payMethod: "cash", lines };
	const soldAgo = (minutes, number) =>
		owner.command("order.sell", { ...sale, number }, Date.now() - minutes * MINUTE);
	const forgotten = Array.from({ length: 250 }, (_, index) => soldAgo(45, `Y${index}`));
	await owner.apply([...forgotten, soldAgo(12, "Z1"), soldAgo(1, "Z2")]);

	const page = await openPhone(owner);
	await withLastingUndo(page, async () => {
		await goTo(page, "Queue", "Mark 250 as claimed", "Undo");
	});
	await expect(tab(page, "252 Queued")).toBeVisible();
	await button(page, "Mark 250 as claimed").click();
	await expect(tab(page, "250 Claimed")).toBeVisible();
	await expect(button(page, /^Order /)).toHaveCount(2);
	await expect(orderCard(page, "Z1")).toContainText("Late");
	await expect(orderCard(page, "Z2")).not.toContainText("Late");
	await expectSynced(page);
	const open = (await owner.records()).all("order").filter(({ status }) => status !== "claimed");
	expect(open).toHaveLength(2);
});

test("the screen stays awake only while the queue is in view", async ({ openPhone, server }) => {
	const page = await openPhone(await signUp(server));
	const locks = await page.evaluateHandle(() => {
		const state = { held: 0, isRefused: false };
		navigator.wakeLock.request = async () => {
			if (state.isRefused) throw new DOMException("Battery saver", "NotAllowedError");
			state.held += 1;
			return { release: () => (state.held -= 1) };
		};
		return state;
	});
	const held = () => locks.evaluate((state) => state.held);
	await goTo(page, "Queue");
	await expect.poll(held).toBe(1);
	await goTo(page, "Sell");
	await expect.poll(held).toBe(0);

	await locks.evaluate((state) => (state.isRefused = true));
	await goTo(page, "Queue");
	await expect(text(page, "Nobody is waiting")).toBeVisible();
	await goTo(page, "Sell");
});

test("a tablet names every dish to make that it has room for", async ({ openPhone, server }) => {
	const owner = await signUp(server);
	const names = Array.from({ length: 20 }, (_, index) => `Tea ${index + 1}`);
	const lines = names.map((name, at) => ({ productId: `tea${at}`, name, qty: 1, unitPrice: "3" }));
	const sale = { locationId: owner.locationId, currency: "USD", payMethod: "cash", lines };
	await owner.send("order.sell", { ...sale, number: "Z1" });

	const cook = await openPhone(owner, TABLET);
	await goTo(cook, "Queue");
	await expect(toMake(cook)).toHaveAccessibleName(`20 to make 1 ${names.join(", 1 ")}`);
});
