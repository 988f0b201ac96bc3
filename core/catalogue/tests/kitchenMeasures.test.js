/** Cups, spoons and fractions. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { createStall } from "../../../dev/harness/stall.js";
import { readTypedNumber, spellFraction, withFraction } from "../../base/writtenNumbers.js";
import { measuresOf, toItemUnit } from "../units.js";

const read = (typed, places) => readTypedNumber(typed, { decimalMark: ".", places }).value;
const item = (unit, rest) => ({ unit, packs: [], ...rest });

test("a quantity takes fractions, but money doesn't, nor does what may have lost a space", () => {
	for (const typed of ["1½", "1 ½", "1 1/2", "1-1/2", "3/2"]) assert.equal(read(typed), "1.5");
	for (const typed of ["11/2", "1/0", "½2", "½½", "1.5½", "1/"])
		assert.equal(read(typed), undefined, typed);
	assert.equal(read("1½", 2), undefined);
});

test("a fraction key follows the whole number", () => {
	assert.equal(spellFraction(withFraction("1.25", "⅔")), "1⅔");
	assert.equal(spellFraction(withFraction("0", "½")), "½");
	assert.equal(withFraction("2.5", null), "2");
	assert.equal(spellFraction("2.4"), null);
});

test("a liquid takes cups and spoons", () => {
	assert.deepEqual(
		["cup", "tbsp", "tsp"].map((measure) => toItemUnit(item("ml"), 1, measure)),
		["240", "15", "5"],
	);
	assert.equal(toItemUnit(item("ml"), read("⅓"), "cup"), "80");
	assert.equal(toItemUnit(item("fl oz"), 2, "tbsp"), "1");
});

test("a weight takes them once it says what a cup weighs", () => {
	assert.throws(() => toItemUnit(item("g"), 1, "cup"), /can't be turned into g/);
	assert.equal(toItemUnit(item("g", { cupGrams: "125" }), read("1½"), "cup"), "187.5");
	assert.equal(toItemUnit(item("kg", { cupGrams: "200" }), 2, "tbsp"), "0.025");
});

test("a pack named cup keeps its size, and a save that doesn't know a cup's weight keeps it", () => {
	const stall = createStall();
	const rice = {
		id: "rice",
		name: "Rice",
		kind: "ingredient",
		unit: "g",
		packs: [{ name: "cup", qty: 150 }],
	};
	stall.send("item.save", { ...rice, cupGrams: 192 });
	stall.send("item.save", rice);
	const saved = stall.get("item", "rice");
	assert.deepEqual(measuresOf(saved), ["g", "kg", "oz", "lb", "cup", "tbsp", "tsp"]);
	assert.deepEqual([toItemUnit(saved, 1, "cup"), toItemUnit(saved, 1, "tbsp")], ["150", "12"]);
});
