/** What each export holds. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { EXPORTS, writeExport } from "../csv/exports.js";
import { readImport } from "../csv/readImport.js";
import { finish } from "../csv/steps.js";
import { readTable } from "../csv/table.js";
import { previewItems } from "../preview.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

const stall = createStall();
stall.addItem("cup", { unitCost: "0.25", stock: 10 });
stall.addProduct("tea", 3, {
	name: "=1+1",
	recipe: recipeOf({ cup: 1 }),
	variants: [{ id: "large", name: "Large", priceDelta: 1 }],
});
const order = stall.sell([{ productId: "tea", name: "=1+1", unitPrice: 3, qty: 3 }], {
	number: "A1",
	discount: { type: "percent", value: 10 },
});
const refund = { lines: [{ index: 0, qty: 1 }], method: "cash", reason: "Cold", made: false };
stall.send("order.refund", { orderId: order.id, ...refund });
const fee = { id: "fee", locationId: "main", amount: 8, category: "stallFee", note: "@gate, paid" };
stall.send("expense.save", { ...fee, day: stall.today() });

const records = stall.records();
const textOf = (name) => finish(writeExport(name, records.all(EXPORTS[name].kind), records));

const LINES = {
	sales: ['2027-01-09,"\'=1+1",2,5.4,,0.5,Main stall'],
	orders: [
		'2027-01-09,12:00,A1,"\'=1+1",,,3,3,0.9,8.1,2.7,5.4,USD,Cash,Queued,Main stall,Ana,,,2027-01-09 12:00 UTC,2027-01-09,Cash,,,0,5.4,0,0,0,',
	],
	expenses: ['2027-01-09,Stall fee,8,,"\'@gate, paid",Main stall,Ana'],
	menu: ['"\'=1+1",3,,,,no,,no,no,', '"\'=1+1",4,,Large,,no,,no,no,'],
	ingredients: ["cup,0.25,1,pc,8,,pc,Ingredient,Main stall"],
	recipes: ['"\'=1+1",cup,1,pc,1,,,Product,Ingredient'],
	stock: ["cup,Ingredient,8,pc,0.25,2,,Main stall"],
	movements: [
		"2027-01-09,12:00,cup,10,pc,Adjustment,Opening stock,,Main stall,Ana",
		"2027-01-09,12:00,cup,-3,pc,Sale,,,Main stall,Ana",
		"2027-01-09,12:00,cup,1,pc,Sale,Undone,Cold,Main stall,Ana",
	],
};

for (const name of Object.keys(EXPORTS)) {
	test(`the ${name} export`, () => {
		assert.deepEqual(textOf(name).split("\r\n").slice(1, -1), LINES[name]);
		assert.equal(finish(writeExport(name, [], records)), null);
	});
}

test("importing the menu's export changes nothing", () => {
	const { rows } = finish(readImport(finish(readTable(new TextEncoder().encode(textOf("menu"))))));
	const { matches } = finish(previewItems(records, rows));
	assert.deepEqual(
		matches.map(({ outcome }) => outcome),
		["unchanged"],
	);
});
