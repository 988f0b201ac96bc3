/** Items, adjustments, transfers, the movement log and the low-stock report. */
import { hire, signUp } from "../dev/harness/actors.js";
import { readShared } from "./support/files.js";
import { expect, test } from "./support/fixtures.js";
import { addProduct } from "./support/menu.js";
import {
	button,
	expectSynced,
	field,
	goTo,
	sheet,
	startBusiness,
	text,
} from "./support/screens.js";
import { sell } from "./support/selling.js";
import {
	addItem,
	expectStock,
	fillQuantity,
	findItem,
	openItem,
	select,
	stockItem,
} from "./support/stock.js";

test("acceptance 2: selling one product takes stock from 10 to 8, and logs a sale movement", async ({
	openPhone,
	server,
}) => {
	const page = await openPhone();
	await startBusiness(page, server);
	await addItem(page, { name: "Lime", cost: "0.50", stock: "10" });
	await addProduct(page, { name: "Limeade", price: "3.00", recipe: { Lime: "2" } });
	await expectStock(page, "Lime", "10 pc");
	const number = await sell(page, ["Limeade"]);
	await expectStock(page, "Lime", "8 pc");

	await button(page, "Movements").click();
	await expect(button(page, /^Lime Opening stock · Ana .* \+10 pc/)).toBeVisible();
	await select(page, "Type", "Sale");
	await expect(button(page, /^Lime /)).toHaveCount(1);
	await button(page, /^Lime Sale · Ana .* -2 pc/).click();
	await expect(page.getByRole("heading", { name: `Order ${number}` })).toBeVisible();
});

test("acceptance 3: stock of 8 with a low-stock level of 8 is in the low-stock report", async ({
	openPhone,
	server,
}) => {
	const page = await openPhone();
	await startBusiness(page, server);
	await addItem(page, { name: "Lime", cost: "0.50", stock: "8", lowAt: "8" });
	await addItem(page, { name: "Lemon", cost: "0.40", stock: "9", lowAt: "8" });
	await goTo(page, "Stock", "Reports", /^Low stock/);
	await expect(button(page, /^Lime .*8 pc left · low at 8 pc/)).toBeVisible();
	await expect(text(page, "Lemon")).toBeHidden();

	const message = await readShared(button(page, "Share shopping list"));
	expect(message).toContain("To buy\n• Lime: 8 pc\nEstimated cost: $4.00");
});

test("acceptance 7: moving 5 of 20 leaves 15 and 5, and logs two movements", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server, { plan: "multiStall", locationName: "A" });
	await owner.addLocation("B");
	await stockItem(owner, "Lime", 20);
	const page = await openPhone(owner);
	await openItem(page, "Lime");
	await button(page, "Transfer").click();
	const form = sheet(page, "Transfer stock");
	await fillQuantity(form, "Quantity", "5");
	await expect(text(form, "20 → 15 pc")).toBeVisible();
	await button(form, "Transfer").click();
	await expect(page.getByRole("group", { name: "By location" })).toHaveText("A15 pcB5 pc");

	await expectStock(page, "Lime", "15 pc");
	await button(page, "Movements").click();
	await expect(button(page, /^Lime Transfer to B · Ana .* -5 pc/)).toBeVisible();
	await select(page, "Location", "All locations");
	await expect(button(page, /^Lime Transfer from A · Ana .* \+5 pc/)).toBeVisible();
	await expect(button(page, /^Lime Transfer/)).toHaveCount(2);
	await goTo(page, "Stock", /Switch location/);
	await page.getByRole("radio", { name: /^B/ }).click();
	await expectStock(page, "Lime", "5 pc");
	await expectSynced(page);
	const levels = (await owner.records()).all("level").map(({ qty }) => qty);
	expect(levels.sort()).toEqual(["15", "5"]);

	await goTo(page, "Stock", "Movements", /^Lime Transfer from A/, "Move it back");
	await expect(text(form, "15 → 20 pc")).toBeVisible();
	await button(form, "Transfer").click();
	await expectStock(page, "Lime", "0 pc");
});

test("a bad quantity or a transfer to the same place is refused at its field, and by the server", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server, { plan: "multiStall" });
	const here = owner.locationId;
	const pier = await owner.addLocation("Pier");
	await stockItem(owner, "Lime", 20);
	const page = await openPhone(owner);
	await openItem(page, "Lime");

	await button(page, "Take out").click();
	const removal = sheet(page, "Take out stock");
	await fillQuantity(removal, "Quantity", "0");
	await button(removal, "Take out stock").click();
	await expect(field(removal, "Quantity")).toHaveAttribute("aria-invalid", "true");
	await expect(text(removal, "Must be more than 0.")).toBeVisible();
	await expect(text(removal, "Choose a reason.")).toBeVisible();
	await button(removal, "Close").click();
	await button(page, "Discard").click();

	await button(page, "Transfer").click();
	const transfer = sheet(page, "Transfer stock");
	await fillQuantity(transfer, "Quantity", "-5");
	await button(transfer, "Transfer").click();
	await expect(text(transfer, "Must be more than 0.")).toBeVisible();
	await fillQuantity(transfer, "Quantity", "5");
	await select(transfer, "To", "Main stall");
	await button(transfer, "Transfer").click();
	await expect(text(transfer, "Choose a different location.")).toBeVisible();

	const moving = (toLocationId, qty) =>
		owner.command("stock.transfer", { itemId: "lime", fromLocationId: here, toLocationId, qty });
	const results = await owner.push([moving(here, 5), moving(pier, 0), moving(pier, -5)]);
	expect(results.map(({ status, error }) => `${status}: ${error.message}`)).toEqual([
		"refused: Choose a different location.",
		"refused: Must be more than 0.",
		"refused: Must be more than 0.",
	]);
});

test("staff add an item by the sack, waste some, undo that, rename it and archive it", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server, { plan: "foodOpsPro" });
	const page = await openPhone(await hire(server, owner, { rights: { inventory: true } }));
	const pack = { name: "sack", holds: "25 kg" };
	await addItem(page, {
		name: "Flour",
		unit: "g",
		pack,
		cost: "1150",
		per: "1 sack",
		stock: "2 sack",
	});
	await expect(await findItem(page, "Flour")).toHaveText("Flour$46.00 / kg50,000 g");

	await openItem(page, "Flour");
	await button(page, "Take out").click();
	const removal = sheet(page, "Take out stock");
	await fillQuantity(removal, "Quantity", "1,5 kg");
	await removal.getByRole("radio", { name: "Waste" }).click();
	await field(removal, "Note").fill("Got wet");
	await button(removal, "Take out stock").click();
	await expect(text(page, "48,500 g")).toBeVisible();
	const waste = async () => (await owner.records()).all("dayTotal")[0]?.figures.waste;
	await expect.poll(waste).toBe("69");

	await button(page, /^Waste Ben · /).click();
	await expect(text(sheet(page, "Waste"), "Got wet")).toBeVisible();
	await button(page, "Undo this adjustment").click();
	await expect(button(page, /^Waste, undone .* \+1,500 g/)).toBeVisible();
	await expect.poll(waste).toBeUndefined();

	await button(page, "Edit").click();
	await expect(field(page, "Cost")).toHaveValue("46.00");
	const [{ id: itemId }] = (await owner.records()).all("item");
	const lines = [{ itemId, qty: "50000", total: "2700" }];
	await owner.send("purchase.record", { locationId: owner.locationId, lines });
	await field(page, "Name").fill("Bread flour");
	await button(page, "Save item").click();
	await button(page, "Archive item").click();
	await goTo(page, "Stock", "Show 1 archived", /^Bread flour/, "Restore item");
	await expect(await findItem(page, "Bread flour")).toHaveText("Bread flour$50.00 / kg100,000 g");

	await page.getByRole("tab", { name: "Packaging" }).click();
	await page.getByRole("searchbox", { name: "Search items" }).fill("FLOUR bread");
	await button(page, "See 1 in Ingredients").click();
	await expect(button(page, /^Bread flour/)).toBeVisible();
});
