/** The Dashboard and Insights, on figures that are worked out by hand. */
import { addDays, businessDay, DAY, HOUR } from "@awning/core/base/days.js";
import { hire, signUp } from "../dev/harness/actors.js";
import { expectDashboard, expectFigures } from "./support/dashboard.js";
import { expect, test } from "./support/fixtures.js";
import { choose, section, showTab } from "./support/insights.js";
import { answerPicker, button, expectSynced, goTo, row, sheet, text } from "./support/screens.js";
import { fillExpense, save } from "./support/supply.js";

const bao = (qty) => ({ productId: "bao", name: "Bao", unitPrice: 3, qty });
const water = { productId: "water", name: "Water", unitPrice: 2, qty: 1 };
const saleAt = (locationId, lines, payMethod = "cash") => [
	"order.sell",
	{ locationId, currency: "USD", payMethod, lines },
];

/**
 * A bao sells at 3 and costs 1, and water sells at 2 with no cost. Today 6 bao and a water sold,
 * against a fee of 5. So did 5 bao a week ago, 10 bao 30 days ago and 20 bao 40 days ago, which
 * leaves 18 pork.
 */
async function openStall(server, plan) {
	const owner = await signUp(server, { plan });
	const { locationId } = owner;
	const today = businessDay(Date.now(), (await owner.records()).business);
	// An hour back, as Home's trend compares only hours that have ended.
	const daysAgo = (days, ...command) => owner.command(...command, Date.now() - days * DAY - HOUR);
	const pork = { id: "pork", name: "Pork", kind: "ingredient", unit: "pc", unitCost: 0.5 };
	const recipe = { yield: 1, lines: [{ itemId: "pork", qty: 2 }] };
	await owner.apply([
		daysAgo(50, "item.save", { ...pork, lowStockLevel: 20, opening: { locationId, qty: 100 } }),
		daysAgo(50, "product.save", { id: "bao", name: "Bao", category: "Food", basePrice: 3, recipe }),
		daysAgo(50, "product.save", { id: "water", name: "Water", category: "Drinks", basePrice: 2 }),
		daysAgo(40, ...saleAt(locationId, [bao(20)])),
		daysAgo(30, ...saleAt(locationId, [bao(10)])),
		daysAgo(7, ...saleAt(locationId, [bao(5)])),
		daysAgo(0, ...saleAt(locationId, [bao(4)])),
		daysAgo(0, ...saleAt(locationId, [bao(2), water], "wallet")),
		daysAgo(0, "expense.save", {
			id: "fee",
			locationId,
			day: today,
			category: "stallFee",
			amount: 5,
		}),
	]);
	function addEvent(name, inDays, dailyGoal) {
		const day = addDays(today, inDays);
		return owner.send("event.save", {
			id: name,
			name,
			locationId,
			startDate: day,
			endDate: day,
			dailyGoal,
		});
	}
	return { owner, locationId, today, addEvent };
}

const ledger = (page) => page.getByRole("group", { name: "Profit summary" });
const expectLedger = (page, amounts) =>
	expect(ledger(page).getByText(/^-?\$[\d.,]+$/)).toHaveText(amounts);

async function expectColumns(page, name, rows) {
	for (const [label, values] of Object.entries(rows)) {
		const has = page.getByRole("rowheader", { name: label, exact: true });
		await expect(
			page.getByRole("table", { name }).getByRole("row").filter({ has }).getByRole("cell"),
		).toHaveText(values);
	}
}

async function startFrom(page, day) {
	await choose(page, "Dates");
	await button(page, /^From/).click();
	await answerPicker(page, day);
}

test("the Dashboard shows today at this stall, its goal and what needs the owner", async ({
	openPhone,
	server,
}) => {
	const { owner, locationId, addEvent } = await openStall(server, "multiStall");
	await owner.send(...saleAt(await owner.addLocation("Pier"), [bao(1)]));
	await owner.send("business.update", { ...(await owner.records()).business, dailyGoal: 15 });
	const page = await openPhone(owner);
	await expectDashboard(page, {
		sales: "$20.00",
		cogs: "$6.00",
		expenses: "$5.00",
		profit: "$9.00",
		lowStock: 1,
	});
	for (const words of ["10% of today's sales have no cost yet", "Up 33.3%", "Goal reached"]) {
		await expect(text(page, words)).toBeVisible();
	}

	await addEvent("Fair", 0, 50);
	await expect(text(page, "Fair goal $50.00")).toBeVisible();
	await expect(text(page, "$30.00 to go")).toBeVisible();
	await expect(row(page, "Fair")).toContainText("On now");

	const ben = await hire(server, owner);
	const [type, sale] = saleAt(locationId, [bao(1)]);
	await ben.push([ben.command(type, { ...sale, backdatedTo: Date.now() - DAY })]);
	await button(page, "Review held work").click();
	await expect(page.getByRole("heading", { name: "Held work" })).toBeVisible();

	await goTo(page, "Home", /^Switch location/);
	await page.getByRole("dialog").getByText("Pier").click();
	await expectDashboard(page, {
		sales: "$3.00",
		cogs: "$1.00",
		expenses: "$0.00",
		profit: "$2.00",
	});
	await expect(text(page, "$12.00 to go")).toBeVisible();
});

test("first steps lead a new business on, tick themselves off, and can be hidden", async ({
	openPhone,
	server,
}) => {
	const owner = await signUp(server);
	await owner.send("product.save", { id: "water", name: "Water", basePrice: 2 });
	const page = await openPhone(owner);
	await expect(row(page, "Scan your menu")).toContainText("Done");
	await row(page, "Cost your products").click();
	await expect(page.getByRole("heading", { name: "Menu", exact: true })).toBeVisible();
	await owner.send(...saleAt(owner.locationId, [water]));
	await expectDashboard(page, { sales: "$2.00" });
	await expect(row(page, "Make your first sale")).toContainText("Done");
	await expect(row(page, "Add your next market")).not.toContainText("Done");
	await button(page, "Hide").click();
	await expect(row(page, "Scan your menu")).toBeHidden();
});

test("Insights has 31 days offline, and a longer range from the server", async ({
	openPhone,
	server,
}) => {
	const { owner, today } = await openStall(server, "foodOpsPro");
	const page = await openPhone(owner);
	await expect(text(page, "Up 33.3%")).toBeVisible();
	await page.context().setOffline(true);
	await goTo(page, "More", "Insights");
	await expectLedger(page, ["$20.00", "$6.00", "$5.00", "$9.00"]);
	await choose(page, "31 days");
	await expectLedger(page, ["$65.00", "$21.00", "$5.00", "$39.00"]);
	await expect(page.getByRole("img", { name: /^Sales over the period/ })).toHaveAccessibleName(
		/: \$30\.00; .*: \$15\.00; .*Today: \$20\.00$/,
	);
	await expectFigures(page, { Ana: "$65.00, 4 orders · 100% of sales" });
	await expect(row(section(page, "Product margins"), "Bao")).toContainText("66.7%");
	await expect(row(section(page, "Low stock now"), "Pork")).toContainText("18 pc");

	await showTab(page, "Sales");
	await expectFigures(page, {
		Bao: "$63.00, 21 sold · 96.9% of sales",
		Drinks: "$2.00, 1 sold · 3.1% of sales",
		Wallet: "$8.00, 1 order · 12.3% of payments",
	});
	await showTab(page, "Profit");
	await expectFigures(page, {
		"Gross margin": "67.7%",
		"Net margin": "60%",
		"Stall fee": "$5.00, 7.7% of sales",
		Bao: "$42.00, 66.7% of $63.00 sold",
	});

	await showTab(page, "Overview");
	await startFrom(page, addDays(today, -45));
	await expect(text(page, "Older records need a connection.")).toBeVisible();
	await expect(ledger(page)).toBeHidden();
	await page.context().setOffline(false);
	await expectLedger(page, ["$125.00", "$41.00", "$5.00", "$79.00"]);

	await page.context().setOffline(true);
	const expense = await fillExpense(page, "9", "Stall fee");
	await button(expense, /^Date/).click();
	await answerPicker(page, addDays(today, -40));
	await save(expense);
	await goTo(page, "More", "Insights");
	await startFrom(page, addDays(today, -45));
	const notice = text(page, /^Changes on this phone to days over a month ago/);
	await expect(notice).toBeVisible();
	await page.context().setOffline(false);
	await expectLedger(page, ["$125.00", "$41.00", "$14.00", "$70.00"]);
	await expect(notice).toBeHidden();
});

test("sizes and add-ons are broken down, and a tap on a day's bar reads it out", async ({
	openPhone,
	server,
}) => {
	const { owner, locationId } = await openStall(server, "stallPro");
	const options = [{ id: "pearls", name: "Pearls", price: 1 }];
	await owner.send("product.save", {
		id: "tea",
		name: "Tea",
		basePrice: 3,
		variants: [{ id: "large", name: "Large", priceDelta: 1 }],
		modifierGroups: [{ id: "extras", name: "Extras", min: 0, max: 1, options }],
	});
	const tea = { productId: "tea", name: "Tea", variantId: "large", options, unitPrice: 5, qty: 1 };
	await owner.send(...saleAt(locationId, [tea]), Date.now() - DAY);
	const page = await openPhone(owner);
	const bars = page
		.getByRole("img", { name: /^Sales in the last 7 days/ })
		.locator("rect[opacity]");
	await bars.nth(-2).click({ force: true });
	await expect(text(page, "Yesterday: $5.00")).toBeVisible();

	await goTo(page, "More", "Insights");
	await showTab(page, "Sales");
	await expectFigures(page, { "Tea · Large": "$5.00, 1 sold", "Extras · Pearls": "1 sold" });
	await expect(section(page, "Sales by variant")).toContainText(
		"This leaves out $20.00, or 80% of the period's sales.",
	);
});

test("each plan opens its sections, and the rest stay in view", async ({ openPhone, server }) => {
	const { owner } = await openStall(server);
	const page = await openPhone(owner);
	const [stall, ops, multi] = ["Stall Pro", "Food Ops Pro", "Multi-Stall"].map(
		(name) => `Unlock with ${name}`,
	);
	async function expectLocks(tabs) {
		for (const [tab, locks] of Object.entries(tabs)) {
			await showTab(page, tab);
			await expect(text(page, /^Unlock with/)).toHaveText(locks);
		}
	}
	await goTo(page, "More", "Insights");
	await expectLedger(page, ["$20.00", "$6.00", "$5.00", "$9.00"]);
	await expectLocks({
		Overview: [],
		Compare: [ops, multi, ops, ops],
		Advice: [ops, multi],
		Sales: [stall, stall, stall, stall],
	});
	await row(page, "Sales by hour").click();
	await expect(page.getByRole("dialog")).toContainText("Stall Pro");
	await button(page.getByRole("dialog"), "Close").click();

	await owner.setPlan("stallPro");
	await expect(section(page, "Sales by hour")).toBeVisible();
	await expectLocks({ Sales: [], Profit: [ops, ops, ops] });
	await owner.setPlan("foodOpsPro");
	await expect(section(page, "Profit by product")).toBeVisible();
	await expectLocks({ Profit: [], Compare: [multi], Advice: [multi] });
	await expect(text(page, "Too little data yet. Needs a recorded purchase.")).toBeVisible();
	await owner.setPlan("multiStall");
	await expect(section(page, "Transfers between locations")).toBeVisible();
});

test("periods, stalls and events compare, and advice opens where one acts on it", async ({
	openPhone,
	server,
}) => {
	const { owner, addEvent } = await openStall(server, "multiStall");
	const pier = await owner.addLocation("Pier");
	// 18 at 0.50 and 82 for 91 make 1.00 each, so a bao now costs 2.
	await owner.send("purchase.record", {
		locationId: pier,
		lines: [{ itemId: "pork", qty: 82, total: 91 }],
	});
	await owner.send(...saleAt(pier, [bao(1)]));
	await addEvent("Fair", -7);
	await addEvent("Carnival", -40);
	const page = await openPhone(owner);
	await goTo(page, "More", "Insights");
	await showTab(page, "Compare");
	await expectColumns(page, "Both periods", {
		Sales: ["$20.00", "$15.00"],
		"Est. profit": ["$9.00", "$10.00"],
	});
	await expectColumns(page, "Every location", {
		Sales: ["$20.00", "$3.00"],
		"Est. profit": ["$9.00", "$1.00"],
	});
	await expectColumns(page, "Both events", {
		Sales: ["$15.00", "$60.00"],
		"Est. profit": ["$10.00", "$40.00"],
	});
	await button(page, "Location: Main stall").click();
	await sheet(page, "Choose a location").getByText("All locations").click();
	await expectColumns(page, "Both periods", { Sales: ["$23.00", "$15.00"] });

	await showTab(page, "Advice");
	const move = row(page, "Move 22 pc of Pork to Main stall");
	await expect(move).toContainText("Pier has 80 pc and can spare 40 pc.");
	await move.click();
	await button(sheet(page, "Transfer stock"), /^(Transfer|Move)/).click();
	await expect(move).toBeHidden();
	await row(page, "Bao's margin fell from 66.7% to 33.3%").click();
	await expect(page.getByRole("textbox", { name: "Name", exact: true })).toHaveValue("Bao");
	await expectDashboard(page, { lowStock: 0 });
	await expectSynced(page);
});
