/** A market's terms: in its result, each day's profit, its statement, its break-even and its rank. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { forecastEvent } from "../../events/eventPlan.js";
import { costsStartFor, withMarketCosts } from "../../events/marketCosts.js";
import { createViewer, visibleTo } from "../../sync/visibility.js";
import { breakEvenAhead } from "../eventBreakEven.js";
import { eventResult, organiserStatement } from "../eventResult.js";
import { marketFigures } from "../marketRanking.js";
import { summarize } from "../summary.js";
import { addEvent, sellOn, spendOn, TODAY } from "../../../dev/harness/markets.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

const SATURDAY = "2027-01-02";
const SUNDAY = "2027-01-03";
const totalsOf = (stall) => stall.records().all("dayTotal");
const resultOf = (stall, event) => eventResult(stall.records(), event, totalsOf(stall));
const expensesOn = (stall, day, knownFrom = SATURDAY) =>
	summarize(
		withMarketCosts(stall.records(), totalsOf(stall), knownFrom).filter(
			(total) => total.day === day,
		),
		"USD",
	).expenses;

/** Tea sells at 3 and costs 0.90. */
function teaStall() {
	const stall = createStall();
	stall.addStaff("ben", { sales: true });
	stall.addItem("leaf", { unitCost: "0.9" });
	stall.addProduct("tea", 3, { recipe: recipeOf({ leaf: 1 }) });
	return stall;
}

/** It takes 9,000 on Saturday and 3,000 on Sunday, for 500 plus 10%. */
function fairWeekend(terms) {
	const stall = teaStall();
	const event = addEvent(stall, "fair", [SATURDAY, SUNDAY], {
		fee: 500,
		commissionPercent: 10,
		...terms,
	});
	sellOn(stall, SATURDAY, { qty: 3000 });
	sellOn(stall, SUNDAY, { qty: 1000 });
	const expenses = () => [
		expensesOn(stall, SATURDAY),
		expensesOn(stall, SUNDAY),
		resultOf(stall, event).summary.expenses,
	];
	return { stall, event, expenses };
}

test("500 plus 10% of 12,000 is 1,700, in the result and over its days", () => {
	const { stall, event, expenses } = fairWeekend();
	assert.deepEqual(expenses(), ["1400", "300", "1700"]);
	const { summary, breakEven } = resultOf(stall, event);
	assert.deepEqual([summary.profit, breakEven.target], ["6700", "833.34"]);
	assert.equal(costsStartFor(stall.records(), SUNDAY), SATURDAY);
	assert.equal(expensesOn(stall, SUNDAY, SUNDAY), "300");
});

test("paying the commission leaves break-even where it was, and only what is paid over it adds", () => {
	const { stall, event } = fairWeekend();
	spendOn(stall, SUNDAY, 1700);
	assert.equal(resultOf(stall, event).breakEven.target, "833.34");
	spendOn(stall, SUNDAY, 40);
	assert.equal(resultOf(stall, event).breakEven.target, "900");
});

test("what is also recorded as an expense counts once, whichever day it is paid on", () => {
	const { stall, event, expenses } = fairWeekend();
	spendOn(stall, SATURDAY, 500);
	assert.deepEqual(expenses(), ["1400", "300", "1700"]);
	assert.deepEqual(organiserStatement(stall.records(), event, totalsOf(stall)), {
		days: [
			{ day: SATURDAY, sales: "9000" },
			{ day: SUNDAY, sales: "3000" },
		],
		sales: "12000",
		fee: "500",
		commission: "1200",
		due: "1700",
		paid: "500",
		owed: "1200",
	});
	spendOn(stall, SUNDAY, 1200);
	assert.deepEqual(expenses(), ["1400", "300", "1700"]);
	spendOn(stall, SUNDAY, 25);
	assert.deepEqual(expenses(), ["1400", "325", "1725"]);
});

test("each shift is paid for its hours, once", () => {
	const shifts = [SATURDAY, SUNDAY].map((date) => ({ memberId: "ben", date }));
	const { stall, expenses } = fairWeekend({ hourlyPay: 12, hours: "7.5", shifts });
	assert.deepEqual(expenses(), ["1490", "390", "1880"]);
	spendOn(stall, SUNDAY, 180, { category: "wages" });
	assert.deepEqual(expenses(), ["1490", "390", "1880"]);
	assert.throws(() => fairWeekend({ hourlyPay: 12 }), /Enter the hours/);
});

test("a date that the stall stayed away from costs nothing", () => {
	const stall = teaStall();
	const event = addEvent(stall, "fair", [SATURDAY, SATURDAY], { fee: 500 });
	spendOn(stall, SATURDAY, 7, { category: "other" });
	assert.deepEqual(
		[expensesOn(stall, SATURDAY), resultOf(stall, event).summary.expenses],
		["7", "7"],
	);
});

test("events that share a day each pay their fee, and its sales bear one commission", () => {
	const { stall, expenses } = fairWeekend();
	const gala = addEvent(stall, "gala", [SUNDAY, SUNDAY], { fee: 50, commissionPercent: 1 });
	assert.deepEqual(expenses(), ["1400", "80", "1400"]);
	assert.equal(resultOf(stall, gala).summary.expenses, "80");
});

test("staff get none of an event's terms", () => {
	const stall = teaStall();
	const shifts = [{ memberId: "ben", date: TODAY }];
	const event = addEvent(stall, "fair", [TODAY, TODAY], { fee: 5, shifts });
	const viewer = createViewer(stall.records(), stall.get("member", "ben"), stall.now());
	const shown = Object.keys(visibleTo(viewer, "event", event));
	assert.deepEqual(
		["fee", "commissionPercent", "hourlyPay", "name"].filter((key) => shown.includes(key)),
		["name"],
	);
});

test("a coming event breaks even by the usual margin and order, or else by the menu", () => {
	const stall = teaStall();
	function needed(terms) {
		const event = addEvent(stall, "fair", undefined, terms);
		const records = stall.records();
		const forecast = forecastEvent(records, event, totalsOf(stall), TODAY);
		const found = breakEvenAhead(records, event, totalsOf(stall), forecast);
		return found && [found.sales, found.orders];
	}
	assert.equal(needed({}), null);
	assert.deepEqual(needed({ fee: 540, commissionPercent: 10 }), ["900", "300"]);
	sellOn(stall, SATURDAY, { qty: 4 });
	assert.deepEqual(needed({}), ["900", "75"]);
	spendOn(stall, "2027-01-16", 540);
	spendOn(stall, "2027-01-16", 60, { category: "transport" });
	assert.deepEqual(needed({}), ["1000", "84"]);
	assert.deepEqual(needed({ commissionPercent: 70 }), [null, null]);
});

test("markets are measured by the days and hours that were worked", () => {
	const stall = teaStall();
	for (const day of ["2026-12-19", "2026-12-26", SATURDAY]) {
		addEvent(stall, day, [day, day], { name: "Harbour", fee: 10, hours: 8 });
	}
	addEvent(stall, "Night", [SUNDAY, SUNDAY]);
	addEvent(stall, "Running", [TODAY, TODAY]);
	sellOn(stall, "2026-12-26", { qty: 100 });
	sellOn(stall, SATURDAY, { qty: 200 });
	sellOn(stall, TODAY, { qty: 200 });
	for (const time of ["18:10", "19:50"]) {
		stall.sell([{ productId: "tea", unitPrice: 3, qty: 50 }], {
			backdatedTo: Date.parse(`${SUNDAY}T${time}Z`),
		});
	}
	assert.deepEqual(
		marketFigures(stall.records(), totalsOf(stall), TODAY).map((row) => [
			row.name,
			row.days,
			row.dailyProfit,
			row.hourlyProfit,
		]),
		[
			["Harbour", 2, "305", "38.13"],
			["Night", 1, "210", "105"],
		],
	);
});
