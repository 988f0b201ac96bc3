/** A typed number means what its typist meant, or is asked about. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { readTypedNumber } from "../writtenNumbers.js";

const POINT = { decimalMark: "." };
const COMMA = { decimalMark: "," };
const valueOf = (typed, phone, places) => readTypedNumber(typed, { ...phone, places }).value;

test("what can mean one thing means it on any phone", () => {
	const meanings = [
		["3,50", "3.5"],
		["3.50", "3.5"],
		["0,250", "0.25"],
		[",5", "0.5"],
		["12.", "12"],
		["1.500.000", "1500000"],
		["1,234.56", "1234.56"],
		["1.234,56", "1234.56"],
		["1\u202f234,5", "1234.5"],
		["1,50,000", "150000"],
		["٥٠", "50"],
		["৫০", "50"],
		["۱٬۲۵۰٫۵", "1250.5"],
		["１２", "12"],
		["−4,5", "-4.5"],
		[" ", ""],
	];
	for (const [typed, value] of meanings) {
		assert.equal(valueOf(typed, POINT, 2), value, typed);
		assert.equal(valueOf(typed, COMMA), value, typed);
	}
});

test("in a currency without decimals, three digits after a mark are thousands", () => {
	for (const phone of [POINT, COMMA]) {
		assert.equal(valueOf("15.000", phone, 0), "15000");
		assert.equal(valueOf("15,000", phone, 0), "15000");
	}
});

test("thousands are read as the phone writes them", () => {
	assert.equal(valueOf("25,000", POINT), "25000");
	assert.equal(valueOf("25.000", COMMA), "25000");
	assert.equal(valueOf("1.250", POINT), "1.25");
	assert.equal(valueOf("1,250", COMMA), "1.25");
	assert.equal(valueOf("1,150", POINT, 2), "1150");
	assert.equal(valueOf("1.250", POINT, 3), "1.25");
});

test("where the phone and the currency disagree it asks, and takes either answer", () => {
	const dollars = { ...POINT, places: 2 };
	assert.equal(readTypedNumber("1.125", dollars).error, "Type 1125 or 1.1250, whichever you mean.");
	assert.equal(valueOf("1.1250", POINT, 2), "1.125");
	assert.match(readTypedNumber("1.250", { ...COMMA, places: 3 }).error, /1250 or 1,25,/);
});

test("what is no number is refused", () => {
	for (const typed of [".", "abc", "1e3", "1,2,3", "1.50.0", "2 5", "-", "5%"]) {
		assert.ok(readTypedNumber(typed, POINT).error, typed);
	}
});
