/** Sales summaries: dates, quantities and totals. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { readImport } from "../csv/readImport.js";
import { finish } from "../csv/steps.js";
import { readTable } from "../csv/table.js";

const read = (file, answers) => finish(readImport(finish(readTable(Buffer.from(file))), answers));
const soldOn = (...dates) =>
	`date;product;qty;total\n${dates.map((date) => `${date};Tea;1;2`).join("\n")}`;
const days = (file, answers) => read(file, answers).rows.map((row) => row.date);

test("sales are read exactly, without their totals rows", () => {
	assert.deepEqual(
		read(
			'Date,Item,Quantity,Net Sales\n2026-03-04,Tea,"1,200",$2400.50\n2026-03-04,Subtotal,1200,2400.5\nTotal,,1200,2400.5',
		),
		{
			kind: "sales",
			rows: [{ line: 2, date: "2026-03-04", product: "Tea", qty: "1200", total: "2400.5" }],
			skipped: [{ line: 3, reason: "This looks like a totals row." }],
			cancelled: [],
			untotalled: 0,
			hasCategories: false,
			ignored: [],
		},
	);
});

test("common date spellings give the same day", () => {
	const spellings = [
		"2026/3/14",
		"20260314",
		"14.03.2026",
		"3/14/26 7:05 PM",
		"14-Mar-26",
		"Sat, March 14th, 2026",
		"2026-03-14T09:30:00Z",
		"46095",
	];
	for (const date of spellings) assert.deepEqual(days(soldOn(date)), ["2026-03-14"], date);
});

test("one telling date settles the whole column", () => {
	assert.deepEqual(days(soldOn("03/04/2026", "13/04/2026")), ["2026-04-03", "2026-04-13"]);
	assert.deepEqual(days(soldOn("03/04/2026", "03/13/2026")), ["2026-03-04", "2026-03-13"]);
});

test("dates that could be read two ways are asked about", () => {
	assert.deepEqual(read(soldOn("03/04/2027")).question.options, [
		{ value: "dmy", label: "3 April 2027" },
		{ value: "mdy", label: "4 March 2027" },
	]);
	const mixed = soldOn("03/04/2026", "13/04/2026", "04/14/2026");
	assert.equal(read(mixed).question.key, "dateOrder");
	assert.deepEqual(days(mixed, { dateOrder: "mdy" }), ["2026-03-04", "2026-04-14"]);
	assert.equal(read(mixed, { dateOrder: "mdy" }).skipped[0].line, 3);
});

test("a day that doesn't exist is listed", () => {
	assert.match(read(soldOn("2026-02-30")).skipped[0].reason, /isn't a date/);
});

test("totals may be blank or absent only when the caller allows it", () => {
	const blank = "date,product,qty,total\n2026-03-04,Tea,2,";
	const absent = "date,product,qty,price\n2026-03-04,Tea,2,1.50";
	assert.deepEqual(read(blank).skipped, [{ line: 2, reason: "The total is missing." }]);
	assert.equal(read(absent).kind, "sales");
	assert.equal(read(absent).question.key, "columns");
	for (const file of [blank, absent]) {
		assert.deepEqual(read(file, { totalsOptional: true }).rows, [
			{ line: 2, date: "2026-03-04", product: "Tea", qty: "2", total: null },
		]);
	}
});
