/** Tiles whose names differ only at the end can be told apart. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { shortenedNames } from "../../utils/tileNames.js";

function titles(...names) {
	const short = shortenedNames(
		names.map((name) => ({ id: name, name, room: { letters: 12, lines: 2 } })),
	);
	return names.map((name) => short.get(name) ?? name);
}

test("a name that would be cut before it differs keeps its start and its difference", () => {
	const tea = "Brown sugar milk tea with";
	assert.deepEqual(titles(`${tea} pearls`, `${tea} pudding`), [
		"Brown sugar milk… pearls",
		"Brown sugar… pudding",
	]);
	assert.deepEqual(titles(`${tea} jelly S`, `${tea} jelly L`, `${tea} taro L`), [
		"Brown sugar… jelly S",
		"Brown sugar… jelly L",
		"Brown sugar milk… taro L",
	]);
	assert.deepEqual(
		titles("黑糖珍珠鮮奶茶加布丁少冰半糖大", "黑糖珍珠鮮奶茶加布丁少冰半糖小").map((title) =>
			title.slice(-3),
		),
		["… 大", "… 小"],
	);
});

test("a name that fits, or that starts like no other, stays whole", () => {
	const names = ["Pork rice bowl S", "Pork rice bowl L", "Slow roasted pork belly with crackling"];
	assert.deepEqual(titles(...names), names);
});
