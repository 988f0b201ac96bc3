/** Counting stock, and the reports that follow from it. */
import { DAY } from "@awning/core/base/days.js";
import { signUp } from "../dev/harness/actors.js";
import { expect, test } from "./support/fixtures.js";
import { badge, button, cutOffServer, field, goTo, sheet, text } from "./support/screens.js";
import { expectStock, fillQuantity, stockItem } from "./support/stock.js";
import { restart } from "./support/storage.js";

test("a half-done count survives a restart offline, and a late change alters only its variance", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server);
	const { locationId } = owner;
	const packs = [{ name: "sack", qty: "25000" }];
	await stockItem(owner, "Flour", 30000, { unit: "g", unitCost: "0.046", packs });
	await stockItem(owner, "Cup", 100, { kind: "packaging", unitCost: "0.14" });
	await stockItem(owner, "Lime", 12, { unitCost: "0.25" });
	const dropped = { locationId, itemId: "cup", qtyDelta: "-30", reason: "waste" };
	const lateWaste = owner.command("stock.adjust", dropped);

	const page = await openPhone(owner);
	await goTo(page, "Stock", "Count");
	await page.getByRole("tab", { name: "Closing count" }).click();
	const reconnect = await cutOffServer(page, server);
	await field(page, "Cup counted").fill("70");
	await field(page, "Lime counted").fill("3");
	await field(page, "Lime counted").fill("");
	await expect(button(page, "Save count of 1 item")).toBeVisible();

	await restart(page);
	await goTo(page, "Stock", /^Count/);
	await expect(field(page, "Cup counted")).toHaveValue("70");
	await button(page, /^Flour Expected 30,000 g/).click();
	await field(sheet(page, "Flour"), "Packs of 25,000 g").fill("1");
	await fillQuantity(sheet(page, "Flour"), "Loose", "4.5 kg");
	await button(page, "Done").click();
	await button(page, "Save count of 2 items").click();

	// 500 g at 0.046 is 23.00, and 30 cups at 0.14 are 4.20.
	await expect(page.getByRole("heading", { name: "Closing count" })).toBeVisible();
	for (const shown of ["Counted 29,500 g", "-$23.00", "Expected 100 pc", "-$4.20"]) {
		await expect(text(page, shown)).toBeVisible();
	}
	await goTo(page, "Stock", "Reports", /^Past counts/);
	await expect(button(page, /^Closing count 2 counted, 2 off .* -\$27\.20/)).toBeVisible();
	await expectStock(page, "Lime", "12 pc");

	await reconnect();
	await badge(page).click();
	await button(page, "Sync now").click();
	await expect(text(page, "Nothing waiting")).toBeVisible();
	await owner.apply([lateWaste]);
	await goTo(page, "Stock", "Movements", /^Cup Count, updated/);
	await expect(text(page, "Expected 70 pc")).toBeVisible();
	await expectStock(page, "Cup", "70 pc", "packaging");

	// 1,357.00 of flour, 9.80 of cups and 3.00 of limes.
	await button(page, "Reports").click();
	await expect(text(page, "$1,369.80 on hand")).toBeVisible();
	await button(page, /^Stock in and out/).click();
	await expect(button(page, /^Cup /)).toHaveAccessibleName(
		"Cup in pc Opening 0 In +100 Sold 0 Used 0 Wasted -30 Moved 0 Variance 0 Closing 70",
	);
	await expect(page.getByRole("group", { name: "Variance: -$23.00" })).toBeVisible();
});

test("a half-done count follows sales, keeps its packs, and doesn't join the next day's", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server);
	await stockItem(owner, "Milk", 10, { unit: "l", packs: [{ name: "carton", qty: "1" }] });
	await stockItem(owner, "Cup", 100);
	const page = await openPhone(owner);
	await goTo(page, "Stock", "Count");
	await field(page, "Cup counted").fill("1..2");
	await button(page, /^Save count/).click();
	await expect(text(page, "Check the figure for Cup before you save.")).toBeVisible();
	await field(page, "Cup counted").fill("100");
	await button(page, /^Milk Expected/).click();
	await field(page, "Packs of 1 l").fill("9");
	await field(page, "Loose").fill("0.5");
	await button(page, "Done").click();

	const used = { locationId: owner.locationId, itemId: "cup", qtyDelta: "-10", reason: "waste" };
	await owner.send("stock.adjust", used);
	await expect(field(page, "Cup counted")).toHaveValue("90");
	await button(page, /^Cup Expected 90 pc Matches You counted 100 pc/).click();
	await button(page, "As expected").click();
	await expect(button(page, "Cup Expected 90 pc Matches")).toBeVisible();
	await button(page, /^Milk Expected/).click();
	await expect(field(page, "Packs of 1 l")).toHaveValue("9");
	await expect(field(page, "Loose")).toHaveValue("0.5");
	await button(page, "Done").click();

	await cutOffServer(page, server);
	await page.clock.setSystemTime(Date.now() + DAY);
	await restart(page);
	await goTo(page, "Stock", /^Count/);
	await button(page, "Save that count").click();
	await expect(field(page, "Milk counted")).toHaveValue("");
	await expect(button(page, /^Milk Expected 9.5 l/)).toBeVisible();
});
