/** Editing and removing counts, adjustments, transfers, purchases and runs. */
import { DAY } from "@awning/core/base/days.js";
import { signUp } from "../dev/harness/actors.js";
import { expectDashboard } from "./support/dashboard.js";
import { expect, test } from "./support/fixtures.js";
import { button, expectSynced, field, goTo, row, sheet } from "./support/screens.js";
import { expectStock, fillQuantity, stockItem } from "./support/stock.js";
import { expectTexts, save } from "./support/supply.js";

/** It has 100 limes at 1.00, and 20 mint leaves. */
async function limeStall(server) {
	const owner = await signUp(server, { plan: "multiStall" });
	const { locationId } = owner;
	await stockItem(owner, "Lime", 100, { unitCost: "1" });
	await stockItem(owner, "Mint", 20);
	return Object.assign(owner, {
		waste: (qty) =>
			owner.send("stock.adjust", { locationId, itemId: "lime", qtyDelta: -qty, reason: "waste" }),
		count(counted, at = Date.now()) {
			const lines = Object.entries(counted).map(([itemId, qty]) => ({ itemId, counted: qty, at }));
			return owner.apply([
				owner.command("stock.count", { locationId, kind: "opening", lines }, at),
			]);
		},
		limes: async (at = locationId) => (await owner.records()).get("level", `lime:${at}`).qty,
	});
}

const openCount = (page) => goTo(page, "Stock", "Reports", /^Past counts/, /^\w+ count /);

async function retype(form, name, qty) {
	await fillQuantity(form, name, qty);
	await save(form);
}

test("a count is corrected, loses a line, and is removed, all with no signal", async ({
	openPhone,
	server,
}) => {
	const owner = await limeStall(server);
	await owner.count({ lime: 900, mint: 2 });
	await owner.waste(5);
	const page = await openPhone(owner);
	await page.context().setOffline(true);
	await openCount(page);
	await row(page, "Lime").click();
	const form = sheet(page, "Correct count");
	await fillQuantity(form, "Counted", "-90");
	await button(form, "Save correction").click();
	await expectTexts(form, "Can't be less than 0.");
	await button(form, "Close").click();
	await button(page, "Keep editing").click();
	await retype(form, "Counted", "90");
	await expectTexts(row(page, "Lime"), "Counted 90 pc", "Corrected from 900 pc", "-$10.00");

	await row(page, "Mint").click();
	await button(form, "Remove from this count").click();
	await button(page, "Remove").click();
	await button(page, "Change to closing count").click();
	await expect(page.getByRole("heading", { name: "Closing count" })).toBeVisible();
	await expectStock(page, "Lime", "85 pc");
	await expectStock(page, "Mint", "20 pc");

	await openCount(page);
	await button(page, "Remove count").click();
	await button(page, "Remove").click();
	await expectTexts(page, "This count was removed");
	await expectStock(page, "Lime", "95 pc");
	await page.context().setOffline(false);
	await expectSynced(page);
	expect(await owner.limes()).toBe("95");
});

test("correcting a count that is older than the phone's history waits for the server", async ({
	openPhone,
	server,
}) => {
	const owner = await limeStall(server);
	await owner.count({ lime: 70 }, Date.now() - 10 * DAY);
	const page = await openPhone(owner);
	await openCount(page);
	await row(page, "Lime").click();
	await page.context().setOffline(true);
	await retype(sheet(page, "Correct count"), "Counted", "7");
	await expectTexts(page, /^Your change is saved on this phone/);
	await expect(button(page, "Remove count")).toBeHidden();
	await page.context().setOffline(false);
	await expectTexts(page, "Corrected from 70 pc");
	await expectStock(page, "Lime", "107 pc");
});

test("waste is edited, and a transfer is edited and then undone", async ({ openPhone, server }) => {
	const owner = await limeStall(server);
	const way = { fromLocationId: owner.locationId, toLocationId: await owner.addLocation("Pier") };
	await owner.waste(40);
	await owner.send("stock.transfer", { itemId: "lime", qty: 50, ...way });
	const page = await openPhone(owner);
	await goTo(page, "Stock", "Movements", /^Lime Waste/, "Edit");
	await retype(sheet(page, "Edit adjustment"), "Quantity", "4");
	await expectDashboard(page, { cogs: "$4.00" });

	await goTo(page, "Stock", "Movements", /^Lime Transfer to Pier/, "Edit");
	await retype(sheet(page, "Edit transfer"), "Quantity", "5");
	await expectStock(page, "Lime", "91 pc");
	await goTo(page, "Stock", "Movements", /^Lime Transfer to Pier.* -50 pc/);
	await expectTexts(page, "This has been undone.");
	await button(page, "Close").click();
	await button(page, /^Lime Transfer to Pier.* -5 pc/).click();
	await button(page, "Undo this transfer").click();
	await expectStock(page, "Lime", "96 pc");
	await expectSynced(page);
	expect(await owner.limes(way.toLocationId)).toBe("0");
});

test("editing a purchase or a run after a count adds nothing to the counted stock", async ({
	openPhone,
	server,
}) => {
	const owner = await limeStall(server);
	const { locationId } = owner;
	await stockItem(owner, "Tart", 0, { kind: "finished" });
	const lines = [{ itemId: "lime", qty: 100, total: 3000 }];
	await owner.send("purchase.record", { locationId, supplier: "Grove", lines });
	await owner.send("production.record", { locationId, itemId: "tart", batches: 1, qtyMade: 120 });
	await owner.count({ lime: 180 });
	const page = await openPhone(owner);
	await goTo(page, "Stock", "Purchases", "Grove", "Edit");
	await save(sheet(page, "Edit purchase"));
	await goTo(page, "Stock", "Purchases");
	await expect(row(page, "Grove")).toHaveCount(1);

	await goTo(page, "Stock", "Purchases", "Grove", "Edit");
	await field(page, "Total paid for Lime").fill("300");
	await save(sheet(page, "Edit purchase"));
	await expectTexts(page, "$300.00", "Unit cost $1.00 → $2.00 / pc");
	await expectStock(page, "Lime", "180 pc");

	await goTo(page, "Stock", "Production", "Tart", "Edit");
	await retype(sheet(page, "Edit production run"), "Quantity made", "12");
	await expectStock(page, "Tart", "12 pc", "finished");
	await expectSynced(page);
	expect((await owner.records()).get("item", "lime").unitCost).toBe("2");
});
