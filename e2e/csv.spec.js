/** Importing menu items and past sales, and exporting records. */
import { addDays, businessDay, DAY } from "@awning/core/base/days.js";
import { signUp } from "../dev/harness/actors.js";
import { openTeaStall, teaSale } from "../server/tests/support/teaStall.js";
import { expectDashboard, expectFigures } from "./support/dashboard.js";
import { expect, test } from "./support/fixtures.js";
import {
	chooseCsv,
	chooseWorkbook,
	pasteRows,
	sharedLines,
	showSkipped,
} from "./support/importing.js";
import { button, cutOffServer, expectSynced, goTo, row, text } from "./support/screens.js";
import { choice, sell } from "./support/selling.js";

const todayOf = async (owner) => businessDay(Date.now(), (await owner.records()).business);

test("items come in once mapped, bad rows are listed, and a repeat adds none", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server);
	const page = await openPhone(owner);
	await goTo(page, "More", "Settings", "Import");
	const [header] = await sharedLines(button(page, "Share the items template"));
	expect(header).toBe(
		"name,price,category,variant,cost,off sale,tax,sold by weight,ask price,allergens",
	);
	await chooseCsv(page, Buffer.from("name,price\nCafé,2", "latin1"));
	await expect(text(page, /save it as “CSV UTF-8”/)).toBeVisible();

	async function chooseAndMap(piePrice) {
		await chooseCsv(page, [
			"Nombre;Vale;Categoría",
			"Café;S: 2,50 / L: 3,20;Bebidas",
			`Empanada;${piePrice};Comida`,
			"Sopa;soon;Comida",
		]);
		await button(page, "Continue").click();
		await expect(text(page, "Choose a column.")).toBeVisible();
		await page.getByRole("combobox", { name: "Price" }).selectOption({ label: "Vale" });
		await button(page, "Continue").click();
	}
	await chooseAndMap("4,00 €");
	await showSkipped(page);
	await expect(text(page, "Line 4")).toBeVisible();
	await expect(text(page, "The price “soon” isn't a number.")).toBeVisible();
	expect((await owner.records()).all("product")).toHaveLength(0);
	await button(page, "Import 2 products").click();

	await button(page, "Import another file").click();
	await chooseAndMap("4,25 €");
	await expectFigures(page, { New: "0", Updated: "1", "No change": "1" });
	await button(page, "Import 1 product").click();
	await button(page, "Start selling").click();
	await sell(page, [["Café", "L"], "Empanada"]);
	await expectDashboard(page, { sales: "$7.45" });
	expect((await owner.records()).all("product")).toHaveLength(2);
});

test("sales come in once the date and names are settled, and count once", async ({
	openPhone,
	server,
}) => {
	const owner = await openTeaStall(server);
	await owner.apply([teaSale(owner)]);
	const today = await todayOf(owner);
	const page = await openPhone(owner);
	async function chooseAndDate() {
		await goTo(page, "More", "Settings", "Import");
		await chooseCsv(page, [
			"date,product,qty,total",
			"03/04/2025,Tea,5,15.00",
			`${today},tea,10,30.00`,
			`${today},Chai,2,7.00`,
			`${today},Pie,4,10.00`,
			`${today},Tips,1,99.00`,
			`${addDays(today, 1)},Tea,1,3.00`,
		]);
		await expect(text(page, "Which day is 03/04/2025?")).toBeVisible();
		await choice(page, "3 April 2025").click();
		await button(page, "Continue").click();
		await expect(text(page, /names to match$/)).toBeVisible();
	}
	async function importAndCheck() {
		await button(page, "Import 4 rows").click();
		await expect(text(page, "$62.00 over 2 days, 1 row skipped.")).toBeVisible();
		// 13 teas at 0.8642 each, of which one was rung up.
		await expectDashboard(page, { sales: "$50.00", cogs: "$11.23" });
	}

	await chooseAndDate();
	for (const [name, pick] of Object.entries({ Chai: "Tea", Tips: "Leave out" })) {
		await row(page, name).click();
		await choice(page, pick).click();
	}
	await button(page, "Continue").click();
	await expect(text(page, "Has Awning sales")).toHaveCount(1);
	await expect(text(page, "1 older day is kept but not shown")).toBeVisible();
	await showSkipped(page);
	await expect(text(page, /is in the future\.$/)).toBeVisible();
	await importAndCheck();

	await chooseAndDate();
	await expect(row(page, "Chai")).toContainText("Counts as Tea");
	await button(page, "Continue").click();
	await importAndCheck();
	expect((await owner.records()).all("product")).toHaveLength(2);
	expect(await owner.cups()).toBe("8");
	await owner.setPlan("stallPro");
	const { records } = await owner.http.get("/history/dayTotal");
	expect(records.map(({ day }) => day)).toEqual([today, "2025-04-03"]);

	await goTo(page, "More", "Settings", "Import", "Remove imported sales", "Remove sales", "Remove");
	await expect(text(page, "Imported sales removed from 2 days")).toBeVisible();
	await expectDashboard(page, { sales: "$3.00", cogs: "$0.86" });
});

test("a pasted menu is costed from a workbook's two sheets", async ({ openPhone, server }) => {
	const page = await openPhone(await signUp(server));
	await goTo(page, "More", "Settings", "Import");
	await pasteRows(page, ["Name\tPrice\tCost", "Bun\t2.00\t", "Cola\t1.50\t0.40"]);
	await button(page, "Continue").click();
	await button(page, "Import 2 products").click();
	await button(page, "Import another file").click();
	await chooseWorkbook(page, {
		Prices: [
			["Ingredient", "Price paid", "Quantity", "Unit"],
			["Flour", 30, 25, "kg"],
		],
		Batches: [
			["Product", "Ingredient", "Quantity", "Unit", "Yield"],
			["Bun", "Flour", 1.125, "kg", 9],
		],
	});
	async function importSheet(name, action) {
		await choice(page, name).click();
		await button(page, "Continue").click();
		await button(page, action).click();
	}
	await importSheet("Prices", "Import 1 ingredient");
	await button(page, "Import another sheet").click();
	await importSheet("Batches", "Import 1 recipe");
	await button(page, "Start selling").click();
	await sell(page, ["Bun", "Cola"]);
	await expectDashboard(page, { sales: "$3.50", cogs: "$0.55" });

	await goTo(page, "More", "Settings", "Export");
	expect(await sharedLines(row(page, "Recipes"))).toContain(
		"Bun,Flour,1125,g,9,,,Product,Ingredient",
	);
});

test("exports keep =1+1 as text, hold unsent sales, and stop at the plan's window", async ({
	openPhone,
	server,
}) => {
	const owner = await openTeaStall(server);
	await owner.send("product.save", { id: "sum", name: "=1+1", basePrice: 2 });
	await owner.apply(
		[10, 40].map((days) => teaSale(owner, { backdatedTo: Date.now() - days * DAY })),
	);
	const today = await todayOf(owner);
	const page = await openPhone(owner);
	await expectSynced(page);
	await page.route(`${server.url}/sync`, (route) => route.abort());
	await sell(page, ["=1+1"]);

	await goTo(page, "More", "Settings", "Export", "Orders");
	const orders = await sharedLines(button(page, "Share CSV"));
	expect(orders.map((line) => line.split(",")[3])).toEqual(["product", "tea", `"'=1+1"`]);
	await button(page, "Close").click();

	await cutOffServer(page, server);
	expect(await sharedLines(row(page, "Menu items"))).toContain(`"'=1+1",2,,,,no,,no,no,`);
	await row(page, "Sales").click();
	expect(await sharedLines(button(page, "Share CSV"))).toEqual([
		"date,product,qty,total,category,estimated cost,location",
		`${addDays(today, -10)},Tea,1,3,,0.86,Main stall`,
		`${today},"'=1+1",1,2,,,Main stall`,
	]);
	await button(page, "Close").click();
	await row(page, "Stock movements").click();
	await expect(text(page, "Older records need a connection.")).toBeVisible();
	await expect(button(page, "Share CSV")).toBeDisabled();
});
