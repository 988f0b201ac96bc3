/** A save from an earlier release leaves alone the fields that it doesn't know. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { withNewerFields } from "../newerFields.js";
import { Records } from "../records.js";

const tea = {
	id: "tea",
	name: "Tea",
	category: "Drinks",
	aroma: "smoky",
	variants: [{ id: "large", name: "Large", priceDelta: "1", volume: "500" }],
};
const records = new Records({ product: new Map([["tea", tea]]) });
const saving = (details) => withNewerFields(records, "product", "tea", details);

test("newer fields stay, in a record and in its parts, and the first release's are replaced", () => {
	const variants = [{ id: "small" }, { id: "large", name: "Big" }];
	assert.deepEqual(saving({ name: "Chai", variants }), {
		id: "tea",
		name: "Chai",
		aroma: "smoky",
		variants: [{ id: "small" }, { id: "large", name: "Big", volume: "500" }],
	});
});

test("a save that knows a newer field can change or clear it", () => {
	for (const aroma of ["sweet", "", null]) assert.equal(saving({ aroma }).aroma, aroma);
});

test("malformed details are left for the schema to refuse", () => {
	for (const details of [null, "tea", [1]]) assert.equal(saving(details), details);
	for (const variants of [{}, [null], [[]], 3])
		assert.deepEqual(saving({ variants }).variants, variants);
});
