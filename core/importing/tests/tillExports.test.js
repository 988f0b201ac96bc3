/** Sales as other tills export them, and as owners log them. Every row is made up. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { workbookOf } from "../../../dev/harness/workbook.js";
import { openFile } from "../csv/openFile.js";
import { readImport } from "../csv/readImport.js";
import { finish } from "../csv/steps.js";

async function read(content, answers, name = "file.csv") {
	const bytes = Buffer.from(Array.isArray(content) ? content.join("\n") : content);
	return finish(readImport(await openFile({ name, bytes }), answers));
}

async function sold(...file) {
	const { question, rows } = await read(...file);
	assert.equal(question, undefined);
	return rows.map(({ line, ...row }) => Object.values(row).join("|"));
}

test("Loyverse's refunds are below zero, however they are signed, and cancelled rows don't count", async () => {
	const file = [
		"Date,Receipt type,Category,Item,Variant,Quantity,Gross sales,Net sales,Store,Status",
		"24/06/2026 08:10,Sale,Bakes,Scone,,4.000,12.00,10.00,Quay,Closed",
		"24/06/2026 08:20,Sale,Bakes,Tart,,9.000,45.00,45.00,Quay,Cancelled",
		"24/06/2026 08:30,Refund,Bakes,Scone,,-1.000,-2.50,-2.50,Quay,Cancelled",
		"24/06/2026 08:40,Refund,Bakes,Scone,,-1.000,-2.50,-2.50,Quay,Closed",
		"25/06/2026 08:00,Refund,Bakes,Scone,,1.000,2.50,2.50,Quay,Closed",
	];
	assert.deepEqual(await sold(file), [
		"2026-06-24|Scone|Bakes|4|10",
		"2026-06-24|Scone|Bakes|-1|-2.5",
		"2026-06-25|Scone|Bakes|-1|-2.5",
	]);
	const { skipped, ignored } = await read(file);
	assert.deepEqual(
		skipped.map(({ line }) => line),
		[3, 4],
	);
	assert.deepEqual(ignored, ["Gross sales"]);
});

const SHAPES = {
	"Loyverse in Spanish": [
		"2026-06-24|Churro|3|45",
		"Fecha,Tipo de recibo,Artículo,Cantidad,Ventas brutas,Ventas netas,Estado",
		"24/6/2026 8:05\u00a0p.\u00a0m.,Venta,Churro,3.000,50.00,45.00,Cerrado",
		"24/6/2026 8:15 p. m.,Venta,Churro,1.000,15.00,15.00,Cancelado",
	],
	Square: [
		"2026-06-24|Mocha|Large|2|9",
		"Date,Time,Category,Item,Qty,Price Point Name,Gross Sales,Net Sales,Event Type,Location,Unit,Count",
		"2026-06-24,08:00:00,None,Mocha,2.0,Large,$10.00,$9.00,Payment,Quay,ea,2",
		"2026-06-24,08:01:00,None,Mocha (Voided),1.0,Large,$0.00,$0.00,Payment,Quay,ea,1",
	],
	Toast: [
		"2026-06-24|Wrap|Lunch|2|15",
		"Order #,Sent Date,Order Date,Item Id,Menu Item,Menu Group,Menu,Sales Category,Gross Price,Net Price,Qty,Void?",
		"1,6/25/2026 12:01 AM,6/24/2026 11:58 PM,77,Wrap,Lunch,Main,Food,16,15,2,false",
		"2,6/25/2026 12:05 AM,6/25/2026 12:04 AM,77,Wrap,Lunch,Main,Food,8,8,1,TRUE",
	],
	"A ledger with its minus signs last": [
		"2026-06-24|Tea|-1|-2.5",
		"date,item,qty,total",
		"2026-06-24,Tea,1-,2.50-",
	],
	Zettle: [
		"2026-06-24|Soup|Bowl|2|11",
		"Quay Kitchen",
		"Date,Time,Receipt number,Name,Variant,Unit,Quantity,Price (GBP),Discount (GBP),Final price (GBP)",
		"2026-06-24,12:00,41,Soup,Bowl,,2,6.00,-1.00,11.00",
	],
};
for (const [till, [expected, ...file]] of Object.entries(SHAPES)) {
	test(`${till} needs no question`, async () => assert.deepEqual(await sold(file), [expected]));
}

test("SumUp's sales are asked about once: with tax, or without", async () => {
	const file = [
		"Date,Type,Quantity,Description,Price (Gross),Price (Net),Tax",
		'"24 Jun 2026, 09:15",Sale,2,Bagel,7.20,6.00,1.20',
	];
	const { question } = await read(file);
	assert.match(question.message, /^More than one column could be Total\. Choose/);
	assert.deepEqual(await sold(file, { columns: question.guesses }), ["2026-06-24|Bagel|2|7.2"]);
});

test("times and months are read as other languages write them", async () => {
	for (const date of [
		"24/06/2026 21.50",
		"24 juin 2026 9h05",
		"24 de junio de 2026",
		"24. Juni 2026",
		"6/24/2026 9 p.m.",
	]) {
		assert.deepEqual(await sold(["date;item;qty;total", `${date};Tea;1;2`]), [
			"2026-06-24|Tea|1|2",
		]);
	}
});

test("a log with a row for each sale is read once the owner says that it has no quantities", async () => {
	const file = ["date,item,price", "2026-06-24,Chai,3.20", "2026-06-24,Chai,-3.20"];
	const { kind, question } = await read(file);
	assert.deepEqual([kind, question.key], ["sales", "columns"]);
	assert.deepEqual(await sold(file, { columns: { qty: null, total: 2 } }), [
		"2026-06-24|Chai|1|3.2",
		"2026-06-24|Chai|-1|-3.2",
	]);
});

test("a summary without dates asks for its day, and one of many days names the export to use", async () => {
	const file = [
		"Item Name,Items Sold,Items Refunded,Net Sales,Unit,Units Sold",
		"Chai,5,-1,$12.00,ea,5",
	];
	const dayOffered = async (...rest) => (await read(...rest)).question.suggestion;
	assert.equal(await dayOffered(file, {}, "summary-2026-06-24-2026-06-24.csv"), "2026-06-24");
	assert.equal(await dayOffered(["Sales on 24 June 2026", ...file]), "2026-06-24");
	assert.equal(await dayOffered(file, {}, "03-04-2026.csv"), null);
	assert.deepEqual(await sold(file, { day: "2026-06-24" }), ["2026-06-24|Chai|4|12"]);
	await assert.rejects(read(file, {}, "summary-2026-06-01-2026-06-30.csv"), /Items Detail CSV/);
	const unnamedDates = await read(["When,Item,Qty,Total", "24/06/2026,Chai,1,3"]);
	assert.equal(unnamedDates.question.guesses.date, 0);
});

test("Toast's product mix counts each dish once, without its subtotals and modifiers", async () => {
	const file = [
		'Type,Menu group,"Item, open item","Modifiers, special requests",Qty sold,Net item amt',
		",Lunch,,,3,24",
		"menuItem,Lunch,Wrap,,3,24",
		"modifier,Lunch,Wrap,Feta,2,2",
	];
	assert.deepEqual(await sold(file, { day: "2026-06-24" }), ["2026-06-24|Wrap|Lunch|3|24"]);
});

test("a list of receipts names the export to use", async () => {
	const file = ["Date,Net sales,Total collected,Description", '2026-06-24,5,5,"1 x Tea, 1 x Bun"'];
	await assert.rejects(read(file), /Receipts by item/);
});

test("a file of several locations asks which", async () => {
	const file = ["date,item,qty,total,store", "2026-06-24,Tea,1,3,Quay", "2026-06-24,Tea,2,6,Park"];
	assert.equal((await read(file)).question.key, "location");
	assert.deepEqual(await sold(file, { location: "Park" }), ["2026-06-24|Tea|2|6"]);
	assert.equal((await sold(file, { location: "*" })).length, 2);
});

test("SumUp's variations belong to the product above them", async () => {
	const { rows, skipped } = await read([
		"Item name,Variations,Price,Cost price,Unit,Quantity,Category",
		"Soup,,,,each,,Lunch",
		",Cup,4.00,1.10,,3,",
		",Bowl,6.00,,,2,",
	]);
	assert.deepEqual(skipped, []);
	assert.deepEqual(rows[0].variants, [
		{ name: "Cup", price: "4", cost: "1.1" },
		{ name: "Bowl", price: "6" },
	]);
});

test("a workbook's dates and numbers are never in doubt, and its sheet is asked for", async () => {
	const Sales = [
		["June"],
		[],
		["Date", "Item", "Qty", "Total"],
		[new Date("2026-06-03T21:30Z"), "Fudge", 1.125, 3.3000000000000003],
	];
	assert.deepEqual(await sold(workbookOf({ Sales, Empty: [] })), ["2026-06-03|Fudge|1.125|3.3"]);
	const two = workbookOf({ Notes: [["Rain"]], Sales });
	assert.equal((await read(two)).question.key, "sheet");
	assert.equal((await read(two, { sheet: "Sales" })).rows[0].line, 4);
});

test("a workbook is refused by what it unpacks to, or when it is damaged or too old", async () => {
	const swollen = workbookOf({ Sheet: [["a".repeat(6e6)]] });
	assert.ok(swollen.length < 50_000);
	await assert.rejects(read(swollen), { code: "limit", message: /unpacks to more than 5 MB/ });
	const farCorner = workbookOf({ Sheet: '<row r="900000"><c r="XFD900000"><v>1</v></c></row>' });
	await assert.rejects(read(farCorner), { code: "limit" });
	await assert.rejects(read(swollen.subarray(0, 300)), /isn't a workbook/);
	await assert.rejects(read("", {}, "menu.xls"), /Save it as \.xlsx/);
});
