/** Two phones edit one event or market, and each changes only what it edited. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { commandsToSave, eventFormSchema } from "../eventForm.js";
import { movedTo } from "../events.js";
import { datesNamed } from "../markets.js";
import { addEvent } from "../../../dev/harness/markets.js";
import { createStall } from "../../../dev/harness/stall.js";

const SATURDAY = "2027-01-16";
const MONDAY = "2027-01-18";
const shift = (memberId, date) => ({ memberId, date });

/** The commands that the editor makes when `change(values)` is typed into the fair's form. */
const edit = (change) => (stall) => {
	const event = stall.get("event", "fair");
	const opened = eventFormSchema.parse({ ...event.repeat, ...event, wholeMarket: true });
	const values = eventFormSchema.parse({ ...opened, ...change(opened) });
	return commandsToSave(stall.records(), values, { event, opened });
};

/** Runs `check` after two phones' work has arrived, in each order. The second made theirs later. */
function afterBoth(earlier, later, check) {
	for (const order of [
		[0, 1],
		[1, 0],
	]) {
		const stall = createStall();
		for (const id of ["ben", "cy"]) stall.addStaff(id, {});
		addEvent(stall, "fair", [SATURDAY, SATURDAY], {
			fee: 40,
			hours: 6,
			shifts: [shift("ben", SATURDAY)],
		});
		stall.send("event.repeat", { id: "fair", every: "week", until: "2027-01-23" });
		const outboxes = [earlier, later].map((work) =>
			work(stall).map((pair) => stall.command(...pair)),
		);
		const statuses = order
			.flatMap((phone) => outboxes[phone])
			.map((command) => stall.settle(command, "owner").status);
		check(stall, statuses);
	}
}

test("a market's new name and its new fee both reach every date", () => {
	afterBoth(
		edit(() => ({ name: "Quay" })),
		edit(() => ({ fee: "55" })),
		(stall) =>
			assert.deepEqual(
				datesNamed(stall.records(), "Quay").map(({ fee }) => fee),
				["55", "55"],
			),
	);
});

test("the later of two fees stands", () => {
	afterBoth(
		edit(() => ({ fee: "50" })),
		edit(() => ({ fee: "55" })),
		(stall) =>
			assert.deepEqual(
				datesNamed(stall.records(), "fair").map(({ fee }) => fee),
				["55", "55"],
			),
	);
});

test("shifts that one phone swaps stay swapped when another postpones the event", () => {
	const swap = edit(() => ({ shifts: [shift("cy", SATURDAY)] }));
	const postpone = edit((values) => movedTo(values, MONDAY));
	const check = (stall) =>
		assert.deepEqual(stall.get("event", "fair").shifts, [shift("cy", MONDAY)]);
	afterBoth(swap, postpone, check);
	afterBoth(postpone, swap, check);
});

test("pay keeps its hours when another phone has cleared them", () => {
	afterBoth(
		edit(() => ({ hours: "" })),
		edit(() => ({ hourlyPay: "12" })),
		(stall) =>
			assert.deepEqual(
				datesNamed(stall.records(), "fair").map((date) => [date.hourlyPay, date.hours]),
				[
					["12", "6"],
					["12", "6"],
				],
			),
	);
});

test("a stale form doesn't bring a skipped date back", () => {
	const skip = () => [["event.delete", { id: "fair" }]];
	afterBoth(
		skip,
		edit(() => ({ shifts: [] })),
		(stall) => assert.equal(stall.get("event", "fair"), undefined),
	);
});

test("a fee that is paid ahead on one phone follows the event that another moves or skips", () => {
	const fee = { id: "fee", locationId: "main", category: "stallFee", amount: 40, day: SATURDAY };
	const pay = () => [["expense.save", { ...fee, paidFor: "fair" }]];
	const landsOn = (day) => (stall, statuses) =>
		assert.deepEqual([stall.get("expense", "fee").day, statuses], [day, ["applied", "applied"]]);
	afterBoth(
		pay,
		edit((values) => movedTo(values, MONDAY)),
		landsOn(MONDAY),
	);
	afterBoth(pay, () => [["event.delete", { id: "fair" }]], landsOn(SATURDAY));
});
