/** Events: their dates and shifts, their clashes, and their results. */
import assert from "node:assert/strict";
import { test } from "node:test";
import {
	doubleBookings,
	eventOn,
	justEnded,
	movedTo,
	overlapsOf,
	pastEvents,
	repeatOf,
	upcomingEvents,
} from "../events.js";
import { eventResult, plannedAgainstSold } from "../../reports/eventResult.js";
import { removeMember } from "../../team/team.js";
import { addEvent, sellOn, spendOn, TODAY } from "../../../dev/harness/markets.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

const SATURDAY = "2027-01-02";
const SUNDAY = "2027-01-03";
const idsOf = (records) => records.map(({ id }) => id);
const shiftsOf = (memberId, ...dates) => dates.map((date) => ({ memberId, date }));
const resultOf = (stall, event) =>
	eventResult(stall.records(), event, stall.records().all("dayTotal"));

/** Tea sells at 3 and costs 0.90. */
function teaStall() {
	const stall = createStall();
	stall.addLocation("pier");
	stall.addStaff("ben", { sales: true });
	stall.addItem("leaf", { unitCost: "0.9" });
	stall.addProduct("tea", 3, { recipe: recipeOf({ leaf: 1 }) });
	return stall;
}

test("an event has just ended for the week after its last day", () => {
	const stall = createStall();
	addEvent(stall, "before", [SATURDAY, SATURDAY]);
	addEvent(stall, "fair", [SUNDAY, SUNDAY]);
	const days = [SATURDAY, SUNDAY, "2027-01-04", "2027-01-10", "2027-01-11"];
	assert.deepEqual(
		days.map((day) => justEnded(stall.records(), day)?.id),
		[undefined, "before", "fair", "fair", undefined],
	);
});

test("an event is upcoming through its last day", () => {
	const stall = createStall();
	addEvent(stall, "next");
	addEvent(stall, "first", ["2026-12-01", "2026-12-01"]);
	addEvent(stall, "on", [SUNDAY, TODAY]);
	addEvent(stall, "over", [SATURDAY, "2027-01-08"]);
	assert.deepEqual(idsOf(upcomingEvents(stall.records(), TODAY)), ["on", "next"]);
	assert.deepEqual(idsOf(pastEvents(stall.records(), TODAY)), ["over", "first"]);
});

test("dates run forwards, and each shift is kept once, on one of them", () => {
	const stall = teaStall();
	assert.throws(() => addEvent(stall, "fair", [SUNDAY, SATURDAY]), /can't end before it starts/);
	const save = (...dates) =>
		addEvent(stall, "fair", [SATURDAY, SUNDAY], { shifts: shiftsOf("ben", ...dates) });
	assert.throws(() => save(TODAY), /one of the event's days/);
	const event = save(SUNDAY, SUNDAY);
	assert.deepEqual(event.shifts, shiftsOf("ben", SUNDAY));
});

test("a new start moves the whole event, earlier or later, with its shifts", () => {
	const oneDay = { startDate: TODAY, endDate: TODAY, shifts: [] };
	assert.deepEqual(movedTo(oneDay, SATURDAY), {
		startDate: SATURDAY,
		endDate: SATURDAY,
		shifts: [],
	});
	const weekend = { startDate: SATURDAY, endDate: SUNDAY, shifts: shiftsOf("ben", SUNDAY) };
	assert.deepEqual(movedTo(weekend, TODAY), {
		startDate: TODAY,
		endDate: "2027-01-10",
		shifts: shiftsOf("ben", "2027-01-10"),
	});
});

test("a repeat falls on the same weekdays, without those who have left", () => {
	const stall = teaStall();
	stall.addStaff("cy", {});
	const shifts = [...shiftsOf("ben", SUNDAY), ...shiftsOf("cy", SUNDAY)];
	const event = addEvent(stall, "fair", [SATURDAY, SUNDAY], { shifts });
	stall.change((draft) => removeMember(draft, "cy", stall.now()));
	assert.deepEqual(repeatOf(stall.records(), event, "2027-01-11"), {
		...event,
		startDate: "2027-01-16",
		endDate: "2027-01-17",
		shifts: shiftsOf("ben", "2027-01-17"),
	});
});

test("an event made afterwards gets the sales and expenses of its place and days", () => {
	const stall = teaStall();
	sellOn(stall, SATURDAY, { qty: 60 });
	sellOn(stall, SUNDAY, { qty: 40 });
	sellOn(stall, SUNDAY, { qty: 500 }, "pier");
	sellOn(stall, "2027-01-04", { qty: 500 });
	spendOn(stall, SATURDAY, 100);
	spendOn(stall, SATURDAY, 55, { category: "stockBought" });
	spendOn(stall, "2027-01-01", 77);
	const { summary, days, breakEven } = resultOf(
		stall,
		addEvent(stall, "fair", [SATURDAY, SUNDAY], { dailyGoal: 150 }),
	);
	assert.deepEqual(
		[summary.sales, summary.cogs, summary.expenses, summary.profit],
		["300", "90", "100", "110"],
	);
	assert.deepEqual(days, [
		{ day: SATURDAY, sales: "180", goal: { target: "150", isMet: true, progress: 1, gap: "30" } },
		{ day: SUNDAY, sales: "120", goal: { target: "150", isMet: false, progress: 0.8, gap: "30" } },
	]);
	assert.deepEqual(breakEven, { target: "142.86", isMet: true, progress: 1, gap: "157.14" });
});

test("there is no break-even point without a margin", () => {
	const stall = teaStall();
	const event = addEvent(stall, "fair", [SATURDAY, SUNDAY]);
	spendOn(stall, SATURDAY, 100);
	assert.equal(resultOf(stall, event).breakEven, null);
	sellOn(stall, SATURDAY, { qty: 10, unitPrice: "0.9" });
	assert.equal(resultOf(stall, event).breakEven, null);
	sellOn(stall, SUNDAY, { qty: 10, unitPrice: "2.7" });
	assert.deepEqual(resultOf(stall, event).breakEven, {
		target: "200",
		isMet: false,
		progress: 0.18,
		gap: "164",
	});
});

test("a day that events share counts once, for the shorter and then the later", () => {
	const stall = teaStall();
	const season = addEvent(stall, "season", ["2027-01-01", "2027-01-05"]);
	const fair = addEvent(stall, "fair", [SATURDAY, SUNDAY]);
	const gala = addEvent(stall, "gala", [SUNDAY, "2027-01-04"]);
	addEvent(stall, "elsewhere", [SUNDAY, SUNDAY], { locationId: "pier" });
	[1, 2, 4, 8, 16].forEach((qty, index) =>
		sellOn(stall, `2027-01-0${index + 1}`, { qty, unitPrice: 1 }),
	);
	assert.deepEqual(
		[season, fair, gala].map((event) => resultOf(stall, event).summary.sales),
		["17", "2", "12"],
	);
	assert.deepEqual(resultOf(stall, fair).days[1], { day: SUNDAY, takenBy: gala });
	assert.equal(eventOn(stall.records(), "pier", SATURDAY), undefined);
	assert.deepEqual(overlapsOf(stall.records(), fair), [
		{ other: season, from: SATURDAY, to: SUNDAY, yields: false },
		{ other: gala, from: SUNDAY, to: SUNDAY, yields: true },
	]);
});

test("another shift or a dated assignment elsewhere books a member twice", () => {
	const stall = teaStall();
	stall.addStaff("cy", {}, [{ locationId: "main", from: SATURDAY, to: SATURDAY }]);
	const shifts = ["ben", "cy", "owner"].flatMap((id) => shiftsOf(id, SATURDAY, SUNDAY));
	const regatta = addEvent(stall, "regatta", [SATURDAY, SUNDAY], { locationId: "pier", shifts });
	addEvent(stall, "fair", [SUNDAY, TODAY], { shifts: shiftsOf("ben", SUNDAY, TODAY) });
	assert.deepEqual(
		doubleBookings(stall.records(), regatta).map(({ member, elsewhere, dates }) => [
			member.id,
			elsewhere.id,
			dates,
		]),
		[
			["ben", "fair", [SUNDAY]],
			["cy", "main", [SATURDAY]],
		],
	);
});

test("planned against sold lists what was either", () => {
	const stall = teaStall();
	const event = addEvent(stall, "fair", [SATURDAY, SUNDAY]);
	const products = [
		{ productId: "bun", qty: "5" },
		{ productId: "tea", qty: "100" },
	];
	sellOn(stall, SATURDAY, { qty: 70 });
	sellOn(stall, SUNDAY, { qty: 42 });
	sellOn(stall, SUNDAY, { productId: "soda", qty: 3 });
	sellOn(stall, TODAY, { qty: 9 });
	assert.deepEqual(plannedAgainstSold(event, { products }, stall.records().all("dayTotal")), [
		{ productId: "tea", planned: "100", sold: "112", difference: "12" },
		{ productId: "bun", planned: "5", sold: "0", difference: "-5" },
		{ productId: "soda", planned: "0", sold: "3", difference: "3" },
	]);
});
