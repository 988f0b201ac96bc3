/** Months, quarters and years. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { calendarPeriod } from "../calendar.js";

for (const [unit, day, from, to] of [
	["month", "2028-02-01", "2028-02-01", "2028-02-29"],
	["month", "2026-12-31", "2026-12-01", "2026-12-31"],
	["quarter", "2027-03-31", "2027-01-01", "2027-03-31"],
	["quarter", "2026-11-15", "2026-10-01", "2026-12-31"],
	["year", "2027-07-04", "2027-01-01", "2027-12-31"],
]) {
	test(`the ${unit} of ${day}`, () => assert.deepEqual(calendarPeriod(unit, day), { from, to }));
}
