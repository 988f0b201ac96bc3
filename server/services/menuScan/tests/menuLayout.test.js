/** The layout parser, on text boxes placed as menus place them. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { LIMITS } from "@awning/core/base/limits.js";
import fc from "../../../../dev/harness/fastCheck.js";
import { parseMenu } from "../parser/parseMenu.js";
import { box, HEADING, read, SMALL, table, withoutArea } from "./menuBoxes.js";

const TWO_COLUMNS = [
	box("Coffee", 0, 0, HEADING),
	...table(0, 70, [
		["Flat White", "3.80"],
		["Iced Latte", "4.50"],
		["Long Black", "3.00"],
	]),
	box("Bakes", 600, 0, HEADING),
	...table(600, 70, [
		["Banana Bread", "2.95"],
		["Cheese Scone", "3.10"],
		["Lemon Tart", "4.00"],
	]),
];
const TWO_COLUMNS_READ = [
	"Coffee|Flat White|3.8",
	"Coffee|Iced Latte|4.5",
	"Coffee|Long Black|3",
	"Bakes|Banana Bread|2.95",
	"Bakes|Cheese Scone|3.1",
	"Bakes|Lemon Tart|4",
];

test("reads columns under their own headings, in reading order", () => {
	assert.deepEqual(read([...TWO_COLUMNS].reverse()), TWO_COLUMNS_READ);
});

test("a tilted or slanting photo reads as a flat one", () => {
	const tilt = ({ x, y }) => ({ x: 0.98 * x - 0.2 * y, y: 0.2 * x + 0.98 * y });
	const slant = ({ x, y }) => ({ x: x / (1 + x / 4000), y: y / (1 + x / 4000) });
	for (const move of [tilt, slant]) {
		const moved = TWO_COLUMNS.map((line) => ({ ...line, corners: line.corners.map(move) }));
		assert.deepEqual(read(moved), TWO_COLUMNS_READ);
	}
});

test("a name that OCR missed doesn't hand its column's prices to the next column", () => {
	const boxes = TWO_COLUMNS.filter((line) => line.words[0].text !== "Iced");
	assert.deepEqual(
		read(boxes),
		TWO_COLUMNS_READ.filter((item) => !item.includes("Iced")),
	);
});

test("one heading can span two columns", () => {
	const boxes = TWO_COLUMNS.filter((line) => line.words[0].text !== "Bakes");
	assert.deepEqual(
		read(boxes),
		TWO_COLUMNS_READ.map((item) => item.replace("Bakes", "Coffee")),
	);
});

test("joins a wrapped name, and leaves out an item with no price", () => {
	const rows = [
		["Slow Roasted Pork Belly with", "14.00"],
		["Apple Sauce"],
		["Fish Pie", "11.00"],
		["Lobster", "Ask us"],
		["Green Salad", "6.00"],
	];
	assert.deepEqual(read(table(0, 0, rows)), [
		"|Slow Roasted Pork Belly with Apple Sauce|14",
		"|Fish Pie|11",
		"|Green Salad|6",
	]);
});

test("a price that ends a description belongs to the name above", () => {
	const boxes = [
		box("French Omelet", 0, 0),
		box("Goat cheese, chives, salad, toast 15", 0, 36, SMALL),
		box("Turkish Eggs", 0, 100),
		box("Yogurt, poached eggs, chilli oil,", 0, 136, SMALL),
		box("dill, mint, warm flatbread 16", 0, 162, SMALL),
	];
	assert.deepEqual(read(boxes), ["|French Omelet|15", "|Turkish Eggs|16"]);
});

test("reads a grid of captions, each with a translation and its price below", () => {
	const boxes = [
		["Pho mai", "Cheese", "39k"],
		["Hai san", "Seafood", "89k"],
		["Ca ngu", "Tuna", "45k"],
	].flatMap(([name, translation, price], cell) => [
		box(name, cell * 300, 0),
		box(translation, cell * 300, 36, SMALL),
		box(price, cell * 300, 66),
	]);
	assert.deepEqual(read(boxes), ["|Pho mai|39000", "|Hai san|89000", "|Ca ngu|45000"]);
});

test("reads prices that come before their names", () => {
	const boxes = [box("$3", 0, 0), box("Taco", 90, 0), box("$8", 0, 50), box("Burrito", 90, 50)];
	assert.deepEqual(read(boxes), ["|Taco|3", "|Burrito|8"]);
});

test("size columns become variants", () => {
	const rows = [
		["", "Small", "Large"],
		["Latte", "3.50", "4.20"],
		["Espresso", "2.50"],
	];
	assert.deepEqual(parseMenu(table(0, 0, rows)).map(withoutArea), [
		{
			name: "Latte",
			price: 3.5,
			category: "",
			doubtful: false,
			variants: [
				{ name: "Small", price: 3.5 },
				{ name: "Large", price: 4.2 },
			],
		},
		{ name: "Espresso", price: 2.5, category: "", doubtful: false },
	]);
});

test("sizes listed under a name become its variants", () => {
	const [item, ...rest] = parseMenu(table(0, 0, [["Fries"], ["Small", "2.00"], ["Large", "3.00"]]));
	assert.equal(item.name, "Fries");
	assert.deepEqual(item.variants, [
		{ name: "Small", price: 2 },
		{ name: "Large", price: 3 },
	]);
	assert.deepEqual(rest, []);
});

test("a price in a heading goes to the list below it, marked doubtful", () => {
	const boxes = [
		box("All Tacos $3", 0, 0, HEADING),
		...table(0, 70, [["Carnitas"], ["Al Pastor"], ["Baja Fish"]]),
	];
	assert.deepEqual(read(boxes), ["Tacos|Carnitas|3", "Tacos|Al Pastor|3", "Tacos|Baja Fish|3"]);
	assert.ok(parseMenu(boxes).every((item) => item.doubtful));
});

test("sizes and prices beside a heading go to its list, past a note in brackets", () => {
	const items = parseMenu([
		box("Milk Tea", 0, 0, HEADING),
		box("Small", 220, 12, SMALL),
		box("P50", 300, 8),
		box("Large", 380, 12, SMALL),
		box("P60", 460, 8),
		...table(0, 70, [["(less ice on request)"], ["Taro"], ["Matcha"], ["Honeydew"]]),
	]);
	const variants = [
		{ name: "Small", price: 50 },
		{ name: "Large", price: 60 },
	];
	const shared = { price: 50, category: "Milk Tea", doubtful: true, variants };
	assert.deepEqual(
		items.map(withoutArea),
		["Taro", "Matcha", "Honeydew"].map((name) => ({ name, ...shared })),
	);
});

test("numbers in names, item numbers and contact details are no prices", () => {
	const boxes = [
		...table(60, 0, [
			["Chicken 65", "210"],
			["Masala Papad", "60"],
			["French Fries", "110"],
		]),
		...table(0, 0, [["11"], ["12"], ["13"]]),
		box("Tel 020 7946 0123", 60, 300, SMALL),
	];
	assert.deepEqual(read(boxes), ["|Chicken 65|210", "|Masala Papad|60", "|French Fries|110"]);
});

test("brackets stay in a name only to tell two items apart", () => {
	const rows = [
		["Edamame (V)", "4.00"],
		["Gyoza (4 pcs)", "5.00"],
		["Gyoza (8 pcs)", "9.00"],
	];
	assert.deepEqual(read(table(0, 0, rows)), ["|Edamame|4", "|Gyoza (4 pcs)|5", "|Gyoza (8 pcs)|9"]);
});

test("a mended price and an unsure name are marked doubtful", () => {
	const boxes = [
		...table(0, 0, [
			["Garlic Bread", "4.25"],
			["Calamari", "825"],
			["Olives", "3.50"],
			["", "6.50"],
		]),
		box("Bruschetta", 0, 150, { confidence: 0.7 }),
	];
	assert.deepEqual(
		parseMenu(boxes).map((item) => `${item.price} ${item.doubtful}`),
		["4.25 false", "8.25 true", "3.5 false", "6.5 true"],
	);
});

test("any boxes at all give well-formed items", () => {
	const word = fc.oneof(
		{
			weight: 6,
			arbitrary: fc.constantFrom(
				"Latte",
				"TEA",
				"Small",
				"with",
				"&",
				"(",
				")",
				"GF",
				"add",
				"Sides",
				"/",
				"...",
				"4.50",
				"25k",
				"7",
				"65",
				"$",
				"0",
				"9".repeat(400),
			),
		},
		{ weight: 1, arbitrary: fc.string({ unit: "binary" }) },
	);
	const text = fc.array(word, { maxLength: 4 }).map((words) => words.join(" "));
	const placed = fc
		.tuple(text, fc.nat(400), fc.nat(400), fc.record({ height: fc.nat(60) }))
		.map((parts) => box(...parts));
	const number = fc.oneof(fc.nat(3), fc.nat(400), fc.double());
	const corners = fc.array(fc.record({ x: number, y: number }), { minLength: 3, maxLength: 4 });
	const twisted = fc.tuple(placed, corners).map(([line, points]) => ({ ...line, corners: points }));
	const boxes = fc.array(fc.oneof(placed, placed, placed, twisted, fc.anything()), {
		maxLength: 50,
		size: "max",
	});
	fc.assert(
		fc.property(boxes, (input) => {
			for (const item of parseMenu(input)) {
				assert.equal(typeof item.category, "string");
				assert.equal(typeof item.doubtful, "boolean");
				assert.ok(Object.values(item.area).every(Number.isFinite) && item.area.width > 0);
				for (const { name, price } of [item, ...(item.variants ?? [])]) {
					assert.ok(name.length > 0 && name.length <= LIMITS.nameLength);
					assert.ok(price > 0 && price <= LIMITS.amount);
				}
			}
		}),
		{ numRuns: 1000 },
	);
});
