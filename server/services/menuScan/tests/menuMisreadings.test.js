/** What stands near a name or a price on a real menu, and is neither. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { parseMenu } from "../parser/parseMenu.js";
import { box, HEADING, mixedBox, read, SMALL, table } from "./menuBoxes.js";

const PIES = table(0, 600, [
	["Leek Pie", "5.00"],
	["Fish Pie", "7.00"],
	["Game Pie", "8.00"],
]);

/** What is read from `boxes` at the top of an otherwise plain menu. */
const readAbovePies = (...boxes) => read([...boxes, ...PIES]).filter((row) => !/ Pie\|/.test(row));

const nameIn = (...boxes) => parseMenu([...boxes, box("6.00", 700, 0), ...PIES])[0].name;

const sizesIn = (...boxes) =>
	parseMenu(boxes).map(({ name, variants }) =>
		[name, ...(variants ?? []).map((size) => `${size.name} ${size.price}`)].join("|"),
	);

test("an aside whose opening bracket wasn't read stays out of the name", () => {
	assert.equal(nameIn(box("Bubble Tea Taro, Melon, Lychee)", 0, 0)), "Bubble Tea");
	assert.equal(nameIn(box("Fish & Chips with mushy peas)", 0, 0)), "Fish & Chips");
	assert.equal(nameIn(box("Pork Spring Rolls 4 pcs)", 0, 0)), "Pork Spring Rolls");
	assert.equal(nameIn(mixedBox("Aloo Gobi", "Dry Curry)", 0, 0, { rise: 0.56 })), "Aloo Gobi");
	assert.equal(nameIn(box("Aloo Gobi", 0, 0), box("Dry Curry)", 145, 0)), "Aloo Gobi");
	assert.equal(nameIn(box("Aloo Gobi", 0, 0), box("Dry Curry)", 300, 0)), "Aloo Gobi");
	assert.equal(nameIn(box("Aloo Gobi", 0, 0), box("with rice)", 0, 30)), "Aloo Gobi");
	assert.equal(nameIn(box("12) Aloo Gobi", 0, 0)), "Aloo Gobi");
});

test("a dotted leader that was read as letters stays out of the name", () => {
	for (const leader of ["..noo...", "....e", " eeee", " ccceecc..", "mmmmm"]) {
		assert.equal(nameIn(box(`Pad Thai${leader}`, 0, 0)), "Pad Thai", leader);
	}
	assert.equal(nameIn(mixedBox("Pad Thai", "S. . R", 0, 0, { confidence: 0.6 })), "Pad Thai");
	const dots = { confidence: 0.7, rise: 0.12 };
	assert.equal(nameIn(mixedBox("Pad Thai", "wan", 0, 0, dots)), "Pad Thai");
	assert.equal(nameIn(box("Pad Thai", 0, 0), box("eeeee", 500, 0)), "Pad Thai");
	assert.deepEqual(read([box("Pad Thai eeee 25 k", 0, 0)]), ["|Pad Thai|25000"]);
	assert.equal(nameIn(box("Iced Coffee....", 0, 0)), "Iced Coffee");
	assert.deepEqual(readAbovePies(box("Pad Thai....l1.25", 0, 0)), ["|Pad Thai|11.25"]);
});

test("a price at the end of a description goes to the name, even one in thin print", () => {
	const thin = { height: 24, stroke: 0.06 };
	const boxes = [
		["FATTOUSH", "tomato, crisp pita,", "sumac dressing 8.00"],
		["LABNEH", "pistachio, nigella seeds,", "raw vegetables 7.00"],
		["DOLMAS", "rice and herbs in", "vine leaves 6.00"],
	].flatMap(([name, ...description], dish) => [
		box(name, 0, dish * 110, thin),
		...description.map((text, row) => box(text, 0, dish * 110 + 28 * (row + 1), SMALL)),
	]);
	assert.deepEqual(read(boxes), ["|FATTOUSH|8", "|LABNEH|7", "|DOLMAS|6"]);
});

test("a note that offers an extra is no dish", () => {
	const burger = table(0, 0, [["Bean Burger", "9.00"]]);
	const description = box("Brioche bun and pickles", 0, 32, SMALL);
	for (const note of [
		"add bacon for 1",
		"add bacon for $1",
		"Add Chicken or Pork 1.50",
		"add egg 2.00, avocado 3.00",
		"vegan cheese +1.00",
		"Have it spicy 1.00 extra",
		"with chips for 2.50",
	]) {
		for (const lines of [[box(note, 0, 32, SMALL)], [description, box(note, 0, 58, SMALL)]]) {
			assert.deepEqual(readAbovePies(...burger, ...lines), ["|Bean Burger|9"], note);
		}
	}
});

test("a note on a dish's own line doesn't take the dish with it", () => {
	const line = box("Bean Burger 9.00 add bacon for 1.00", 0, 0);
	assert.deepEqual(readAbovePies(line), ["|Bean Burger|9"]);
});

test("a dish's only price is no note, however it is worded", () => {
	const boxes = [
		box("Street Tacos", 0, 0),
		box("Pork, pineapple, onion, coriander,", 0, 32, SMALL),
		box("three for $9.00", 0, 58, SMALL),
	];
	assert.deepEqual(readAbovePies(...boxes), ["|Street Tacos|9"]);
});

test("a list of extras is for sale", () => {
	const extras = table(0, 70, [
		["Add Bacon", "1.50"],
		["Add Egg", "1.00"],
	]);
	assert.deepEqual(readAbovePies(box("Extras", 0, 0, HEADING), ...extras), [
		"Extras|Add Bacon|1.5",
		"Extras|Add Egg|1",
	]);
});

test("dietary marks stay out of the name", () => {
	for (const marks of [" V", " VG GF", " GF, DF", " v/gf", " {gf", "V"]) {
		assert.equal(nameIn(box(`Falafel Wrap${marks}`, 0, 0)), "Falafel Wrap", marks);
	}
	assert.equal(nameIn(box("Falafel Wrap", 0, 0), box("GF", 600, 0)), "Falafel Wrap");
	assert.equal(nameIn(box("GF Brownie", 0, 0)), "GF Brownie");
	assert.deepEqual(read([box("Falafel Wrap 8 V GF", 0, 0)]), ["|Falafel Wrap|8"]);
});

test("a dietary mark stays where it tells two dishes apart", () => {
	const rows = [
		["Brownie", "3.00"],
		["Brownie GF", "3.50"],
	];
	assert.deepEqual(read(table(0, 0, rows)), ["|Brownie|3", "|Brownie (GF)|3.5"]);
});

test("a small badge stays out of the name", () => {
	assert.equal(nameIn(mixedBox("NEW", "Fish Tacos", 0, 0, { rise: 1 })), "Fish Tacos");
	assert.equal(nameIn(box("New York Bagel", 0, 0)), "New York Bagel");
});

test("sizes that share a line belong to one dish", () => {
	for (const [line, sizes] of [
		["Latte 3.50 small / 4.50 large", "Latte|small 3.5|large 4.5"],
		["Soup 4 cup 6 bowl", "Soup|cup 4|bowl 6"],
		["Horchata Chica $30 Grande $45", "Horchata|Chica 30|Grande 45"],
		["Salad M $158 / G $179", "Salad|M 158|G 179"],
		["Cake 500g 350 lkg 650", "Cake|500g 350|1kg 650"],
		["Rice $ 22 S 29", "Rice|Size 1 22|Size 2 29"],
		["Lemonade Glass 3.00 Pitcher 9.00", "Lemonade|Glass 3|Pitcher 9"],
		["Fillet 7oz / 10oz 65 / 85", "Fillet|7oz 65|10oz 85"],
		["Biryani (Half/Full) 90/160", "Biryani|Half 90|Full 160"],
	]) {
		assert.deepEqual(sizesIn(box(line, 0, 0)), [sizes]);
	}
	assert.deepEqual(sizesIn(box("Wings", 0, 0), box("6 piece 8.99 12 piece 17.99", 0, 34, SMALL)), [
		"Wings|6 piece 8.99|12 piece 17.99",
	]);
});

test("a short list takes the price in its heading", () => {
	const sides = ["Sides|Chips|3", "Sides|Green Salad|3"];
	const heading = box("Sides $3", 0, 0, HEADING);
	const list = (y) => table(0, y, [["Chips"], ["Green Salad"]]);
	assert.deepEqual(readAbovePies(heading, ...list(70)), sides);
	assert.deepEqual(readAbovePies(heading, box("Chips, Green Salad", 0, 60)), sides);
	assert.deepEqual(
		readAbovePies(box("Sides", 0, 0, HEADING), box("$3 each", 0, 50, SMALL), ...list(90)),
		sides,
	);
	assert.deepEqual(
		readAbovePies(heading, ...list(70), box("twice fried, with sea salt", 0, 98, SMALL)),
		sides,
	);
});

test("a dish's ingredients are no list of dishes", () => {
	const boxes = [box("Mini Burgers 9.00", 0, 0), box("Lettuce, Tomato, Onion", 0, 32, SMALL)];
	assert.deepEqual(readAbovePies(...boxes), ["|Mini Burgers|9"]);
});

test("a choice priced after a dish's own price is one of its sizes", () => {
	const boxes = [box("Fresh Fettuccine", 0, 0), box("$9 Gluten free $11", 0, 34, SMALL)];
	assert.deepEqual(sizesIn(...boxes), ["Fresh Fettuccine|Size 1 9|Gluten free 11"]);
});

test("a dollar sign read as a 5 is mended, and marked doubtful", () => {
	const prices = ["$290", "$320", "5380", "$530"];
	const items = parseMenu(
		table(
			0,
			0,
			prices.map((price, row) => [`Pasta ${"ABCD"[row]}`, price]),
		),
	);
	assert.deepEqual(
		items.map(({ price, doubtful }) => `${price} ${doubtful}`),
		["290 false", "320 false", "380 true", "530 false"],
	);
});

test("a watermark across a row is no heading", () => {
	const boxes = [box("Pies", 0, 530, HEADING), ...PIES, box("Proof", 250, 608, HEADING)];
	assert.ok(parseMenu(boxes).every(({ category }) => category === "Pies"));
});

test("sizes stacked below captions stay with their own dish", () => {
	const caption = (x, ...lines) => lines.map((text, row) => box(text, x, row * 36));
	const boxes = [
		...caption(0, "Plum Cake", "500g: 350", "1kg: 650"),
		...caption(300, "Nut Cake", "500g: 400", "1kg: 750"),
	];
	assert.deepEqual(sizesIn(...boxes), ["Plum Cake|500g 350|1kg 650", "Nut Cake|500g 400|1kg 750"]);
});
