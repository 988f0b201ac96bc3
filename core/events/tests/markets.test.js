/** Markets: their repeats, changes to all their dates, and what moves with a date. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "../../base/days.js";
import { bookingsAt, movedTo } from "../events.js";
import { datesNamed, listMarkets } from "../markets.js";
import { endsRepeat, repeatDays } from "../repeats.js";
import { addEvent, sellOn, spendOn, TODAY } from "../../../dev/harness/markets.js";
import { createStall } from "../../../dev/harness/stall.js";

const datesOf = (stall, name = "Harbour") => datesNamed(stall.records(), name);
const startsOf = (stall) => datesOf(stall).map(({ startDate }) => startDate.slice(5));
const repeat = (stall, every, until, id = "Harbour") =>
	stall.send("event.repeat", { id, every, until });
const move = (stall, event, day, rest) =>
	stall.send("event.save", { ...movedTo(event, day), ...rest });

/** Harbour is on every Saturday of January from today, with Ben. */
function harbourStall(settings) {
	const stall = createStall(settings);
	stall.addStaff("ben", { sales: true }, []);
	addEvent(stall, "Harbour", [TODAY, TODAY], {
		fee: 40,
		shifts: [{ memberId: "ben", date: TODAY }],
	});
	repeat(stall, "week", "2027-01-31");
	return stall;
}

test("a weekly market gets a date each week, with its terms and shifts, on Free too", () => {
	const stall = harbourStall({ plan: "free" });
	assert.deepEqual(startsOf(stall), ["01-09", "01-16", "01-23", "01-30"]);
	const { fee, shifts } = datesOf(stall).at(-1);
	assert.deepEqual([fee, shifts], ["40", [{ memberId: "ben", date: "2027-01-30" }]]);
	assert.deepEqual(
		datesOf(stall).map((date) => endsRepeat(stall.records(), date)),
		[false, false, false, true],
	);
});

test("a monthly market keeps its place in the month", () => {
	const days = (every, from) =>
		repeatDays({ every, from, until: "2027-03-31" }).map((day) => day.slice(5));
	assert.deepEqual(days("weekdayOfMonth", TODAY), ["01-09", "02-13", "03-13"]);
	assert.deepEqual(days("lastWeekdayOfMonth", "2027-01-30"), ["01-30", "02-27", "03-27"]);
	assert.deepEqual(days("dayOfMonth", "2027-01-31"), ["01-31", "02-28", "03-31"]);
	assert.deepEqual(days("twoWeeks", "2027-02-20"), ["02-20", "03-06", "03-20"]);
});

test("a date that was moved or skipped stays so when the repeat is lengthened", () => {
	const stall = harbourStall();
	const [, second, third] = datesOf(stall);
	move(stall, second, "2027-01-17");
	stall.send("event.delete", { id: third.id });
	repeat(stall, "week", "2027-02-07", second.id);
	repeat(stall, "week", "2027-02-07");
	assert.deepEqual(startsOf(stall), ["01-09", "01-17", "01-30", "02-06"]);
});

test("shortening, changing or stopping a repeat drops only dates that are still to come", () => {
	const stall = harbourStall();
	repeat(stall, "week", "2027-01-24");
	assert.deepEqual(startsOf(stall), ["01-09", "01-16", "01-23"]);
	repeat(stall, "twoWeeks", "2027-02-28");
	assert.deepEqual(startsOf(stall), ["01-09", "01-23", "02-06", "02-20"]);
	stall.wait(14 * DAY);
	repeat(stall, null, null);
	assert.deepEqual(startsOf(stall), ["01-09", "01-23"]);
});

test("a repeat must leave room between its dates, and end within a year", () => {
	const stall = harbourStall();
	assert.throws(() => repeat(stall, "week", "2028-06-01"), /within a year/);
	addEvent(stall, "season", [TODAY, "2027-01-20"]);
	assert.throws(() => repeat(stall, "week", "2027-03-01", "season"), /can't repeat that way/);
});

test("a market's name changes on every date, and its terms from one date on", () => {
	const stall = harbourStall();
	stall.send("market.save", { eventId: datesOf(stall)[2].id, name: "Quay", fee: 55 });
	assert.deepEqual(
		datesOf(stall, "quay").map(({ fee }) => fee),
		["40", "40", "55", "55"],
	);
	assert.deepEqual(
		listMarkets(stall.records(), TODAY).map(({ name }) => name),
		["Quay"],
	);
});

test("a save that names no terms keeps a date's own, and gives a new date its market's", () => {
	const stall = harbourStall();
	assert.equal(addEvent(stall, "Harbour", [TODAY, "2027-01-10"]).fee, "40");
	assert.equal(addEvent(stall, "extra", undefined, { name: "harbour" }).fee, "40");
	assert.equal(addEvent(stall, "Harbour", [TODAY, TODAY], { fee: "" }).fee, null);
});

const expensesOf = (stall) =>
	stall
		.records()
		.all("expense")
		.map(({ locationId, day, amount }) => `${locationId} ${day} ${amount}`)
		.sort();

test("a postponed event takes its shifts and its prepaid fee along", () => {
	const stall = harbourStall();
	const [, date] = datesOf(stall);
	spendOn(stall, date.startDate, 40);
	addEvent(stall, "another", [date.startDate, date.startDate]);
	move(stall, date, "2027-01-20");
	assert.deepEqual(stall.get("event", date.id).shifts, [{ memberId: "ben", date: "2027-01-20" }]);
	assert.deepEqual(expensesOf(stall), ["main 2027-01-20 40"]);
	assert.deepEqual(
		[date.startDate, "2027-01-20"].map((day) => stall.summary(day).expenses),
		["0", "40"],
	);
	stall.addLocation("pier");
	move(stall, stall.get("event", date.id), "2027-01-21", { locationId: "pier" });
	assert.deepEqual(expensesOf(stall), ["pier 2027-01-21 40"]);
});

test("a moved event leaves another's fee, and what was spent on a day that it traded", () => {
	const stall = harbourStall();
	spendOn(stall, "2027-01-16", 40);
	move(stall, addEvent(stall, "another", ["2027-01-16", "2027-01-16"]), "2027-01-19");
	spendOn(stall, TODAY, 30);
	sellOn(stall, TODAY, { qty: 5 });
	move(stall, stall.get("event", "Harbour"), "2027-01-10");
	assert.deepEqual(expensesOf(stall), ["main 2027-01-09 30", "main 2027-01-16 40"]);
});

test("an event that is rained off in the morning takes that morning's fee, but not its taxi", () => {
	const stall = harbourStall();
	spendOn(stall, TODAY, 40);
	spendOn(stall, TODAY, 9, { category: "transport" });
	move(stall, stall.get("event", "Harbour"), "2027-01-10");
	assert.deepEqual(expensesOf(stall), ["main 2027-01-09 9", "main 2027-01-10 40"]);
});

test("a location's bookings are its events to come, and its staff by shift or assignment", () => {
	const stall = harbourStall();
	stall.addStaff("cy", {});
	stall.addStaff("di", {}, [{ locationId: "main", from: null, to: TODAY }]);
	const { events, staff } = bookingsAt(stall.records(), "main", "2027-01-24");
	assert.deepEqual([events.length, staff.map(({ id }) => id)], [1, ["ben", "cy"]]);
	assert.deepEqual(bookingsAt(stall.records(), "pier", TODAY), { events: [], staff: [] });
});
