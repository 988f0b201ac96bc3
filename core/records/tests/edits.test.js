/** An edit changes only its own fields, and a whole save only those that it knows. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { z } from "zod";
import { changedFields, mergeFields } from "../changedFields.js";
import { asEdit, readSave } from "../edits.js";
import { Records } from "../records.js";

const schema = z.object({
	id: z.string(),
	name: z.string(),
	category: z.string().default(""),
	aroma: z.string().nullable().default("plain"),
	tags: z.array(z.string()).default([]),
	variants: z.array(z.object({ id: z.string(), name: z.string(), volume: z.string().optional() })),
});
const large = { id: "large", name: "Large", volume: "500" };
const tea = {
	id: "tea",
	name: "Tea",
	category: "Drinks",
	aroma: "smoky",
	tags: ["hot"],
	variants: [large],
};

function saved(record, input, madeAt = 1) {
	const records = new Records({ product: new Map([["tea", record]]) });
	const details = readSave(records, { kind: "product", schema }, { id: "tea", input, madeAt });
	return { ...record, ...details };
}
const editing = (record, changes) => asEdit(record, record, { ...record, ...changes });

test("a whole save keeps the newer fields that it leaves out, in a record and in its parts", () => {
	const variants = [
		{ id: "small", name: "Small" },
		{ id: "large", name: "Big" },
	];
	const chai = saved(tea, { id: "tea", name: "Chai", variants });
	assert.deepEqual([chai.name, chai.category, chai.aroma], ["Chai", "", "smoky"]);
	assert.deepEqual(chai.variants, [variants[0], { ...large, name: "Big" }]);
});

test("a whole save that knows a newer field can change or clear it", () => {
	for (const aroma of ["sweet", "", null]) assert.equal(saved(tea, { ...tea, aroma }).aroma, aroma);
});

test("malformed saves and edits are refused", () => {
	const inputs = [
		...[null, "tea", [1]],
		...[{}, [null], [[]], 3].map((variants) => ({ ...tea, variants })),
		...[1, {}, { fields: [""] }, { fields: [], after: -1 }].map((edit) => ({ ...tea, edit })),
	];
	for (const input of inputs) assert.throws(() => saved(tea, input), { code: "invalid" });
});

test("any field of the schema merges by itself, and so does each member of a list", () => {
	const first = saved(tea, editing(tea, { aroma: "sweet", tags: ["hot", "vegan"] }));
	const both = saved(first, editing(tea, { name: "Chai", tags: ["iced"] }));
	assert.deepEqual([both.name, both.aroma], ["Chai", "sweet"]);
	assert.deepEqual(both.tags, ["vegan", "iced"]);
});

test("a record from before a field existed can be edited", () => {
	const old = { ...tea, tags: null };
	assert.deepEqual(saved(old, editing(tea, { name: "Chai" })).tags, []);
});

test("the later change to a field stands, whichever arrives first", () => {
	const earlier = editing(tea, { name: "Chai", category: "Hot" });
	for (const later of [editing(tea, { name: "Cha" }), { ...tea, name: "Cha" }]) {
		const result = saved(saved(tea, later, 20), earlier, 10);
		assert.deepEqual([result.name, result.category], ["Cha", "Hot"]);
		assert.equal(saved(saved(tea, earlier, 10), later, 20).name, "Cha");
	}
});

test("a change made after seeing another is the later, even by a slow clock", () => {
	const seen = saved(tea, editing(tea, { name: "Cha" }), 20);
	assert.equal(saved(seen, editing(seen, { name: "Chai" }), 10).name, "Chai");
});

test("reordering rows keeps one that another phone added", () => {
	const fields = new Set(changedFields({ tags: ["a", "b"] }, { tags: ["b", "a"] }));
	const merged = mergeFields({ tags: ["a", "b", "c"] }, { tags: ["b", "a"] }, fields);
	assert.deepEqual(merged.tags, ["b", "a", "c"]);
});
