/** Searches and name checks see through the ways in which one name is typed. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { fold, isSameName } from "../fold.js";

test("a name typed plainly is found, and is the same name", () => {
	const spellings = { jose: "José", "nan’s": "Nan's", "tra  da": "Trà Đá", boeuf: "Bœuf" };
	for (const [typed, name] of Object.entries(spellings)) {
		assert.equal(fold(typed), fold(name));
		assert.ok(isSameName(typed, name) && isSameName(name, typed), typed);
	}
});

test("words that differ by their accents are different names, which one search finds", () => {
	assert.equal(isSameName("Sinh tố dừa", "Sinh tố dứa"), false);
	assert.equal(fold("Sinh tố dừa"), fold("Sinh tố dứa"));
});
