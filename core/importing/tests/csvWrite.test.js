/** Exports and templates: safe in a spreadsheet, and read back unchanged. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { readImport } from "../csv/readImport.js";
import { finish } from "../csv/steps.js";
import { readTable } from "../csv/table.js";
import { writeCsv } from "../csv/write.js";
import { productRows } from "../csv/writeItems.js";

const read = (file, answers) => finish(readImport(finish(readTable(Buffer.from(file))), answers));

test("formulas stay text, negative numbers stay numbers, and Excel is told the encoding", () => {
	const rows = [["=1+1", "-2.5"], ["-1+1", -3], ["@a\nb", null], { qty: "1", name: "Café" }];
	assert.equal(
		writeCsv(["name", "qty"], rows),
		`\ufeffname,qty\r\n"'=1+1",-2.5\r\n"'-1+1",-3\r\n"'@a\nb",\r\nCafé,1\r\n`,
	);
});

test("an items export imports back unchanged", () => {
	const names = [
		"=1+1",
		"'=1",
		"'Nduja",
		"-5",
		"+ Egg",
		'Pie, "big"',
		"a;b;c;d;e",
		"Phở 🍜",
		"Total",
	];
	const products = names.flatMap((name) => [
		{ name, price: "2", category: "50", variants: [] },
		{ name, price: "1.25", category: name, variants: [{ name: "Regular", price: "1.25" }] },
		{ name, price: "1250", category: "Big", variants: [{ name, price: "0" }] },
	]);
	const written = products.flatMap(productRows);
	const { rows, skipped } = read(writeCsv(Object.keys(written[0]), written));
	assert.deepEqual(
		rows,
		products.map((product, index) => ({ ...product, line: rows[index].line })),
	);
	assert.deepEqual(skipped, []);
});
