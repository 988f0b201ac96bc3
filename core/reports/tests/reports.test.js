/** The figures of the Dashboard and Insights. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR } from "../../base/days.js";
import { OFF_MENU } from "../../catalogue/products.js";
import {
	productTotals,
	ranked,
	salesByCategory,
	salesByHour,
	salesByMethod,
	salesByStaff,
} from "../breakdowns.js";
import { begunEvents, eventFigures } from "../eventComparison.js";
import { changePercent, periodBefore, summarySteps } from "../periods.js";
import { costsOf, marginEarned, profitByProduct, ratiosOf } from "../profit.js";
import { summarize } from "../summary.js";
import { firstSteps, goalProgress, hasProductsToCost, partsInUse, salesTrend } from "../today.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

const totalsOf = (stall) => stall.records().all("dayTotal");
const columns = (rows, ...keys) => rows.map((row) => keys.map((key) => row[key]));
const buns = (qty) => ({ productId: "bun", unitPrice: 50, qty });
const spend = (stall, category, amount) =>
	stall.send("expense.save", {
		id: category,
		locationId: "main",
		day: stall.today(),
		category,
		amount,
	});
const addEvent = (stall, id, startDate, endDate, rest) =>
	stall.send("event.save", { id, name: id, locationId: "main", startDate, endDate, ...rest });

/** A bun sells at 50 and costs 15. Water has no cost. */
function bakery(settings) {
	const stall = createStall(settings);
	stall.addItem("dough", { unitCost: 15, stock: 500 });
	stall.addProduct("bun", 50, { category: "Bread", recipe: recipeOf({ dough: 1 }) });
	stall.addProduct("water", 25);
	return stall;
}

test("sales 5,000, COGS 1,500, a fee of 800 and a sack for 1,150 leave a profit of 2,700", () => {
	const stall = bakery();
	stall.sell([buns(100)]);
	spend(stall, "stallFee", 800);
	spend(stall, "stockBought", 1150);
	const summary = stall.summary();
	assert.deepEqual(columns([summary], "sales", "cogs", "expenses", "profit", "cashOut"), [
		["5000", "1500", "800", "2700", "1150"],
	]);
	assert.deepEqual(ratiosOf(summary, "USD"), {
		grossMargin: "70",
		netMargin: "54",
		averageOrder: "5000",
	});
});

test("waste comes off profit, and a purchase doesn't", () => {
	const stall = bakery();
	stall.sell([buns(10)]);
	spend(stall, "stallFee", 80);
	stall.send("stock.adjust", {
		locationId: "main",
		itemId: "dough",
		qtyDelta: -2,
		reason: "waste",
	});
	stall.send("purchase.record", {
		locationId: "main",
		lines: [{ itemId: "dough", qty: 9, total: 900 }],
	});
	assert.deepEqual(columns([stall.summary()], "profit", "cashOut"), [["240", "900"]]);
	assert.deepEqual(columns(costsOf(stall.summary()), "id", "amount", "share"), [
		["goods", "150", "30"],
		["stallFee", "80", "16"],
		["waste", "30", "6"],
	]);
});

test("a product with no cost is a share of sales, never a 100% margin", () => {
	const stall = bakery();
	stall.sell([buns(3), { productId: "water", unitPrice: 25, qty: 2 }]);
	assert.equal(stall.summary().uncostedPercent, "25");
	const earners = () => profitByProduct(stall.records(), totalsOf(stall));
	const earned = () => earners().rows.map((row) => [row.id, row.profit, marginEarned(row)]);
	assert.deepEqual(earned(), [["bun", "105", "70"]]);
	assert.equal(earners().uncosted, 1);

	stall.addProduct("water", 25, { recipe: recipeOf({ dough: 1 }) });
	stall.sell([{ productId: "water", unitPrice: 25 }]);
	assert.deepEqual(earned()[1], ["water", "10", "40"]);
});

test("at UTC−6, Saturday 19:00 and Sunday 01:30 are both Saturday, in that order", () => {
	const stall = bakery({ timeZone: "America/Chicago" });
	stall.wait(13 * HOUR);
	stall.sell([buns(1)]);
	stall.wait(6.5 * HOUR);
	stall.sell([buns(2)]);
	assert.equal(stall.summary("2027-01-09").sales, "150");
	const hours = salesByHour(totalsOf(stall), stall.records().business);
	assert.equal(columns(hours, "hour", "sales").join(" "), "19,50 20,0 21,0 22,0 23,0 0,0 1,100");
	stall.wait(2.5 * HOUR);
	stall.sell([buns(4)]);
	assert.equal(stall.summary("2027-01-10").sales, "200");
	assert.deepEqual(salesByHour([], stall.records().business), []);
});

test("sales split by product, category, method and staff, largest first", () => {
	const stall = bakery();
	stall.addStaff("ben", { sales: true });
	stall.sell([{ productId: "water", unitPrice: 25, qty: 2 }]);
	stall.sell([buns(3)], { payMethod: "wallet" }, { memberId: "ben" });
	const records = stall.records();
	const totals = totalsOf(stall);
	const products = productTotals(records, totals);
	assert.deepEqual(columns(ranked(products), "name", "qty", "sales", "share"), [
		["bun", "3", "150", "75"],
		["water", "2", "50", "25"],
	]);
	const names = (rows) => columns(rows, "id", "sales").join(" ");
	assert.equal(names(salesByCategory(products)), "Bread,150 No category,50");
	assert.equal(names(salesByMethod(totals)), "wallet,150 cash,50");
	assert.equal(names(salesByStaff(records, totals)), "ben,150 owner,50");
});

test("imported sales have a row of their own, and stay out of the average order", () => {
	const figures = {
		orders: "2",
		sales: "100",
		imported: "70",
		methods: { cash: { orders: "2", sales: "30" } },
	};
	assert.deepEqual(columns(salesByMethod([{ figures }]), "name", "share"), [
		["Imported sales", "70"],
		["Cash", "30"],
	]);
	assert.equal(ratiosOf(summarize([{ figures }], "USD"), "USD").averageOrder, "15");
});

test("a period is held against the same weekdays before it", () => {
	const before = (from, to) => Object.values(periodBefore({ from, to }));
	assert.deepEqual(before("2027-01-09", "2027-01-09"), ["2027-01-02", "2027-01-02"]);
	assert.deepEqual(before("2027-01-08", "2027-01-14"), ["2027-01-01", "2027-01-07"]);
	assert.deepEqual(before("2027-01-01", "2027-01-31"), ["2026-11-27", "2026-12-27"]);
	assert.deepEqual([changePercent(90, 120), changePercent(90, 0)], ["-25", null]);
});

test("a long period is charted by the week, and loses nothing", () => {
	const totals = ["2026-01-01", "2026-01-07", "2026-01-08", "2026-12-31"].map((day) => ({
		day,
		figures: { sales: "5" },
	}));
	const steps = summarySteps(totals, { from: "2026-01-01", to: "2026-12-31" }, "USD");
	assert.equal(steps.length, 53);
	assert.deepEqual(
		steps
			.filter(({ summary }) => summary.sales !== "0")
			.map(({ from, to, summary }) => [from, to, summary.sales]),
		[
			["2026-01-01", "2026-01-07", "10"],
			["2026-01-08", "2026-01-14", "5"],
			["2026-12-31", "2026-12-31", "5"],
		],
	);
});

test("today's trend is against the last selling day over the same whole hours", () => {
	const stall = bakery();
	const trendAt = (hour) =>
		salesTrend(totalsOf(stall), { day: stall.today(), hour }, stall.records().business);
	stall.sell([buns(2)]);
	stall.wait(6 * HOUR);
	stall.sell([buns(4)]);
	assert.equal(trendAt(18), null);
	stall.wait(7 * DAY - 6 * HOUR);
	assert.equal(trendAt(12), null);
	stall.sell([buns(3)]);
	assert.deepEqual(trendAt(13), { day: "2027-01-09", hour: 13, percent: "50" });
	assert.equal(trendAt(18).percent, "50");
	assert.equal(trendAt(1).percent, "-50");
});

test("a refund of yesterday's order gives today no false percentage", () => {
	const stall = bakery();
	const { id } = stall.sell([buns(2)]);
	stall.wait(DAY);
	const lines = [{ index: 0, qty: 2 }];
	stall.send("order.refund", { orderId: id, lines, method: "cash", reason: "Stale", made: true });
	const { grossMargin, netMargin } = ratiosOf(stall.summary(stall.today()), "USD");
	assert.deepEqual([grossMargin, netMargin], [null, null]);
	const shares = ranked([{ sales: "6" }, { sales: "-5" }]).map(({ share }) => share);
	assert.deepEqual(shares, ["100", null]);
	stall.wait(HOUR);
	stall.sell([buns(1)]);
	const { business } = stall.records();
	assert.equal(salesTrend(totalsOf(stall), { day: stall.today(), hour: 13 }, business), null);
});

test("an amount that is off the menu keeps its name, and is no product to cost", () => {
	const stall = bakery();
	stall.sell([buns(1), { productId: OFF_MENU.id, offMenu: true, unitPrice: 5 }]);
	const names = productTotals(stall.records(), totalsOf(stall)).map(({ name }) => name);
	assert.deepEqual(names, ["bun", "Other amount"]);
	assert.equal(hasProductsToCost(totalsOf(stall)), false);
	stall.sell([{ productId: "water", unitPrice: 25 }]);
	assert.equal(hasProductsToCost(totalsOf(stall)), true);
});

test("the goal is the event's while one is on at that stall", () => {
	const stall = bakery();
	const goalAt = (locationId, day) => goalProgress(stall.records(), { locationId, day }, "100");
	assert.equal(goalAt("main", "2027-01-09"), null);
	stall.send("business.update", { ...stall.records().business, dailyGoal: 80 });
	addEvent(stall, "fair", "2027-01-09", "2027-01-09", { dailyGoal: 400 });
	addEvent(stall, "no-goal", "2027-01-10", "2027-01-10");
	const goals = [
		goalAt("main", "2027-01-09"),
		goalAt("park", "2027-01-09"),
		goalAt("main", "2027-01-10"),
	];
	assert.deepEqual(columns(goals, "goal", "left", "progress"), [
		["400", "300", 0.25],
		["80", "0", 1.25],
		["80", "0", 1.25],
	]);
});

test("Home leaves out stock and events until the business has some", () => {
	const stall = createStall();
	stall.addProduct("bun", 50);
	assert.deepEqual(partsInUse(stall.records()), { stock: false, events: false });
	stall.addItem("dough");
	addEvent(stall, "next", "2027-01-16", "2027-01-16");
	assert.deepEqual(partsInUse(stall.records()), { stock: true, events: true });
});

test("first steps tick off, go once all are done, and don't return after a break", () => {
	const stall = createStall();
	const stepsOn = (day = stall.today()) => firstSteps(stall.records(), day);
	assert.deepEqual(stepsOn(), { menu: false, sale: false, costs: false, market: false });
	stall.addItem("dough", { unitCost: null });
	stall.addProduct("bun", 50, { recipe: recipeOf({ dough: 1 }) });
	stall.sell([buns(1)]);
	assert.deepEqual(stepsOn(), { menu: true, sale: true, costs: false, market: false });
	stall.send("item.cost", { itemId: "dough", unitCost: 15 });
	assert.deepEqual(stepsOn(), { menu: true, sale: true, costs: true, market: false });
	assert.equal(stepsOn("2027-06-01"), null);
	addEvent(stall, "next", "2027-01-16", "2027-01-16");
	assert.equal(stepsOn(), null);
});

test("events are compared by the days that they have run", () => {
	const stall = bakery();
	addEvent(stall, "past", "2027-01-02", "2027-01-03");
	addEvent(stall, "running", "2027-01-07", "2027-01-12");
	addEvent(stall, "next", "2027-01-16", "2027-01-16");
	stall.sell([buns(10)]);
	const events = begunEvents(stall.records(), stall.today());
	const figures = events.map((event) =>
		eventFigures(stall.records(), event, totalsOf(stall), stall.today()),
	);
	assert.deepEqual(columns(figures, "days", "profit", "dailyProfit"), [
		[3, "350", "116.67"],
		[2, "0", "0"],
	]);
});
