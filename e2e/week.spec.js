/** A new owner's first week, through the screens alone, with every figure worked out by hand. */
import { newEmail } from "../dev/harness/actors.js";
import { drawMenu } from "../server/tests/support/drawMenu.js";
import { createCalendar } from "./support/calendar.js";
import { expectDashboard } from "./support/dashboard.js";
import { pickDay, shiftChips, show } from "./support/events.js";
import { expect, test } from "./support/fixtures.js";
import { scanPhoto } from "./support/importing.js";
import { choose, section, showTab } from "./support/insights.js";
import { addIngredients, openProduct, openRecipe, toggle } from "./support/menu.js";
import { enterCash } from "./support/orders.js";
import {
	button,
	expectBadge,
	expectSynced,
	field,
	fillIn,
	goTo,
	row,
	sheet,
	signInAs,
	startBusiness,
	text,
} from "./support/screens.js";
import { expectStatus, sell } from "./support/selling.js";
import { addItem, fillQuantity, findItem } from "./support/stock.js";
import { expectTexts, fillExpense, fillPurchase, save } from "./support/supply.js";

const [MON, TUE, WED, THU, FRI, SAT, SUN] = [3, 4, 5, 6, 7, 8, 9].map((day) => `2030-06-0${day}`);
const MENU = [
	{
		heading: "Buns",
		items: [
			{ name: "Pork Bao", price: 5 },
			{ name: "Tofu Bao", price: 4.5 },
			{ name: "Duck Bao", price: 6 },
		],
	},
	{
		heading: "Drinks",
		items: [
			{ name: "Iced Tea", price: 3 },
			{ name: "Spring Water", price: 2 },
		],
	},
];
const calendar = createCalendar("America/Chicago");
const bao = (count) => Array(count).fill("Pork Bao");

test.use({ serverOptions: { now: calendar.now } });

async function scanAndCost(ana) {
	await scanPhoto(ana, await drawMenu({ sections: MENU }));
	await button(ana, "Save 5 dishes").click({ timeout: 60_000 });
	await button(ana, "Start selling").click();
	const pack = { name: "sack", holds: "5 kg" };
	await addItem(ana, { name: "Flour", unit: "g", pack, cost: "10", per: "1 sack" });
	await addItem(ana, { name: "Pork", unit: "g", cost: "10", per: "1 kg", lowAt: "200" });
	await addItem(ana, { name: "Tea", unit: "g", cost: "40", per: "1 kg", stock: "500" });
	await addItem(ana, { name: "Bun", kind: "prepared", unit: "pc" });
	await openRecipe(ana, "Bun");
	await addIngredients(ana, { Flour: "1 kg" });
	await fillQuantity(ana, "Batch yield", "20");
	await button(ana, /^Save/).click();
	await expect(field(ana, "Batch yield")).toBeHidden();
	const recipes = { "Pork Bao": { Bun: "1", Pork: "80" }, "Iced Tea": { Tea: "10" } };
	for (const [name, uses] of Object.entries(recipes)) {
		await openProduct(ana, name);
		await toggle(ana, "Recipe").click();
		await addIngredients(ana, uses);
		await button(ana, "Save").click();
		await expect(button(ana, "Add product")).toBeVisible();
	}
	// A bun is 50 g of flour at 0.002, and the pork is 80 g at 0.01.
	await goTo(ana, "More", "Menu");
	await expectTexts(row(ana, "Pork Bao"), "Cost $0.90", "82% margin");
}

async function buy(ana) {
	await goTo(ana, "More", "Staff", "Invite staff");
	await button(ana, "Get Food Ops Pro").click();
	await expect(ana.getByRole("dialog")).toBeHidden();
	const lines = { Flour: ["1 sack", "20"], Pork: ["1 kg", "12.50"] };
	await save(await fillPurchase(ana, lines, "Wholesaler"));
	// A bun was 0.10 and is 0.20; 80 g of pork was 0.80 and is 1.00.
	await expectTexts(row(ana, "Pork Bao"), "Cost $0.90 → $1.20", "Margin 82% → 76%");
}

async function invite(ana, ben, server) {
	await goTo(ana, "More", "Staff", "Invite staff");
	await field(ana, "Display name").fill("Ben");
	await show(ana, "By code");
	await button(ana, "Make code").click();
	const code = await text(ana, /^\w{4}-\w{4}-\w{4}$/).textContent();
	await button(ana, "Done").click();
	await signInAs(ben, server, newEmail());
	await ben.getByRole("tab", { name: /Join/ }).click();
	await field(ben, "Invite code").fill(code);
	await button(ben, "Join").click();
	await expectSynced(ben);
}

async function planMarket(ana) {
	await goTo(ana, "More", "Events", "New event");
	await fillIn(ana, { Name: "Night market", "Daily goal": "50" });
	await pickDay(ana, "Starts", SAT);
	await shiftChips(ana, "Ben").last().click();
	await button(ana, "Save event").click();
	await field(ana, "Pork Bao").waitFor();
	await fillIn(ana, { "Pork Bao": "15", "Iced Tea": "5" });
	await show(ana, "To prepare");
	await expectTexts(ana, "Need 15 pc · have 0 pc", "Make 1 batch (20 pc)");
	await show(ana, "Materials");
	await expectTexts(ana, "Need 1,200 g · have 1,000 g", "Short 200 g");
	await button(ana, "Save plan").click();
	await expect(button(ana, "Saved")).toBeVisible();
}

async function produce(ana) {
	await goTo(ana, "Home");
	await button(ana, /^Night market/).click();
	await show(ana, "To prepare");
	await row(ana, "Bun").click();
	await row(ana, "Make a batch").click();
	const run = sheet(ana, "New production run");
	await expect(field(run, "Quantity made")).toHaveValue("20");
	await fillQuantity(run, "Quantity made", "18");
	await expectTexts(run, "Should make 20 pc. 2 pc short is $0.40 of waste.");
	await save(run);
}

async function sellPastMidnight(ana, ben) {
	await save(await fillExpense(ana, "20", "Stall fee"));
	await goTo(ana, "More", "Cash-up");
	await enterCash(button(ana, "Set float"), "40");
	expect(await sell(ana, [...bao(2), "Iced Tea"], { tendered: "20" })).toBe("A1");
	expect(await sell(ben, bao(4), { method: "Wallet", discount: "10%" })).toBe("B1");
	await expectSynced(ben);
	await expectSynced(ana);

	await ben.context().setOffline(true);
	await calendar.moveTo(SAT, "23:50", ana, ben);
	expect(await sell(ben, [...bao(3), "Spring Water"])).toBe("B2");
	await calendar.moveTo(SUN, "00:40", ana, ben);
	expect(await sell(ben, [...bao(2), "Iced Tea", "Iced Tea"])).toBe("B3");
	await expectBadge(ben, "2 pending");
	await expectDashboard(ana, { sales: "$31.00" });

	await ben.context().setOffline(false);
	await expectSynced(ben);
	// 13 + 18 + 17 + 16. COGS is 11 bao at 1.20 and 3 teas at 0.40.
	await expectDashboard(ana, {
		sales: "$64.00",
		cogs: "$14.40",
		expenses: "$20.00",
		profit: "$29.60",
	});
	await goTo(ana, "Queue");
	await button(ana, "Mark 3 as claimed").click();
	await expectStatus(ana, "B3", "Queued");
}

async function closeUp(ana) {
	await goTo(ana, "More", "Cash-up");
	// The float and 13 + 17 + 16.
	await expectTexts(ana, "$86.00");
	await enterCash(button(ana, "Count cash"), "85");
	await expectTexts(ana, "Short by $1.00");
	await goTo(ana, "More", "Orders");
	await goTo(ana, "Stock", "Count");
	await show(ana, "Closing count");
	await fillIn(ana, { "Pork counted": "100", "Bun counted": "6" });
	await button(ana, "Save count of 2 items").click();
	// 20 g of pork at 0.0125, and a bun.
	await expectTexts(ana, "Expected 120 g", "-$0.25", "Expected 7 pc", "-$0.20", "-$0.45");
}

async function readResult(ana) {
	await expectDashboard(ana, { sales: "$0.00", lowStock: 1 });
	await button(ana, /^Night market.*Profit \$29\.60/).click();
	// The fee of 20, over the 49.60 that each 64 of sales leaves.
	await expectTexts(ana, "$29.60", "$25.81", "Goal met, $14.00 over");
	await show(ana, "Planned and sold");
	await expectTexts(ana, "11 sold of 15", "3 sold of 5", "1 sold", "Not in the plan");

	await goTo(ana, "More", "Insights");
	await choose(ana, "7 days");
	// The week also has Friday's 0.40 of waste, and Tuesday's purchase beside the profit.
	const summary = ana.getByRole("group", { name: "Profit summary" });
	await expectTexts(summary, "$64.00", "$14.80", "$20.00", "$29.20", "$32.50");
	await expectTexts(section(ana, "Sales by staff"), "$51.00", "$13.00");
	await showTab(ana, "Sales");
	await expectTexts(section(ana, "Sales by product"), "$53.00", "$9.00", "$2.00");
	await showTab(ana, "Advice");
	await expectTexts(ana, "Pork Bao's margin fell from 82% to 76%", /\$10\.00 → \$12\.50 \/ kg/);
	await expectTexts(await findItem(ana, "Pork"), "100 g", "$12.50 / kg");
}

test("a new owner's first week, from the menu's photo to the market's result", async ({
	openPhone,
	server,
}) => {
	test.slow();
	await calendar.moveTo(MON, "10:00");
	const ana = await openPhone(null, calendar.phoneOptions());
	const ben = await openPhone(null, calendar.phoneOptions());
	await startBusiness(ana, server, { skipScan: false });

	const week = [
		[MON, "11:00", scanAndCost],
		[TUE, "09:00", buy],
		[WED, "18:00", invite],
		[THU, "20:00", planMarket],
		[FRI, "15:00", produce],
		[SAT, "19:00", sellPastMidnight],
		[SUN, "01:30", closeUp],
		[SUN, "11:00", readResult],
	];
	for (const [date, time, work] of week) {
		await calendar.moveTo(date, time, ana, ben);
		await test.step(`${date} ${time}: ${work.name}`, () => work(ana, ben, server));
	}
});
