/** Items files: messy twins, other tills' exports, column mapping and prices. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { readImport } from "../csv/readImport.js";
import { finish } from "../csv/steps.js";
import { readTable } from "../csv/table.js";

const read = (file, answers) => finish(readImport(finish(readTable(Buffer.from(file))), answers));
const products = (file, answers) =>
	read(file, answers).rows.map((row) => [
		row.name,
		row.price,
		row.category,
		...row.variants.map(({ name, price }) => `${name} ${price}`),
	]);
const priceList = (prices) =>
	`name;price\n${prices.map((price, index) => `Item ${index};${price}`).join("\n")}`;

const CLEAN = 'name,price,category\nCafé,3.50,Drinks\n"Tray, big",1250,Food\n';
const TWINS = {
	"nothing odd": CLEAN,
	"a BOM and CRLF": `\ufeff${CLEAN.replaceAll("\n", "\r\n")}`,
	"mixed line ends": CLEAN.replace("\n", "\r"),
	"decomposed accents": CLEAN.normalize("NFD"),
	"a title": `Our menu,,\n\n${CLEAN}`,
	"empty and totals rows": `${CLEAN},,\n  \nTotal,1253.5,\n`,
	"a repeated header": `${CLEAN}name,price,category\n`,
	"sep= and decimal commas": "sep=;\nname;price;category\nCafé;3,50 €;Drinks\nTray, big;1.250;Food",
	"tabs and other headers":
		"CATEGORY \tNote\tPrice ($)\tItem name\nDrinks\tx\t$3.5\tCafé\nFood\t\t1,250\tTray, big",
	"spaces after commas": 'price, name, category\n3.50, Café, Drinks\n1 250, "Tray, big", Food',
};
for (const [oddity, file] of Object.entries(TWINS)) {
	test(`a file with ${oddity} gives the clean rows`, () => {
		assert.deepEqual(products(file), [
			["Café", "3.5", "Drinks"],
			["Tray, big", "1250", "Food"],
		]);
		assert.deepEqual(read(file).skipped, []);
	});
}

test("bad rows are listed on their real lines and take no others with them", () => {
	const { rows, skipped } = read(
		'name,price,category\n"Two\nlines",1,A\n\n,2,A\n"Stray,3,A\nBun,from 4,A\nPie,-1,A\nTea,2,50\nJam, fig,5,A\ntwo lines,9,a\n"Last",6,A',
	);
	assert.deepEqual(
		rows.map(({ line, name }) => [line, name]),
		[
			[2, "Two lines"],
			[12, "Last"],
		],
	);
	assert.deepEqual(
		skipped.map(({ line }) => line),
		[5, 6, 7, 8, 9, 10, 11],
	);
	[
		/name is missing/,
		/quote/,
		/isn't a number/,
		/below zero/,
		/split/,
		/more cells/,
		/line 2/,
	].forEach((reason, index) => assert.match(skipped[index].reason, reason));
});

test("a column of prices decides its own decimal mark", () => {
	const prices = (values, answers) => read(priceList(values), answers).rows.map((row) => row.price);
	assert.deepEqual(prices(["1,234", "2.50"]), ["1234", "2.5"]);
	assert.deepEqual(prices(["1.234", "2,50"]), ["1234", "2.5"]);
	assert.deepEqual(prices(["Rp 25.000", "500"], { currencyDigits: 0 }), ["25000", "500"]);
	assert.deepEqual(prices(["P85", "Rs. 1,25,000/-", "R$ 4,50"]), ["85", "125000", "4.5"]);
	assert.deepEqual(prices(["3.3000000000000003"], { currencyDigits: 2 }), ["3.3"]);
	assert.deepEqual(prices(["2 pcs", "50¢", "3-4", "10%", "1.2.3", "1e99"]), []);
});

test("prices that could be read two ways are asked about", () => {
	for (const values of [["1.234"], ["25.000", "30.000", "2.5"], ["1.234", "2.5", "2,5"]]) {
		assert.equal(read(priceList(values), { currencyDigits: 2 }).question.key, "decimalMark");
	}
	assert.equal(read(priceList(["1.234"]), { decimalMark: "," }).rows[0].price, "1234");
	assert.equal(read(priceList(["1.234"]), { decimalMark: "." }).rows[0].price, "1.234");
});

test("Loyverse's options become variants, and its component rows are passed over", () => {
	const file = `Handle,Name,Category,Option 1 name,Option 1 value,Option 2 name,Option 2 value,SKU of included item,Price [Stall 1]
tea,Tea,Drinks,Size,Big,Heat,Hot,,3.00
tea,,,,Small,,Iced,,2.00
box,Box,Food,,,,,11,9.00
,,,,,,,12,
tip,Tip,,,,,,,variable`;
	assert.deepEqual(products(file), [
		["Tea", "2", "Drinks", "Big / Hot 3", "Small / Iced 2"],
		["Box", "9", "Food"],
		["Tip", "0", ""],
	]);
	assert.deepEqual([read(file).skipped, read(file).rows[2].asksPrice], [[], true]);
});

test("Square's variations become variants, and archived items are listed", () => {
	const file =
		"Item Name,Variation Name,Categories,Price,Archived\nPie,Slice,Bakes,4,N\nBun,Regular,Bakes,2,N\nPie,Whole,Bakes,30,N\nOld,,Bakes,1,Y";
	assert.deepEqual(products(file), [
		["Pie", "4", "Bakes", "Slice 4", "Whole 30"],
		["Bun", "2", "Bakes"],
	]);
	assert.deepEqual(read(file).skipped, [{ line: 5, reason: "“Old” is archived." }]);
});

test("labelled prices in one cell become variants", () => {
	assert.deepEqual(products("name,price\nCola,33cl: 1.20€ / 1.5L: 3€"), [
		["Cola", "1.2", "", "33cl 1.2", "1.5L 3"],
	]);
});

test("unknown headers are asked about, and the guesses serve as an answer", () => {
	const file =
		"Handle,Nom,Catégorie,Nom option 1,Valeur option 1,Prix\nt,Thé,Boissons,Taille,S,2\nt,,,,L,3";
	const { question } = read(file);
	assert.deepEqual(question.columns[5], { index: 5, header: "Prix", samples: ["2", "3"] });
	assert.deepEqual(products(file, { columns: question.guesses }), [
		["Thé", "2", "Boissons", "S 2", "L 3"],
	]);
	assert.match(read(file, { columns: { name: 1, price: 1 } }).question.message, /of its own/);
	assert.match(read("Name,Price [A],Price [B]\nTea,1,2").question.message, /could be Price/);
});

test("a file without a header keeps its first row", () => {
	assert.deepEqual(products("Tea;2,50\nBun;1,20", { columns: { name: 0, price: 1 } }), [
		["Tea", "2.5", ""],
		["Bun", "1.2", ""],
	]);
});

test("variants past the limit are listed", () => {
	const sizes = Array.from({ length: 201 }, (_, index) => `Tea,1,Size ${index}`);
	const { rows, skipped } = read(`name,price,variant\n${sizes.join("\n")}`);
	assert.equal(rows[0].variants.length, 200);
	assert.deepEqual(skipped, [{ line: 202, reason: "A product can have up to 200 variants." }]);
});

test("a price with an exponent needs no question", () => {
	assert.equal(read("name,price\nPie,3.250E+01").rows[0].price, "32.5");
});

test("rows of one product or recipe are gathered whatever the shape of their apostrophes", () => {
	const menu = read("name,price,variant\nMum's pie,3,Small\nMum’s pie,5,Large");
	assert.deepEqual(
		menu.rows.map(({ variants }) => variants.length),
		[2],
	);
	const recipes = read("product,ingredient,qty\nMum's pie,Flour,3\nMum’s pie,Egg,1");
	assert.deepEqual(
		recipes.rows.map(({ lines }) => lines.length),
		[2],
	);
});
