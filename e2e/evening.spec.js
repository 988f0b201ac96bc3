/** An evening's trade on two phones, from the float to the day report. */
import { hire, signUp } from "../dev/harness/actors.js";
import { addDemoMenu } from "./support/counter.js";
import { expect, test } from "./support/fixtures.js";
import {
	correctMethod,
	enterCash,
	expectLines,
	giveBack,
	openOrder,
	sharedText,
} from "./support/orders.js";
import { choosePhoto, expectPhoto } from "./support/photos.js";
import {
	badge,
	button,
	cutOffServer,
	expectBadge,
	expectSynced,
	goTo,
	row,
	sheet,
	text,
} from "./support/screens.js";
import { addToCart, discountLine, pay, sell } from "./support/selling.js";
import { restart } from "./support/storage.js";

test("an evening on two phones adds up", async ({ openPhone, server }) => {
	test.slow();
	const owner = await signUp(server, { plan: "foodOpsPro" });
	await addDemoMenu(owner);
	const ben = await openPhone(await hire(server, owner));
	const ana = await openPhone(owner);
	let mias, proved;

	await test.step("Ana sets the float, sells twice and corrects a method", async () => {
		await goTo(ana, "More", "Cash-up");
		await enterCash(button(ana, "Set float"), "100");
		// 2 × 4.50 + (3.50 + 1.00 + 0.50) = 14.00, less 10% is 12.60.
		const payment = { discount: "10%", tendered: "20", customer: "Mia" };
		mias = await sell(ana, ["Pork bao", "Pork bao", ["Milk tea", "Large", "Pearls"]], payment);
		// 9.00 − 1.50 + 3.00 = 10.50.
		await addToCart(ana, "Chicken rice bowl", "Limeade");
		await discountLine(ana, "Chicken rice bowl", "1.50");
		await openOrder(ana, await pay(ana, {}));
		await correctMethod(ana, "Bank");
		await expect(text(ana, "Cash corrected to bank")).toBeVisible();
	});

	await test.step("offline, Ben takes a proof photo, voids a sale and restarts", async () => {
		const reconnect = await cutOffServer(ben, server);
		async function beforePaying(form) {
			await choosePhoto(ben, form);
			await expectPhoto(form, /^Proof/);
		}
		proved = await sell(ben, ["Pork rice bowl"], { method: "Wallet", beforePaying });
		await expectBadge(ben, "2 pending");
		await openOrder(ben, await sell(ben, ["Tofu bao"], {}));
		await row(ben, "Void order").click();
		await giveBack(sheet(ben, "Void order"), { made: false, reason: "Left", action: "Void $4.00" });
		await restart(ben);
		await goTo(ben, "Sell");
		await expectBadge(ben, "4 pending");
		await openOrder(ben, proved);
		await expectPhoto(ben, "Proof photo");
		await goTo(ben, "More");
		await badge(ben).click();
		await expect(text(ben, `Proof photo · ${proved}`)).toBeVisible();
		await ben.route("**/media", (route) => route.abort());
		await reconnect();
	});

	await test.step("Ben's sales reach Ana first, and the photo follows", async () => {
		await button(ben, "Sync now").click();
		await openOrder(ana, proved);
		await expect(text(ana, "Not uploaded yet")).toBeVisible();
		await ben.unroute("**/media");
		await button(ben, "Sync now").click();
		await expectPhoto(ana, "Proof photo");
		await expect(text(ben, "Nothing waiting")).toBeVisible();
	});

	await test.step("Ben refunds one of Mia's bao: 4.50 less 10%", async () => {
		await openOrder(ben, `${mias} · Mia`);
		await button(ben, "Refund").click();
		await button(ben, "Increase Pork bao").click();
		await giveBack(sheet(ben, "Refund"), { made: true, reason: "Dropped", action: "Refund $4.05" });
		await expect(text(ben, "Refunded $4.05 by cash")).toBeVisible();
		const [, , lines, totals] = (await sharedText(ben, "Receipt")).split("\n\n");
		expect(lines).toBe(
			"2 × Pork bao: $9.00\n   1 refunded\n1 × Milk tea (Large): $5.00\n   Pearls",
		);
		expect(totals.split("\n")).toEqual([
			"Subtotal: $14.00",
			"Order discount: -$1.40",
			"Total: $12.60",
			"Paid by cash: $20.00",
			"Change: $7.40",
			"Refunded: -$4.05",
			"Paid after refunds: $8.55",
		]);
		await goTo(ben, "Sell");
		await expectSynced(ben);
	});

	await test.step("the count is over by a sale that then syncs late", async () => {
		await ben.context().setOffline(true);
		// 4.25 + 2.00 = 6.25.
		await sell(ben, ["Chicken bao", "Sesame cookie"], {});
		await goTo(ana, "More", "Cash-up");
		await enterCash(button(ana, "Pay in"), "20", "Coins");
		await enterCash(button(ana, "Pay out"), "85", "Ice");
		await enterCash(row(ana, "Ice"), "8,50", "Ice");
		// 100.00 + 12.60 − 4.05 + 20.00 − 8.50 = 120.05.
		await expect(text(ana, "$120.05")).toBeVisible();
		await enterCash(button(ana, "Count cash"), "126.30");
		await expect(text(ana, "Over by $6.25")).toBeVisible();
		await ben.context().setOffline(false);
	});

	await goTo(ben, "More", "Cash-up");
	for (const phone of [ana, ben]) {
		await expectLines(phone, "Cash box", [
			["EXPECTED CASH · MAIN STALL", "$126.30"],
			["Balanced", "Counted $126.30"],
			["Float", "$100.00"],
			["Cash sales", "$18.85"],
			["Cash refunds", "-$4.05"],
			["Paid in", "$20.00"],
			["Paid out", "-$8.50"],
		]);
		await expectLines(phone, "By method", [
			["BY METHOD"],
			["Cash", "$14.80", "2 orders, less $4.05 refunded"],
			["Wallet", "$9.50", "1 order"],
			["Bank", "$10.50", "1 order"],
		]);
	}
	const [, sales, , box] = (await sharedText(ben, "Share report")).split("\n\n");
	// 14.00 + 12.00 + 9.50 + 6.25 = 41.75, with discounts of 1.40 + 1.50.
	expect(sales.split("\n")).toEqual([
		"SALES",
		"Sales before discounts: $41.75 (4 orders)",
		"Discounts: -$2.90",
		"Refunds: -$4.05",
		"Net sales: $34.80",
		"Voided: $4.00 (1 order, not counted above)",
	]);
	expect(box).toContain("Expected cash: $126.30\nCounted: $126.30\nBalanced");

	// The voided bao's bun is back, and the dropped one's isn't: 120 − 2 − 1.
	expect((await owner.records()).get("level", `bun:${owner.locationId}`).qty).toBe("117");
});
