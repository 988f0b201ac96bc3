/** Which words make an item's name, and which heading its category. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { box, HEADING, mixedBox, read, SMALL, table } from "./menuBoxes.js";

const PIES = [
	["Steak and Kidney Pudding", "6.00"],
	["Leek Pie", "5.00"],
	["Fish Pie", "7.00"],
];
const TARTS = [
	["Plum Tart", "3.00"],
	["Pear Tart", "3.50"],
	["Lime Tart", "4.00"],
];

const inCategory = (category, rows) => rows.map(([name, price]) => `${category}|${name}|${+price}`);

test("a bold name that runs into its description takes the price at the paragraph's end", () => {
	const boxes = [
		mixedBox("Pork & Apple", "- with red cabbage, sweet", 0, 0),
		box("mustard on rye", 0, 30, { stroke: 0.07 }),
		box("8.00", 560, 30),
		mixedBox("Egg and Cress", "- chives, black pepper,", 0, 70),
		box("butter on white", 0, 100, { stroke: 0.07 }),
		box("6.50", 560, 100),
	];
	assert.deepEqual(read(boxes), ["|Pork & Apple|8", "|Egg and Cress|6.5"]);
});

test("a first word in capitals doesn't turn the rest of a name into a description", () => {
	assert.deepEqual(read(table(0, 0, [["JUMBO Pork Roll", "6.00"]])), ["|JUMBO Pork Roll|6"]);
});

test("small allergen codes are neither name nor price", () => {
	const boxes = [
		["Gulasch", "A,C,3,4"],
		["Rosti", "AG.12"],
		["Brezel", "acgi"],
	].flatMap(([name, codes], row) => [
		mixedBox(name, codes, 0, row * 50, { rise: 0.3, stroke: 0.06 }),
		box("7,50", 400, row * 50),
	]);
	assert.deepEqual(read(boxes), ["|Gulasch|7.5", "|Rosti|7.5", "|Brezel|7.5"]);
});

test("short lines set close together are one name, whichever has the price", () => {
	const boxes = [
		...table(0, 0, PIES),
		box("Vegan", 0, 150),
		...table(0, 178, [["Nut Roast", "8.00"]]),
		...table(0, 230, [["Spiced", "9.00"]]),
		box("Lamb Pasty", 0, 258),
		box("Mild or hot", 0, 290, SMALL),
	];
	assert.deepEqual(read(boxes), [
		...inCategory("", PIES),
		"|Vegan Nut Roast|8",
		"|Spiced Lamb Pasty|9",
	]);
});

test("a price on a line of its own isn't given to a name in the column before", () => {
	const boxes = [
		...table(0, 0, [["Leek Pie", "5.00"], ["Game Pie"], ["Smoked Haddock Pie", "7.00"]]),
		box("Roast Beetroot Salad", 600, 10),
		box("9.00", 810, 50),
	];
	assert.deepEqual(read(boxes), [
		"|Leek Pie|5",
		"|Smoked Haddock Pie|7",
		"|Roast Beetroot Salad|9",
	]);
});

test("a price centred under a name isn't given to a text that is level with it", () => {
	const boxes = [box("Fresh daily", 0, 36), box("Mango Lassi", 400, 0), box("4.00", 447, 36)];
	assert.deepEqual(read(boxes), ["|Mango Lassi|4"]);
});

test("a heading loses its description and keeps its translation", () => {
	const categoryOf = (rest) =>
		read([mixedBox("Pies", rest, 0, 0, { stroke: 0.08 }, HEADING), ...table(0, 70, PIES)]);
	assert.deepEqual(categoryOf("with mash and gravy"), inCategory("Pies", PIES));
	assert.deepEqual(categoryOf("(all served with mash)"), inCategory("Pies", PIES));
	assert.deepEqual(categoryOf("- Tourtes"), inCategory("Pies - Tourtes", PIES));
});

test("a heading that OCR cut before the word Menu is read whole", () => {
	const boxes = [box("Winter", 0, 0, HEADING), box("Menu", 150, 0, HEADING), ...table(0, 70, PIES)];
	assert.deepEqual(read(boxes), inCategory("Winter Menu", PIES));
});

test("a column with no heading carries on the section before it", () => {
	const boxes = [box("Baked", 0, 0, HEADING), ...table(0, 70, PIES), ...table(600, 0, TARTS)];
	assert.deepEqual(read(boxes), inCategory("Baked", [...PIES, ...TARTS]));
});

test("neither a badge nor an item with no price is a heading", () => {
	const badge = (y) => ({ ...box("TOP PICK", 0, y, { stroke: 0.13 }), colour: [200, 30, 30] });
	const boxes = [
		box("Pies", 0, 0, HEADING),
		...table(0, 70, PIES.slice(0, 1)),
		badge(130),
		...table(0, 160, PIES.slice(1)),
		box("Tarts", 0, 300, HEADING),
		...table(0, 370, TARTS.slice(0, 1)),
		badge(430),
		...table(0, 460, TARTS.slice(1, 2)),
		box("Fig Tart", 0, 560),
		...table(0, 620, TARTS.slice(2)),
	];
	assert.deepEqual(read(boxes), [...inCategory("Pies", PIES), ...inCategory("Tarts", TARTS)]);
});

test("the title of a panel beside a list doesn't become its heading", () => {
	const boxes = [
		box("Baked", 500, 0, HEADING),
		...table(500, 70, PIES),
		box("OUR STORY", 0, 230, { height: 70, stroke: 0.13 }),
		...table(500, 330, TARTS),
	];
	assert.deepEqual(read(boxes), inCategory("Baked", [...PIES, ...TARTS]));
});

test("a currency read apart from its number is no name", () => {
	const boxes = [box("Es Teh", 0, 0, SMALL), box("Rp", 400, 0), box("5.000", 450, 0)];
	assert.deepEqual(read(boxes), ["|Es Teh|5000"]);
});

test("a short description stays where it tells two items apart", () => {
	const boxes = ["Chicken", "Halloumi"].flatMap((filling, row) => [
		mixedBox("Wrap", `- ${filling}`, 0, row * 50),
		box("6.00", 400, row * 50),
	]);
	assert.deepEqual(read(boxes), ["|Wrap - Chicken|6", "|Wrap - Halloumi|6"]);
});

test("a modest heading printed like a plain one wins over the business's name", () => {
	const boxes = [
		box("Corner House", 0, 0, HEADING),
		box("PIES", 0, 70),
		...table(0, 130, PIES),
		box("DESSERTS", 0, 300),
		...table(0, 360, TARTS),
	];
	assert.deepEqual(read(boxes), [...inCategory("PIES", PIES), ...inCategory("DESSERTS", TARTS)]);
});

test("a weight in brackets before a price is no name", () => {
	const boxes = [box("Pork Chop", 0, 0), box("(250gr) 9.50", 300, 0)];
	assert.deepEqual(read(boxes), ["|Pork Chop|9.5"]);
});

test("on a menu of three dishes, two headings are not taken for names", () => {
	const pies = PIES.slice(1, 2);
	const tarts = TARTS.slice(0, 2);
	const boxes = [
		box("Savoury", 0, 0, HEADING),
		...table(0, 60, pies),
		box("Sweet", 0, 160, HEADING),
		...table(0, 220, tarts),
	];
	assert.deepEqual(read(boxes), [...inCategory("Savoury", pies), ...inCategory("Sweet", tarts)]);
});

test("the business's name isn't the heading of a column that carries on", () => {
	const boxes = [
		box("Corner House", 600, -120, { height: 90, stroke: 0.13 }),
		box("Sweet", 0, 0, HEADING),
		...table(0, 70, TARTS),
		box("Savoury", 0, 300, HEADING),
		...table(0, 370, [["Pasty", "4.00"]]),
		...table(600, 0, PIES),
	];
	assert.deepEqual(read(boxes).slice(-3), inCategory("Savoury", PIES));
});

test("a column keeps its own heading when a neighbour's is lower", () => {
	const boxes = [
		box("Savoury", 0, 120, HEADING),
		...table(0, 190, PIES),
		box("Sweet", 600, 0, HEADING),
		...table(600, 190, TARTS),
	];
	assert.deepEqual(read(boxes), [...inCategory("Savoury", PIES), ...inCategory("Sweet", TARTS)]);
});
