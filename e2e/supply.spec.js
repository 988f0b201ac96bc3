/** Purchases and production: costs, margins, undoing, the Free plan and bad quantities. */
import { DAY, HOUR, wallClock } from "@awning/core/base/days.js";
import { hire, signUp } from "../dev/harness/actors.js";
import { expect, test } from "./support/fixtures.js";
import { pick } from "./support/menu.js";
import {
	answerPicker,
	button,
	expectSynced,
	field,
	goTo,
	row,
	sheet,
	text,
} from "./support/screens.js";
import { expectStock, findItem, stockItem } from "./support/stock.js";
import { restart } from "./support/storage.js";
import { expectTexts, fillPurchase, fillRun, save } from "./support/supply.js";

/** It has 10 limes at 1.00. A juice takes 2 and sells for 5.00, and 4 make 10 tarts. */
async function limeStall(server, plan) {
	const owner = await signUp(server, { plan });
	const limes = (qty) => [{ itemId: "lime", qty }];
	await stockItem(owner, "Lime", 10, { unitCost: "1" });
	await stockItem(owner, "Tart", 0, { kind: "finished" });
	await owner.send("recipe.save", {
		targetType: "item",
		targetId: "tart",
		yield: 10,
		lines: limes(4),
	});
	const recipe = { yield: 1, lines: limes(2) };
	await owner.send("product.save", { id: "juice", name: "Juice", basePrice: 5, recipe });
	return owner;
}

const expectLimes = async (page, ...figures) =>
	expectTexts(await findItem(page, "Lime"), ...figures);
const limeCost = async (owner) => (await owner.records()).get("item", "lime").unitCost;

async function undo(page, label) {
	await button(page, label).click();
	await button(page, "Undo it").click();
}

test("acceptance 8: with 10 at 1.00, buying 10 for 30.00 makes the unit cost 2.00", async ({
	openPhone,
	server,
}) => {
	const owner = await limeStall(server, "stallPro");
	const page = await openPhone(owner);
	const form = await fillPurchase(page, { Lime: ["10", "30.00"] }, "Grove");
	await expectTexts(form, "Unit cost $1.00 → $2.00 / pc", "$30.00");
	await save(form);
	await expectTexts(page, "10 pc at $3.00 / pc", "Unit cost $1.00 → $2.00 / pc");
	await expectTexts(row(page, "Juice"), "Cost $2.00 → $4.00", "Margin 60% → 20%");
	await expectLimes(page, "20 pc", /\$2\.00 \/ pc/);
	await expectSynced(page);
	expect(await limeCost(owner)).toBe("2");
});

test("a mistaken purchase is undone offline under a later one, and entered again", async ({
	openPhone,
	server,
}) => {
	const owner = await limeStall(server, "stallPro");
	for (const [supplier, total] of [
		["Grove", 300],
		["Market", 50],
	]) {
		const lines = [{ itemId: "lime", qty: 10, total }];
		await owner.send("purchase.record", { locationId: owner.locationId, supplier, lines });
	}
	const page = await openPhone(owner);
	await expectLimes(page, "30 pc", /\$12\.00 \/ pc/);
	await page.context().setOffline(true);
	await goTo(page, "Stock", "Purchases", "Grove");
	await undo(page, "Undo purchase");
	await expectTexts(page, "Undone", "Purchase undone");
	// (10 × 1.00 + 50) ÷ 20.
	await expectLimes(page, "20 pc", /\$3\.00 \/ pc/);

	await goTo(page, "Stock", "Movements", /^Lime Purchase, undone/, "Enter it again");
	await field(page, "Total paid for Lime").fill("15");
	await save(sheet(page, "New purchase"));
	// (20 × 3.00 + 15) ÷ 30.
	await expectTexts(page, "Grove", "Unit cost $3.00 → $2.50 / pc", "Margin -20% → 0%");
	await page.context().setOffline(false);
	await expect.poll(() => limeCost(owner)).toBe("2.5");
});

test("editing or undoing a purchase that is older than the phone's history waits for the server", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server, { plan: "stallPro" });
	const { locationId } = owner;
	const longAgo = Date.now() - 50 * DAY;
	const lime = { id: "lime", name: "Lime", kind: "ingredient", unit: "pc", unitCost: 1 };
	await owner.send("item.save", { ...lime, opening: { locationId, qty: 10 } }, longAgo);
	const lines = [{ itemId: "lime", qty: 10, total: 30 }];
	await owner.send("purchase.record", { locationId, supplier: "Grove", lines }, longAgo + DAY);
	const page = await openPhone(owner);
	await goTo(page, "Stock", "Purchases", "Grove");
	await expectTexts(page, "10 pc at $3.00 / pc");
	await button(page, "Edit").click();
	await field(page, "Total paid for Lime").fill("40");
	await save(sheet(page, "Edit purchase"));
	await expectTexts(page, "10 pc at $4.00 / pc");
	expect(await limeCost(owner)).toBe("2.5");
	await page.context().setOffline(true);
	await undo(page, "Undo purchase");
	await expectTexts(page, /^Your change is saved on this phone/);
	await expect(button(page, "Undo purchase")).toBeHidden();
	await page.context().setOffline(false);
	await expectTexts(page, "Undone");
	await expectLimes(page, "10 pc", /\$1\.00 \/ pc/);
});

test("a purchase dated before a count leaves the level, and a whole batch can be lost", async ({
	openPhone,
	server,
}) => {
	const owner = await limeStall(server, "stallPro");
	const lines = [{ itemId: "lime", counted: 20, at: Date.now() }];
	await owner.send("stock.count", { locationId: owner.locationId, kind: "opening", lines });
	const page = await openPhone(owner);
	const purchase = await fillPurchase(page, { Lime: ["10", "30"] });
	await purchase.getByRole("switch", { name: "It happened earlier" }).click();
	await button(purchase, /^Time/).click();
	const { business } = await owner.records();
	await answerPicker(page, wallClock(Date.now() - HOUR, business).time);
	await save(purchase);
	await expectStock(page, "Lime", "20 pc");

	await save(await fillRun(page, "Tart", { made: "0" }));
	await goTo(page, "Stock", "Reports", /^Stock in and out/);
	await expect(button(page, /^Tart /)).toHaveAccessibleName(/In \+10 .* Wasted -10 .* Closing 0/);
});

test("staff find a run by item and date and undo it, and buy without seeing margins", async ({
	openPhone,
	server,
}) => {
	const owner = await limeStall(server, "foodOpsPro");
	const run = { locationId: owner.locationId, itemId: "syrup", batches: 1 };
	await stockItem(owner, "Syrup", 0, { kind: "prepared", unit: "ml" });
	await owner.send("production.record", { ...run, qtyMade: 700 }, Date.now() - 40 * DAY);
	await owner.send("production.record", { ...run, qtyMade: 500 });
	const page = await openPhone(
		await hire(server, owner, { rights: { sales: true, inventory: true } }),
	);

	const form = await fillRun(page, "Tart", { batches: "3" });
	await expect(field(form, "Quantity made")).toHaveValue("30");
	await expectTexts(form, "12 pc", "10 pc on hand", "2 pc short");
	await save(form);
	const runs = button(page, /\d batch/);
	await expect(runs).toHaveText([/^Tart3 batches.*Ben.*30 pc/, /500 ml/, /700 ml/]);
	await pick(page, "Item", "Syrup");
	await expect(runs).toHaveText([/500 ml/, /700 ml/]);
	await page.getByRole("radio", { name: "7 days" }).click();
	await expect(runs).toHaveText([/500 ml/]);
	await expectStock(page, "Lime", "-2 pc");

	await goTo(page, "Stock", "Movements", /^Lime Used in production/);
	await undo(page, "Undo run");
	await expectStock(page, "Lime", "10 pc");
	await expectStock(page, "Tart", "0 pc", "finished");

	await save(await fillPurchase(page, { Lime: ["10", "30"] }));
	await expectTexts(page, "10 pc at $3.00 / pc", "Unit cost $1.00 → $2.00 / pc");
	await expect(text(page, /margin/i)).toHaveCount(0);
});

test("on Free, materials are not deducted and purchases are locked", async ({
	openPhone,
	server,
}) => {
	const page = await openPhone(await limeStall(server));
	const form = await fillRun(page, "Tart");
	await expectTexts(form, "Materials not deducted");
	await save(form);
	await row(page, "Tart").click();
	await expectTexts(page, "Materials not deducted");
	await expectStock(page, "Tart", "10 pc", "finished");
	await expectStock(page, "Lime", "10 pc");

	await goTo(page, "Stock", "Purchases");
	await expectTexts(page, "Unlock with Stall Pro");
	await expect(button(page, "Record purchase")).toBeHidden();
	await row(page, "Unlock with Stall Pro").click();
	await button(sheet(page, "Upgrade to Stall Pro"), "Get Stall Pro").click();
	await expect(button(page, "Record purchase")).toBeVisible();
});

test("zero and negative quantities get a message at the field, and nothing is saved", async ({
	openPhone,
	server,
}) => {
	const owner = await limeStall(server, "stallPro");
	const page = await openPhone(owner);
	async function expectRefused(form, name, typed, message = "Must be more than 0.") {
		await field(form, name).fill(typed);
		await button(form, /^Save/).click();
		await expect(field(form, name)).toHaveAttribute("aria-invalid", "true");
		await expect(text(form, message)).toBeVisible();
		await field(form, name).fill("2");
		await expect(text(form, message)).toBeHidden();
	}

	const run = await fillRun(page, "Tart");
	await expectRefused(run, "Batches", "0");
	await expectRefused(run, "Quantity made", "-3", "Can't be less than 0.");
	await restart(page);

	const purchase = await fillPurchase(page, { Lime: ["1", "1"] });
	for (const typed of ["0", "-3"]) await expectRefused(purchase, "Quantity of Lime", typed);
	await expectRefused(purchase, "Total paid for Lime", "-3", "Can't be less than 0.");
	await button(purchase, "Remove Lime").click();
	await button(purchase, "Save purchase").click();
	await expectTexts(purchase, "Add what you bought.");

	const { locationId } = owner;
	const results = await owner.push([
		owner.command("production.record", { locationId, itemId: "tart", batches: -1, qtyMade: 1 }),
		owner.command("purchase.record", { locationId, lines: [{ itemId: "lime", qty: 0, total: 1 }] }),
	]);
	expect(results.map(({ error }) => error.message)).toEqual(Array(2).fill("Must be more than 0."));
	const records = await owner.records();
	expect([...records.all("production"), ...records.all("purchase")]).toEqual([]);
});
