/** The prices that the parser mends, and the rows that it asks the owner to check. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { parseMenu } from "../parser/parseMenu.js";
import { box, HEADING, read, table, withoutArea } from "./menuBoxes.js";

const TEAS = ["Black", "Green", "White", "Mint", "Lemon", "Ginger", "Peach"].map((kind) => [
	`${kind} Tea`,
	"3.00",
]);

for (const [kind, boxes] of Object.entries({
	"starts with a small letter": table(0, 400, [["fresh from the oven", "4.00"]]),
	"has a digit stuck to a word": table(0, 400, [["Scone ACG34", "4.00"]]),
	"is printed unlike the rest": [box("Cakes", 0, 392, HEADING), box("4.00", 430, 400)],
	"has its price elsewhere": [box("Scone", 0, 400), box("4.00", 0, 440)],
	"has its price in a sentence": [box("Save 2.00 on Mondays", 0, 400)],
})) {
	test(`the one row that ${kind} is doubtful`, () => {
		const marks = parseMenu([...table(0, 0, TEAS), ...boxes]).map(
			({ name, doubtful }) => doubtful !== name.endsWith(" Tea"),
		);
		assert.deepEqual(marks, new Array(TEAS.length + 1).fill(true));
	});
}

test("a faint price is kept as doubtful, unless its name is faint too", () => {
	const row = (confidence) =>
		parseMenu([box("Samosa", 0, 0, { confidence }), box("99", 400, 0, { confidence: 0.4 })]);
	assert.deepEqual(row(0.99).map(withoutArea), [
		{ name: "Samosa", price: 99, category: "", doubtful: true },
	]);
	assert.deepEqual(row(0.7), []);
});

test("a first digit is a misread currency sign where shorter prices fill as wide a box", () => {
	const menu = (sign) =>
		[
			["Idli", "79", `${sign}79`],
			["Vada", "89", `${sign}89`],
			["Dosa", "299", "299"],
		].flatMap(([name, seen, printed], row) => [
			box(name, 0, row * 50),
			{ ...box(seen, 0, 0, { confidence: 0.9 }), corners: box(printed, 400, row * 50).corners },
		]);
	assert.deepEqual(read(menu("₹")), ["|Idli|79", "|Vada|89", "|Dosa|99"]);
	assert.equal(parseMenu(menu("₹"))[2].doubtful, true);
	assert.deepEqual(read(menu("")), ["|Idli|79", "|Vada|89", "|Dosa|299"]);
});

test("a word that stands by most of a menu's numbers is its currency", () => {
	const expected = TEAS.map(([name]) => `|${name}|150`);
	for (const price of ["150 din", "150birr", "Tk. 150", "N150"]) {
		assert.deepEqual(
			read(
				table(
					0,
					0,
					TEAS.map(([name]) => [name, price]),
				),
			),
			expected,
		);
	}
	assert.deepEqual(
		read(
			table(
				0,
				0,
				TEAS.map(([name]) => [name, "150 ml"]),
			),
		),
		[],
	);
});

test("two rows of one section with the same name are doubtful", () => {
	const items = parseMenu(
		table(0, 0, [
			["Fries", "2.00"],
			["Fries", "3.00"],
			["Slaw", "2.50"],
		]),
	);
	assert.deepEqual(
		items.map((item) => item.doubtful),
		[true, true, false],
	);
});
